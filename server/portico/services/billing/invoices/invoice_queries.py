"""Reads a member's invoices and balance."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.errors import NotFoundError
from portico.core.money import ZERO
from portico.core.pagination import fetch_page
from portico.models.invoice import IS_OPEN, Invoice
from portico.models.invoice_line import InvoiceLine
from portico.models.payment import Payment, PaymentStatus
from portico.schemas.billing.invoices import BalanceSummary, InvoiceHeader, InvoiceResponse, StatementPage
from portico.services.billing.payments import payment_records
from portico.services.common.actor import Actor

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
SELECT_LINES = (
    select(InvoiceLine)
    .where(InvoiceLine.invoice_id == bindparam("invoice_id"))
    .order_by(InvoiceLine.line_index)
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


async def get_invoice(db: AsyncSession, *, invoice_id: UUID, for_update: bool = False) -> Invoice:
    invoice = await db.get(Invoice, invoice_id, with_for_update=for_update)
    if invoice is None:
        raise NotFoundError(f"invoice_id={invoice_id} does not exist")
    return invoice


async def get_own_invoice(
    db: AsyncSession, *, member_id: UUID, invoice_id: UUID, for_update: bool = False
) -> Invoice:
    invoice = await get_invoice(db, invoice_id=invoice_id, for_update=for_update)
    if invoice.member_id != member_id:
        raise NotFoundError(f"invoice_id={invoice_id} does not exist")
    return invoice


async def get_visible_invoice(db: AsyncSession, *, actor: Actor, invoice_id: UUID) -> Invoice:
    if actor.is_staff:
        return await get_invoice(db, invoice_id=invoice_id)
    return await get_own_invoice(db, member_id=actor.member.id, invoice_id=invoice_id)


async def list_lines(db: AsyncSession, *, invoice_id: UUID) -> Sequence[InvoiceLine]:
    return (await db.scalars(SELECT_LINES, {"invoice_id": invoice_id})).all()


async def describe_invoice(db: AsyncSession, *, invoice: Invoice) -> InvoiceResponse:
    lines = await list_lines(db, invoice_id=invoice.id)
    return build_response(invoice, lines, await payment_records.list_payments(db, invoice_id=invoice.id))


def build_response(
    invoice: Invoice, lines: Sequence[InvoiceLine], invoice_payments: Sequence[Payment]
) -> InvoiceResponse:
    return InvoiceResponse(
        **dict(InvoiceHeader.model_validate(invoice)),
        lines=lines,
        payments=invoice_payments,
        has_pending_payment=any(payment.status == PaymentStatus.PENDING for payment in invoice_payments),
    )
