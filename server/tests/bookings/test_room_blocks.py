import pytest

from portico.models.booking import Booking
from portico.models.usage import UsageEntry
from tests.support.bookings import create_room_block, fetch_availability
from tests.support.requests import build_booking_request
from tests.support.responses import fetch_items, get_error

TODAY = {"startDate": "2027-01-20", "endDate": "2027-01-20"}


@pytest.mark.parametrize(
    ("day", "expected_status"), [("2027-01-22", 409), ("2027-01-23", 409), ("2027-01-24", 201)]
)
async def test_block_covers_whole_days(staff_client, member_client, room, day, expected_status):
    await create_room_block(staff_client, room, endDate="2027-01-23")

    response = await member_client.post(
        "/bookings", json=build_booking_request(room, day=day, start="19:30", end="20:00")
    )

    assert response.status_code == expected_status


async def test_availability_shows_reason_of_block(staff_client, room):
    await create_room_block(staff_client, room, startTime="09:00", endTime="10:30")

    [availability] = (await fetch_availability(staff_client))["rooms"]

    assert availability["bookedRanges"] == [
        {
            "start": "2027-01-21T09:00:00-05:00",
            "end": "2027-01-21T10:30:00-05:00",
            "ownBookingId": None,
            "ownTitle": None,
            "blockReason": "Painting",
        }
    ]


async def test_block_uses_no_allowance(staff_client, factory, room):
    response = await create_room_block(staff_client, room)

    assert (response.status_code, await factory.list_records(UsageEntry)) == (201, [])


async def test_block_is_not_listed_as_booking(staff_client, room):
    assert (await create_room_block(staff_client, room, **TODAY, startTime="15:00")).status_code == 201

    summary = (await staff_client.get("/desk/summary")).json()

    assert (summary["bookingCount"], summary["nextBooking"]) == (0, None)
    assert (await staff_client.get("/home")).json()["nextBooking"] is None
    assert await fetch_items(staff_client, "/bookings?period=past") == []


async def test_block_without_room_covers_inactive_rooms_too(staff_client, factory, room):
    await factory.create_room(name="Lounge")
    await factory.create_room(name="Annex", active=False)

    response = await create_room_block(staff_client, None)

    assert {block["room"]["name"] for block in response.json()["items"]} == {"Annex", "Lounge", "Studio"}


async def test_booking_in_one_room_refuses_all_blocks(staff_client, factory, room):
    await factory.create_booking()

    response = await create_room_block(staff_client, None)

    assert get_error(response) == (409, "room_block_conflict")
    assert len(await factory.list_records(Booking)) == 1


async def test_block_of_today_starts_at_current_slot(staff_client, room, clock):
    clock.advance_time(minutes=40)

    [block] = (await create_room_block(staff_client, room, **TODAY)).json()["items"]

    assert block["start"] == "2027-01-20T12:30:00-05:00"


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"endDate": "2027-01-20"}, "room_block_order"),
        ({"startTime": "09:10"}, "booking_misaligned"),
        ({"endTime": "23:00"}, "booking_outside_hours"),
        ({**TODAY, "endTime": "12:00"}, "booking_in_past"),
    ],
)
async def test_block_that_breaks_rule_is_refused(staff_client, room, overrides, expected_code):
    assert get_error(await create_room_block(staff_client, room, **overrides)) == (422, expected_code)


async def test_deleted_block_frees_room(staff_client, room):
    [block] = (await create_room_block(staff_client, room)).json()["items"]

    await staff_client.delete(f"/desk/room-blocks/{block['id']}")

    assert (await fetch_availability(staff_client))["rooms"] == []


@pytest.mark.parametrize(
    ("scope", "expected_reasons"), [("single", ["Holiday", "Painting"]), ("all", ["Painting"])]
)
async def test_deletion_of_all_rooms_block_covers_its_scope(
    staff_client, factory, room, scope, expected_reasons
):
    await factory.create_room(name="Lounge")
    await create_room_block(staff_client, room, **TODAY)
    [block, _] = (await create_room_block(staff_client, None, reason="Holiday")).json()["items"]

    await staff_client.delete(f"/desk/room-blocks/{block['id']}", params={"scope": scope})

    assert sorted(block.title for block in await factory.list_records(Booking)) == expected_reasons


async def test_all_scope_on_block_of_one_room_keeps_other_bookings(staff_client, factory, room):
    booking = await factory.create_booking()
    [block] = (await create_room_block(staff_client, room)).json()["items"]

    await staff_client.delete(f"/desk/room-blocks/{block['id']}?scope=all")

    assert [record.id for record in await factory.list_records(Booking)] == [booking.id]


async def test_booking_cannot_be_deleted_as_block(staff_client, factory):
    booking = await factory.create_booking()

    assert (await staff_client.delete(f"/desk/room-blocks/{booking.id}")).status_code == 404


async def test_new_room_inherits_only_all_rooms_blocks(staff_client, room):
    await create_room_block(staff_client, None, reason="Holiday", endTime="12:00")
    await create_room_block(staff_client, room, startTime="14:00")

    await staff_client.post("/desk/rooms", json={"name": "Library", "capacity": 4})

    blocks = await fetch_items(staff_client, "/desk/bookings?date=2027-01-21")
    assert [block["title"] for block in blocks if block["room"]["name"] == "Library"] == ["Holiday"]


async def test_unblocking_all_rooms_frees_later_room(staff_client, room):
    [block] = (await create_room_block(staff_client, None)).json()["items"]
    await staff_client.post("/desk/rooms", json={"name": "Library", "capacity": 4})

    await staff_client.delete(f"/desk/room-blocks/{block['id']}?scope=all")

    assert (await fetch_availability(staff_client))["rooms"] == []


async def test_block_starts_when_running_booking_ends(staff_client, factory, room, clock):
    await factory.create_room(name="Lounge")
    await factory.create_booking(room=room)
    clock.set_time("2027-01-21T10:10:00-05:00")

    blocks = (await create_room_block(staff_client, None)).json()["items"]

    starts = {block["room"]["name"]: block["start"][11:16] for block in blocks}
    assert starts == {"Lounge": "10:00", "Studio": "11:00"}


async def test_running_booking_that_covers_whole_block_conflicts(staff_client, factory, room, clock):
    await factory.create_booking(room=room)
    clock.set_time("2027-01-21T10:10:00-05:00")

    response = await create_room_block(staff_client, room, endTime="11:00")

    assert get_error(response) == (409, "room_block_conflict")


async def test_conflict_names_booking(staff_client, factory, room):
    booking = await factory.create_booking(room=room)

    response = await create_room_block(staff_client, room)

    assert (
        f"booking_id={booking.id} (Planning, Maya Okafor, Studio, 2027-01-21 10:00)"
        in response.json()["message"]
    )


async def test_preview_separates_running_bookings_from_conflicts(staff_client, factory, room, clock):
    running_booking = await factory.create_booking(room=room)
    later_booking = await factory.create_booking(room=room, start="14:00", end="15:00")
    await factory.create_booking(start="14:00", end="15:00")
    clock.set_time("2027-01-21T10:10:00-05:00")
    body = {"roomId": str(room.id), "startDate": "2027-01-21", "endDate": "2027-01-21"}

    preview = (await staff_client.post("/desk/room-blocks/preview", json=body)).json()

    assert [booking["id"] for booking in preview["runningBookings"]] == [str(running_booking.id)]
    assert [booking["id"] for booking in preview["conflicts"]] == [str(later_booking.id)]
    assert preview["conflictCount"] == 1
