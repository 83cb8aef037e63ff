"""Pays invoices from an amount of credit or of received money. A caller holds the company's lock."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.models.invoice import IS_OPEN, Invoice
from portico.models.money_movement import MoneyMovement
from portico.models.payment import HAS_PENDING_PAYMENT, Payment, PaymentMethod, PaymentStatus
from portico.services.common.actor import Actor


@dataclass(frozen=True)
class Allocation:
    invoice: Invoice
    amount: Decimal


async def split_amount(
    db: AsyncSession, condition: ColumnElement[bool], *, amount: Decimal
) -> list[Allocation]:
    return allocate_amount(await list_payable_invoices(db, condition), amount=amount)


async def list_payable_invoices(db: AsyncSession, condition: ColumnElement[bool]) -> Sequence[Invoice]:
    """List the matching open invoices, oldest due first. Skip one that a card is paying."""
    statement = select(Invoice).where(condition, IS_OPEN, ~HAS_PENDING_PAYMENT)
    return (await db.scalars(statement.order_by(Invoice.due_date, Invoice.sequence))).all()


def allocate_amount(invoices: Iterable[Invoice], *, amount: Decimal) -> list[Allocation]:
    allocations = []
    for invoice in invoices:
        if allocated_amount := min(amount, invoice.balance):
            allocations.append(Allocation(invoice, allocated_amount))
            amount -= allocated_amount
    return allocations


def pay_invoice(
    db: AsyncSession, allocation: Allocation, *, method: PaymentMethod | None, now: datetime
) -> Payment:
    invoice = allocation.invoice
    payment = Payment(
        invoice_id=invoice.id,
        company_id=invoice.company_id,
        amount=allocation.amount,
        currency=invoice.currency,
        method=method,
        status=PaymentStatus.SUCCEEDED,
        created_at=now,
        settled_at=now,
    )
    db.add(payment)
    invoice.add_paid_amount(payment.amount)
    return payment


def pay_from_movement(
    db: AsyncSession, allocation: Allocation, *, movement: MoneyMovement, now: datetime
) -> Payment:
    payment = pay_invoice(db, allocation, method=movement.method, now=now)
    payment.movement_id = movement.id
    payment.provider_payment_id = movement.reference
    payment.settled_at = movement.occurred_at
    payment.recorded_by = movement.recorded_by
    return payment


async def undo_payment(db: AsyncSession, *, actor: Actor, payment: Payment) -> None:
    payment.reversed_at, payment.reversed_by = actor.now, actor.member.id
    invoice = await db.get_one(Invoice, payment.invoice_id)
    invoice.subtract_paid_amount(payment.amount - payment.excess_amount, actor.today)
