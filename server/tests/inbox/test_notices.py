"""What phone messages and mail notices have in common."""

from uuid import uuid4

import pytest

from portico.models.notification import Notification
from tests.support.push import create_push_token
from tests.support.requests import build_mail_request, build_phone_message_request
from tests.support.responses import get_error

pytestmark = pytest.mark.parametrize(
    ("path", "build_request"),
    [("/phone-messages", build_phone_message_request), ("/mail-notices", build_mail_request)],
)

EXPECTED_TEXTS = {
    "/phone-messages": "New phone message from Marcus Webb",
    "/mail-notices": "Mail received: package",
}


async def log_notice(staff_client, path, build_request, member):
    response = await staff_client.post(f"/desk{path}", json=build_request(member))
    return f"{path}/{response.json()['id']}"


@pytest.fixture
async def notice_path(staff_client, path, build_request, member):
    return await log_notice(staff_client, path, build_request, member)


async def test_logged_notice_is_listed_as_unread(member_client, path, notice_path):
    [notice] = (await member_client.get(path)).json()["items"]

    assert (f"{path}/{notice['id']}", notice["read"]) == (notice_path, False)


async def test_desk_shows_that_notice_was_read(staff_client, member_client, member, path, notice_path):
    await member_client.post(f"{notice_path}/read")

    [notice] = (await staff_client.get(f"/desk{path}")).json()["items"]

    assert (notice["member"]["name"], notice["read"]) == (member.name, True)


async def test_desk_list_filters_by_member(staff_client, path, build_request, member, other_member):
    await log_notice(staff_client, path, build_request, member)
    await log_notice(staff_client, path, build_request, other_member)

    response = await staff_client.get(f"/desk{path}", params={"memberId": str(member.id)})

    assert [notice["memberId"] for notice in response.json()["items"]] == [str(member.id)]


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/read")])
async def test_notice_of_another_member_is_not_found(other_client, notice_path, method, suffix):
    assert (await other_client.request(method, notice_path + suffix)).status_code == 404


async def test_member_with_token_gets_only_push(
    staff_client, path, build_request, member, factory, push_sender, email_sender
):
    await create_push_token(factory, member)

    notice_path = await log_notice(staff_client, path, build_request, member)

    [push] = push_sender.pushes
    assert (push.body, f"/{push.deep_link}") == (EXPECTED_TEXTS[path], notice_path)
    assert email_sender.emails == []


async def test_member_without_token_gets_email(staff_client, path, build_request, member, email_sender):
    await log_notice(staff_client, path, build_request, member)

    [email] = email_sender.emails
    assert (email.recipient, email.subject) == (member.email, EXPECTED_TEXTS[path])


async def test_member_with_notifications_off_gets_no_email(
    staff_client, path, build_request, member, factory, email_sender
):
    await factory.update_record(member, notifications_enabled=False)

    await log_notice(staff_client, path, build_request, member)

    assert email_sender.emails == []


async def test_unchanged_edit_neither_notifies_nor_marks_unread(
    staff_client, member_client, member, notice_path, build_request, email_sender
):
    await member_client.post(f"{notice_path}/read")

    response = await staff_client.put(f"/desk{notice_path}", json=build_request(member))

    assert response.json()["read"] is True
    assert len(email_sender.emails) == 1


async def test_reassigned_notice_moves_as_unread(
    staff_client, member_client, other_client, other_member, notice_path, build_request
):
    await member_client.post(f"{notice_path}/read")

    await staff_client.put(f"/desk{notice_path}", json=build_request(other_member))

    assert (await member_client.get(notice_path)).status_code == 404
    assert (await other_client.get(notice_path)).json()["read"] is False


async def test_reassignment_replaces_undelivered_notification(
    staff_client, path, build_request, member, other_member, factory, email_sender
):
    email_sender.is_reachable = False
    notice_path = await log_notice(staff_client, path, build_request, member)

    await staff_client.put(f"/desk{notice_path}", json=build_request(other_member))

    assert [row.member_id for row in await factory.list_records(Notification)] == [other_member.id]


async def test_reassignment_to_unknown_member_is_refused(staff_client, member, notice_path, build_request):
    response = await staff_client.put(
        f"/desk{notice_path}", json=build_request(member, memberId=str(uuid4()))
    )

    assert get_error(response) == (404, "member_not_found")


async def test_deleted_notice_leaves_inbox(staff_client, member_client, path, notice_path):
    await staff_client.delete(f"/desk{notice_path}")

    assert (await member_client.get(path)).json()["items"] == []


async def test_deletion_drops_undelivered_notification(
    staff_client, path, build_request, member, factory, email_sender
):
    email_sender.is_reachable = False
    notice_path = await log_notice(staff_client, path, build_request, member)

    await staff_client.delete(f"/desk{notice_path}")

    assert await factory.list_records(Notification) == []
