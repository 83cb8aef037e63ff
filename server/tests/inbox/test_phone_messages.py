import pytest

from tests.support.inbox import log_call, log_mail
from tests.support.requests import build_phone_message_request
from tests.support.responses import get_error

REPLY = {"text": "Tell them I'll call at 15:00"}
CHANGED_REPLY = {"text": "Make that 16:00"}


async def fetch_open_replies(staff_client):
    response = await staff_client.get("/desk/phone-messages", params={"status": "replied"})
    return [message["replyText"] for message in response.json()["items"]]


async def test_socket_gets_only_own_notice_events(staff_client, member, staff, factory, sockets):
    socket = await sockets.connect_member(member)

    await log_mail(staff_client, staff)
    await log_call(staff_client, member)

    await socket.wait_for_event("phone-message:changed")
    assert socket.event_names == ["phone-message:changed"]


async def test_blank_caller_number_is_stored_as_null(staff_client, member_client, member):
    message_path = await log_call(staff_client, member, callerNumber=" ")

    assert (await member_client.get(message_path)).json()["callerNumber"] is None


async def test_email_holds_whole_message_in_center_time(staff_client, member, email_sender):
    await log_call(staff_client, member, callerNumber="555 0147")

    assert email_sender.emails[0].body.startswith(
        "Caller: Marcus Webb\nNumber: 555 0147\nMessage: Please call back.\nReceived: Jan 20, 12:00\n"
    )


async def test_member_sees_edited_message(staff_client, member_client, member, message_path):
    changes = {"callerName": "Mark Webb", "callerNumber": "555 0147", "text": "Urgent."}

    await staff_client.put(f"/desk{message_path}", json={"memberId": str(member.id), **changes})

    assert (await member_client.get(message_path)).json().items() >= changes.items()


async def test_unread_filter_omits_read_messages(staff_client, member_client, member, message_path):
    await log_call(staff_client, member, callerName="Priya Raman")
    await member_client.post(f"{message_path}/read")

    response = await staff_client.get("/desk/phone-messages", params={"status": "unread"})

    assert [message["callerName"] for message in response.json()["items"]] == ["Priya Raman"]


async def test_reply_shows_on_desk(staff_client, member_client, message_path):
    await member_client.put(f"{message_path}/reply", json=REPLY)

    assert await fetch_open_replies(staff_client) == [REPLY["text"]]


async def test_reply_marked_done_leaves_desk(staff_client, member_client, message_path):
    await member_client.put(f"{message_path}/reply", json=REPLY)

    await staff_client.post(f"/desk{message_path}/reply/done", json=REPLY)

    assert await fetch_open_replies(staff_client) == []
    assert (await member_client.get(message_path)).json()["replyDoneAt"] == "2027-01-20T12:00:00-05:00"


async def test_new_reply_returns_to_desk(staff_client, member_client, message_path):
    await member_client.put(f"{message_path}/reply", json=REPLY)
    await staff_client.post(f"/desk{message_path}/reply/done", json=REPLY)

    await member_client.put(f"{message_path}/reply", json=CHANGED_REPLY)

    assert await fetch_open_replies(staff_client) == [CHANGED_REPLY["text"]]


async def test_outdated_reply_cannot_be_marked_done(staff_client, member_client, message_path):
    await member_client.put(f"{message_path}/reply", json=CHANGED_REPLY)

    response = await staff_client.post(f"/desk{message_path}/reply/done", json=REPLY)

    assert get_error(response) == (409, "reply_changed")


async def test_reply_to_message_of_another_member_is_not_found(other_client, message_path):
    assert (await other_client.put(f"{message_path}/reply", json=REPLY)).status_code == 404


async def test_reassignment_removes_reply(
    staff_client, member_client, other_client, other_member, message_path
):
    await member_client.put(f"{message_path}/reply", json=REPLY)

    await staff_client.put(f"/desk{message_path}", json=build_phone_message_request(other_member))

    assert (await other_client.get(message_path)).json()["replyText"] is None


async def test_corrected_message_is_unread(staff_client, member_client, member, message_path):
    await member_client.post(f"{message_path}/read")
    body = build_phone_message_request(member, callerNumber="555 0199")

    assert (await staff_client.put(f"/desk{message_path}", json=body)).json()["read"] is False


@pytest.mark.parametrize(
    ("replies", "expected_text"),
    [([REPLY, REPLY], None), ([REPLY, CHANGED_REPLY, CHANGED_REPLY], REPLY["text"])],
)
async def test_desk_gets_text_that_reply_replaced(
    staff_client, member_client, message_path, replies, expected_text
):
    for reply in replies:
        await member_client.put(f"{message_path}/reply", json=reply)

    assert (await staff_client.get(f"/desk{message_path}")).json()["previousReplyText"] == expected_text


async def test_reopened_reply_returns_to_desk(staff_client, member_client, message_path):
    await member_client.put(f"{message_path}/reply", json=REPLY)
    await staff_client.post(f"/desk{message_path}/reply/done", json=REPLY)

    await staff_client.post(f"/desk{message_path}/reply/reopen")

    assert await fetch_open_replies(staff_client) == [REPLY["text"]]


async def test_notifications_toggle_is_announced_to_staff(member_client, sockets, staff):
    staff_socket = await sockets.connect_member(staff)

    await member_client.patch("/me", json={"notificationsEnabled": False})

    assert await staff_socket.wait_for_event("member:changed") == {}
