from fastapi import APIRouter

from portico.api.bookings.rooms import RoomId
from portico.api.common.dependencies import CurrentActor, Database
from portico.api.common.idempotency import Idempotency
from portico.api.common.photos import MAX_PHOTO_BYTES, PhotoUpload
from portico.schemas.bookings.rooms import RoomPage, RoomRequest, RoomResponse
from portico.services.bookings import rooms

router = APIRouter(prefix="/rooms")


@router.get("")
async def list_desk_rooms(db: Database) -> RoomPage:
    return await rooms.list_rooms(db)


@router.post("", status_code=201)
async def create_room(body: RoomRequest, db: Database, idempotency: Idempotency) -> RoomResponse:
    return idempotency.store_response(RoomResponse.model_validate(await rooms.create_room(db, request=body)))


@router.put("/{roomId}")
async def update_room(room_id: RoomId, body: RoomRequest, db: Database) -> RoomResponse:
    return RoomResponse.model_validate(await rooms.update_room(db, room_id=room_id, request=body))


@router.delete("/{roomId}", status_code=204)
async def delete_room(room_id: RoomId, db: Database, actor: CurrentActor) -> None:
    await rooms.delete_room(db, room_id=room_id, now=actor.now)


@router.put("/{roomId}/photo", max_body_size=MAX_PHOTO_BYTES)
async def set_room_photo(room_id: RoomId, file: PhotoUpload, db: Database) -> RoomResponse:
    return RoomResponse.model_validate(await rooms.set_room_photo(db, room_id=room_id, content=file))


@router.delete("/{roomId}/photo", status_code=204)
async def delete_room_photo(room_id: RoomId, db: Database) -> None:
    await rooms.set_room_photo(db, room_id=room_id, content=None)
