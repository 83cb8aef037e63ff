from typing import Annotated
from uuid import UUID

from fastapi import Query

from portico.api.common.dependencies import CurrentActor, Cursor, Database
from portico.api.common.desk_routers import create_desk_router
from portico.models.member import Permission
from portico.schemas.billing.reports import DebtAge, DebtorPage, MoneyFigure
from portico.schemas.common.fields import MonthInput
from portico.schemas.dashboards.desk_money import (
    BilledEntryPage,
    BilledFigure,
    BookedTimePage,
    MoneyEntryPage,
    MoneyOverview,
    MonthBreakdown,
)
from portico.services.billing.reports import debtors
from portico.services.dashboards import money_figures, money_rows, room_use

router = create_desk_router("/money", permission=Permission.BILLING)


@router.get("")
async def get_money_overview(
    db: Database,
    actor: CurrentActor,
    last_month: Annotated[MonthInput | None, Query(alias="lastMonth")] = None,
) -> MoneyOverview:
    return await money_figures.get_overview(db, actor=actor, last_month=last_month or actor.current_month)


@router.get("/breakdown")
async def get_month_breakdown(month: MonthInput, db: Database, actor: CurrentActor) -> MonthBreakdown:
    return await money_figures.get_breakdown(db, actor=actor, month=month)


@router.get("/debtors")
async def list_debtors(
    db: Database, actor: CurrentActor, age: DebtAge | None = None, cursor: Cursor = None
) -> DebtorPage:
    return await debtors.list_debtors(db, actor=actor, age=age, cursor=cursor)


@router.get("/billed-entries")
async def list_billed_entries(
    month: MonthInput,
    db: Database,
    actor: CurrentActor,
    figure: BilledFigure = "billed",
    cursor: Cursor = None,
) -> BilledEntryPage:
    return await money_rows.list_billed_entries(db, actor=actor, figure=figure, month=month, cursor=cursor)


@router.get("/entries")
async def list_money_entries(
    month: MonthInput,
    db: Database,
    actor: CurrentActor,
    figure: MoneyFigure = MoneyFigure.COLLECTED,
    cursor: Cursor = None,
) -> MoneyEntryPage:
    return await money_rows.list_money_entries(db, actor=actor, figure=figure, month=month, cursor=cursor)


@router.get("/booked-times")
async def list_booked_times(
    month: MonthInput,
    db: Database,
    actor: CurrentActor,
    room_id: Annotated[UUID | None, Query(alias="roomId")] = None,
    cursor: Cursor = None,
) -> BookedTimePage:
    return await room_use.list_booked_times(db, actor=actor, month=month, room_id=room_id, cursor=cursor)
