from decimal import Decimal

import pytest

from tests.support.bookings import build_room_range, create_series, fetch_used_hours, move_booking
from tests.support.responses import get_error
from tests.support.times import TOMORROW

ROOM_BODY = {"name": "Studio", "capacity": 6}


@pytest.fixture
async def room(factory):
    return await factory.create_room(hours_multiplier=Decimal("1.5"))


@pytest.fixture
async def booking(factory, member, room, staff_client):
    """Two hours at a multiplier of 1.5, in a room whose multiplier has since become 2."""
    booking = await factory.create_booking(member=member, room=room, end="12:00")
    (await update_room(staff_client, room, hoursMultiplier=2)).raise_for_status()
    return booking


def update_room(client, room, **fields):
    return client.put(f"/desk/rooms/{room.id}", json=ROOM_BODY | fields)


async def test_preview_shows_multiplied_hours_and_their_price(member_client, member, room, factory):
    await factory.create_usage_entry(member, "room_hours", "8")

    response = await member_client.post("/bookings/preview", json=build_room_range(room, end="12:00"))

    assert (response.json()["hours"], response.json()["overageAmount"]) == (3, "20.00")


@pytest.mark.usefixtures("booking")
async def test_booking_keeps_its_hours_when_multiplier_changes(member_client):
    assert await fetch_used_hours(member_client) == 3


async def test_cancellation_returns_multiplied_hours(member_client, booking):
    await member_client.post(f"/bookings/{booking.id}/cancel")

    assert await fetch_used_hours(member_client) == 0


async def test_move_within_room_keeps_multiplier(member_client, booking, room):
    await move_booking(member_client, booking, room, start="13:00", end="17:00")

    assert await fetch_used_hours(member_client) == 6


async def test_early_end_keeps_multiplier(member_client, booking, clock):
    clock.set_time(f"{TOMORROW}T10:10:00-05:00")

    await member_client.post(f"/bookings/{booking.id}/end")

    assert await fetch_used_hours(member_client) == 0.75


async def test_move_to_another_room_takes_its_multiplier(member_client, booking, factory):
    await move_booking(member_client, booking, await factory.create_room(hours_multiplier=4), end="12:00")

    assert await fetch_used_hours(member_client) == 8


async def test_move_preview_uses_multiplier_of_booking(member_client, booking, room):
    response = await member_client.post(
        f"/bookings/{booking.id}/move/preview", json=build_room_range(room, end="13:00")
    )

    assert response.json()["hours"] == 4.5


async def test_series_multiplies_each_booking(member_client, room):
    await create_series(member_client, room, lastDate="2027-01-28")

    assert await fetch_used_hours(member_client) == 3


@pytest.mark.parametrize(("multiplier", "expected_hours"), [("0", 0), ("1.25", 0.63), ("10", 5)])
async def test_half_hour_uses_hours_rounded_to_two_places(member_client, factory, multiplier, expected_hours):
    room = await factory.create_room(hours_multiplier=Decimal(multiplier))

    response = await member_client.post("/bookings", json=build_room_range(room, end="10:30"))

    assert response.json()["hours"] == await fetch_used_hours(member_client) == expected_hours


async def test_booked_time_limit_counts_free_rooms(member_client, factory):
    rooms = [await factory.create_room(hours_multiplier=0) for _ in range(2)]
    series_of_64_hours = {"end": f"{TOMORROW}T18:00:00-05:00", "lastDate": "2027-03-11"}
    await create_series(member_client, rooms[0], **series_of_64_hours)

    response = await create_series(member_client, rooms[1], **series_of_64_hours)

    assert get_error(response) == (422, "booking_limit_reached")


async def test_booked_time_limit_is_not_multiplied(member_client, factory):
    room = await factory.create_room(hours_multiplier=10)

    response = await create_series(member_client, room, end=f"{TOMORROW}T18:00:00-05:00")

    assert response.status_code == 201


@pytest.mark.parametrize("fields", [{}, {"hoursMultiplier": 1.5}])
async def test_receptionist_edit_keeps_multiplier(receptionist_client, room, fields):
    response = await update_room(receptionist_client, room, **fields)

    assert response.json()["hoursMultiplier"] == 1.5


async def test_changing_multiplier_needs_billing(receptionist_client, room):
    response = await update_room(receptionist_client, room, hoursMultiplier=1)

    assert get_error(response) == (403, "permission_required")


async def test_creating_room_with_multiplier_needs_billing(receptionist_client):
    response = await receptionist_client.post("/desk/rooms", json=ROOM_BODY | {"hoursMultiplier": 0})

    assert get_error(response) == (403, "permission_required")


@pytest.mark.parametrize("multiplier", [-0.5, 10.01, 1.234, None])
async def test_invalid_multiplier_is_refused(bookkeeper_client, room, multiplier):
    response = await update_room(bookkeeper_client, room, hoursMultiplier=multiplier)

    assert response.status_code == 422
