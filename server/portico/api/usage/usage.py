from datetime import date
from typing import Annotated

from fastapi import APIRouter, Depends, Query

from portico.api.common.dependencies import CurrentActor, Cursor, Database
from portico.models.plan import ServiceCode
from portico.schemas.billing.issuing import NextInvoice
from portico.schemas.common.fields import MonthInput
from portico.schemas.usage.usage import PooledUsage, UsageEntryPage
from portico.services.billing.invoices import invoice_previews
from portico.services.usage import pooled_usage, usage_entries

router = APIRouter(prefix="/usage", tags=["Usage"])


async def get_requested_month(actor: CurrentActor, month: MonthInput | None = None) -> date:
    return month or actor.current_month


RequestedMonth = Annotated[date, Depends(get_requested_month)]
ServiceCodeQuery = Annotated[ServiceCode, Query(alias="serviceCode")]


@router.get("")
async def get_usage(db: Database, actor: CurrentActor, month: RequestedMonth) -> PooledUsage:
    return await pooled_usage.get_visible_usage(db, actor=actor, month=month)


@router.get("/entries")
async def list_usage_entries(
    db: Database,
    actor: CurrentActor,
    month: RequestedMonth,
    service_code: ServiceCodeQuery,
    cursor: Cursor = None,
) -> UsageEntryPage:
    return await usage_entries.list_visible_entries(
        db, actor=actor, month=month, service_code=service_code, cursor=cursor
    )


@router.get("/next-invoice")
async def get_next_invoice(db: Database, actor: CurrentActor) -> NextInvoice:
    return await invoice_previews.preview_own_next_invoice(db, actor=actor)
