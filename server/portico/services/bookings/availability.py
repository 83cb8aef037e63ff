from collections import defaultdict
from datetime import date

from sqlalchemy import case, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.dates import get_day_bounds
from portico.models.booking import IS_CONFIRMED, IS_ROOM_BLOCK, Booking, match_overlap
from portico.schemas.bookings.availability import AvailabilityResponse, RoomAvailability
from portico.services.bookings import slots
from portico.services.common.actor import Actor


async def get_availability(db: AsyncSession, *, actor: Actor, day: date) -> AvailabilityResponse:
    is_own = IS_CONFIRMED & (Booking.member_id == actor.member.id)
    statement = (
        select(
            Booking.room_id,
            Booking.start,
            Booking.end,
            case((is_own, Booking.id)).label("own_booking_id"),
            case((is_own, Booking.title)).label("own_title"),
            case((IS_ROOM_BLOCK, Booking.title)).label("block_reason"),
        )
        .where(match_overlap(*get_day_bounds(day, actor.center.zone)))
        .order_by(Booking.start)
    )
    ranges_by_room_id = defaultdict(list)
    for booked_range in (await db.execute(statement)).mappings():
        ranges_by_room_id[booked_range["room_id"]].append(booked_range)
    return AvailabilityResponse(
        date=day,
        last_bookable_date=actor.today + slots.BOOKING_WINDOW,
        max_slot_count=slots.MAX_DURATION // slots.SLOT_DURATION,
        slots=slots.list_slots(day, actor.center.zone),
        rooms=[
            RoomAvailability(room_id=room_id, booked_ranges=ranges)
            for room_id, ranges in ranges_by_room_id.items()
        ],
    )
