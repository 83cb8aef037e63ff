from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.database import acquire_advisory_lock
from portico.core.errors import ConflictError, NotFoundError
from portico.core.money import ZERO
from portico.models.plan import Allowance, Plan, ServiceCode
from portico.schemas.usage.plans import PlanPage, PlanRequest
from portico.services.common import events
from portico.services.common.actor import Actor
from portico.services.usage import plan_terms


class PlanNameTakenError(ConflictError):
    code = "plan_name_taken"
    field = "name"


async def get_plan(db: AsyncSession, *, plan_id: UUID, for_update: bool = False) -> Plan:
    """Takes at least a share lock, so that no member is assigned terms that an edit is replacing."""
    plan = await db.get(Plan, plan_id, with_for_update={"key_share": True} if for_update else {"read": True})
    if plan is None:
        raise NotFoundError(f"plan_id={plan_id} does not exist")
    return plan


async def list_plans(db: AsyncSession) -> PlanPage:
    plans = await db.scalars(select(Plan).order_by(Plan.monthly_fee, Plan.name))
    return PlanPage(items=plans.all())


async def create_plan(db: AsyncSession, *, request: PlanRequest) -> Plan:
    plan = Plan()
    await save_plan(db, plan=plan, request=request)
    return plan


async def update_plan(db: AsyncSession, *, actor: Actor, plan_id: UUID, request: PlanRequest) -> Plan:
    """The edit applies to the plan's members from the current month onward."""
    plan = await get_plan(db, plan_id=plan_id, for_update=True)
    await save_plan(db, plan=plan, request=request)
    await plan_terms.replace_member_terms(db, plan_id=plan.id, start_month=actor.current_month)
    return plan


async def save_plan(db: AsyncSession, *, plan: Plan, request: PlanRequest) -> None:
    """A service that the request omits is free of charge."""
    await check_name_is_unused(db, plan=plan, name=request.name)
    allowances = {allowance.service_code: Allowance(**dict(allowance)) for allowance in request.allowances}
    plan.name = request.name
    plan.monthly_fee = request.monthly_fee
    plan.allowances = [allowances.get(code, Allowance(code, ZERO, ZERO)) for code in ServiceCode]
    db.add(plan)
    await db.flush()
    events.publish_event(db, "plan:changed", {}, channels=[events.CENTER_CHANNEL])


async def check_name_is_unused(db: AsyncSession, *, plan: Plan, name: str) -> None:
    """The member import and the billing preview identify a plan by its name."""
    await acquire_advisory_lock(db, "plan_names")
    other_names = await db.scalars(select(Plan.name).where(Plan.id.is_distinct_from(plan.id)))
    if name.casefold() in map(str.casefold, other_names):
        raise PlanNameTakenError(f"name={name!r} belongs to another plan")
