import pytest

from tests.support.responses import get_error

INSTRUCTIONS = {"text": "Take a message; put the bank through", "untilDate": "2027-01-22"}
NO_INSTRUCTIONS = {"text": None, "untilDate": None}


async def fetch_call_context(staff_client, member):
    return (await staff_client.get(f"/desk/members/{member.id}/call-context")).json()


@pytest.mark.parametrize(
    ("now", "expected_instructions"),
    [("2027-01-22T23:59:59-05:00", INSTRUCTIONS), ("2027-01-23T00:00:00-05:00", NO_INSTRUCTIONS)],
)
async def test_desk_sees_instructions_through_their_last_day(
    member_client, staff_client, member, clock, now, expected_instructions
):
    await member_client.put("/call-instructions", json=INSTRUCTIONS)

    clock.set_time(now)

    instructions = (await fetch_call_context(staff_client, member))["instructions"]
    assert instructions.items() >= expected_instructions.items()


async def test_new_instructions_replace_text_and_date(member_client):
    await member_client.put("/call-instructions", json=INSTRUCTIONS)

    await member_client.put("/call-instructions", json={"text": "No calls"})

    instructions = (await member_client.get("/call-instructions")).json()
    assert (instructions["text"], instructions["untilDate"]) == ("No calls", None)


async def test_member_deletes_instructions(member_client):
    await member_client.put("/call-instructions", json=INSTRUCTIONS)

    await member_client.delete("/call-instructions")

    assert (await member_client.get("/call-instructions")).json().items() >= NO_INSTRUCTIONS.items()


async def test_past_until_date_is_refused(member_client):
    response = await member_client.put("/call-instructions", json=INSTRUCTIONS | {"untilDate": "2027-01-19"})

    assert get_error(response) == (422, "until_date_in_past")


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
