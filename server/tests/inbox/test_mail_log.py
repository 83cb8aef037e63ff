import pytest

from tests.support.inbox import log_mail
from tests.support.push import create_push_token
from tests.support.requests import build_mail_request
from tests.support.responses import fetch_items
from tests.support.usage import fetch_service_usage


async def fetch_used_mail_items(client):
    return (await fetch_service_usage(client, "mail_items"))["used"]


async def fetch_senders(staff_client, **params):
    response = await staff_client.get("/desk/mail-notices", params=params)
    return [notice["sender"] for notice in response.json()["items"]]


async def test_logged_mail_uses_one_mail_item(member_client, staff_client, member):
    await log_mail(staff_client, member)

    assert await fetch_used_mail_items(member_client) == 1


async def test_count_logs_that_many_notices(member_client, staff_client, member):
    await log_mail(staff_client, member, count=3)

    assert len(await fetch_items(member_client, "/mail-notices")) == 3
    assert await fetch_used_mail_items(member_client) == 3


async def test_several_items_send_one_push(staff_client, member, factory, push_sender):
    await create_push_token(factory, member)

    await log_mail(staff_client, member, count=3)

    [push] = push_sender.pushes
    assert (push.body, push.deep_link) == ("Mail received: 3 packages", "inbox/mail")


async def test_usage_follows_reassigned_mail_in_its_month(
    staff_client, member_client, other_client, other_member, mail_path, clock
):
    clock.advance_time(days=20)

    await staff_client.put(f"/desk{mail_path}", json=build_mail_request(other_member))

    assert await fetch_used_mail_items(member_client) == 0
    assert await fetch_used_mail_items(other_client) == 1


async def test_deleted_mail_uses_no_mail_item(staff_client, member_client, mail_path):
    await staff_client.delete(f"/desk{mail_path}")

    assert await fetch_used_mail_items(member_client) == 0


async def test_repeated_collection_keeps_first_time(staff_client, member_client, mail_path, clock):
    await staff_client.post(f"/desk{mail_path}/collect")
    clock.advance_time(hours=1)

    await staff_client.post(f"/desk{mail_path}/collect")

    notice = (await member_client.get(mail_path)).json()
    assert (notice["status"], notice["closedAt"]) == ("collected", "2027-01-20T12:00:00-05:00")


async def test_staff_undo_collection(staff_client, mail_path):
    await staff_client.post(f"/desk{mail_path}/collect")

    await staff_client.post(f"/desk{mail_path}/reopen")

    notice = (await staff_client.get(f"/desk{mail_path}")).json()
    assert (notice["status"], notice["closedAt"]) == ("waiting", None)


@pytest.mark.parametrize(
    ("status", "expected_senders"),
    [
        ("waiting", ["Bank"]),
        ("collected", ["Fenwick Print"]),
        ("closed", ["Fenwick Print"]),
        ("requested", []),
    ],
)
async def test_desk_lists_mail_by_status(staff_client, member, mail_path, status, expected_senders):
    await log_mail(staff_client, member, sender="Bank")
    await staff_client.post(f"/desk{mail_path}/collect")

    assert await fetch_senders(staff_client, status=status) == expected_senders


@pytest.mark.parametrize(
    ("query", "expected_senders"),
    [
        ("DIAZ", ["Crédit Union"]),
        ("fieldnote", ["Fenwick Print"]),
        ("credit", ["Crédit Union"]),
        ("ana union", ["Crédit Union"]),
        ("ana fenwick", []),
        ("%", []),
        ("an_", []),
        ("\\ana", []),
    ],
)
async def test_search_matches_member_company_and_sender(
    staff_client, member, other_member, query, expected_senders
):
    await log_mail(staff_client, member, sender="Crédit Union")
    await log_mail(staff_client, other_member)

    assert await fetch_senders(staff_client, query=query) == expected_senders


async def test_search_ignores_title_and_skills(staff_client, member_client, mail_path):
    await member_client.patch("/me", json={"title": "Designer", "skills": ["Design"]})

    assert await fetch_senders(staff_client, query="design") == []


async def test_search_finds_edited_sender(staff_client, member, mail_path):
    await staff_client.put(f"/desk{mail_path}", json=build_mail_request(member, sender="Zoning Board"))

    assert await fetch_senders(staff_client, query="zoning") == ["Zoning Board"]
