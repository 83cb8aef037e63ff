import asyncio
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.documents.invoice_pdf import render_invoice_pdf
from portico.documents.invoice_sections import InvoiceDocument
from portico.models.center import Center
from portico.models.invoice import Invoice
from portico.services import invoices, payments
from portico.services.center import get_center
from portico.services.runtime import Runtime

# One thread: reportlab subsets a font through a read position that all documents share.
PDF_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="pdf")


async def load_document(db: AsyncSession, *, invoice: Invoice, center: Center) -> InvoiceDocument:
    return InvoiceDocument(
        invoice=invoice,
        lines=await invoices.list_lines(db, invoice_id=invoice.id),
        payments=await payments.list_payments(db, invoice_id=invoice.id),
        center=center,
    )


async def render_document(document: InvoiceDocument) -> bytes:
    return await asyncio.get_running_loop().run_in_executor(PDF_EXECUTOR, render_invoice_pdf, document)


async def render_invoice_attachment(runtime: Runtime, invoice_id: UUID) -> tuple[str, bytes]:
    """Return the file name and the PDF of the invoice in its current state."""
    async with runtime.begin_transaction() as db:
        invoice = await invoices.get_invoice(db, invoice_id=invoice_id)
        document = await load_document(db, invoice=invoice, center=await get_center(db))
    return document.file_name, await render_document(document)
