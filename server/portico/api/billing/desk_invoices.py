from portico.api.billing.invoices import InvoiceId
from portico.api.billing.payments import PaymentId
from portico.api.common.dependencies import (
    CompanyIdQuery,
    CurrentActor,
    Cursor,
    Database,
    MemberIdQuery,
    SearchQuery,
)
from portico.api.common.desk_routers import create_desk_router
from portico.api.common.idempotency import Idempotency
from portico.models.member import Permission
from portico.schemas.billing.credit_notes import (
    CreditAmountRequest,
    CreditLimits,
    CreditNotePreview,
    CreditNoteRequest,
    CreditNoteResponse,
)
from portico.schemas.billing.desk_invoices import (
    DeskInvoicePage,
    DeskInvoiceResponse,
    DeskInvoiceTotals,
    InvoiceFilter,
    VoidInvoiceRequest,
)
from portico.schemas.billing.invoices import InvoiceHeader, InvoiceResponse
from portico.schemas.billing.issuing import InvoicePreview, InvoicePreviewRequest, InvoiceRequest
from portico.schemas.billing.payments import ManualPaymentRequest, PaymentResponse, PaymentResultRequest
from portico.services.billing.credit import credit_limits, staff_credit_notes
from portico.services.billing.invoices import desk_invoice_queries, invoice_previews, issuing, voiding
from portico.services.billing.payments import manual_payments, stalled_payments
from portico.services.help import ticket_messages

router = create_desk_router("/invoices", permission=Permission.BILLING)


@router.post("/preview")
async def preview_invoice(body: InvoicePreviewRequest, db: Database, actor: CurrentActor) -> InvoicePreview:
    return await invoice_previews.preview_invoice(db, actor=actor, request=body)


@router.post("", status_code=201)
async def issue_invoice(
    body: InvoiceRequest, db: Database, actor: CurrentActor, idempotency: Idempotency
) -> InvoiceResponse | CreditNoteResponse:
    return idempotency.store_response(await issuing.issue_invoice(db, actor=actor, request=body))


@router.get("")
async def list_desk_invoices(
    db: Database,
    status: InvoiceFilter | None = None,
    member_id: MemberIdQuery = None,
    company_id: CompanyIdQuery = None,
    query: SearchQuery = "",
    cursor: Cursor = None,
) -> DeskInvoicePage:
    return await desk_invoice_queries.list_invoices(
        db, status=status, member_id=member_id, company_id=company_id, query=query, cursor=cursor
    )


# Apart from the list, so that its pages do not wait for a sum over every invoice.
@router.get("/totals")
async def get_desk_invoice_totals(
    db: Database,
    status: InvoiceFilter | None = None,
    member_id: MemberIdQuery = None,
    company_id: CompanyIdQuery = None,
    query: SearchQuery = "",
) -> DeskInvoiceTotals:
    return await desk_invoice_queries.get_totals(
        db, status=status, member_id=member_id, company_id=company_id, query=query
    )


@router.get("/{invoiceId}")
async def get_desk_invoice(invoice_id: InvoiceId, db: Database, actor: CurrentActor) -> DeskInvoiceResponse:
    return await desk_invoice_queries.get_invoice(db, actor=actor, invoice_id=invoice_id)


@router.post("/{invoiceId}/void", status_code=200)
async def void_invoice(
    invoice_id: InvoiceId,
    body: VoidInvoiceRequest,
    db: Database,
    actor: CurrentActor,
    idempotency: Idempotency,
) -> InvoiceHeader:
    invoice = await voiding.void_invoice(db, actor=actor, invoice_id=invoice_id, request=body)
    return idempotency.store_response(invoice, subject_member_id=invoice.member_id)


@router.post("/{invoiceId}/payments", status_code=201)
async def record_payment(
    invoice_id: InvoiceId,
    body: ManualPaymentRequest,
    db: Database,
    actor: CurrentActor,
    idempotency: Idempotency,
) -> PaymentResponse:
    payment = await manual_payments.record_payment(db, actor=actor, invoice_id=invoice_id, request=body)
    return idempotency.store_response(payment)


@router.post("/{invoiceId}/payments/{paymentId}/reverse")
async def reverse_payment(
    invoice_id: InvoiceId, payment_id: PaymentId, db: Database, actor: CurrentActor
) -> PaymentResponse:
    return await manual_payments.reverse_payment(
        db, actor=actor, invoice_id=invoice_id, payment_id=payment_id
    )


@router.get("/{invoiceId}/credit-limits")
async def get_credit_limits(invoice_id: InvoiceId, db: Database) -> CreditLimits:
    return await credit_limits.get_limits(db, invoice_id=invoice_id)


@router.post("/{invoiceId}/credit-notes/preview")
async def preview_credit_note(
    invoice_id: InvoiceId, body: CreditAmountRequest, db: Database
) -> CreditNotePreview:
    return await staff_credit_notes.preview_credit_note(db, invoice_id=invoice_id, request=body)


@router.post("/{invoiceId}/credit-notes", status_code=201)
async def issue_credit_note(
    invoice_id: InvoiceId,
    body: CreditNoteRequest,
    db: Database,
    actor: CurrentActor,
    idempotency: Idempotency,
) -> CreditNoteResponse:
    note = await staff_credit_notes.issue_credit_note(db, actor=actor, invoice_id=invoice_id, request=body)
    await ticket_messages.add_credit_note(
        db, actor=actor, credit_note_id=note.id, invoice_id=invoice_id, line_id=body.line_id
    )
    return idempotency.store_response(note)


@router.post("/{invoiceId}/payments/{paymentId}/resolve", status_code=200)
async def resolve_payment(
    invoice_id: InvoiceId,
    payment_id: PaymentId,
    body: PaymentResultRequest,
    db: Database,
    actor: CurrentActor,
    idempotency: Idempotency,
) -> PaymentResponse:
    payment = await stalled_payments.resolve_payment(
        db, actor=actor, invoice_id=invoice_id, payment_id=payment_id, request=body
    )
    return idempotency.store_response(payment)
