"""Time in which staff take a room out of use. A block has no usage entry."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ErrorCode
from portico.core.database import translate_violation
from portico.core.errors import ConflictError, NotFoundError, RuleError
from portico.models.booking import IS_ROOM_BLOCK, NO_OVERLAP_CONSTRAINT, Booking, BookingStatus, match_overlap
from portico.models.room import Room
from portico.schemas.bookings.bookings import BookingPage, RoomBlockRequest, UnblockScope
from portico.services.bookings import rooms, slots
from portico.services.common import locks
from portico.services.common.actor import Actor


class RoomBlockConflictError(ConflictError):
    code = ErrorCode.ROOM_BLOCK_CONFLICT


class RoomBlockOrderError(RuleError):
    code = ErrorCode.ROOM_BLOCK_ORDER


async def create_room_blocks(db: AsyncSession, *, actor: Actor, request: RoomBlockRequest) -> BookingPage:
    """Create one block per room, or none if any of the rooms is booked or blocked in the range."""
    start, end = resolve_range(request, actor=actor)
    await locks.lock_member(db, member_id=actor.member.id)
    locked_rooms = (
        [await locks.lock_room(db, room_id=request.room_id)]
        if request.room_id
        else await locks.lock_rooms(db, Room.active)
    )
    series_id = uuid4() if len(locked_rooms) > 1 else None
    blocks = [
        Booking(
            room=room,
            member_id=actor.member.id,
            title=request.reason,
            start=start,
            end=end,
            status=BookingStatus.BLOCKED,
            hours=Decimal(0),
            series_id=series_id,
        )
        for room in locked_rooms
    ]
    db.add_all(blocks)
    conflict = RoomBlockConflictError(f"a room is booked or blocked between start={start} and end={end}")
    with translate_violation(NO_OVERLAP_CONSTRAINT, conflict):
        await db.flush()
    rooms.publish_room_change(db)
    return BookingPage(items=blocks)


def resolve_range(request: RoomBlockRequest, *, actor: Actor) -> tuple[datetime, datetime]:
    """Move a past start to the current slot's start, so that finished bookings do not conflict."""
    zone = actor.center.zone
    start = datetime.combine(request.start_date, request.start_time or slots.OPENING_TIME, zone)
    end = datetime.combine(request.end_date, request.end_time or slots.CLOSING_TIME, zone)
    slots.check_alignment(start, end, zone=zone)
    if end <= start:
        raise RoomBlockOrderError(f"end={end.isoformat()} must be after start={start.isoformat()}")
    if end <= actor.now:
        raise slots.BookingInPastError(f"end={end.isoformat()} must be after {actor.now.isoformat()}")
    if not all(slots.OPENING_TIME <= instant.time() <= slots.CLOSING_TIME for instant in (start, end)):
        raise slots.BookingOutsideHoursError(f"{slots.format_range(start, end)} must be within opening hours")
    return max(start, slots.get_slot_start(actor.now, zone)), end


async def delete_room_block(db: AsyncSession, *, block_id: UUID, scope: UnblockScope) -> None:
    block = await db.scalar(select(Booking).where(Booking.id == block_id, IS_ROOM_BLOCK))
    if block is None:
        raise NotFoundError(f"block_id={block_id} does not exist")
    is_in_scope = Booking.id == block_id
    if scope == "all" and block.series_id:
        # The range is implied by `series_id`, but served by the index.
        is_in_scope = (Booking.series_id == block.series_id) & match_overlap(block.start, block.end)
    await db.execute(delete(Booking).where(is_in_scope))
    rooms.publish_room_change(db)
