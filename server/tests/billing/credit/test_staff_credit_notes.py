import asyncio

import pytest
from sqlalchemy import true

from dev.fake_gateway import APPROVED_TOKEN
from portico.services.billing.payments.reconciliation import reconcile_payments
from portico.services.common import locks
from tests.support.billing import fetch_invoice, void_invoice
from tests.support.companies import (
    add_monthly_item,
    bill_month,
    fetch_last_invoice,
    get_totals,
    send_json,
)
from tests.support.credit import (
    fetch_totals,
    issue_invoice,
    list_paid_amounts,
    post_credit_note,
    record_movement,
)
from tests.support.help import create_ticket
from tests.support.responses import get_error
from tests.support.waiting import start_blocked_request


@pytest.fixture
async def disputed_entry(factory, member):
    """2 of the 12.5 room hours of January."""
    await factory.create_usage_entry(member, "room_hours", "10.5")
    return await factory.create_usage_entry(member, "room_hours", 2)


@pytest.fixture
async def february_invoice(staff_client, member, disputed_entry):
    """An unpaid 638.00: Office, parking of 30.00 and 2.5 extra hours."""
    await add_monthly_item(staff_client, {"companyId": member.company_id}, "30.00")
    await bill_month(staff_client, "2027-02")
    return await fetch_last_invoice(staff_client)


def credit_extra_hours(staff_client, invoice, subtotal="40.00"):
    [line] = [line for line in invoice["lines"] if line["kind"] == "overage"]
    return post_credit_note(staff_client, invoice["id"], subtotal, lineId=line["id"])


async def list_next_overage(member_client):
    next_invoice = await send_json(member_client, "GET", "/usage/next-invoice")
    return [line["amount"] for line in next_invoice["lines"] if line["kind"] == "overage"]


async def test_credit_note_pays_its_invoice(staff_client, member, february_invoice):
    note = (await credit_extra_hours(staff_client, february_invoice)).json()

    assert (note["number"], note["total"], note["invoiceNumber"]) == ("CN-00001", "46.40", "INV-00001")
    assert await fetch_totals(staff_client, member) == ("591.60", "0.00", "0.00")


async def test_credited_hours_are_not_billed_again(staff_client, february_invoice):
    await credit_extra_hours(staff_client, february_invoice)

    assert (await bill_month(staff_client, "2027-03"))["total"] == "580.00"


async def test_removed_hours_are_not_credited_twice(staff_client, february_invoice, disputed_entry):
    await credit_extra_hours(staff_client, february_invoice)

    await send_json(staff_client, "DELETE", f"/desk/usage-entries/{disputed_entry.id}")

    assert (await bill_month(staff_client, "2027-03"))["total"] == "580.00"


async def test_later_credit_beyond_credit_note_is_issued(
    staff_client, member_client, february_invoice, disputed_entry
):
    await credit_extra_hours(staff_client, february_invoice, "15.00")

    await send_json(staff_client, "DELETE", f"/desk/usage-entries/{disputed_entry.id}")

    assert await list_next_overage(member_client) == ["-25.00"]


async def test_credit_note_without_line_offsets_nothing(
    staff_client, member_client, february_invoice, disputed_entry
):
    await post_credit_note(staff_client, february_invoice["id"], "40.00")

    await send_json(staff_client, "DELETE", f"/desk/usage-entries/{disputed_entry.id}")

    assert await list_next_overage(member_client) == ["-40.00"]


async def test_line_that_formula_credited_cannot_be_credited_again(
    staff_client, february_invoice, disputed_entry
):
    await send_json(staff_client, "DELETE", f"/desk/usage-entries/{disputed_entry.id}")
    await bill_month(staff_client, "2027-03")

    response = await credit_extra_hours(staff_client, february_invoice, "10.01")

    assert get_error(response) == (422, "credit_note_too_large")


async def test_credit_note_on_paid_invoice_is_credit(staff_client, member, february_invoice):
    await record_movement(staff_client, member, "payments", "638.00")

    await credit_extra_hours(staff_client, february_invoice)

    assert await fetch_totals(staff_client, member) == ("0.00", "46.40", "0.00")


async def test_credit_note_during_card_payment_is_credit(
    runtime, staff_client, member_client, member, february_invoice
):
    gateway = runtime.adapters.payment_gateway
    gateway.drops_responses = True
    body = {"amount": "638.00", "cardToken": APPROVED_TOKEN}
    await send_json(member_client, "POST", f"/invoices/{february_invoice['id']}/payments", body)

    await credit_extra_hours(staff_client, february_invoice)
    runtime.adapters.clock.advance_time(minutes=5)
    await reconcile_payments(runtime)
    await runtime.tasks.wait_until_idle()

    assert [str(request.amount) for request in gateway.charge_requests] == ["638.00"]
    assert await fetch_totals(staff_client, member) == ("0.00", "46.40", "0.00")


