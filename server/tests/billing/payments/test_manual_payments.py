import asyncio

import pytest

from dev.fake_gateway import DECLINED_TOKEN
from tests.support.billing import fetch_invoice, pay_invoice, record_payment, reverse_payment, void_invoice
from tests.support.responses import get_error


@pytest.mark.parametrize("method", ["cash", "transfer", "check"])
async def test_full_payment_pays_invoice(staff_client, invoice, member_client, method):
    response = await record_payment(staff_client, invoice, method=method)

    assert (response.status_code, response.json()["method"]) == (201, method)
    assert (await fetch_invoice(member_client, invoice))["status"] == "paid"


async def test_partial_payment_reduces_balance(staff_client, invoice, member_client):
    await record_payment(staff_client, invoice, "50")

    details = await fetch_invoice(member_client, invoice)
    assert (details["status"], details["balance"]) == ("unpaid", "100.80")


async def test_payment_keeps_date_and_reference(staff_client, invoice):
    payment = (await record_payment(staff_client, invoice, receivedOn="2027-01-18", reference="1042")).json()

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
async def test_invalid_payment_is_refused(staff_client, invoice, overrides, expected_code):
    response = await record_payment(staff_client, invoice, **overrides)

    assert get_error(response) == (422, expected_code)


async def test_concurrent_payments_do_not_exceed_balance(staff_client, invoice, member_client):
    await asyncio.gather(*(record_payment(staff_client, invoice, "60") for _ in range(5)))

    assert (await fetch_invoice(member_client, invoice))["paidAmount"] == "120.00"


async def test_payment_on_void_invoice_conflicts(staff_client, invoice):
    await void_invoice(staff_client, invoice)

    assert (await record_payment(staff_client, invoice)).json()["code"] == "invoice_not_payable"


async def test_payment_during_pending_card_payment_conflicts(pending_payment, staff_client, invoice):
    assert (await record_payment(staff_client, invoice)).json()["code"] == "payment_pending"


async def test_history_lists_newest_payment_first(staff_client, invoice, member_client, clock):
    await record_payment(staff_client, invoice, "10")
    clock.advance_time(minutes=1)
    await record_payment(staff_client, invoice, "20")

    assert [payment["amount"] for payment in (await fetch_invoice(member_client, invoice))["payments"]] == [
        "20.00",
        "10.00",
    ]


@pytest.mark.parametrize(("age_days", "expected_status"), [(14, "unpaid"), (15, "overdue")])
async def test_reversal_reopens_invoice(
    staff_client, invoice, member_client, clock, age_days, expected_status
):
    payment = (await record_payment(staff_client, invoice)).json()
    clock.advance_time(days=age_days)

    await reverse_payment(staff_client, payment)

    details = await fetch_invoice(member_client, invoice)
    assert (details["status"], details["balance"]) == (expected_status, "150.80")


async def test_reversed_payment_stays_in_history(staff_client, invoice, member_client):
    await reverse_payment(staff_client, (await record_payment(staff_client, invoice)).json())

    [payment] = (await fetch_invoice(member_client, invoice))["payments"]
    assert payment["reversedAt"] == "2027-01-20T12:00:00-05:00"


async def test_concurrent_reversals_subtract_once(staff_client, invoice, member_client):
    await record_payment(staff_client, invoice, "100")
    payment = (await record_payment(staff_client, invoice, "20")).json()

    await asyncio.gather(reverse_payment(staff_client, payment), reverse_payment(staff_client, payment))

    assert (await fetch_invoice(member_client, invoice))["paidAmount"] == "100.00"


async def test_declined_payment_is_not_reversible(member_client, invoice, staff_client):
    payment = (await pay_invoice(member_client, invoice, DECLINED_TOKEN)).json()

    response = await reverse_payment(staff_client, payment)

    assert get_error(response) == (409, "payment_not_reversible")


async def test_reversal_during_pending_card_payment_conflicts(staff_client, invoice, member_client, gateway):
    payment = (await record_payment(staff_client, invoice, "50")).json()
    gateway.drops_responses = True
    await member_client.post(
        f"/invoices/{invoice.id}/payments", json={"amount": "100.80", "cardToken": "tok"}
    )

    assert (await reverse_payment(staff_client, payment)).json()["code"] == "payment_pending"


async def test_reversal_through_another_invoice_is_not_found(staff_client, invoice, factory, member):
    payment = (await record_payment(staff_client, invoice)).json()
    other_invoice = await factory.create_invoice(member)

    response = await staff_client.post(f"/desk/invoices/{other_invoice.id}/payments/{payment['id']}/reverse")

    assert response.status_code == 404
