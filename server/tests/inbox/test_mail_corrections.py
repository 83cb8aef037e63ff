import pytest

from portico.models.photo import Photo
from tests.support.images import fetch_image
from tests.support.inbox import (
    DISCARD,
    FORWARD,
    SCAN,
    add_scan_page,
    build_page_upload,
    complete_request,
    create_request,
)
from tests.support.requests import build_mail_request
from tests.support.responses import get_error


@pytest.fixture
async def page_urls(member_client, staff_client, mail_path):
    """The pages of a completed scan that the member has read."""
    await create_request(member_client, mail_path, SCAN)
    for width in (101, 102):
        await add_scan_page(staff_client, mail_path, width)
    await complete_request(staff_client, mail_path, SCAN)
    return (await member_client.post(f"{mail_path}/read")).json()["scanPageUrls"]


@pytest.fixture
async def forwarded_path(member_client, staff_client, mail_path):
    await create_request(member_client, mail_path, FORWARD)
    await complete_request(staff_client, mail_path, FORWARD | {"trackingNumber": "1Z999"})
    await member_client.post(f"{mail_path}/read")
    return mail_path


def replace_page(staff_client, page_url):
    return staff_client.put(f"/desk{page_url}", files=build_page_upload(200))


def set_tracking_number(staff_client, mail_path, tracking_number):
    return staff_client.put(f"/desk{mail_path}/tracking-number", json={"trackingNumber": tracking_number})


async def test_replaced_page_keeps_its_index(staff_client, member_client, page_urls, factory):
    notice = (await replace_page(staff_client, page_urls[0])).json()

    assert [(await fetch_image(member_client, url)).width for url in notice["scanPageUrls"]] == [200, 102]
    assert len(await factory.list_records(Photo)) == 2


async def test_retried_replacement_returns_same_notice(staff_client, page_urls):
    first_response = await replace_page(staff_client, page_urls[0])

    retry_response = await replace_page(staff_client, page_urls[0])

    assert (retry_response.status_code, retry_response.json()) == (200, first_response.json())


async def test_replaced_page_marks_notice_unread(staff_client, page_urls):
    assert (await replace_page(staff_client, page_urls[0])).json()["read"] is False


async def test_added_page_marks_notice_unread(staff_client, mail_path, page_urls):
    assert (await add_scan_page(staff_client, mail_path)).json()["read"] is False


async def test_scan_marks_notice_unread_only_on_completion(member_client, staff_client, mail_path):
    await create_request(member_client, mail_path, SCAN)

    assert (await add_scan_page(staff_client, mail_path)).json()["read"] is True
    assert (await complete_request(staff_client, mail_path, SCAN)).json()["read"] is False


async def test_corrected_sender_marks_notice_unread(member_client, staff_client, member, mail_path):
    await member_client.post(f"{mail_path}/read")

    response = await staff_client.put(
        f"/desk{mail_path}", json=build_mail_request(member, sender="Tax Office")
    )

    assert response.json()["read"] is False


async def test_corrected_tracking_number_reaches_member(
    staff_client, member_client, forwarded_path, email_sender
):
    await set_tracking_number(staff_client, forwarded_path, "1Z888")

    notice = (await member_client.get(forwarded_path)).json()
    assert (notice["trackingNumber"], notice["read"]) == ("1Z888", False)
    assert "Tracking number: 1Z888" in email_sender.emails[-1].body


@pytest.mark.parametrize("tracking_number", ["1Z999", None])
async def test_unchanged_or_removed_tracking_number_notifies_nobody(
    staff_client, forwarded_path, email_sender, tracking_number
):
    email_sender.emails.clear()

    response = await set_tracking_number(staff_client, forwarded_path, tracking_number)

    assert (response.json()["trackingNumber"], email_sender.emails) == (tracking_number, [])


async def test_tracking_number_needs_forwarded_mail(staff_client, mail_path):
    assert get_error(await set_tracking_number(staff_client, mail_path, "1Z999")) == (
        409,
        "mail_not_forwarded",
    )


async def test_reassigned_discarded_mail_is_announced_as_discarded(
    member_client, staff_client, other_member, mail_path, email_sender
):
    await create_request(member_client, mail_path, DISCARD)
    await complete_request(staff_client, mail_path, DISCARD)

    await staff_client.put(f"/desk{mail_path}", json=build_mail_request(other_member))

    email = email_sender.emails[-1]
    assert (email.recipient, email.subject) == (
        other_member.email,
        "Mail discarded: Package from Fenwick Print",
    )
