from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from portico.api.common.dependencies import CurrentActor, Cursor, Database
from portico.api.common.idempotency import Idempotency
from portico.schemas.guests.guests import (
    GuestPage,
    GuestPeriod,
    GuestPreview,
    GuestPreviewRequest,
    GuestRequest,
    GuestResponse,
)
from portico.services.guests import guests

router = APIRouter(prefix="/guests", tags=["Guests"])

GuestId = Annotated[UUID, Path(alias="guestId")]


@router.get("")
async def list_guests(
    db: Database, actor: CurrentActor, period: GuestPeriod = "upcoming", cursor: Cursor = None
) -> GuestPage:
    return await guests.list_own_guests(db, actor=actor, period=period, cursor=cursor)


@router.post("/preview")
async def preview_guest(body: GuestPreviewRequest, db: Database, actor: CurrentActor) -> GuestPreview:
    return await guests.preview_guest(db, actor=actor, request=body)


@router.post("", status_code=201)
async def announce_guest(
    body: GuestRequest, db: Database, actor: CurrentActor, idempotency: Idempotency
) -> GuestResponse:
    return idempotency.store_response(await guests.announce_guest(db, actor=actor, request=body))


@router.post("/{guestId}/cancel")
async def cancel_guest(guest_id: GuestId, db: Database, actor: CurrentActor) -> GuestResponse:
    return await guests.cancel_guest(db, actor=actor, guest_id=guest_id)
