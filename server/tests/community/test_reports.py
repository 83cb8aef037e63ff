import pytest

from portico.models.chat import ChatMessage, MemberBlock
from tests.support.chat import create_chat_message


@pytest.fixture
async def message(factory, member, partner):
    await create_chat_message(factory, partner, member)
    return await create_chat_message(factory, partner, member, text="Buy now!")


def report_message(client, message):
    return client.post(f"/chat-messages/{message.id}/reports", json={"reason": "spam"})


async def fetch_reported_texts(staff_client, status="open"):
    response = await staff_client.get("/desk/reports", params={"status": status})
    return [report["text"] for report in response.json()["items"]]


async def test_staff_see_only_reported_message(member_client, staff_client, message):
    await report_message(member_client, message)

    [report] = (await staff_client.get("/desk/reports")).json()["items"]

    assert (report["text"], report["reason"]) == ("Buy now!", "spam")
    assert (report["sender"]["name"], report["reporter"]["name"]) == ("José Núñez", "Ana Díaz")


async def test_report_is_announced_to_staff(member_client, sockets, staff, message):
    staff_socket = await sockets.connect_member(staff)

    await report_message(member_client, message)

    assert await staff_socket.wait_for_event("report:changed") == {}


async def test_repeated_report_returns_first(member_client, message):
    first = await report_message(member_client, message)

    assert (await report_message(member_client, message)).json() == first.json()


async def test_only_recipient_can_report(partner_client, staff_client, message):
    assert (await report_message(partner_client, message)).status_code == 404
    assert (await report_message(staff_client, message)).status_code == 404


async def test_deleted_message_cannot_be_reported(member_client, partner_client, message):
    await partner_client.delete(f"/chat-messages/{message.id}")

    assert (await report_message(member_client, message)).json()["code"] == "message_deleted"


async def test_report_outlives_message(member_client, partner_client, staff_client, message):
    await report_message(member_client, message)

    await partner_client.delete(f"/chat-messages/{message.id}")

    assert await fetch_reported_texts(staff_client) == ["Buy now!"]


async def test_resolved_report_leaves_open_list(member_client, staff_client, message):
    report = (await report_message(member_client, message)).json()

    await staff_client.post(f"/desk/reports/{report['id']}/resolve")

    assert await fetch_reported_texts(staff_client) == []
    assert await fetch_reported_texts(staff_client, "resolved") == ["Buy now!"]


async def test_erasure_keeps_only_reports_and_chats_of_others(
    member_client, staff_client, partner_client, factory, member, partner, staff, message
):
    other_message = await create_chat_message(factory, member, staff)
    await report_message(member_client, message)
    await member_client.put(f"/blocks/{partner.id}")

    await partner_client.delete("/me")

    assert [record.id for record in await factory.list_records(ChatMessage)] == [other_message.id]
    assert await factory.list_records(MemberBlock) == []
    assert await fetch_reported_texts(staff_client) == ["Buy now!"]
