"""A company's credit, and the payments made from it. A caller that writes holds the company's lock."""

from collections.abc import Collection, Iterable
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ErrorCode
from portico.core.errors import ConflictError
from portico.core.money import ZERO
from portico.models.credit import CreditEntry, CreditNote
from portico.models.invoice import Invoice
from portico.models.money_movement import MoneyMovement
from portico.models.payment import Payment, PaymentMethod
from portico.services.billing.credit import allocations
from portico.services.common.actor import Actor

SELECT_CREDIT = select(func.coalesce(func.sum(CreditEntry.amount), ZERO))


class CreditAlreadyRefundedError(ConflictError):
    code = ErrorCode.CREDIT_ALREADY_REFUNDED


async def get_credit(db: AsyncSession, *, company_id: UUID | None) -> Decimal:
    return (await db.execute(SELECT_CREDIT.where(CreditEntry.company_id == company_id))).scalar_one()


def add_credit_note(db: AsyncSession, *, note: CreditNote, now: datetime) -> None:
    db.add(CreditEntry(company_id=note.company_id, amount=note.total, credit_note_id=note.id, created_at=now))


def add_movement_entry(db: AsyncSession, *, movement: MoneyMovement, amount: Decimal, now: datetime) -> None:
    if amount:
        db.add(
            CreditEntry(
                company_id=movement.company_id, amount=amount, movement_id=movement.id, created_at=now
            )
        )


async def apply_credit(db: AsyncSession, *, company_ids: Collection[UUID], now: datetime) -> None:
    """Pay each company's open invoices from its credit."""
    credit_sum = func.sum(CreditEntry.amount)
    statement = (
        select(CreditEntry.company_id, credit_sum)
        .where(CreditEntry.company_id.in_(company_ids))
        .group_by(CreditEntry.company_id)
        .having(credit_sum > 0)
    )
    credit_by_company_id = dict((await db.execute(statement)).all())
    if not credit_by_company_id:
        return
    invoices = await allocations.list_payable_invoices(db, Invoice.company_id.in_(credit_by_company_id))
    for company_id, credit in credit_by_company_id.items():
        company_invoices = (invoice for invoice in invoices if invoice.company_id == company_id)
        add_credit_payments(db, allocations.allocate_amount(company_invoices, amount=credit), now=now)


async def pay_from_credit(
    db: AsyncSession, condition: ColumnElement[bool], *, amount: Decimal, now: datetime
) -> None:
    """Spend up to `amount` on the invoices that match `condition`."""
    add_credit_payments(db, await allocations.split_amount(db, condition, amount=amount), now=now)


def add_credit_payments(db: AsyncSession, parts: Iterable[allocations.Allocation], *, now: datetime) -> None:
    for allocation in parts:
        payment = allocations.pay_invoice(db, allocation, method=PaymentMethod.CREDIT, now=now)
        db.add(
            CreditEntry(
                company_id=payment.company_id, amount=-payment.amount, payment=payment, created_at=now
            )
        )


def list_credit_payments(payments: Iterable[Payment]) -> list[Payment]:
    return [
        payment for payment in payments if payment.method == PaymentMethod.CREDIT and not payment.reversed_at
    ]


async def return_payment(db: AsyncSession, *, actor: Actor, payment: Payment) -> None:
    """Turn a `credit` payment back into credit."""
    await allocations.undo_payment(db, actor=actor, payment=payment)
    db.add(
        CreditEntry(
            company_id=payment.company_id, amount=payment.amount, payment=payment, created_at=actor.now
        )
    )


async def cover_deficit(db: AsyncSession, *, actor: Actor, company_id: UUID) -> None:
    """Return `credit` payments, newest first, until a reversal no longer leaves the credit negative."""
    credit = await get_credit(db, company_id=company_id)
    statement = (
        select(Payment)
        .join(Invoice)
        .where(
            Payment.company_id == company_id,
            Payment.method == PaymentMethod.CREDIT,
            Payment.reversed_at.is_(None),
        )
        .order_by(Payment.created_at.desc(), Invoice.due_date.desc(), Invoice.sequence.desc())
        .limit(1)
    )
    while credit < 0:
        payment = await db.scalar(statement)
        if payment is None:
            raise CreditAlreadyRefundedError(
                f"the reversal leaves company_id={company_id} with credit={credit}"
            )
        await return_payment(db, actor=actor, payment=payment)
        credit += payment.amount
