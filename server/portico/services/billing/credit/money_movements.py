"""Records and reverses money movements. A caller holds the company's lock."""

from datetime import date, datetime, time
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ChangeEvent, ErrorCode
from portico.core.errors import ConflictError, RuleError
from portico.models.money_movement import MoneyMovement, MovementKind
from portico.models.payment import Payment, PaymentMethod
from portico.schemas.billing.money_movements import MoneyMovementResponse, RefundRequest
from portico.schemas.billing.payments import ManualPaymentRequest, MovementRequest
from portico.services.billing.credit import allocations, credit_ledger, duplicates, movement_queries
from portico.services.billing.payments import payment_records
from portico.services.common import events
from portico.services.common.actor import Actor

BACKDATED_TIME = time(12)


class FutureDateError(RuleError):
    code = ErrorCode.FUTURE_PAYMENT_DATE

    def __init__(self, field: str, day: date, today: date) -> None:
        super().__init__(f"{field}={day} is after today={today}")
        self.field = field


class NotReversibleError(ConflictError):
    code = ErrorCode.PAYMENT_NOT_REVERSIBLE


class DepositAlreadyReleasedError(ConflictError):
    code = ErrorCode.DEPOSIT_ALREADY_RELEASED


async def create_movement(
    db: AsyncSession, *, actor: Actor, company_id: UUID, kind: MovementKind, request: MovementRequest
) -> MoneyMovement:
    movement = MoneyMovement(
        company_id=company_id,
        kind=kind,
        amount=request.amount,
        currency=actor.center.currency,
        occurred_at=actor.now,
        recorded_by=actor.member.id,
    )
    if isinstance(request, ManualPaymentRequest):
        movement.method, movement.reference = PaymentMethod(request.method), request.reference
        movement.occurred_at = resolve_instant(actor, request.received_on, field="receivedOn")
    elif isinstance(request, RefundRequest):
        movement.method, movement.reference = PaymentMethod(request.method), request.reference
        movement.occurred_at = resolve_instant(actor, request.paid_on, field="paidOn")
    if request.refuse_duplicate:
        await duplicates.check_movement(db, movement)
    db.add(movement)
    await db.flush()
    return movement


def resolve_instant(actor: Actor, day: date | None, *, field: str) -> datetime:
    if day is None or day == actor.today:
        return actor.now
    if day > actor.today:
        raise FutureDateError(field, day, actor.today)
    return datetime.combine(day, BACKDATED_TIME, actor.center.zone)


async def post_movement(db: AsyncSession, *, movement: MoneyMovement, now: datetime) -> MoneyMovementResponse:
    """Change the company's credit by what `movement` leaves after its payments, which must exist by now."""
    response = await movement_queries.load_response(db, movement)
    credit_ledger.add_movement_entry(db, movement=movement, amount=response.credit_amount, now=now)
    await credit_ledger.apply_credit(db, company_ids=[movement.company_id], now=now)
    events.publish_company_change(db, ChangeEvent.INVOICE, company_id=movement.company_id)
    return response


async def undo_movement(db: AsyncSession, *, actor: Actor, movement: MoneyMovement) -> MoneyMovementResponse:
    """Undo the movement's payments and its change of credit."""
    if movement.reversed_at:
        raise NotReversibleError(f"movement_id={movement.id} was reversed at {movement.reversed_at}")
    movement.reversed_at, movement.reversed_by = actor.now, actor.member.id
    if await movement_queries.get_deposit(db, company_id=movement.company_id) < 0:
        raise DepositAlreadyReleasedError(f"the deposit of movement_id={movement.id} is no longer held")
    for payment in (await db.scalars(select(Payment).where(Payment.movement_id == movement.id))).all():
        await payment_records.check_no_pending_payment(db, invoice_id=payment.invoice_id)
        await allocations.undo_payment(db, actor=actor, payment=payment)
    response = await movement_queries.load_response(db, movement)
    credit_ledger.add_movement_entry(db, movement=movement, amount=-response.credit_amount, now=actor.now)
    await credit_ledger.cover_deficit(db, actor=actor, company_id=movement.company_id)
    await credit_ledger.apply_credit(db, company_ids=[movement.company_id], now=actor.now)
    events.publish_company_change(db, ChangeEvent.INVOICE, company_id=movement.company_id)
    return response
