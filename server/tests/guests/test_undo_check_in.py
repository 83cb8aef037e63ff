import pytest

from tests.support.guests import announce_guest, check_in_guest
from tests.support.outbox import run_job_after
from tests.support.push import create_push_token
from tests.support.responses import fetch_items, get_error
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


@pytest.mark.parametrize(("is_invoiced", "expected"), [(False, True), (True, False)])
async def test_receptionist_sees_only_uninvoiced_check_in_as_undoable(
    factory, receptionist_client, member, guest, is_invoiced, expected
):
    await factory.create_usage_entry(member, "guest_passes", 20)
    await check_in_guest(receptionist_client, guest)
    if is_invoiced:
        await factory.create_invoice(member)

    [desk_guest] = await fetch_items(receptionist_client, "/desk/guests")

    assert desk_guest["isUndoable"] is expected


async def test_billing_staff_see_invoiced_check_in_as_undoable(factory, staff_client, member, guest):
    await factory.create_usage_entry(member, "guest_passes", 20)
    await check_in_guest(staff_client, guest)
    await factory.create_invoice(member)

    [desk_guest] = await fetch_items(staff_client, "/desk/guests")

    assert desk_guest["isUndoable"]
