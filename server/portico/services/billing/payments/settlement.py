"""Records a card payment's result once. The invoice's lock serializes the charge and the reconcilers."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.adapters.payment_gateway import Charge
from portico.core.contract import ChangeEvent
from portico.core.money import ZERO
from portico.models.invoice import Invoice
from portico.models.money_movement import MoneyMovement, MovementKind
from portico.models.payment import Payment, PaymentStatus
from portico.services.billing import billing_notifications
from portico.services.billing.credit import credit_ledger, money_movements
from portico.services.common import companies, events, locks
from portico.services.common.runtime import Runtime

RECHECK_DURATION = timedelta(hours=24)
MISSING_CHARGE_REASON = "The payment didn't reach the card provider"


async def settle_payment(runtime: Runtime, *, invoice_id: UUID, payment_id: UUID, charge: Charge) -> None:
    """Record the gateway's result, which also replaces a provisional failure."""
    if charge.status == "pending":
        return
    async with runtime.begin_transaction() as db:
        invoice = await locks.lock_company_record(db, Invoice, invoice_id)
        payment = await db.get_one(Payment, payment_id)
        if payment.status == PaymentStatus.PENDING or payment.is_provisionally_failed:
            await record_result(
                db, payment=payment, invoice=invoice, charge=charge, now=runtime.adapters.clock()
            )
            payment.recheck_until = None


async def fail_payment_provisionally(runtime: Runtime, *, invoice_id: UUID, payment_id: UUID) -> None:
    """Fail a pending payment for which the gateway has no charge, and have the reconciler recheck it."""
    now = runtime.adapters.clock()
    async with runtime.begin_transaction() as db:
        invoice = await locks.lock_company_record(db, Invoice, invoice_id)
        payment = await db.get_one(Payment, payment_id)
        if payment.status == PaymentStatus.PENDING:
            charge = Charge(status="failed", failure_reason=MISSING_CHARGE_REASON)
            # Set first, because the notification's failure_kind derives from it.
            payment.recheck_until = now + RECHECK_DURATION
            await record_result(db, payment=payment, invoice=invoice, charge=charge, now=now)


async def record_result(
    db: AsyncSession, *, payment: Payment, invoice: Invoice, charge: Charge, now: datetime
) -> None:
    # A provisional failure has been notified already.
    should_notify_failure = payment.status == PaymentStatus.PENDING
    payment.status = PaymentStatus(charge.status)
    payment.provider_payment_id = charge.provider_payment_id
    payment.failure_reason = charge.failure_reason
    payment.settled_at = now
    if payment.status == PaymentStatus.FAILED:
        await credit_ledger.apply_credit(db, company_ids=[invoice.company_id], now=now)
    if payment.status == PaymentStatus.SUCCEEDED:
        await apply_charge(db, payment=payment, invoice=invoice, now=now)
    elif should_notify_failure:
        recipient = await companies.get_recipient(db, company_id=invoice.company_id)
        billing_notifications.notify_payment_failed(
            db, payment=payment, invoice=invoice, recipient=recipient, now=now
        )
    events.publish_company_change(db, ChangeEvent.INVOICE, company_id=invoice.company_id)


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
    await money_movements.insert_movement(db, movement)
    payment.movement_id = movement.id
    payment.excess_amount = max(ZERO, payment.amount - invoice.balance)
    invoice.add_paid_amount(payment.amount - payment.excess_amount)
    await money_movements.post_movement(db, movement=movement, now=now)
    recipient = await companies.get_recipient(db, company_id=invoice.company_id)
    billing_notifications.notify_payment_received(
        db, payment=payment, invoice=invoice, recipient=recipient, now=now
    )
