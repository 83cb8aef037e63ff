import asyncio
from datetime import timedelta

import pytest

from portico.models.notification import Notification
from portico.notification_delivery import EMAIL_BATCH_SIZE, create_outbox_consumers, deliver_due_notifications
from portico.outbox_consumer import MAX_ATTEMPT_COUNT
from portico.services.common.runtime import Runtime
from tests.support.fakes import FakeEmailSender
from tests.support.outbox import deliver_push, queue_emails, queue_push, run_job_after
from tests.support.waiting import wait_until


class FakeHangingEmailSender(FakeEmailSender):
    def __init__(self):
        super().__init__()
        self.can_respond = asyncio.Event()
        self.call_count = 0

    async def send(self, email):
        self.call_count += 1
        await self.can_respond.wait()
        await super().send(email)


class FakeCrashingEmailSender(FakeEmailSender):
    async def send(self, email):
        if email.subject == "Malformed":
            raise ValueError("subject cannot be encoded")
        await super().send(email)


@pytest.fixture
def hanging_sender(runtime):
    sender = runtime.adapters.email_sender = FakeHangingEmailSender()
    yield sender
    sender.can_respond.set()


async def test_retry_delay_doubles_up_to_15_minutes(runtime, member, email_sender, factory):
    email_sender.is_reachable = False
    await deliver_push(runtime, member)
    delays_minutes = []

    for _ in range(5):
        [row] = await factory.list_records(Notification)
        delays_minutes.append((row.next_attempt_at - factory.now) / timedelta(minutes=1))
        await run_job_after(runtime, minutes=delays_minutes[-1])

    assert delays_minutes == [2, 4, 8, 15, 15]


async def test_row_is_discarded_after_last_attempt(runtime, member, email_sender, factory):
    email_sender.is_reachable = False
    await deliver_push(runtime, member)
    [row] = await factory.list_records(Notification)
    await factory.update_record(row, attempt_count=MAX_ATTEMPT_COUNT - 1)

    await run_job_after(runtime, minutes=15)

    assert await factory.list_records(Notification) == []


async def test_failing_rows_do_not_block_others(runtime, member):
    sender = runtime.adapters.email_sender = FakeCrashingEmailSender()

    await queue_emails(runtime, member, ["Malformed", "Invoice"] * 5)
    await runtime.tasks.wait_until_idle()

    assert [email.subject for email in sender.emails] == ["Invoice"] * 5


@pytest.mark.usefixtures("push_token")
async def test_hanging_mail_server_does_not_delay_push(runtime, member, hanging_sender, push_sender):
    await queue_emails(runtime, member, ["Invoice"] * 30)

    await queue_push(runtime, member)

    await wait_until(lambda: push_sender.pushes)
    assert hanging_sender.emails == []


async def test_notice_precedes_queued_emails(runtime, member, email_sender, clock):
    email_sender.is_reachable = False
    await deliver_push(runtime, member)
    clock.advance_time(seconds=90)
    await queue_emails(runtime, member, ["Invoice"] * 30)
    await run_job_after(runtime, seconds=0)
    email_sender.is_reachable = True

    await run_job_after(runtime, minutes=15)

    assert "Marcus called" in [email.subject for email in email_sender.emails[:EMAIL_BATCH_SIZE]]


async def test_requests_share_one_consumer(runtime, member, hanging_sender, factory):
    await queue_emails(runtime, member, ["First"])
    await wait_until(lambda: hanging_sender.call_count)

    for _ in range(10):
        await queue_emails(runtime, member, ["Later"])

    assert sum(row.attempt_count for row in await factory.list_records(Notification)) == 1


async def test_row_queued_during_drain_is_delivered(runtime, member, hanging_sender):
    await queue_emails(runtime, member, ["First"])
    await wait_until(lambda: hanging_sender.call_count)
    await queue_emails(runtime, member, ["Second"])

    hanging_sender.can_respond.set()
    await runtime.tasks.wait_until_idle()

    assert [email.subject for email in hanging_sender.emails] == ["First", "Second"]


async def test_two_workers_send_each_row_once(runtime, member, email_sender):
    other_runtime = Runtime(runtime.settings, runtime.adapters, runtime.publisher, create_outbox_consumers())
    subjects = [f"Invoice {number}" for number in range(10, 70)]

    await queue_emails(runtime, member, subjects)
    await deliver_due_notifications(other_runtime)
    await asyncio.gather(runtime.tasks.wait_until_idle(), other_runtime.close())

    assert sorted(email.subject for email in email_sender.emails) == subjects


async def test_invoice_email_has_pdf(factory, member, runtime, email_sender):
    invoice = await factory.create_invoice(member)
    await runtime.tasks.wait_until_idle()

    [email] = email_sender.emails
    assert email.attachment.file_name == f"{invoice.number}.pdf"
    assert email.attachment.content.startswith(b"%PDF")
