"""The real push and SMTP adapters, against a mock transport and a local mail server."""

import asyncio
import socket

import pytest

from portico.models.notification import Notification
from portico.notification_delivery import create_outbox_consumers, deliver_due_notifications
from portico.services.common.runtime import Runtime
from tests.support.requests import build_phone_message_request
from tests.support.smtp import run_smtp_server

# Shorter than the SMTP timeout.
RESPONSE_TIMEOUT_SECONDS = 20

pytestmark = pytest.mark.usefixtures("push_token")


@pytest.fixture
async def recipients(member, factory):
    """A member without a push token, and one with."""
    return await factory.create_member(email="maya@example.com"), member


async def log_calls(staff_client, recipients):
    return [
        await staff_client.post("/desk/phone-messages", json=build_phone_message_request(recipient))
        for recipient in recipients
    ]


async def test_logging_call_does_not_wait_for_delivery(staff_client, recipients, expo, smtp_port, factory):
    # The client's hook would wait for the delivery.
    staff_client.event_hooks = {}
    expo.can_respond.clear()

    # This listener accepts connections and never sends the SMTP greeting.
    with socket.create_server(("127.0.0.1", smtp_port)):
        responses = await asyncio.wait_for(log_calls(staff_client, recipients), RESPONSE_TIMEOUT_SECONDS)
        undelivered_rows = await factory.list_records(Notification)
    expo.can_respond.set()

    assert [response.status_code for response in responses] == [201, 201]
    assert len(undelivered_rows) == 2


async def test_notices_are_delivered_after_outage_and_restart(
    staff_client, recipients, runtime, clock, expo, smtp_port
):
    expo.is_available = False
    await log_calls(staff_client, recipients)
    restarted_runtime = Runtime(
        runtime.settings, runtime.adapters, runtime.publisher, create_outbox_consumers()
    )
    clock.advance_time(minutes=2)
    expo.is_available = True

    with run_smtp_server(smtp_port) as emails:
        await deliver_due_notifications(restarted_runtime)
        await restarted_runtime.tasks.wait_until_idle()
    await restarted_runtime.close()

    assert [message["body"] for message in expo.messages] == ["New phone message from Marcus Webb"]
    assert [email["To"] for email in emails] == ["maya@example.com"]
