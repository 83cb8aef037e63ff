"""Documents that are not issued yet."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.money import calculate_totals, round_money
from portico.models.center import Center
from portico.models.invoice import Invoice, InvoiceStatus
from portico.models.invoice_line import InvoiceLine, LineKind
from portico.schemas.billing.invoice_lines import InvoiceLineRequest
from portico.schemas.billing.issuing import InvoiceCharges
from portico.services.common.companies import Recipient
from portico.services.usage.line_drafts import LineDraft, sum_amounts


@dataclass(frozen=True)
class Draft:
    """Lines that become an invoice, or a credit note if they sum to less than zero."""

    recipient: Recipient
    lines: Sequence[LineDraft]
    tax_percent: Decimal


@dataclass(frozen=True)
class InvoiceDates:
    period_start: date
    period_end: date
    due_date: date


def calculate_due_date(center: Center, start_date: date) -> date:
    return start_date + timedelta(days=center.payment_terms_days)


def build_typed_lines(lines: Iterable[InvoiceLineRequest], currency: str) -> list[LineDraft]:
    return [
        LineDraft(LineKind.TYPED, **dict(line), amount=round_money(line.quantity * line.unit_price, currency))
        for line in lines
    ]


async def build_draft(
    db: AsyncSession, *, recipient: Recipient, lines: Sequence[LineDraft], center: Center
) -> Draft:
    return Draft(
        recipient,
        lines,
        await find_tax_percent(db, company_id=recipient.company.id, lines=lines, center=center),
    )


async def find_tax_percent(
    db: AsyncSession, *, company_id: UUID | None, lines: Sequence[LineDraft], center: Center
) -> Decimal:
    """Return the center's, or for a credit note that of the latest invoice that it corrects."""
    if sum_amounts(lines) >= 0:
        return center.tax_percent
    has_same_source = or_(*(match_source(line) for line in lines if line.amount < 0))
    statement = (
        select(Invoice.tax_percent)
        .join(InvoiceLine)
        .where(Invoice.company_id == company_id, Invoice.status != InvoiceStatus.VOID, has_same_source)
    )
    tax_percent = await db.scalar(statement.order_by(Invoice.sequence.desc()).limit(1))
    return center.tax_percent if tax_percent is None else tax_percent


def match_source(line: LineDraft) -> ColumnElement[bool]:
    return and_(
        InvoiceLine.kind == line.kind,
        InvoiceLine.source_id == line.source_id,
        InvoiceLine.month == line.month,
        InvoiceLine.service_code == line.service_code,
    )


async def price_lines(
    db: AsyncSession, *, company_id: UUID | None, lines: Sequence[LineDraft], center: Center
) -> InvoiceCharges:
    tax_percent = await find_tax_percent(db, company_id=company_id, lines=lines, center=center)
    totals = calculate_totals((line.amount for line in lines), tax_percent, center.currency)
    return InvoiceCharges(lines=lines, currency=center.currency, tax_percent=tax_percent, **vars(totals))
