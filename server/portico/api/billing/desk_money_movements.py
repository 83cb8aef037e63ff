from portico.api.billing.money_movements import MovementId
from portico.api.common.dependencies import CompanyId, CurrentActor, Cursor, Database
from portico.api.common.desk_routers import create_desk_router
from portico.api.common.idempotency import Idempotency
from portico.models.company import Company
from portico.models.member import Permission
from portico.models.money_movement import MovementKind
from portico.schemas.billing.credit_entries import CreditEntryPage
from portico.schemas.billing.money_movements import (
    MoneyMovementPage,
    MoneyMovementResponse,
    MovementGroup,
    PaymentPreview,
    PaymentPreviewRequest,
    RefundRequest,
    ReversalPreview,
)
from portico.schemas.billing.payments import ManualPaymentRequest, MovementRequest
from portico.services.billing.credit import credit_entries, desk_movements, movement_queries, reversals
from portico.services.billing.payments import manual_payments
from portico.services.common import records

router = create_desk_router(permission=Permission.BILLING)


@router.get("/companies/{companyId}/money-movements")
async def list_company_movements(
    company_id: CompanyId, db: Database, group: MovementGroup = "payments", cursor: Cursor = None
) -> MoneyMovementPage:
    company = await records.get_record(db, Company, company_id)
    return await movement_queries.list_movements(db, company_id=company.id, group=group, cursor=cursor)


@router.get("/companies/{companyId}/credit-entries")
async def list_company_credit_entries(
    company_id: CompanyId, db: Database, cursor: Cursor = None
) -> CreditEntryPage:
    company = await records.get_record(db, Company, company_id)
    return await credit_entries.list_entries(db, company_id=company.id, cursor=cursor)


@router.post("/companies/{companyId}/payments/preview")
async def preview_company_payment(
    company_id: CompanyId, body: PaymentPreviewRequest, db: Database, actor: CurrentActor
) -> PaymentPreview:
    return await manual_payments.preview_company_payment(db, actor=actor, company_id=company_id, request=body)


@router.post("/companies/{companyId}/payments", status_code=201)
async def record_company_payment(
    company_id: CompanyId,
    body: ManualPaymentRequest,
    db: Database,
    actor: CurrentActor,
    idempotency: Idempotency,
) -> MoneyMovementResponse:
    movement = await desk_movements.record_movement(
        db, actor=actor, company_id=company_id, kind=MovementKind.PAYMENT, request=body
    )
    return idempotency.store_response(movement)


@router.post("/companies/{companyId}/deposits", status_code=201)
async def record_deposit(
    company_id: CompanyId,
    body: ManualPaymentRequest,
    db: Database,
    actor: CurrentActor,
    idempotency: Idempotency,
) -> MoneyMovementResponse:
    movement = await desk_movements.record_movement(
        db, actor=actor, company_id=company_id, kind=MovementKind.DEPOSIT, request=body
    )
    return idempotency.store_response(movement)


@router.post("/companies/{companyId}/deposit-releases", status_code=201)
async def release_deposit(
    company_id: CompanyId, body: MovementRequest, db: Database, actor: CurrentActor, idempotency: Idempotency
) -> MoneyMovementResponse:
    movement = await desk_movements.record_movement(
        db, actor=actor, company_id=company_id, kind=MovementKind.DEPOSIT_RELEASE, request=body
    )
    return idempotency.store_response(movement)


@router.post("/companies/{companyId}/refunds", status_code=201)
async def record_refund(
    company_id: CompanyId, body: RefundRequest, db: Database, actor: CurrentActor, idempotency: Idempotency
) -> MoneyMovementResponse:
    movement = await desk_movements.record_movement(
        db, actor=actor, company_id=company_id, kind=MovementKind.REFUND, request=body
    )
    return idempotency.store_response(movement)


@router.post("/money-movements/{movementId}/reverse/preview")
async def preview_reversal(movement_id: MovementId, db: Database, actor: CurrentActor) -> ReversalPreview:
    return await reversals.preview_reversal(db, actor=actor, movement_id=movement_id)


@router.post("/money-movements/{movementId}/reverse")
async def reverse_movement(
    movement_id: MovementId, db: Database, actor: CurrentActor
) -> MoneyMovementResponse:
    return await reversals.reverse_movement(db, actor=actor, movement_id=movement_id)
