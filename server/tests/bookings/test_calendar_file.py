from icalendar import Calendar

from tests.support.times import TOMORROW, build_instant


async def fetch_events(client, booking):
    return Calendar.from_ical((await client.get(f"/bookings/{booking.id}/calendar")).content).events


async def test_calendar_file_holds_time_and_location(member_client, member, factory):
    booking = await factory.create_booking(member=member)

    [event] = await fetch_events(member_client, booking)

    assert (event.start, event.end) == (build_instant(TOMORROW, "10:00"), build_instant(TOMORROW, "11:00"))
    assert event.location == "Studio, Harbor Point Business Center"


async def test_title_stays_text_in_calendar_file(member_client, member, factory):
    title = "Plan; año, 2\nEND:VEVENT\nBEGIN:VEVENT"
    booking = await factory.create_booking(member=member)
    await factory.update_record(booking, title=title)

    assert [event.summary for event in await fetch_events(member_client, booking)] == [title]


async def test_calendar_file_of_another_member_is_not_found(member_client, factory):
    booking = await factory.create_booking()

    assert (await member_client.get(f"/bookings/{booking.id}/calendar")).status_code == 404
