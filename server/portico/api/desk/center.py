from fastapi import APIRouter

from portico.api.dependencies import CurrentActor, CurrentRuntime, Database
from portico.schemas.center import CenterResponse, CenterSettingsResponse, CenterUpdate
from portico.services import center, center_settings

router = APIRouter(prefix="/center")


@router.get("")
async def get_center_settings(actor: CurrentActor) -> CenterSettingsResponse:
    return center_settings.describe_settings(actor.center)


@router.patch("")
async def update_center(
    body: CenterUpdate, db: Database, actor: CurrentActor, runtime: CurrentRuntime
) -> CenterResponse:
    await center_settings.update_center(db, center=actor.center, request=body)
    return center.describe_center(actor, runtime.adapters)
