import pytest

from portico.models.photo import Photo
from portico.services.inbox.mail_photos import MAX_SCAN_PAGE_COUNT
from tests.support.images import fetch_image
from tests.support.inbox import (
    DISCARD,
    FORWARD,
    SCAN,
    add_scan_page,
    complete_request,
    create_request,
    log_mail,
)
from tests.support.requests import build_mail_request
from tests.support.responses import get_error


@pytest.mark.parametrize("body", [SCAN, FORWARD, DISCARD])
async def test_request_enters_desk_queue(staff_client, member_client, mail_path, body):
    await create_request(member_client, mail_path, body)

    [notice] = (await staff_client.get("/desk/mail-notices?status=requested")).json()["items"]

    assert (notice["requestedAction"], notice["forwardAddress"]) == (
        body["action"],
        body.get("forwardAddress"),
    )


async def test_forward_request_needs_address(member_client, mail_path):
    assert get_error(await create_request(member_client, mail_path, FORWARD | {"forwardAddress": " "})) == (
        422,
        "forward_address_required",
    )


async def test_second_open_request_is_refused(member_client, mail_path):
    await create_request(member_client, mail_path, SCAN)

    assert get_error(await create_request(member_client, mail_path, DISCARD)) == (409, "mail_request_exists")


async def test_request_on_collected_mail_is_refused(staff_client, mail_path, member_client):
    await staff_client.post(f"/desk{mail_path}/collect")

    assert get_error(await create_request(member_client, mail_path, SCAN)) == (409, "mail_closed")


async def test_request_on_mail_of_another_member_is_not_found(other_client, mail_path):
    assert (await other_client.post(f"{mail_path}/request", json=FORWARD)).status_code == 404


async def test_withdrawn_request_cannot_be_completed(member_client, mail_path, staff_client):
    await create_request(member_client, mail_path, DISCARD)

    await member_client.delete(f"{mail_path}/request")

    assert get_error(await complete_request(staff_client, mail_path, DISCARD)) == (
        409,
        "mail_request_changed",
    )


async def test_completion_with_outdated_address_is_refused(member_client, mail_path, staff_client):
    await create_request(member_client, mail_path, FORWARD | {"forwardAddress": "7 Elm Street"})

    assert get_error(await complete_request(staff_client, mail_path, FORWARD)) == (
        409,
        "mail_request_changed",
    )


async def test_completed_request_cannot_be_withdrawn(member_client, mail_path, staff_client):
    await create_request(member_client, mail_path, DISCARD)
    await complete_request(staff_client, mail_path, DISCARD)

    assert get_error(await member_client.delete(f"{mail_path}/request")) == (409, "mail_closed")


async def test_completed_scan_cannot_be_withdrawn(member_client, mail_path, staff_client):
    await create_request(member_client, mail_path, SCAN)
    await add_scan_page(staff_client, mail_path)
    await complete_request(staff_client, mail_path, SCAN)

    assert get_error(await member_client.delete(f"{mail_path}/request")) == (409, "mail_request_changed")


async def test_collection_closes_open_request(staff_client, mail_path, member_client):
    await create_request(member_client, mail_path, FORWARD)

    notice = (await staff_client.post(f"/desk{mail_path}/collect")).json()

    assert (notice["requestedAction"], notice["forwardAddress"]) == (None, None)


@pytest.mark.parametrize(("body", "expected_status"), [(FORWARD, "forwarded"), (DISCARD, "discarded")])
async def test_completion_closes_notice(member_client, mail_path, staff_client, body, expected_status):
    await create_request(member_client, mail_path, body)

    notice = (await complete_request(staff_client, mail_path, body)).json()

    assert (notice["status"], notice["requestedAction"]) == (expected_status, None)


async def test_completed_scan_leaves_mail_waiting(member_client, mail_path, staff_client):
    await create_request(member_client, mail_path, SCAN)
    await add_scan_page(staff_client, mail_path)

    notice = (await complete_request(staff_client, mail_path, SCAN)).json()

    assert (notice["status"], notice["requestedAction"]) == ("waiting", None)


@pytest.mark.parametrize(("body", "headline"), [(FORWARD, "Mail forwarded"), (DISCARD, "Mail discarded")])
async def test_completion_notifies_member(
    email_sender, member_client, mail_path, staff_client, body, headline
):
    await create_request(member_client, mail_path, body)

    await complete_request(staff_client, mail_path, body)

    assert email_sender.emails[-1].subject == f"{headline}: Package from Fenwick Print"


async def test_completed_scan_notifies_member(email_sender, member_client, mail_path, staff_client):
    await create_request(member_client, mail_path, SCAN)
    await add_scan_page(staff_client, mail_path)

    await complete_request(staff_client, mail_path, SCAN)

    assert email_sender.emails[-1].subject == "Scan ready: Package from Fenwick Print"


