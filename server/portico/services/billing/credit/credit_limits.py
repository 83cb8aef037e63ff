"""What staff can still credit of an invoice and of each of its lines."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from portico.core.money import ZERO, Totals
from portico.models.credit import CreditNote
from portico.models.invoice import Invoice, InvoiceStatus
from portico.models.invoice_line import InvoiceLine, LineKind
from portico.schemas.billing.credit_notes import CreditableLine, CreditLimits
from portico.services.common import records
from portico.services.usage import account_loading
from portico.services.usage.company_account import CompanyAccount, Source

CREDIT_LINE = aliased(InvoiceLine)
# Negative or zero.
CREDITED_AMOUNT = (
    select(func.coalesce(func.sum(CREDIT_LINE.amount), ZERO))
    .where(CREDIT_LINE.company_id == InvoiceLine.company_id, CREDIT_LINE.credited_line_id == InvoiceLine.id)
    .scalar_subquery()
)


async def get_limits(db: AsyncSession, *, invoice_id: UUID) -> CreditLimits:
    invoice = await records.get_record(db, Invoice, invoice_id)
    if invoice.status == InvoiceStatus.VOID:
        return CreditLimits(max_subtotal=ZERO, lines=[])
    max_subtotal = (await get_uncredited_totals(db, invoice)).subtotal
    account = await account_loading.fetch_account(
        db, company_id=invoice.company_id, currency=invoice.currency
    )
    statement = select(InvoiceLine, CREDITED_AMOUNT).where(InvoiceLine.invoice_id == invoice.id)
    lines = [
        CreditableLine(
            **vars(line),
            max_subtotal=min(max_subtotal, line.amount + credited_amount, get_source_limit(account, line)),
        )
        for line, credited_amount in await db.execute(statement.order_by(InvoiceLine.line_index))
    ]
    return CreditLimits(max_subtotal=max_subtotal, lines=[line for line in lines if line.max_subtotal > 0])


async def get_uncredited_totals(db: AsyncSession, invoice: Invoice) -> Totals:
    notes = (await db.scalars(select(CreditNote).where(CreditNote.invoice_id == invoice.id))).all()
    subtotal = invoice.subtotal - sum(note.subtotal for note in notes)
    tax = invoice.tax - sum(note.tax for note in notes)
    return Totals(subtotal, tax, subtotal + tax)


def get_source_limit(account: CompanyAccount, line: InvoiceLine) -> Decimal:
    """Return what neither staff nor the pricing formula have credited of the source of `line`."""
    if line.kind in (LineKind.TYPED, LineKind.OPENING_BALANCE):
        return line.amount
    source = Source(line.kind, line.source_id, line.month, line.service_code)
    return account.billed_amounts[source] - account.staff_credits.get(source, ZERO)
