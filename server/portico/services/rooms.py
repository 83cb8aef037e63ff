from typing import Any
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from portico.core.errors import NotFoundError
from portico.models.room import Room
from portico.schemas.rooms import RoomPage
from portico.services import photos

# Selects a nested `room` that validates as RoomSummary.
ROOM_SUMMARY: Bundle[Any] = Bundle("room", Room.id, Room.name, Room.photo_id)


async def list_active_rooms(db: AsyncSession) -> RoomPage:
    rows = await db.execute(select(Room.__table__).where(Room.active).order_by(Room.name, Room.id))
    return RoomPage(items=rows.all())


async def lock_room(db: AsyncSession, *, room_id: UUID) -> Room:
    """Take FOR NO KEY UPDATE; without it, concurrent bookings deadlock on the exclusion constraint."""
    room = await db.get(Room, room_id, with_for_update={"key_share": True})
    if room is None:
        raise NotFoundError(f"room_id={room_id} does not exist")
    return room


async def get_room_photo(db: AsyncSession, *, room_id: UUID, photo_id: UUID, size: photos.PhotoSize) -> bytes:
    access_rule = exists().where(Room.id == room_id, Room.photo_id == photo_id)
    return await photos.get_photo_content(db, photo_id=photo_id, size=size, access_rule=access_rule)
