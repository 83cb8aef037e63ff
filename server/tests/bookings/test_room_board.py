from portico.core.pagination import PAGE_SIZE
from tests.support.bookings import create_room_block
from tests.support.times import TOMORROW


async def fetch_board(client):
    return (await client.get("/desk/bookings", params={"date": TOMORROW})).json()


async def test_board_names_who_booked_each_room(staff_client, member, factory):
    await factory.create_booking(start="11:00", end="12:00", room=await factory.create_room(name="Lounge"))
    await factory.create_booking(member=member)
    await factory.create_booking(day="2027-01-22")

    board = await fetch_board(staff_client)

    names = [(item["room"]["name"], item["member"]["name"]) for item in board["items"]]
    assert names == [("Studio", "Ana Díaz"), ("Lounge", "Maya Okafor")]


async def test_board_holds_more_items_than_one_page(staff_client, factory):
    rooms = [await factory.create_room() for _ in range(PAGE_SIZE + 1)]
    await create_room_block(staff_client, None)

    board = await fetch_board(staff_client)

    assert sorted(item["roomId"] for item in board["items"]) == sorted(str(room.id) for room in rooms)


async def test_board_lists_inactive_room_only_if_it_is_booked(staff_client, factory, room):
    await factory.create_room(name="Annex", active=False)
    booked_room = await factory.create_room(name="Lounge")
    await factory.create_booking(room=booked_room)
    await factory.update_record(booked_room, active=False)

    board = await fetch_board(staff_client)

    assert [(item["name"], item["isBookable"]) for item in board["rooms"]] == [
        ("Lounge", False),
        (room.name, True),
    ]
