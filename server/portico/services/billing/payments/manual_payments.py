"""Records and reverses payments for staff."""

from datetime import date, datetime, time
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.core.contract import ChangeEvent, ErrorCode
from portico.core.errors import ConflictError, NotFoundError, RuleError
from portico.models.invoice import Invoice, InvoiceStatus
from portico.models.payment import Payment, PaymentMethod, PaymentStatus
from portico.schemas.billing.payments import ManualPaymentRequest, PaymentResponse
from portico.services.audit import audit_log
from portico.services.billing import billing_notifications
from portico.services.billing.credit import credit_ledger
from portico.services.billing.payments import payment_records
from portico.services.common import companies, events, locks
from portico.services.common.actor import Actor

BACKDATED_PAYMENT_TIME = time(12)


class AmountExceedsBalanceError(RuleError):
    code = ErrorCode.AMOUNT_EXCEEDS_BALANCE
    field = "amount"


class FuturePaymentDateError(RuleError):
    code = ErrorCode.FUTURE_PAYMENT_DATE
    field = "receivedOn"


class PaymentNotReversibleError(ConflictError):
    code = ErrorCode.PAYMENT_NOT_REVERSIBLE


async def record_payment(
    db: AsyncSession, *, actor: Actor, invoice_id: UUID, request: ManualPaymentRequest
) -> PaymentResponse:
    invoice = await locks.lock_company_record(db, Invoice, invoice_id)
    payment_records.check_payable(invoice)
    await payment_records.check_no_pending_payment(db, invoice_id=invoice_id)
    if request.amount > invoice.balance:
        raise AmountExceedsBalanceError(f"amount={request.amount} exceeds balance={invoice.balance}")
    payment = Payment(
        id=uuid4(),
        invoice_id=invoice_id,
        company_id=invoice.company_id,
        amount=request.amount,
        currency=invoice.currency,
        method=PaymentMethod(request.method),
        status=PaymentStatus.SUCCEEDED,
        provider_payment_id=request.reference,
        created_at=actor.now,
        settled_at=get_settlement_time(actor, request.received_on or actor.today),
        recorded_by=actor.member.id,
    )
    db.add(payment)
    await payment_records.apply_payment(db, payment=payment, invoice=invoice, now=actor.now)
    await audit_log.add_event(db, actor, AuditAction.PAYMENT_RECORDED, payment)
    events.publish_company_change(db, ChangeEvent.INVOICE, company_id=invoice.company_id)
    return PaymentResponse.model_validate(payment)


def get_settlement_time(actor: Actor, received_on: date) -> datetime:
    if received_on > actor.today:
        raise FuturePaymentDateError(f"receivedOn={received_on} is after today={actor.today}")
    if received_on == actor.today:
        return actor.now
    return datetime.combine(received_on, BACKDATED_PAYMENT_TIME, actor.center.zone)


def is_reversible(payment: Payment, invoice: Invoice) -> bool:
    """Allow reversing a card payment only to record the refund of an overpayment."""
    if (
        payment.status != PaymentStatus.SUCCEEDED
        or payment.reversed_at
        or payment.method == PaymentMethod.CREDIT
    ):
        return False
    return payment.method != PaymentMethod.CARD or invoice.overpaid_amount > 0


async def reverse_payment(
    db: AsyncSession, *, actor: Actor, invoice_id: UUID, payment_id: UUID
) -> PaymentResponse:
    invoice = await locks.lock_company_record(db, Invoice, invoice_id)
    payment = await db.get(Payment, payment_id)
    if payment is None or payment.invoice_id != invoice_id:
        raise NotFoundError(f"payment_id={payment_id} does not exist on invoice_id={invoice_id}")
    if not is_reversible(payment, invoice):
        raise PaymentNotReversibleError(
            f"payment_id={payment_id} has method={payment.method}, status={payment.status} "
            f"and reversed_at={payment.reversed_at}"
        )
    await payment_records.check_no_pending_payment(db, invoice_id=invoice_id)
    payment.reversed_at = actor.now
    payment.reversed_by = actor.member.id
    invoice.paid_amount -= payment.amount
    if invoice.status == InvoiceStatus.PAID and invoice.paid_amount < invoice.total:
        invoice.status = InvoiceStatus.OVERDUE if actor.today > invoice.due_date else InvoiceStatus.UNPAID
    await credit_ledger.apply_credit(db, company_ids=[invoice.company_id], now=actor.now)
    recipient = await companies.get_recipient(db, company_id=invoice.company_id)
    billing_notifications.notify_payment_reversed(
        db, payment=payment, invoice=invoice, recipient=recipient, now=actor.now
    )
    await audit_log.add_event(db, actor, AuditAction.PAYMENT_REVERSED, payment)
    events.publish_company_change(db, ChangeEvent.INVOICE, company_id=invoice.company_id)
    return PaymentResponse.model_validate(payment)
