from fastapi import APIRouter

from portico.api.dependencies import CurrentActor, Cursor, Database, SearchQuery
from portico.api.idempotency import Idempotency
from portico.schemas.members import DeskMemberPage, InvitationRequest
from portico.schemas.profile import ProfileResponse
from portico.services import desk_members, invitations

router = APIRouter(prefix="/members")


@router.get("")
async def list_desk_members(db: Database, query: SearchQuery = "", cursor: Cursor = None) -> DeskMemberPage:
    return await desk_members.list_members(db, query=query, cursor=cursor)


@router.post("", status_code=201)
async def invite_member(
    body: InvitationRequest, db: Database, actor: CurrentActor, idempotency: Idempotency
) -> ProfileResponse:
    member = await invitations.invite_member(db, request=body, center=actor.center, now=actor.now)
    return idempotency.store_response(ProfileResponse.model_validate(member))
