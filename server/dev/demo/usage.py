from datetime import datetime, timedelta

from sqlalchemy import select

from dev.demo.context import COLLEAGUE_EMAIL, MAIN_MEMBER_EMAIL, DemoContext
from portico.core.dates import add_months
from portico.models.member import Member, Role
from portico.models.plan import Plan, ServiceCode
from portico.schemas.usage.usage import UsageEntryRequest
from portico.services.common import members
from portico.services.usage import subscriptions, usage_entries

NO_PLAN_MEMBER_EMAIL = "priya@tidalworks.example"
UPGRADED_MEMBER_EMAIL = "soren@lundpartners.example"
# Day of the month, copy count and description. They exceed the main member's allowance by 120.
LAST_MONTH_COPIES = ((8, 180, "Annual report drafts"), (21, 140, "Workshop handouts"))
# Member, age in days, copy count and description. They exceed Northlight's pooled allowance by 40.
CURRENT_MONTH_COPIES = (
    (MAIN_MEMBER_EMAIL, 7, 150, "Board packs"),
    (MAIN_MEMBER_EMAIL, 2, 60, "Client proposals"),
    (COLLEAGUE_EMAIL, 1, 30, "Interview notes"),
    ("ravi@keelcapital.example", 5, 180, "Quarterly statements"),
    ("tessa@keelcapital.example", 1, 45, "Welcome packs"),
    ("amara@osei-law.example", 4, 420, "Court bundles"),
    (NO_PLAN_MEMBER_EMAIL, 3, 35, "Flyers"),
)


async def record_last_month_overage(context: DemoContext) -> None:
    last_month = add_months(context.current_month, -1)
    for day, copy_count, description in LAST_MONTH_COPIES:
        recorded_at = context.get_instant(last_month.replace(day=day), "11:20")
        await record_copies(context, context.main_member, copy_count, description, recorded_at)


async def seed_usage(context: DemoContext) -> None:
    """Add what happened after this month's invoices, which next month's billing preview shows."""
    month_start = context.get_instant(context.current_month, "00:00")
    await add_member_without_plan(context, month_start)
    for email, age_days, copy_count, description in CURRENT_MONTH_COPIES:
        recorded_at = context.get_recent_instant(timedelta(days=age_days))
        await record_copies(context, context.members_by_email[email], copy_count, description, recorded_at)
    largest_plan = (await context.db.scalars(select(Plan).order_by(Plan.monthly_fee.desc()).limit(1))).one()
    await subscriptions.change_plan(
        context.db,
        actor=context.build_actor(context.staff_member, context.now),
        member=context.members_by_email[UPGRADED_MEMBER_EMAIL],
        plan=largest_plan,
        from_date=None,
    )


async def add_member_without_plan(context: DemoContext, now: datetime) -> None:
    member = members.build_member(email=NO_PLAN_MEMBER_EMAIL, name="Priya Raman", role=Role.MEMBER, now=now)
    await context.add_member(member, company_name="Tidal Works")
    context.members_by_email[member.email] = member


async def record_copies(
    context: DemoContext, member: Member, copy_count: int, description: str, now: datetime
) -> None:
    request = UsageEntryRequest(
        member_id=member.id, service_code=ServiceCode.COPIES, quantity=copy_count, description=description
    )
    actor = context.build_actor(context.staff_member, now)
    await usage_entries.record_entry(context.db, actor=actor, request=request)