async def test_member_gets_tracking_number(member_client, mail_path, email_sender, staff_client):
    await create_request(member_client, mail_path, FORWARD)

    await complete_request(staff_client, mail_path, FORWARD | {"trackingNumber": "1Z999"})

    assert (await member_client.get(mail_path)).json()["trackingNumber"] == "1Z999"
    assert "Tracking number: 1Z999" in email_sender.emails[-1].body


async def test_reassignment_removes_forward_address(
    staff_client, other_client, other_member, mail_path, member_client
):
    await create_request(member_client, mail_path, FORWARD)

    await staff_client.put(f"/desk{mail_path}", json=build_mail_request(other_member))

    assert (await other_client.get(mail_path)).json()["forwardAddress"] is None


async def test_forwarded_mail_cannot_be_reassigned(staff_client, other_member, mail_path, member_client):
    await create_request(member_client, mail_path, FORWARD)
    await complete_request(staff_client, mail_path, FORWARD)

    response = await staff_client.put(f"/desk{mail_path}", json=build_mail_request(other_member))

    assert get_error(response) == (409, "forwarded_mail_reassigned")


async def test_member_gets_scan_pages_in_order(member_client, mail_path, staff_client):
    await create_request(member_client, mail_path, SCAN)
    await add_scan_page(staff_client, mail_path, width=101)
    await add_scan_page(staff_client, mail_path, width=102)

    page_urls = (await complete_request(staff_client, mail_path, SCAN)).json()["scanPageUrls"]

    assert [(await fetch_image(member_client, url)).width for url in page_urls] == [101, 102]


async def test_retried_scan_page_is_added_once(factory, member_client, mail_path, staff_client):
    await create_request(member_client, mail_path, SCAN)
    first_response = await add_scan_page(staff_client, mail_path)

    retry_response = await add_scan_page(staff_client, mail_path)

    assert retry_response.json() == first_response.json()
    assert len(await factory.list_records(Photo)) == 1


async def test_page_of_unfinished_scan_is_served_only_to_staff(member_client, staff_client, mail_path):
    await create_request(member_client, mail_path, SCAN)

    [page_url] = (await add_scan_page(staff_client, mail_path)).json()["scanPageUrls"]

    assert (await staff_client.get(page_url)).status_code == 200
    assert (await member_client.get(page_url)).status_code == 404


async def test_scan_without_pages_cannot_be_completed(member_client, mail_path, staff_client):
    await create_request(member_client, mail_path, SCAN)

    assert get_error(await complete_request(staff_client, mail_path, SCAN)) == (422, "scan_empty")


async def test_scan_page_without_request_is_refused(staff_client, mail_path):
    assert get_error(await add_scan_page(staff_client, mail_path)) == (409, "mail_request_changed")


async def test_scan_page_limit_is_named(member_client, mail_path, staff_client):
    await create_request(member_client, mail_path, SCAN)
    for index in range(MAX_SCAN_PAGE_COUNT):
        await add_scan_page(staff_client, mail_path, width=101 + index)

    assert "limit of 30 pages" in (await add_scan_page(staff_client, mail_path)).json()["message"]


async def test_retried_last_allowed_page_is_accepted(member_client, mail_path, staff_client):
    await create_request(member_client, mail_path, SCAN)
    for index in range(MAX_SCAN_PAGE_COUNT - 1):
        await add_scan_page(staff_client, mail_path, width=101 + index)
    first_response = await add_scan_page(staff_client, mail_path)

    assert (await add_scan_page(staff_client, mail_path)).json() == first_response.json()


async def test_deleting_last_page_undoes_scan(staff_client, member_client, mail_path):
    await create_request(member_client, mail_path, SCAN)
    await add_scan_page(staff_client, mail_path)
    [page_url] = (await complete_request(staff_client, mail_path, SCAN)).json()["scanPageUrls"]

    notice = (await staff_client.delete(f"/desk{page_url}")).json()

    assert (notice["scanPageUrls"], notice["scannedAt"]) == ([], None)


async def fetch_last_forward_address(client):
    return (await client.get("/mail-notices/last-forward-address")).json()["forwardAddress"]


async def test_last_forward_address_follows_request_order(
    member_client, staff_client, member, mail_path, clock
):
    clock.advance_time(minutes=1)
    newer_mail_path = await log_mail(staff_client, member)
    await create_request(member_client, newer_mail_path, FORWARD)
    clock.advance_time(minutes=1)
    await create_request(member_client, mail_path, FORWARD | {"forwardAddress": "7 Elm Street"})
    clock.advance_time(minutes=1)

    await complete_request(staff_client, newer_mail_path, FORWARD)

    assert await fetch_last_forward_address(member_client) == "7 Elm Street"


async def test_last_forward_address_ignores_other_members(member_client, other_client, mail_path):
    await create_request(member_client, mail_path, FORWARD)

    assert await fetch_last_forward_address(other_client) is None
