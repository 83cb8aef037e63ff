"""The payments, deposits, releases and refunds that staff record for a whole company."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.core.contract import ErrorCode
from portico.core.errors import RuleError
from portico.models.invoice import Invoice
from portico.models.money_movement import MovementKind
from portico.schemas.billing.money_movements import MoneyMovementResponse
from portico.schemas.billing.payments import MovementRequest
from portico.services.audit import audit_log
from portico.services.billing.credit import (
    allocations,
    amounts,
    credit_ledger,
    money_movements,
    movement_notifications,
    movement_queries,
)
from portico.services.common import locks
from portico.services.common.actor import Actor


class AmountExceedsDepositError(RuleError):
    code = ErrorCode.AMOUNT_EXCEEDS_DEPOSIT
    field = "amount"


class AmountExceedsCreditError(RuleError):
    code = ErrorCode.AMOUNT_EXCEEDS_CREDIT
    field = "amount"


async def record_movement(
    db: AsyncSession, *, actor: Actor, company_id: UUID, kind: MovementKind, request: MovementRequest
) -> MoneyMovementResponse:
    await locks.lock_company(db, company_id=company_id)
    amounts.check_minor_unit(request.amount, actor.center.currency, field="amount")
    await check_available_amount(db, company_id=company_id, kind=kind, amount=request.amount)
    movement = await money_movements.create_movement(
        db, actor=actor, company_id=company_id, kind=kind, request=request
    )
    if kind == MovementKind.PAYMENT:
        for part in await allocations.split_amount(
            db, Invoice.company_id == company_id, amount=request.amount
        ):
            allocations.pay_from_movement(db, part, movement=movement, now=actor.now)
    response = await money_movements.post_movement(db, movement=movement, now=actor.now)
    await movement_notifications.notify_recorded(db, movement=response, now=actor.now)
    await audit_log.add_event(db, actor, AuditAction.MOVEMENT_RECORDED, movement)
    return response


async def check_available_amount(
    db: AsyncSession, *, company_id: UUID, kind: MovementKind, amount: Decimal
) -> None:
    if kind == MovementKind.DEPOSIT_RELEASE:
        deposit = await movement_queries.get_deposit(db, company_id=company_id)
        if amount > deposit:
            raise AmountExceedsDepositError(f"amount={amount} exceeds deposit={deposit}")
    elif kind == MovementKind.REFUND:
        credit = await credit_ledger.get_credit(db, company_id=company_id)
        if amount > credit:
            raise AmountExceedsCreditError(f"amount={amount} exceeds credit={credit}")
