"""Reads a member's invoices and balance."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Uuid, bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.money import ZERO
from portico.core.pagination import fetch_page
from portico.core.prebuilt import fetch_rows
from portico.models.credit import CreditEntry, CreditNote
from portico.models.invoice import IS_OPEN, IS_OVERDUE, Invoice
from portico.models.invoice_line import InvoiceLine
from portico.models.member import Member
from portico.models.money_movement import MoneyMovement
from portico.models.payment import Payment, PaymentStatus
from portico.schemas.billing.invoices import (
    BalanceSummary,
    InvoiceHeader,
    InvoiceResponse,
    OwnInvoiceResponse,
    StatementPage,
)
from portico.services.billing.credit import credit_ledger, credit_notes, movement_queries
from portico.services.billing.payments import payment_records
from portico.services.common import members, records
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
LAST_PAID_AT = (
    select(func.max(Payment.settled_at))
    .where(
        Payment.invoice_id == Invoice.id,
        Payment.status == PaymentStatus.SUCCEEDED,
        Payment.reversed_at.is_(None),
        Payment.amount > Payment.excess_amount,
    )
    .label("last_paid_at")
)
COMPANY_ID = bindparam("company_id", type_=Uuid)
SELECT_OPEN_INVOICES = (
    select(Invoice.id, Invoice.due_date, Invoice.balance, IS_OVERDUE.label("is_overdue"))
    .where(Invoice.company_id == COMPANY_ID, IS_OPEN)
    .order_by(Invoice.due_date, Invoice.sequence)
)
SELECT_FUNDS = select(
    credit_ledger.SELECT_CREDIT.where(CreditEntry.company_id == COMPANY_ID).label("credit"),
    movement_queries.select_movement_sum("deposit")
    .where(MoneyMovement.company_id == COMPANY_ID)
    .label("deposit"),
    exists().where(CreditNote.company_id == COMPANY_ID).label("has_credit_note"),
)
SELECT_ACTIVE_CONTACTS = (
    select(*members.SUMMARY_COLUMNS)
    .where(Member.company_id == COMPANY_ID, Member.is_billing_contact, Member.active)
    .order_by(Member.created_at, Member.sort_name)
)


async def get_balance(db: AsyncSession, *, company_id: UUID | None) -> BalanceSummary:
    open_invoices = await fetch_rows(db, SELECT_OPEN_INVOICES, company_id=company_id) if company_id else []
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
    company_id = actor.billed_company_id
    statement = select(*SUMMARY_COLUMNS, LAST_PAID_AT).where(Invoice.company_id == company_id)
    page = await fetch_page(
        db, statement, sort_key=[IS_OPEN, Invoice.sequence], cursor=cursor, descending=True
    )
    [funds] = await fetch_rows(db, SELECT_FUNDS, company_id=company_id)
    notes = await credit_notes.list_credit_notes(db, company_id=company_id) if funds.has_credit_note else []
    return StatementPage(
        **vars(page),
        **dict(await get_balance(db, company_id=company_id)),
        billing_contacts=await fetch_rows(db, SELECT_ACTIVE_CONTACTS, company_id=actor.member.company_id),
        credit=funds.credit,
        deposit=funds.deposit,
        credit_notes=notes,
    )


async def get_own_invoice(db: AsyncSession, *, actor: Actor, invoice_id: UUID) -> OwnInvoiceResponse:
    invoice = await records.get_own_document(db, Invoice, invoice_id, actor=actor)
    lines = await list_lines(db, invoice_id=invoice_id)
    payments = await payment_records.list_payments(db, invoice_id=invoice_id)
    action_payment_ids = (payment.id for payment in payments if payment.get_action_url(actor.member.id))
    return OwnInvoiceResponse(
        **dict(await complete_invoice_response(db, invoice, lines, payments)),
        action_payment_id=next(action_payment_ids, None),
    )


async def load_invoice_response(db: AsyncSession, invoice: Invoice) -> InvoiceResponse:
    lines = await list_lines(db, invoice_id=invoice.id)
    return await complete_invoice_response(
        db, invoice, lines, await payment_records.list_payments(db, invoice_id=invoice.id)
    )


async def list_lines(db: AsyncSession, *, invoice_id: UUID) -> Sequence[InvoiceLine]:
    statement = select(InvoiceLine).where(InvoiceLine.invoice_id == invoice_id)
    return (await db.scalars(statement.order_by(InvoiceLine.line_index))).all()


async def complete_invoice_response(
    db: AsyncSession, invoice: Invoice, lines: Sequence[InvoiceLine], payments: Sequence[Payment]
) -> InvoiceResponse:
    return InvoiceResponse(
        **dict(InvoiceHeader.model_validate(invoice)),
        lines=lines,
        payments=payments,
        credit_notes=await credit_notes.list_invoice_credit_notes(db, invoice_id=invoice.id),
        has_pending_payment=any(payment.status == PaymentStatus.PENDING for payment in payments),
    )
