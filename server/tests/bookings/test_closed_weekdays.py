import pytest

from portico.models.center import Weekday
from tests.support.bookings import book_for_member, build_room_range, fetch_upcoming_starts, move_booking
from tests.support.responses import get_error
from tests.support.times import TOMORROW

OPEN_DAY = "2027-01-22"


def set_closed_weekdays(client, weekdays):
    return client.patch("/desk/center", json={"closedWeekdays": weekdays})


@pytest.fixture(autouse=True)
async def booking(factory, member, room, staff_client):
    """A booking for tomorrow, a Thursday, made before Thursdays closed."""
    booking = await factory.create_booking(member=member, room=room, start="14:00", end="16:00")
    (await set_closed_weekdays(staff_client, ["thursday"])).raise_for_status()
    return booking


@pytest.mark.parametrize(
    ("path", "fields"),
    [
        ("/bookings", {}),
        ("/bookings/preview", {}),
        ("/bookings/series", {"lastDate": "2027-02-04"}),
        ("/bookings/series/preview", {"lastDate": "2027-02-04"}),
    ],
)
async def test_member_cannot_book_closed_weekday(member_client, room, path, fields):
    response = await member_client.post(path, json=build_room_range(room) | fields)

    assert get_error(response) == (422, "center_closed")


async def test_weekday_is_that_of_center_time_zone(member_client, room):
    body = {"roomId": str(room.id), "start": f"{OPEN_DAY}T00:00:00Z", "end": f"{OPEN_DAY}T01:00:00Z"}

    response = await member_client.post("/bookings", json=body)

    assert get_error(response) == (422, "center_closed")


async def test_member_cannot_move_onto_closed_weekday(member_client, member, room, factory):
    open_day_booking = await factory.create_booking(member=member, room=room, day=OPEN_DAY)

    response = await move_booking(member_client, open_day_booking, room)

    assert get_error(response) == (422, "center_closed")


async def test_existing_booking_stays(member_client):
    assert await fetch_upcoming_starts(member_client) == [f"{TOMORROW}T14:00"]


@pytest.mark.parametrize("time_range", [{"start": "14:00", "end": "15:00"}, {"day": OPEN_DAY}])
async def test_member_can_shorten_or_move_existing_booking(member_client, booking, room, time_range):
    response = await move_booking(member_client, booking, room, **time_range)

    assert response.status_code == 200


async def test_staff_can_book_closed_weekday(receptionist_client, member, room):
    response = await book_for_member(receptionist_client, member, room)

    assert response.status_code == 201


async def test_weekdays_are_stored_once_and_in_order(staff_client):
    response = await set_closed_weekdays(staff_client, ["sunday", "saturday", "sunday"])

    assert response.json()["closedWeekdays"] == ["saturday", "sunday"]


async def test_closing_every_weekday_is_refused(staff_client):
    response = await set_closed_weekdays(staff_client, list(Weekday))

    assert response.status_code == 422
