from fastapi import APIRouter

from portico.api.common.dependencies import CurrentActor, Cursor, Database
from portico.api.guests.guests import GuestId
from portico.schemas.guests.guests import DeskGuestPage, GuestResponse
from portico.services.guests import guests

router = APIRouter(prefix="/guests")


@router.get("")
async def list_todays_guests(db: Database, actor: CurrentActor, cursor: Cursor = None) -> DeskGuestPage:
    return await guests.list_todays_guests(db, actor=actor, cursor=cursor)


@router.post("/{guestId}/check-in")
async def check_in_guest(guest_id: GuestId, db: Database, actor: CurrentActor) -> GuestResponse:
    return await guests.check_in_guest(db, actor=actor, guest_id=guest_id)
