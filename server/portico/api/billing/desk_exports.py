from typing import Annotated

from fastapi import Depends, Query

from portico.api.common.dependencies import CurrentActor, Database
from portico.api.common.desk_routers import create_desk_router
from portico.api.common.downloads import CsvResponse, build_download_headers
from portico.models.member import Permission
from portico.schemas.common.fields import DateInput
from portico.services.billing import exports
from portico.services.billing.exports import ExportPeriod

router = create_desk_router("/exports", permission=Permission.BILLING)


async def get_period(
    start: Annotated[DateInput, Query(alias="periodStart")],
    end: Annotated[DateInput, Query(alias="periodEnd")],
) -> ExportPeriod:
    return ExportPeriod(start, end)


Period = Annotated[ExportPeriod, Depends(get_period)]


@router.get("/invoices", response_class=CsvResponse)
async def export_invoices(period: Period, db: Database, actor: CurrentActor) -> CsvResponse:
    content = await exports.export_invoices(db, actor=actor, period=period)
    return CsvResponse(content, headers=build_download_headers(f"invoices_{period.start}_{period.end}.csv"))


@router.get("/credit-notes", response_class=CsvResponse)
async def export_credit_notes(period: Period, db: Database, actor: CurrentActor) -> CsvResponse:
    content = await exports.export_credit_notes(db, actor=actor, period=period)
    return CsvResponse(
        content, headers=build_download_headers(f"credit-notes_{period.start}_{period.end}.csv")
    )


@router.get("/payments", response_class=CsvResponse)
async def export_payments(period: Period, db: Database, actor: CurrentActor) -> CsvResponse:
    content = await exports.export_payments(db, actor=actor, period=period)
    return CsvResponse(content, headers=build_download_headers(f"payments_{period.start}_{period.end}.csv"))
