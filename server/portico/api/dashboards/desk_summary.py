from fastapi import APIRouter

from portico.api.dependencies import CurrentActor, Database
from portico.schemas.desk_summary import DeskSummary
from portico.services import desk_summary

router = APIRouter()


@router.get("/summary")
async def get_desk_summary(db: Database, actor: CurrentActor) -> DeskSummary:
    return await desk_summary.get_desk_summary(db, actor=actor)
