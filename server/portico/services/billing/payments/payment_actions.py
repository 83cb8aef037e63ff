"""The member's side of a payment that waits for an action, such as a 3-D Secure challenge."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import InstrumentedAttribute

from portico.core.contract import ErrorCode
from portico.core.errors import UnavailableError
from portico.models.payment import IS_PENDING, FailureKind, Payment, PaymentStatus
from portico.schemas.billing.payments import OwnPaymentResponse
from portico.services.billing.payments import card_payments, charge_updates, payment_records
from portico.services.common import records
from portico.services.common.actor import Actor
from portico.services.common.runtime import Runtime

# Between two refreshes or two cancellations of a payment. Shorter than the interval at which the app polls.
MIN_GATEWAY_INTERVAL = timedelta(seconds=2)


class PaymentNotCancelledError(UnavailableError):
    code = ErrorCode.PAYMENT_NOT_CANCELLED


async def refresh_payment(runtime: Runtime, *, actor: Actor, payment_id: UUID) -> OwnPaymentResponse:
    """Within MIN_GATEWAY_INTERVAL of the last refresh, return the stored state without a lookup."""
    payment = await load_started_payment(runtime, actor=actor, payment_id=payment_id)
    if await try_mark_request(runtime, Payment.refreshed_at, payment_id=payment_id, now=actor.now):
        await charge_updates.refresh_charge(runtime, card_payments.get_gateway(runtime), payment)
    return await load_response(runtime, actor=actor, payment_id=payment_id)


async def cancel_payment(runtime: Runtime, *, actor: Actor, payment_id: UUID) -> OwnPaymentResponse:
    """Return the settled payment, which has succeeded if the bank approved it first."""
    payment = await load_started_payment(runtime, actor=actor, payment_id=payment_id)
    if payment.action_url and await try_mark_request(
        runtime, Payment.cancel_requested_at, payment_id=payment_id, now=actor.now
    ):
        gateway = card_payments.get_gateway(runtime)
        await charge_updates.cancel_charge(runtime, gateway, payment, FailureKind.CANCELLED)
    response = await load_response(runtime, actor=actor, payment_id=payment_id)
    if response.status == PaymentStatus.PENDING:
        raise PaymentNotCancelledError(f"payment_id={payment_id} is still pending")
    return response


async def try_mark_request(
    runtime: Runtime, column: InstrumentedAttribute[datetime | None], *, payment_id: UUID, now: datetime
) -> bool:
    """Check and set `column` in one statement, so that MIN_GATEWAY_INTERVAL holds across workers."""
    is_due = column.is_(None) | (column <= now - MIN_GATEWAY_INTERVAL)
    statement = update(Payment).where(Payment.id == payment_id, IS_PENDING, is_due).values({column: now})
    async with runtime.begin_transaction() as db:
        return await db.scalar(statement.returning(Payment.id)) is not None


async def load_started_payment(runtime: Runtime, *, actor: Actor, payment_id: UUID) -> Payment:
    async with runtime.begin_transaction() as db:
        payment = await records.get_record(db, Payment, payment_id)
    if payment.started_by != actor.member.id or payment.company_id != actor.billed_company_id:
        raise records.build_not_found_error(Payment, payment_id)
    return payment


async def load_response(runtime: Runtime, *, actor: Actor, payment_id: UUID) -> OwnPaymentResponse:
    async with runtime.begin_transaction() as db:
        return await payment_records.get_own_payment(db, actor=actor, payment_id=payment_id)
