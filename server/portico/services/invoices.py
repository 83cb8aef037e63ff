"""Reads a member's invoices and balance."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.errors import NotFoundError
from portico.core.money import ZERO
from portico.core.pagination import fetch_page
from portico.models.invoice import IS_OPEN, Invoice
from portico.models.invoice_line import InvoiceLine
from portico.models.payment import IS_PENDING, Payment
from portico.schemas.invoices import BalanceSummary, InvoiceHeader, InvoiceResponse, StatementPage

SUMMARY_COLUMNS = (
    Invoice.id,
    Invoice.number,
    Invoice.period_start,
    Invoice.period_end,
    Invoice.due_date,
    Invoice.currency,
    Invoice.total,
    Invoice.paid_amount,
    Invoice.status,
)


async def get_balance(db: AsyncSession, *, member_id: UUID) -> BalanceSummary:
    statement = (
        select(Invoice.id, Invoice.due_date, (Invoice.total - Invoice.paid_amount).label("balance"))
        .where(Invoice.member_id == member_id, IS_OPEN)
        .order_by(Invoice.due_date, Invoice.sequence)
    )
    open_invoices = (await db.execute(statement)).all()
    return BalanceSummary(
        balance=sum((invoice.balance for invoice in open_invoices), ZERO),
        open_invoice_count=len(open_invoices),
        next_due_invoice_id=open_invoices[0].id if open_invoices else None,
        next_due_date=open_invoices[0].due_date if open_invoices else None,
    )


async def get_statement(db: AsyncSession, *, member_id: UUID, cursor: str | None) -> StatementPage:
    """List open invoices first, then the others, each group newest first."""
    statement = select(*SUMMARY_COLUMNS).where(Invoice.member_id == member_id)
    page = await fetch_page(
        db, statement, sort_key=[IS_OPEN, Invoice.sequence], cursor=cursor, descending=True
    )
    balance = await get_balance(db, member_id=member_id)
    return StatementPage(items=page.items, next_cursor=page.next_cursor, **dict(balance))


async def get_own_invoice(
    db: AsyncSession, *, member_id: UUID, invoice_id: UUID, for_update: bool = False
) -> Invoice:
    invoice = await db.get(Invoice, invoice_id, with_for_update=for_update)
    if invoice is None or invoice.member_id != member_id:
        raise NotFoundError(f"invoice_id={invoice_id} does not exist")
    return invoice


async def describe_invoice(db: AsyncSession, *, invoice: Invoice) -> InvoiceResponse:
    lines = await db.scalars(
        select(InvoiceLine).where(InvoiceLine.invoice_id == invoice.id).order_by(InvoiceLine.line_index)
    )
    has_pending_payment = await db.scalar(
        select(exists().where(Payment.invoice_id == invoice.id, IS_PENDING))
    )
    return InvoiceResponse(
        **dict(InvoiceHeader.model_validate(invoice)),
        lines=lines.all(),
        has_pending_payment=has_pending_payment,
    )
