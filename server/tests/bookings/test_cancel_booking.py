import pytest

from portico.core.pagination import PAGE_SIZE
from tests.support.requests import build_booking_request
from tests.support.responses import fetch_items
from tests.support.usage import fetch_service_usage


async def test_cancelled_slot_can_be_booked_again(member_client, member, factory, room):
    booking = await factory.create_booking(room=room, member=member, end="12:00")
    await member_client.post(f"/bookings/{booking.id}/cancel")

    response = await member_client.post("/bookings", json=build_booking_request(room, end="12:00"))

    assert response.status_code == 201
    service = await fetch_service_usage(member_client, "room_hours")
    assert (service["used"], service["remaining"]) == (2, 8)


@pytest.mark.parametrize(
    ("instant", "expected_status", "expected_used"),
    [("2027-02-10T14:59:59Z", 200, 0), ("2027-02-10T15:00:00Z", 409, 1)],
)
async def test_cancelling_is_allowed_until_start(
    member_client, member, factory, clock, instant, expected_status, expected_used
):
    booking = await factory.create_booking(member=member, day="2027-02-10")
    clock.set_time(instant)

    response = await member_client.post(f"/bookings/{booking.id}/cancel")

    assert response.status_code == expected_status
    assert (await fetch_service_usage(member_client, "room_hours", "2027-02"))["used"] == expected_used


async def test_booking_of_another_member_is_not_found(member_client, factory):
    booking = await factory.create_booking()

    assert (await member_client.post(f"/bookings/{booking.id}/cancel")).status_code == 404


async def test_cancelled_booking_moves_to_past_list(member_client, member, factory):
    booking = await factory.create_booking(member=member)

    await member_client.post(f"/bookings/{booking.id}/cancel")

    assert (await member_client.get("/bookings?period=upcoming")).json()["items"] == []
    assert (await member_client.get("/bookings?period=past")).json()["items"][0]["status"] == "cancelled"


async def test_cancelled_future_booking_follows_finished_ones(member_client, member, factory, clock):
    await factory.create_booking(member=member)
    future_booking = await factory.create_booking(member=member, day="2027-02-10")
    await member_client.post(f"/bookings/{future_booking.id}/cancel")
    clock.advance_time(days=2)

    bookings = await fetch_items(member_client, "/bookings?period=past")

    assert [booking["status"] for booking in bookings] == ["confirmed", "cancelled"]


async def test_past_list_continues_after_cursor(member_client, member, factory, clock):
    for _ in range(PAGE_SIZE):
        await factory.create_booking(member=member)
    future_booking = await factory.create_booking(member=member, day="2027-02-10")
    await member_client.post(f"/bookings/{future_booking.id}/cancel")
    clock.advance_time(days=2)
    cursor = (await member_client.get("/bookings?period=past")).json()["nextCursor"]

    bookings = await fetch_items(member_client, f"/bookings?period=past&cursor={cursor}")

    assert [booking["id"] for booking in bookings] == [str(future_booking.id)]
