"""A company's credit, and the payments made from it. A caller that writes holds the company's lock."""

from collections.abc import Collection, Iterable
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.money import ZERO
from portico.models.credit import CreditEntry, CreditNote
from portico.models.invoice import IS_OPEN, Invoice
from portico.models.payment import IS_PENDING, Payment, PaymentMethod, PaymentStatus
from portico.services.common.actor import Actor


async def get_credit(db: AsyncSession, *, company_id: UUID | None) -> Decimal:
    return (
        await db.scalar(select(func.sum(CreditEntry.amount)).where(CreditEntry.company_id == company_id))
        or ZERO
    )


def add_credit_note(db: AsyncSession, *, note: CreditNote, now: datetime) -> None:
    db.add(CreditEntry(company_id=note.company_id, amount=note.total, credit_note_id=note.id, created_at=now))


async def apply_credit(db: AsyncSession, *, company_ids: Collection[UUID], now: datetime) -> None:
    """Pay each company's open invoices from its credit, oldest due first."""
    credit_sum = func.sum(CreditEntry.amount)
    statement = select(CreditEntry.company_id, credit_sum).where(CreditEntry.company_id.in_(company_ids))
    for company_id, credit in (
        await db.execute(statement.group_by(CreditEntry.company_id).having(credit_sum > 0))
    ).all():
        await allocate_credit(db, company_id=company_id, credit=credit, now=now)


async def allocate_credit(db: AsyncSession, *, company_id: UUID, credit: Decimal, now: datetime) -> None:
    has_pending_payment = exists().where(Payment.invoice_id == Invoice.id, IS_PENDING)
    statement = select(Invoice).where(Invoice.company_id == company_id, IS_OPEN, ~has_pending_payment)
    for invoice in (await db.scalars(statement.order_by(Invoice.due_date, Invoice.sequence))).all():
        amount = min(credit, invoice.balance)
        if amount == 0:
            return
        payment = Payment(
            invoice_id=invoice.id,
            company_id=company_id,
            amount=amount,
            currency=invoice.currency,
            method=PaymentMethod.CREDIT,
            status=PaymentStatus.SUCCEEDED,
            created_at=now,
            settled_at=now,
        )
        db.add(CreditEntry(company_id=company_id, amount=-amount, payment=payment, created_at=now))
        invoice.add_paid_amount(amount)
        credit -= amount


def list_credit_payments(payments: Iterable[Payment]) -> list[Payment]:
    return [
        payment for payment in payments if payment.method == PaymentMethod.CREDIT and not payment.reversed_at
    ]


def return_payment(db: AsyncSession, *, actor: Actor, payment: Payment, invoice: Invoice) -> None:
    """Reverse a `credit` payment on an invoice that is being voided."""
    payment.reversed_at, payment.reversed_by = actor.now, actor.member.id
    invoice.paid_amount -= payment.amount
    db.add(
        CreditEntry(
            company_id=invoice.company_id, amount=payment.amount, payment=payment, created_at=actor.now
        )
    )
