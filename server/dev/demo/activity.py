"""Recent edits by staff, which give Activity some variety and change no company's charges."""

from datetime import timedelta

from dev.demo.center import build_allowances
from dev.demo.context import DemoContext
from portico.models.member import Member, Permission, Role
from portico.models.plan import ServiceCode
from portico.schemas.accounts.companies import CompanyUpdate
from portico.schemas.accounts.members import InvitationRequest, MemberUpdate
from portico.schemas.usage.plans import PlanRequest
from portico.schemas.usage.usage import UsageEntryRequest
from portico.services.accounts import invitations, member_updates
from portico.services.accounts.companies import company_updates
from portico.services.common.actor import Actor
from portico.services.usage import plans, usage_entries

RECEPTIONIST_EMAIL = "theo@harborpoint.example"
CLIENT_EMAIL = "jose@farostudio.example"


async def seed_activity(context: DemoContext) -> None:
    receptionist = context.members_by_email[RECEPTIONIST_EMAIL]
    await add_bookkeeper(context)
    await raise_new_plan_fee(context)
    await delete_mistaken_copies(context, receptionist)
    await company_updates.update_company(
        context.db,
        actor=build_past_actor(context, receptionist, age_minutes=9),
        company_id=context.members_by_email[CLIENT_EMAIL].company_id,
        request=CompanyUpdate(office_number="202"),
    )


def build_past_actor(context: DemoContext, member: Member, *, age_minutes: int) -> Actor:
    return context.build_actor(member, context.now - timedelta(minutes=age_minutes))


async def add_bookkeeper(context: DemoContext) -> None:
    admin = context.staff_member
    request = InvitationRequest(
        email="imani@harborpoint.example",
        name="Imani Cole",
        company_id=admin.company_id,
        role=Role.STAFF,
        permissions=[],
    )
    bookkeeper = await invitations.invite_member(
        context.db, actor=build_past_actor(context, admin, age_minutes=1410), request=request
    )
    await member_updates.update_member(
        context.db,
        actor=build_past_actor(context, admin, age_minutes=31),
        member_id=bookkeeper.id,
        request=MemberUpdate(permissions=[Permission.BILLING]),
    )


async def raise_new_plan_fee(context: DemoContext) -> None:
    admin = context.staff_member
    allowances = build_allowances((3, 50, 10, 1))
    plan = await plans.create_plan(
        context.db,
        actor=build_past_actor(context, admin, age_minutes=1359),
        request=PlanRequest(name="Hot Desk", monthly_fee="140.00", allowances=allowances),
    )
    await plans.update_plan(
        context.db,
        actor=build_past_actor(context, admin, age_minutes=16),
        plan_id=plan.id,
        request=PlanRequest(name=plan.name, monthly_fee="150.00", allowances=allowances),
    )


async def delete_mistaken_copies(context: DemoContext, receptionist: Member) -> None:
    request = UsageEntryRequest(
        member_id=context.members_by_email[CLIENT_EMAIL].id, service_code=ServiceCode.COPIES, quantity=120
    )
    entry = await usage_entries.record_entry(
        context.db, actor=build_past_actor(context, receptionist, age_minutes=1046), request=request
    )
    await usage_entries.delete_recorded_entry(
        context.db, actor=build_past_actor(context, receptionist, age_minutes=1041), entry_id=entry.id
    )
