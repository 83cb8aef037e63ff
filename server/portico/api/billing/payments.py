from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from portico.api.billing.invoices import InvoiceId
from portico.api.common.dependencies import CurrentActor, CurrentRuntime, Database, DetachedActor
from portico.api.common.idempotency import Idempotency
from portico.schemas.billing.payments import (
    CardFormResponse,
    CardPaymentRequest,
    OwnPaymentResponse,
    PaymentResponse,
)
from portico.services.billing.payments import card_payments, payment_actions, payment_records

router = APIRouter(tags=["Billing"])

PaymentId = Annotated[UUID, Path(alias="paymentId")]


@router.get("/invoices/{invoiceId}/card-form")
async def get_card_form(
    invoice_id: InvoiceId, runtime: CurrentRuntime, actor: DetachedActor
) -> CardFormResponse:
    return await card_payments.render_card_form(runtime, actor=actor, invoice_id=invoice_id)


@router.post("/invoices/{invoiceId}/payments", status_code=202)
async def start_payment(
    invoice_id: InvoiceId,
    body: CardPaymentRequest,
    db: Database,
    actor: CurrentActor,
    runtime: CurrentRuntime,
    idempotency: Idempotency,
) -> PaymentResponse:
    gateway = card_payments.get_gateway(runtime)
    payment = await card_payments.start_payment(
        db, gateway=gateway, actor=actor, invoice_id=invoice_id, request=body
    )
    return idempotency.store_response(payment)


@router.get("/payments/{paymentId}")
async def get_payment(payment_id: PaymentId, db: Database, actor: CurrentActor) -> OwnPaymentResponse:
    return await payment_records.get_own_payment(db, actor=actor, payment_id=payment_id)


@router.post("/payments/{paymentId}/refresh")
async def refresh_payment(
    payment_id: PaymentId, runtime: CurrentRuntime, actor: DetachedActor
) -> OwnPaymentResponse:
    return await payment_actions.refresh_payment(runtime, actor=actor, payment_id=payment_id)


@router.post("/payments/{paymentId}/cancel")
async def cancel_payment(
    payment_id: PaymentId, runtime: CurrentRuntime, actor: DetachedActor
) -> OwnPaymentResponse:
    return await payment_actions.cancel_payment(runtime, actor=actor, payment_id=payment_id)
