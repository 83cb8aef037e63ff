from portico.api.common.dependencies import CurrentActor, Database
from portico.api.common.desk_routers import create_desk_router
from portico.api.common.downloads import CsvResponse, build_download_headers
from portico.models.member import Permission
from portico.services.accounts import member_export

router = create_desk_router(permission=Permission.BILLING)


@router.get("/exports/members", response_class=CsvResponse)
async def export_members(db: Database, actor: CurrentActor) -> CsvResponse:
    content = await member_export.export_members(db, actor=actor)
    return CsvResponse(content, headers=build_download_headers(f"members_{actor.today}.csv"))
