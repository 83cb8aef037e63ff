from typing import Annotated
from uuid import UUID

from fastapi import Path

from portico.api.common.dependencies import CurrentActor, Database
from portico.api.common.desk_routers import create_desk_router
from portico.api.common.idempotency import Idempotency
from portico.models.member import Permission
from portico.schemas.usage.plans import PlanPage, PlanRequest, PlanResponse
from portico.services.usage import plans

router = create_desk_router("/plans", permission=None)
billing_router = create_desk_router("/plans", permission=Permission.BILLING)


@router.get("")
async def list_plans(db: Database) -> PlanPage:
    return await plans.list_plans(db)


@billing_router.post("", status_code=201)
async def create_plan(
    body: PlanRequest, db: Database, actor: CurrentActor, idempotency: Idempotency
) -> PlanResponse:
    return idempotency.store_response(await plans.create_plan(db, actor=actor, request=body))


@billing_router.put("/{planId}")
async def update_plan(
    plan_id: Annotated[UUID, Path(alias="planId")], body: PlanRequest, db: Database, actor: CurrentActor
) -> PlanResponse:
    return await plans.update_plan(db, actor=actor, plan_id=plan_id, request=body)
