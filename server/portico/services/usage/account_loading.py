"""Reads CompanyAccount values. Lock the companies first if their lines will be issued."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import date
from itertools import groupby
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from portico.core.pagination import AnyRow, AnySelect
from portico.core.prebuilt import fetch_rows
from portico.models.invoice_line import InvoiceLine, LineKind
from portico.models.subscription import PendingItem
from portico.services.usage import account_queries
from portico.services.usage.company_account import (
    AllowanceTerms,
    CompanyAccount,
    PendingItemTerms,
    Source,
    SubscriptionTerms,
)

Accounts = Mapping[UUID, CompanyAccount]


async def fetch_accounts(db: AsyncSession, *, company_ids: Iterable[UUID], currency: str) -> Accounts:
    accounts = await fetch_subscriptions(db, company_ids=company_ids, currency=currency)
    await load_pending_items(db, accounts)
    add_used_quantities(
        accounts, await fetch_rows(db, account_queries.SELECT_CHARGEABLE_USAGE, company_ids=list(accounts))
    )
    add_billed_amounts(
        accounts, await fetch_rows(db, account_queries.SELECT_BILLED, company_ids=list(accounts))
    )
    await load_staff_credits(db, accounts)
    return accounts


async def fetch_account(db: AsyncSession, *, company_id: UUID, currency: str) -> CompanyAccount:
    return (await fetch_accounts(db, company_ids=[company_id], currency=currency))[company_id]


async def fetch_month_usage(
    db: AsyncSession, *, company_ids: Iterable[UUID], month: date, currency: str
) -> Accounts:
    """Load only what prices the overage that is due for `month`."""
    accounts = await fetch_subscriptions(db, company_ids=company_ids, currency=currency)
    rows = await fetch_rows(db, account_queries.SELECT_MONTH_USAGE, company_ids=list(accounts), month=month)
    add_used_quantities(accounts, rows)
    return accounts


async def fetch_month_account(
    db: AsyncSession, *, company_id: UUID, month: date, currency: str
) -> CompanyAccount:
    """Like fetch_month_usage, with the overage that was billed for `month`."""
    accounts = await fetch_month_usage(db, company_ids=[company_id], month=month, currency=currency)
    await load_billed_overage(db, accounts, month=month)
    return accounts[company_id]


async def load_billed_overage(db: AsyncSession, accounts: Accounts, *, month: date) -> None:
    rows = await fetch_rows(db, account_queries.SELECT_MONTH_BILLED, company_ids=list(accounts), month=month)
    add_billed_amounts(accounts, rows)
    await load_staff_credits(db, accounts)


async def fetch_subscriptions(db: AsyncSession, *, company_ids: Iterable[UUID], currency: str) -> Accounts:
    accounts = {company_id: CompanyAccount(currency) for company_id in company_ids}
    terms_rows = await fetch_rows(db, account_queries.SELECT_TERMS, company_ids=list(accounts))
    for _, group in groupby(terms_rows, key=lambda row: row.id):
        rows = list(group)
        accounts[rows[0].company_id].subscriptions.append(build_terms(rows))
    return accounts


def build_terms(rows: Sequence[AnyRow]) -> SubscriptionTerms:
    """Combine the rows of one subscription, one for each of its allowances."""
    subscription = rows[0]
    return SubscriptionTerms(
        id=subscription.id,
        member_id=subscription.member_id,
        member_name=subscription.member_name,
        plan_id=subscription.plan_id,
        description=subscription.description,
        quantity=subscription.quantity,
        unit_price=subscription.unit_price,
        start_date=subscription.start_date,
        end_date=subscription.effective_end_date,
        allowances={
            row.service_code: AllowanceTerms(row.included, row.overage_price)
            for row in rows
            if row.service_code
        },
    )


async def load_pending_items(db: AsyncSession, accounts: Accounts) -> None:
    statement = select(PendingItem.__table__).where(PendingItem.company_id.in_(accounts))
    for item in await db.execute(statement.order_by(PendingItem.created_at, PendingItem.id)):
        terms = PendingItemTerms(item.id, item.description, item.quantity, item.unit_price)
        accounts[item.company_id].pending_items.append(terms)


def add_used_quantities(accounts: Accounts, rows: Sequence[AnyRow]) -> None:
    for company_id, month, service_code, quantity in rows:
        accounts[company_id].used_quantities[month, service_code] = quantity


def add_billed_amounts(accounts: Accounts, rows: Sequence[AnyRow]) -> None:
    for company_id, kind, source_id, service_code, amount, overage_quantity, months in rows:
        account = accounts[company_id]
        sources = [Source(kind, source_id, month, service_code) for month in months]
        account.billed_amounts.update(dict.fromkeys(sources, amount))
        if service_code:
            account.billed_quantities.update(dict.fromkeys(sources, overage_quantity))


async def load_staff_credits(db: AsyncSession, accounts: Accounts) -> None:
    """Call after add_billed_amounts, which shows the few companies that have a staff credit note."""
    company_ids = [
        company_id
        for company_id, account in accounts.items()
        if any(source.kind == LineKind.STAFF_CREDIT for source in account.billed_amounts)
    ]
    if not company_ids:
        return
    credit_line = aliased(InvoiceLine)
    statement: AnySelect = (
        select(*account_queries.SOURCE_KEY, -func.sum(credit_line.amount))
        .join(credit_line, credit_line.credited_line_id == InvoiceLine.id)
        .where(credit_line.company_id.in_(company_ids))
        .group_by(*account_queries.SOURCE_KEY)
    )
    for company_id, *source_fields, amount in await db.execute(statement):
        accounts[company_id].staff_credits[Source(*source_fields)] = amount
