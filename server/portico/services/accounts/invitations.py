from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ChangeEvent
from portico.models.member import Member, Role
from portico.models.plan import Plan
from portico.schemas.accounts.members import InvitationRequest
from portico.schemas.accounts.profile import ProfileResponse
from portico.services.common import events, locks, members, records
from portico.services.common.actor import Actor
from portico.services.community import directory_changes
from portico.services.notifications import outbox
from portico.services.usage import plan_terms

FEATURES_BY_ROLE = {
    Role.MEMBER: "pay invoices, book rooms and see the calls and mail that reception takes for you",
    Role.STAFF: "run the front desk: members, calls, mail, rooms and invoices",
}


async def invite_member(
    db: AsyncSession, *, actor: Actor, request: InvitationRequest, public_url: str
) -> ProfileResponse:
    await locks.lock_plans(db)
    plan = await records.get_record(db, Plan, request.plan_id) if request.plan_id else None
    member = members.build_member(
        email=request.email, name=request.name, company=request.company, role=request.role, now=actor.now
    )
    await add_members(db, actor=actor, new_members=[(member, plan)], public_url=public_url)
    return ProfileResponse.model_validate(member)


async def resend_invitation(db: AsyncSession, *, actor: Actor, member_id: UUID, public_url: str) -> None:
    member = await locks.lock_active_member(db, member_id=member_id)
    queue_invitation(db, actor=actor, member=member, public_url=public_url)


async def add_members(
    db: AsyncSession, *, actor: Actor, new_members: Sequence[tuple[Member, Plan | None]], public_url: str
) -> None:
    """Insert members with their plan terms and invitations, in one batch per table."""
    for member, plan in new_members:
        member.plan_id = plan.id if plan else None
        db.add(member)
    await members.flush_members(db)
    for member, plan in new_members:
        if plan:
            db.add(plan_terms.build_terms(member_id=member.id, plan=plan, start_month=actor.current_month))
        queue_invitation(db, actor=actor, member=member, public_url=public_url)
    events.publish_event(db, ChangeEvent.MEMBER, channels=[events.STAFF_CHANNEL])
    directory_changes.publish_change(db)


def queue_invitation(db: AsyncSession, *, actor: Actor, member: Member, public_url: str) -> None:
    center_name = actor.center.name
    body = (
        f"Hello {member.name},\n\n"
        f"{center_name} has invited you to Portico, where you can {FEATURES_BY_ROLE[member.role]}.\n\n"
        f"Open this link on your phone to get started:\n{public_url}\n\n"
        f"Sign in to the app with {member.email}. There is no password: we e-mail you a code."
    )
    email = outbox.EmailContent(f"Welcome to {center_name}", body)
    outbox.queue_email(db, member=member, email=email, now=actor.now)
