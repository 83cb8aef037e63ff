from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ChangeEvent, ErrorCode
from portico.core.errors import ConflictError
from portico.core.money import ZERO
from portico.models.plan import Allowance, Plan, ServiceCode
from portico.schemas.usage.plans import PlanPage, PlanRequest, PlanResponse
from portico.services.common import events, locks, records
from portico.services.common.actor import Actor
from portico.services.common.versions import advance_version
from portico.services.usage import plan_terms


class PlanNameTakenError(ConflictError):
    code = ErrorCode.PLAN_NAME_TAKEN
    field = "name"


async def list_plans(db: AsyncSession) -> PlanPage:
    plans = await db.scalars(select(Plan).order_by(Plan.monthly_fee, Plan.name))
    return PlanPage(items=plans.all())


async def create_plan(db: AsyncSession, *, request: PlanRequest) -> PlanResponse:
    await locks.lock_plans(db)
    plan = Plan()
    await save_plan(db, plan=plan, request=request)
    return PlanResponse.model_validate(plan)


async def update_plan(db: AsyncSession, *, actor: Actor, plan_id: UUID, request: PlanRequest) -> PlanResponse:
    """Apply the edit to the plan's members from the current month onward."""
    await locks.lock_plans(db)
    plan = await records.get_record(db, Plan, plan_id)
    advance_version(plan, request)
    await save_plan(db, plan=plan, request=request)
    await plan_terms.replace_member_terms(db, plan_id=plan.id, start_month=actor.current_month)
    return PlanResponse.model_validate(plan)


async def save_plan(db: AsyncSession, *, plan: Plan, request: PlanRequest) -> None:
    """Store `request` in `plan`. A service that it omits is free of charge."""
    await check_name_is_unused(db, plan=plan, name=request.name)
    allowances = {allowance.service_code: Allowance(**dict(allowance)) for allowance in request.allowances}
    plan.name = request.name
    plan.monthly_fee = request.monthly_fee
    plan.allowances = [allowances.get(code, Allowance(code, ZERO, ZERO)) for code in ServiceCode]
    db.add(plan)
    await db.flush()
    events.publish_event(db, ChangeEvent.PLAN, channels=[events.CENTER_CHANNEL])


async def check_name_is_unused(db: AsyncSession, *, plan: Plan, name: str) -> None:
    """Keep names unique, because the member import and the billing preview identify a plan by name."""
    other_names = await db.scalars(select(Plan.name).where(Plan.id.is_distinct_from(plan.id)))
    if name.casefold() in map(str.casefold, other_names):
        raise PlanNameTakenError(f"name={name!r} belongs to another plan")
