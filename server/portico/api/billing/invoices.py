from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from portico.api.common.dependencies import CurrentActor, CurrentRuntime, Cursor, Database, DetachedActor
from portico.api.common.downloads import PdfResponse, build_download_headers
from portico.models.invoice import Invoice
from portico.schemas.billing.invoices import OwnInvoiceResponse, StatementPage
from portico.services.billing import pdf_rendering
from portico.services.billing.invoices import invoice_queries

router = APIRouter(prefix="/invoices", tags=["Billing"])

InvoiceId = Annotated[UUID, Path(alias="invoiceId")]


@router.get("")
async def get_statement(db: Database, actor: CurrentActor, cursor: Cursor = None) -> StatementPage:
    return await invoice_queries.list_own_invoices(db, actor=actor, cursor=cursor)


@router.get("/{invoiceId}")
async def get_invoice(invoice_id: InvoiceId, db: Database, actor: CurrentActor) -> OwnInvoiceResponse:
    return await invoice_queries.get_own_invoice(db, actor=actor, invoice_id=invoice_id)


@router.get("/{invoiceId}/pdf", response_class=PdfResponse)
async def get_invoice_pdf(
    invoice_id: InvoiceId, runtime: CurrentRuntime, actor: DetachedActor
) -> PdfResponse:
    pdf = await pdf_rendering.render_visible_document(runtime, Invoice, invoice_id, actor=actor)
    return PdfResponse(pdf.content, headers=build_download_headers(pdf.file_name))
