from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from portico.core.audit_actions import AuditAction
from portico.core.contract import ChangeEvent, ErrorCode
from portico.core.errors import ConflictError
from portico.core.images import Renditions
from portico.models.booking import IS_CONFIRMED, IS_ROOM_BLOCK, Booking, match_overlap
from portico.models.member import Permission
from portico.models.room import DEFAULT_HOURS_MULTIPLIER, Room
from portico.schemas.bookings.rooms import RoomPage, RoomRequest, RoomResponse
from portico.services.audit import audit_log
from portico.services.common import events, locks, photos, records
from portico.services.common.actor import Actor
from portico.services.common.versions import advance_version

# Selects a nested `room` that validates as RoomSummary.
ROOM_SUMMARY: Bundle[Any] = Bundle("room", Room.id, Room.name, Room.photo_id)
SELECT_ROOMS = select(Room.__table__).where(~Room.deleted).order_by(Room.name, Room.id)


class RoomHasBookingsError(ConflictError):
    code = ErrorCode.ROOM_HAS_BOOKINGS


async def list_rooms(db: AsyncSession) -> RoomPage:
    return RoomPage(items=(await db.execute(SELECT_ROOMS)).all())


async def list_active_rooms(db: AsyncSession) -> RoomPage:
    return RoomPage(items=(await db.execute(SELECT_ROOMS.where(Room.active))).all())


async def get_hours_multiplier(db: AsyncSession, *, room_id: UUID) -> Decimal:
    hours_multiplier = await db.scalar(select(Room.hours_multiplier).where(Room.id == room_id, ~Room.deleted))
    if hours_multiplier is None:
        raise records.build_not_found_error(Room, room_id)
    return hours_multiplier


def apply_request(room: Room, request: RoomRequest, *, actor: Actor) -> None:
    values = request.model_dump()
    if values.get("hours_multiplier", room.hours_multiplier) != room.hours_multiplier:
        actor.require_permission(Permission.BILLING)
    for field_name, value in values.items():
        setattr(room, field_name, value)


async def create_room(db: AsyncSession, *, actor: Actor, request: RoomRequest) -> RoomResponse:
    await locks.lock_room_set(db)
    room = Room(hours_multiplier=DEFAULT_HOURS_MULTIPLIER)
    apply_request(room, request, actor=actor)
    db.add(room)
    await db.flush()
    await copy_all_rooms_blocks(db, actor=actor, room=room)
    await audit_log.add_event(db, actor, AuditAction.ROOM_CREATED, room)
    publish_room_change(db)
    return RoomResponse.model_validate(room)


async def copy_all_rooms_blocks(db: AsyncSession, *, actor: Actor, room: Room) -> None:
    """Add the new `room` to each all-rooms block that has not ended, from that block's earliest start."""
    shared_columns = (
        Booking.series_id,
        Booking.member_id,
        Booking.title,
        Booking.end,
        Booking.status,
        Booking.hours,
    )
    statement = (
        select(*shared_columns, func.min(Booking.start).label("start"))
        .where(IS_ROOM_BLOCK, Booking.series_id.is_not(None), match_overlap(actor.now, None))
        .group_by(*shared_columns)
    )
    db.add_all([Booking(room=room, **block._asdict()) for block in await db.execute(statement)])


async def update_room(db: AsyncSession, *, actor: Actor, room_id: UUID, request: RoomRequest) -> RoomResponse:
    room = await locks.lock_room(db, room_id=room_id)
    advance_version(room, request)
    old_values = audit_log.read_values(room)
    apply_request(room, request, actor=actor)
    await audit_log.add_event(db, actor, AuditAction.ROOM_UPDATED, room, old_values=old_values)
    publish_room_change(db)
    return RoomResponse.model_validate(room)


async def delete_room(db: AsyncSession, *, actor: Actor, room_id: UUID) -> None:
    """Keep the row, since past bookings show its name."""
    room = await locks.lock_room(db, room_id=room_id)
    is_upcoming = (Booking.room_id == room_id) & match_overlap(actor.now, None)
    if await db.scalar(select(exists().where(IS_CONFIRMED, is_upcoming))):
        raise RoomHasBookingsError(f"room_id={room_id} has bookings that end after {actor.now.isoformat()}")
    await db.execute(delete(Booking).where(IS_ROOM_BLOCK, is_upcoming))
    room.deleted = True
    await photos.replace_photo(db, owner=room, renditions=None)
    await audit_log.add_event(db, actor, AuditAction.ROOM_DELETED, room)
    publish_room_change(db)


async def set_room_photo(
    db: AsyncSession, *, actor: Actor, room_id: UUID, renditions: Renditions | None
) -> RoomResponse:
    room = await locks.lock_room(db, room_id=room_id)
    await photos.replace_photo(db, owner=room, renditions=renditions)
    action = AuditAction.ROOM_PHOTO_CHANGED if renditions else AuditAction.ROOM_PHOTO_REMOVED
    await audit_log.add_event(db, actor, action, room)
    publish_room_change(db)
    return RoomResponse.model_validate(room)


async def get_room_photo(db: AsyncSession, *, room_id: UUID, photo_id: UUID, size: photos.PhotoSize) -> bytes:
    access_rule = exists().where(Room.id == room_id, Room.photo_id == photo_id)
    return await photos.get_photo_content(db, photo_id=photo_id, size=size, access_rule=access_rule)


def publish_room_change(db: AsyncSession) -> None:
    events.publish_event(db, ChangeEvent.ROOM, channels=[events.CENTER_CHANNEL])
