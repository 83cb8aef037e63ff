import secrets

import pytest
import socketio
from jwt.utils import base64url_encode
from pydantic import SecretStr

from portico import retention
from portico.models.session import MemberSession
from portico.services.auth import sessions
from tests.support.responses import get_error


@pytest.mark.parametrize(
    "token",
    [b"malformed", b"\xff", base64url_encode(b"[" * 20_000) + b".e30.e30"],
    ids=["text", "not_ascii", "deeply_nested"],
)
async def test_malformed_token_is_refused(anonymous_client, token):
    response = await anonymous_client.get("/me", headers={"Authorization": b"Bearer " + token})

    assert get_error(response) == (401, "unauthenticated")


async def test_token_signed_with_another_key_is_refused(member_client, factory):
    [session] = await factory.list_records(MemberSession)
    token = sessions.encode_token(session.id, SecretStr(secrets.token_hex(32)))

    response = await member_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


async def test_sign_out_revokes_token(member_client):
    await member_client.delete("/auth/session")

    assert (await member_client.get("/me")).status_code == 401


async def test_sign_out_keeps_other_sessions(member_client, factory, member):
    second_client = await factory.create_client(member)

    await member_client.delete("/auth/session")

    assert (await second_client.get("/me")).status_code == 200


@pytest.mark.parametrize(("age_days", "expected_status"), [(89, 200), (90, 401)])
async def test_session_lasts_ninety_days(member_client, clock, age_days, expected_status):
    clock.advance_time(days=age_days)

    assert (await member_client.get("/me")).status_code == expected_status


async def test_inactive_member_is_refused(member_client, member, factory):
    await factory.update_record(member, active=False)

    assert (await member_client.get("/me")).status_code == 401


async def test_retention_job_deletes_only_expired_sessions(runtime, factory, member, staff, clock):
    await factory.create_token(member)
    clock.advance_time(days=90)
    await factory.create_token(staff)

    await retention.delete_expired_records(runtime)

    assert [session.member_id for session in await factory.list_records(MemberSession)] == [staff.id]


@pytest.mark.parametrize("token", [None, 7, "malformed"])
async def test_socket_handshake_without_valid_token_is_refused(sockets, token):
    with pytest.raises(socketio.exceptions.ConnectionError):
        await sockets.connect_with_token(token)


async def test_sign_out_closes_socket(anonymous_client, sockets, factory, member):
    token = await factory.create_token(member)
    socket = await sockets.connect_with_token(token)

    await anonymous_client.delete("/auth/session", headers={"Authorization": f"Bearer {token}"})

    assert await socket.wait_for_event("disconnect") == "server disconnect"


async def test_sign_out_everywhere_revokes_only_own_sessions(member_client, staff_client, factory, member):
    clients = [member_client, await factory.create_client(member), staff_client]

    await member_client.delete("/auth/sessions")

    assert [(await client.get("/me")).status_code for client in clients] == [401, 401, 200]


async def test_staff_revoke_sessions_of_member_who_can_sign_in_again(
    member_client, staff_client, factory, member
):
    await staff_client.delete(f"/desk/members/{member.id}/sessions")

    clients = [member_client, await factory.create_client(member), staff_client]
    assert [(await client.get("/me")).status_code for client in clients] == [401, 200, 200]
