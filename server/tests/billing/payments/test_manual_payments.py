import asyncio

import pytest


@pytest.mark.parametrize("method", ["cash", "transfer", "check"])
async def test_full_payment_pays_invoice(record_payment, fetch_invoice, method):
    response = await record_payment(method=method)

    assert (response.status_code, response.json()["method"]) == (201, method)
    assert (await fetch_invoice())["status"] == "paid"


async def test_partial_payment_reduces_balance(record_payment, fetch_invoice):
    await record_payment("50")

    invoice = await fetch_invoice()
    assert (invoice["status"], invoice["balance"]) == ("unpaid", "100.80")


async def test_payment_keeps_date_and_reference(record_payment):
    payment = (await record_payment(receivedOn="2027-01-18", reference="1042")).json()

    assert (payment["settledAt"], payment["providerPaymentId"]) == ("2027-01-18T12:00:00-05:00", "1042")


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"amount": "150.81"}, "amount_exceeds_balance"),
        ({"amount": "0"}, "validation_failed"),
        ({"amount": "1.001"}, "validation_failed"),
        ({"method": "card"}, "validation_failed"),
        ({"receivedOn": "2027-01-21"}, "future_payment_date"),
    ],
)
async def test_invalid_payment_is_refused(record_payment, overrides, expected_code):
    response = await record_payment(**overrides)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


async def test_concurrent_payments_do_not_exceed_balance(record_payment, fetch_invoice):
    await asyncio.gather(*(record_payment("60") for _ in range(5)))

    assert (await fetch_invoice())["paidAmount"] == "120.00"


async def test_payment_on_void_invoice_conflicts(void_invoice, record_payment):
    await void_invoice()

    assert (await record_payment()).json()["code"] == "invoice_not_payable"


async def test_payment_during_pending_card_payment_conflicts(pending_payment, record_payment):
    assert (await record_payment()).json()["code"] == "payment_pending"


async def test_history_lists_newest_payment_first(record_payment, fetch_invoice, clock):
    await record_payment("10")
    clock.advance_time(minutes=1)
    await record_payment("20")

    assert [payment["amount"] for payment in (await fetch_invoice())["payments"]] == ["20.00", "10.00"]


@pytest.mark.parametrize(("age_days", "expected_status"), [(14, "unpaid"), (15, "overdue")])
async def test_reversal_reopens_invoice(
    record_payment, reverse_payment, fetch_invoice, clock, age_days, expected_status
):
    payment = (await record_payment()).json()
    clock.advance_time(days=age_days)

    await reverse_payment(payment)

    invoice = await fetch_invoice()
    assert (invoice["status"], invoice["balance"]) == (expected_status, "150.80")


async def test_reversed_payment_stays_in_history(record_payment, reverse_payment, fetch_invoice):
    await reverse_payment((await record_payment()).json())

    [payment] = (await fetch_invoice())["payments"]
    assert payment["reversedAt"] == "2027-01-20T12:00:00-05:00"


async def test_concurrent_reversals_subtract_once(record_payment, reverse_payment, fetch_invoice):
    await record_payment("100")
    payment = (await record_payment("20")).json()

    await asyncio.gather(reverse_payment(payment), reverse_payment(payment))

    assert (await fetch_invoice())["paidAmount"] == "100.00"


async def test_card_payment_is_not_reversible(pay_invoice, reverse_payment):
    response = await reverse_payment((await pay_invoice()).json())

    assert (response.status_code, response.json()["code"]) == (409, "payment_not_reversible")


async def test_reversal_during_pending_card_payment_conflicts(
    record_payment, reverse_payment, member_client, invoice, gateway
):
    payment = (await record_payment("50")).json()
    gateway.drops_responses = True
    await member_client.post(
        f"/invoices/{invoice.id}/payments", json={"amount": "100.80", "cardToken": "tok"}
    )

    assert (await reverse_payment(payment)).json()["code"] == "payment_pending"


async def test_reversal_through_another_invoice_is_not_found(record_payment, staff_client, factory, member):
    payment = (await record_payment()).json()
    other_invoice = await factory.create_invoice(member)

    response = await staff_client.post(f"/desk/invoices/{other_invoice.id}/payments/{payment['id']}/reverse")

    assert response.status_code == 404
