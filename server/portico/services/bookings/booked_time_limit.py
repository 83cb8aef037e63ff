"""Keeps one member from holding the center's rooms. It counts duration, whatever the hours multiplier."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ErrorCode
from portico.core.errors import RuleError
from portico.core.prebuilt import NOW, fetch_rows
from portico.models.booking import Booking
from portico.services.bookings import booking_queries
from portico.services.common.actor import Actor

MAX_UPCOMING_HOURS = 120
SELECT_UPCOMING_RANGES = select(Booking.start, Booking.end).where(
    Booking.member_id == bindparam("member_id"), booking_queries.match_upcoming(NOW)
)


class BookingLimitError(RuleError):
    code = ErrorCode.BOOKING_LIMIT_REACHED


async def check_added_time(db: AsyncSession, *, actor: Actor, member_id: UUID, added_time: timedelta) -> None:
    """Refuse `added_time` beyond the locked member's limit, unless staff act for that member."""
    if added_time <= timedelta() or member_id != actor.member.id:
        return
    upcoming_ranges = await fetch_rows(db, SELECT_UPCOMING_RANGES, member_id=member_id, now=actor.now)
    upcoming_time = sum((end - start for start, end in upcoming_ranges), added_time)
    upcoming_hours = upcoming_time / timedelta(hours=1)
    if upcoming_hours > MAX_UPCOMING_HOURS:
        raise BookingLimitError(
            f"member_id={member_id} would have {upcoming_hours} upcoming hours, over {MAX_UPCOMING_HOURS}"
        )
