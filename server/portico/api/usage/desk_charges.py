from typing import Annotated
from uuid import UUID

from fastapi import Path

from portico.api.common.dependencies import CompanyId, CurrentActor, Database
from portico.api.common.desk_routers import create_desk_router
from portico.api.common.idempotency import Idempotency
from portico.models.member import Permission
from portico.schemas.usage.charges import (
    PendingItemRequest,
    PendingItemResponse,
    PendingItemUpdate,
    SubscriptionRequest,
    SubscriptionResponse,
    SubscriptionUpdate,
)
from portico.services.usage import company_charges

router = create_desk_router(permission=None)
billing_router = create_desk_router(permission=Permission.BILLING)

SubscriptionId = Annotated[UUID, Path(alias="subscriptionId")]
PendingItemId = Annotated[UUID, Path(alias="pendingItemId")]


@billing_router.post("/companies/{companyId}/subscriptions", status_code=201)
async def create_monthly_item(
    company_id: CompanyId,
    body: SubscriptionRequest,
    db: Database,
    actor: CurrentActor,
    idempotency: Idempotency,
) -> SubscriptionResponse:
    return idempotency.store_response(
        await company_charges.create_monthly_item(db, actor=actor, company_id=company_id, request=body)
    )


@billing_router.patch("/subscriptions/{subscriptionId}")
async def update_subscription(
    subscription_id: SubscriptionId, body: SubscriptionUpdate, db: Database, actor: CurrentActor
) -> SubscriptionResponse:
    return await company_charges.update_subscription(
        db, actor=actor, subscription_id=subscription_id, request=body
    )


@billing_router.delete("/subscriptions/{subscriptionId}", status_code=204)
async def remove_subscription(subscription_id: SubscriptionId, db: Database, actor: CurrentActor) -> None:
    await company_charges.remove_subscription(db, actor=actor, subscription_id=subscription_id)


@router.post("/companies/{companyId}/pending-items", status_code=201)
async def create_pending_item(
    company_id: CompanyId,
    body: PendingItemRequest,
    db: Database,
    actor: CurrentActor,
    idempotency: Idempotency,
) -> PendingItemResponse:
    return idempotency.store_response(
        await company_charges.create_pending_item(db, actor=actor, company_id=company_id, request=body)
    )


@router.put("/pending-items/{pendingItemId}")
async def update_pending_item(
    item_id: PendingItemId, body: PendingItemUpdate, db: Database, actor: CurrentActor
) -> PendingItemResponse:
    return await company_charges.update_pending_item(db, actor=actor, item_id=item_id, request=body)


@router.delete("/pending-items/{pendingItemId}", status_code=204)
async def delete_pending_item(item_id: PendingItemId, db: Database, actor: CurrentActor) -> None:
    await company_charges.delete_pending_item(db, actor=actor, item_id=item_id)
