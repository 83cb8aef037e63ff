from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response

from portico.api.common.dependencies import CurrentActor, Cursor, Database
from portico.api.common.idempotency import Idempotency
from portico.schemas.bookings.bookings import (
    BookingPage,
    BookingPeriod,
    BookingPreview,
    BookingPreviewRequest,
    BookingRequest,
    BookingResponse,
    CancellationScope,
    CountedBookingPage,
    FollowingBookings,
    MovePreview,
    MoveRequest,
    RoomRangeRequest,
    SeriesPreview,
    SeriesRangeRequest,
    SeriesRequest,
)
from portico.services.bookings import (
    booking_calendar,
    booking_changes,
    booking_moves,
    booking_previews,
    booking_queries,
)

router = APIRouter(prefix="/bookings", tags=["Bookings"])

BookingId = Annotated[UUID, Path(alias="bookingId")]


class CalendarResponse(Response):
    media_type = "text/calendar"


@router.get("")
async def list_bookings(
    db: Database, actor: CurrentActor, period: BookingPeriod = "upcoming", cursor: Cursor = None
) -> CountedBookingPage:
    return await booking_queries.list_member_bookings(
        db, actor=actor, member_id=actor.member.id, period=period, cursor=cursor
    )


@router.post("/preview")
async def preview_booking(body: BookingPreviewRequest, db: Database, actor: CurrentActor) -> BookingPreview:
    return await booking_previews.preview_booking(db, actor=actor, member_id=actor.member.id, request=body)


@router.post("", status_code=201)
async def create_booking(
    body: BookingRequest, db: Database, actor: CurrentActor, idempotency: Idempotency
) -> BookingResponse:
    booking = await booking_changes.create_booking(db, actor=actor, member_id=actor.member.id, request=body)
    return idempotency.store_response(booking)


@router.post("/series/preview")
async def preview_booking_series(
    body: SeriesRangeRequest, db: Database, actor: CurrentActor
) -> SeriesPreview:
    return await booking_previews.preview_series(db, actor=actor, request=body)


@router.post("/series", status_code=201)
async def create_booking_series(
    body: SeriesRequest, db: Database, actor: CurrentActor, idempotency: Idempotency
) -> BookingPage:
    return idempotency.store_response(await booking_changes.create_series(db, actor=actor, request=body))


@router.get("/{bookingId}")
async def get_booking(booking_id: BookingId, db: Database, actor: CurrentActor) -> BookingResponse:
    return await booking_queries.get_own_confirmed_booking(db, actor=actor, booking_id=booking_id)


@router.post("/{bookingId}/move/preview")
async def preview_booking_move(
    booking_id: BookingId, body: RoomRangeRequest, db: Database, actor: CurrentActor
) -> MovePreview:
    booking = await booking_queries.get_own_confirmed_booking(db, actor=actor, booking_id=booking_id)
    return await booking_previews.preview_move(db, actor=actor, booking=booking, request=body)


@router.post("/{bookingId}/move")
async def move_booking(
    booking_id: BookingId, body: MoveRequest, db: Database, actor: CurrentActor
) -> BookingResponse:
    return await booking_moves.move_own_booking(db, actor=actor, booking_id=booking_id, request=body)


@router.post("/{bookingId}/end")
async def end_booking(booking_id: BookingId, db: Database, actor: CurrentActor) -> BookingResponse:
    return await booking_moves.end_own_booking(db, actor=actor, booking_id=booking_id)


@router.get("/{bookingId}/following")
async def get_following_bookings(
    booking_id: BookingId, db: Database, actor: CurrentActor
) -> FollowingBookings:
    return await booking_queries.get_own_following_bookings(db, actor=actor, booking_id=booking_id)


@router.post("/{bookingId}/cancel")
async def cancel_booking(
    booking_id: BookingId, db: Database, actor: CurrentActor, scope: CancellationScope = "single"
) -> BookingResponse:
    return await booking_changes.cancel_own_booking(db, actor=actor, booking_id=booking_id, scope=scope)


@router.get("/{bookingId}/calendar", response_class=CalendarResponse)
async def get_booking_calendar_file(
    booking_id: BookingId, db: Database, actor: CurrentActor
) -> CalendarResponse:
    return CalendarResponse(
        await booking_calendar.render_calendar_file(db, actor=actor, booking_id=booking_id)
    )
