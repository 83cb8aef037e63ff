import pytest

from portico.notification_delivery import deliver_due_notifications
from portico.services.notifications import outbox
from portico.services.notifications.outbox import EmailContent, PushContent
from tests.support.expo import FakeExpoService
from tests.support.push import create_push_token

PUSH = PushContent("Harbor Point", "New phone message from Marcus", "phone-messages/1")
FALLBACK_EMAIL = EmailContent("Marcus called", "Please call back.")


@pytest.fixture
def expo(runtime):
    service = FakeExpoService()
    runtime.adapters.push_sender = service.sender
    return service


@pytest.fixture
async def push_token(factory, member):
    return (await create_push_token(factory, member)).token


@pytest.fixture
def queue_notice(runtime, clock, member):
    async def queue_notice(fallback_email=FALLBACK_EMAIL):
        async with runtime.begin_transaction() as db:
            outbox.queue_push(db, member=member, push=PUSH, fallback_email=fallback_email, now=clock())

    return queue_notice


@pytest.fixture
def deliver_notice(runtime, queue_notice):
    async def deliver_notice(**options):
        await queue_notice(**options)
        await runtime.tasks.wait_until_idle()

    return deliver_notice


@pytest.fixture
def queue_emails(runtime, clock, member):
    async def queue_emails(subjects):
        async with runtime.begin_transaction() as db:
            for subject in subjects:
                outbox.queue_email(db, member=member, email=EmailContent(subject, "Text"), now=clock())

    return queue_emails


@pytest.fixture
def run_job_after(runtime, clock):
    async def run_job_after(**duration):
        clock.advance_time(**duration)
        await deliver_due_notifications(runtime)
        await runtime.tasks.wait_until_idle()

    return run_job_after
