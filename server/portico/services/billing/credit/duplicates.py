"""Refuses money that a colleague may have recorded already. A caller holds the company's lock."""

from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ErrorCode
from portico.core.errors import ConflictError
from portico.models.credit import CreditNote
from portico.models.money_movement import MoneyMovement

# Colleagues can date one transfer differently, and equal monthly payments are further apart.
DUPLICATE_WINDOW = timedelta(days=7)


class DuplicateAmountError(ConflictError):
    code = ErrorCode.DUPLICATE_AMOUNT


async def check_movement(db: AsyncSession, movement: MoneyMovement) -> None:
    """Call it before `movement` is added to the session."""
    has_duplicate = exists().where(
        MoneyMovement.company_id == movement.company_id,
        MoneyMovement.kind == movement.kind,
        MoneyMovement.amount == movement.amount,
        MoneyMovement.occurred_at >= movement.occurred_at - DUPLICATE_WINDOW,
        MoneyMovement.occurred_at <= movement.occurred_at + DUPLICATE_WINDOW,
        MoneyMovement.reversed_at.is_(None),
    )
    if await db.scalar(select(has_duplicate)):
        raise DuplicateAmountError(f"a {movement.kind} of amount={movement.amount} exists")


async def check_credit_note(db: AsyncSession, *, invoice_id: UUID, subtotal: Decimal, today: date) -> None:
    has_duplicate = exists().where(
        CreditNote.invoice_id == invoice_id,
        CreditNote.subtotal == subtotal,
        CreditNote.issued_at >= today - DUPLICATE_WINDOW,
    )
    if await db.scalar(select(has_duplicate)):
        raise DuplicateAmountError(f"invoice_id={invoice_id} has a credit note of subtotal={subtotal}")
