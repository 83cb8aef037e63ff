import pytest

from dev.demo.bookings import read_photo
from portico.models.photo import Photo
from tests.support.bookings import create_room_block, fetch_used_hours
from tests.support.requests import build_booking_request
from tests.support.responses import fetch_items, get_error
from tests.support.times import TOMORROW

ROOM_REQUEST = {"name": "Library", "capacity": 4, "amenities": ["Quiet"]}


def upload_photo(client, room, content):
    return client.put(f"/desk/rooms/{room.id}/photo", files={"file": content})


async def test_new_room_is_listed_for_members(staff_client, member_client):
    await staff_client.post("/desk/rooms", json=ROOM_REQUEST)

    [room] = await fetch_items(member_client, "/rooms")

    assert room.items() >= ROOM_REQUEST.items()


@pytest.mark.parametrize(
    "overrides", [{"name": " "}, {"capacity": 0}, {"capacity": 1000}, {"amenities": ["TV"] * 21}]
)
async def test_invalid_room_is_refused(staff_client, overrides):
    assert (await staff_client.post("/desk/rooms", json=ROOM_REQUEST | overrides)).status_code == 422


async def test_deactivated_room_is_listed_only_on_desk(staff_client, room):
    await staff_client.put(f"/desk/rooms/{room.id}", json=ROOM_REQUEST | {"active": False})

    assert await fetch_items(staff_client, "/rooms") == []
    assert [item["name"] for item in await fetch_items(staff_client, "/desk/rooms")] == ["Library"]


async def test_new_photo_replaces_previous_one(staff_client, factory, room):
    await upload_photo(staff_client, room, read_photo("room-studio.jpg"))

    response = await upload_photo(staff_client, room, read_photo("room-lounge.jpg"))

    assert (await staff_client.get(response.json()["photoUrl"])).status_code == 200
    assert len(await factory.list_records(Photo)) == 1


async def test_unreadable_photo_is_refused(staff_client, room):
    assert get_error(await upload_photo(staff_client, room, b"text")) == (422, "invalid_photo")


async def test_removed_photo_is_deleted(staff_client, factory, room):
    await upload_photo(staff_client, room, read_photo("room-studio.jpg"))

    await staff_client.delete(f"/desk/rooms/{room.id}/photo")

    assert await factory.list_records(Photo) == []


@pytest.mark.parametrize("wall_time", ["09:00", "10:59"])
async def test_room_with_future_or_running_booking_cannot_be_deleted(
    staff_client, factory, room, clock, wall_time
):
    await factory.create_booking(room=room)
    clock.set_time(f"{TOMORROW}T{wall_time}:00-05:00")

    assert get_error(await staff_client.delete(f"/desk/rooms/{room.id}")) == (409, "room_has_bookings")


async def test_deleted_room_keeps_history_and_usage(
    staff_client, member_client, member, factory, room, clock
):
    await factory.create_booking(room=room, member=member)
    clock.set_time(f"{TOMORROW}T11:00:00-05:00")

    await staff_client.delete(f"/desk/rooms/{room.id}")

    assert await fetch_items(staff_client, "/desk/rooms") == []
    assert (await fetch_items(member_client, "/bookings?period=past"))[0]["room"]["name"] == "Studio"
    assert await fetch_used_hours(member_client) == 1


async def test_deleted_room_takes_no_booking(staff_client, room):
    await staff_client.delete(f"/desk/rooms/{room.id}")

    assert (await staff_client.post("/bookings", json=build_booking_request(room))).status_code == 404


async def test_deleting_room_deletes_its_blocks(staff_client, room):
    await create_room_block(staff_client, room)

    await staff_client.delete(f"/desk/rooms/{room.id}")

    assert await fetch_items(staff_client, f"/desk/bookings?date={TOMORROW}") == []
