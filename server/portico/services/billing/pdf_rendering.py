"""Renders an invoice, credit note or receipt in its current state, after the transaction has ended."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.adapters.email import Attachment
from portico.documents.credit_note_sections import CreditNoteDocument
from portico.documents.invoice_sections import InvoiceDocument
from portico.documents.receipt_sections import ReceiptDocument
from portico.documents.shared_sections import PdfDocument
from portico.models.billing_document import BillingDocument
from portico.models.center import Center
from portico.models.company import Company
from portico.models.credit import CreditNote
from portico.models.invoice import Invoice
from portico.models.photo import Photo
from portico.schemas.billing.invoice_lines import InvoiceLineResponse
from portico.services.billing.credit import credit_notes, movement_queries
from portico.services.billing.invoices import invoice_queries
from portico.services.billing.payments import payment_records
from portico.services.common import records
from portico.services.common.actor import Actor
from portico.services.common.center import get_center
from portico.services.common.runtime import Runtime


async def render_visible_document(
    runtime: Runtime, model: type[BillingDocument], document_id: UUID, *, actor: Actor
) -> Attachment:
    async with runtime.begin_transaction() as db:
        record = await records.get_visible_document(db, model, document_id, actor=actor)
        document = await load_document(db, record=record, center=actor.center)
    return Attachment(document.file_name, await runtime.pdf_worker.render_document(document))


async def render_visible_receipt(runtime: Runtime, *, movement_id: UUID, actor: Actor) -> Attachment:
    async with runtime.begin_transaction() as db:
        movement = await movement_queries.get_visible_movement(db, actor=actor, movement_id=movement_id)
        document = ReceiptDocument(
            record=movement,
            logo=await fetch_logo(db, actor.center),
            center=actor.center,
            company=await db.get_one(Company, movement.company_id),
        )
    return Attachment(document.file_name, await runtime.pdf_worker.render_document(document))


async def render_attachment(runtime: Runtime, *, document_id: UUID) -> Attachment:
    async with runtime.begin_transaction() as db:
        record: BillingDocument | None = await db.get(Invoice, document_id)
        if record is None:
            record = await db.get_one(CreditNote, document_id)
        document = await load_document(db, record=record, center=await get_center(db))
    return Attachment(document.file_name, await runtime.pdf_worker.render_document(document))


async def load_document(db: AsyncSession, *, record: BillingDocument, center: Center) -> PdfDocument:
    logo = await fetch_logo(db, center)
    if isinstance(record, Invoice):
        lines = await invoice_queries.list_lines(db, invoice_id=record.id)
        return InvoiceDocument(
            record=record,
            lines=[InvoiceLineResponse.model_validate(line) for line in lines],
            logo=logo,
            payments=await payment_records.list_payments(db, invoice_id=record.id),
            center=center,
        )
    note = await db.get_one(CreditNote, record.id)
    response = await credit_notes.load_response(db, note)
    return CreditNoteDocument(
        record=note, logo=logo, lines=response.lines, invoice_number=response.invoice_number
    )


async def fetch_logo(db: AsyncSession, center: Center) -> bytes | None:
    return await db.scalar(select(Photo.content).join(Center)) if center.photo_id else None
