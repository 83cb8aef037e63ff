import calendar
from datetime import date, time, timedelta
from io import BytesIO
from pathlib import Path

from dev.demo.context import DemoContext
from portico.core.images import Renditions
from portico.models.center import Weekday
from portico.models.member import Member
from portico.models.plan import Plan
from portico.models.room import Room
from portico.schemas.bookings.bookings import BookingRequest, RoomBlockRequest, SeriesRequest
from portico.schemas.bookings.rooms import RoomRequest
from portico.services.bookings import booking_changes, room_blocks, rooms
from portico.services.common import photos

PHOTO_DIRECTORY = Path(__file__).parent / "photos"
ROOMS = (
    ("Boardroom", 12, ["Screen", "Video calls"]),
    ("Studio", 6, ["Whiteboard", "Daylight"]),
    ("Huddle", 4, ["Screen", "Soundproof"]),
    ("Lounge", 8, ["Sofas", "Coffee"]),
)
# Days from today, room, time range and title. The ranges do not overlap OTHER_RANGES.
MAIN_MEMBER_BOOKINGS = (
    (-34, "Boardroom", "14:00-16:00", "Board meeting"),
    (-27, "Studio", "11:00-12:30", "Pricing workshop"),
    (-20, "Boardroom", "14:00-16:00", "Investor update"),
    (-7, "Boardroom", "14:00-16:00", "Annual planning"),
    (-2, "Studio", "11:00-13:00", "Design review"),
    (0, "Studio", "11:00-12:30", "Client kickoff"),
    (2, "Huddle", "15:00-16:00", "Interview"),
)
OTHER_RANGES = {
    "Boardroom": ("09:00-10:00", "12:00-13:30", "16:30-17:30"),
    "Studio": ("09:30-11:00", "15:00-17:00"),
    "Huddle": ("10:00-10:30", "13:00-14:00", "17:00-18:00"),
    "Lounge": ("08:30-09:30", "16:00-18:00"),
}
OTHER_TITLES = ("Team meeting", "Client call", "Workshop", "Interview", "Sales demo")
OTHER_DAY_OFFSETS = range(-3, 8)
OCCUPANCY = 0.6
PAST_OCCUPANCY_BY_ROOM_NAME = {"Boardroom": 0.9, "Studio": 0.7, "Huddle": 0.6, "Lounge": 0.35}


async def seed_bookings(context: DemoContext) -> None:
    rooms_by_name = await create_rooms(context)
    for day_offset, room_name, time_range, title in MAIN_MEMBER_BOOKINGS:
        await create_booking(
            context, context.main_member, rooms_by_name[room_name], day_offset, time_range, title
        )
    for day_offset in OTHER_DAY_OFFSETS:
        for room in rooms_by_name.values():
            await create_other_bookings(context, room, day_offset)
    for room in rooms_by_name.values():
        await create_past_bookings(context, room)
    # A weekly series that starts this afternoon meets a taken date.
    await create_booking(
        context, context.other_members[0], rooms_by_name["Boardroom"], 7, "14:30-15:30", "Pitch"
    )
    await create_weekly_series(context, rooms_by_name["Lounge"])
    await create_room_block(context, rooms_by_name["Huddle"])
    # These come last, because the bookings above can fall on any weekday and keep a multiplier of 1.
    await double_hours_multiplier(context, rooms_by_name["Boardroom"])
    context.center.closed_weekdays = [Weekday.SUNDAY]


async def double_hours_multiplier(context: DemoContext, room: Room) -> None:
    request = RoomRequest(
        name=room.name,
        capacity=room.capacity,
        amenities=room.amenities,
        hours_multiplier=2 * room.hours_multiplier,
    )
    actor = context.build_actor(context.staff_member, context.now - timedelta(hours=19))
    await rooms.update_room(context.db, actor=actor, room_id=room.id, request=request)


