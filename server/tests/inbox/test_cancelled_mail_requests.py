"""Requests that a withdrawal or a collection cancelled."""

import pytest

from portico.models.photo import Photo
from portico.retention import delete_expired_records
from tests.support.inbox import DISCARD, FORWARD, SCAN, add_scan_page, create_request
from tests.support.requests import build_mail_request


@pytest.fixture
async def started_scan(member_client, staff_client, mail_path):
    await create_request(member_client, mail_path, SCAN)
    return (await add_scan_page(staff_client, mail_path)).json()


async def test_undone_collection_restores_forward_request(member_client, staff_client, mail_path, clock):
    expected_notice = (await create_request(member_client, mail_path, FORWARD)).json()
    clock.advance_time(minutes=5)
    await staff_client.post(f"/desk{mail_path}/collect")

    assert (await staff_client.post(f"/desk{mail_path}/reopen")).json() == expected_notice


async def test_undone_collection_restores_unfinished_scan(
    staff_client, mail_path, started_scan, runtime, clock
):
    await staff_client.post(f"/desk{mail_path}/collect")
    clock.advance_time(days=10)
    await delete_expired_records(runtime)

    notice = (await staff_client.post(f"/desk{mail_path}/reopen")).json()

    assert notice == started_scan
    assert (await staff_client.get(notice["scanPageUrls"][0])).status_code == 200


async def test_collection_hides_unfinished_scan(staff_client, mail_path, started_scan):
    notice = (await staff_client.post(f"/desk{mail_path}/collect")).json()

    assert (notice["requestedAt"], notice["scanPageUrls"]) == (None, [])


async def test_undone_collection_does_not_restore_withdrawn_request(member_client, staff_client, mail_path):
    await create_request(member_client, mail_path, DISCARD)
    await member_client.delete(f"{mail_path}/request")
    await staff_client.post(f"/desk{mail_path}/collect")

    assert (await staff_client.post(f"/desk{mail_path}/reopen")).json()["requestedAction"] is None


async def test_repeated_request_resumes_withdrawn_scan(member_client, mail_path, started_scan):
    await member_client.delete(f"{mail_path}/request")

    assert (await create_request(member_client, mail_path, SCAN)).json() == started_scan


async def test_other_request_deletes_withdrawn_scan(member_client, mail_path, started_scan, factory):
    await member_client.delete(f"{mail_path}/request")

    await create_request(member_client, mail_path, DISCARD)

    assert await factory.list_records(Photo) == []


@pytest.mark.parametrize(("age_minutes", "expected_photo_count"), [(59, 1), (60, 0)])
async def test_withdrawn_scan_is_deleted_after_an_hour(
    member_client, mail_path, started_scan, factory, runtime, clock, age_minutes, expected_photo_count
):
    await member_client.delete(f"{mail_path}/request")
    clock.advance_time(minutes=age_minutes)

    await delete_expired_records(runtime)

    assert len(await factory.list_records(Photo)) == expected_photo_count


async def test_reassigned_collected_mail_is_waiting_without_request(
    member_client, staff_client, other_member, mail_path
):
    await create_request(member_client, mail_path, FORWARD)
    await staff_client.post(f"/desk{mail_path}/collect")

    response = await staff_client.put(f"/desk{mail_path}", json=build_mail_request(other_member))

    expected = {"status": "waiting", "closedAt": None, "requestedAction": None, "forwardAddress": None}
    assert response.json().items() >= expected.items()
