from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ChangeEvent, ErrorCode
from portico.core.errors import ConflictError
from portico.models.invoice import Invoice, InvoiceStatus
from portico.schemas.billing.desk_invoices import VoidInvoiceRequest
from portico.schemas.billing.invoices import InvoiceHeader
from portico.services.billing import billing_notifications
from portico.services.billing.payments import payment_records
from portico.services.common import events, locks, members
from portico.services.common.actor import Actor


class InvoiceNotVoidableError(ConflictError):
    code = ErrorCode.INVOICE_NOT_VOIDABLE


def is_voidable(invoice: Invoice) -> bool:
    return invoice.status != InvoiceStatus.VOID and invoice.paid_amount == 0


async def void_invoice(
    db: AsyncSession, *, actor: Actor, invoice_id: UUID, request: VoidInvoiceRequest
) -> InvoiceHeader:
    invoice = await locks.lock_record(db, Invoice, invoice_id)
    if not is_voidable(invoice):
        raise InvoiceNotVoidableError(
            f"invoice_id={invoice_id} has status={invoice.status} and paid_amount={invoice.paid_amount}"
        )
    await payment_records.check_no_pending_payment(db, invoice_id=invoice_id)
    invoice.status = InvoiceStatus.VOID
    invoice.voided_at = actor.now
    invoice.void_reason = request.reason
    member = await members.get_member(db, member_id=invoice.member_id)
    billing_notifications.notify_invoice_voided(db, invoice=invoice, member=member, now=actor.now)
    events.publish_change(db, ChangeEvent.INVOICE, member_id=member.id)
    # The invoice's overage lines become unbilled again.
    events.publish_change(db, ChangeEvent.USAGE, member_id=member.id)
    return InvoiceHeader.model_validate(invoice)
