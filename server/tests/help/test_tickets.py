import asyncio

import pytest

from portico.models.idempotency import IdempotencyRecord
from portico.models.notification import Notification
from portico.models.photo import Photo
from portico.models.ticket import Ticket, TicketMessage
from portico.services.common import message_rate
from tests.support.chat import create_chat_message
from tests.support.help import TICKET_TEXT, add_ticket_photo, create_ticket, resolve_ticket, send_reply
from tests.support.push import create_push_token
from tests.support.responses import fetch_items, get_error


@pytest.fixture
async def ticket_path(member_client):
    return await create_ticket(member_client)


async def fetch_unread_count(member_client):
    return (await member_client.get("/home")).json()["unreadTicketCount"]


@pytest.mark.usefixtures("ticket_path")
async def test_new_ticket_is_open_and_unread_on_desk(receptionist_client):
    page = (await receptionist_client.get("/desk/tickets")).json()

    [ticket] = page["items"]
    assert (ticket["text"], ticket["member"]["name"], ticket["read"]) == (TICKET_TEXT, "Ana Díaz", False)
    assert page["openCount"] == 1


async def test_thread_lists_newest_message_first(member_client, staff_client, ticket_path):
    await send_reply(staff_client, f"/desk{ticket_path}")

    messages = await fetch_items(member_client, f"{ticket_path}/messages")

    assert [(message["side"], message["senderName"], message["text"]) for message in messages] == [
        ("desk", "Rosa Marín", "On my way."),
        ("member", "Ana Díaz", TICKET_TEXT),
    ]


async def test_own_list_has_open_tickets_first(member_client, staff_client, ticket_path, clock):
    clock.advance_time(hours=1)
    await resolve_ticket(staff_client, await create_ticket(member_client))

    assert [ticket["status"] for ticket in await fetch_items(member_client, "/tickets")] == [
        "open",
        "resolved",
    ]


async def test_concurrent_replies_get_consecutive_sequences(member_client, staff_client, ticket_path):
    await asyncio.gather(
        *(send_reply(member_client, ticket_path) for _ in range(3)),
        *(send_reply(staff_client, f"/desk{ticket_path}") for _ in range(3)),
    )

    messages = await fetch_items(member_client, f"{ticket_path}/messages")
    assert [message["sequence"] for message in messages] == [7, 6, 5, 4, 3, 2, 1]


async def test_repeated_reply_is_stored_once(member_client, ticket_path):
    member_client.headers["Idempotency-Key"] = "key-1"
    await send_reply(member_client, ticket_path)

    await send_reply(member_client, ticket_path)

    assert len(await fetch_items(member_client, f"{ticket_path}/messages")) == 2


@pytest.mark.parametrize(("last_sequence", "expected_count"), [(1, 1), (2, 0)])
async def test_reply_is_unread_until_shown(
    member_client, staff_client, ticket_path, last_sequence, expected_count
):
    await send_reply(staff_client, f"/desk{ticket_path}")

    await member_client.post(f"{ticket_path}/read", json={"lastSequence": last_sequence})

    assert await fetch_unread_count(member_client) == expected_count


async def test_member_cannot_clear_desk_unread_state(member_client, staff_client, ticket_path):
    await member_client.post(f"{ticket_path}/read", json={"lastSequence": 1})

    assert (await staff_client.get(f"/desk{ticket_path}")).json()["read"] is False


@pytest.mark.parametrize("prefix", ["", "/desk"])
async def test_reply_reopens_ticket(member_client, staff_client, ticket_path, prefix):
    (await resolve_ticket(staff_client, ticket_path)).raise_for_status()

    response = await send_reply(staff_client if prefix else member_client, f"{prefix}{ticket_path}")

    assert response.json()["status"] == "open"


async def test_resolved_ticket_is_no_todo(staff_client, ticket_path):
    await resolve_ticket(staff_client, ticket_path)

    assert await fetch_items(staff_client, "/desk/todos") == []


async def test_unseen_message_prevents_resolving(member_client, staff_client, ticket_path):
    await send_reply(member_client, ticket_path, "The scanner too.")

    response = await resolve_ticket(staff_client, ticket_path, last_sequence=1)

    assert get_error(response) == (409, "ticket_changed")


async def test_reply_to_inactive_member_is_refused(factory, member, staff_client, ticket_path):
    await factory.update_record(member, active=False)

    response = await send_reply(staff_client, f"/desk{ticket_path}")

    assert get_error(response) == (409, "ticket_member_unavailable")


async def test_staff_get_one_push_until_they_read(factory, member_client, receptionist, push_sender):
    await create_push_token(factory, receptionist)
    ticket_path = await create_ticket(member_client)

    await send_reply(member_client, ticket_path)

    [push] = push_sender.pushes
    assert (push.title, push.deep_link) == ("Help request from Ana Díaz", f"desk{ticket_path}")


async def test_member_gets_push_for_reply(factory, member, staff_client, ticket_path, push_sender):
    await create_push_token(factory, member)

    await send_reply(staff_client, f"/desk{ticket_path}")

    [push] = push_sender.pushes
    assert (push.body, f"/{push.deep_link}") == ("On my way.", ticket_path)


async def test_both_sides_receive_change(sockets, member, receptionist, member_client):
    side_sockets = [await sockets.connect_member(member), await sockets.connect_member(receptionist)]

    await create_ticket(member_client)

    assert [await socket.wait_for_event("ticket:changed") for socket in side_sockets] == [{}, {}]


async def test_repeated_photo_is_stored_once(member_client, ticket_path):
    first_url = await add_ticket_photo(member_client, ticket_path)

    assert await add_ticket_photo(member_client, ticket_path) == first_url


async def test_chat_messages_count_against_ticket_limit(factory, member, staff, member_client, monkeypatch):
    monkeypatch.setattr(message_rate, "MAX_MESSAGES_PER_MINUTE", 1)
    await create_chat_message(factory, member, staff)

    response = await member_client.post("/tickets", json={"text": TICKET_TEXT})

    assert get_error(response) == (429, "too_many_messages")


@pytest.mark.usefixtures("ticket_path")
async def test_ticket_messages_count_against_chat_limit(factory, member, staff, monkeypatch):
    monkeypatch.setattr(message_rate, "MAX_MESSAGES_PER_MINUTE", 1)

    with pytest.raises(message_rate.TooManyMessagesError):
        await create_chat_message(factory, member, staff)


async def test_account_deletion_erases_tickets(factory, member_client, staff_client, email_sender):
    email_sender.is_reachable = False
    staff_client.headers["Idempotency-Key"] = "key-1"
    ticket_path = await create_ticket(member_client)
    await add_ticket_photo(member_client, ticket_path)
    await send_reply(staff_client, f"/desk{ticket_path}")

    await member_client.delete("/me")

    for model in (Ticket, TicketMessage, Photo, IdempotencyRecord):
        assert await factory.list_records(model) == []
    assert TICKET_TEXT not in [row.email_body for row in await factory.list_records(Notification)]
