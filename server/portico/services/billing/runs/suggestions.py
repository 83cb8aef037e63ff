"""Finds the charges that are possibly missing from a billing run.

A key names the evidence for a suggestion, so it is equal in every preview. A dismissal or a pending item
with that key removes the suggestion.
"""

from collections import defaultdict
from datetime import date, timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Text, any_, exists, func, literal, select, true, union_all
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from portico.core.audit_actions import AuditAction
from portico.core.contract import ChangeEvent
from portico.core.dates import add_months, get_day_bounds, get_month_end, list_months
from portico.core.pagination import AnyRow, AnySelect
from portico.models.billing_run import SuggestionDismissal
from portico.models.center import Center
from portico.models.company import Company
from portico.models.invoice import Invoice, InvoiceStatus
from portico.models.invoice_line import InvoiceLine, LineKind
from portico.models.mail_notice import MailNotice, MailStatus
from portico.models.member import Member, Role
from portico.models.subscription import PendingItem, Subscription
from portico.models.usage import UsageEntry
from portico.schemas.billing.billing_runs import Suggestion, SuggestionReason
from portico.services.audit import audit_log
from portico.services.common import events
from portico.services.common.actor import Actor
from portico.services.common.members import LAST_DAY
from portico.services.usage import account_queries, company_charges, postage
from portico.services.usage.line_drafts import SERVICE_NAMES

COMPARED_INVOICE_COUNT = 2
POSTAGE_WINDOW = timedelta(days=1)
# Selects a nested `company` that validates as CompanySummary.
COMPANY_SUMMARY: Bundle[Any] = Bundle("company", Company.id, Company.name)


async def list_suggestions(db: AsyncSession, *, actor: Actor, month: date) -> list[Suggestion]:
    """Search the mail and usage of the earlier of `month` and the current month, and of the one before."""
    last_month = min(month, actor.current_month)
    suggestions = await list_repeated_lines(db, month=month)
    for usage_month in list_months(add_months(last_month, -1), last_month):
        suggestions += await list_missing_postage(db, month=usage_month, center=actor.center)
        suggestions += await list_usage_without_plan(db, month=usage_month)
    resolved_keys = await fetch_resolved_keys(db, keys=[suggestion.key for suggestion in suggestions])
    return sorted(
        (suggestion for suggestion in suggestions if suggestion.key not in resolved_keys),
        key=lambda suggestion: (suggestion.company.name.casefold(), suggestion.company.id),
    )


async def dismiss_suggestion(db: AsyncSession, *, actor: Actor, key: str) -> None:
    await db.execute(insert(SuggestionDismissal).values(key=key).on_conflict_do_nothing())
    await audit_log.add_event(db, actor, AuditAction.SUGGESTION_DISMISSED, SuggestionDismissal(key=key))
    events.publish_event(db, ChangeEvent.COMPANY, channels=[events.STAFF_CHANNEL])


async def fetch_resolved_keys(db: AsyncSession, *, keys: list[str]) -> set[str]:
    resolved = union_all(select(SuggestionDismissal.key), select(PendingItem.suggestion_key)).subquery()
    return set(
        await db.scalars(select(resolved).where(resolved.c["key"] == any_(literal(keys, ARRAY(Text)))))
    )


async def list_repeated_lines(db: AsyncSession, *, month: date) -> list[Suggestion]:
    """List what staff put on a company's last two invoices, if both are for periods before `month`."""
    lines_by_charge: dict[tuple[UUID, str], dict[int, AnyRow]] = defaultdict(dict)
    for line in await db.execute(select_recent_typed_lines(month)):
        lines_by_charge[line.company.id, normalize_description(line.description)][line.sequence] = line
    upcoming_charges = await fetch_upcoming_charges(db, month=month)
    latest_lines = [
        lines_by_sequence[max(lines_by_sequence)]
        for charge, lines_by_sequence in lines_by_charge.items()
        if len(lines_by_sequence) == COMPARED_INVOICE_COUNT and charge not in upcoming_charges
    ]
    reason = SuggestionReason.REPEATED_LINE
    return [
        Suggestion(**line._asdict(), key=f"{reason}:{line.line_id}", reason=reason) for line in latest_lines
    ]


def select_recent_typed_lines(month: date) -> AnySelect:
    """Select from the companies that have not left."""
    recent_invoices = (
        select(Invoice.id, Invoice.sequence, Invoice.period_start)
        .where(Invoice.company_id == Company.id, Invoice.status != InvoiceStatus.VOID)
        .order_by(Invoice.sequence.desc())
        .limit(COMPARED_INVOICE_COUNT)
        .lateral()
    )
    last_day = func.coalesce(LAST_DAY, date.max)
    return (
        select(
            COMPANY_SUMMARY,
            InvoiceLine.id.label("line_id"),
            InvoiceLine.description,
            InvoiceLine.quantity,
            InvoiceLine.unit_price,
            recent_invoices.c.sequence,
        )
        .join_from(Company, recent_invoices, true())
        .join(InvoiceLine, InvoiceLine.invoice_id == recent_invoices.c.id)
        .where(
            recent_invoices.c.period_start < month,
            InvoiceLine.kind.in_([LineKind.TYPED, LineKind.PENDING_ITEM]),
            InvoiceLine.amount != 0,
            exists().where(Member.company_id == Company.id, Member.active, last_day >= month),
        )
        .order_by(InvoiceLine.line_index)
    )


