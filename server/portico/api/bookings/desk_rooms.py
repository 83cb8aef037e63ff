from portico.api.bookings.rooms import RoomId
from portico.api.common.dependencies import CurrentActor, CurrentRuntime, Database, DetachedActor
from portico.api.common.desk_routers import create_desk_router, create_desk_upload_router
from portico.api.common.idempotency import Idempotency
from portico.api.common.photos import PhotoFile
from portico.schemas.bookings.rooms import RoomPage, RoomRequest, RoomResponse
from portico.services.bookings import rooms
from portico.services.common import photos

router = create_desk_router("/rooms", permission=None)
upload_router = create_desk_upload_router("/rooms", permission=None)


@router.get("")
async def list_desk_rooms(db: Database) -> RoomPage:
    return await rooms.list_rooms(db)


@router.post("", status_code=201)
async def create_room(
    body: RoomRequest, db: Database, actor: CurrentActor, idempotency: Idempotency
) -> RoomResponse:
    return idempotency.store_response(await rooms.create_room(db, actor=actor, request=body))


@router.put("/{roomId}")
async def update_room(room_id: RoomId, body: RoomRequest, db: Database, actor: CurrentActor) -> RoomResponse:
    return await rooms.update_room(db, actor=actor, room_id=room_id, request=body)


@router.delete("/{roomId}", status_code=204)
async def delete_room(room_id: RoomId, db: Database, actor: CurrentActor) -> None:
    await rooms.delete_room(db, actor=actor, room_id=room_id)


@upload_router.put("/{roomId}/photo")
async def set_room_photo(
    room_id: RoomId, file: PhotoFile, actor: DetachedActor, runtime: CurrentRuntime
) -> RoomResponse:
    renditions = await photos.decode_photo(file)
    async with runtime.begin_transaction() as db:
        return await rooms.set_room_photo(db, actor=actor, room_id=room_id, renditions=renditions)


@router.delete("/{roomId}/photo", status_code=204)
async def delete_room_photo(room_id: RoomId, db: Database, actor: CurrentActor) -> None:
    await rooms.set_room_photo(db, actor=actor, room_id=room_id, renditions=None)
