import asyncio

import pytest

from portico.models.session import SignInCode
from tests.support.requests import build_incorrect_code, request_code
from tests.support.responses import get_error

EMAIL = "ana@example.com"


def verify_code(anonymous_client, code, email=EMAIL):
    return anonymous_client.post("/auth/verify", json={"email": email, "code": code})


async def test_correct_code_gives_token_of_member(anonymous_client, member, email_sender):
    token = (await verify_code(anonymous_client, await request_code(anonymous_client, email_sender))).json()[
        "token"
    ]

    response = await anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["id"] == str(member.id)


async def test_email_is_trimmed_and_lowercased(anonymous_client, email_sender, member):
    code = await request_code(anonymous_client, email_sender, " Ana@Example.COM ")

    assert (await verify_code(anonymous_client, code)).status_code == 200


async def test_code_response_is_alike_for_unregistered_email(anonymous_client, member):
    registered = await anonymous_client.post("/auth/code", json={"email": member.email})
    unregistered = await anonymous_client.post("/auth/code", json={"email": "nobody@example.com"})

    assert (unregistered.status_code, unregistered.text) == (registered.status_code, registered.text)


async def test_unregistered_email_is_refused_after_correct_code(anonymous_client, email_sender, member):
    code = await request_code(anonymous_client, email_sender, "nobody@example.com")

    response = await verify_code(anonymous_client, code, "nobody@example.com")

    assert get_error(response) == (403, "not_registered")


async def test_incorrect_code_does_not_reveal_unregistered_email(anonymous_client, email_sender, member):
    code = await request_code(anonymous_client, email_sender, "nobody@example.com")

    response = await verify_code(anonymous_client, build_incorrect_code(code), "nobody@example.com")

    assert response.json()["code"] == "incorrect_code"


async def test_code_works_once(anonymous_client, email_sender, member):
    code = await request_code(anonymous_client, email_sender)
    await verify_code(anonymous_client, code)

    assert (await verify_code(anonymous_client, code)).json()["code"] == "expired_code"


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 422)])
async def test_code_expires_after_ten_minutes(
    anonymous_client, email_sender, member, clock, age_seconds, expected_status
):
    code = await request_code(anonymous_client, email_sender)
    clock.advance_time(seconds=age_seconds)

    assert (await verify_code(anonymous_client, code)).status_code == expected_status


async def test_concurrent_attempts_are_limited_to_five(anonymous_client, email_sender, member):
    incorrect_code = build_incorrect_code(await request_code(anonymous_client, email_sender))

    responses = await asyncio.gather(*(verify_code(anonymous_client, incorrect_code) for _ in range(12)))

    assert [response.json()["code"] for response in responses].count("incorrect_code") == 5


async def test_code_is_stored_as_hash(anonymous_client, email_sender, factory):
    code = await request_code(anonymous_client, email_sender)

    [stored_code] = await factory.list_records(SignInCode)

    assert stored_code.code_hash != code


async def test_second_code_within_thirty_seconds_is_refused(anonymous_client, email_sender, clock):
    await request_code(anonymous_client, email_sender)
    clock.advance_time(seconds=29)

    response = await anonymous_client.post("/auth/code", json={"email": EMAIL})

    assert get_error(response) == (429, "code_recently_sent")


async def test_sixth_code_within_hour_is_refused(anonymous_client, email_sender, clock):
    for _ in range(5):
        await request_code(anonymous_client, email_sender)
        clock.advance_time(minutes=1)

    response = await anonymous_client.post("/auth/code", json={"email": EMAIL})

    assert response.json()["code"] == "too_many_codes"


async def test_twenty_failures_across_codes_lock_email(anonymous_client, email_sender, member, clock):
    for _ in range(4):
        incorrect_code = build_incorrect_code(await request_code(anonymous_client, email_sender))
        await asyncio.gather(*(verify_code(anonymous_client, incorrect_code) for _ in range(5)))
        clock.advance_time(hours=2)

    response = await anonymous_client.post("/auth/code", json={"email": EMAIL})

    assert response.json()["code"] == "sign_in_locked"


async def test_hourly_cap_stops_emails_to_unregistered_addresses_only(anonymous_client, member, email_sender):
    unregistered_emails = [f"visitor{index}@example.com" for index in range(101)]

    for email in [*unregistered_emails, member.email]:
        await anonymous_client.post("/auth/code", json={"email": email})

    assert [email.recipient for email in email_sender.emails] == [*unregistered_emails[:100], member.email]


async def test_validation_error_omits_submitted_code(anonymous_client, member):
    response = await verify_code(anonymous_client, "98765x")

    assert response.json()["fieldErrors"][0]["field"] == "code"
    assert "98765x" not in response.text
