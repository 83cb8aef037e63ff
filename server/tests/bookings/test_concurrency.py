import asyncio
from random import Random

import pytest

from portico.models.booking import Booking
from portico.models.usage import UsageEntry
from tests.support.bookings import build_room_range, create_series, move_booking
from tests.support.requests import build_booking_request

SERIES_DATES = ("2027-01-21", "2027-01-28", "2027-02-04")


@pytest.mark.parametrize("seed", range(3))
async def test_concurrent_moves_cancels_and_creates_keep_usage_consistent(member_client, factory, seed):
    random = Random(seed)
    rooms = [await factory.create_room() for _ in range(3)]
    requests = []
    for room in rooms:
        for booking in (await create_series(member_client, room)).json()["items"]:
            bodies = [build_room_range(random.choice(rooms), day=day) for day in SERIES_DATES]
            requests += [member_client.post(f"/bookings/{booking['id']}/move", json=body) for body in bodies]
            requests.append(member_client.post(f"/bookings/{booking['id']}/cancel?scope=following"))
            requests.append(member_client.post("/bookings", json=random.choice(bodies)))
        requests.append(create_series(member_client, room))
    random.shuffle(requests)

    responses = await asyncio.gather(*requests)

    assert {response.status_code for response in responses} <= {200, 201, 409}
    bookings = [booking for booking in await factory.list_records(Booking) if booking.status == "confirmed"]
    entries = await factory.list_records(UsageEntry)
    assert {(entry.source_id, entry.occurred_at) for entry in entries} == {
        (booking.id, booking.start) for booking in bookings
    }


async def test_concurrent_room_swaps_conflict_without_deadlock(member_client, member, factory):
    rooms = [await factory.create_room() for _ in range(2)]
    bookings = [await factory.create_booking(room=room, member=member) for room in rooms]
    moves = list(zip(bookings, reversed(rooms), strict=True)) * 10

    responses = await asyncio.gather(*(move_booking(member_client, booking, room) for booking, room in moves))

    assert {response.status_code for response in responses} == {409}


async def test_room_is_either_deleted_or_booked(member_client, staff_client, room):
    responses = await asyncio.gather(
        member_client.post("/bookings", json=build_booking_request(room)),
        staff_client.delete(f"/desk/rooms/{room.id}"),
    )

    assert [response.status_code for response in responses] in ([201, 409], [404, 204])
