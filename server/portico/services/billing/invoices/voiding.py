from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.core.contract import ChangeEvent, ErrorCode
from portico.core.errors import ConflictError
from portico.models.invoice import Invoice, InvoiceStatus
from portico.models.payment import Payment
from portico.schemas.billing.desk_invoices import VoidInvoiceRequest
from portico.schemas.billing.invoices import InvoiceHeader
from portico.services.audit import audit_log
from portico.services.billing import billing_notifications
from portico.services.billing.credit import credit_ledger, credit_notes
from portico.services.billing.payments import payment_records
from portico.services.common import companies, events, locks
from portico.services.common.actor import Actor


class InvoiceNotVoidableError(ConflictError):
    code = ErrorCode.INVOICE_NOT_VOIDABLE


async def is_voidable(db: AsyncSession, invoice: Invoice, payments: Sequence[Payment]) -> bool:
    """Allow a void while only credit has paid the invoice, and no credit note corrects it."""
    credit_amount = sum(payment.amount for payment in credit_ledger.list_credit_payments(payments))
    if invoice.status == InvoiceStatus.VOID or invoice.paid_amount != credit_amount:
        return False
    return not await credit_notes.has_credit_note(db, invoice_id=invoice.id)


async def void_invoice(
    db: AsyncSession, *, actor: Actor, invoice_id: UUID, request: VoidInvoiceRequest
) -> InvoiceHeader:
    invoice = await locks.lock_company_record(db, Invoice, invoice_id)
    payments = await payment_records.list_payments(db, invoice_id=invoice_id)
    if not await is_voidable(db, invoice, payments):
        raise InvoiceNotVoidableError(
            f"invoice_id={invoice_id} is void, or has a received payment or a credit note"
        )
    await payment_records.check_no_pending_payment(db, invoice_id=invoice_id)
    old_values = audit_log.read_values(invoice)
    invoice.status = InvoiceStatus.VOID
    invoice.voided_at = actor.now
    invoice.void_reason = request.reason
    for payment in credit_ledger.list_credit_payments(payments):
        await credit_ledger.return_payment(db, actor=actor, payment=payment)
    await credit_ledger.apply_credit(db, company_ids=[invoice.company_id], now=actor.now)
    await audit_log.add_event(db, actor, AuditAction.INVOICE_VOIDED, invoice, old_values=old_values)
    recipient = await companies.get_recipient(db, company_id=invoice.company_id)
    billing_notifications.notify_invoice_voided(db, invoice=invoice, recipient=recipient, now=actor.now)
    events.publish_company_change(db, ChangeEvent.INVOICE, company_id=invoice.company_id)
    # The invoice's overage lines become unbilled again.
    events.publish_company_change(db, ChangeEvent.USAGE, company_id=invoice.company_id)
    return InvoiceHeader.model_validate(invoice)
