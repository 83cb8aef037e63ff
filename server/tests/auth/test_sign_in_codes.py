import asyncio
import re

import pytest

from portico.models.session import SignInCode

EMAIL = "ana@example.com"


@pytest.fixture
def request_code(anonymous_client, email_sender):
    async def request_code(email=EMAIL):
        (await anonymous_client.post("/auth/code", json={"email": email})).raise_for_status()
        return re.search(r"\d{6}", email_sender.emails[-1].body)[0]

    return request_code


@pytest.fixture
def verify_code(anonymous_client, member):
    return lambda code, email=EMAIL: anonymous_client.post(
        "/auth/verify", json={"email": email, "code": code}
    )


def build_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def test_correct_code_gives_token_of_member(anonymous_client, member, request_code, verify_code):
    token = (await verify_code(await request_code())).json()["token"]

    response = await anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["id"] == str(member.id)


async def test_email_is_trimmed_and_lowercased(request_code, verify_code):
    code = await request_code(" Ana@Example.COM ")

    assert (await verify_code(code)).status_code == 200


async def test_code_response_is_alike_for_unregistered_email(anonymous_client, member):
    registered = await anonymous_client.post("/auth/code", json={"email": member.email})
    unregistered = await anonymous_client.post("/auth/code", json={"email": "nobody@example.com"})

    assert (unregistered.status_code, unregistered.text) == (registered.status_code, registered.text)


async def test_unregistered_email_is_refused_after_correct_code(request_code, verify_code):
    code = await request_code("nobody@example.com")

    response = await verify_code(code, "nobody@example.com")

    assert (response.status_code, response.json()["code"]) == (403, "not_registered")


async def test_incorrect_code_does_not_reveal_unregistered_email(request_code, verify_code):
    code = await request_code("nobody@example.com")

    response = await verify_code(build_incorrect_code(code), "nobody@example.com")

    assert response.json()["code"] == "incorrect_code"


async def test_code_works_once(request_code, verify_code):
    code = await request_code()
    await verify_code(code)

    assert (await verify_code(code)).json()["code"] == "expired_code"


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 422)])
async def test_code_expires_after_ten_minutes(request_code, verify_code, clock, age_seconds, expected_status):
    code = await request_code()
    clock.advance_time(seconds=age_seconds)

    assert (await verify_code(code)).status_code == expected_status


async def test_concurrent_attempts_are_limited_to_five(request_code, verify_code):
    incorrect_code = build_incorrect_code(await request_code())

    responses = await asyncio.gather(*(verify_code(incorrect_code) for _ in range(12)))

    assert [response.json()["code"] for response in responses].count("incorrect_code") == 5


async def test_code_is_stored_as_hash(request_code, factory):
    code = await request_code()

    [stored_code] = await factory.list_records(SignInCode)

    assert stored_code.code_hash != code


async def test_second_code_within_thirty_seconds_is_refused(anonymous_client, request_code, clock):
    await request_code()
    clock.advance_time(seconds=29)

    response = await anonymous_client.post("/auth/code", json={"email": EMAIL})

    assert (response.status_code, response.json()["code"]) == (429, "code_recently_sent")


async def test_sixth_code_within_hour_is_refused(anonymous_client, request_code, clock):
    for _ in range(5):
        await request_code()
        clock.advance_time(minutes=1)

    response = await anonymous_client.post("/auth/code", json={"email": EMAIL})

    assert response.json()["code"] == "too_many_codes"


async def test_twenty_failures_across_codes_lock_email(anonymous_client, request_code, verify_code, clock):
    for _ in range(4):
        incorrect_code = build_incorrect_code(await request_code())
        await asyncio.gather(*(verify_code(incorrect_code) for _ in range(5)))
        clock.advance_time(hours=2)

    response = await anonymous_client.post("/auth/code", json={"email": EMAIL})

    assert response.json()["code"] == "sign_in_locked"


async def test_hourly_cap_stops_emails_to_unregistered_addresses_only(anonymous_client, member, email_sender):
    unregistered_emails = [f"visitor{index}@example.com" for index in range(101)]

    for email in [*unregistered_emails, member.email]:
        await anonymous_client.post("/auth/code", json={"email": email})

    assert [email.recipient for email in email_sender.emails] == [*unregistered_emails[:100], member.email]


async def test_validation_error_omits_submitted_code(verify_code):
    response = await verify_code("98765x")

    assert response.json()["fieldErrors"][0]["field"] == "code"
    assert "98765x" not in response.text
