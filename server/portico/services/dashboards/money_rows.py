"""The rows behind each amount of Desk's Money page, newest first."""

from datetime import date

from sqlalchemy import Subquery, func, null, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.pagination import AnySelect, fetch_page
from portico.models.company import Company
from portico.schemas.billing.reports import MoneyFigure, RevenueCategory
from portico.schemas.dashboards.desk_money import BilledEntryPage, BilledFigure, MoneyEntryPage
from portico.services.billing.reports import billed_entries, money_entries
from portico.services.billing.reports.periods import Period, build_month_period
from portico.services.billing.reports.totals import fetch_totals
from portico.services.common.actor import Actor


async def list_billed_entries(
    db: AsyncSession, *, actor: Actor, figure: BilledFigure, month: date, cursor: str | None
) -> BilledEntryPage:
    rows = select_billed_rows(figure, build_month_period(month, actor.center.zone))
    sort_key = (rows.c.issued_at, rows.c.number, rows.c.id)
    page = await fetch_page(db, select(rows), sort_key=sort_key, cursor=cursor, descending=True)
    return BilledEntryPage(**vars(page), **await fetch_totals(db, rows))


def select_billed_rows(figure: BilledFigure, period: Period) -> Subquery:
    if isinstance(figure, RevenueCategory):
        lines = billed_entries.select_lines(period)
        statement = select_document_columns(lines).add_columns(
            lines.c.line_id.label("id"), lines.c.description, lines.c.amount
        )
        return statement.where(lines.c.category == figure.value).subquery()
    documents = billed_entries.select_documents(period)
    amount = documents.c.tax if figure == "tax" else documents.c.total
    statement = select_document_columns(documents).add_columns(
        documents.c.document_id.label("id"), null().label("description"), amount.label("amount")
    )
    return statement.where(~documents.c.is_opening_balance, amount != 0).subquery()


def select_document_columns(entries: Subquery) -> AnySelect:
    # An invoice of 1.0.0 can name a person alone.
    company_name = func.coalesce(func.nullif(entries.c.bill_to_company, ""), entries.c.bill_to_name)
    return select(
        entries.c.document_type,
        entries.c.document_id,
        entries.c.number,
        entries.c.issued_at,
        company_name.label("company_name"),
    )


async def list_money_entries(
    db: AsyncSession, *, actor: Actor, figure: MoneyFigure, month: date, cursor: str | None
) -> MoneyEntryPage:
    rows = money_entries.select_entries(figure, build_month_period(month, actor.center.zone))
    statement = select(rows, Company.name.label("company_name")).join_from(
        rows, Company, Company.id == rows.c.company_id
    )
    sort_key = (rows.c.occurred_at, rows.c.is_reversal, rows.c.id)
    page = await fetch_page(db, statement, sort_key=sort_key, cursor=cursor, descending=True)
    return MoneyEntryPage(**vars(page), **await fetch_totals(db, rows))
