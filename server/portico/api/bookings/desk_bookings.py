from typing import Annotated
from uuid import UUID

from fastapi import Path

from portico.api.bookings.bookings import BookingId
from portico.api.common.dependencies import CurrentActor, Cursor, Database, MemberId
from portico.api.common.desk_routers import create_desk_router
from portico.api.common.idempotency import Idempotency
from portico.schemas.bookings.bookings import (
    BookingPage,
    BookingPeriod,
    BookingPreview,
    BookingPreviewRequest,
    BookingResponse,
    CancellationScope,
    CountedBookingPage,
    DeskBookingRequest,
    DeskBookingResponse,
    FollowingBookings,
    MovePreview,
    MoveRequest,
    RoomBlockPreview,
    RoomBlockRangeRequest,
    RoomBlockRequest,
    RoomBoard,
    RoomRangeRequest,
    UnblockScope,
)
from portico.schemas.common.fields import DateInput
from portico.services.bookings import (
    booking_previews,
    booking_queries,
    desk_bookings,
    room_blocks,
    room_board,
)

router = create_desk_router(permission=None)

RoomBlockId = Annotated[UUID, Path(alias="blockId")]


@router.get("/bookings")
async def list_desk_bookings(date: DateInput, db: Database, actor: CurrentActor) -> RoomBoard:
    return await room_board.get_room_board(db, actor=actor, day=date)


@router.get("/bookings/{bookingId}")
async def get_member_booking(booking_id: BookingId, db: Database) -> DeskBookingResponse:
    return await booking_queries.get_confirmed_booking(db, booking_id=booking_id)


@router.post("/bookings/{bookingId}/move/preview")
async def preview_member_booking_move(
    booking_id: BookingId, body: RoomRangeRequest, db: Database, actor: CurrentActor
) -> MovePreview:
    booking = await booking_queries.get_confirmed_booking(db, booking_id=booking_id)
    return await booking_previews.preview_move(db, actor=actor, booking=booking, request=body)


@router.post("/bookings/{bookingId}/move")
async def move_member_booking(
    booking_id: BookingId, body: MoveRequest, db: Database, actor: CurrentActor
) -> BookingResponse:
    return await desk_bookings.move_for_member(db, actor=actor, booking_id=booking_id, request=body)


@router.get("/bookings/{bookingId}/following")
async def get_member_following_bookings(
    booking_id: BookingId, db: Database, actor: CurrentActor
) -> FollowingBookings:
    return await booking_queries.get_following_bookings(db, actor=actor, booking_id=booking_id)


@router.post("/bookings/{bookingId}/end")
async def end_member_booking(booking_id: BookingId, db: Database, actor: CurrentActor) -> BookingResponse:
    return await desk_bookings.end_for_member(db, actor=actor, booking_id=booking_id)


@router.post("/bookings/{bookingId}/cancel")
async def cancel_member_booking(
    booking_id: BookingId, db: Database, actor: CurrentActor, scope: CancellationScope = "single"
) -> BookingResponse:
    return await desk_bookings.cancel_for_member(db, actor=actor, booking_id=booking_id, scope=scope)


@router.get("/members/{memberId}/bookings")
async def list_member_bookings(
    member_id: MemberId,
    db: Database,
    actor: CurrentActor,
    period: BookingPeriod = "upcoming",
    cursor: Cursor = None,
) -> CountedBookingPage:
    return await booking_queries.list_member_bookings(
        db, actor=actor, member_id=member_id, period=period, cursor=cursor
    )


@router.post("/members/{memberId}/bookings/preview")
async def preview_member_booking(
    member_id: MemberId, body: BookingPreviewRequest, db: Database, actor: CurrentActor
) -> BookingPreview:
    return await booking_previews.preview_booking(db, actor=actor, member_id=member_id, request=body)


@router.post("/bookings", status_code=201)
async def create_member_booking(
    body: DeskBookingRequest, db: Database, actor: CurrentActor, idempotency: Idempotency
) -> BookingResponse:
    booking = await desk_bookings.book_for_member(db, actor=actor, request=body)
    return idempotency.store_response(booking, subject_member_id=booking.member_id)


@router.post("/room-blocks/preview")
async def preview_room_blocks(
    body: RoomBlockRangeRequest, db: Database, actor: CurrentActor
) -> RoomBlockPreview:
    return await room_blocks.preview_room_blocks(db, actor=actor, request=body)


@router.post("/room-blocks", status_code=201)
async def create_room_blocks(
    body: RoomBlockRequest, db: Database, actor: CurrentActor, idempotency: Idempotency
) -> BookingPage:
    return idempotency.store_response(await room_blocks.create_room_blocks(db, actor=actor, request=body))


@router.delete("/room-blocks/{blockId}", status_code=204)
async def delete_room_block(
    block_id: RoomBlockId, db: Database, actor: CurrentActor, scope: UnblockScope = "single"
) -> None:
    await room_blocks.delete_room_block(db, actor=actor, block_id=block_id, scope=scope)
