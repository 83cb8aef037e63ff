from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.errors import NotFoundError
from portico.core.pagination import fetch_counted_page
from portico.core.prebuilt import Bindable
from portico.models.booking import IS_CONFIRMED, IS_ROOM_BLOCK, Booking
from portico.models.member import Member
from portico.models.room import Room
from portico.schemas.bookings.bookings import (
    BookingPeriod,
    BookingResponse,
    CancellationScope,
    CountedBookingPage,
    DeskBookingResponse,
    FollowingBookings,
)
from portico.services.bookings.rooms import ROOM_SUMMARY
from portico.services.bookings.slots import MAX_DURATION
from portico.services.common import records
from portico.services.common.actor import Actor
from portico.services.common.members import MEMBER_SUMMARY

SORT_KEY = (Booking.start, Booking.id)
SELECT_BOOKINGS = select(Booking.__table__, ROOM_SUMMARY).join_from(Booking, Room)
SELECT_BOOKING = SELECT_BOOKINGS.where(Booking.id == bindparam("booking_id"))
SELECT_DESK_BOOKINGS = SELECT_BOOKINGS.add_columns(MEMBER_SUMMARY).join_from(Booking, Member)


def match_upcoming(now: Bindable[datetime]) -> ColumnElement[bool]:
    """Match the bookings that have not ended. The bound on `start` lets the index skip the history."""
    return IS_CONFIRMED & (Booking.end > now) & (Booking.start > now - MAX_DURATION)


def match_scope(booking: Booking, scope: CancellationScope) -> ColumnElement[bool]:
    if scope == "following" and booking.series_id:
        return (Booking.series_id == booking.series_id) & (Booking.start >= booking.start)
    return Booking.id == booking.id


async def get_booking(db: AsyncSession, *, booking_id: UUID) -> BookingResponse:
    result = await db.execute(SELECT_BOOKING, {"booking_id": booking_id})
    return BookingResponse.model_validate(result.one())


async def find_first_booking(db: AsyncSession, condition: ColumnElement[bool]) -> BookingResponse | None:
    row = (await db.execute(SELECT_BOOKINGS.where(condition).order_by(Booking.start).limit(1))).first()
    return BookingResponse.model_validate(row) if row else None


async def get_own_confirmed_booking(db: AsyncSession, *, actor: Actor, booking_id: UUID) -> BookingResponse:
    is_own = Booking.member_id == actor.member.id
    booking = await find_first_booking(db, (Booking.id == booking_id) & is_own & IS_CONFIRMED)
    if booking is None:
        raise NotFoundError(
            f"booking_id={booking_id} is not a confirmed booking of member_id={actor.member.id}"
        )
    return booking


async def get_confirmed_booking(db: AsyncSession, *, booking_id: UUID) -> DeskBookingResponse:
    row = (await db.execute(SELECT_DESK_BOOKINGS.where(Booking.id == booking_id, IS_CONFIRMED))).first()
    if row is None:
        raise NotFoundError(f"booking_id={booking_id} is not a confirmed booking")
    return DeskBookingResponse.model_validate(row)


async def get_own_following_bookings(
    db: AsyncSession, *, actor: Actor, booking_id: UUID
) -> FollowingBookings:
    await records.get_own_record(db, Booking, booking_id, actor=actor)
    return await get_following_bookings(db, actor=actor, booking_id=booking_id)


async def get_following_bookings(db: AsyncSession, *, actor: Actor, booking_id: UUID) -> FollowingBookings:
    booking = await records.get_record(db, Booking, booking_id)
    statement = (
        select(Booking.start, Booking.hours)
        .where(Booking.member_id == booking.member_id, IS_CONFIRMED, match_scope(booking, "following"))
        .order_by(Booking.start)
    )
    rows = (await db.execute(statement)).all()
    return FollowingBookings(
        dates=[actor.center.get_date(row.start) for row in rows], hours=sum(row.hours for row in rows)
    )


async def list_member_bookings(
    db: AsyncSession, *, actor: Actor, member_id: UUID, period: BookingPeriod, cursor: str | None
) -> CountedBookingPage:
    """List upcoming bookings soonest first, or past ones latest first and then cancelled future ones."""
    is_past = period == "past"
    is_in_period = ~IS_ROOM_BLOCK & ~match_upcoming(actor.now) if is_past else match_upcoming(actor.now)
    statement = SELECT_BOOKINGS.where(Booking.member_id == member_id, is_in_period)
    sort_key = (Booking.start <= actor.now, *SORT_KEY) if is_past else SORT_KEY
    page = await fetch_counted_page(db, statement, sort_key=sort_key, cursor=cursor, descending=is_past)
    return CountedBookingPage.model_validate(page)
