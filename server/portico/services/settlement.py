from uuid import UUID

from sqlalchemy import select

from portico.adapters.payment_gateway import Charge
from portico.models.invoice import Invoice, InvoiceStatus
from portico.models.payment import Payment, PaymentStatus
from portico.services import events
from portico.services.runtime import Runtime


async def settle_payment(runtime: Runtime, *, payment_id: UUID, charge: Charge) -> None:
    """Record the gateway's answer once. The invoice lock serializes the request and the reconcilers."""
    if charge.status == "pending":
        return
    lock_invoice = select(Invoice).join(Payment).where(Payment.id == payment_id).with_for_update(of=Invoice)
    async with runtime.begin_transaction() as db:
        invoice = (await db.scalars(lock_invoice)).one()
        payment = await db.get_one(Payment, payment_id)
        if payment.status != PaymentStatus.PENDING:
            return
        payment.status = PaymentStatus(charge.status)
        payment.provider_payment_id = charge.provider_payment_id
        payment.failure_reason = charge.failure_reason
        payment.settled_at = runtime.adapters.clock()
        if payment.status == PaymentStatus.SUCCEEDED:
            invoice.paid_amount += payment.amount
        if invoice.paid_amount >= invoice.total:
            invoice.status = InvoiceStatus.PAID
        events.publish_change(db, "invoice", member_id=invoice.member_id)
