import pytest

from portico import retention
from tests.support.companies import send_json


@pytest.fixture
async def token(factory, member):
    return await factory.create_token(member)


async def fetch_reason(anonymous_client, token):
    return (await send_json(anonymous_client, "POST", "/auth/sign-out-reason", {"token": token}))["reason"]


@pytest.mark.parametrize(
    ("path", "expected_reason"), [("/auth/sessions", "member_request"), ("/me", "account_deleted")]
)
async def test_other_phone_learns_own_action(anonymous_client, member_client, token, path, expected_reason):
    await member_client.delete(path)

    assert await fetch_reason(anonymous_client, token) == expected_reason


@pytest.mark.parametrize(
    ("changes", "expected_reason"),
    [({"active": False}, "deactivated"), ({"email": "new@example.com"}, "email_changed")],
)
async def test_phone_learns_account_change(
    anonymous_client, staff_client, member, token, changes, expected_reason
):
    await staff_client.patch(f"/desk/members/{member.id}", json=changes)

    assert await fetch_reason(anonymous_client, token) == expected_reason


async def test_phone_learns_sign_out_by_staff(anonymous_client, staff_client, member, token):
    await staff_client.delete(f"/desk/members/{member.id}/sessions")

    assert await fetch_reason(anonymous_client, token) == "staff_request"


async def test_reason_expires_with_its_session(runtime, anonymous_client, member_client, token, clock):
    await member_client.delete("/auth/sessions")
    clock.advance_time(days=90)

    await retention.delete_expired_records(runtime)

    assert await fetch_reason(anonymous_client, token) is None


async def test_invalid_token_has_no_reason(anonymous_client):
    assert await fetch_reason(anonymous_client, "malformed") is None
