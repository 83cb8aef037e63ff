from datetime import date
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, literal, select
from sqlalchemy.dialects.postgresql import insert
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
    """Give `member` the terms of `plan`. The caller holds locks.lock_plans."""
    member.plan_id = plan.id
    await db.merge(build_terms(member_id=member.id, plan=plan, start_month=start_month))


async def replace_member_terms(db: AsyncSession, *, plan_id: UUID, start_month: date) -> None:
    """Copy the plan to the terms of each of its members, from `start_month` onward."""
    rows = select(Member.id, literal(start_month), Plan.name, Plan.monthly_fee, Plan.allowances).join_from(
        Member, Plan
    )
    key_names, value_names = ("member_id", "start_month"), ("plan_name", "monthly_fee", "allowances")
    statement = insert(PlanTerms).from_select(key_names + value_names, rows.where(Plan.id == plan_id))
    new_values = {name: statement.excluded[name] for name in value_names}
    await db.execute(statement.on_conflict_do_update(index_elements=key_names, set_=new_values))


def select_terms(
    member_id: SQLColumnExpression[UUID] | UUID, month: SQLColumnExpression[date] | date
) -> Select[PlanTerms]:
    return (
        select(PlanTerms)
        .where(PlanTerms.member_id == member_id, PlanTerms.start_month <= month)
        .order_by(PlanTerms.start_month.desc())
        .limit(1)
    )


async def get_terms(db: AsyncSession, *, member_id: UUID, month: date) -> PlanTerms | None:
    """Return the terms in force in `month`, or None if the member had no plan then."""
    return (await db.scalars(select_terms(member_id, month))).first()
