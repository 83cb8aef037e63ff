import asyncio

import pytest

from tests.support.bookings import book_for_member, create_series, move_booking
from tests.support.requests import build_booking_request
from tests.support.responses import get_error

EIGHT_HOURS = {"start": "08:00", "end": "16:00"}
LIMIT_ERROR = (422, "booking_limit_reached")


@pytest.fixture
async def booking_at_limit(factory, member, room):
    """Book 120 hours for the member, and return the one booking that is in `room`."""
    for _ in range(14):
        await factory.create_booking(member=member, **EIGHT_HOURS)
    await factory.create_booking(member=member, start="08:00", end="12:00")
    return await factory.create_booking(member=member, room=room, start="12:00", end="16:00")


async def test_booking_every_room_stops_at_120_hours(member_client, factory):
    rooms = [await factory.create_room() for _ in range(4)]
    bodies = [
        build_booking_request(room, day=day, **EIGHT_HOURS)
        for room in rooms
        for day in ("2027-01-21", "2027-02-01", "2027-02-15", "2027-03-01", "2027-03-21")
    ]

    responses = await asyncio.gather(*(member_client.post("/bookings", json=body) for body in bodies))

    assert [get_error(response) for response in responses if response.is_error] == [LIMIT_ERROR] * 5


async def test_series_counts_all_of_its_dates(member_client, booking_at_limit, room):
    await move_booking(member_client, booking_at_limit, room, start="12:00", end="14:00")

    assert get_error(await create_series(member_client, room)) == LIMIT_ERROR


async def test_extension_beyond_limit_is_refused(member_client, booking_at_limit, room):
    response = await move_booking(member_client, booking_at_limit, room, start="12:00", end="16:30")

    assert get_error(response) == LIMIT_ERROR


@pytest.mark.usefixtures("booking_at_limit")
async def test_staff_can_book_beyond_limit(staff_client, member, room):
    assert (await book_for_member(staff_client, member, room)).status_code == 201


async def test_member_beyond_limit_can_move_booking(
    member_client, staff_client, member, booking_at_limit, room
):
    await book_for_member(staff_client, member, room)

    response = await move_booking(member_client, booking_at_limit, room, start="13:00", end="17:00")

    assert response.status_code == 200


@pytest.mark.usefixtures("booking_at_limit")
async def test_finished_bookings_do_not_count(member_client, room, clock):
    clock.set_time("2027-01-21T12:00:00-05:00")

    response = await member_client.post("/bookings", json=build_booking_request(room, day="2027-01-22"))

    assert response.status_code == 201
