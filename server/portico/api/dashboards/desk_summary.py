from portico.api.common.dependencies import CurrentActor, Database
from portico.api.common.desk_routers import create_desk_router
from portico.schemas.dashboards.desk_summary import DeskSummary
from portico.services.dashboards import desk_summary

router = create_desk_router(permission=None)


@router.get("/summary")
async def get_desk_summary(db: Database, actor: CurrentActor) -> DeskSummary:
    return await desk_summary.get_desk_summary(db, actor=actor)
