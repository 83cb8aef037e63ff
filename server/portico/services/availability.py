from collections import defaultdict
from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, case, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.dates import get_day_bounds
from portico.core.pagination import AnyRow
from portico.models.booking import IS_BLOCK, IS_CONFIRMED, Booking, match_overlap
from portico.schemas.availability import AvailabilityResponse, RoomAvailability
from portico.services import slots
from portico.services.actor import Actor

IS_OWN = IS_CONFIRMED & (Booking.member_id == bindparam("member_id"))
SELECT_BOOKED_RANGES = select(
    Booking.room_id,
    Booking.start,
    Booking.end,
    case((IS_OWN, Booking.id)).label("own_booking_id"),
    case((IS_OWN, Booking.title)).label("own_title"),
    case((IS_BLOCK, Booking.title)).label("block_reason"),
).order_by(Booking.start)


async def get_availability(db: AsyncSession, *, actor: Actor, day: date) -> AvailabilityResponse:
    statement = SELECT_BOOKED_RANGES.where(match_overlap(*get_day_bounds(day, actor.center.zone)))
    ranges_by_room: dict[UUID, list[AnyRow]] = defaultdict(list)
    for row in await db.execute(statement, {"member_id": actor.member.id}):
        ranges_by_room[row.room_id].append(row)
    return AvailabilityResponse(
        date=day,
        last_bookable_date=actor.today + slots.BOOKING_WINDOW,
        max_slot_count=slots.MAX_DURATION // slots.SLOT_DURATION,
        slots=slots.list_slots(day, actor.center.zone),
        rooms=[
            RoomAvailability(room_id=room_id, booked_ranges=ranges)
            for room_id, ranges in ranges_by_room.items()
        ],
    )
