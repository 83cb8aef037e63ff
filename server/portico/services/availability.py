from collections import defaultdict
from datetime import date
from uuid import UUID

from sqlalchemy import case, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.dates import get_day_bounds
from portico.core.pagination import AnyRow
from portico.models.booking import Booking, match_confirmed_overlap
from portico.schemas.availability import AvailabilityResponse, RoomAvailability
from portico.services import slots
from portico.services.actor import Actor


async def get_availability(db: AsyncSession, *, actor: Actor, day: date) -> AvailabilityResponse:
    own_title = case((Booking.member_id == actor.member.id, Booking.title)).label("own_title")
    statement = (
        select(Booking.room_id, Booking.start, Booking.end, own_title)
        .where(match_confirmed_overlap(*get_day_bounds(day, actor.center.zone)))
        .order_by(Booking.start)
    )
    ranges_by_room: dict[UUID, list[AnyRow]] = defaultdict(list)
    for row in await db.execute(statement):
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
