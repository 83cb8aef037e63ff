"""Issues invoices. The member is locked before their unbilled charges are read, so none is billed twice."""

from collections.abc import Sequence
from datetime import date, datetime
from decimal import Decimal

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ChangeEvent, ErrorCode
from portico.core.errors import ConflictError, RuleError
from portico.core.money import ZERO
from portico.core.search import normalize_search_text
from portico.models.center import Center
from portico.models.invoice import Invoice, InvoiceStatus
from portico.models.invoice_line import InvoiceLine
from portico.models.member import Member
from portico.schemas.billing.invoices import InvoiceResponse
from portico.schemas.billing.issuing import InvoiceRequest
from portico.services.billing import billing_notifications
from portico.services.billing.invoices import invoice_queries
from portico.services.common import events, locks, shown_amounts
from portico.services.common.actor import Actor
from portico.services.usage import overage, plan_fees
from portico.services.usage.invoice_drafts import (
    InvoiceDraft,
    LineDraft,
    calculate_due_date,
    calculate_line_totals,
)


class NegativeTotalError(RuleError):
    code = ErrorCode.NEGATIVE_TOTAL


class EmptyInvoiceError(RuleError):
    code = ErrorCode.EMPTY_INVOICE


class InvalidPeriodError(RuleError):
    code = ErrorCode.INVALID_PERIOD
    field = "periodEnd"


class PlanFeeNotDueError(ConflictError):
    code = ErrorCode.PLAN_FEE_NOT_DUE


async def issue_invoice(db: AsyncSession, *, actor: Actor, request: InvoiceRequest) -> InvoiceResponse:
    """Issue the requested lines together with the member's unbilled overage."""
    if request.period_end < request.period_start:
        raise InvalidPeriodError(
            f"periodEnd={request.period_end} is before periodStart={request.period_start}"
        )
    member = await locks.lock_active_member(db, member_id=request.member_id)
    lines = await overage.append_member_overage(
        db, await build_requested_lines(db, request), member_id=member.id, through_month=actor.current_month
    )
    if not lines:
        raise EmptyInvoiceError(f"lines is empty and member_id={member.id} has no unbilled overage")
    total = calculate_line_totals(lines, actor.center.tax_percent).total
    shown_amounts.check_total(total, expected_total=request.expected_total, actor=actor)
    draft = InvoiceDraft(member, request.period_start, request.period_end, lines, actor.center.tax_percent)
    [invoice] = await issue_invoices(db, drafts=[draft], now=actor.now)
    return invoice_queries.build_invoice_response(invoice, invoice.lines, payments=[])


async def build_requested_lines(db: AsyncSession, request: InvoiceRequest) -> list[LineDraft]:
    lines = [LineDraft(**dict(line)) for line in request.lines]
    if not request.include_plan_fee:
        return lines
    member_id, period_start = request.member_id, request.period_start
    fee_line = await plan_fees.find_missing_fee_line(db, member_id=member_id, period_start=period_start)
    if fee_line is None:
        raise PlanFeeNotDueError(f"member_id={member_id} has no unbilled plan fee for {period_start:%Y-%m}")
    return [fee_line, *lines]


async def issue_opening_balances(
    db: AsyncSession, *, actor: Actor, balances: Sequence[tuple[Member, Decimal]]
) -> None:
    """Issue one untaxed invoice, without overage, for each balance other than zero."""
    drafts = [
        InvoiceDraft(
            member, actor.today, actor.today, [LineDraft("Opening balance", balance)], tax_percent=ZERO
        )
        for member, balance in balances
        if balance
    ]
    await issue_invoices(db, drafts=drafts, now=actor.now)


async def invoice_unbilled_overage(db: AsyncSession, *, actor: Actor, member: Member) -> None:
    """Issue an invoice of overage alone, if the locked `member` has an unbilled charge."""
    lines = await overage.append_member_overage(
        db, [], member_id=member.id, through_month=actor.current_month
    )
    if not lines:
        return
    period_start = min(line.month for line in lines if line.month)
    draft = InvoiceDraft(member, period_start, actor.today, lines, actor.center.tax_percent)
    await issue_invoices(db, drafts=[draft], now=actor.now)


async def issue_invoices(db: AsyncSession, *, drafts: Sequence[InvoiceDraft], now: datetime) -> list[Invoice]:
    """Number and store invoices, and notify. The center's lock keeps the numbers free of gaps."""
    if not drafts:
        return []
    center = await locks.lock_center(db)
    invoices = [
        build_invoice(draft, sequence=sequence, center=center, today=center.get_date(now))
        for sequence, draft in enumerate(drafts, start=center.last_invoice_sequence + 1)
    ]
    center.last_invoice_sequence += len(invoices)
    db.add_all(invoices)
    await db.flush()
    for draft, invoice in zip(drafts, invoices, strict=True):
        billing_notifications.notify_invoice_issued(db, invoice=invoice, member=draft.member, now=now)
    # One event for the batch, so that the phones of staff refetch once.
    member_channels = [events.get_member_channel(draft.member.id) for draft in drafts]
    events.publish_event(db, ChangeEvent.INVOICE, channels=[*member_channels, events.STAFF_CHANNEL])
    return invoices


def build_invoice(draft: InvoiceDraft, *, sequence: int, center: Center, today: date) -> Invoice:
    totals = calculate_line_totals(draft.lines, draft.tax_percent)
    if totals.total < 0:
        raise NegativeTotalError(f"total={totals.total} is negative")
    return Invoice(
        sequence=sequence,
        number=f"INV-{sequence:05d}",
        member_id=draft.member.id,
        period_start=draft.period_start,
        period_end=draft.period_end,
        issued_at=today,
        due_date=calculate_due_date(center, today),
        currency=center.currency,
        tax_percent=draft.tax_percent,
        subtotal=totals.subtotal,
        tax=totals.tax,
        total=totals.total,
        paid_amount=ZERO,
        status=InvoiceStatus.UNPAID if totals.total else InvoiceStatus.PAID,
        issuer_name=center.name,
        issuer_address=center.legal_address,
        issuer_tax_id=center.tax_id,
        issuer_email=center.contact_email,
        issuer_phone=center.contact_phone,
        bill_to_name=draft.member.name,
        bill_to_company=draft.member.company,
        search_text=normalize_search_text(f"{draft.member.name} {draft.member.company}"),
        lines=[build_line(line, draft.member, line_index) for line_index, line in enumerate(draft.lines)],
    )


def build_line(line: LineDraft, member: Member, line_index: int) -> InvoiceLine:
    return InvoiceLine(
        **vars(line), amount=line.amount, line_index=line_index, member_id=member.id if line.month else None
    )
