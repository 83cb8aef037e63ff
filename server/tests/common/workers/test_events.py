"""Requests go to the first worker, and the member's socket is on the second."""

import pytest

from tests.support.chat import build_message_request
from tests.support.requests import build_invoice_request

pytestmark = pytest.mark.redis


@pytest.fixture
async def member_client(deployment, workers, member):
    return await deployment.create_client(workers[0], member)


@pytest.fixture
async def staff_client(deployment, workers, staff):
    return await deployment.create_client(workers[0], staff)


@pytest.fixture
async def member_socket(deployment, workers, member_client, redis_server):
    socket = await deployment.connect_socket(workers[1], member_client)
    await redis_server.wait_for_subscribers(1)
    return socket


async def test_chat_messages_reach_other_worker_in_order(
    member_socket, deployment, workers, staff_client, member
):
    staff_socket = await deployment.connect_socket(workers[0], staff_client)
    texts = [f"Message {index}" for index in range(10)]

    for text in texts:
        await staff_socket.client.emit("message:send", build_message_request(member, text=text))

    assert [(await member_socket.wait_for_event("message:new"))["text"] for _ in texts] == texts


async def test_sign_out_closes_socket_on_other_worker(member_socket, member_client):
    await member_client.delete("/auth/session")

    assert await member_socket.wait_for_event("disconnect") == "server disconnect"


@pytest.mark.parametrize("update", [{"active": False}, {"role": "staff"}], ids=["deactivation", "role"])
async def test_member_update_closes_socket_on_other_worker(member_socket, staff_client, member, update):
    await staff_client.patch(f"/desk/members/{member.id}", json=update)

    assert await member_socket.wait_for_event("disconnect") == "server disconnect"


async def test_request_and_local_event_succeed_during_redis_outage(
    deployment, workers, redis_server, staff_client, member
):
    await redis_server.kill()
    staff_socket = await deployment.connect_socket(workers[0], staff_client)

    response = await staff_client.post("/desk/invoices", json=build_invoice_request(member))

    assert response.status_code == 201
    assert await staff_socket.wait_for_event("invoice:changed") == {}


async def test_events_reach_other_worker_after_redis_restart(
    member_socket, redis_server, staff_client, member
):
    await staff_client.patch("/desk/center", json={"name": "Harbor Point East"})
    await member_socket.wait_for_event("center:changed")
    await redis_server.kill()
    await redis_server.start()
    await redis_server.wait_for_subscribers(1)

    await staff_client.post("/desk/invoices", json=build_invoice_request(member))

    assert await member_socket.wait_for_event("invoice:changed") == {}


async def test_event_reaches_socket_with_workers_option(deployment, redis_server, staff):
    server = await deployment.start_server("--workers=2")
    client = await deployment.create_client(server, staff)
    socket = await deployment.connect_socket(server, client)
    await redis_server.wait_for_subscribers(1)

    await client.patch("/desk/center", json={"name": "Harbor Point East"})

    assert await socket.wait_for_event("center:changed") == {}
