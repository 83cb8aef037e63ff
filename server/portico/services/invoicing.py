"""Prices and issues invoices."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.errors import RuleError
from portico.core.money import ZERO, calculate_amount, calculate_totals
from portico.models.center import Center
from portico.models.invoice import Invoice, InvoiceStatus
from portico.models.invoice_line import InvoiceLine
from portico.schemas.invoice_lines import InvoiceLineRequest, InvoiceLineResponse
from portico.schemas.invoicing import InvoicePreview, InvoiceRequest
from portico.services import events, members


class NegativeTotalError(RuleError):
    code = "negative_total"


class InvalidPeriodError(RuleError):
    code = "invalid_period"
    field = "periodEnd"


def preview_invoice(lines: Sequence[InvoiceLineRequest], *, center: Center, today: date) -> InvoicePreview:
    priced_lines = [
        InvoiceLineResponse(**dict(line), amount=calculate_amount(line.quantity, line.unit_price))
        for line in lines
    ]
    totals = calculate_totals((line.amount for line in priced_lines), center.tax_percent)
    return InvoicePreview(
        lines=priced_lines,
        currency=center.currency,
        tax_percent=center.tax_percent,
        subtotal=totals.subtotal,
        tax=totals.tax,
        total=totals.total,
        due_date=today + timedelta(days=center.payment_terms_days),
    )


async def issue_invoice(
    db: AsyncSession, *, request: InvoiceRequest, center: Center, now: datetime
) -> Invoice:
    if request.period_end < request.period_start:
        raise InvalidPeriodError(
            f"periodEnd={request.period_end} is before periodStart={request.period_start}"
        )
    member = await members.get_active_member(db, member_id=request.member_id)
    today = center.get_date(now)
    preview = preview_invoice(request.lines, center=center, today=today)
    if preview.total < 0:
        raise NegativeTotalError(f"total={preview.total} is negative")
    sequence = await allocate_sequence(db)
    invoice = Invoice(
        sequence=sequence,
        number=f"INV-{sequence:05d}",
        member_id=member.id,
        period_start=request.period_start,
        period_end=request.period_end,
        issued_at=today,
        due_date=preview.due_date,
        currency=preview.currency,
        tax_percent=preview.tax_percent,
        subtotal=preview.subtotal,
        tax=preview.tax,
        total=preview.total,
        paid_amount=ZERO,
        status=InvoiceStatus.UNPAID if preview.total else InvoiceStatus.PAID,
        issuer_name=center.name,
        issuer_address=center.legal_address,
        issuer_tax_id=center.tax_id,
        issuer_email=center.contact_email,
        issuer_phone=center.contact_phone,
        bill_to_name=member.name,
        bill_to_company=member.company,
    )
    db.add(invoice)
    await db.flush()
    db.add_all(
        InvoiceLine(invoice_id=invoice.id, line_index=index, **dict(line))
        for index, line in enumerate(preview.lines)
    )
    events.publish_change(db, "invoice", member_id=member.id)
    return invoice


async def allocate_sequence(db: AsyncSession) -> int:
    """Increment the counter. Its row stays locked until the commit, so numbers have no gap or duplicate."""
    statement = (
        update(Center)
        .values(last_invoice_sequence=Center.last_invoice_sequence + 1)
        .returning(Center.last_invoice_sequence)
        .execution_options(synchronize_session=False)
    )
    return (await db.execute(statement)).scalar_one()
