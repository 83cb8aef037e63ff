from portico.api.billing.invoices import InvoiceId
from portico.api.common.dependencies import CompanyId, CurrentActor, Database
from portico.api.common.desk_routers import create_desk_router
from portico.api.common.idempotency import Idempotency
from portico.models.member import Permission
from portico.schemas.billing.reminders import DeliveryResponse
from portico.services.billing.invoices import reminders

router = create_desk_router("", permission=Permission.BILLING)


@router.post("/invoices/{invoiceId}/remind", status_code=200)
async def remind_invoice(
    invoice_id: InvoiceId, db: Database, actor: CurrentActor, idempotency: Idempotency
) -> DeliveryResponse:
    return idempotency.store_response(await reminders.remind_invoice(db, actor=actor, invoice_id=invoice_id))


@router.post("/invoices/{invoiceId}/resend", status_code=200)
async def resend_invoice(
    invoice_id: InvoiceId, db: Database, actor: CurrentActor, idempotency: Idempotency
) -> DeliveryResponse:
    return idempotency.store_response(await reminders.resend_invoice(db, actor=actor, invoice_id=invoice_id))


@router.post("/companies/{companyId}/remind", status_code=200)
async def remind_company(
    company_id: CompanyId, db: Database, actor: CurrentActor, idempotency: Idempotency
) -> DeliveryResponse:
    return idempotency.store_response(await reminders.remind_company(db, actor=actor, company_id=company_id))
