"""Starts, replaces and cuts off subscriptions. The caller holds the lock of each company."""

from collections.abc import Collection, Mapping, Sequence
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.dates import add_months, get_month_end
from portico.models.company import Company
from portico.models.invoice_line import InvoiceLine
from portico.models.member import Member
from portico.models.plan import Plan
from portico.models.subscription import Subscription
from portico.services.common import locks
from portico.services.common.actor import Actor
from portico.services.usage import account_queries

ONE_DAY = timedelta(days=1)


def build_plan_terms(plan: Plan) -> dict[str, object]:
    return {
        "plan_id": plan.id,
        "allowance_set_id": plan.allowance_set_id,
        "description": plan.name,
        "unit_price": plan.monthly_fee,
    }


def start_plan(db: AsyncSession, *, member: Member, plan: Plan, start_date: date) -> None:
    subscription = Subscription(
        **build_plan_terms(plan),
        company_id=member.company_id,
        member_id=member.id,
        quantity=Decimal(1),
        start_date=start_date,
        # An inactive member's plan waits for their reactivation.
        cutoff_date=None if member.active else start_date - ONE_DAY,
    )
    db.add(subscription)


def replace_subscription(
    db: AsyncSession, subscription: Subscription, from_date: date, changes: Mapping[str, object]
) -> None:
    """Transfer the days of `subscription` from `from_date` on to a copy that has `changes`."""
    start_date = max(from_date, subscription.start_date)
    values = {column.key: getattr(subscription, column.key) for column in Subscription.__table__.columns}
    db.add(Subscription(**values | {"id": uuid4(), "start_date": start_date, **changes}))
    subscription.end_date = start_date - ONE_DAY
    subscription.version += 1


def match_unended_subscriptions(day: date) -> ColumnElement[bool]:
    """Match the subscriptions whose own dates cover `day` or a later one."""
    return Subscription.end_date.is_(None) | (
        Subscription.end_date >= func.greatest(Subscription.start_date, day)
    )


async def list_unended_subscriptions(
    db: AsyncSession, day: date, *conditions: ColumnElement[bool]
) -> Sequence[Subscription]:
    return (await db.scalars(select(Subscription).where(match_unended_subscriptions(day), *conditions))).all()


def match_member_plans(member: Member) -> ColumnElement[bool]:
    return (Subscription.member_id == member.id) & (Subscription.company_id == member.company_id)


async def fetch_first_unbilled_months(
    db: AsyncSession, *, actor: Actor, company_ids: Collection[UUID]
) -> dict[UUID, date]:
    """Return each company's first month, from the current one on, after all its fee and overage lines."""
    months = dict.fromkeys(company_ids, actor.current_month)
    statement = (
        account_queries.select_billed_lines(InvoiceLine.company_id, func.max(InvoiceLine.month))
        .where(InvoiceLine.company_id.in_(company_ids), InvoiceLine.month >= actor.current_month)
        .group_by(InvoiceLine.company_id)
    )
    for company_id, last_billed_month in await db.execute(statement):
        months[company_id] = add_months(last_billed_month, 1)
    return months


async def apply_plan_edit(db: AsyncSession, *, actor: Actor, plan: Plan) -> None:
    """Lock the companies on `plan`, and give each its new terms from the company's first unbilled month."""
    subscriber_ids = select(Subscription.company_id).where(
        Subscription.plan_id == plan.id, match_unended_subscriptions(actor.current_month)
    )
    company_ids = [company.id for company in await locks.lock_companies(db, Company.id.in_(subscriber_ids))]
    first_months = await fetch_first_unbilled_months(db, actor=actor, company_ids=company_ids)
    for subscription in await list_unended_subscriptions(
        db, actor.current_month, Subscription.plan_id == plan.id, Subscription.company_id.in_(company_ids)
    ):
        month = first_months[subscription.company_id]
        if (subscription.end_date or date.max) >= month:
            replace_subscription(db, subscription, month, build_plan_terms(plan))


async def change_plan(
    db: AsyncSession, *, actor: Actor, member: Member, plan: Plan, from_date: date | None
) -> None:
    """Put `member` on `plan`, by default from the first unbilled month of their company."""
    if from_date is None:
        from_date = (await fetch_first_unbilled_months(db, actor=actor, company_ids=[member.company_id]))[
            member.company_id
        ]
    old_subscriptions = await list_unended_subscriptions(db, from_date, match_member_plans(member))
    for subscription in old_subscriptions:
        replace_subscription(db, subscription, from_date, build_plan_terms(plan))
    if not old_subscriptions:
        # A company that the member has left may still pay some of those days.
        former_subscriptions = await list_unended_subscriptions(
            db, from_date, Subscription.member_id == member.id
        )
        next_dates = [former.end_date + ONE_DAY for former in former_subscriptions if former.end_date]
        start_plan(db, member=member, plan=plan, start_date=max(next_dates, default=from_date))
    member.plan_id = plan.id


async def move_plan(db: AsyncSession, *, actor: Actor, member: Member, company_id: UUID) -> None:
    """Move the plan of `member` to `company_id` from today."""
    for subscription in await list_unended_subscriptions(db, actor.today, match_member_plans(member)):
        replace_subscription(db, subscription, actor.today, {"company_id": company_id})


def match_monthly_items(company_id: UUID) -> ColumnElement[bool]:
    return (Subscription.company_id == company_id) & Subscription.member_id.is_(None)


async def cut_off_subscriptions(db: AsyncSession, *, actor: Actor, condition: ColumnElement[bool]) -> None:
    """End the matching subscriptions with the current month, until resume_subscriptions."""
    for subscription in await list_unended_subscriptions(
        db, actor.today, condition, Subscription.cutoff_date.is_(None)
    ):
        subscription.cutoff_date = get_month_end(actor.current_month)


async def resume_subscriptions(db: AsyncSession, *, actor: Actor, condition: ColumnElement[bool]) -> None:
    """Lift each cutoff. If one has passed, its subscription stays ended and a copy starts today."""
    for subscription in (await db.scalars(select(Subscription).where(condition))).all():
        cutoff_date, subscription.cutoff_date = subscription.cutoff_date, None
        if cutoff_date is None or cutoff_date >= actor.today:
            continue
        if (subscription.end_date or date.max) >= max(actor.today, subscription.start_date):
            replace_subscription(db, subscription, actor.today, {})
        subscription.end_date = min(subscription.end_date or date.max, cutoff_date)
