import asyncio

import pytest

from portico.realtime.connections import MAX_SOCKETS_PER_MEMBER, list_socket_ids
from portico.services.common import events, locks
from tests.support.sockets import fetch_handshake_refusal
from tests.support.waiting import count_lock_waits, wait_until


@pytest.fixture
async def member_sockets(sockets, member):
    return [await sockets.connect_member(member) for _ in range(MAX_SOCKETS_PER_MEMBER)]


async def test_socket_over_limit_is_refused(member_sockets, server_url, factory, member):
    refusal = await fetch_handshake_refusal(server_url, {"token": await factory.create_token(member)})

    assert refusal["data"] == {"code": "too_many_sockets"}
    assert "limit of 10" in refusal["message"]


async def test_closed_socket_frees_its_slot(member_sockets, app, sockets, member):
    channel = events.get_member_channel(member.id)
    await member_sockets[0].client.disconnect()
    await wait_until(lambda: len(list_socket_ids(app.state.socket_server, channel)) < MAX_SOCKETS_PER_MEMBER)

    assert (await sockets.connect_member(member)).client.connected


async def test_events_of_one_member_hold_one_connection(member_sockets, runtime, member, staff, staff_client):
    payload = {"toId": str(staff.id), "text": "Hello", "clientMessageId": "1"}
    async with runtime.begin_transaction() as db:
        await locks.lock_member(db, member_id=member.id)
        calls = asyncio.gather(*(socket.client.call("message:send", payload) for socket in member_sockets))
        await wait_until(lambda: count_lock_waits(db))

        response = await staff_client.get("/me")
        lock_wait_count = await count_lock_waits(db)
    await calls

    assert (response.status_code, lock_wait_count) == (200, 1)
