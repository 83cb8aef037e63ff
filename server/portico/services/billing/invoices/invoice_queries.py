"""Reads a member's invoices and balance."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.money import ZERO
from portico.core.pagination import fetch_page
from portico.models.invoice import IS_OPEN, IS_OVERDUE, Invoice
from portico.models.invoice_line import InvoiceLine
from portico.models.payment import Payment, PaymentStatus
from portico.schemas.billing.invoices import BalanceSummary, InvoiceHeader, InvoiceResponse, StatementPage
from portico.services.billing.payments import payment_records
from portico.services.common import records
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


async def get_balance(db: AsyncSession, *, member_id: UUID) -> BalanceSummary:
    statement = (
        select(Invoice.id, Invoice.due_date, Invoice.balance, IS_OVERDUE.label("is_overdue"))
        .where(Invoice.member_id == member_id, IS_OPEN)
        .order_by(Invoice.due_date, Invoice.sequence)
    )
    open_invoices = (await db.execute(statement)).all()
    next_due_date = open_invoices[0].due_date if open_invoices else None
    return BalanceSummary(
        balance=sum((invoice.balance for invoice in open_invoices), ZERO),
        open_invoice_count=len(open_invoices),
        next_due_invoice_id=open_invoices[0].id if open_invoices else None,
        next_due_date=next_due_date,
        next_due_amount=sum((row.balance for row in open_invoices if row.due_date == next_due_date), ZERO),
        overdue_amount=sum((row.balance for row in open_invoices if row.is_overdue), ZERO),
    )


async def list_own_invoices(db: AsyncSession, *, actor: Actor, cursor: str | None) -> StatementPage:
    """List open invoices first, then the others, each group newest first."""
    statement = select(*SUMMARY_COLUMNS).where(Invoice.member_id == actor.member.id)
    page = await fetch_page(
        db, statement, sort_key=[IS_OPEN, Invoice.sequence], cursor=cursor, descending=True
    )
    balance = await get_balance(db, member_id=actor.member.id)
    return StatementPage(items=page.items, next_cursor=page.next_cursor, **dict(balance))


async def get_own_invoice(db: AsyncSession, *, actor: Actor, invoice_id: UUID) -> InvoiceResponse:
    invoice = await records.get_own_record(db, Invoice, invoice_id, actor=actor)
    lines = await list_lines(db, invoice_id=invoice_id)
    return build_invoice_response(
        invoice, lines, await payment_records.list_payments(db, invoice_id=invoice_id)
    )


async def list_lines(db: AsyncSession, *, invoice_id: UUID) -> Sequence[InvoiceLine]:
    statement = select(InvoiceLine).where(InvoiceLine.invoice_id == invoice_id)
    return (await db.scalars(statement.order_by(InvoiceLine.line_index))).all()


def build_invoice_response(
    invoice: Invoice, lines: Sequence[InvoiceLine], payments: Sequence[Payment]
) -> InvoiceResponse:
    return InvoiceResponse(
        **dict(InvoiceHeader.model_validate(invoice)),
        lines=lines,
        payments=payments,
        has_pending_payment=any(payment.status == PaymentStatus.PENDING for payment in payments),
    )
