"""Shows what a billing run would issue, with the members whom staff should review first."""

from collections.abc import Iterable, Set
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import load_only

from portico.core.dates import add_months
from portico.core.money import ZERO
from portico.models.billing_run import IS_RUNNING, BillingRun
from portico.models.member import Member, Role
from portico.models.usage import UsageEntry
from portico.schemas.billing.billing_runs import (
    BillingPreview,
    BillingPreviewItem,
    BillingRunRequest,
    ReviewReason,
)
from portico.services.billing.runs.monthly_charges import IS_BILLABLE, MonthlyCharges, fetch_monthly_charges
from portico.services.common.actor import Actor
from portico.services.common.members import SUMMARY_COLUMNS
from portico.services.usage.invoice_drafts import calculate_due_date, calculate_line_totals, sum_amounts
from portico.services.usage.plan_fees import MissingFee

# Bounds the time for which one batch holds the event loop.
BATCH_SIZE = 200
SELECT_MEMBERS = (
    select(Member).options(load_only(*SUMMARY_COLUMNS, Member.active)).order_by(Member.sort_name, Member.id)
)


async def preview_run(db: AsyncSession, *, actor: Actor, request: BillingRunRequest) -> BillingPreview:
    items = await list_billable_members(db, actor=actor, month=request.month)
    items += await list_members_without_plan(db, month=request.month)
    unchanged_items = [item for item in items if not item.reasons]
    totals = list_invoice_totals(items, request.excluded_member_ids)
    return BillingPreview(
        month=request.month,
        due_date=calculate_due_date(actor.center, actor.today),
        invoice_count=len(totals),
        total=sum(totals, ZERO),
        exceptions=[item for item in items if item.reasons],
        unchanged=unchanged_items,
        unchanged_total=sum(list_invoice_totals(unchanged_items, request.excluded_member_ids), ZERO),
        running_run_id=await db.scalar(
            select(BillingRun.id).where(IS_RUNNING, BillingRun.month == request.month)
        ),
    )


def list_invoice_totals(items: Iterable[BillingPreviewItem], excluded_member_ids: Set[UUID]) -> list[Decimal]:
    return [
        item.total for item in items if item.total is not None and item.member.id not in excluded_member_ids
    ]


async def list_billable_members(db: AsyncSession, *, actor: Actor, month: date) -> list[BillingPreviewItem]:
    items = []
    result = await db.stream_scalars(
        SELECT_MEMBERS.where(IS_BILLABLE).execution_options(yield_per=BATCH_SIZE)
    )
    async for members in result.partitions():
        batch = await fetch_monthly_charges(
            db, members=members, month=month, current_month=actor.current_month
        )
        items += [build_item(charges, month, actor.center.tax_percent) for charges in batch]
    return items


def build_item(charges: MonthlyCharges, month: date, tax_percent: Decimal) -> BillingPreviewItem:
    usage_lines = [line for line in charges.lines if line.service_code]
    overage_amount = sum_amounts(line for line in usage_lines if line.amount > 0)
    credit_amount = abs(sum_amounts(line for line in usage_lines if line.amount < 0))
    reasons = (
        find_fee_reason(charges.fee),
        ReviewReason.PREVIOUS_MONTH_UNBILLED if has_fee_gap(charges.fee, month) else None,
        ReviewReason.OVERAGE if overage_amount else None,
        ReviewReason.CREDIT if credit_amount else None,
    )
    return BillingPreviewItem(
        member=charges.member,
        reasons=[reason for reason in reasons if reason],
        overage_amount=overage_amount,
        credit_amount=credit_amount,
        total=calculate_line_totals(charges.lines, tax_percent).total,
    )


def find_fee_reason(fee: MissingFee | None) -> ReviewReason | None:
    if fee is None:
        return ReviewReason.INACTIVE_MEMBER
    if fee.previous_description is None:
        return ReviewReason.FIRST_INVOICE
    if fee.previous_description != fee.line.description:
        return ReviewReason.CHANGED_PLAN
    if fee.previous_amount != fee.line.amount:
        return ReviewReason.CHANGED_PRICE
    return None


def has_fee_gap(fee: MissingFee | None, month: date) -> bool:
    """Return whether the member's latest fee line is older than the month before `month`."""
    return bool(fee and fee.previous_month and fee.previous_month < add_months(month, -1))


async def list_members_without_plan(db: AsyncSession, *, month: date) -> list[BillingPreviewItem]:
    """List the members who have usage in `month` or the month before it, and no plan to charge it by."""
    has_usage = exists().where(
        UsageEntry.member_id == Member.id, UsageEntry.month.between(add_months(month, -1), month)
    )
    statement = SELECT_MEMBERS.where(
        Member.plan_id.is_(None), Member.active, Member.role == Role.MEMBER, has_usage
    )
    reasons = [ReviewReason.USAGE_WITHOUT_PLAN]
    return [
        BillingPreviewItem(
            member=member, reasons=reasons, overage_amount=ZERO, credit_amount=ZERO, total=None
        )
        for member in await db.scalars(statement)
    ]
