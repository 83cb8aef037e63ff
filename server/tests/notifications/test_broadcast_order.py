"""Each test holds a broadcast's first batch in flight, and checks what is sent next."""

import asyncio
from uuid import uuid4

import pytest

from portico.core.contract import DeepLink
from portico.notification_delivery import EMAIL_BATCH_SIZE, PUSH_BATCH_SIZE
from portico.services.auth import sign_in_codes
from portico.services.notifications import outbox
from portico.services.notifications.outbox import EmailContent, PushContent
from tests.support.outbox import FALLBACK_EMAIL, PUSH, queue_emails, queue_push
from tests.support.push import create_push_token
from tests.support.waiting import wait_until

MAX_PROVIDER_CONNECTIONS = 3


class FakeBlockingSender:
    """Holds each call to `sender` until `can_respond` is set."""

    def __init__(self, sender):
        self.sender = sender
        self.can_respond = asyncio.Event()
        self.call_count = 0

    async def send(self, *arguments):
        self.call_count += 1
        await self.can_respond.wait()
        return await self.sender.send(*arguments)


@pytest.fixture
def blocked_emails(runtime, email_sender):
    sender = runtime.adapters.email_sender = FakeBlockingSender(email_sender)
    yield sender
    sender.can_respond.set()


@pytest.fixture
def blocked_pushes(runtime, push_sender):
    sender = runtime.adapters.push_sender = FakeBlockingSender(push_sender)
    yield sender
    sender.can_respond.set()


async def start_broadcast(runtime, blocking_sender):
    push = PushContent("Fire drill", "At 15:00", DeepLink.ANNOUNCEMENTS, uuid4())
    async with runtime.begin_transaction() as db:
        await outbox.queue_broadcast(
            db, push=push, email=EmailContent("Fire drill", "At 15:00"), now=runtime.adapters.clock()
        )
    await wait_until(lambda: blocking_sender.call_count)


async def finish_delivery(runtime, blocking_sender):
    blocking_sender.can_respond.set()
    await runtime.tasks.wait_until_idle()


@pytest.fixture
async def email_broadcast(runtime, factory, member, blocked_emails):
    for _ in range(5 * EMAIL_BATCH_SIZE):
        await factory.create_member()
    await start_broadcast(runtime, blocked_emails)


@pytest.mark.usefixtures("push_token")
async def test_call_push_is_in_next_batch(runtime, factory, member, blocked_pushes, push_sender, clock):
    for _ in range(3 * PUSH_BATCH_SIZE):
        await create_push_token(factory, await factory.create_member())
    await start_broadcast(runtime, blocked_pushes)
    # An older row, so that its urgency alone can put it first.
    clock.advance_time(seconds=-1)
    await queue_push(runtime, member)
    clock.advance_time(seconds=1)

    await finish_delivery(runtime, blocked_pushes)

    assert PUSH.body in [push.body for push in push_sender.pushes[: 2 * PUSH_BATCH_SIZE]]


@pytest.mark.usefixtures("email_broadcast")
async def test_call_fallback_email_is_in_next_batch(runtime, member, blocked_emails, email_sender, clock):
    clock.advance_time(seconds=-1)
    await queue_push(runtime, member)
    # Only the e-mail consumer remains once the push has become an e-mail.
    await wait_until(lambda: len(runtime.tasks.get_task_names()) == 1)
    clock.advance_time(seconds=1)

    await finish_delivery(runtime, blocked_emails)

    assert FALLBACK_EMAIL.subject in [email.subject for email in email_sender.emails[: 2 * EMAIL_BATCH_SIZE]]


@pytest.mark.usefixtures("email_broadcast")
async def test_later_email_is_in_next_batch(runtime, member, blocked_emails, email_sender, clock):
    clock.advance_time(seconds=1)
    await queue_emails(runtime, member, ["Receipt"])

    await finish_delivery(runtime, blocked_emails)

    assert "Receipt" in [email.subject for email in email_sender.emails[: 2 * EMAIL_BATCH_SIZE]]


@pytest.mark.usefixtures("email_broadcast")
async def test_sign_in_code_has_own_connection_within_provider_limit(runtime, member, blocked_emails, clock):
    await wait_until(lambda: blocked_emails.call_count == EMAIL_BATCH_SIZE)

    async with runtime.begin_transaction() as db:
        await sign_in_codes.send_code(
            db, email=member.email, secret_key=runtime.settings.secret_key, now=clock()
        )

    await wait_until(lambda: blocked_emails.call_count > EMAIL_BATCH_SIZE)
    assert blocked_emails.call_count <= MAX_PROVIDER_CONNECTIONS
