import pytest

from portico.models.invoice import InvoiceStatus
from portico.services.inbox.mail_reminders import send_mail_reminders
from tests.support.chat import create_chat_message
from tests.support.guests import announce_guest
from tests.support.requests import build_mail_request, build_phone_message_request

REPLY = {"text": "At 15:00"}


async def fetch_summary(staff_client):
    return (await staff_client.get("/desk/summary")).json()


async def create_record(client, path, body):
    return (await client.post(path, json=body)).json()["id"]


async def test_summary_counts_calls_since_center_midnight(staff_client, member, clock):
    for instant in ("2027-01-21T04:59:59Z", "2027-01-21T05:00:00Z"):
        clock.set_time(instant)
        await staff_client.post("/desk/phone-messages", json=build_phone_message_request(member))

    assert (await fetch_summary(staff_client))["callCount"] == 1


async def test_summary_counts_only_todays_bookings(staff_client, factory):
    await factory.create_booking(day="2027-01-20", start="15:00", end="16:00")
    await factory.create_booking(day="2027-01-21")

    assert (await fetch_summary(staff_client))["bookingCount"] == 1


async def test_summary_sums_overdue_invoices(staff_client, member, factory):
    await factory.create_invoice(member)
    await factory.update_record(await factory.create_invoice(member), status=InvoiceStatus.OVERDUE)

    summary = await fetch_summary(staff_client)

    assert (summary["overdueInvoiceCount"], summary["overdueAmount"]) == (1, "150.80")


async def test_summary_counts_replies_that_are_not_done(staff_client, member_client, member):
    for _ in range(2):
        message_id = await create_record(
            staff_client, "/desk/phone-messages", build_phone_message_request(member)
        )
        await member_client.put(f"/phone-messages/{message_id}/reply", json=REPLY)
    await staff_client.post(f"/desk/phone-messages/{message_id}/reply/done", json=REPLY)

    assert (await fetch_summary(staff_client))["openReplyCount"] == 1


async def test_summary_counts_mail_with_open_request(staff_client, member_client, member):
    for _ in range(2):
        notice_id = await create_record(staff_client, "/desk/mail-notices", build_mail_request(member))
    await member_client.post(f"/mail-notices/{notice_id}/request", json={"action": "scan"})

    assert (await fetch_summary(staff_client))["mailRequestCount"] == 1


@pytest.mark.parametrize(("hours", "expected_count"), [(3, 0), (4, 1)])
async def test_summary_counts_certified_mail_unread_for_four_hours(
    staff_client, member, runtime, clock, hours, expected_count
):
    await staff_client.post("/desk/mail-notices", json=build_mail_request(member, type="certified"))
    clock.advance_time(hours=hours)
    await send_mail_reminders(runtime)

    assert (await fetch_summary(staff_client))["flaggedMailCount"] == expected_count


async def test_summary_counts_unresolved_reports(staff_client, member_client, member, factory):
    sender = await factory.create_member()
    for _ in range(2):
        message = await create_chat_message(factory, sender, member)
        report_path = f"/chat-messages/{message.id}/reports"
        report_id = await create_record(member_client, report_path, {"reason": "spam"})
    await staff_client.post(f"/desk/reports/{report_id}/resolve")

    assert (await fetch_summary(staff_client))["openReportCount"] == 1


async def test_summary_omits_guests_of_deactivated_host(staff_client, member_client, member, factory):
    await announce_guest(member_client)
    await factory.update_record(member, active=False)

    assert (await fetch_summary(staff_client))["guestCount"] == 0
