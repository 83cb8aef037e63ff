"""Row locks for creating and changing bookings.

A transaction locks the member, then bookings, then rooms, each in id order, and writes only afterwards.
A writer that waits on the exclusion constraint thus waits on a transaction that needs no further lock.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from portico.core.errors import NotFoundError
from portico.models.booking import IS_BLOCK, IS_CONFIRMED, Booking
from portico.models.member import Member
from portico.schemas.bookings.bookings import CancellationScope
from portico.services.common.members import MemberNotFoundError

FirstBooking = aliased(Booking)
LOCK_ACTIVE_MEMBER = (
    select(Member).where(Member.id == bindparam("member_id"), Member.active).with_for_update(read=True)
)


async def lock_active_member(db: AsyncSession, *, member_id: UUID) -> Member:
    """Take FOR SHARE, so that a concurrent deactivation or deletion waits, then cancels the new booking."""
    member = await db.scalar(LOCK_ACTIVE_MEMBER, {"member_id": member_id})
    if member is None:
        raise MemberNotFoundError(f"member_id={member_id} is not an active member")
    return member


async def lock_owner(db: AsyncSession, *, booking_id: UUID, member_id: UUID | None) -> Member:
    """Take FOR KEY SHARE on the booking's member, who must be `member_id` unless that is None."""
    statement = select(Member).join(Booking).where(Booking.id == booking_id, ~IS_BLOCK)
    owner = await db.scalar(statement.with_for_update(read=True, key_share=True, of=Member))
    if owner is None or member_id not in (None, owner.id):
        raise NotFoundError(f"booking_id={booking_id} does not exist")
    return owner


async def lock_confirmed_bookings(db: AsyncSession, condition: ColumnElement[bool]) -> Sequence[Booking]:
    """Take FOR NO KEY UPDATE."""
    statement = select(Booking).where(IS_CONFIRMED, condition).order_by(Booking.id)
    return (await db.scalars(statement.with_for_update(key_share=True, of=Booking))).all()


def match_scope(booking_id: UUID, scope: CancellationScope) -> ColumnElement[bool]:
    if scope == "single":
        return Booking.id == booking_id
    return (
        (FirstBooking.id == booking_id)
        & (Booking.member_id == FirstBooking.member_id)
        & (Booking.start >= FirstBooking.start)
        & ((Booking.id == booking_id) | (Booking.series_id == FirstBooking.series_id))
    )
