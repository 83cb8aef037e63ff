from unittest.mock import AsyncMock

import pytest

from dev.fake_gateway import STALLED_TOKEN
from portico.adapters.payment_gateway import Charge
from tests.support.billing import fetch_invoice, pay_invoice, reconcile_payments_after, reverse_payment
from tests.support.responses import fetch_items, get_error


@pytest.fixture
async def payment(member_client, invoice):
    return (await pay_invoice(member_client, invoice, STALLED_TOKEN)).json()


@pytest.fixture
async def stalled_payment(payment, runtime):
    await reconcile_payments_after(runtime, hours=1)
    return payment


def resolve_payment(client, payment, status):
    path = f"/desk/invoices/{payment['invoiceId']}/payments/{payment['id']}/resolve"
    return client.post(path, json={"status": status})


async def report_late_result(runtime, status):
    runtime.adapters.payment_gateway.get_charge = AsyncMock(return_value=Charge(status, "ch_1"))
    await reconcile_payments_after(runtime, hours=1)


async def fetch_balance_and_credit(member_client):
    statement = (await member_client.get("/invoices")).json()
    return statement["balance"], statement["credit"]


async def fetch_todo_kinds(client):
    return [todo["kind"] for todo in await fetch_items(client, "/desk/todos")]


@pytest.mark.parametrize(("age_minutes", "expected_kinds"), [(59, []), (60, ["stalled_payment"])])
async def test_pending_payment_is_todo_after_one_hour(
    payment, bookkeeper_client, runtime, age_minutes, expected_kinds
):
    await reconcile_payments_after(runtime, minutes=age_minutes)

    assert await fetch_todo_kinds(bookkeeper_client) == expected_kinds


async def test_todo_needs_billing_permission(stalled_payment, receptionist_client):
    assert await fetch_todo_kinds(receptionist_client) == []


async def test_result_is_refused_within_first_hour(payment, bookkeeper_client, clock):
    clock.advance_time(minutes=59)

    response = await resolve_payment(bookkeeper_client, payment, "failed")

    assert get_error(response) == (409, "payment_not_stalled")


@pytest.mark.parametrize(("status", "expected_status"), [("succeeded", "paid"), ("failed", "unpaid")])
async def test_result_settles_payment(
    stalled_payment, bookkeeper_client, member_client, invoice, status, expected_status
):
    await resolve_payment(bookkeeper_client, stalled_payment, status)

    details = await fetch_invoice(member_client, invoice)
    assert (details["status"], details["hasPendingPayment"]) == (expected_status, False)


async def test_result_is_audited(stalled_payment, staff_client):
    await resolve_payment(staff_client, stalled_payment, "failed")

    event = (await staff_client.get("/desk/audit-events")).json()["items"][0]
    assert (event["action"], event["newValues"]["status"]) == ("payment_resolved", "failed")


async def test_second_result_is_refused(stalled_payment, bookkeeper_client, staff_client):
    await resolve_payment(staff_client, stalled_payment, "failed")

    response = await resolve_payment(bookkeeper_client, stalled_payment, "succeeded")

    assert get_error(response) == (409, "payment_not_stalled")


async def test_late_success_after_charged_counts_once(stalled_payment, staff_client, member_client, runtime):
    await resolve_payment(staff_client, stalled_payment, "succeeded")

    await report_late_result(runtime, "succeeded")

    assert await fetch_balance_and_credit(member_client) == ("0.00", "0.00")


async def test_late_success_after_not_charged_and_retry_becomes_credit(
    stalled_payment, staff_client, member_client, invoice, runtime
):
    await resolve_payment(staff_client, stalled_payment, "failed")
    await pay_invoice(member_client, invoice)

    await report_late_result(runtime, "succeeded")

    assert await fetch_balance_and_credit(member_client) == ("0.00", "150.80")


@pytest.fixture
async def contradicted_payment(stalled_payment, staff_client, runtime):
    await resolve_payment(staff_client, stalled_payment, "succeeded")
    await report_late_result(runtime, "failed")
    return stalled_payment


async def test_late_failure_after_charged_flags_invoice(contradicted_payment, staff_client, invoice):
    details = (await staff_client.get(f"/desk/invoices/{invoice.id}")).json()

    assert (details["status"], details["hasContradictedPayment"]) == ("paid", True)
    assert await fetch_todo_kinds(staff_client) == ["contradicted_payment"]


async def test_reversal_clears_contradiction(contradicted_payment, staff_client, invoice):
    await reverse_payment(staff_client, contradicted_payment)

    details = (await staff_client.get(f"/desk/invoices/{invoice.id}")).json()
    assert (details["status"], details["hasContradictedPayment"]) == ("unpaid", False)
    assert await fetch_todo_kinds(staff_client) == []
