from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from portico.core.errors import ConflictError, NotFoundError
from portico.models.booking import IS_BLOCK, Booking, match_confirmed_overlap, match_overlap
from portico.models.room import Room
from portico.schemas.bookings.rooms import RoomPage, RoomRequest
from portico.services.common import events, photos

# Selects a nested `room` that validates as RoomSummary.
ROOM_SUMMARY: Bundle[Any] = Bundle("room", Room.id, Room.name, Room.photo_id)
SELECT_ROOMS = select(Room.__table__).where(~Room.deleted).order_by(Room.name, Room.id)
# FOR NO KEY UPDATE; without it, concurrent bookings deadlock on the exclusion constraint.
LOCK_ROOMS = select(Room).where(~Room.deleted).order_by(Room.id).with_for_update(key_share=True)
LOCK_ROOM_PAIR = LOCK_ROOMS.where(
    (Room.id == bindparam("room_id")) | (Room.id == bindparam("previous_room_id"))
)


class RoomInactiveError(ConflictError):
    code = "room_inactive"


class RoomHasBookingsError(ConflictError):
    code = "room_has_bookings"


async def list_rooms(db: AsyncSession) -> RoomPage:
    return RoomPage(items=(await db.execute(SELECT_ROOMS)).all())


async def list_active_rooms(db: AsyncSession) -> RoomPage:
    return RoomPage(items=(await db.execute(SELECT_ROOMS.where(Room.active))).all())


async def lock_active_rooms(db: AsyncSession) -> Sequence[Room]:
    return (await db.scalars(LOCK_ROOMS.where(Room.active))).all()


async def lock_room(db: AsyncSession, *, room_id: UUID, previous_room_id: UUID | None = None) -> Room:
    """`previous_room_id`, the room that a moved booking leaves, is locked in the same statement."""
    for room in await db.scalars(LOCK_ROOM_PAIR, {"room_id": room_id, "previous_room_id": previous_room_id}):
        if room.id == room_id:
            return room
    raise NotFoundError(f"room_id={room_id} does not exist")


async def lock_bookable_room(
    db: AsyncSession, *, room_id: UUID, previous_room_id: UUID | None = None
) -> Room:
    room = await lock_room(db, room_id=room_id, previous_room_id=previous_room_id)
    if not room.active:
        raise RoomInactiveError(f"room_id={room.id} is inactive")
    return room


async def create_room(db: AsyncSession, *, request: RoomRequest) -> Room:
    room = Room(**dict(request))
    db.add(room)
    await db.flush()
    publish_room_change(db)
    return room


async def update_room(db: AsyncSession, *, room_id: UUID, request: RoomRequest) -> Room:
    room = await lock_room(db, room_id=room_id)
    room.name = request.name
    room.capacity = request.capacity
    room.amenities = request.amenities
    room.active = request.active
    publish_room_change(db)
    return room


async def delete_room(db: AsyncSession, *, room_id: UUID, now: datetime) -> None:
    """Keep the row, since past bookings show its name. A running booking counts as a future one."""
    room = await lock_room(db, room_id=room_id)
    is_in_room = Booking.room_id == room_id
    if await db.scalar(select(exists().where(is_in_room, match_confirmed_overlap(now, None)))):
        raise RoomHasBookingsError(f"room_id={room_id} has bookings that end after {now.isoformat()}")
    await db.execute(delete(Booking).where(is_in_room, IS_BLOCK, match_overlap(now, None)))
    room.deleted = True
    await replace_photo(db, room=room, photo_id=None)


async def set_room_photo(db: AsyncSession, *, room_id: UUID, content: bytes | None) -> Room:
    """Replace the photo, or remove it if `content` is None."""
    # Decoded before the lock is taken, so that bookings do not wait for it.
    photo_id = None if content is None else await photos.create_photo(db, content=content)
    room = await lock_room(db, room_id=room_id)
    await replace_photo(db, room=room, photo_id=photo_id)
    return room


async def replace_photo(db: AsyncSession, *, room: Room, photo_id: UUID | None) -> None:
    previous_photo_id, room.photo_id = room.photo_id, photo_id
    await photos.delete_photo(db, photo_id=previous_photo_id)
    publish_room_change(db)


async def get_room_photo(db: AsyncSession, *, room_id: UUID, photo_id: UUID, size: photos.PhotoSize) -> bytes:
    access_rule = exists().where(Room.id == room_id, Room.photo_id == photo_id)
    return await photos.get_photo_content(db, photo_id=photo_id, size=size, access_rule=access_rule)


def publish_room_change(db: AsyncSession) -> None:
    events.publish_event(db, "room:changed", {}, channels=[events.CENTER_CHANNEL])
