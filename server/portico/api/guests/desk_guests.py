from typing import Annotated

from fastapi import Body

from portico.api.common.dependencies import CurrentActor, Cursor, Database
from portico.api.common.desk_routers import create_desk_router
from portico.api.guests.guests import GuestId
from portico.schemas.guests.guests import CheckInRequest, DeskGuestPage, GuestResponse
from portico.services.guests import check_ins, guests

router = create_desk_router("/guests", permission=None)

OptionalCheckInBody = Annotated[CheckInRequest, Body(default_factory=CheckInRequest)]


@router.get("")
async def list_todays_guests(db: Database, actor: CurrentActor, cursor: Cursor = None) -> DeskGuestPage:
    return await guests.list_todays_guests(db, actor=actor, cursor=cursor)


@router.post("/{guestId}/check-in")
async def check_in_guest(
    guest_id: GuestId, body: OptionalCheckInBody, db: Database, actor: CurrentActor
) -> GuestResponse:
    return await check_ins.check_in_guest(db, actor=actor, guest_id=guest_id, request=body)


@router.delete("/{guestId}/check-in")
async def undo_check_in(guest_id: GuestId, db: Database, actor: CurrentActor) -> GuestResponse:
    return await check_ins.undo_check_in(db, actor=actor, guest_id=guest_id)
