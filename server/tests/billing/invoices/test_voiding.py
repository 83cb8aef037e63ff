from tests.support.billing import fetch_invoice, pay_invoice, record_payment, reverse_payment, void_invoice


async def test_void_invoice_has_reason_and_no_balance(staff_client, invoice, member_client):
    await void_invoice(staff_client, invoice, "Wrong period")

    details = await fetch_invoice(member_client, invoice)
    assert (details["status"], details["voidReason"], details["balance"]) == ("void", "Wrong period", "0.00")


async def test_blank_reason_is_refused(staff_client, invoice):
    assert (await void_invoice(staff_client, invoice, " ")).status_code == 422


async def test_second_void_conflicts(staff_client, invoice):
    await void_invoice(staff_client, invoice)

    assert (await void_invoice(staff_client, invoice)).json()["code"] == "invoice_not_voidable"


async def test_void_of_partly_paid_invoice_conflicts(staff_client, invoice):
    await record_payment(staff_client, invoice, "0.01")

    assert (await void_invoice(staff_client, invoice)).json()["code"] == "invoice_not_voidable"


async def test_void_during_pending_payment_conflicts(pending_payment, staff_client, invoice):
    assert (await void_invoice(staff_client, invoice)).json()["code"] == "payment_pending"


async def test_void_is_allowed_after_reversal(staff_client, invoice):
    await reverse_payment(staff_client, (await record_payment(staff_client, invoice)).json())

    assert (await void_invoice(staff_client, invoice)).json()["status"] == "void"


async def test_void_while_card_form_is_open_prevents_charge(member_client, invoice, staff_client, gateway):
    await member_client.get(f"/invoices/{invoice.id}/card-form")
    await void_invoice(staff_client, invoice)

    response = await pay_invoice(member_client, invoice)

    assert (response.status_code, gateway.charge_requests) == (409, [])


async def test_void_publishes_usage_change(staff_client, invoice, factory, member, sockets):
    socket = await sockets.connect_member(member)

    await void_invoice(staff_client, invoice)

    assert await socket.wait_for_event("usage:changed") == {}
