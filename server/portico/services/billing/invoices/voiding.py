from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.errors import ConflictError
from portico.models.invoice import Invoice, InvoiceStatus
from portico.services.billing import billing_notifications
from portico.services.billing.payments import payment_records
from portico.services.common import events


class InvoiceNotVoidableError(ConflictError):
    code = "invoice_not_voidable"


def is_voidable(invoice: Invoice) -> bool:
    return invoice.status != InvoiceStatus.VOID and invoice.paid_amount == 0


async def void_invoice(db: AsyncSession, *, invoice_id: UUID, reason: str, now: datetime) -> Invoice:
    invoice, member = await payment_records.lock_invoice(db, invoice_id=invoice_id)
    if not is_voidable(invoice):
        raise InvoiceNotVoidableError(
            f"invoice_id={invoice_id} has status={invoice.status} and paid_amount={invoice.paid_amount}"
        )
    await payment_records.check_no_pending_payment(db, invoice_id=invoice_id)
    invoice.status = InvoiceStatus.VOID
    invoice.voided_at = now
    invoice.void_reason = reason
    billing_notifications.notify_invoice_voided(db, invoice=invoice, member=member, now=now)
    events.publish_change(db, "invoice", member_id=member.id)
    # The invoice's overage lines become unbilled again.
    events.publish_change(db, "usage", member_id=member.id)
    return invoice
