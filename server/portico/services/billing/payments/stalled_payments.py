"""Card payments that have been pending for so long that staff record their result."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.adapters.payment_gateway import Charge
from portico.core.audit_actions import AuditAction
from portico.core.contract import ErrorCode
from portico.core.errors import ConflictError
from portico.models.invoice import Invoice
from portico.models.payment import FailureKind, Payment, PaymentStatus
from portico.schemas.billing.payments import PaymentResponse, PaymentResultRequest
from portico.services.audit import audit_log
from portico.services.billing.payments import payment_records, settlement
from portico.services.common import locks
from portico.services.common.actor import Actor

STALL_TIMEOUT = timedelta(hours=1)


class PaymentNotStalledError(ConflictError):
    code = ErrorCode.PAYMENT_NOT_STALLED


def is_stalled(payment: Payment, now: datetime) -> bool:
    return payment.status == PaymentStatus.PENDING and payment.created_at <= now - STALL_TIMEOUT


async def resolve_payment(
    db: AsyncSession, *, actor: Actor, invoice_id: UUID, payment_id: UUID, request: PaymentResultRequest
) -> PaymentResponse:
    invoice = await locks.lock_company_record(db, Invoice, invoice_id)
    payment = await payment_records.get_invoice_payment(db, invoice_id=invoice_id, payment_id=payment_id)
    if not is_stalled(payment, actor.now):
        raise PaymentNotStalledError(
            f"payment_id={payment_id} has status={payment.status} and created_at={payment.created_at}"
        )
    payment.recorded_by = actor.member.id
    charge = Charge(request.status, payment.provider_payment_id or request.reference)
    payment.recheck_until = actor.now + settlement.RECHECK_DURATION
    await settlement.record_result(
        db,
        payment=payment,
        invoice=invoice,
        charge=charge,
        failure_kind=FailureKind.NOT_CHARGED,
        now=actor.now,
    )
    await audit_log.add_event(db, actor, AuditAction.PAYMENT_RESOLVED, payment, status=payment.status)
    return PaymentResponse.model_validate(payment)
