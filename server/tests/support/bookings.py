from tests.support.requests import build_booking_request, build_range
from tests.support.responses import fetch_items
from tests.support.times import TOMORROW
from tests.support.usage import fetch_service_usage


def build_room_range(room, **time_range):
    return {"roomId": str(room.id), **build_range(**time_range)}


def move_booking(client, booking, room, **time_range):
    return client.post(f"/bookings/{booking.id}/move", json=build_room_range(room, **time_range))


def book_for_member(client, member, room):
    return client.post("/desk/bookings", json=build_booking_request(room) | {"memberId": str(member.id)})


def create_series(client, room, **overrides):
    """The default series is 10:00-11:00 on January 21 and 28 and February 4."""
    return client.post(
        "/bookings/series", json=build_booking_request(room) | {"lastDate": "2027-02-04"} | overrides
    )


def create_room_block(client, room, **overrides):
    """The default block covers all of tomorrow. A `room` of None means every room."""
    body = {"roomId": room and str(room.id), "reason": "Painting", "startDate": TOMORROW, "endDate": TOMORROW}
    return client.post("/desk/room-blocks", json=body | overrides)


async def fetch_upcoming_starts(client):
    return [booking["start"][:16] for booking in await fetch_items(client, "/bookings")]


async def fetch_used_hours(client, month="2027-01"):
    return (await fetch_service_usage(client, "room_hours", month))["used"]


async def fetch_availability(client, day=TOMORROW):
    return (await client.get("/availability", params={"date": day})).json()
