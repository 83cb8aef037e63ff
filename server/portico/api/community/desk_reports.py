from typing import Annotated
from uuid import UUID

from fastapi import Path

from portico.api.common.dependencies import CurrentActor, Cursor, Database
from portico.api.common.desk_routers import create_desk_router
from portico.schemas.community.reports import DeskReportPage, ReportResponse, ReportStatus
from portico.services.community import reports

router = create_desk_router("/reports", permission=None)

ReportId = Annotated[UUID, Path(alias="reportId")]


@router.get("")
async def list_reports(
    db: Database, actor: CurrentActor, status: ReportStatus = "open", cursor: Cursor = None
) -> DeskReportPage:
    return await reports.list_reports(db, actor=actor, status=status, cursor=cursor)


@router.post("/{reportId}/resolve")
async def resolve_report(report_id: ReportId, db: Database, actor: CurrentActor) -> ReportResponse:
    return await reports.resolve_report(db, actor=actor, report_id=report_id)


@router.post("/{reportId}/reopen")
async def reopen_report(report_id: ReportId, db: Database, actor: CurrentActor) -> ReportResponse:
    return await reports.reopen_report(db, actor=actor, report_id=report_id)
