from typing import Annotated

from fastapi import Depends, Query

from portico.api.common.dependencies import CurrentActor, Database
from portico.api.common.desk_routers import create_desk_router
from portico.api.common.downloads import CsvResponse, build_download_headers
from portico.models.member import Permission
from portico.schemas.billing.reports import MoneyFigure
from portico.schemas.common.fields import DateInput
from portico.services.billing.reports import document_exports, money_exports
from portico.services.billing.reports.periods import Period

router = create_desk_router("/exports", permission=Permission.BILLING)


async def get_period(
    start: Annotated[DateInput, Query(alias="periodStart")],
    end: Annotated[DateInput, Query(alias="periodEnd")],
    actor: CurrentActor,
) -> Period:
    return Period(start, end, actor.center.zone)


PeriodQuery = Annotated[Period, Depends(get_period)]


def build_response(content: bytes, name: str, period: Period) -> CsvResponse:
    return CsvResponse(content, headers=build_download_headers(f"{name}_{period.start}_{period.end}.csv"))


@router.get("/invoices", response_class=CsvResponse)
async def export_invoices(period: PeriodQuery, db: Database, actor: CurrentActor) -> CsvResponse:
    content = await document_exports.export_invoices(db, actor=actor, period=period)
    return build_response(content, "invoices", period)


@router.get("/invoice-lines", response_class=CsvResponse)
async def export_invoice_lines(period: PeriodQuery, db: Database, actor: CurrentActor) -> CsvResponse:
    content = await document_exports.export_lines(db, actor=actor, period=period)
    return build_response(content, "invoice-lines", period)


@router.get("/credit-notes", response_class=CsvResponse)
async def export_credit_notes(period: PeriodQuery, db: Database, actor: CurrentActor) -> CsvResponse:
    content = await document_exports.export_credit_notes(db, actor=actor, period=period)
    return build_response(content, "credit-notes", period)


@router.get("/payments", response_class=CsvResponse)
async def export_payments(period: PeriodQuery, db: Database, actor: CurrentActor) -> CsvResponse:
    content = await money_exports.export_payments(db, actor=actor, period=period)
    return build_response(content, "payments", period)


@router.get("/credit-payments", response_class=CsvResponse)
async def export_credit_payments(period: PeriodQuery, db: Database, actor: CurrentActor) -> CsvResponse:
    content = await money_exports.export_credit_payments(db, actor=actor, period=period)
    return build_response(content, "credit-payments", period)


@router.get("/refunds", response_class=CsvResponse)
async def export_refunds(period: PeriodQuery, db: Database, actor: CurrentActor) -> CsvResponse:
    content = await money_exports.export_movements(
        db, actor=actor, period=period, figure=MoneyFigure.REFUNDED
    )
    return build_response(content, "refunds", period)


@router.get("/deposits", response_class=CsvResponse)
async def export_deposits(period: PeriodQuery, db: Database, actor: CurrentActor) -> CsvResponse:
    content = await money_exports.export_movements(
        db, actor=actor, period=period, figure=MoneyFigure.DEPOSITS
    )
    return build_response(content, "deposits", period)
