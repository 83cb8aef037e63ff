"""The changes that staff make to a member's account."""

from uuid import UUID

from pydantic import MISSING
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.core.contract import ChangeEvent, ErrorCode
from portico.core.errors import RuleError
from portico.models.company import Company
from portico.models.member import Member, Permission, Role
from portico.models.plan import Plan
from portico.models.session import SignOutReason
from portico.schemas.accounts.members import DeskMemberResponse, MemberUpdate
from portico.schemas.common.base import EditRequest
from portico.services.accounts import email_changes, field_permissions, staff_accounts
from portico.services.accounts.companies import company_todos, company_updates, memberships
from portico.services.audit import audit_log
from portico.services.auth import sessions, sign_outs
from portico.services.bookings import desk_bookings
from portico.services.common import events, locks, members, records
from portico.services.common.actor import Actor
from portico.services.common.versions import advance_version
from portico.services.community import directory_changes
from portico.services.usage import plans, subscriptions


class PlanRequiredError(RuleError):
    code = ErrorCode.PLAN_REQUIRED
    field = "planId"


async def update_member(
    db: AsyncSession, *, actor: Actor, member_id: UUID, request: MemberUpdate
) -> DeskMemberResponse:
    # A rename writes the colleagues too.
    await locks.lock_members(
        db, Member.company_id == (await members.get_member(db, member_id=member_id)).company_id
    )
    member = await locks.lock_member(db, member_id=member_id)
    # First, so that a colleague's edit of a restricted field is a conflict rather than a refusal.
    advance_version(member, request)
    field_permissions.authorize_member_update(actor, member, request)
    old_values = audit_log.read_values(
        member, plan_name=await find_plan_name(db, member), plan_start_date=None
    )
    was_in_directory = directory_changes.is_in_directory(member)
    is_admin_revoked = request.permissions is not None and Permission.ADMIN not in request.permissions
    if request.active is False or request.role == Role.MEMBER or is_admin_revoked:
        await staff_accounts.lock_and_check_not_last_admin(db, member=member)
    await update_membership(db, actor=actor, member=member, request=request)
    await update_rights(db, member=member, request=request)

    member.name = request.name or member.name
    if request.phone is not MISSING:
        member.phone = request.phone
    members.update_search_columns(member)
    if request.email is not None and request.email != member.email:
        await email_changes.change_email(
            db, actor=actor, member=member, email=request.email, code=request.code
        )
    plan_values = {"plan_name": await find_plan_name(db, member), "plan_start_date": request.plan_start_date}
    if audit_log.read_values(member, **plan_values) != old_values:
        await audit_log.add_event(
            db, actor, AuditAction.MEMBER_UPDATED, member, old_values=old_values, **plan_values
        )
    events.publish_change(db, ChangeEvent.MEMBER, member_id=member.id)
    directory_changes.publish_if_changed(db, member=member, was_in_directory=was_in_directory)
    return DeskMemberResponse.model_validate(member)


async def find_plan_name(db: AsyncSession, member: Member) -> str | None:
    return (await records.get_record(db, Plan, member.plan_id)).name if member.plan_id else None


async def update_rights(db: AsyncSession, *, member: Member, request: MemberUpdate) -> None:
    role = request.role or member.role
    if role == member.role and request.permissions is None:
        return
    members.set_role(member, role, request.permissions)
    # A client reconnects at once, joins the channels of its new rights and refetches everything.
    await sessions.disconnect_member_sockets(db, member_id=member.id)


async def update_membership(db: AsyncSession, *, actor: Actor, member: Member, request: MemberUpdate) -> None:
    """Apply the fields of `request` that concern a company or its charges."""
    await locks.lock_plans(db)
    locked_companies = await locks.lock_companies(
        db, Company.id.in_({member.company_id, request.company_id or member.company_id})
    )
    company = await records.get_record(db, Company, request.company_id or member.company_id)
    was_active_contact = member.active and member.is_billing_contact
    old_company_id = member.company_id
    if request.new_company:
        await memberships.move_to_new_company(db, actor=actor, member=member, name=request.new_company)
    elif company.id != old_company_id:
        await memberships.move_member(db, actor=actor, member=member, company=company)
    if request.company and request.company != company.name:
        advance_version(company, EditRequest())
        old_values = audit_log.read_values(company)
        await company_updates.rename_company(db, company=company, name=request.company)
        await audit_log.add_event(db, actor, AuditAction.COMPANY_UPDATED, company, old_values=old_values)
    if request.active is not None and request.active != member.active:
        await set_active(db, actor=actor, member=member, active=request.active)
    await update_plan(db, actor=actor, member=member, request=request)
    if request.end_date is not MISSING and request.end_date != member.end_date:
        await memberships.set_end_date(db, actor=actor, member=member, end_date=request.end_date)
    if request.is_billing_contact is not None:
        member.is_billing_contact = request.is_billing_contact
    is_active_contact = member.active and member.is_billing_contact
    for locked_company in locked_companies:
        if is_active_contact != was_active_contact or member.company_id != old_company_id:
            await company_todos.review_billing_contacts(db, actor=actor, company_id=locked_company.id)
        events.publish_company_change(db, ChangeEvent.COMPANY, company_id=locked_company.id)


async def update_plan(db: AsyncSession, *, actor: Actor, member: Member, request: MemberUpdate) -> None:
    """With a `plan_start_date`, apply even the plan that the member has, for a corrected price."""
    if request.plan_id is None:
        if "plan_id" in request.model_fields_set and member.plan_id:
            raise PlanRequiredError(f"planId of member_id={member.id} can be changed, not removed")
        if request.plan_start_date:
            raise PlanRequiredError("planStartDate needs a planId")
    elif request.plan_id != member.plan_id or request.plan_start_date:
        plan = await plans.get_assignable_plan(db, plan_id=request.plan_id, current_plan_id=member.plan_id)
        await subscriptions.change_plan(
            db, actor=actor, member=member, plan=plan, from_date=request.plan_start_date
        )


async def set_active(db: AsyncSession, *, actor: Actor, member: Member, active: bool) -> None:
    if active:
        await memberships.resume_fees(db, actor=actor, member=member)
    else:
        await memberships.stop_fees(db, actor=actor, member=member)
        await sign_outs.sign_out_everywhere(db, member_id=member.id, reason=SignOutReason.DEACTIVATED)
        await desk_bookings.cancel_unstarted_for_member(db, actor=actor, member_id=member.id)
    member.active = active
    # Desk lists only the guests of active hosts.
    events.publish_change(db, ChangeEvent.GUEST, member_id=member.id)
