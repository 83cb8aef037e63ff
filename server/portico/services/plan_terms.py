from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.models.member import Member
from portico.models.plan import Plan, PlanTerms


def build_terms(*, member_id: UUID, plan: Plan, start_month: date) -> PlanTerms:
    return PlanTerms(
        member_id=member_id,
        start_month=start_month,
        plan_name=plan.name,
        monthly_fee=plan.monthly_fee,
        allowances=plan.allowances,
    )


async def assign_plan(db: AsyncSession, *, member: Member, plan: Plan, start_month: date) -> None:
    member.plan_id = plan.id
    await db.merge(build_terms(member_id=member.id, plan=plan, start_month=start_month))


async def get_terms(db: AsyncSession, *, member_id: UUID, month: date) -> PlanTerms | None:
    """Return the terms in force in `month`, or None if the member had no plan then."""
    statement = (
        select(PlanTerms)
        .where(PlanTerms.member_id == member_id, PlanTerms.start_month <= month)
        .order_by(PlanTerms.start_month.desc())
        .limit(1)
    )
    return (await db.scalars(statement)).first()
