from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from portico.api.common.dependencies import CurrentActor, Database
from portico.api.common.idempotency import Idempotency
from portico.schemas.usage.plans import PlanPage, PlanRequest, PlanResponse
from portico.services.usage import plans

router = APIRouter(prefix="/plans")


@router.get("")
async def list_plans(db: Database) -> PlanPage:
    return await plans.list_plans(db)


@router.post("", status_code=201)
async def create_plan(body: PlanRequest, db: Database, idempotency: Idempotency) -> PlanResponse:
    return idempotency.store_response(await plans.create_plan(db, request=body))


@router.put("/{planId}")
async def update_plan(
    plan_id: Annotated[UUID, Path(alias="planId")], body: PlanRequest, db: Database, actor: CurrentActor
) -> PlanResponse:
    return await plans.update_plan(db, actor=actor, plan_id=plan_id, request=body)
