import csv
from datetime import datetime, timedelta
from pathlib import Path

from dev.demo.center import create_plans
from dev.demo.context import NEW_MEMBER_EMAIL, STAFF_EMAIL, DemoContext
from portico.models.member import Member, Permission, Role
from portico.models.session import SignInCode
from portico.services.auth.sign_in_codes import MAX_FAILED_ATTEMPTS_PER_DAY
from portico.services.common import members
from portico.services.usage import subscriptions

MEMBERS_CSV = (Path(__file__).parent / "members.csv").read_text(encoding="utf-8")
LOCKED_MEMBER_EMAIL = "tomas@meridian.example"
# The other members joined when the center opened.
AGE_DAYS_BY_EMAIL = {
    NEW_MEMBER_EMAIL: 0,
    "tessa@keelcapital.example": 12,
    "victor@osei-law.example": 20,
    "leo@northlight.example": 27,
}


async def seed_members(context: DemoContext) -> None:
    plans_by_name = await create_plans(context.db)
    opened_at = context.get_instant(context.first_month, "00:00")
    for index, row in enumerate(csv.DictReader(MEMBERS_CSV.splitlines())):
        is_new = row["email"] == NEW_MEMBER_EMAIL
        age_days = AGE_DAYS_BY_EMAIL.get(row["email"])
        created_at = opened_at if age_days is None else context.now - timedelta(days=age_days)
        member = members.build_member(
            email=row["email"],
            name=row["name"],
            role=Role(row["role"]),
            permissions=[Permission.ADMIN] if row["email"] == STAFF_EMAIL else [],
            now=created_at,
        )
        member.title, member.bio = row["title"] or None, row["bio"] or None
        member.skills = row["skills"].split(";") if row["skills"] else []
        member.phone = f"+1 207 555 01{index:02}"
        member.last_signed_in_at = member.community_rules_accepted_at = None if is_new else created_at
        await context.add_member(member, company_name=row["company"])
        if plan := plans_by_name.get(row["plan"]):
            member.plan_id = plan.id
            subscriptions.start_plan(
                context.db, member=member, plan=plan, start_date=context.center.get_date(member.created_at)
            )
        context.members_by_email[member.email] = member
    await context.add_member(build_inactive_member(opened_at), company_name="Calloway Interiors")
    context.db.add(build_sign_in_lock(context.now))


def build_inactive_member(created_at: datetime) -> Member:
    member = members.build_member(
        email="iris@calloway.example", name="Iris Calloway", role=Role.MEMBER, now=created_at
    )
    member.active = False
    return member


def build_sign_in_lock(now: datetime) -> SignInCode:
    return SignInCode(
        email=LOCKED_MEMBER_EMAIL,
        code_hash="",
        created_at=now,
        failed_attempt_count=MAX_FAILED_ATTEMPTS_PER_DAY,
        is_mailed_to_unregistered=False,
    )
