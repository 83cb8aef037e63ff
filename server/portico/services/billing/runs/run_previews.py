"""Shows what a billing run would issue, with the companies that staff should review first."""

from collections.abc import Mapping, Sequence
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.dates import add_months, get_month_end
from portico.core.money import ZERO
from portico.models.billing_run import IS_RUNNING, BillingRun
from portico.models.company import Company
from portico.models.invoice import Invoice, InvoiceStatus
from portico.models.invoice_line import InvoiceLine, LineKind
from portico.models.member import Member
from portico.schemas.billing.billing_runs import (
    BillingPreview,
    BillingPreviewItem,
    BillingRunRequest,
    ReviewReason,
)
from portico.services.billing import drafts
from portico.services.billing.runs import run_lines, suggestions
from portico.services.common.actor import Actor
from portico.services.usage import account_loading, pricing
from portico.services.usage.company_account import CompanyAccount, Source
from portico.services.usage.line_drafts import LineDraft, sum_amounts


async def preview_run(db: AsyncSession, *, actor: Actor, request: BillingRunRequest) -> BillingPreview:
    due_date = run_lines.get_due_date(request, actor)
    previous_totals = await fetch_invoiced_totals(db, month=add_months(request.month, -1))
    invoiced_totals = await fetch_invoiced_totals(db, month=request.month)
    items = await list_items(db, actor=actor, month=request.month, previous_totals=previous_totals)
    included_items = [item for item in items if item.company.id not in request.excluded_company_ids]
    total = sum((item.total for item in included_items), ZERO)
    return BillingPreview(
        month=request.month,
        due_date=due_date,
        invoice_count=sum(item.total >= 0 for item in included_items),
        credit_note_count=sum(item.total < 0 for item in included_items),
        total=total,
        difference=total + sum(invoiced_totals.values()) - sum(previous_totals.values()),
        exceptions=[item for item in items if item.reasons],
        unchanged=[item for item in items if not item.reasons],
        unchanged_total=sum((item.total for item in included_items if not item.reasons), ZERO),
        suggestions=await suggestions.list_suggestions(db, actor=actor, month=request.month),
        running_run_id=await db.scalar(
            select(BillingRun.id).where(IS_RUNNING, BillingRun.month == request.month)
        ),
    )


async def calculate_run_total(db: AsyncSession, *, actor: Actor, request: BillingRunRequest) -> Decimal:
    """Return the preview's `total`, without its comparisons and suggestions."""
    items = await list_items(db, actor=actor, month=request.month, previous_totals={})
    return sum((item.total for item in items if item.company.id not in request.excluded_company_ids), ZERO)


async def fetch_invoiced_totals(db: AsyncSession, *, month: date) -> dict[UUID, Decimal]:
    """Return the total of each company's invoices whose period starts in `month`, but opening balances."""
    is_opening_balance = exists().where(
        InvoiceLine.invoice_id == Invoice.id, InvoiceLine.kind == LineKind.OPENING_BALANCE
    )
    statement = (
        select(Invoice.company_id, func.sum(Invoice.total).label("total"))
        .where(
            Invoice.period_start.between(month, get_month_end(month)), Invoice.status != InvoiceStatus.VOID
        )
        .where(~is_opening_balance)
        .group_by(Invoice.company_id)
    )
    return {row.company_id: row.total for row in await db.execute(statement)}


