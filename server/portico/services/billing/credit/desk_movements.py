"""The deposits, releases and refunds that staff record for a company."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.core.contract import ErrorCode
from portico.core.errors import RuleError
from portico.models.money_movement import MoneyMovement, MovementKind
from portico.models.payment import PaymentMethod
from portico.schemas.billing.money_movements import AmountRequest, MoneyMovementResponse, RefundRequest
from portico.schemas.billing.payments import ManualPaymentRequest
from portico.services.audit import audit_log
from portico.services.billing.credit import (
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


async def record_deposit(
    db: AsyncSession, *, actor: Actor, company_id: UUID, request: ManualPaymentRequest
) -> MoneyMovementResponse:
    await locks.lock_company(db, company_id=company_id)
    movement = money_movements.build_received_movement(
        actor, company_id=company_id, kind=MovementKind.DEPOSIT, request=request
    )
    await money_movements.insert_movement(db, movement)
    return await complete_recording(db, actor=actor, movement=movement)


async def release_deposit(
    db: AsyncSession, *, actor: Actor, company_id: UUID, request: AmountRequest
) -> MoneyMovementResponse:
    await locks.lock_company(db, company_id=company_id)
    deposit = await movement_queries.get_deposit(db, company_id=company_id)
    if request.amount > deposit:
        raise AmountExceedsDepositError(f"amount={request.amount} exceeds deposit={deposit}")
    movement = money_movements.build_movement(
        actor, company_id=company_id, kind=MovementKind.DEPOSIT_RELEASE, amount=request.amount
    )
    await money_movements.insert_movement(db, movement)
    return await complete_recording(db, actor=actor, movement=movement)


async def record_refund(
    db: AsyncSession, *, actor: Actor, company_id: UUID, request: RefundRequest
) -> MoneyMovementResponse:
    await locks.lock_company(db, company_id=company_id)
    credit = await credit_ledger.get_credit(db, company_id=company_id)
    if request.amount > credit:
        raise AmountExceedsCreditError(f"amount={request.amount} exceeds credit={credit}")
    movement = money_movements.build_movement(
        actor, company_id=company_id, kind=MovementKind.REFUND, amount=request.amount
    )
    movement.method, movement.reference = PaymentMethod(request.method), request.reference
    movement.occurred_at = money_movements.resolve_instant(actor, request.paid_on, field="paidOn")
    await money_movements.insert_movement(db, movement)
    return await complete_recording(db, actor=actor, movement=movement)


async def complete_recording(
    db: AsyncSession, *, actor: Actor, movement: MoneyMovement
) -> MoneyMovementResponse:
    amounts.check_minor_unit(movement.amount, movement.currency, field="amount")
    response = await money_movements.post_movement(db, movement=movement, now=actor.now)
    await movement_notifications.notify_recorded(db, movement=response, now=actor.now)
    await audit_log.add_event(db, actor, AuditAction.MOVEMENT_RECORDED, movement)
    return response
