from fastapi import APIRouter

from portico.api.dependencies import CurrentActor
from portico.schemas.profile import ProfileResponse

router = APIRouter(prefix="/me", tags=["Profile"])


@router.get("")
async def get_profile(actor: CurrentActor) -> ProfileResponse:
    return ProfileResponse.model_validate(actor.member)
