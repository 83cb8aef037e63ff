from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.core.contract import ChangeEvent
from portico.models.member import Member, Role
from portico.models.plan import Plan
from portico.schemas.accounts.members import InvitationRequest
from portico.schemas.accounts.profile import ProfileResponse
from portico.services.accounts import field_permissions
from portico.services.accounts.companies import company_todos
from portico.services.audit import audit_log
from portico.services.common import events, locks, members
from portico.services.common.actor import Actor
from portico.services.community import directory_changes
from portico.services.notifications import outbox
from portico.services.usage import plans, subscriptions

FEATURES_BY_ROLE = {
    Role.MEMBER: "pay invoices, book rooms and see the calls and mail that reception takes for you",
    Role.STAFF: "run the front desk: members, calls, mail, guests and rooms",
}


@dataclass(frozen=True)
class NewMember:
    member: Member
    plan: Plan | None
    start_date: date


async def invite_member(db: AsyncSession, *, actor: Actor, request: InvitationRequest) -> ProfileResponse:
    field_permissions.authorize_invitation(actor, request)
    await locks.lock_plans(db)
    plan = await plans.get_assignable_plan(db, plan_id=request.plan_id) if request.plan_id else None
    member = members.build_member(
        email=request.email,
        name=request.name,
        role=request.role,
        permissions=request.permissions,
        now=actor.now,
    )
    member.phone = request.phone
    if request.company_id:
        members.join_company(member, await locks.lock_company(db, company_id=request.company_id))
    else:
        db.add(members.start_company(member, name=request.company))
    new_member = NewMember(member, plan, request.start_date or actor.current_month)
    await add_members(db, actor=actor, new_members=[new_member])
    if request.company_id:
        await company_todos.review_billing_contacts(db, actor=actor, company_id=request.company_id)
        events.publish_company_change(db, ChangeEvent.COMPANY, company_id=request.company_id)
    publish_new_members(db)
    await audit_log.add_event(
        db, actor, AuditAction.MEMBER_INVITED, member, plan_name=plan.name if plan else None
    )
    return ProfileResponse.model_validate(member)


async def resend_invitation(db: AsyncSession, *, actor: Actor, member_id: UUID) -> None:
    member = await locks.lock_active_member(db, member_id=member_id)
    field_permissions.authorize_account_change(actor, member)
    await audit_log.add_event(db, actor, AuditAction.INVITATION_RESENT, member)
    queue_invitation(db, actor=actor, member=member)


async def add_members(db: AsyncSession, *, actor: Actor, new_members: Sequence[NewMember]) -> None:
    """Insert the companies already added to `db`, then the members, their plans and their invitations."""
    await db.flush()
    for new_member in new_members:
        new_member.member.plan_id = new_member.plan.id if new_member.plan else None
        db.add(new_member.member)
    await members.flush_members(db)
    for new_member in new_members:
        if new_member.plan:
            subscriptions.start_plan(
                db, member=new_member.member, plan=new_member.plan, start_date=new_member.start_date
            )
        queue_invitation(db, actor=actor, member=new_member.member)


def publish_new_members(db: AsyncSession) -> None:
    events.publish_event(db, ChangeEvent.MEMBER, channels=[events.STAFF_CHANNEL])
    directory_changes.publish_change(db)


def queue_invitation(db: AsyncSession, *, actor: Actor, member: Member) -> None:
    center_name = actor.center.name
    body = (
        f"Hello {member.name},\n\n"
        f"{center_name} has invited you to Portico, where you can {FEATURES_BY_ROLE[member.role]}.\n\n"
        f"Sign in to the app with {member.email}. There is no password: we e-mail you a code."
    )
    email = outbox.EmailContent(f"Welcome to {center_name}", body)
    outbox.queue_email(db, member=member, email=email, now=actor.now)
