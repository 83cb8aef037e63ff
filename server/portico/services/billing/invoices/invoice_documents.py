"""Renders an invoice's PDF in its current state. The transaction ends before the rendering starts."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.adapters.email import Attachment
from portico.documents.invoice_sections import InvoiceDocument
from portico.models.center import Center
from portico.models.invoice import Invoice
from portico.services.billing.invoices import invoice_queries
from portico.services.billing.payments import payment_records
from portico.services.common import records
from portico.services.common.actor import Actor
from portico.services.common.center import get_center
from portico.services.common.runtime import Runtime


async def render_visible_invoice(runtime: Runtime, *, actor: Actor, invoice_id: UUID) -> Attachment:
    async with runtime.begin_transaction() as db:
        invoice = await records.get_visible_document(db, Invoice, invoice_id, actor=actor)
        document = await load_document(db, invoice=invoice, center=actor.center)
    return Attachment(document.file_name, await runtime.pdf_worker.render_document(document))


async def render_attachment(runtime: Runtime, *, invoice_id: UUID) -> Attachment:
    async with runtime.begin_transaction() as db:
        invoice = await db.get_one(Invoice, invoice_id)
        document = await load_document(db, invoice=invoice, center=await get_center(db))
    return Attachment(document.file_name, await runtime.pdf_worker.render_document(document))


async def load_document(db: AsyncSession, *, invoice: Invoice, center: Center) -> InvoiceDocument:
    return InvoiceDocument(
        invoice=invoice,
        lines=await invoice_queries.list_lines(db, invoice_id=invoice.id),
        payments=await payment_records.list_payments(db, invoice_id=invoice.id),
        center=center,
    )
