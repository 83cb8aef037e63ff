import asyncio
from unittest.mock import AsyncMock
from uuid import UUID

import pytest

from dev.fake_gateway import CHALLENGE_TOKEN
from tests.support.billing import fetch_invoice, pay_invoice, reconcile_payments_after
from tests.support.gateway import list_charge_statuses
from tests.support.responses import get_error


@pytest.fixture
async def payment_id(member_client, invoice):
    """A payment whose challenge is open."""
    return UUID((await pay_invoice(member_client, invoice, CHALLENGE_TOKEN)).json()["id"])


@pytest.fixture
async def contact_client(factory, member):
    """Another billing contact of the member's company."""
    contact = await factory.create_member(colleague=member)
    await factory.update_record(contact, is_billing_contact=True)
    return await factory.create_client(contact)


async def fetch_payment(client, payment_id):
    return (await client.get(f"/payments/{payment_id}")).json()


async def test_payer_gets_action_url(payment_id, member_client, gateway):
    payment = await fetch_payment(member_client, payment_id)

    record = gateway.records[payment_id]
    assert (payment["actionUrl"], payment["returnUrl"]) == (record.charge.action_url, record.return_url)


async def test_other_contact_gets_no_action(payment_id, contact_client, invoice):
    assert (await fetch_payment(contact_client, payment_id))["actionUrl"] is None
    assert (await fetch_invoice(contact_client, invoice))["actionPaymentId"] is None


async def test_staff_get_no_action_url(payment_id, staff_client, invoice, gateway):
    response = (await staff_client.get(f"/desk/invoices/{invoice.id}")).raise_for_status()

    assert gateway.records[payment_id].charge.action_url not in response.text


async def test_lookup_receives_provider_id_and_creation_time(payment_id, gateway, runtime, clock):
    created_at, charge = clock.now, gateway.records[payment_id].charge
    gateway.get_charge = AsyncMock(return_value=charge)

    await reconcile_payments_after(runtime, seconds=40)

    gateway.get_charge.assert_awaited_once_with(
        payment_id, provider_payment_id=charge.provider_payment_id, created_at=created_at
    )


async def test_challenge_approved_after_60_seconds_pays_once(
    payment_id, member_client, invoice, gateway, runtime
):
    await reconcile_payments_after(runtime, seconds=60)
    gateway.approve_challenge(payment_id)

    payment = (await member_client.post(f"/payments/{payment_id}/refresh")).json()

    assert (payment["status"], payment["actionUrl"]) == ("succeeded", None)
    assert (await fetch_invoice(member_client, invoice))["paidAmount"] == "150.80"
    assert list_charge_statuses(gateway) == ["succeeded"]


async def test_return_without_answer_leaves_payment_pending(payment_id, member_client):
    response = await member_client.post(f"/payments/{payment_id}/refresh")

    assert response.json()["status"] == "pending"


async def test_concurrent_refreshes_make_one_lookup(payment_id, member_client, gateway):
    gateway.get_charge = AsyncMock(wraps=gateway.get_charge)

    responses = await asyncio.gather(
        *(member_client.post(f"/payments/{payment_id}/refresh") for _ in range(4))
    )

    assert [response.json()["status"] for response in responses] == ["pending"] * 4
    assert gateway.get_charge.await_count == 1


@pytest.mark.parametrize(("delay_seconds", "expected_status"), [(1, "pending"), (2, "succeeded")])
async def test_refresh_repeats_lookup_after_two_seconds(
    payment_id, member_client, gateway, clock, delay_seconds, expected_status
):
    await member_client.post(f"/payments/{payment_id}/refresh")
    gateway.approve_challenge(payment_id)
    clock.advance_time(seconds=delay_seconds)

    response = await member_client.post(f"/payments/{payment_id}/refresh")

    assert response.json()["status"] == expected_status


async def test_failed_challenge_is_decline(payment_id, member_client, gateway):
    gateway.fail_challenge(payment_id)

    response = await member_client.post(f"/payments/{payment_id}/refresh")

    assert response.json()["failureKind"] == "declined"


async def test_new_session_finds_open_challenge(payment_id, factory, member, invoice):
    client = await factory.create_client(member)

    assert (await fetch_invoice(client, invoice))["actionPaymentId"] == str(payment_id)


async def test_open_challenge_blocks_second_charge(payment_id, member_client, invoice, gateway):
    response = await pay_invoice(member_client, invoice)

    assert get_error(response) == (409, "payment_pending")
    assert list_charge_statuses(gateway) == ["pending"]


