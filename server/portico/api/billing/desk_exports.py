from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from functools import partial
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


@dataclass(frozen=True)
class CsvExport:
    """The inputs that every export shares."""

    db: Database
    actor: CurrentActor
    start: Annotated[DateInput, Query(alias="periodStart")]
    end: Annotated[DateInput, Query(alias="periodEnd")]

    async def build_response(self, name: str, build_content: Callable[..., Awaitable[bytes]]) -> CsvResponse:
        period = Period(self.start, self.end, self.actor.center.zone)
        content = await build_content(self.db, actor=self.actor, period=period)
        return CsvResponse(content, headers=build_download_headers(f"{name}_{self.start}_{self.end}.csv"))


Export = Annotated[CsvExport, Depends()]


@router.get("/invoices", response_class=CsvResponse)
async def export_invoices(export: Export) -> CsvResponse:
    return await export.build_response("invoices", document_exports.export_invoices)


@router.get("/invoice-lines", response_class=CsvResponse)
async def export_invoice_lines(export: Export) -> CsvResponse:
    return await export.build_response("invoice-lines", document_exports.export_lines)


@router.get("/credit-notes", response_class=CsvResponse)
async def export_credit_notes(export: Export) -> CsvResponse:
    return await export.build_response("credit-notes", document_exports.export_credit_notes)


@router.get("/payments", response_class=CsvResponse)
async def export_payments(export: Export) -> CsvResponse:
    return await export.build_response("payments", money_exports.export_payments)


@router.get("/credit-payments", response_class=CsvResponse)
async def export_credit_payments(export: Export) -> CsvResponse:
    return await export.build_response("credit-payments", money_exports.export_credit_payments)


@router.get("/refunds", response_class=CsvResponse)
async def export_refunds(export: Export) -> CsvResponse:
    return await export.build_response(
        "refunds", partial(money_exports.export_movements, figure=MoneyFigure.REFUNDED)
    )


@router.get("/deposits", response_class=CsvResponse)
async def export_deposits(export: Export) -> CsvResponse:
    return await export.build_response(
        "deposits", partial(money_exports.export_movements, figure=MoneyFigure.DEPOSITS)
    )
