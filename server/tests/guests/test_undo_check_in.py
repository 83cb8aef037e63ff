import pytest

from tests.support.guests import announce_guest, check_in_guest
from tests.support.outbox import run_job_after
from tests.support.push import create_push_token
from tests.support.responses import get_error
from tests.support.usage import fetch_service_usage


@pytest.fixture
async def guest(member_client):
    return await announce_guest(member_client)


def undo_check_in(staff_client, guest):
    return staff_client.delete(f"/desk/guests/{guest['id']}/check-in")


@pytest.mark.parametrize("request_count", [1, 2])
async def test_undo_returns_pass(member_client, staff_client, guest, request_count):
    await check_in_guest(staff_client, guest)

    for _ in range(request_count):
        response = await undo_check_in(staff_client, guest)

    assert response.json() == guest
    assert (await fetch_service_usage(member_client, "guest_passes"))["used"] == 0


async def test_undo_withdraws_queued_notification(staff_client, guest, factory, member, push_sender, runtime):
    await create_push_token(factory, member)
    push_sender.is_reachable = False
    await check_in_guest(staff_client, guest)

    await undo_check_in(staff_client, guest)

    push_sender.is_reachable = True
    await run_job_after(runtime, minutes=2)
    assert push_sender.pushes == []


async def test_undo_on_later_day_is_refused(staff_client, guest, clock):
    await check_in_guest(staff_client, guest)

    clock.set_time("2027-01-21T00:00:00-05:00")

    assert get_error(await undo_check_in(staff_client, guest)) == (409, "check_in_not_today")
