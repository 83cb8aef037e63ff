from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.pagination import fetch_page
from portico.models.booking import IS_CONFIRMED, Booking
from portico.models.room import Room
from portico.schemas.bookings import BookingPage, BookingPeriod, BookingResponse
from portico.services.actor import Actor
from portico.services.rooms import ROOM_SUMMARY
from portico.services.slots import MAX_DURATION

SELECT_BOOKINGS = select(Booking.__table__, ROOM_SUMMARY).join_from(Booking, Room)


def match_upcoming(actor: Actor) -> ColumnElement[bool]:
    """A running booking counts as upcoming. The bound on `start` lets the index skip the history."""
    return IS_CONFIRMED & (Booking.end > actor.now) & (Booking.start > actor.now - MAX_DURATION)


async def get_booking(db: AsyncSession, *, booking_id: UUID) -> BookingResponse:
    result = await db.execute(SELECT_BOOKINGS.where(Booking.id == booking_id))
    return BookingResponse.model_validate(result.one())


async def find_first_booking(db: AsyncSession, condition: ColumnElement[bool]) -> BookingResponse | None:
    row = (await db.execute(SELECT_BOOKINGS.where(condition).order_by(Booking.start).limit(1))).first()
    return BookingResponse.model_validate(row) if row else None


async def find_next_booking(db: AsyncSession, *, actor: Actor) -> BookingResponse | None:
    return await find_first_booking(db, (Booking.member_id == actor.member.id) & match_upcoming(actor))


async def list_own_bookings(
    db: AsyncSession, *, actor: Actor, period: BookingPeriod, cursor: str | None
) -> BookingPage:
    """Upcoming bookings come soonest first; past and cancelled ones, latest first."""
    is_past = period == "past"
    statement = SELECT_BOOKINGS.where(
        Booking.member_id == actor.member.id, ~match_upcoming(actor) if is_past else match_upcoming(actor)
    )
    page = await fetch_page(
        db, statement, sort_key=[Booking.start, Booking.id], cursor=cursor, descending=is_past
    )
    return BookingPage.model_validate(page)
