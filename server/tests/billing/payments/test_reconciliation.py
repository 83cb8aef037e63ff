import asyncio

import pytest

from dev.fake_gateway import DECLINED_TOKEN
from portico.services.billing.payments.card_payments import run_charge
from portico.services.billing.payments.reconciliation import reconcile_payments
from tests.support.billing import (
    fetch_invoice,
    pay_invoice,
    reconcile_payments_after,
    reverse_payment,
    void_invoice,
)
from tests.support.credit import fetch_totals
from tests.support.files import download_pdf, extract_page_texts


@pytest.fixture
async def missing_payment(member_client, invoice, gateway, runtime):
    """A payment that failed because the gateway had no charge after five minutes."""
    gateway.drops_requests = True
    payment = (await pay_invoice(member_client, invoice)).json()
    await reconcile_payments_after(runtime, minutes=5)
    gateway.drops_requests = False
    return payment


async def approve_late_charge(runtime, hours=1):
    await runtime.adapters.payment_gateway.process_dropped_request()
    await reconcile_payments_after(runtime, hours=hours)


async def test_charge_with_lost_response_stays_pending(pending_payment, member_client, invoice):
    assert (await fetch_invoice(member_client, invoice))["hasPendingPayment"] is True


async def test_second_payment_during_slow_charge_is_not_charged(
    pending_payment, member_client, invoice, gateway, clock
):
    clock.advance_time(seconds=35)

    response = await pay_invoice(member_client, invoice)

    assert (response.json()["code"], len(gateway.charge_requests)) == ("payment_pending", 1)


async def test_reconciler_settles_charge_with_lost_response(pending_payment, member_client, invoice, runtime):
    await reconcile_payments_after(runtime, seconds=40)

    details = await fetch_invoice(member_client, invoice)

    assert (details["status"], details["paidAmount"]) == ("paid", "150.80")


async def test_request_and_two_reconcilers_settle_once(
    pending_payment, member_client, invoice, gateway, runtime, clock
):
    gateway.drops_responses = False
    clock.advance_time(seconds=40)

    await asyncio.gather(
        reconcile_payments(runtime),
        reconcile_payments(runtime),
        run_charge(runtime, gateway, gateway.charge_requests[0]),
    )
    await runtime.tasks.wait_until_idle()

    assert (await fetch_invoice(member_client, invoice))["paidAmount"] == "150.80"


@pytest.fixture
async def late_decline(member_client, invoice, gateway, runtime):
    gateway.drops_responses = True
    await pay_invoice(member_client, invoice, DECLINED_TOKEN)
    gateway.drops_responses = False
    await reconcile_payments_after(runtime, seconds=40)


async def test_decline_after_timeout_has_reason(late_decline, member_client, invoice):
    [payment] = (await fetch_invoice(member_client, invoice))["payments"]

    assert (payment["status"], payment["failureReason"]) == ("failed", "Insufficient funds")


async def test_decline_after_timeout_is_emailed(late_decline, email_sender):
    [email] = email_sender.emails

    assert email.subject == "Your $150.80 card payment on INV-00001 was declined"


async def test_decline_has_failure_kind(late_decline, member_client, invoice):
    [payment] = (await fetch_invoice(member_client, invoice))["payments"]

    assert payment["failureKind"] == "declined"


@pytest.mark.parametrize("age_days", [0, 31])
async def test_outage_has_failure_kind(missing_payment, member_client, runtime, age_days):
    await reconcile_payments_after(runtime, days=age_days)

    payment = (await member_client.get(f"/payments/{missing_payment['id']}")).json()

    assert payment["failureKind"] == "provider_unavailable"


async def test_outage_is_not_emailed_as_decline(missing_payment, email_sender):
    [email] = email_sender.emails

    assert email.subject == "Your $150.80 card payment on INV-00001 didn't reach the card provider"


async def test_retry_after_late_decline_pays_invoice(late_decline, member_client, invoice):
    await pay_invoice(member_client, invoice)

    assert (await fetch_invoice(member_client, invoice))["status"] == "paid"


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(299, "pending"), (300, "failed")])
async def test_missing_charge_fails_after_five_minutes(
    member_client, invoice, gateway, runtime, age_seconds, expected_status
):
    gateway.drops_requests = True
    await pay_invoice(member_client, invoice)

    await reconcile_payments_after(runtime, seconds=age_seconds)

    assert (await fetch_invoice(member_client, invoice))["payments"][0]["status"] == expected_status


async def test_unreachable_gateway_fails_no_payment(
    pending_payment, member_client, invoice, gateway, runtime
):
    gateway.is_reachable = False

    await reconcile_payments_after(runtime, days=2)

    assert (await fetch_invoice(member_client, invoice))["hasPendingPayment"] is True


@pytest.mark.parametrize(("age_hours", "expected_status"), [(30 * 24 - 1, "paid"), (30 * 24, "unpaid")])
async def test_missing_charge_is_rechecked_for_30_days(
    missing_payment, runtime, member_client, invoice, age_hours, expected_status
):
    await approve_late_charge(runtime, age_hours)

    assert (await fetch_invoice(member_client, invoice))["status"] == expected_status


async def test_recheck_does_not_extend_its_deadline(missing_payment, runtime, member_client, invoice):
    await reconcile_payments_after(runtime, days=29, hours=23)

    await approve_late_charge(runtime, hours=2)

    assert (await fetch_invoice(member_client, invoice))["status"] == "unpaid"


async def test_late_success_is_recorded_once(missing_payment, runtime, member_client, invoice):
    await approve_late_charge(runtime)

    await reconcile_payments_after(runtime, minutes=1)

    assert (await fetch_invoice(member_client, invoice))["paidAmount"] == "150.80"


async def test_late_success_after_retry_is_credit(
    missing_payment, runtime, member_client, invoice, staff_client, member
):
    await pay_invoice(member_client, invoice)

    await approve_late_charge(runtime)

    assert await fetch_totals(staff_client, member) == ("0.00", "150.80", "0.00")


async def test_invoice_pdf_does_not_count_late_success(missing_payment, runtime, member_client, invoice):
    await pay_invoice(member_client, invoice)
    await approve_late_charge(runtime)

    [text] = extract_page_texts(
        await download_pdf(member_client, await fetch_invoice(member_client, invoice))
    )

    assert "$150.80 of the $150.80 charged was kept as credit Jan 20, 2027 $0.00" in text


async def test_late_success_on_void_invoice_is_credit(
    missing_payment, runtime, staff_client, invoice, member
):
    await void_invoice(staff_client, invoice)

    await approve_late_charge(runtime)

    assert await fetch_totals(staff_client, member) == ("0.00", "150.80", "0.00")


async def test_reversing_late_success_leaves_invoice_paid(
    missing_payment, runtime, member_client, invoice, staff_client
):
    await pay_invoice(member_client, invoice)
    await approve_late_charge(runtime)

    await reverse_payment(staff_client, missing_payment)

    statement = (await member_client.get("/invoices")).json()
    assert (statement["balance"], statement["credit"]) == ("0.00", "0.00")
