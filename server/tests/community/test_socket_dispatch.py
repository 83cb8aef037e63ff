from dataclasses import replace
from uuid import uuid4

import pytest

from tests.support.chat import build_message_request
from tests.support.sockets import fetch_handshake_refusal


def raise_internal_error():
    raise OSError("clock is unavailable")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("text", "  "),
        ("text", "x" * 4001),
        ("text", "a\x00b"),
        ("text", "\ud800"),
        ("toId", "7"),
        ("clientMessageId", None),
        ("senderId", "00000000-0000-0000-0000-000000000001"),
    ],
    ids=["blank", "too_long", "nul", "surrogate", "malformed_id", "no_client_id", "sender_in_payload"],
)
async def test_invalid_field_is_named_in_acknowledgement(member_socket, partner, field, value):
    failure = await member_socket.client.call(
        "message:send", build_message_request(partner, **{field: value})
    )

    assert failure["code"] == "validation_failed"
    assert failure["message"].startswith(field)


@pytest.mark.parametrize("event_name", ["message:send", "message:read"])
@pytest.mark.parametrize("payload", [None, "text", (1, 2)])
async def test_malformed_payload_is_acknowledged(member_socket, event_name, payload):
    assert (await member_socket.client.call(event_name, payload))["code"] == "validation_failed"


async def test_unknown_event_is_acknowledged(member_socket):
    assert (await member_socket.client.call("message:edit", {}))["code"] == "not_found"


async def test_event_of_expired_session_is_refused(member_socket, clock, partner):
    clock.advance_time(days=90)

    failure = await member_socket.client.call("message:send", build_message_request(partner))

    assert failure["code"] == "unauthenticated"


async def test_event_of_deactivated_member_is_refused(member_socket, factory, member):
    await factory.update_record(member, active=False)

    failure = await member_socket.client.call("message:read", {"senderId": str(uuid4()), "sequence": 1})

    assert failure["code"] == "unauthenticated"


async def test_internal_error_is_acknowledged(member_socket, runtime, partner):
    runtime.adapters = replace(runtime.adapters, clock=raise_internal_error)

    failure = await member_socket.client.call("message:send", build_message_request(partner))

    assert failure["code"] == "server_error"


async def test_internal_error_refuses_handshake(server_url, runtime, factory, member):
    auth = {"token": await factory.create_token(member)}
    runtime.adapters = replace(runtime.adapters, clock=raise_internal_error)

    refusal = await fetch_handshake_refusal(server_url, auth)

    assert refusal["data"] == {"code": "server_error"}
