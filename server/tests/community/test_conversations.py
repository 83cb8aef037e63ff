from portico.core.pagination import PAGE_SIZE
from tests.support.chat import create_chat_message, fetch_messages


async def count_unread_messages(factory, member):
    client = await factory.create_client(member)
    return (await client.get("/home")).json()["unreadChatMessageCount"]


async def test_conversations_are_listed_newest_first(member_client, factory, clock, member, partner, staff):
    await create_chat_message(factory, partner, member)
    await create_chat_message(factory, member, staff, text="Any mail?")
    await create_chat_message(factory, partner, staff)
    clock.advance_time(minutes=1)
    await create_chat_message(factory, partner, member, text="Or eleven?")

    items = (await member_client.get("/conversations")).json()["items"]

    assert [(item["member"]["id"], item["lastMessage"]["text"], item["unreadCount"]) for item in items] == [
        (str(partner.id), "Or eleven?", 2),
        (str(staff.id), "Any mail?", 0),
    ]


async def test_thread_cursor_leads_to_older_messages(member_client, factory, member, partner):
    for _ in range(PAGE_SIZE + 2):
        await create_chat_message(factory, partner, member)
    path = f"/conversations/{partner.id}/messages"
    cursor = (await member_client.get(path)).json()["nextCursor"]

    page = (await member_client.get(path, params={"cursor": cursor})).json()

    assert [message["sequence"] for message in page["items"]] == [2, 1]


async def test_staff_cannot_read_chat_of_others(staff_client, factory, member, partner):
    await create_chat_message(factory, partner, member)

    assert await fetch_messages(staff_client, partner) == []
    assert (await staff_client.get("/conversations")).json()["items"] == []


async def test_read_mark_covers_received_messages_up_to_sequence(
    member_socket, member_client, factory, member, partner
):
    await create_chat_message(factory, member, partner)
    for _ in range(2):
        await create_chat_message(factory, partner, member)

    await member_socket.client.call("message:read", {"senderId": str(partner.id), "sequence": 2})

    messages = await fetch_messages(member_client, partner)
    assert [message["read"] for message in messages] == [False, True, False]


async def test_read_mark_reaches_sender(member_socket, partner_socket, factory, member, partner):
    await create_chat_message(factory, partner, member)

    await member_socket.client.call("message:read", {"senderId": str(partner.id), "sequence": 99})

    expected = {"senderId": str(partner.id), "recipientId": str(member.id), "sequence": 1}
    assert await partner_socket.wait_for_event("message:read") == expected


async def test_sender_deletes_message_for_both_sides(
    member_client, partner_client, partner_socket, factory, member, partner
):
    message = await create_chat_message(factory, member, partner)

    deleted_message = (await member_client.delete(f"/chat-messages/{message.id}")).json()

    assert deleted_message["text"] is None
    assert await partner_socket.wait_for_event("message:deleted") == deleted_message
    assert await fetch_messages(partner_client, member) == [deleted_message]


async def test_recipient_cannot_delete_message(partner_client, factory, member, partner):
    message = await create_chat_message(factory, member, partner)

    assert (await partner_client.delete(f"/chat-messages/{message.id}")).status_code == 404


async def test_deleted_message_is_not_unread(member_client, runtime, factory, member, partner):
    await create_chat_message(factory, member, partner)
    message = await create_chat_message(factory, member, partner)

    await member_client.delete(f"/chat-messages/{message.id}")

    assert await count_unread_messages(factory, partner) == 1
