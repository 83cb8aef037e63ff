from fastapi import APIRouter

from portico.api.dependencies import CurrentActor, Database
from portico.schemas.profile import ProfileResponse, ProfileUpdate
from portico.services import profile

router = APIRouter(prefix="/me", tags=["Profile"])


@router.get("")
async def get_profile(actor: CurrentActor) -> ProfileResponse:
    return ProfileResponse.model_validate(actor.member)


@router.patch("")
async def update_profile(body: ProfileUpdate, db: Database, actor: CurrentActor) -> ProfileResponse:
    profile.update_profile(db, member=actor.member, update=body)
    return ProfileResponse.model_validate(actor.member)
