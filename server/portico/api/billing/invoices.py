from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from portico.api.common.dependencies import CurrentActor, Cursor, Database
from portico.api.common.downloads import PdfResponse, build_download_headers
from portico.documents import pdf_worker
from portico.schemas.billing.invoices import InvoiceResponse, StatementPage
from portico.services.billing.invoices import invoice_documents, invoice_queries

router = APIRouter(prefix="/invoices", tags=["Billing"])

InvoiceId = Annotated[UUID, Path(alias="invoiceId")]


@router.get("")
async def get_statement(db: Database, actor: CurrentActor, cursor: Cursor = None) -> StatementPage:
    return await invoice_queries.get_statement(db, member_id=actor.member.id, cursor=cursor)


@router.get("/{invoiceId}")
async def get_invoice(invoice_id: InvoiceId, db: Database, actor: CurrentActor) -> InvoiceResponse:
    invoice = await invoice_queries.get_own_invoice(db, member_id=actor.member.id, invoice_id=invoice_id)
    return await invoice_queries.describe_invoice(db, invoice=invoice)


@router.get("/{invoiceId}/pdf", response_class=PdfResponse)
async def get_invoice_pdf(invoice_id: InvoiceId, db: Database, actor: CurrentActor) -> PdfResponse:
    invoice = await invoice_queries.get_visible_invoice(db, actor=actor, invoice_id=invoice_id)
    document = await invoice_documents.load_document(db, invoice=invoice, center=actor.center)
    # Returns the connection to the pool before the rendering starts.
    await db.commit()
    content = await pdf_worker.render_document(document)
    return PdfResponse(content, headers=build_download_headers(document.file_name))
