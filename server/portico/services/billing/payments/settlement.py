"""Records a card payment's result once. The invoice's lock serializes the charge and the reconcilers."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.adapters.payment_gateway import Charge
from portico.core.contract import ChangeEvent
from portico.core.money import ZERO
from portico.models.invoice import Invoice
from portico.models.money_movement import MoneyMovement, MovementKind
from portico.models.payment import FailureKind, Payment, PaymentStatus
from portico.services.billing import billing_notifications
from portico.services.billing.credit import credit_ledger, money_movements
from portico.services.common import companies, events, locks
from portico.services.common.runtime import Runtime

# For a result that the gateway did not give.
RECHECK_DURATION = timedelta(days=30)
# A decline has the gateway's own reason.
REASONS_BY_FAILURE_KIND = {
    FailureKind.PROVIDER_UNAVAILABLE: "The payment didn't reach the card provider",
    FailureKind.CANCELLED: "The bank's confirmation was cancelled",
    FailureKind.EXPIRED: "It wasn't confirmed with the bank in time",
    FailureKind.NOT_CHARGED: "Reception found no charge at the card provider",
}


async def record_charge(
    runtime: Runtime,
    *,
    invoice_id: UUID,
    payment_id: UUID,
    charge: Charge,
    failure_kind: FailureKind = FailureKind.DECLINED,
) -> None:
    """Record the gateway's answer. Its final result also replaces a provisional one."""
    now = runtime.adapters.clock()
    async with runtime.begin_transaction() as db:
        invoice = await locks.lock_company_record(db, Invoice, invoice_id)
        payment = await db.get_one(Payment, payment_id)
        if charge.status == "pending":
            if payment.status == PaymentStatus.PENDING:
                record_progress(db, payment=payment, charge=charge)
        elif payment.status == PaymentStatus.SUCCEEDED and payment.is_provisional:
            # A reversal can take back credit that is spent, so it is left to staff.
            payment.contradicted_at = now if charge.status == "failed" else None
            payment.recheck_until = None
        elif payment.status == PaymentStatus.PENDING or payment.is_provisional:
            payment.recheck_until = None
            await record_result(
                db, payment=payment, invoice=invoice, charge=charge, failure_kind=failure_kind, now=now
            )


def record_progress(db: AsyncSession, *, payment: Payment, charge: Charge) -> None:
    if bool(payment.action_url) != bool(charge.action_url):
        events.publish_company_change(db, ChangeEvent.INVOICE, company_id=payment.company_id)
    payment.provider_payment_id = charge.provider_payment_id or payment.provider_payment_id
    payment.action_url = charge.action_url


async def record_missing_charge(runtime: Runtime, *, invoice_id: UUID, payment_id: UUID) -> None:
    """Fail a pending payment, unless the gateway has reported its charge before, which can still succeed."""
    async with runtime.begin_transaction() as db:
        invoice = await locks.lock_company_record(db, Invoice, invoice_id)
        payment = await db.get_one(Payment, payment_id)
        if payment.status == PaymentStatus.PENDING and not (
            payment.provider_payment_id or payment.action_url
        ):
            now = runtime.adapters.clock()
            payment.recheck_until = now + RECHECK_DURATION
            await record_result(
                db,
                payment=payment,
                invoice=invoice,
                charge=Charge("failed"),
                failure_kind=FailureKind.PROVIDER_UNAVAILABLE,
                now=now,
            )


async def record_result(
    db: AsyncSession,
    *,
    payment: Payment,
    invoice: Invoice,
    charge: Charge,
    failure_kind: FailureKind,
    now: datetime,
) -> None:
    # A provisional failure has been notified already, and a member knows of their own cancellation.
    should_notify_failure = payment.status == PaymentStatus.PENDING and failure_kind != FailureKind.CANCELLED
    payment.status = PaymentStatus(charge.status)
    payment.provider_payment_id = charge.provider_payment_id or payment.provider_payment_id
    payment.action_url = None
    payment.settled_at = now
    events.publish_company_change(db, ChangeEvent.INVOICE, company_id=invoice.company_id)
    if payment.status == PaymentStatus.SUCCEEDED:
        payment.failure_kind = payment.failure_reason = None
        await apply_charge(db, payment=payment, invoice=invoice, now=now)
        return
    payment.failure_kind = failure_kind
    payment.failure_reason = REASONS_BY_FAILURE_KIND.get(failure_kind, charge.failure_reason)
    await credit_ledger.apply_credit(db, company_ids=[invoice.company_id], now=now)
    if should_notify_failure:
        recipient = await companies.get_recipient(db, company_id=invoice.company_id)
        billing_notifications.notify_payment_failed(
            db, payment=payment, invoice=invoice, recipient=recipient, now=now
        )


async def apply_charge(db: AsyncSession, *, payment: Payment, invoice: Invoice, now: datetime) -> None:
    """Pay the locked invoice with a succeeded card payment, and keep what it does not need as credit."""
    movement = MoneyMovement(
        company_id=invoice.company_id,
        kind=MovementKind.PAYMENT,
        amount=payment.amount,
        currency=payment.currency,
        method=payment.method,
        reference=payment.provider_payment_id,
        occurred_at=now,
    )
    db.add(movement)
    await db.flush()
    payment.movement_id = movement.id
    payment.excess_amount = max(ZERO, payment.amount - invoice.balance)
    invoice.add_paid_amount(payment.amount - payment.excess_amount)
    await money_movements.post_movement(db, movement=movement, now=now)
    recipient = await companies.get_recipient(db, company_id=invoice.company_id)
    billing_notifications.notify_payment_received(
        db, payment=payment, invoice=invoice, recipient=recipient, now=now
    )
