import asyncio

import pytest

from dev.fake_gateway import DECLINED_TOKEN
from portico.services.billing.payments.card_payments import run_charge
from portico.services.billing.payments.reconciliation import reconcile_payments


@pytest.fixture
def reconcile_payments_after(runtime, clock):
    async def reconcile_payments_after(**duration):
        clock.advance_time(**duration)
        await reconcile_payments(runtime)
        await runtime.tasks.wait_until_idle()

    return reconcile_payments_after


@pytest.fixture
async def missing_payment(pay_invoice, gateway, reconcile_payments_after):
    """A payment that failed because the gateway had no charge after five minutes."""
    gateway.drops_requests = True
    payment = (await pay_invoice()).json()
    await reconcile_payments_after(minutes=5)
    gateway.drops_requests = False
    return payment


@pytest.fixture
def approve_late_charge(missing_payment, gateway, reconcile_payments_after):
    async def approve_late_charge(hours=1):
        await gateway.process_dropped_request()
        await reconcile_payments_after(hours=hours)

    return approve_late_charge


async def test_unanswered_charge_stays_pending(pending_payment, fetch_invoice):
    assert (await fetch_invoice())["hasPendingPayment"] is True


async def test_second_payment_during_slow_charge_is_not_charged(
    pending_payment, pay_invoice, fetch_invoice, gateway, clock, reconcile_payments_after
):
    clock.advance_time(seconds=35)

    response = await pay_invoice()
    await reconcile_payments_after(seconds=5)

    invoice = await fetch_invoice()
    assert (response.json()["code"], len(gateway.charge_requests)) == ("payment_pending", 1)
    assert (invoice["status"], invoice["paidAmount"]) == ("paid", "150.80")


async def test_request_and_two_reconcilers_settle_once(
    pending_payment, fetch_invoice, gateway, runtime, clock
):
    gateway.drops_responses = False
    clock.advance_time(seconds=40)

    await asyncio.gather(
        reconcile_payments(runtime),
        reconcile_payments(runtime),
        run_charge(runtime, gateway, gateway.charge_requests[0]),
    )

    assert (await fetch_invoice())["paidAmount"] == "150.80"


@pytest.fixture
async def late_decline(pay_invoice, gateway, reconcile_payments_after):
    gateway.drops_responses = True
    await pay_invoice(DECLINED_TOKEN)
    gateway.drops_responses = False
    await reconcile_payments_after(seconds=40)


async def test_decline_after_timeout_has_reason(late_decline, fetch_invoice):
    [payment] = (await fetch_invoice())["payments"]

    assert (payment["status"], payment["failureReason"]) == ("failed", "Insufficient funds")


async def test_decline_after_timeout_is_emailed(late_decline, email_sender):
    [email] = email_sender.emails

    assert email.subject == "Your $150.80 card payment on INV-00001 didn't go through"


async def test_retry_after_late_decline_pays_invoice(late_decline, pay_invoice, fetch_invoice):
    await pay_invoice()

    assert (await fetch_invoice())["status"] == "paid"


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(299, "pending"), (300, "failed")])
async def test_missing_charge_fails_after_five_minutes(
    pay_invoice, fetch_invoice, gateway, reconcile_payments_after, age_seconds, expected_status
):
    gateway.drops_requests = True
    await pay_invoice()

    await reconcile_payments_after(seconds=age_seconds)

    assert (await fetch_invoice())["payments"][0]["status"] == expected_status


async def test_unreachable_gateway_fails_no_payment(
    pending_payment, fetch_invoice, gateway, reconcile_payments_after
):
    gateway.is_reachable = False

    await reconcile_payments_after(days=2)

    assert (await fetch_invoice())["hasPendingPayment"] is True


@pytest.mark.parametrize(("age_hours", "expected_status"), [(23.9, "paid"), (24, "unpaid")])
async def test_missing_charge_is_rechecked_for_24_hours(
    approve_late_charge, fetch_invoice, age_hours, expected_status
):
    await approve_late_charge(age_hours)

    assert (await fetch_invoice())["status"] == expected_status


async def test_recheck_does_not_extend_its_deadline(
    approve_late_charge, fetch_invoice, reconcile_payments_after
):
    await reconcile_payments_after(hours=23)

    await approve_late_charge(hours=2)

    assert (await fetch_invoice())["status"] == "unpaid"


async def test_late_success_is_recorded_once(approve_late_charge, fetch_invoice, reconcile_payments_after):
    await approve_late_charge()

    await reconcile_payments_after(minutes=1)

    assert (await fetch_invoice())["paidAmount"] == "150.80"


async def test_late_success_after_retry_flags_invoice(approve_late_charge, pay_invoice, list_desk_numbers):
    await pay_invoice()

    await approve_late_charge()

    assert await list_desk_numbers(status="overpaid") == ["INV-00001"]


async def test_late_success_flags_void_invoice(
    approve_late_charge, void_invoice, fetch_invoice, list_desk_numbers
):
    await void_invoice()

    await approve_late_charge()

    invoice = await fetch_invoice()
    assert (invoice["status"], invoice["overpaidAmount"]) == ("void", "150.80")
    assert await list_desk_numbers(status="overpaid") == ["INV-00001"]


async def test_reversing_refunded_card_payment_clears_flag(
    approve_late_charge, missing_payment, pay_invoice, reverse_payment, fetch_invoice
):
    await pay_invoice()
    await approve_late_charge()

    await reverse_payment(missing_payment)

    invoice = await fetch_invoice()
    assert (invoice["status"], invoice["overpaidAmount"]) == ("paid", "0.00")