async def list_items(
    db: AsyncSession, *, actor: Actor, month: date, previous_totals: Mapping[UUID, Decimal]
) -> list[BillingPreviewItem]:
    items = []
    has_contact = exists().where(Member.company_id == Company.id, Member.is_billing_contact)
    statement = select(
        Company.id, Company.name, (has_contact | Company.billing_email.is_not(None)).label("has_recipient")
    )
    result = await db.execute(statement.order_by(Company.sort_name, Company.id))
    for batch in result.partitions(run_lines.BATCH_SIZE):
        accounts = await account_loading.fetch_accounts(
            db, company_ids=[company.id for company in batch], currency=actor.center.currency
        )
        for company in batch:
            account = accounts[company.id]
            lines = run_lines.list_run_lines(account, month=month, center=actor.center, now=actor.now)
            if not lines:
                continue
            charges = await drafts.price_lines(db, company_id=company.id, lines=lines, center=actor.center)
            item = BillingPreviewItem(
                company=company,
                reasons=list_review_reasons(account, lines, month, has_recipient=company.has_recipient),
                start_date=find_recent_start_date(account, month),
                end_date=find_early_end_date(account, month),
                overage_amount=sum_amounts(filter(is_overage_charge, lines)),
                credit_amount=abs(sum_amounts(line for line in lines if is_credit(line, account))),
                total=charges.total,
                difference=charges.total - previous_totals.get(company.id, ZERO),
            )
            items.append(item)
    return items


def is_overage_charge(line: LineDraft) -> bool:
    return line.kind == LineKind.OVERAGE and line.amount > 0


def is_credit(line: LineDraft, account: CompanyAccount) -> bool:
    """Tell the correction of something billed from a discount."""
    return (
        line.amount < 0
        and Source(line.kind, line.source_id, line.month, line.service_code) in account.billed_amounts
    )


def list_review_reasons(
    account: CompanyAccount, lines: Sequence[LineDraft], month: date, *, has_recipient: bool
) -> list[ReviewReason]:
    earlier_fees = [line for line in lines if line.kind == LineKind.FEE and line.month and line.month < month]
    conditions = {
        ReviewReason.PREVIOUS_MONTH_UNBILLED: any(
            line.month not in account.billed_fee_months for line in earlier_fees
        ),
        ReviewReason.OVERAGE: any(map(is_overage_charge, lines)),
        ReviewReason.PENDING_ITEM: any(line.kind == LineKind.PENDING_ITEM for line in lines),
        ReviewReason.CREDIT: any(is_credit(line, account) for line in lines),
        ReviewReason.NO_RECIPIENT: not has_recipient,
    }
    reasons = [reason for reason, applies in conditions.items() if applies]
    has_correction = any(
        line.kind == LineKind.FEE and line.month in account.billed_fee_months for line in lines
    )
    fee_reason = find_fee_reason(account, month) or (ReviewReason.CHANGED_PRICE if has_correction else None)
    return [fee_reason, *reasons] if fee_reason else reasons


def find_fee_reason(account: CompanyAccount, month: date) -> ReviewReason | None:
    """Compare the fees of `month` with those of the month before."""
    previous_month = add_months(month, -1)
    if not account.subscriptions:
        return None
    if all(terms.end_date and terms.end_date < month for terms in account.subscriptions):
        return ReviewReason.INACTIVE_MEMBER
    if not account.billed_fee_months:
        return ReviewReason.FIRST_INVOICE
    if list_plan_holders(account, month) != list_plan_holders(account, previous_month):
        return ReviewReason.CHANGED_PLAN
    if sum_fees(account, month) != sum_fees(account, previous_month):
        return ReviewReason.CHANGED_PRICE
    return None


def find_recent_start_date(account: CompanyAccount, month: date) -> date | None:
    """Return the first subscribed day, if it is after the first day of the month before `month`."""
    start_date = min((terms.start_date for terms in account.subscriptions), default=date.min)
    return start_date if start_date > add_months(month, -1) else None


def find_early_end_date(account: CompanyAccount, month: date) -> date | None:
    """Return the last subscribed day, if it is before the last day of `month`."""
    end_date = max((terms.end_date or date.max for terms in account.subscriptions), default=date.max)
    return end_date if end_date < get_month_end(month) else None


def list_plan_holders(account: CompanyAccount, month: date) -> set[tuple[UUID | None, UUID | None]]:
    return {(plan.member_id, plan.plan_id) for plan in account.list_plans(month)}


def sum_fees(account: CompanyAccount, month: date) -> Decimal:
    return sum((pricing.calculate_fee(terms, month) for terms in account.subscriptions), ZERO)
