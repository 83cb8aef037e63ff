from portico.core.pagination import PAGE_SIZE
from tests.support.inbox import FORWARD, build_batch_request, create_request, fetch_notice_values, log_mail
from tests.support.requests import build_mail_request
from tests.support.responses import get_error


async def fetch_waiting_page(staff_client, **params):
    return (await staff_client.get("/desk/mail-notices/waiting", params=params)).json()


def collect_batch(staff_client, member, mail_paths):
    return staff_client.post("/desk/mail-notices/collect", json=build_batch_request(member, mail_paths))


async def test_group_holds_all_waiting_mail_of_member(staff_client, member, other_member):
    await log_mail(staff_client, member, count=20)
    await log_mail(staff_client, other_member)
    await log_mail(staff_client, member, count=10)

    page = await fetch_waiting_page(staff_client)

    assert {group["name"]: len(group["notices"]) for group in page["items"]} == {
        member.name: 30,
        other_member.name: 1,
    }


async def test_counts_cover_all_pages(staff_client, factory):
    member_count = PAGE_SIZE + 1
    for _ in range(member_count):
        await log_mail(staff_client, await factory.create_member(), count=2)

    page = await fetch_waiting_page(staff_client)

    assert (page["memberCount"], page["noticeCount"]) == (member_count, 2 * member_count)


async def test_search_by_sender_narrows_group(staff_client, member, mail_path):
    await log_mail(staff_client, member, sender="Tax Office")

    [group] = (await fetch_waiting_page(staff_client, query="tax"))["items"]

    assert [notice["sender"] for notice in group["notices"]] == ["Tax Office"]


async def test_batch_collects_only_named_notices(staff_client, member_client, member):
    paths = [await log_mail(staff_client, member) for _ in range(3)]

    await collect_batch(staff_client, member, paths[:2])

    assert await fetch_notice_values(member_client, paths, "status") == ["collected", "collected", "waiting"]


async def test_batch_refuses_reassigned_notice(staff_client, member, other_member, mail_path):
    await staff_client.put(f"/desk{mail_path}", json=build_mail_request(other_member))

    response = await collect_batch(staff_client, member, [mail_path])

    assert get_error(response) == (409, "mail_batch_changed")


async def test_batch_with_collected_notice_changes_nothing(
    staff_client, member_client, member, mail_path, clock
):
    clock.advance_time(minutes=1)
    collected_path = await log_mail(staff_client, member)
    await staff_client.post(f"/desk{collected_path}/collect")

    await collect_batch(staff_client, member, [mail_path, collected_path])

    assert await fetch_notice_values(member_client, [mail_path], "status") == ["waiting"]


async def test_reopened_batch_restores_requests(staff_client, member_client, member, mail_path):
    paths = [mail_path, await log_mail(staff_client, member)]
    await create_request(member_client, mail_path, FORWARD)
    await collect_batch(staff_client, member, paths)

    await staff_client.post("/desk/mail-notices/reopen", json=build_batch_request(member, paths))

    assert await fetch_notice_values(member_client, paths, "status") == ["waiting", "waiting"]
    assert await fetch_notice_values(member_client, paths, "requestedAction") == ["forward", None]
