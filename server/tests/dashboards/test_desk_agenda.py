import pytest

from tests.support.guests import announce_guest, check_in_guest


async def fetch_agenda(staff_client):
    return (await staff_client.get("/desk/agenda")).json()


@pytest.mark.parametrize(("wall_time", "expected_count"), [("14:00", 1), ("15:30", 1), ("15:31", 0)])
async def test_guest_stays_for_an_hour_after_expected_time(
    staff_client, member_client, clock, wall_time, expected_count
):
    await announce_guest(member_client, "2027-01-20T14:30")

    clock.set_time(f"2027-01-20T{wall_time}:00-05:00")

    assert len((await fetch_agenda(staff_client))["guests"]) == expected_count


async def test_agenda_has_only_guests_still_expected_today(staff_client, member_client):
    await check_in_guest(staff_client, await announce_guest(member_client, name="Arrived"))
    await announce_guest(member_client, name="Expected")
    await announce_guest(member_client, "2027-01-21T10:00", name="Tomorrow")

    guests = (await fetch_agenda(staff_client))["guests"]

    assert [(guest["name"], guest["overageAmount"]) for guest in guests] == [("Expected", "0.00")]


async def test_agenda_has_only_bookings_that_start_later_today(staff_client, factory, clock):
    await factory.create_booking(day="2027-01-21", start="10:00", end="12:00")
    later_booking = await factory.create_booking(day="2027-01-21", start="15:00", end="16:00")
    await factory.create_booking(day="2027-01-22")

    clock.set_time("2027-01-21T11:00:00-05:00")

    bookings = (await fetch_agenda(staff_client))["bookings"]
    assert [booking["id"] for booking in bookings] == [str(later_booking.id)]
