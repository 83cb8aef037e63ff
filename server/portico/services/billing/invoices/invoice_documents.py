from uuid import UUID

from sqlalchemy import bindparam, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from portico.documents import pdf_worker
from portico.documents.invoice_sections import InvoiceDocument
from portico.models.center import Center
from portico.models.invoice import Invoice
from portico.services.billing.invoices import invoice_queries
from portico.services.billing.payments import payment_records
from portico.services.common.runtime import Runtime

SELECT_INVOICE_AND_CENTER = (
    select(Invoice, Center).join_from(Invoice, Center, true()).where(Invoice.id == bindparam("invoice_id"))
)


async def load_document(db: AsyncSession, *, invoice: Invoice, center: Center) -> InvoiceDocument:
    return InvoiceDocument(
        invoice=invoice,
        lines=await invoice_queries.list_lines(db, invoice_id=invoice.id),
        # The PDF lists only the payments that count toward `paid_amount`.
        payments=await payment_records.list_payments(db, invoice_id=invoice.id)
        if invoice.paid_amount
        else [],
        center=center,
    )


async def render_invoice_attachment(runtime: Runtime, invoice_id: UUID) -> tuple[str, bytes]:
    """Return the file name and the PDF of the invoice in its current state."""
    async with runtime.begin_transaction() as db:
        invoice, center = (await db.execute(SELECT_INVOICE_AND_CENTER, {"invoice_id": invoice_id})).one()
        document = await load_document(db, invoice=invoice, center=center)
    return document.file_name, await pdf_worker.render_document(document)
