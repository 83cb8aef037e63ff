"""Credit notes that staff issue against one invoice."""

from dataclasses import replace
from decimal import Decimal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.core.contract import ChangeEvent, ErrorCode
from portico.core.errors import ConflictError, RuleError
from portico.core.money import ZERO, Totals, calculate_totals
from portico.models.invoice import Invoice, InvoiceStatus
from portico.models.invoice_line import InvoiceLine, LineKind
from portico.models.ticket import Ticket
from portico.schemas.billing.credit_notes import (
    CreditAmountRequest,
    CreditNotePreview,
    CreditNoteRequest,
    CreditNoteResponse,
)
from portico.services.audit import audit_log
from portico.services.billing import billing_notifications, document_issuing
from portico.services.billing.credit import (
    allocations,
    amounts,
    credit_ledger,
    credit_limits,
    credit_notes,
    duplicates,
)
from portico.services.billing.drafts import Draft
from portico.services.common import companies, events, locks, records
from portico.services.common.actor import Actor
from portico.services.usage.line_drafts import LineDraft


class InvoiceNotCreditableError(ConflictError):
    code = ErrorCode.INVOICE_NOT_CREDITABLE


class CreditNoteTooLargeError(RuleError):
    code = ErrorCode.CREDIT_NOTE_TOO_LARGE
    field = "subtotal"


async def preview_credit_note(
    db: AsyncSession, *, invoice_id: UUID, request: CreditAmountRequest
) -> CreditNotePreview:
    invoice = await records.get_record(db, Invoice, invoice_id)
    line = await find_line(db, invoice=invoice, line_id=request.line_id)
    totals = await price_credit(db, invoice=invoice, line=line, subtotal=request.subtotal)
    parts = await allocations.split_amount(db, Invoice.id == invoice.id, amount=totals.total)
    applied_amount = sum(part.amount for part in parts)
    return CreditNotePreview(
        **vars(totals),
        currency=invoice.currency,
        remaining_balance=invoice.balance - applied_amount,
        credit_amount=totals.total - applied_amount,
    )


async def issue_credit_note(
    db: AsyncSession, *, actor: Actor, invoice_id: UUID, request: CreditNoteRequest
) -> CreditNoteResponse:
    invoice = await locks.lock_company_record(db, Invoice, invoice_id)
    # The caller adds the credit note to these tickets, which precede the center in the lock order.
    await locks.lock_tickets(db, Ticket.invoice_id == invoice.id)
    line = await find_line(db, invoice=invoice, line_id=request.line_id)
    totals = await price_credit(db, invoice=invoice, line=line, subtotal=request.subtotal)
    if request.refuse_duplicate:
        await duplicates.check_credit_note(
            db, invoice_id=invoice.id, subtotal=totals.subtotal, today=actor.today
        )
    recipient = await companies.get_recipient(db, company_id=invoice.company_id)
    draft = Draft(recipient, [build_line(invoice, line, totals.subtotal)], invoice.tax_percent)
    note = document_issuing.build_numbered_credit_note(draft, await locks.lock_center(db), actor.today)
    note.invoice_id, note.reason = invoice.id, request.reason
    note.tax, note.total = totals.tax, totals.total
    db.add(note)
    await db.flush()
    credit_ledger.add_credit_note(db, note=note, now=actor.now)
    await credit_ledger.pay_from_credit(db, Invoice.id == invoice.id, amount=note.total, now=actor.now)
    await credit_ledger.apply_credit(db, company_ids=[invoice.company_id], now=actor.now)
    billing_notifications.notify_credit_note_issued(db, note=note, recipient=recipient, now=actor.now)
    await audit_log.add_event(db, actor, AuditAction.CREDIT_NOTE_ISSUED, note)
    events.publish_company_change(db, ChangeEvent.INVOICE, company_id=invoice.company_id)
    return await credit_notes.load_response(db, note)


async def find_line(db: AsyncSession, *, invoice: Invoice, line_id: UUID | None) -> InvoiceLine | None:
    if line_id is None:
        return None
    line = await records.get_record(db, InvoiceLine, line_id)
    if line.invoice_id != invoice.id:
        raise records.build_not_found_error(InvoiceLine, line_id)
    return line


async def price_credit(
    db: AsyncSession, *, invoice: Invoice, line: InvoiceLine | None, subtotal: Decimal
) -> Totals:
    """Keep within what earlier credit notes have left, so that the last one takes the rest of the tax."""
    if invoice.status == InvoiceStatus.VOID:
        raise InvoiceNotCreditableError(f"invoice_id={invoice.id} is void")
    amounts.check_minor_unit(subtotal, invoice.currency, field="subtotal")
    limits = await credit_limits.get_limits(db, invoice_id=invoice.id)
    limits_by_line_id = {creditable_line.id: creditable_line.max_subtotal for creditable_line in limits.lines}
    limit = limits_by_line_id.get(line.id, ZERO) if line else limits.max_subtotal
    if subtotal > limit:
        raise CreditNoteTooLargeError(f"subtotal={subtotal} exceeds the {limit} that is left to credit")
    tax = calculate_totals([subtotal], invoice.tax_percent, invoice.currency).tax
    uncredited = await credit_limits.get_uncredited_totals(db, invoice)
    if subtotal == uncredited.subtotal or tax > uncredited.tax:
        tax = uncredited.tax
    return Totals(subtotal, tax, subtotal + tax)


def build_line(invoice: Invoice, line: InvoiceLine | None, subtotal: Decimal) -> LineDraft:
    draft = LineDraft(LineKind.STAFF_CREDIT, f"Credit on {invoice.number}", Decimal(1), -subtotal, -subtotal)
    if line is None:
        return draft
    return replace(draft, detail=line.description, month=line.month, credited_line_id=line.id)
