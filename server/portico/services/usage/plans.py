from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.core.contract import ChangeEvent, ErrorCode
from portico.core.database import select_count
from portico.core.errors import ConflictError, RuleError
from portico.core.money import ZERO
from portico.models.member import Member
from portico.models.plan import Allowance, Plan, ServiceCode
from portico.schemas.usage.plans import AllowanceRequest, PlanPage, PlanRequest, PlanResponse
from portico.services.audit import audit_log
from portico.services.common import events, locks, records
from portico.services.common.actor import Actor
from portico.services.common.versions import advance_version
from portico.services.usage import subscriptions

TERM_FIELDS = {"name", "monthly_fee", "allowances"}


class PlanNameTakenError(ConflictError):
    code = ErrorCode.PLAN_NAME_TAKEN
    field = "name"


class PlanArchivedError(RuleError):
    code = ErrorCode.PLAN_ARCHIVED
    field = "planId"


async def list_plans(db: AsyncSession, *conditions: ColumnElement[bool]) -> PlanPage:
    member_count = select_count(Member.plan_id == Plan.id, Member.active).label("member_count")
    statement = (
        select(Plan.__table__, member_count)
        .where(*conditions)
        .order_by(Plan.archived, Plan.monthly_fee, Plan.name)
    )
    plans = (await db.execute(statement)).all()
    rows = await db.scalars(
        select(Allowance).where(Allowance.set_id.in_(plan.allowance_set_id for plan in plans))
    )
    allowances = {(row.set_id, row.service_code): row for row in rows}
    return PlanPage(
        items=[
            PlanResponse(
                **plan._asdict(), allowances=[allowances[plan.allowance_set_id, code] for code in ServiceCode]
            )
            for plan in plans
        ]
    )


async def get_assignable_plan(
    db: AsyncSession, *, plan_id: UUID, current_plan_id: UUID | None = None
) -> Plan:
    """Refuse an archived plan, unless the member already has it. The caller holds locks.lock_plans."""
    plan = await records.get_record(db, Plan, plan_id)
    if plan.archived and plan_id != current_plan_id:
        raise PlanArchivedError(f"plan_id={plan_id} is archived")
    return plan


async def create_plan(db: AsyncSession, *, actor: Actor, request: PlanRequest) -> PlanResponse:
    await locks.lock_plans(db)
    plan = Plan()
    response = await save_plan(db, plan=plan, request=request)
    await audit_log.add_event(db, actor, AuditAction.PLAN_CREATED, plan, allowances=response.allowances)
    return response


async def update_plan(db: AsyncSession, *, actor: Actor, plan_id: UUID, request: PlanRequest) -> PlanResponse:
    await locks.lock_plans(db)
    plan = await records.get_record(db, Plan, plan_id)
    advance_version(plan, request)
    [old_plan] = (await list_plans(db, Plan.id == plan.id)).items
    old_values = audit_log.read_values(plan, allowances=old_plan.allowances)
    new_plan = await save_plan(db, plan=plan, request=request)
    if new_plan.model_dump(include=TERM_FIELDS) != old_plan.model_dump(include=TERM_FIELDS):
        await subscriptions.apply_plan_edit(db, actor=actor, plan=plan)
    await audit_log.add_event(
        db, actor, AuditAction.PLAN_UPDATED, plan, old_values=old_values, allowances=new_plan.allowances
    )
    return new_plan


async def save_plan(db: AsyncSession, *, plan: Plan, request: PlanRequest) -> PlanResponse:
    await check_name_is_unused(db, plan=plan, name=request.name)
    plan.name = request.name
    plan.monthly_fee = request.monthly_fee
    plan.allowance_set_id = add_allowance_set(db, request.allowances)
    if request.archived is not None:
        plan.archived = request.archived
    db.add(plan)
    await db.flush()
    events.publish_event(db, ChangeEvent.PLAN, channels=[events.CENTER_CHANNEL])
    return (await list_plans(db, Plan.id == plan.id)).items[0]


def add_allowance_set(db: AsyncSession, allowances: Sequence[AllowanceRequest]) -> UUID:
    """Return the id of the new set. A service that `allowances` omits is free of charge."""
    set_id = uuid4()
    rows = {
        code: Allowance(set_id=set_id, service_code=code, included=ZERO, unit_price=ZERO)
        for code in ServiceCode
    }
    rows |= {allowance.service_code: Allowance(set_id=set_id, **dict(allowance)) for allowance in allowances}
    db.add_all(rows.values())
    return set_id


async def check_name_is_unused(db: AsyncSession, *, plan: Plan, name: str) -> None:
    """Keep names unique, because the member import identifies a plan by name."""
    other_names = await db.scalars(select(Plan.name).where(Plan.id.is_distinct_from(plan.id)))
    if name.casefold() in map(str.casefold, other_names):
        raise PlanNameTakenError(f"name={name!r} belongs to another plan")
