from fastapi import APIRouter

from portico.api.common.dependencies import CurrentActor, CurrentRuntime, Database
from portico.schemas.dashboards.home import HomeResponse
from portico.services.dashboards import home

router = APIRouter(tags=["Home"])


@router.get("/home")
async def get_home(db: Database, actor: CurrentActor, runtime: CurrentRuntime) -> HomeResponse:
    return await home.get_home(db, actor=actor, adapters=runtime.adapters)
