import pytest

from portico.models.booking import BookingStatus
from tests.support.companies import send_json


async def fetch_room_use(staff_client):
    return (await send_json(staff_client, "GET", "/desk/money/breakdown?month=2027-01"))["roomUse"]


async def test_booked_time_ignores_multiplier_and_sums_to_its_rows(staff_client, factory, clock):
    room = await factory.create_room(hours_multiplier=2)
    await factory.create_booking(room=room, start="10:00", end="17:30")
    await factory.create_booking(room=await factory.create_room(name="Huddle"))
    clock.advance_time(days=15)

    room_use = await fetch_room_use(staff_client)

    page = await send_json(staff_client, "GET", f"/desk/money/booked-times?month=2027-01&roomId={room.id}")
    assert (room_use["bookedHours"], room_use["openHours"]) == (8.5, 744)
    assert [(row["name"], row["bookedHours"], row["percent"]) for row in room_use["rooms"]] == [
        ("Studio", 7.5, 2),
        ("Huddle", 1, 0),
    ]
    assert [row["bookedHours"] for row in page["items"]] == [page["bookedHours"]] == [7.5]


@pytest.mark.parametrize("status", [BookingStatus.CANCELLED, BookingStatus.BLOCKED])
async def test_only_confirmed_bookings_count(staff_client, factory, clock, status):
    await factory.update_record(await factory.create_booking(), status=status)
    clock.advance_time(days=1)

    assert (await fetch_room_use(staff_client))["bookedHours"] == 0


async def test_current_month_counts_up_to_today(staff_client, factory):
    await factory.create_booking()

    room_use = await fetch_room_use(staff_client)

    assert (room_use["bookedHours"], room_use["openHours"]) == (0, 20 * 12)


async def test_closed_weekdays_have_no_open_hours(staff_client, factory):
    await factory.create_room()
    await factory.update_record(factory.center, closed_weekdays=["saturday", "sunday"])

    assert (await fetch_room_use(staff_client))["openHours"] == 14 * 12


async def test_inactive_room_without_bookings_is_omitted(staff_client, factory):
    await factory.create_room(active=False)

    assert await fetch_room_use(staff_client) == {"bookedHours": 0, "openHours": 0, "percent": 0, "rooms": []}
