from typing import Annotated

from fastapi import Body

from portico.api.common.dependencies import CurrentActor, Cursor, Database
from portico.api.common.desk_routers import create_desk_router
from portico.api.common.idempotency import Idempotency
from portico.api.guests.guests import GuestId
from portico.schemas.common.fields import DateInput
from portico.schemas.guests.guests import (
    CheckInRequest,
    DeskGuestPage,
    GuestPreview,
    GuestResponse,
    WalkInPreviewRequest,
    WalkInRequest,
)
from portico.services.guests import check_ins, desk_guests, guest_prices

router = create_desk_router("/guests", permission=None)

OptionalCheckInBody = Annotated[CheckInRequest, Body(default_factory=CheckInRequest)]


@router.get("")
async def list_desk_guests(
    db: Database, actor: CurrentActor, date: DateInput | None = None, cursor: Cursor = None
) -> DeskGuestPage:
    """`date` defaults to today."""
    return await desk_guests.list_day_guests(db, actor=actor, day=date or actor.today, cursor=cursor)


@router.post("/preview")
async def preview_walk_in(body: WalkInPreviewRequest, db: Database, actor: CurrentActor) -> GuestPreview:
    return await guest_prices.preview_walk_in(db, actor=actor, request=body)


@router.post("", status_code=201)
async def create_walk_in(
    body: WalkInRequest, db: Database, actor: CurrentActor, idempotency: Idempotency
) -> GuestResponse:
    guest = await check_ins.create_walk_in(db, actor=actor, request=body)
    return idempotency.store_response(guest, subject_member_id=guest.member_id)


@router.post("/{guestId}/check-in")
async def check_in_guest(
    guest_id: GuestId, body: OptionalCheckInBody, db: Database, actor: CurrentActor
) -> GuestResponse:
    return await check_ins.check_in_guest(db, actor=actor, guest_id=guest_id, request=body)


@router.delete("/{guestId}/check-in")
async def undo_check_in(guest_id: GuestId, db: Database, actor: CurrentActor) -> GuestResponse:
    return await check_ins.undo_check_in(db, actor=actor, guest_id=guest_id)
