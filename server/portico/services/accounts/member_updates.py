"""The changes that staff make to a member's account."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ChangeEvent, ErrorCode
from portico.core.errors import RuleError
from portico.models.member import Member, Role
from portico.models.plan import Plan
from portico.schemas.accounts.members import DeskMemberResponse, MemberUpdate
from portico.services.accounts import email_changes, staff_accounts
from portico.services.auth import sessions
from portico.services.bookings import desk_bookings
from portico.services.common import events, locks, members, records
from portico.services.common.actor import Actor
from portico.services.common.versions import advance_version
from portico.services.community import directory_changes
from portico.services.usage import plan_terms


class PlanRequiredError(RuleError):
    code = ErrorCode.PLAN_REQUIRED
    field = "planId"


async def update_member(
    db: AsyncSession, *, actor: Actor, member_id: UUID, request: MemberUpdate, public_url: str
) -> DeskMemberResponse:
    member = await locks.lock_member(db, member_id=member_id)
    advance_version(member, request)
    was_in_directory = directory_changes.is_in_directory(member)
    if request.active is False or request.role == Role.MEMBER:
        await staff_accounts.lock_and_check_not_last(db, member=member)
    if "plan_id" in request.model_fields_set and request.plan_id != member.plan_id:
        await change_plan(db, actor=actor, member=member, plan_id=request.plan_id)
    if request.role is not None and request.role != member.role:
        # A client reconnects at once, and the handshake picks the channels of its new role.
        await sessions.disconnect_member_sockets(db, member_id=member.id)
        member.role = request.role
    if request.active is not None and request.active != member.active:
        await set_active(db, actor=actor, member=member, active=request.active)
    member.name = request.name or member.name
    member.company = request.company or member.company
    members.update_search_columns(member)
    if request.email is not None and request.email != member.email:
        await email_changes.change_email(
            db, actor=actor, member=member, email=request.email, code=request.code, public_url=public_url
        )
    events.publish_change(db, ChangeEvent.MEMBER, member_id=member.id)
    directory_changes.publish_if_changed(db, member=member, was_in_directory=was_in_directory)
    return DeskMemberResponse.model_validate(member)


async def change_plan(db: AsyncSession, *, actor: Actor, member: Member, plan_id: UUID | None) -> None:
    if plan_id is None:
        raise PlanRequiredError(f"planId of member_id={member.id} can be changed, not removed")
    await locks.lock_plans(db)
    plan = await records.get_record(db, Plan, plan_id)
    await plan_terms.assign_plan(db, member=member, plan=plan, start_month=actor.current_month)
    events.publish_change(db, ChangeEvent.USAGE, member_id=member.id)


async def set_active(db: AsyncSession, *, actor: Actor, member: Member, active: bool) -> None:
    if not active:
        await sessions.revoke_member_sessions(db, member_id=member.id)
        await desk_bookings.cancel_unstarted_for_member(db, actor=actor, member_id=member.id)
    member.active = active
    # Desk lists only the guests of active hosts.
    events.publish_change(db, ChangeEvent.GUEST, member_id=member.id)
