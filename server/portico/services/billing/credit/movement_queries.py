"""Reads money movements, and the deposit that they add up to."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import Select, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.database import select_count
from portico.core.money import ZERO
from portico.core.pagination import fetch_page
from portico.models.company import Company
from portico.models.invoice import Invoice
from portico.models.money_movement import MoneyMovement, MovementKind
from portico.models.payment import Payment
from portico.schemas.billing.money_movements import (
    MoneyMovementPage,
    MoneyMovementResponse,
    MoneyMovementSummary,
    MovementGroup,
)
from portico.services.common import records
from portico.services.common.actor import Actor

SIGNS_BY_GROUP = {
    "payments": {MovementKind.PAYMENT: 1, MovementKind.REFUND: -1},
    "deposit": {MovementKind.DEPOSIT: 1, MovementKind.DEPOSIT_RELEASE: -1},
}


async def get_deposit(db: AsyncSession, *, company_id: UUID) -> Decimal:
    return await sum_movements(db, company_id=company_id, group="deposit")


async def sum_movements(db: AsyncSession, *, company_id: UUID | None, group: MovementGroup) -> Decimal:
    statement = select_movement_sum(group).where(MoneyMovement.company_id == company_id)
    return (await db.execute(statement)).scalar_one()


def select_movement_sum(group: MovementGroup) -> Select[Decimal]:
    signs = SIGNS_BY_GROUP[group]
    signed_amount = MoneyMovement.amount * case(signs, value=MoneyMovement.kind)
    return select(func.coalesce(func.sum(signed_amount), ZERO)).where(
        MoneyMovement.kind.in_(signs), MoneyMovement.reversed_at.is_(None)
    )


async def list_movements(
    db: AsyncSession, *, company_id: UUID | None, group: MovementGroup, cursor: str | None
) -> MoneyMovementPage:
    condition = (MoneyMovement.company_id == company_id) & MoneyMovement.kind.in_(SIGNS_BY_GROUP[group])
    statement = select(MoneyMovement.__table__).where(condition)
    sort_key = (MoneyMovement.occurred_at, MoneyMovement.id)
    page = await fetch_page(db, statement, sort_key=sort_key, cursor=cursor, descending=True)
    return MoneyMovementPage(
        **vars(page),
        item_count=await db.scalar(select_count(condition)),
        total=await sum_movements(db, company_id=company_id, group=group),
    )


async def get_visible_movement(db: AsyncSession, *, actor: Actor, movement_id: UUID) -> MoneyMovementResponse:
    return await load_response(
        db, await records.get_visible_document(db, MoneyMovement, movement_id, actor=actor)
    )


async def load_response(db: AsyncSession, movement: MoneyMovement) -> MoneyMovementResponse:
    statement = (
        select(
            Payment.invoice_id,
            Invoice.number.label("invoice_number"),
            Invoice.period_start,
            Invoice.period_end,
            (Payment.amount - Payment.excess_amount).label("amount"),
        )
        .join(Invoice)
        .where(Payment.movement_id == movement.id, Payment.amount > Payment.excess_amount)
        .order_by(Invoice.due_date, Invoice.sequence)
    )
    allocations = (await db.execute(statement)).all()
    credit_amounts = {
        MovementKind.PAYMENT: movement.amount - sum(allocation.amount for allocation in allocations),
        MovementKind.DEPOSIT: ZERO,
        MovementKind.DEPOSIT_RELEASE: movement.amount,
        MovementKind.REFUND: -movement.amount,
    }
    return MoneyMovementResponse(
        **dict(MoneyMovementSummary.model_validate(movement)),
        number=movement.number,
        company_name=(await db.get_one(Company, movement.company_id)).name,
        allocations=allocations,
        credit_amount=credit_amounts[movement.kind],
    )
