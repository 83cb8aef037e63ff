from datetime import timedelta
from uuid import UUID

from portico.adapters.payment_gateway import CHARGE_TIMEOUT_SECONDS, Charge
from portico.models.payment import Payment, PaymentStatus
from portico.services.billing import billing_notifications
from portico.services.billing.payments import payment_records
from portico.services.common import events
from portico.services.common.runtime import Runtime

RECHECK_DURATION = timedelta(hours=24)
MISSING_CHARGE = Charge(status="failed", failure_reason="The payment didn't reach the card provider")


async def settle_payment(runtime: Runtime, *, invoice_id: UUID, payment_id: UUID, charge: Charge) -> None:
    """Record the gateway's answer once. The invoice lock serializes the request and the reconcilers."""
    if charge.status == "pending":
        return
    async with runtime.begin_transaction() as db:
        invoice, member = await payment_records.lock_invoice(db, invoice_id=invoice_id)
        payment = await db.get_one(Payment, payment_id)
        if not can_settle_payment(payment, charge):
            return
        now = runtime.adapters.clock()
        # After the timeout the app has stopped waiting, so the member would not see a failure.
        has_timed_out = (
            payment.status == PaymentStatus.PENDING
            and (now - payment.created_at).total_seconds() >= CHARGE_TIMEOUT_SECONDS
        )
        payment.status = PaymentStatus(charge.status)
        payment.provider_payment_id = charge.provider_payment_id
        payment.failure_reason = charge.failure_reason
        payment.settled_at = now
        payment.recheck_until = now + RECHECK_DURATION if charge is MISSING_CHARGE else None
        if payment.status == PaymentStatus.SUCCEEDED:
            payment_records.credit_payment(db, payment=payment, invoice=invoice, member=member, now=now)
        elif has_timed_out:
            billing_notifications.notify_payment_failed(
                db, payment=payment, invoice=invoice, member=member, now=now
            )
        events.publish_change(db, "invoice", member_id=invoice.member_id)


def can_settle_payment(payment: Payment, charge: Charge) -> bool:
    """A failure for a missing charge is provisional: the gateway's own result replaces it."""
    is_late_result = payment.recheck_until is not None and charge is not MISSING_CHARGE
    return payment.status == PaymentStatus.PENDING or is_late_result
