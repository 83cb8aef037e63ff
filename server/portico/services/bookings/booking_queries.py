from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.dates import get_day_bounds
from portico.core.errors import NotFoundError
from portico.core.pagination import fetch_page
from portico.models.booking import IS_BLOCK, IS_CONFIRMED, OVERLAPS_DAY, Booking
from portico.models.member import Member
from portico.models.room import Room
from portico.schemas.bookings.bookings import BookingPage, BookingPeriod, BookingResponse, DeskBookingPage
from portico.services.bookings.rooms import ROOM_SUMMARY
from portico.services.bookings.slots import MAX_DURATION
from portico.services.common.actor import Actor
from portico.services.common.members import MEMBER_SUMMARY

SELECT_BOOKINGS = select(Booking.__table__, ROOM_SUMMARY).join_from(Booking, Room)
SELECT_BOOKING = SELECT_BOOKINGS.where(Booking.id == bindparam("booking_id"))
# Sorted before the joins, so that only the rows of one page are joined to their members.
DAY_BOOKINGS = select(Booking.__table__).where(OVERLAPS_DAY).order_by(Booking.start, Booking.id).subquery()
SELECT_DAY_BOOKINGS = (
    select(DAY_BOOKINGS, ROOM_SUMMARY, MEMBER_SUMMARY)
    .join_from(DAY_BOOKINGS, Room)
    .join_from(DAY_BOOKINGS, Member)
)


def match_upcoming(actor: Actor) -> ColumnElement[bool]:
    """A running booking counts as upcoming. The bound on `start` lets the index skip the history."""
    return IS_CONFIRMED & (Booking.end > actor.now) & (Booking.start > actor.now - MAX_DURATION)


async def get_booking(db: AsyncSession, *, booking_id: UUID) -> BookingResponse:
    result = await db.execute(SELECT_BOOKING, {"booking_id": booking_id})
    return BookingResponse.model_validate(result.one())


async def find_first_booking(db: AsyncSession, condition: ColumnElement[bool]) -> BookingResponse | None:
    row = (await db.execute(SELECT_BOOKINGS.where(condition).order_by(Booking.start).limit(1))).first()
    return BookingResponse.model_validate(row) if row else None


async def find_next_booking(db: AsyncSession, *, actor: Actor) -> BookingResponse | None:
    return await find_first_booking(db, (Booking.member_id == actor.member.id) & match_upcoming(actor))


async def get_own_confirmed_booking(db: AsyncSession, *, actor: Actor, booking_id: UUID) -> BookingResponse:
    is_own = Booking.member_id == actor.member.id
    booking = await find_first_booking(db, (Booking.id == booking_id) & is_own & IS_CONFIRMED)
    if booking is None:
        raise NotFoundError(
            f"booking_id={booking_id} is not a confirmed booking of member_id={actor.member.id}"
        )
    return booking


async def list_member_bookings(
    db: AsyncSession, *, actor: Actor, member_id: UUID, period: BookingPeriod, cursor: str | None
) -> BookingPage:
    """Upcoming bookings come soonest first; past and cancelled ones, latest first."""
    is_past = period == "past"
    is_in_period = ~IS_BLOCK & ~match_upcoming(actor) if is_past else match_upcoming(actor)
    statement = SELECT_BOOKINGS.where(Booking.member_id == member_id, is_in_period)
    page = await fetch_page(
        db, statement, sort_key=[Booking.start, Booking.id], cursor=cursor, descending=is_past
    )
    return BookingPage.model_validate(page)


async def list_day_bookings(
    db: AsyncSession, *, actor: Actor, day: date, cursor: str | None
) -> DeskBookingPage:
    """List the confirmed bookings and the blocks of every room, earliest first."""
    day_start, day_end = get_day_bounds(day, actor.center.zone)
    statement = SELECT_DAY_BOOKINGS.params(day_start=day_start, day_end=day_end)
    page = await fetch_page(
        db, statement, sort_key=[DAY_BOOKINGS.c.start, DAY_BOOKINGS.c.id], cursor=cursor, descending=False
    )
    return DeskBookingPage.model_validate(page)
