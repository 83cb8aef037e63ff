"""Issues invoices. Locks are taken in one order: members by id, then the center's invoice counter."""

from collections.abc import Sequence
from datetime import date, datetime
from decimal import Decimal

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.errors import ConflictError, RuleError
from portico.core.money import ZERO
from portico.models.center import Center
from portico.models.invoice import Invoice, InvoiceStatus
from portico.models.invoice_line import InvoiceLine
from portico.models.member import Member
from portico.schemas.billing.issuing import InvoiceRequest
from portico.services.billing import billing_notifications
from portico.services.common import events, members
from portico.services.usage import overage, plan_fees
from portico.services.usage.invoice_drafts import (
    InvoiceDraft,
    LineDraft,
    calculate_due_date,
    calculate_line_totals,
)

# FOR NO KEY UPDATE serializes a member's invoices without blocking inserts that reference the member.
LOCK_MEMBERS = select(Member).order_by(Member.id).with_for_update(key_share=True)
LOCK_ACTIVE_MEMBER = LOCK_MEMBERS.where(Member.id == bindparam("member_id"), Member.active)
ADVANCE_COUNTER = (
    update(Center)
    .values(last_invoice_sequence=Center.last_invoice_sequence + bindparam("count"))
    .returning(Center.last_invoice_sequence, Center.currency)
    .execution_options(synchronize_session=False)
)


class NegativeTotalError(RuleError):
    code = "negative_total"


class EmptyInvoiceError(RuleError):
    code = "empty_invoice"


class InvalidPeriodError(RuleError):
    code = "invalid_period"
    field = "periodEnd"


class PlanFeeNotDueError(ConflictError):
    code = "plan_fee_not_due"


async def issue_invoice(
    db: AsyncSession, *, request: InvoiceRequest, center: Center, now: datetime
) -> Invoice:
    """Issue the requested lines together with the member's unbilled overage."""
    if request.period_end < request.period_start:
        raise InvalidPeriodError(
            f"periodEnd={request.period_end} is before periodStart={request.period_start}"
        )
    member = await db.scalar(LOCK_ACTIVE_MEMBER, {"member_id": request.member_id})
    if member is None:
        raise members.MemberNotFoundError(f"member_id={request.member_id} is not an active member")
    lines = await overage.append_member_overage(
        db, await build_requested_lines(db, request), member_id=member.id, through_month=center.get_month(now)
    )
    if not lines:
        raise EmptyInvoiceError(f"lines is empty and member_id={member.id} has no unbilled overage")
    draft = InvoiceDraft(member, request.period_start, request.period_end, lines, center.tax_percent)
    [invoice] = await issue_invoices(db, drafts=[draft], center=center, now=now)
    return invoice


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
    db: AsyncSession, *, balances: Sequence[tuple[Member, Decimal]], center: Center, now: datetime
) -> None:
    """Issue one untaxed invoice, without overage, for each balance other than zero."""
    today = center.get_date(now)
    drafts = [
        InvoiceDraft(member, today, today, [LineDraft("Opening balance", balance)], tax_percent=ZERO)
        for member, balance in balances
        if balance
    ]
    await issue_invoices(db, drafts=drafts, center=center, now=now)


async def invoice_unbilled_overage(
    db: AsyncSession, *, member: Member, center: Center, now: datetime
) -> Invoice | None:
    """Issue an invoice of overage alone, or return None if the member has no unbilled charge."""
    await db.execute(LOCK_MEMBERS.where(Member.id == member.id))
    lines = await overage.append_member_overage(
        db, [], member_id=member.id, through_month=center.get_month(now)
    )
    if not lines:
        return None
    period_start = min(line.month for line in lines if line.month)
    draft = InvoiceDraft(member, period_start, center.get_date(now), lines, center.tax_percent)
    [invoice] = await issue_invoices(db, drafts=[draft], center=center, now=now)
    return invoice


async def issue_invoices(
    db: AsyncSession, *, drafts: Sequence[InvoiceDraft], center: Center, now: datetime
) -> list[Invoice]:
    """Number, store and announce invoices, in a statement count that does not depend on their number."""
    if not drafts:
        return []
    today = center.get_date(now)
    sequences, currency = await allocate_sequences(db, len(drafts))
    invoices = [
        build_invoice(draft, sequence=sequence, currency=currency, center=center, today=today)
        for draft, sequence in zip(drafts, sequences, strict=True)
    ]
    db.add_all(invoices)
    await db.flush()
    for draft, invoice in zip(drafts, invoices, strict=True):
        billing_notifications.notify_invoice_issued(db, invoice=invoice, member=draft.member, now=now)
    # One event for the batch, so that the phones of staff refetch once.
    member_channels = [events.get_member_channel(draft.member.id) for draft in drafts]
    events.publish_event(db, "invoice:changed", {}, channels=[*member_channels, events.STAFF_CHANNEL])
    return invoices


def build_invoice(
    draft: InvoiceDraft, *, sequence: int, currency: str, center: Center, today: date
) -> Invoice:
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
        currency=currency,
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
        lines=[build_line(line, draft.member, line_index) for line_index, line in enumerate(draft.lines)],
    )


def build_line(line: LineDraft, member: Member, line_index: int) -> InvoiceLine:
    return InvoiceLine(
        **vars(line),
        amount=line.amount,
        line_index=line_index,
        member_id=member.id if line.month else None,
    )


async def allocate_sequences(db: AsyncSession, count: int) -> tuple[range, str]:
    """Advance the counter, and return the new sequences and the center's currency.

    The row stays locked until the commit, so numbers have no gap or duplicate and the currency is current.
    """
    last_sequence, currency = (await db.execute(ADVANCE_COUNTER, {"count": count})).one()
    return range(last_sequence - count + 1, last_sequence + 1), currency
