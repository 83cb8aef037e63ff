from datetime import date

import pytest

from tests.support.inbox import fetch_call_context, log_call


@pytest.mark.parametrize(
    ("wall_time", "expected_end"),
    [("10:59", None), ("11:00", "12:30"), ("12:29", "12:30"), ("12:30", None), ("13:10", "14:00")],
)
async def test_location_spans_back_to_back_bookings(
    staff_client, member, factory, clock, wall_time, expected_end
):
    room = await factory.create_room(name="Studio")
    for start, end in [("11:00", "12:00"), ("12:00", "12:30"), ("13:00", "14:00")]:
        await factory.create_booking(room=room, member=member, start=start, end=end)

    clock.set_time(f"2027-01-21T{wall_time}:00-05:00")

    expected_location = expected_end and {
        "roomName": "Studio",
        "until": f"2027-01-21T{expected_end}:00-05:00",
    }
    assert (await fetch_call_context(staff_client, member))["location"] == expected_location


async def test_cancelled_booking_gives_no_location(staff_client, member_client, member, factory, clock):
    booking = await factory.create_booking(member=member, start="11:00", end="12:30")
    await member_client.post(f"/bookings/{booking.id}/cancel")

    clock.set_time("2027-01-21T11:30:00-05:00")

    assert (await fetch_call_context(staff_client, member))["location"] is None


async def test_context_has_company_greeting(staff_client, member):
    await staff_client.patch(f"/desk/companies/{member.company_id}", json={"greeting": "Northlight, hello"})

    assert (await fetch_call_context(staff_client, member))["greeting"] == "Northlight, hello"


@pytest.mark.parametrize(("end_date", "expected_count"), [(date(2027, 1, 19), 0), (date(2027, 1, 20), 1)])
async def test_colleague_is_listed_through_last_day(staff_client, member, factory, end_date, expected_count):
    await factory.update_record(await factory.create_member(colleague=member), end_date=end_date)

    assert len((await fetch_call_context(staff_client, member))["colleagues"]) == expected_count


async def test_colleague_has_number_and_room_but_no_booking_title(staff_client, member, factory, clock):
    colleague = await factory.create_member(colleague=member, name="Luis Vega")
    await factory.update_record(colleague, phone="555 0177")
    room = await factory.create_room(name="Studio")
    await factory.create_booking(room=room, member=colleague, start="11:00", end="12:30")

    clock.set_time("2027-01-21T11:30:00-05:00")

    location = {"roomName": "Studio", "until": "2027-01-21T12:30:00-05:00"}
    assert (await fetch_call_context(staff_client, member))["colleagues"] == [
        {"id": str(colleague.id), "name": "Luis Vega", "phone": "555 0177", "location": location}
    ]


async def test_context_omits_deactivated_colleague(staff_client, member, factory):
    await factory.update_record(await factory.create_member(colleague=member), active=False)

    assert (await fetch_call_context(staff_client, member))["colleagues"] == []


async def test_caller_counts_colleagues_calls_and_keeps_latest_number(staff_client, member, factory, clock):
    colleague = await factory.create_member(colleague=member)
    for hour, recipient, name, number in [
        (13, member, "marcus webb", "555 0100"),
        (14, colleague, "Marcus Webb", "555 0147"),
        (15, member, "Marcus Webb", None),
    ]:
        clock.set_time(f"2027-01-20T{hour}:00:00-05:00")
        await log_call(staff_client, recipient, callerName=name, callerNumber=number)

    assert (await fetch_call_context(staff_client, member))["callers"] == [
        {
            "name": "Marcus Webb",
            "number": "555 0147",
            "callCount": 3,
            "lastCalledAt": "2027-01-20T15:00:00-05:00",
        }
    ]


async def test_context_omits_callers_of_other_companies(staff_client, member, factory):
    await log_call(staff_client, await factory.create_member())

    assert (await fetch_call_context(staff_client, member))["callers"] == []
