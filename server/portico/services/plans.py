from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.errors import NotFoundError
from portico.models.plan import Plan
from portico.schemas.plans import PlanPage


async def get_plan(db: AsyncSession, *, plan_id: UUID) -> Plan:
    plan = await db.get(Plan, plan_id)
    if plan is None:
        raise NotFoundError(f"plan_id={plan_id} does not exist")
    return plan


async def list_plans(db: AsyncSession) -> PlanPage:
    plans = await db.scalars(select(Plan).order_by(Plan.monthly_fee, Plan.name))
    return PlanPage(items=plans.all())
