from fastapi import APIRouter

from portico.api.common.dependencies import CurrentActor, CurrentRuntime, Database
from portico.schemas.accounts.center import CenterChoices, CenterResponse, CenterUpdate
from portico.services.accounts import center_settings

router = APIRouter(prefix="/center")


@router.get("/choices")
async def list_center_choices(actor: CurrentActor) -> CenterChoices:
    return center_settings.list_choices(actor=actor)


@router.patch("")
async def update_center(
    body: CenterUpdate, db: Database, actor: CurrentActor, runtime: CurrentRuntime
) -> CenterResponse:
    return await center_settings.update_center(db, actor=actor, request=body, adapters=runtime.adapters)
