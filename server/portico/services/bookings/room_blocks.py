"""Time in which staff take a room out of use. A block has no usage entry."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import select, true
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.core.contract import ErrorCode
from portico.core.errors import ConflictError, NotFoundError, RuleError
from portico.core.pagination import AnyRow
from portico.models.booking import IS_ROOM_BLOCK, Booking, BookingStatus, match_overlap
from portico.models.room import Room
from portico.schemas.bookings.bookings import (
    BookingPage,
    RoomBlockPreview,
    RoomBlockRangeRequest,
    RoomBlockRequest,
    UnblockScope,
)
from portico.services.audit import audit_log
from portico.services.bookings import rooms, slots
from portico.services.bookings.booking_queries import SELECT_DESK_BOOKINGS, SORT_KEY
from portico.services.common import locks
from portico.services.common.actor import Actor

MAX_LISTED_CONFLICT_COUNT = 10


class RoomBlockConflictError(ConflictError):
    code = ErrorCode.ROOM_BLOCK_CONFLICT


class RoomBlockOrderError(RuleError):
    code = ErrorCode.ROOM_BLOCK_ORDER


@dataclass(frozen=True)
class Overlaps:
    """Rows of SELECT_DESK_BOOKINGS in a block's range, earliest first."""

    # Each ends before the block does, and delays the block's start in its room.
    running_bookings: list[AnyRow]
    conflicts: list[AnyRow]


async def preview_room_blocks(
    db: AsyncSession, *, actor: Actor, request: RoomBlockRangeRequest
) -> RoomBlockPreview:
    start, end = resolve_range(request, actor=actor)
    overlaps = await fetch_overlaps(db, actor=actor, room_id=request.room_id, start=start, end=end)
    return RoomBlockPreview(
        conflicts=overlaps.conflicts[:MAX_LISTED_CONFLICT_COUNT],
        conflict_count=len(overlaps.conflicts),
        running_bookings=overlaps.running_bookings,
    )


async def create_room_blocks(db: AsyncSession, *, actor: Actor, request: RoomBlockRequest) -> BookingPage:
    """Create one block per room, or none if any of the rooms has a conflict."""
    start, end = resolve_range(request, actor=actor)
    await locks.lock_member(db, member_id=actor.member.id)
    await locks.lock_room_set(db)
    locked_rooms = (
        [await locks.lock_room(db, room_id=request.room_id)]
        if request.room_id
        else await locks.lock_rooms(db, true())
    )
    overlaps = await fetch_overlaps(db, actor=actor, room_id=request.room_id, start=start, end=end)
    if overlaps.conflicts:
        raise build_conflict_error(overlaps.conflicts, actor=actor)
    starts_by_room_id = {booking.room_id: booking.end for booking in overlaps.running_bookings}
    series_id = None if request.room_id else uuid4()
    blocks = [
        Booking(
            room=room,
            member_id=actor.member.id,
            title=request.reason,
            start=starts_by_room_id.get(room.id, start),
            end=end,
            status=BookingStatus.BLOCKED,
            hours=Decimal(0),
            series_id=series_id,
        )
        for room in locked_rooms
    ]
    db.add_all(blocks)
    await db.flush()
    for block in blocks:
        await audit_log.add_event(
            db, actor, AuditAction.ROOM_BLOCKED, block, room_name=block.room.name, reason=block.title
        )
    rooms.publish_room_change(db)
    return BookingPage(items=blocks)


async def fetch_overlaps(
    db: AsyncSession, *, actor: Actor, room_id: UUID | None, start: datetime, end: datetime
) -> Overlaps:
    statement = SELECT_DESK_BOOKINGS.where(match_overlap(start, end)).order_by(*SORT_KEY)
    if room_id:
        statement = statement.where(Booking.room_id == room_id)
    overlaps = Overlaps(running_bookings=[], conflicts=[])
    for row in await db.execute(statement):
        if row.status == BookingStatus.CONFIRMED and row.start <= actor.now and row.end < end:
            overlaps.running_bookings.append(row)
        else:
            overlaps.conflicts.append(row)
    return overlaps


def build_conflict_error(conflicts: list[AnyRow], *, actor: Actor) -> RoomBlockConflictError:
    descriptions = [
        f"booking_id={row.id} ({row.title}, {row.member.name}, {row.room.name}, "
        f"{row.start.astimezone(actor.center.zone):%Y-%m-%d %H:%M})"
        for row in conflicts[:MAX_LISTED_CONFLICT_COUNT]
    ]
    return RoomBlockConflictError(
        f"the range overlaps {len(conflicts)} bookings or blocks: {'; '.join(descriptions)}"
    )


def resolve_range(request: RoomBlockRangeRequest, *, actor: Actor) -> tuple[datetime, datetime]:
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


async def delete_room_block(db: AsyncSession, *, actor: Actor, block_id: UUID, scope: UnblockScope) -> None:
    await locks.lock_room_set(db)
    block = await db.scalar(select(Booking).where(Booking.id == block_id, IS_ROOM_BLOCK))
    if block is None:
        raise NotFoundError(f"block_id={block_id} does not exist")
    is_in_scope = Booking.id == block_id
    if scope == "all" and block.series_id:
        # The range is implied by `series_id`, but served by the index.
        is_in_scope = (Booking.series_id == block.series_id) & match_overlap(block.start, block.end)
    for row in (await db.execute(select(Booking, Room.name).join(Room).where(is_in_scope))).all():
        await db.delete(row.Booking)
        await audit_log.add_event(db, actor, AuditAction.ROOM_UNBLOCKED, row.Booking, room_name=row.name)
    rooms.publish_room_change(db)
