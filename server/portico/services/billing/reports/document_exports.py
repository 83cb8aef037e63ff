"""Builds the accountant's CSV files of documents and their lines. A column's label is its header."""

from sqlalchemy import Text, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.models.credit import CreditNote
from portico.models.invoice import Invoice
from portico.services.billing.reports import billed_entries
from portico.services.billing.reports.periods import Period
from portico.services.common.actor import Actor
from portico.services.common.csv_files import build_csv


async def export_invoices(db: AsyncSession, *, actor: Actor, period: Period) -> bytes:
    statement = (
        select(
            Invoice.number.label("Invoice"),
            Invoice.issued_at.label("Issue date"),
            Invoice.due_date.label("Due date"),
            Invoice.bill_to_name.label("Member"),
            Invoice.bill_to_company.label("Company"),
            Invoice.period_start.label("Period start"),
            Invoice.period_end.label("Period end"),
            Invoice.status.label("Status"),
            Invoice.currency.label("Currency"),
            Invoice.subtotal.label("Subtotal"),
            func.trim_scale(Invoice.tax_percent).cast(Text).label("Tax percent"),
            Invoice.tax.label("Tax"),
            Invoice.total.label("Total"),
            Invoice.paid_amount.label("Paid"),
            Invoice.balance.label("Balance"),
            Invoice.voided_at.label("Void date"),
            Invoice.void_reason.label("Void reason"),
        )
        .where(period.match_date(Invoice.issued_at))
        .order_by(Invoice.issued_at, Invoice.sequence)
    )
    return await build_csv(db, statement, actor.center)


async def export_credit_notes(db: AsyncSession, *, actor: Actor, period: Period) -> bytes:
    """Write the credited amounts as positive numbers, as the PDF does."""
    statement = (
        select(
            CreditNote.number.label("Credit note"),
            CreditNote.issued_at.label("Issue date"),
            CreditNote.bill_to_name.label("Member"),
            CreditNote.bill_to_company.label("Company"),
            CreditNote.currency.label("Currency"),
            CreditNote.subtotal.label("Subtotal"),
            func.trim_scale(CreditNote.tax_percent).cast(Text).label("Tax percent"),
            CreditNote.tax.label("Tax"),
            CreditNote.total.label("Total"),
            Invoice.number.label("Invoice"),
            CreditNote.reason.label("Reason"),
        )
        .outerjoin_from(CreditNote, Invoice)
        .where(period.match_date(CreditNote.issued_at))
        .order_by(CreditNote.issued_at, CreditNote.sequence)
    )
    return await build_csv(db, statement, actor.center)


async def export_lines(db: AsyncSession, *, actor: Actor, period: Period) -> bytes:
    """Write no tax amount, because tax is rounded once for a document."""
    lines = billed_entries.select_lines(period).c
    statement = select(
        lines.number.label("Document"),
        lines.document_type.label("Type"),
        lines.issued_at.label("Issue date"),
        lines.bill_to_name.label("Member"),
        lines.bill_to_company.label("Company"),
        lines.kind.label("Kind"),
        lines.category.label("Category"),
        func.to_char(lines.month, "YYYY-MM").label("Month"),
        lines.description.label("Description"),
        lines.detail.label("Detail"),
        lines.currency.label("Currency"),
        lines.quantity.label("Quantity"),
        lines.unit_price.label("Unit price"),
        lines.amount.label("Amount"),
        func.trim_scale(lines.tax_percent).cast(Text).label("Tax percent"),
    ).order_by(lines.issued_at, lines.number, lines.line_index)
    return await build_csv(db, statement, actor.center)
