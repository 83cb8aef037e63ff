"""Turns drafts into numbered invoices and credit notes."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ChangeEvent
from portico.core.money import ZERO, calculate_totals
from portico.core.search import normalize_search_text
from portico.models.center import Center
from portico.models.credit import CreditNote
from portico.models.invoice import Invoice, InvoiceStatus
from portico.models.invoice_line import InvoiceLine
from portico.services.billing import billing_notifications
from portico.services.billing.credit import credit_ledger
from portico.services.billing.drafts import Draft, InvoiceDates
from portico.services.common import events, locks
from portico.services.usage.line_drafts import sum_amounts


@dataclass(frozen=True)
class IssuedDocuments:
    invoices: list[Invoice] = field(default_factory=list)
    credit_notes: list[CreditNote] = field(default_factory=list)


async def issue_documents(
    db: AsyncSession,
    *,
    drafts: Sequence[Draft],
    dates: InvoiceDates,
    now: datetime,
    batch_id: UUID | None = None,
) -> IssuedDocuments:
    """Store the drafts of locked companies, pay invoices from credit, and notify.

    The center's lock keeps both series of numbers free of gaps.
    """
    issued = IssuedDocuments()
    if not drafts:
        return issued
    center = await locks.lock_center(db)
    today = center.get_date(now)
    for draft in drafts:
        if sum_amounts(draft.lines) < 0:
            issued.credit_notes.append(build_numbered_credit_note(draft, center, today))
        else:
            issued.invoices.append(build_numbered_invoice(draft, dates, center, today, batch_id))
    db.add_all([*issued.invoices, *issued.credit_notes])
    await db.flush()

    recipients = {draft.recipient.company.id: draft.recipient for draft in drafts}
    for note in issued.credit_notes:
        credit_ledger.add_credit_note(db, note=note, now=now)
        billing_notifications.notify_credit_note_issued(
            db, note=note, recipient=recipients[note.company_id], now=now
        )
    await credit_ledger.apply_credit(db, company_ids=recipients, now=now)
    for invoice in issued.invoices:
        billing_notifications.notify_invoice_issued(
            db, invoice=invoice, recipient=recipients[invoice.company_id], now=now
        )
    # One event for the batch, so that the phones of staff refetch once.
    events.publish_event(
        db,
        ChangeEvent.INVOICE,
        channels=[*map(events.get_company_channel, recipients), events.BILLING_STAFF_CHANNEL],
    )
    return issued


def build_numbered_invoice(
    draft: Draft, dates: InvoiceDates, center: Center, today: date, batch_id: UUID | None
) -> Invoice:
    """Build the invoice with the center's next number."""
    center.last_invoice_sequence += 1
    totals = calculate_totals((line.amount for line in draft.lines), draft.tax_percent, center.currency)
    values = build_shared_values(draft, center, today)
    return Invoice(
        **values,
        **vars(totals),
        **vars(dates),
        sequence=center.last_invoice_sequence,
        number=f"INV-{center.last_invoice_sequence:05d}",
        batch_id=batch_id,
        paid_amount=ZERO,
        search_text=normalize_search_text(f"{values['bill_to_name']} {values['bill_to_company']}"),
        status=InvoiceStatus.UNPAID if totals.total else InvoiceStatus.PAID,
    )


def build_numbered_credit_note(draft: Draft, center: Center, today: date) -> CreditNote:
    """Build the credit note with the center's next number."""
    center.last_credit_note_sequence += 1
    totals = calculate_totals((-line.amount for line in draft.lines), draft.tax_percent, center.currency)
    return CreditNote(
        **build_shared_values(draft, center, today),
        **vars(totals),
        sequence=center.last_credit_note_sequence,
        number=f"CN-{center.last_credit_note_sequence:05d}",
    )


def build_shared_values(draft: Draft, center: Center, today: date) -> dict[str, object]:
    company, contacts = draft.recipient.company, draft.recipient.contacts
    return {
        "company_id": company.id,
        "member_id": contacts[0].id if contacts else company.first_member_id,
        "issued_at": today,
        "currency": center.currency,
        "tax_percent": draft.tax_percent,
        "issuer_name": center.name,
        "issuer_address": center.legal_address,
        "issuer_tax_id": center.tax_id,
        "issuer_email": center.contact_email,
        "issuer_phone": center.contact_phone,
        "bill_to_name": contacts[0].name if contacts else company.name,
        "bill_to_company": company.name,
        "bill_to_address": company.billing_address,
        "bill_to_tax_id": company.tax_id,
        "purchase_order": company.purchase_order,
        "lines": [
            InvoiceLine(**vars(line), line_index=index, company_id=company.id)
            for index, line in enumerate(draft.lines)
        ],
    }
