"""The SQL behind CompanyAccount values. Each SELECT_ takes `company_ids`, and a month's also `month`."""

from typing import Any

from sqlalchemy import ColumnElement, Date, SQLColumnExpression, bindparam, exists, func, select

from portico.core.pagination import AnySelect
from portico.core.prebuilt import match_any_id
from portico.models.company import Company
from portico.models.invoice import Invoice, InvoiceStatus
from portico.models.invoice_line import InvoiceLine, LineKind
from portico.models.member import Member
from portico.models.plan import Allowance
from portico.models.subscription import Subscription
from portico.models.usage import UsageEntry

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
