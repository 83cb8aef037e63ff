import pytest

from tests.support.bookings import build_room_range, fetch_used_hours, move_booking
from tests.support.push import create_push_token
from tests.support.responses import fetch_items, get_error
from tests.support.times import TOMORROW


@pytest.fixture
async def booking(factory, member, room):
    return await factory.create_booking(member=member, room=room)


def move_for_member(client, booking, body):
    return client.post(f"/desk/bookings/{booking.id}/move", json=body)


async def test_repeated_move_notifies_member_once(staff_client, member, booking, factory, push_sender):
    await create_push_token(factory, member)
    body = build_room_range(await factory.create_room(name="Lounge"), start="14:00", end="15:00")

    for _ in range(2):
        await move_for_member(staff_client, booking, body)

    [push] = push_sender.pushes
    assert push.body == (
        "Reception changed your booking of Studio on Jan 21 from 10:00 to 11:00. "
        "You now have Lounge on Jan 21 from 14:00 to 15:00."
    )


async def test_extension_of_running_booking_uses_allowance_of_member(
    staff_client, member_client, booking, room, clock
):
    clock.set_time(f"{TOMORROW}T10:40:00-05:00")

    await move_for_member(staff_client, booking, build_room_range(room, end="12:30"))

    assert await fetch_used_hours(member_client) == 2.5


async def test_preview_prices_added_hours_for_member(staff_client, member, booking, room, factory):
    await factory.create_usage_entry(member, "room_hours", "9")

    response = await staff_client.post(
        f"/desk/bookings/{booking.id}/move/preview", json=build_room_range(room, end="12:00")
    )

    assert response.json()["overageAmount"] == "20.00"


async def test_move_of_outdated_version_is_refused(staff_client, member_client, booking, room):
    await move_booking(member_client, booking, room, start="14:00", end="15:00")

    response = await move_for_member(
        staff_client, booking, build_room_range(room, end="12:00") | {"version": 1}
    )

    assert get_error(response) == (409, "version_conflict")


async def test_audit_event_holds_old_room(staff_client, booking, factory):
    await move_for_member(staff_client, booking, build_room_range(await factory.create_room(name="Lounge")))

    [event] = await fetch_items(staff_client, "/desk/audit-events")
    assert (event["action"], event["oldValues"]) == ("booking_moved", {"roomName": "Studio"})
