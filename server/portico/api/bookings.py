from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from portico.api.dependencies import CurrentActor, Cursor, Database
from portico.api.idempotency import Idempotency
from portico.schemas.bookings import (
    BookingPage,
    BookingPeriod,
    BookingPreview,
    BookingRangeRequest,
    BookingRequest,
    BookingResponse,
)
from portico.services import booking_queries, bookings

router = APIRouter(prefix="/bookings", tags=["Bookings"])

BookingId = Annotated[UUID, Path(alias="bookingId")]


@router.get("")
async def list_bookings(
    db: Database, actor: CurrentActor, period: BookingPeriod = "upcoming", cursor: Cursor = None
) -> BookingPage:
    return await booking_queries.list_own_bookings(db, actor=actor, period=period, cursor=cursor)


@router.post("/preview")
async def preview_booking(body: BookingRangeRequest, db: Database, actor: CurrentActor) -> BookingPreview:
    return await bookings.preview_booking(db, actor=actor, request=body)


@router.post("", status_code=201)
async def create_booking(
    body: BookingRequest, db: Database, actor: CurrentActor, idempotency: Idempotency
) -> BookingResponse:
    booking = await bookings.create_booking(db, actor=actor, request=body)
    return idempotency.store_response(await booking_queries.get_booking(db, booking_id=booking.id))


@router.post("/{bookingId}/cancel")
async def cancel_booking(booking_id: BookingId, db: Database, actor: CurrentActor) -> BookingResponse:
    booking = await bookings.lock_own_booking(db, actor=actor, booking_id=booking_id)
    await bookings.cancel_booking(db, actor=actor, booking=booking)
    return await booking_queries.get_booking(db, booking_id=booking.id)
