from fastapi import APIRouter

from portico.api.common.dependencies import CurrentActor, Database
from portico.schemas.dashboards.desk_summary import DeskSummary
from portico.services.dashboards import desk_summary

router = APIRouter()


@router.get("/summary")
async def get_desk_summary(db: Database, actor: CurrentActor) -> DeskSummary:
    return await desk_summary.get_desk_summary(db, actor=actor)
