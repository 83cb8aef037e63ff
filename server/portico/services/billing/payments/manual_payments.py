"""Records and reverses payments for staff."""

from datetime import date, datetime, time
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.errors import ConflictError, NotFoundError, RuleError
from portico.models.invoice import Invoice, InvoiceStatus
from portico.models.payment import Payment, PaymentMethod, PaymentStatus
from portico.schemas.billing.payments import ManualPaymentRequest
from portico.services.billing import billing_notifications
from portico.services.billing.payments import payment_records
from portico.services.common import events
from portico.services.common.actor import Actor

BACKDATED_PAYMENT_TIME = time(12)


class AmountExceedsBalanceError(RuleError):
    code = "amount_exceeds_balance"
    field = "amount"


class FuturePaymentDateError(RuleError):
    code = "future_payment_date"
    field = "receivedOn"


class PaymentNotReversibleError(ConflictError):
    code = "payment_not_reversible"


async def record_payment(
    db: AsyncSession, *, actor: Actor, invoice_id: UUID, request: ManualPaymentRequest
) -> Payment:
    invoice, member = await payment_records.lock_invoice(db, invoice_id=invoice_id)
    payment_records.check_payable(invoice)
    await payment_records.check_no_pending_payment(db, invoice_id=invoice_id)
    if request.amount > invoice.balance:
        raise AmountExceedsBalanceError(f"amount={request.amount} exceeds balance={invoice.balance}")
    payment = Payment(
        id=uuid4(),
        invoice_id=invoice_id,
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
    payment_records.credit_payment(db, payment=payment, invoice=invoice, member=member, now=actor.now)
    events.publish_change(db, "invoice", member_id=member.id)
    return payment


def get_settlement_time(actor: Actor, received_on: date) -> datetime:
    if received_on > actor.today:
        raise FuturePaymentDateError(f"receivedOn={received_on} is after today={actor.today}")
    if received_on == actor.today:
        return actor.now
    return datetime.combine(received_on, BACKDATED_PAYMENT_TIME, actor.center.zone)


def is_reversible(payment: Payment, invoice: Invoice) -> bool:
    """A card payment is reversed only to record the refund of an overpayment."""
    if payment.status != PaymentStatus.SUCCEEDED or payment.reversed_at:
        return False
    return payment.method != PaymentMethod.CARD or invoice.overpaid_amount > 0


async def reverse_payment(db: AsyncSession, *, actor: Actor, invoice_id: UUID, payment_id: UUID) -> Payment:
    invoice, member = await payment_records.lock_invoice(db, invoice_id=invoice_id)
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
    billing_notifications.notify_payment_reversed(
        db, payment=payment, invoice=invoice, member=member, now=actor.now
    )
    events.publish_change(db, "invoice", member_id=member.id)
    return payment