async def test_approval_without_return_is_reconciled(payment_id, member_client, invoice, gateway, runtime):
    gateway.approve_challenge(payment_id)

    await reconcile_payments_after(runtime, minutes=15)

    assert (await fetch_invoice(member_client, invoice))["status"] == "paid"


@pytest.mark.parametrize(
    ("age_seconds", "expected_status", "expected_kind"), [(899, "pending", None), (900, "failed", "expired")]
)
async def test_abandoned_challenge_is_cancelled_after_15_minutes(
    payment_id, member_client, gateway, runtime, age_seconds, expected_status, expected_kind
):
    await reconcile_payments_after(runtime, seconds=age_seconds)

    payment = await fetch_payment(member_client, payment_id)
    assert (payment["status"], payment["failureKind"]) == (expected_status, expected_kind)
    assert list_charge_statuses(gateway) == [expected_status]


async def test_expiry_is_not_emailed_as_decline(payment_id, runtime, email_sender):
    await reconcile_payments_after(runtime, minutes=15)

    [email] = email_sender.emails
    assert email.subject == "Your $150.80 card payment on INV-00001 didn't go through"


async def test_retry_after_abandoned_challenge_charges_once(
    payment_id, member_client, invoice, gateway, runtime
):
    await reconcile_payments_after(runtime, minutes=15)

    await pay_invoice(member_client, invoice)
    gateway.approve_challenge(payment_id)

    assert (await fetch_invoice(member_client, invoice))["status"] == "paid"
    assert list_charge_statuses(gateway) == ["failed", "succeeded"]


async def test_expiry_is_retried_after_outage(payment_id, member_client, gateway, runtime):
    gateway.is_reachable = False
    await reconcile_payments_after(runtime, minutes=15)
    status_in_outage = (await fetch_payment(member_client, payment_id))["status"]
    gateway.is_reachable = True

    await reconcile_payments_after(runtime, seconds=15)

    assert status_in_outage == "pending"
    assert (await fetch_payment(member_client, payment_id))["failureKind"] == "expired"


async def test_known_charge_is_not_failed_as_missing(payment_id, member_client, gateway, runtime):
    gateway.get_charge = AsyncMock(return_value=None)

    await reconcile_payments_after(runtime, minutes=5)

    assert (await fetch_payment(member_client, payment_id))["status"] == "pending"


async def test_cancel_fails_payment_without_notification(payment_id, member_client, gateway, email_sender):
    payment = (await member_client.post(f"/payments/{payment_id}/cancel")).json()

    assert (payment["failureKind"], list_charge_statuses(gateway)) == ("cancelled", ["failed"])
    assert email_sender.emails == []


async def test_repeated_cancel_returns_same_result(payment_id, member_client):
    first_response = await member_client.post(f"/payments/{payment_id}/cancel")

    assert (await member_client.post(f"/payments/{payment_id}/cancel")).json() == first_response.json()


async def test_cancel_after_approval_is_success(payment_id, member_client, gateway):
    gateway.approve_challenge(payment_id)

    response = await member_client.post(f"/payments/{payment_id}/cancel")

    assert (response.json()["status"], response.json()["failureKind"]) == ("succeeded", None)


async def test_failed_cancel_leaves_challenge_open(payment_id, member_client, gateway):
    gateway.is_reachable = False

    response = await member_client.post(f"/payments/{payment_id}/cancel")

    assert get_error(response) == (503, "payment_not_cancelled")
    assert (await fetch_payment(member_client, payment_id))["actionUrl"]


@pytest.mark.parametrize(("delay_seconds", "expected_call_count"), [(1, 1), (2, 2)])
async def test_cancel_reaches_gateway_again_after_two_seconds(
    payment_id, member_client, gateway, clock, delay_seconds, expected_call_count
):
    gateway.cancel_charge = AsyncMock(side_effect=ConnectionError)
    await member_client.post(f"/payments/{payment_id}/cancel")
    clock.advance_time(seconds=delay_seconds)

    await member_client.post(f"/payments/{payment_id}/cancel")

    assert gateway.cancel_charge.await_count == expected_call_count


async def test_concurrent_refresh_cancel_and_reconciler_settle_once(
    payment_id, member_client, gateway, runtime
):
    gateway.approve_challenge(payment_id)

    await asyncio.gather(
        member_client.post(f"/payments/{payment_id}/refresh"),
        member_client.post(f"/payments/{payment_id}/cancel"),
        reconcile_payments_after(runtime, minutes=15),
    )

    statement = (await member_client.get("/invoices")).json()
    assert (statement["balance"], statement["credit"]) == ("0.00", "0.00")
