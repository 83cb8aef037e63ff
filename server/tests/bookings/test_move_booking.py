import pytest

from tests.support.bookings import build_room_range, fetch_upcoming_starts, fetch_used_hours, move_booking
from tests.support.responses import get_error


@pytest.fixture
async def booking(factory, member, room):
    return await factory.create_booking(room=room, member=member, start="10:00", end="11:00")


async def test_move_can_overlap_own_previous_range(member_client, booking, room):
    await move_booking(member_client, booking, room, start="10:30", end="12:30")

    assert await fetch_upcoming_starts(member_client) == ["2027-01-21T10:30"]
    assert await fetch_used_hours(member_client) == 2


async def test_move_changes_room(member_client, booking, factory):
    response = await move_booking(member_client, booking, await factory.create_room(name="Lounge"))

    assert response.json()["room"]["name"] == "Lounge"


async def test_move_into_another_month_moves_usage(member_client, booking, room):
    await move_booking(member_client, booking, room, day="2027-02-01", end="11:30")

    assert await fetch_used_hours(member_client, "2027-01") == 0
    assert await fetch_used_hours(member_client, "2027-02") == 1.5


async def test_conflict_keeps_original_booking_and_usage(member_client, booking, factory, room):
    await factory.create_booking(room=room, start="12:00", end="13:00")

    response = await move_booking(member_client, booking, room, start="11:00", end="12:30")

    assert get_error(response) == (409, "booking_conflict")
    assert await fetch_upcoming_starts(member_client) == ["2027-01-21T10:00"]
    assert await fetch_used_hours(member_client) == 1


async def test_move_refreshes_both_dates(member_client, member, booking, factory, room, sockets):
    socket = await sockets.connect_member(member)

    await move_booking(member_client, booking, room, day="2027-01-22")

    dates = {(await socket.wait_for_event("availability:changed"))["date"] for _ in range(2)}
    assert dates == {"2027-01-21", "2027-01-22"}


async def test_running_booking_can_be_extended(member_client, booking, room, clock):
    clock.set_time("2027-01-21T10:50:00-05:00")

    await move_booking(member_client, booking, room, end="11:30")

    assert await fetch_used_hours(member_client) == 1.5


@pytest.mark.parametrize(
    ("wall_time", "time_range"),
    [("10:10", {"end": "10:30"}), ("10:10", {"start": "14:00", "end": "15:00"}), ("11:00", {"end": "12:00"})],
)
async def test_started_booking_refuses_other_changes(
    member_client, booking, room, clock, wall_time, time_range
):
    clock.set_time(f"2027-01-21T{wall_time}:00-05:00")

    response = await move_booking(member_client, booking, room, **time_range)

    assert get_error(response) == (409, "booking_started")


async def test_move_beyond_window_is_refused(member_client, booking, room):
    response = await move_booking(member_client, booking, room, day="2027-03-22")

    assert get_error(response) == (422, "booking_too_far_ahead")


async def test_cancelled_booking_cannot_move(member_client, booking, room):
    await member_client.post(f"/bookings/{booking.id}/cancel")

    assert get_error(await move_booking(member_client, booking, room)) == (409, "booking_cancelled")


async def test_booking_of_another_member_cannot_move(staff_client, booking, room):
    assert (await move_booking(staff_client, booking, room)).status_code == 404


@pytest.mark.parametrize(("day", "expected_hours"), [("2027-01-22", 1), ("2027-02-01", 0)])
async def test_preview_counts_only_added_hours(
    member_client, member, booking, factory, room, day, expected_hours
):
    await factory.create_usage_entry(member, "room_hours", "9")
    body = build_room_range(room, day=day, end="12:00")

    response = await member_client.post(f"/bookings/{booking.id}/move/preview", json=body)

    assert response.json()["overageHours"] == expected_hours


@pytest.mark.parametrize(
    ("time_range", "expected_status"),
    [({"end": "10:30"}, 200), ({"start": "10:30"}, 200), ({"start": "10:30", "end": "11:30"}, 409)],
)
async def test_booking_in_inactive_room_can_only_be_shortened(
    member_client, booking, factory, room, time_range, expected_status
):
    await factory.update_record(room, active=False)

    assert (await move_booking(member_client, booking, room, **time_range)).status_code == expected_status


async def test_booking_cannot_move_to_inactive_room(member_client, booking, factory):
    response = await move_booking(member_client, booking, await factory.create_room(active=False))

    assert get_error(response) == (409, "room_inactive")
