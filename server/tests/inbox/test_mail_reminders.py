import asyncio

import pytest

from portico.services.inbox.mail_reminders import send_mail_reminders
from tests.support.inbox import SCAN, add_scan_page, complete_request, create_request, log_mail
from tests.support.push import create_push_token

ESCALATION_SUBJECT = "Certified mail from Fenwick Print is waiting for you"
REMINDER_SUBJECT = "Still waiting at reception: Package from Fenwick Print"


async def run_job_after(runtime, **duration):
    """Run the job on two workers at once, and return the subjects of the e-mails that they sent."""
    runtime.adapters.clock.advance_time(**duration)
    runtime.adapters.email_sender.emails.clear()
    await asyncio.gather(send_mail_reminders(runtime), send_mail_reminders(runtime))
    await runtime.tasks.wait_until_idle()
    return [email.subject for email in runtime.adapters.email_sender.emails]


@pytest.fixture
async def certified_path(staff_client, member):
    return await log_mail(staff_client, member, type="certified")


async def fetch_flagged_mail(staff_client):
    return (await staff_client.get("/desk/mail-notices?status=flagged")).json()["items"]


async def test_unread_certified_mail_is_emailed_once_after_4_hours(certified_path, runtime):
    assert await run_job_after(runtime, hours=3, minutes=59) == []
    assert await run_job_after(runtime, minutes=1) == [ESCALATION_SUBJECT]
    assert await run_job_after(runtime, hours=4) == []


@pytest.mark.parametrize(("notifications_enabled", "expected_push_count"), [(True, 1), (False, 0)])
async def test_certified_mail_is_emailed_regardless_of_token_and_toggle(
    certified_path, runtime, member, factory, push_sender, notifications_enabled, expected_push_count
):
    await create_push_token(factory, member)
    await factory.update_record(member, notifications_enabled=notifications_enabled)

    assert await run_job_after(runtime, hours=4) == [ESCALATION_SUBJECT]
    assert len(push_sender.pushes) == expected_push_count


async def test_unread_certified_mail_is_flagged_on_desk(staff_client, certified_path, runtime):
    await run_job_after(runtime, hours=4)

    assert [notice["flagged"] for notice in await fetch_flagged_mail(staff_client)] == [True]


async def test_reading_clears_flag(staff_client, member_client, certified_path, runtime):
    await run_job_after(runtime, hours=4)

    await member_client.post(f"{certified_path}/read")

    assert await fetch_flagged_mail(staff_client) == []


async def test_read_certified_mail_is_not_emailed(member_client, certified_path, runtime):
    await member_client.post(f"{certified_path}/read")

    assert await run_job_after(runtime, hours=4) == []


async def test_waiting_mail_gets_one_reminder_after_7_days(mail_path, runtime):
    assert await run_job_after(runtime, days=6, hours=23) == []
    assert await run_job_after(runtime, hours=1) == [REMINDER_SUBJECT]
    assert await run_job_after(runtime, days=7) == []


async def test_several_waiting_items_get_one_reminder(staff_client, member, runtime):
    await log_mail(staff_client, member, count=3)

    assert await run_job_after(runtime, days=7) == ["Still waiting at reception: 3 items"]


async def test_several_certified_items_get_one_email(staff_client, member, runtime):
    await log_mail(staff_client, member, type="certified", count=3)

    assert await run_job_after(runtime, hours=4) == ["3 certified items are waiting for you"]


async def test_collected_mail_gets_no_reminder(staff_client, certified_path, runtime):
    await staff_client.post(f"/desk{certified_path}/collect")

    assert await run_job_after(runtime, days=7) == []


async def test_mail_with_open_request_gets_no_reminder(member_client, mail_path, runtime):
    await member_client.post(f"{mail_path}/request", json={"action": "discard"})

    assert await run_job_after(runtime, days=7) == []


async def test_unread_scan_is_flagged_4_hours_after_its_completion(
    member_client, staff_client, certified_path, runtime, clock
):
    await create_request(member_client, certified_path, SCAN)
    clock.advance_time(hours=5)
    await add_scan_page(staff_client, certified_path)
    await complete_request(staff_client, certified_path, SCAN)

    assert await run_job_after(runtime, hours=3, minutes=59) == []
    assert await run_job_after(runtime, minutes=1) == [ESCALATION_SUBJECT]