async def create_weekly_series(context: DemoContext, room: Room) -> None:
    first_date = context.today + timedelta(days=6)
    request = SeriesRequest(
        room_id=room.id,
        title="Partner meeting",
        start=context.get_instant(first_date, "14:00"),
        end=context.get_instant(first_date, "15:00"),
        last_date=first_date + timedelta(weeks=3),
    )
    await booking_changes.create_series(
        context.db, actor=context.build_actor(context.main_member, context.now), request=request
    )


async def create_room_block(context: DemoContext, room: Room) -> None:
    request = RoomBlockRequest(
        room_id=room.id,
        reason="Screen repair",
        start_date=context.today,
        end_date=context.today,
        start_time=time(14, 30),
        end_time=time(16, 30),
    )
    actor = context.build_actor(context.staff_member, context.now - timedelta(days=1))
    await room_blocks.create_room_blocks(context.db, actor=actor, request=request)


async def create_rooms(context: DemoContext) -> dict[str, Room]:
    rooms_by_name = {}
    for name, capacity, amenities in ROOMS:
        photo_id = await photos.create_photo(
            context.db, renditions=await load_photo(f"room-{name.lower()}.jpg")
        )
        rooms_by_name[name] = Room(name=name, capacity=capacity, amenities=amenities, photo_id=photo_id)
    context.db.add_all(rooms_by_name.values())
    await context.db.flush()
    return rooms_by_name


def read_photo(file_name: str) -> bytes:
    return (PHOTO_DIRECTORY / file_name).read_bytes()


async def load_photo(file_name: str) -> Renditions:
    return await photos.decode_photo(BytesIO(read_photo(file_name)))


async def create_other_bookings(context: DemoContext, room: Room, day_offset: int) -> None:
    for time_range in OTHER_RANGES[room.name]:
        if day_offset == 0 or context.random.random() < OCCUPANCY:
            member, title = context.random.choice(context.other_members), context.random.choice(OTHER_TITLES)
            await create_booking(context, member, room, day_offset, time_range, title)


async def create_past_bookings(context: DemoContext, room: Room) -> None:
    """Book the weekdays before OTHER_DAY_OFFSETS in one batch, which is faster than one request for each."""
    members = context.other_members
    # Members on a larger plan book more often.
    weights = [float((await context.db.get_one(Plan, member.plan_id)).monthly_fee) for member in members]
    bookings = [
        booking_changes.build_booking(
            build_request(context, room, day, time_range),
            member=context.random.choices(members, weights)[0],
            room=room,
            title=context.random.choice(OTHER_TITLES),
        )
        for day in list_past_weekdays(context)
        for time_range in OTHER_RANGES[room.name]
        if context.random.random() < PAST_OCCUPANCY_BY_ROOM_NAME[room.name]
    ]
    actor = context.build_actor(context.staff_member, bookings[0].start)
    await booking_changes.save_bookings(context.db, actor=actor, bookings=bookings, room=room)


def list_past_weekdays(context: DemoContext) -> list[date]:
    first_offset = (context.first_month - context.today).days
    days = (context.today + timedelta(days=offset) for offset in range(first_offset, OTHER_DAY_OFFSETS.start))
    return [day for day in days if day.weekday() < calendar.SATURDAY]


def build_request(
    context: DemoContext, room: Room, day: date, time_range: str, title: str | None = None
) -> BookingRequest:
    start, end = (context.get_instant(day, wall_time) for wall_time in time_range.split("-"))
    return BookingRequest(room_id=room.id, start=start, end=end, title=title)


async def create_booking(
    context: DemoContext, member: Member, room: Room, day_offset: int, time_range: str, title: str
) -> None:
    request = build_request(context, room, context.today + timedelta(days=day_offset), time_range, title)
    actor = context.build_actor(member, min(context.now, request.start - timedelta(days=1)))
    await booking_changes.create_booking(context.db, actor=actor, member_id=member.id, request=request)
