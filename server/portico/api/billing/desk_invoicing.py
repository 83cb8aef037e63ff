from fastapi import APIRouter

from portico.api.dependencies import CurrentActor, Database
from portico.api.idempotency import Idempotency
from portico.schemas.invoices import InvoiceResponse
from portico.schemas.invoicing import InvoicePreview, InvoicePreviewRequest, InvoiceRequest
from portico.services import invoice_previews, invoices, invoicing

router = APIRouter(prefix="/invoices")


@router.post("/preview")
async def preview_invoice(body: InvoicePreviewRequest, db: Database, actor: CurrentActor) -> InvoicePreview:
    return await invoice_previews.preview_invoice(db, actor=actor, request=body)


@router.post("", status_code=201)
async def issue_invoice(
    body: InvoiceRequest, db: Database, actor: CurrentActor, idempotency: Idempotency
) -> InvoiceResponse:
    invoice = await invoicing.issue_invoice(db, request=body, center=actor.center, now=actor.now)
    return idempotency.store_response(invoices.build_response(invoice, invoice.lines, invoice_payments=[]))
