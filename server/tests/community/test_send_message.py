import asyncio

import pytest

from portico.models.chat import ChatMessage
from portico.models.member import Member
from portico.models.notification import Notification
from portico.services.accounts.account_deletion import delete_account
from portico.services.common.members import MemberNotFoundError
from tests.support.chat import build_message_request, create_chat_message, fetch_messages
from tests.support.push import create_push_token
from tests.support.waiting import start_blocked_request


def send_message(socket, recipient, **overrides):
    return socket.client.call("message:send", build_message_request(recipient, **overrides))


async def test_message_reaches_both_sides(member_socket, partner_socket, member, partner):
    message = await send_message(member_socket, partner)

    assert (message["senderId"], message["sentAt"]) == (str(member.id), "2027-01-20T12:00:00-05:00")
    assert await partner_socket.wait_for_event("message:new") == message
    assert await member_socket.wait_for_event("message:new") == message


async def test_message_does_not_reach_staff(member_socket, sockets, partner, staff):
    staff_socket = await sockets.connect_member(staff)

    await send_message(member_socket, partner, text="Private")
    await send_message(member_socket, staff, text="For reception")

    assert (await staff_socket.wait_for_event("message:new"))["text"] == "For reception"


async def test_resend_after_lost_acknowledgement_stores_one_message(member_socket, member_client, partner):
    first = await send_message(member_socket, partner, clientMessageId="1")

    second = await send_message(member_socket, partner, clientMessageId="1")

    assert await fetch_messages(member_client, partner) == [first] == [second]
    assert (await member_client.get("/conversations")).json()["items"][0]["lastMessage"] == first


async def test_concurrent_resends_store_one_message(sockets, factory, member, partner):
    sockets = [await sockets.connect_member(member) for _ in range(4)]

    messages = await asyncio.gather(*(send_message(each, partner, clientMessageId="1") for each in sockets))

    [stored_message] = await factory.list_records(ChatMessage)
    assert {message["id"] for message in messages} == {str(stored_message.id)}


async def test_resend_does_not_restore_deleted_message(member_socket, member_client, partner):
    message = await send_message(member_socket, partner, clientMessageId="1")
    await member_client.delete(f"/chat-messages/{message['id']}")

    assert (await send_message(member_socket, partner, clientMessageId="1"))["text"] is None


async def test_client_message_id_with_other_text_is_refused(member_socket, partner):
    await send_message(member_socket, partner, clientMessageId="1")

    failure = await send_message(member_socket, partner, clientMessageId="1", text="Other")

    assert failure["code"] == "client_message_id_reused"


async def test_concurrent_first_messages_share_conversation(member_socket, partner_socket, member, partner):
    messages = await asyncio.gather(
        send_message(member_socket, partner), send_message(partner_socket, member)
    )

    assert sorted(message["sequence"] for message in messages) == [1, 2]


async def test_unacknowledged_messages_keep_their_order(member_socket, partner_socket, partner):
    texts = [str(index) for index in range(10)]

    for text in texts:
        await member_socket.client.emit("message:send", build_message_request(partner, text=text))

    assert [(await partner_socket.wait_for_event("message:new"))["text"] for _ in texts] == texts


async def test_reconnected_recipient_gets_each_message_once_in_order(
    member_socket, sockets, partner_client, member, partner
):
    await send_message(member_socket, partner, text="Offline")
    await asyncio.gather(
        sockets.connect_member(partner), send_message(member_socket, partner, text="Reconnecting")
    )
    await send_message(member_socket, partner, text="Back")

    messages = await fetch_messages(partner_client, member)

    assert [message["text"] for message in messages] == ["Offline", "Reconnecting", "Back"]


async def test_message_to_self_is_refused(member_socket, member):
    assert (await send_message(member_socket, member))["code"] == "self_message"


@pytest.mark.parametrize("values", [{"listed": False}, {"active": False}])
async def test_first_message_to_hidden_member_is_refused(member_socket, factory, partner, values):
    await factory.update_record(partner, **values)

    assert (await send_message(member_socket, partner))["code"] == "member_not_found"


async def test_reply_to_unlisted_member_is_stored(member_socket, factory, member, partner):
    await factory.update_record(partner, listed=False)
    await create_chat_message(factory, partner, member)

    assert (await send_message(member_socket, partner))["sequence"] == 2


async def test_reply_to_inactive_member_is_refused(member_socket, factory, member, partner):
    await create_chat_message(factory, partner, member)
    await factory.update_record(partner, active=False)

    assert (await send_message(member_socket, partner))["code"] == "recipient_unavailable"


@pytest.mark.parametrize("is_sender_deleted", [False, True])
async def test_message_during_account_deletion_is_refused(
    runtime, factory, member, partner, is_sender_deleted
):
    sender, recipient = (partner, member) if is_sender_deleted else (member, partner)

    async with runtime.begin_transaction() as db:
        await delete_account(db, actor=factory.build_actor(await db.get_one(Member, partner.id)))
        send_task = await start_blocked_request(db, create_chat_message(factory, sender, recipient))

    with pytest.raises(MemberNotFoundError):
        await send_task
    assert await factory.list_records(ChatMessage) == []


async def test_message_is_pushed_once(member_socket, runtime, factory, push_sender, member, partner):
    await create_push_token(factory, partner)

    for _ in range(2):
        await send_message(member_socket, partner, clientMessageId="1")
    await runtime.tasks.wait_until_idle()

    [push] = push_sender.pushes
    assert (push.title, push.body, push.deep_link) == ("Ana Díaz", "Coffee at ten?", f"chats/{member.id}")


async def test_message_is_never_emailed(member_socket, runtime, email_sender, partner):
    await send_message(member_socket, partner)
    await runtime.tasks.wait_until_idle()

    assert email_sender.emails == []


@pytest.fixture
async def queued_messages(factory, runtime, push_sender, member, partner):
    """Two messages whose pushes have not been delivered."""
    await create_push_token(factory, partner)
    push_sender.is_reachable = False
    messages = [
        await create_chat_message(factory, member, partner, text=text) for text in ("First", "Second")
    ]
    await runtime.tasks.wait_until_idle()
    return messages


async def test_deletion_withdraws_push_of_that_message(member_client, factory, queued_messages):
    await member_client.delete(f"/chat-messages/{queued_messages[0].id}")

    assert [row.push_body for row in await factory.list_records(Notification)] == ["Second"]


async def test_account_deletion_withdraws_pushes_of_sender(member_client, factory, queued_messages):
    await member_client.delete("/me")

    assert await factory.list_records(Notification) == []


async def test_rate_limit_refuses_only_new_messages_for_a_minute(member_socket, partner, staff, clock):
    for index in range(60):
        await send_message(member_socket, partner, clientMessageId=str(index))

    assert (await send_message(member_socket, staff))["code"] == "too_many_messages"
    assert (await send_message(member_socket, partner, clientMessageId="59"))["sequence"] == 60
    clock.advance_time(minutes=1)
    assert (await send_message(member_socket, partner))["sequence"] == 61
