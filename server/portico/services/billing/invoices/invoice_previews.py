"""Prices invoices without issuing them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.schemas.billing.issuing import InvoiceCharges, InvoicePreview, InvoicePreviewRequest
from portico.services.common import members
from portico.services.common.actor import Actor
from portico.services.usage import overage, plan_fees, plan_terms
from portico.services.usage.invoice_drafts import LineDraft, calculate_due_date, calculate_line_totals


async def preview_invoice(
    db: AsyncSession, *, actor: Actor, request: InvoicePreviewRequest
) -> InvoicePreview:
    lines = [LineDraft(**dict(line)) for line in request.lines]
    fee_line = None
    if request.member_id:
        fee_line = await plan_fees.find_missing_fee_line(
            db, member_id=request.member_id, period_start=request.period_start or actor.today
        )
        if fee_line and request.include_plan_fee:
            lines.insert(0, fee_line)
        lines = await overage.append_member_overage(
            db, lines, member_id=request.member_id, through_month=actor.current_month
        )
    return InvoicePreview(
        **dict(price_lines(lines, actor)),
        due_date=calculate_due_date(actor.center, actor.today),
        missing_plan_fee=fee_line,
    )


async def preview_next_invoice(db: AsyncSession, *, actor: Actor, member_id: UUID) -> InvoiceCharges:
    """Price one plan fee at the current terms, plus the overage that is unbilled so far."""
    member = await members.get_member(db, member_id=member_id)
    terms = await plan_terms.get_terms(db, member_id=member.id, month=actor.current_month)
    fee_lines = []
    if terms and member.active:
        fee_lines.append(plan_fees.build_fee_line(terms.plan_name, terms.monthly_fee, month=None))
    lines = await overage.append_member_overage(
        db, fee_lines, member_id=member.id, through_month=actor.current_month
    )
    return price_lines(lines, actor)


def price_lines(lines: Sequence[LineDraft], actor: Actor) -> InvoiceCharges:
    center = actor.center
    totals = calculate_line_totals(lines, center.tax_percent)
    return InvoiceCharges(
        lines=lines, currency=center.currency, tax_percent=center.tax_percent, **vars(totals)
    )
