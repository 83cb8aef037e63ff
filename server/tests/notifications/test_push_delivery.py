import httpx
import pytest

from portico.models.notification import Notification, PushToken
from tests.support.expo import build_expo_sender
from tests.support.outbox import deliver_push, run_job_after
from tests.support.push import create_push_token


async def test_member_with_token_gets_push_and_no_email(runtime, member, expo, push_token, email_sender):
    await deliver_push(runtime, member)

    assert [message["to"] for message in expo.messages] == [push_token]
    assert email_sender.emails == []


async def test_member_without_token_gets_email(runtime, member, email_sender):
    await deliver_push(runtime, member)

    assert [(email.recipient, email.subject) for email in email_sender.emails] == [
        (member.email, "Marcus called")
    ]


async def test_push_without_token_or_fallback_is_discarded(runtime, member, factory, email_sender):
    await deliver_push(runtime, member, fallback_email=None)

    assert (email_sender.emails, await factory.list_records(Notification)) == ([], [])


@pytest.mark.usefixtures("push_token")
async def test_disabled_toggle_stops_push_and_email(runtime, member, expo, email_sender):
    member.notifications_enabled = False

    await deliver_push(runtime, member)

    assert (expo.messages, email_sender.emails) == ([], [])


@pytest.mark.usefixtures("push_token")
async def test_token_of_expired_session_is_not_used(runtime, member, expo, clock, email_sender):
    clock.advance_time(days=90)

    await deliver_push(runtime, member)

    assert (len(expo.messages), len(email_sender.emails)) == (0, 1)


@pytest.mark.parametrize("stage", ["ticket_errors", "receipt_errors"])
@pytest.mark.parametrize(
    ("error_code", "expected_token_count"), [("DeviceNotRegistered", 0), ("InvalidCredentials", 1)]
)
async def test_refused_push_falls_back_to_email(
    runtime, member, expo, push_token, factory, email_sender, stage, error_code, expected_token_count
):
    getattr(expo, stage)[push_token] = error_code

    await deliver_push(runtime, member)
    await run_job_after(runtime, minutes=15)

    assert len(email_sender.emails) == 1
    assert len(await factory.list_records(PushToken)) == expected_token_count


async def test_one_working_phone_prevents_fallback(runtime, member, expo, push_token, factory, email_sender):
    await create_push_token(factory, member)
    expo.ticket_errors[push_token] = "DeviceNotRegistered"

    await deliver_push(runtime, member)

    assert email_sender.emails == []


@pytest.mark.usefixtures("push_token")
@pytest.mark.parametrize(("minutes", "expected_row_count"), [(14, 1), (15, 0)])
async def test_row_is_kept_until_receipt_is_checked(
    runtime, member, expo, factory, minutes, expected_row_count
):
    await deliver_push(runtime, member)

    await run_job_after(runtime, minutes=minutes)

    assert len(await factory.list_records(Notification)) == expected_row_count
    assert len(expo.messages) == 1


@pytest.mark.parametrize("stage", ["ticket_errors", "receipt_errors"])
async def test_rate_limited_push_is_sent_again(runtime, member, expo, push_token, stage):
    getattr(expo, stage)[push_token] = "MessageRateExceeded"
    await deliver_push(runtime, member)

    await run_job_after(runtime, minutes=15)

    assert len(expo.messages) == 2


async def test_receipt_is_checked_after_outage(runtime, member, expo, push_token, factory):
    expo.receipt_errors[push_token] = "DeviceNotRegistered"
    await deliver_push(runtime, member)
    expo.is_available = False
    await run_job_after(runtime, minutes=15)
    expo.is_available = True

    await run_job_after(runtime, minutes=15)

    assert await factory.list_records(PushToken) == []


async def test_tokens_of_two_projects_both_get_push(runtime, member, expo, push_token, factory):
    other_token = (await create_push_token(factory, member)).token
    expo.other_project_tokens.add(other_token)

    await deliver_push(runtime, member)

    assert sorted(message["to"] for message in expo.messages) == sorted([push_token, other_token])


@pytest.mark.usefixtures("push_token")
async def test_refused_request_falls_back_to_email(runtime, member, email_sender):
    response = httpx.Response(401, json={"errors": [{"code": "UNAUTHORIZED"}]})
    runtime.adapters.push_sender = build_expo_sender(lambda _: response)

    await deliver_push(runtime, member)

    assert len(email_sender.emails) == 1


@pytest.mark.usefixtures("push_token")
@pytest.mark.parametrize(("delays_minutes", "expected_email_count"), [((1, 2, 4), 0), ((1, 2, 4, 8), 1)])
async def test_outage_falls_back_to_email_after_15_minutes(
    runtime, member, expo, email_sender, delays_minutes, expected_email_count
):
    expo.is_available = False
    await deliver_push(runtime, member)

    for minutes in delays_minutes:
        await run_job_after(runtime, minutes=minutes)

    assert len(email_sender.emails) == expected_email_count
