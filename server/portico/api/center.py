from fastapi import APIRouter

from portico.api.dependencies import CurrentActor, CurrentRuntime
from portico.schemas.center import CenterResponse
from portico.services import center

router = APIRouter(tags=["Center"])


@router.get("/center")
async def get_center(actor: CurrentActor, runtime: CurrentRuntime) -> CenterResponse:
    return center.describe_center(actor, runtime.adapters)
