"""Reads CompanyAccount values. Lock the companies first if their lines will be issued."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import date
from itertools import groupby
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Date, SQLColumnExpression, bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from portico.core.pagination import AnyRow, AnySelect
from portico.core.prebuilt import fetch_rows, match_any_id
from portico.models.company import Company
from portico.models.invoice import Invoice, InvoiceStatus
from portico.models.invoice_line import InvoiceLine, LineKind
from portico.models.member import Member
from portico.models.plan import Allowance
from portico.models.subscription import PendingItem, Subscription
from portico.models.usage import UsageEntry
from portico.services.usage.company_account import (
    AllowanceTerms,
    CompanyAccount,
    PendingItemTerms,
    Source,
    SubscriptionTerms,
)

# LEAST ignores nulls. The statement must join the subscription's member and company.
EFFECTIVE_END_DATE = func.least(
    Subscription.end_date, Subscription.cutoff_date, Member.end_date, Company.end_date, type_=Date
)
USAGE_KEY = (UsageEntry.company_id, UsageEntry.month, UsageEntry.service_code)
# A line's company, then the fields of its Source.
SOURCE_KEY = (
    InvoiceLine.company_id,
    InvoiceLine.kind,
    InvoiceLine.source_id,
    InvoiceLine.month,
    InvoiceLine.service_code,
)

Accounts = Mapping[UUID, CompanyAccount]


def select_subscriptions() -> AnySelect:
    """Select each subscription's columns, with `member_name` and `effective_end_date`."""
    return (
        select(
            Subscription.__table__,
            Member.name.label("member_name"),
            EFFECTIVE_END_DATE.label("effective_end_date"),
        )
        .join(Company, Company.id == Subscription.company_id)
        .outerjoin(Member, Member.id == Subscription.member_id)
        .order_by(Member.sort_name, Subscription.start_date, Subscription.unit_price.desc(), Subscription.id)
    )


def select_billed_lines(*columns: SQLColumnExpression[Any]) -> AnySelect:
    """Select from the lines of credit notes and of invoices that are not void."""
    is_void = exists().where(Invoice.id == InvoiceLine.invoice_id, Invoice.status == InvoiceStatus.VOID)
    return select(*columns).select_from(InvoiceLine).where(~is_void)


def select_billed_amounts(condition: ColumnElement[bool]) -> AnySelect:
    """Select the net of each source. A fee rarely changes, so one row lists all months with equal sums."""
    net_quantity = func.sum(InvoiceLine.quantity * func.sign(InvoiceLine.amount))
    sums = (
        select_billed_lines(
            *SOURCE_KEY,
            func.sum(InvoiceLine.amount).label("amount"),
            net_quantity.filter(InvoiceLine.kind == LineKind.OVERAGE).label("overage_quantity"),
        )
        .where(match_any_id(InvoiceLine.company_id, "company_ids"), condition)
        .group_by(*SOURCE_KEY)
        .subquery()
    )
    key = sums.c["company_id", "kind", "source_id", "service_code", "amount", "overage_quantity"]
    return select(*key, func.array_agg(sums.c.month)).group_by(*key)


def select_chargeable_usage() -> AnySelect:
    """Omit quantities within the company's smallest allowance ever: they cost nothing, and are most rows."""
    key = (Subscription.company_id, Allowance.service_code)
    smallest = (
        select(*key, func.min(Allowance.included).label("included"))
        .join(Allowance, Allowance.set_id == Subscription.allowance_set_id)
        .where(match_any_id(Subscription.company_id, "company_ids"))
        .group_by(*key)
        .subquery()
    )
    usage = SELECT_USAGE.subquery()
    return select(usage).where(
        usage.c.company_id == smallest.c.company_id,
        usage.c.service_code == smallest.c.service_code,
        usage.c.quantity > smallest.c.included,
    )


SELECT_TERMS = (
    select_subscriptions()
    .add_columns(Allowance.service_code, Allowance.included, Allowance.unit_price.label("overage_price"))
    .outerjoin(Allowance, Allowance.set_id == Subscription.allowance_set_id)
    .where(match_any_id(Subscription.company_id, "company_ids"))
)
SELECT_USAGE = (
    select(*USAGE_KEY, func.sum(UsageEntry.quantity).label("quantity"))
    .where(match_any_id(UsageEntry.company_id, "company_ids"))
    .group_by(*USAGE_KEY)
)
SELECT_CHARGEABLE_USAGE = select_chargeable_usage()
SELECT_MONTH_USAGE = SELECT_USAGE.where(UsageEntry.month == bindparam("month"))
SELECT_BILLED = select_billed_amounts(InvoiceLine.kind != LineKind.TYPED)
SELECT_MONTH_BILLED = select_billed_amounts(
    (InvoiceLine.month == bindparam("month")) & (InvoiceLine.kind != LineKind.FEE)
)


async def fetch_accounts(db: AsyncSession, *, company_ids: Iterable[UUID], currency: str) -> Accounts:
    accounts = await fetch_subscriptions(db, company_ids=company_ids, currency=currency)
    await load_pending_items(db, accounts)
    add_used_quantities(accounts, await fetch_rows(db, SELECT_CHARGEABLE_USAGE, company_ids=list(accounts)))
    add_billed_amounts(accounts, await fetch_rows(db, SELECT_BILLED, company_ids=list(accounts)))
    await load_staff_credits(db, accounts)
    return accounts


async def fetch_account(db: AsyncSession, *, company_id: UUID, currency: str) -> CompanyAccount:
    return (await fetch_accounts(db, company_ids=[company_id], currency=currency))[company_id]


async def fetch_month_usage(
    db: AsyncSession, *, company_ids: Iterable[UUID], month: date, currency: str
) -> Accounts:
    """Load only what prices the overage that is due for `month`."""
    accounts = await fetch_subscriptions(db, company_ids=company_ids, currency=currency)
    rows = await fetch_rows(db, SELECT_MONTH_USAGE, company_ids=list(accounts), month=month)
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
    rows = await fetch_rows(db, SELECT_MONTH_BILLED, company_ids=list(accounts), month=month)
    add_billed_amounts(accounts, rows)
    await load_staff_credits(db, accounts)


async def fetch_subscriptions(db: AsyncSession, *, company_ids: Iterable[UUID], currency: str) -> Accounts:
    accounts = {company_id: CompanyAccount(currency) for company_id in company_ids}
    terms_rows = await fetch_rows(db, SELECT_TERMS, company_ids=list(accounts))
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
        select(*SOURCE_KEY, -func.sum(credit_line.amount))
        .join(credit_line, credit_line.credited_line_id == InvoiceLine.id)
        .where(credit_line.company_id.in_(company_ids))
        .group_by(*SOURCE_KEY)
    )
    for company_id, *source_fields, amount in await db.execute(statement):
        accounts[company_id].staff_credits[Source(*source_fields)] = amount
