from collections import defaultdict
from datetime import date

from sqlalchemy import bindparam, case, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.dates import get_day_bounds
from portico.core.prebuilt import fetch_rows
from portico.models.booking import IS_CONFIRMED, IS_ROOM_BLOCK, Booking, match_overlap
from portico.schemas.bookings.availability import AvailabilityResponse, RoomAvailability
from portico.services.bookings import slots
from portico.services.common.actor import Actor

IS_OWN = IS_CONFIRMED & (Booking.member_id == bindparam("member_id"))
SELECT_BOOKED_RANGES = (
    select(
        Booking.room_id,
        Booking.start,
        Booking.end,
        case((IS_OWN, Booking.id)),
        case((IS_OWN, Booking.title)),
        case((IS_ROOM_BLOCK, Booking.title)),
    )
    .where(match_overlap(bindparam("day_start"), bindparam("day_end")))
    .order_by(Booking.start)
)


async def get_availability(db: AsyncSession, *, actor: Actor, day: date) -> AvailabilityResponse:
    day_start, day_end = get_day_bounds(day, actor.center.zone)
    rows = await fetch_rows(
        db, SELECT_BOOKED_RANGES, member_id=actor.member.id, day_start=day_start, day_end=day_end
    )
    ranges_by_room_id = defaultdict(list)
    for room_id, start, end, own_booking_id, own_title, block_reason in rows:
        ranges_by_room_id[room_id].append(
            {
                "start": start,
                "end": end,
                "own_booking_id": own_booking_id,
                "own_title": own_title,
                "block_reason": block_reason,
            }
        )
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