async def test_credit_note_pays_its_invoice_before_older_one(factory, staff_client, member):
    await factory.create_invoice(member)
    newer_invoice = await factory.create_invoice(member)

    await post_credit_note(staff_client, newer_invoice.id, "10.00")

    assert await list_paid_amounts(staff_client) == [("unpaid", "0.00"), ("unpaid", "11.60")]


async def test_credit_note_takes_tax_percent_of_invoice(staff_client, invoice):
    await send_json(staff_client, "PATCH", "/desk/center", {"taxPercent": "21"})

    note = (await post_credit_note(staff_client, invoice.id, "100.00")).json()

    assert get_totals(note) == ("100.00", "16.00", "116.00")


async def test_credit_notes_for_whole_subtotal_sum_to_total(staff_client, member, invoice):
    for subtotal in ("0.03", "0.03", "0.03", "129.91"):
        await post_credit_note(staff_client, invoice.id, subtotal)

    assert await fetch_totals(staff_client, member) == ("0.00", "0.00", "0.00")


async def test_concurrent_credit_notes_stay_within_subtotal(staff_client, invoice):
    responses = await asyncio.gather(*(post_credit_note(staff_client, invoice.id, "70.00") for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [201, 422]


async def test_credited_invoice_cannot_be_voided(staff_client, invoice):
    await post_credit_note(staff_client, invoice.id, "10.00")

    assert get_error(await void_invoice(staff_client, invoice)) == (409, "invoice_not_voidable")


async def test_void_invoice_cannot_be_credited(staff_client, invoice):
    await void_invoice(staff_client, invoice)

    assert get_error(await post_credit_note(staff_client, invoice.id, "10.00")) == (
        409,
        "invoice_not_creditable",
    )


async def test_line_of_another_invoice_is_not_found(staff_client, february_invoice, invoice):
    response = await post_credit_note(
        staff_client, invoice.id, "10.00", lineId=february_invoice["lines"][0]["id"]
    )

    assert response.status_code == 404


async def test_cancelled_booking_is_credited_and_pays_next_invoice(factory, staff_client):
    member = await factory.create_member(plan=await factory.create_plan(monthly_fee="90.00", room_hours=0))
    booking = await factory.create_booking(member=member, start="10:00", end="16:00")
    await bill_month(staff_client, "2027-01")
    await record_movement(staff_client, member, "payments", "243.60")
    await send_json(staff_client, "POST", f"/desk/bookings/{booking.id}/cancel")

    february_run = await bill_month(staff_client, "2027-02")
    await bill_month(staff_client, "2027-03")

    march_invoice = await fetch_last_invoice(staff_client)
    assert (february_run["creditNoteCount"], february_run["total"]) == (1, "-34.80")
    assert (march_invoice["total"], march_invoice["balance"]) == ("104.40", "69.60")


async def test_limits_are_what_credit_notes_have_left(staff_client, february_invoice):
    await credit_extra_hours(staff_client, february_invoice)

    limits = await send_json(staff_client, "GET", f"/desk/invoices/{february_invoice['id']}/credit-limits")

    assert limits["maxSubtotal"] == "510.00"
    assert [line["maxSubtotal"] for line in limits["lines"]] == ["470.00", "30.00", "10.00"]


async def test_invoice_lists_its_credit_notes(staff_client, member_client, invoice):
    await post_credit_note(staff_client, invoice.id, "10.00")

    [note] = (await send_json(member_client, "GET", f"/invoices/{invoice.id}"))["creditNotes"]

    assert (note["number"], note["total"], note["reason"]) == ("CN-00001", "11.60", "Broken screen")


async def test_email_gives_reason(staff_client, invoice, email_sender):
    await post_credit_note(staff_client, invoice.id, "10.00")

    assert "Reason: Broken screen" in email_sender.emails[-1].body


async def test_fraction_of_yen_is_refused(staff_client, member):
    await staff_client.patch("/desk/center", json={"currency": "JPY"})
    yen_invoice = await issue_invoice(staff_client, member, "1000")

    response = await post_credit_note(staff_client, yen_invoice["id"], "10.50")

    assert get_error(response) == (422, "amount_not_whole")


async def test_ticket_is_locked_before_center(staff_client, member_client, invoice, runtime):
    """The transaction takes its locks in the order of an account deletion that issues a last invoice."""
    [line, _] = (await fetch_invoice(member_client, invoice))["lines"]
    await create_ticket(member_client, lineId=line["id"])

    async with runtime.begin_transaction() as db:
        await locks.lock_tickets(db, true())
        request = await start_blocked_request(db, post_credit_note(staff_client, invoice.id, "10.00"))
        await locks.lock_center(db)

    assert (await request).status_code == 201
