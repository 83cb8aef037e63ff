from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from portico.api.common.dependencies import CurrentActor, Database
from portico.api.common.photos import PhotoId, PhotoResponse
from portico.schemas.bookings.availability import AvailabilityResponse
from portico.schemas.bookings.rooms import RoomPage
from portico.schemas.common.fields import DateInput
from portico.services.bookings import availability, rooms
from portico.services.common.photos import PhotoSize

router = APIRouter(tags=["Rooms"])

RoomId = Annotated[UUID, Path(alias="roomId")]


@router.get("/rooms")
async def list_rooms(db: Database, _actor: CurrentActor) -> RoomPage:
    return await rooms.list_active_rooms(db)


@router.get("/rooms/{roomId}/photos/{photoId}", response_class=PhotoResponse)
async def get_room_photo(
    room_id: RoomId, photo_id: PhotoId, db: Database, _actor: CurrentActor, size: PhotoSize = "full"
) -> PhotoResponse:
    return PhotoResponse(await rooms.get_room_photo(db, room_id=room_id, photo_id=photo_id, size=size))


@router.get("/availability")
async def get_availability(date: DateInput, db: Database, actor: CurrentActor) -> AvailabilityResponse:
    return await availability.get_availability(db, actor=actor, day=date)
