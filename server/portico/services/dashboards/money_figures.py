"""The figures of Desk's Money page. Each is the sum of the rows that `money_rows` lists for it."""

from collections.abc import Mapping, Sequence
from datetime import date
from decimal import Decimal

from sqlalchemy import ColumnElement, func, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.dates import add_months, list_months
from portico.core.money import ZERO, calculate_percent
from portico.models.invoice import Invoice
from portico.models.money_movement import MoneyMovement
from portico.schemas.billing.reports import MoneyFigure, RevenueCategory
from portico.schemas.dashboards.desk_money import FigureAmount, MoneyOverview, MonthBreakdown, MonthTotals
from portico.services.billing.reports import billed_entries, debtors, money_entries
from portico.services.billing.reports.periods import Period, build_month_period
from portico.services.common.actor import Actor
from portico.services.dashboards import money_rows, room_use

CHART_MONTH_COUNT = 6


async def get_overview(db: AsyncSession, *, actor: Actor, last_month: date) -> MoneyOverview:
    owed_amounts = await debtors.list_owed_amounts(db, today=actor.today)
    months = await list_month_totals(db, actor=actor, last_month=last_month)
    first_period = build_month_period(months[0].month, actor.center.zone)
    select_first_dates = select(
        select(func.min(Invoice.issued_at)).scalar_subquery() < first_period.start,
        select(func.min(MoneyMovement.occurred_at)).scalar_subquery() < first_period.bounds[0],
    )
    return MoneyOverview(
        owed=sum((owed.amount for owed in owed_amounts), ZERO),
        owed_by_age=owed_amounts,
        months=months,
        has_earlier_months=any((await db.execute(select_first_dates)).one()),
    )


async def list_month_totals(db: AsyncSession, *, actor: Actor, last_month: date) -> list[MonthTotals]:
    # One more month than the chart shows, for the change of its first.
    months = list_months(add_months(last_month, -CHART_MONTH_COUNT), last_month)
    periods = [build_month_period(month, actor.center.zone) for month in months]
    whole_period = Period(periods[0].start, periods[-1].end, actor.center.zone)
    documents = money_rows.select_billed_rows("billed", whole_period)
    payments = money_entries.select_entries(MoneyFigure.COLLECTED, whole_period)
    billed = await fetch_sums(
        db, documents.c.amount, [period.match_date(documents.c.issued_at) for period in periods]
    )
    collected = await fetch_sums(
        db, payments.c.amount, [period.match_instant(payments.c.occurred_at) for period in periods]
    )
    return [
        MonthTotals(
            month=months[index],
            billed=billed[index],
            billed_change_percent=calculate_percent(billed[index] - billed[index - 1], billed[index - 1]),
            collected=collected[index],
        )
        for index in range(1, len(months))
    ]


async def fetch_sums(
    db: AsyncSession, amount: ColumnElement[Decimal], conditions: Sequence[ColumnElement[bool]]
) -> list[Decimal]:
    """Sum `amount` once for each condition, in one scan."""
    statement = select(*(func.sum(amount).filter(condition) for condition in conditions))
    return [total or ZERO for total in (await db.execute(statement)).one()]


async def get_breakdown(db: AsyncSession, *, actor: Actor, month: date) -> MonthBreakdown:
    period = build_month_period(month, actor.center.zone)
    lines = billed_entries.select_lines(period)
    rows_by_figure = {
        "tax": money_rows.select_billed_rows("tax", period),
        **{figure.value: money_entries.select_entries(figure, period) for figure in MoneyFigure},
    }
    statement = union_all(
        select(lines.c.category, func.sum(lines.c.amount)).group_by(lines.c.category),
        *(select(literal(figure), func.sum(rows.c.amount)) for figure, rows in rows_by_figure.items()),
    )
    amounts: dict[str, Decimal | None] = dict((await db.execute(statement)).all())
    return MonthBreakdown(
        billed_figures=list_figures(amounts, [*RevenueCategory, "tax"]),
        money_figures=list_figures(amounts, list(MoneyFigure)),
        room_use=await room_use.get_room_use(db, actor=actor, month=month),
    )


def list_figures(amounts: Mapping[str, Decimal | None], figures: Sequence[str]) -> list[FigureAmount]:
    return [
        FigureAmount(figure=figure, amount=amounts[figure])
        for figure in figures
        if amounts.get(figure) is not None
    ]
