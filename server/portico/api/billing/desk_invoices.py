from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from portico.api.billing.invoices import InvoiceId
from portico.api.billing.payments import PaymentId
from portico.api.common.dependencies import CurrentActor, Cursor, Database, SearchQuery
from portico.api.common.idempotency import Idempotency
from portico.schemas.billing.desk_invoices import (
    DeskInvoicePage,
    DeskInvoiceResponse,
    InvoiceFilter,
    VoidInvoiceRequest,
)
from portico.schemas.billing.invoices import InvoiceHeader
from portico.schemas.billing.payments import ManualPaymentRequest, PaymentResponse
from portico.services.billing.invoices import desk_invoice_queries, voiding
from portico.services.billing.payments import manual_payments

router = APIRouter(prefix="/invoices")


@router.get("")
async def list_desk_invoices(
    db: Database,
    status: InvoiceFilter | None = None,
    member_id: Annotated[UUID | None, Query(alias="memberId")] = None,
    query: SearchQuery = "",
    cursor: Cursor = None,
) -> DeskInvoicePage:
    return await desk_invoice_queries.list_invoices(
        db, status=status, member_id=member_id, query=query, cursor=cursor
    )


@router.get("/{invoiceId}")
async def get_desk_invoice(invoice_id: InvoiceId, db: Database) -> DeskInvoiceResponse:
    return await desk_invoice_queries.get_invoice(db, invoice_id=invoice_id)


@router.post("/{invoiceId}/void", status_code=200)
async def void_invoice(
    invoice_id: InvoiceId,
    body: VoidInvoiceRequest,
    db: Database,
    actor: CurrentActor,
    idempotency: Idempotency,
) -> InvoiceHeader:
    invoice = await voiding.void_invoice(db, invoice_id=invoice_id, reason=body.reason, now=actor.now)
    return idempotency.store_response(InvoiceHeader.model_validate(invoice))


@router.post("/{invoiceId}/payments", status_code=201)
async def record_payment(
    invoice_id: InvoiceId,
    body: ManualPaymentRequest,
    db: Database,
    actor: CurrentActor,
    idempotency: Idempotency,
) -> PaymentResponse:
    payment = await manual_payments.record_payment(db, actor=actor, invoice_id=invoice_id, request=body)
    return idempotency.store_response(PaymentResponse.model_validate(payment))


@router.post("/{invoiceId}/payments/{paymentId}/reverse")
async def reverse_payment(
    invoice_id: InvoiceId, payment_id: PaymentId, db: Database, actor: CurrentActor
) -> PaymentResponse:
    payment = await manual_payments.reverse_payment(
        db, actor=actor, invoice_id=invoice_id, payment_id=payment_id
    )
    return PaymentResponse.model_validate(payment)
