import pytest

from portico.models.audit_event import AuditEvent
from portico.models.chat import ChatMessage, MemberBlock
from portico.models.member import Role
from portico.retention import delete_expired_records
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


async def test_reported_deleted_message_shows_its_text_only_to_staff(
    member_client, partner_client, staff_client, message
):
    for _ in range(2):
        await partner_client.delete(f"/chat-messages/{message.id}")

    response = await report_message(member_client, message)

    assert response.json()["text"] == ""
    assert await fetch_reported_texts(staff_client) == ["Buy now!"]


@pytest.mark.parametrize(("age_days", "expected_code"), [(6, None), (7, "message_deleted")])
async def test_deleted_text_is_erased_after_7_days(
    member_client, partner_client, message, runtime, clock, age_days, expected_code
):
    await partner_client.delete(f"/chat-messages/{message.id}")
    clock.advance_time(days=age_days)

    await delete_expired_records(runtime)

    assert (await report_message(member_client, message)).json().get("code") == expected_code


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


@pytest.fixture
async def resolved_report(member_client, staff_client, message):
    report = (await report_message(member_client, message)).json()
    return (await staff_client.post(f"/desk/reports/{report['id']}/resolve")).json()


async def test_resolving_again_adds_no_audit_event(staff_client, resolved_report, factory):
    await staff_client.post(f"/desk/reports/{resolved_report['id']}/resolve")

    assert len(await factory.list_records(AuditEvent)) == 1


async def test_staff_reopen_resolved_report(staff_client, resolved_report):
    await staff_client.post(f"/desk/reports/{resolved_report['id']}/reopen")

    assert await fetch_reported_texts(staff_client) == ["Buy now!"]


async def test_second_report_reopens_resolved_one(member_client, staff_client, message, resolved_report):
    await member_client.post(f"/chat-messages/{message.id}/reports", json={"reason": "harassment"})

    [report] = (await staff_client.get("/desk/reports")).json()["items"]
    assert report["reason"] == "harassment"


@pytest.fixture
async def staff_message(factory, member, staff):
    return await create_chat_message(factory, staff, member, text="Go away")


async def test_reported_staff_member_does_not_see_report(member_client, staff_client, staff_message):
    await report_message(member_client, staff_message)

    assert await fetch_reported_texts(staff_client) == []
    assert (await staff_client.get("/desk/summary")).json()["openReportCount"] == 0


@pytest.mark.parametrize("action", ["resolve", "reopen"])
async def test_reported_staff_member_cannot_change_report(member_client, staff_client, staff_message, action):
    report = (await report_message(member_client, staff_message)).json()

    assert (await staff_client.post(f"/desk/reports/{report['id']}/{action}")).status_code == 404


async def test_report_on_staff_member_reaches_colleague(member_client, factory, staff_message):
    colleague_client = await factory.create_client(await factory.create_member(role=Role.STAFF))

    report = (await report_message(member_client, staff_message)).json()

    assert (report["hasReviewer"], await fetch_reported_texts(colleague_client)) == (True, ["Go away"])


async def test_report_on_only_staff_member_has_no_reviewer(member_client, staff_message):
    assert (await report_message(member_client, staff_message)).json()["hasReviewer"] is False
