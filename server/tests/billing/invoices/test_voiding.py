async def test_void_invoice_has_reason_and_no_balance(void_invoice, fetch_invoice):
    await void_invoice("Wrong period")

    invoice = await fetch_invoice()
    assert (invoice["status"], invoice["voidReason"], invoice["balance"]) == ("void", "Wrong period", "0.00")


async def test_blank_reason_is_refused(void_invoice):
    assert (await void_invoice(" ")).status_code == 422


async def test_second_void_conflicts(void_invoice):
    await void_invoice()

    assert (await void_invoice()).json()["code"] == "invoice_not_voidable"


async def test_void_of_partly_paid_invoice_conflicts(record_payment, void_invoice):
    await record_payment("0.01")

    assert (await void_invoice()).json()["code"] == "invoice_not_voidable"


async def test_void_during_pending_payment_conflicts(pending_payment, void_invoice):
    assert (await void_invoice()).json()["code"] == "payment_pending"


async def test_void_is_allowed_after_reversal(record_payment, reverse_payment, void_invoice):
    await reverse_payment((await record_payment()).json())

    assert (await void_invoice()).json()["status"] == "void"


async def test_void_while_card_form_is_open_prevents_charge(
    member_client, invoice, void_invoice, pay_invoice, gateway
):
    await member_client.get(f"/invoices/{invoice.id}/card-form")
    await void_invoice()

    response = await pay_invoice()

    assert (response.status_code, gateway.charge_requests) == (409, [])


async def test_void_publishes_usage_change(void_invoice, factory, member, connect_socket):
    socket = await connect_socket(await factory.create_token(member))

    await void_invoice()

    assert await socket.wait_for_event("usage:changed") == {}
