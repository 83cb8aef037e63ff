import asyncio

import pytest

from portico.services.reconciliation import reconcile_payments


async def test_unanswered_charge_stays_pending(pay_invoice, fetch_invoice, gateway):
    gateway.drops_responses = True

    await pay_invoice()

    assert (await fetch_invoice())["hasPendingPayment"] is True


async def test_concurrent_reconcilers_settle_once(pay_invoice, fetch_invoice, gateway, runtime, clock):
    gateway.drops_responses = True
    await pay_invoice()
    clock.advance_time(seconds=40)

    await asyncio.gather(reconcile_payments(runtime), reconcile_payments(runtime))

    assert (await fetch_invoice())["paidAmount"] == "150.80"


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(299, "pending"), (300, "failed")])
async def test_missing_charge_fails_after_five_minutes(
    member_client, pay_invoice, gateway, runtime, clock, age_seconds, expected_status
):
    gateway.drops_requests = True
    payment_id = (await pay_invoice()).json()["id"]
    clock.advance_time(seconds=age_seconds)

    await reconcile_payments(runtime)

    assert (await member_client.get(f"/payments/{payment_id}")).json()["status"] == expected_status
