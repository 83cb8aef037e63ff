"""The outbox and `/health`, against a local mail server that refuses commands."""

import pytest

from portico.models.notification import Notification
from portico.outbox_consumer import MAX_ATTEMPT_COUNT
from tests.support.outbox import queue_emails, run_job_after
from tests.support.smtp import run_smtp_server

TEMPORARY_REFUSAL = "451 4.3.0 Try again later"
SENDER_REFUSAL = "550 Not allowed"
DEGRADED_HEALTH = {"status": "degraded", "email": "failing"}


async def deliver_email(runtime, member):
    await queue_emails(runtime, member, ["Invoice"])
    await runtime.tasks.wait_until_idle()


async def fetch_health(client):
    return (await client.get("/health")).raise_for_status().json()


@pytest.mark.parametrize(
    ("command", "reply"),
    [
        ("MAIL", TEMPORARY_REFUSAL),
        ("RCPT", TEMPORARY_REFUSAL),
        ("DATA", "550 5.4.5 Daily sending quota exceeded"),
    ],
)
async def test_temporary_refusal_is_retried(runtime, member, smtp_port, command, reply):
    with run_smtp_server(smtp_port, {command: [reply]}) as messages:
        await deliver_email(runtime, member)
        await run_job_after(runtime, minutes=1)

    assert len(messages) == 1


@pytest.mark.parametrize(
    ("command", "reply"),
    [
        ("RCPT", "550 No such user"),
        ("RCPT", "550 5.1.1 <sender@example.com>: User unknown in relay recipient table"),
        ("DATA", "550 5.1.1 No such user"),
        ("DATA", "552 5.3.4 Message too large"),
    ],
)
async def test_rejected_message_is_discarded(runtime, factory, smtp_port, caplog, command, reply):
    member = await factory.create_member(email="sender@example.com")

    with run_smtp_server(smtp_port, {command: [reply]}):
        await deliver_email(runtime, member)

    assert await factory.list_records(Notification) == []
    assert f"member_id={member.id} is discarded" in caplog.text


@pytest.mark.parametrize(
    ("command", "reply"),
    [
        ("MAIL", "530 5.7.0 Authentication required"),
        ("MAIL", SENDER_REFUSAL),
        ("RCPT", "550 relay not permitted"),
        ("RCPT", "454 4.7.1 Relay access denied"),
        ("RCPT", "550 5.1.0 Sender address rejected"),
        ("DATA", "554 Message rejected: Email address is not verified"),
    ],
)
async def test_refused_settings_use_no_attempts(runtime, member, factory, smtp_port, command, reply):
    with run_smtp_server(smtp_port, {command: [reply, reply, TEMPORARY_REFUSAL]}) as messages:
        await deliver_email(runtime, member)
        [row] = await factory.list_records(Notification)
        await factory.update_record(row, attempt_count=MAX_ATTEMPT_COUNT - 1)

        for _ in range(3):
            await run_job_after(runtime, minutes=15)

    assert len(messages) == 1


@pytest.mark.parametrize(
    ("command", "reply", "expected_health"),
    [("MAIL", SENDER_REFUSAL, DEGRADED_HEALTH), ("RCPT", "550 No such user", {"status": "ok"})],
)
async def test_health_reports_only_failure_that_affects_all_email(
    runtime, member, smtp_port, anonymous_client, command, reply, expected_health
):
    with run_smtp_server(smtp_port, {command: [reply]}):
        await deliver_email(runtime, member)

    assert await fetch_health(anonymous_client) == expected_health


async def test_health_recovers_with_next_accepted_message(runtime, member, smtp_port, anonymous_client):
    with run_smtp_server(smtp_port, {"MAIL": [SENDER_REFUSAL]}):
        await deliver_email(runtime, member)
        await run_job_after(runtime, minutes=1)

    assert await fetch_health(anonymous_client) == {"status": "ok"}