async def fetch_upcoming_charges(db: AsyncSession, *, month: date) -> set[tuple[UUID, str]]:
    """Return the company and description of each subscription in `month` and each uninvoiced item."""
    charges = union_all(
        select_month_subscriptions(month).add_columns(Subscription.description),
        select(PendingItem.company_id, PendingItem.description).where(
            ~company_charges.match_invoiced_items()
        ),
    ).subquery()
    rows = await db.execute(select(charges))
    return {(row.company_id, normalize_description(row.description)) for row in rows}


def select_month_subscriptions(month: date) -> AnySelect:
    """Select the `company_id` of each subscription that covers a day of `month`."""
    first_date = func.greatest(Subscription.start_date, month)
    last_date = func.least(account_queries.EFFECTIVE_END_DATE, get_month_end(month))
    return (
        select(Subscription.company_id)
        .join(Company, Company.id == Subscription.company_id)
        .outerjoin(Member, Member.id == Subscription.member_id)
        .where(first_date <= last_date)
    )


def normalize_description(description: str) -> str:
    return " ".join(description.casefold().split())


async def list_missing_postage(db: AsyncSession, *, month: date, center: Center) -> list[Suggestion]:
    """List one suggestion for each parcel."""
    start, _ = get_day_bounds(month, center.zone)
    _, end = get_day_bounds(get_month_end(month), center.zone)
    statement = (
        select(COMPANY_SUMMARY, MailNotice.parcel_id, MailNotice.type, MailNotice.closed_at)
        .join_from(MailNotice, UsageEntry, UsageEntry.source_id == MailNotice.id)
        .join(Company, Company.id == UsageEntry.company_id)
        .join(Member, Member.id == MailNotice.member_id)
        .where(MailNotice.status == MailStatus.FORWARDED, Member.role == Role.MEMBER)
        .where(MailNotice.closed_at >= start, MailNotice.closed_at < end, ~match_typed_postage())
        .order_by(MailNotice.closed_at, MailNotice.id)
    )
    rows_by_parcel: dict[UUID, list[AnyRow]] = defaultdict(list)
    for row in await db.execute(statement):
        rows_by_parcel[row.parcel_id].append(row)
    return [
        Suggestion(
            key=postage.build_suggestion_key(parcel_id),
            company=rows[0].company,
            reason=SuggestionReason.MISSING_POSTAGE,
            description=postage.describe_postage(
                [row.type for row in rows], center.get_date(rows[0].closed_at)
            ),
            quantity=Decimal(1),
            unit_price=None,
        )
        for parcel_id, rows in rows_by_parcel.items()
    ]


def match_typed_postage() -> ColumnElement[bool]:
    """Match the mail whose company was charged postage, without a suggestion, around its forwarding."""
    return exists().where(
        PendingItem.company_id == Company.id,
        PendingItem.suggestion_key.is_(None),
        PendingItem.description.icontains("postage"),
        PendingItem.created_at.between(
            MailNotice.closed_at - POSTAGE_WINDOW, MailNotice.closed_at + POSTAGE_WINDOW
        ),
    )


async def list_usage_without_plan(db: AsyncSession, *, month: date) -> list[Suggestion]:
    plan_company_ids = select_month_subscriptions(month).where(Subscription.member_id.is_not(None))
    statement = (
        select(COMPANY_SUMMARY, UsageEntry.service_code, func.sum(UsageEntry.quantity).label("quantity"))
        .join_from(UsageEntry, Company)
        .join(Member, Member.id == UsageEntry.member_id)
        .where(UsageEntry.month == month, Member.role == Role.MEMBER)
        .where(Company.id.not_in(plan_company_ids.correlate(None)))
        .group_by(Company.id, UsageEntry.service_code)
        .order_by(UsageEntry.service_code)
    )
    reason = SuggestionReason.USAGE_WITHOUT_PLAN
    return [
        Suggestion(
            key=f"{reason}:{row.company.id}:{month:%Y-%m}:{row.service_code}",
            company=row.company,
            reason=reason,
            description=f"{SERVICE_NAMES[row.service_code].capitalize()}, {month:%B %Y}",
            quantity=row.quantity,
            unit_price=None,
        )
        for row in await db.execute(statement)
    ]
