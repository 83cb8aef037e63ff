from fastapi import APIRouter

from portico.api.common.dependencies import CurrentActor, Database
from portico.api.common.idempotency import Idempotency
from portico.schemas.billing.invoices import InvoiceResponse
from portico.schemas.billing.issuing import InvoicePreview, InvoicePreviewRequest, InvoiceRequest
from portico.services.billing.invoices import invoice_previews, invoice_queries, issuing

router = APIRouter(prefix="/invoices")


@router.post("/preview")
async def preview_invoice(body: InvoicePreviewRequest, db: Database, actor: CurrentActor) -> InvoicePreview:
    return await invoice_previews.preview_invoice(db, actor=actor, request=body)


@router.post("", status_code=201)
async def issue_invoice(
    body: InvoiceRequest, db: Database, actor: CurrentActor, idempotency: Idempotency
) -> InvoiceResponse:
    invoice = await issuing.issue_invoice(db, request=body, center=actor.center, now=actor.now)
    return idempotency.store_response(
        invoice_queries.build_response(invoice, invoice.lines, invoice_payments=[])
    )
