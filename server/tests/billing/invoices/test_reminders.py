import asyncio
from datetime import date, timedelta

import pytest

from portico.models.company import Company
from portico.services.billing.invoices.reminders import send_scheduled_reminders
from tests.support.billing import fetch_invoice, record_payment, void_invoice
from tests.support.companies import send_json
from tests.support.help import create_ticket, resolve_ticket
from tests.support.responses import get_error

DUE_DATE = date(2027, 2, 3)
OVERDUE_SUBJECT = "Invoice INV-00001 was due on Feb 3, 2027"


@pytest.fixture
def list_reminder_days(runtime, clock, email_sender):
    """Run the job on each of the given days after the due date, and list the day of each e-mail."""

    async def run_job(day_offsets):
        reminder_days = []
        for day_offset in day_offsets:
            email_sender.emails.clear()
            clock.set_time(f"{DUE_DATE + timedelta(days=day_offset)}T19:00:00-05:00")
            await send_scheduled_reminders(runtime)
            await runtime.tasks.wait_until_idle()
            reminder_days += [day_offset] * len(email_sender.emails)
        return reminder_days

    return run_job


def post_action(staff_client, invoice, action):
    return staff_client.post(f"/desk/invoices/{invoice.id}/{action}")


def remind_company(staff_client, invoice):
    return staff_client.post(f"/desk/companies/{invoice.company_id}/remind")


@pytest.mark.usefixtures("invoice")
async def test_reminders_follow_due_date_by_1_7_and_14_days(list_reminder_days):
    assert await list_reminder_days(range(18)) == [1, 7, 14]


@pytest.mark.usefixtures("invoice")
@pytest.mark.parametrize(("day_offsets", "expected_days"), [([3, 9, 16], [3, 9, 16]), ([4, 10, 17, 90], [])])
async def test_missed_reminder_is_at_most_two_days_late(list_reminder_days, day_offsets, expected_days):
    assert await list_reminder_days(day_offsets) == expected_days


@pytest.mark.usefixtures("invoice")
async def test_concurrent_and_repeated_runs_send_one_reminder(runtime, clock, email_sender):
    clock.advance_time(days=15)

    await asyncio.gather(send_scheduled_reminders(runtime), send_scheduled_reminders(runtime))
    await send_scheduled_reminders(runtime)

    await runtime.tasks.wait_until_idle()
    assert [email.subject for email in email_sender.emails] == [OVERDUE_SUBJECT]


@pytest.mark.usefixtures("invoice")
@pytest.mark.parametrize(("local_time", "expected_count"), [("08:59", 0), ("09:00", 1), ("20:00", 0)])
async def test_reminder_waits_for_daytime(runtime, clock, email_sender, local_time, expected_count):
    clock.set_time(f"2027-02-04T{local_time}:00-05:00")

    await send_scheduled_reminders(runtime)

    await runtime.tasks.wait_until_idle()
    assert len(email_sender.emails) == expected_count


async def test_paid_invoice_gets_no_reminder(staff_client, invoice, list_reminder_days):
    await record_payment(staff_client, invoice)

    assert await list_reminder_days([1]) == []


@pytest.mark.usefixtures("pending_payment")
async def test_pending_payment_pauses_reminders(list_reminder_days):
    assert await list_reminder_days([1]) == []


@pytest.mark.parametrize(("is_resolved", "expected_days"), [(False, []), (True, [1])])
async def test_open_ticket_pauses_reminders(
    member_client, staff_client, invoice, list_reminder_days, is_resolved, expected_days
):
    [line, _] = (await fetch_invoice(member_client, invoice))["lines"]
    ticket_path = await create_ticket(member_client, lineId=line["id"])
    if is_resolved:
        await resolve_ticket(staff_client, ticket_path)

    assert await list_reminder_days([1]) == expected_days


async def test_staff_reminder_replaces_scheduled_one_of_that_day(
    staff_client, invoice, clock, list_reminder_days
):
    clock.advance_time(days=15)
    await post_action(staff_client, invoice, "remind")

    assert await list_reminder_days([1, 2, 7]) == [7]


async def test_unreachable_company_is_not_recorded_as_reminded(
    staff_client, invoice, member, factory, list_reminder_days
):
    await factory.update_record(member, is_billing_contact=False)

    await list_reminder_days([1])

    assert (await send_json(staff_client, "GET", f"/desk/invoices/{invoice.id}"))["remindedOn"] is None


@pytest.mark.parametrize(
    ("action", "expected_subject"),
    [("remind", "Invoice INV-00001 is due on Feb 3, 2027"), ("resend", "Invoice INV-00001 for $150.80")],
)
async def test_staff_action_emails_billing_contact(
    staff_client, invoice, email_sender, action, expected_subject
):
    await post_action(staff_client, invoice, action)

    assert [email.subject for email in email_sender.emails] == [expected_subject]


@pytest.mark.parametrize(
    ("action", "expected_code"), [("remind", "already_reminded"), ("resend", "already_resent")]
)
async def test_staff_action_is_allowed_once_a_day(staff_client, invoice, clock, action, expected_code):
    await post_action(staff_client, invoice, action)

    same_day_response = await post_action(staff_client, invoice, action)
    clock.set_time("2027-01-21T00:00:00-05:00")
    next_day_response = await post_action(staff_client, invoice, action)

    assert get_error(same_day_response) == (409, expected_code)
    assert next_day_response.status_code == 200


@pytest.mark.parametrize("action", ["remind", "resend"])
async def test_staff_action_without_recipient_is_refused(staff_client, invoice, member, factory, action):
    await factory.update_record(member, is_billing_contact=False)

    assert get_error(await post_action(staff_client, invoice, action)) == (409, "no_billing_recipient")


async def test_billing_email_alone_is_a_recipient(staff_client, invoice, member, factory):
    await factory.update_record(member, is_billing_contact=False)
    await factory.update_record(Company(id=member.company_id), billing_email="accounts@example.com")

    assert (await post_action(staff_client, invoice, "remind")).status_code == 200


@pytest.mark.parametrize(
    ("action", "expected_code"), [("remind", "invoice_not_payable"), ("resend", "invoice_void")]
)
async def test_staff_action_on_void_invoice_is_refused(staff_client, invoice, action, expected_code):
    await void_invoice(staff_client, invoice)

    assert get_error(await post_action(staff_client, invoice, action)) == (409, expected_code)


@pytest.mark.usefixtures("pending_payment")
async def test_staff_reminder_during_pending_payment_is_refused(staff_client, invoice):
    assert get_error(await post_action(staff_client, invoice, "remind")) == (409, "payment_pending")


async def test_company_reminder_covers_only_overdue_invoices(
    staff_client, invoice, member, factory, clock, email_sender
):
    clock.advance_time(days=15)
    await factory.create_invoice(member)

    response = await remind_company(staff_client, invoice)

    assert response.json()["invoiceCount"] == 1
    assert [email.subject for email in email_sender.emails if " due on " in email.subject] == [
        OVERDUE_SUBJECT
    ]


async def test_company_reminder_without_overdue_invoice_is_refused(staff_client, invoice):
    assert get_error(await remind_company(staff_client, invoice)) == (409, "nothing_overdue")
