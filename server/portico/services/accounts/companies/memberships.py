"""What moving, leaving and returning do to charges. The caller has locked the member and each company."""

from datetime import date
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.models.company import Company, CompanyMove
from portico.models.member import Member
from portico.schemas.common.base import EditRequest
from portico.services.accounts.companies import company_todos
from portico.services.audit import audit_log
from portico.services.auth import sessions
from portico.services.bookings import desk_bookings
from portico.services.common import companies, members
from portico.services.common.actor import Actor
from portico.services.common.versions import advance_version
from portico.services.usage import subscriptions, usage_entries


async def move_member(db: AsyncSession, *, actor: Actor, member: Member, company: Company) -> None:
    """Take the member's plan and future bookings to `company`. Earlier usage and invoices stay."""
    old_company_id = member.company_id
    is_only_person = member.is_billing_contact and not await has_active_colleague(db, member)
    db.add(CompanyMove(member_id=member.id, company_id=old_company_id, moved_at=actor.now))
    await subscriptions.move_plan(db, actor=actor, member=member, company_id=company.id)
    await usage_entries.move_future_entries(db, actor=actor, member_id=member.id, company_id=company.id)
    members.join_company(member, company)
    if is_only_person:
        await retain_recipient(db, actor=actor, company_id=old_company_id, email=member.email)
    await cancel_bookings_after(db, actor=actor, member=member, end_date=company.end_date)
    await company_todos.schedule_end_date(
        db, company_id=company.id, member_id=member.id, end_date=member.end_date
    )
    # A client reconnects at once, and the handshake picks the channel of its new company.
    await sessions.disconnect_member_sockets(db, member_id=member.id)


async def move_to_new_company(db: AsyncSession, *, actor: Actor, member: Member, name: str) -> None:
    company = companies.build_company(name=name, first_member_id=member.id, now=actor.now)
    db.add(company)
    await db.flush()
    await move_member(db, actor=actor, member=member, company=company)
    member.is_billing_contact = True


async def retain_recipient(db: AsyncSession, *, actor: Actor, company_id: UUID, email: str) -> None:
    """Make `email` the billing e-mail of a company that has something to settle and no other address."""
    recipient = await companies.get_recipient(db, company_id=company_id)
    if recipient.addresses or not await company_todos.has_open_amounts(
        db, actor=actor, company_id=company_id
    ):
        return
    company = recipient.company
    old_values = audit_log.read_values(company)
    advance_version(company, EditRequest())
    company.billing_email = email
    await audit_log.add_event(db, actor, AuditAction.COMPANY_UPDATED, company, old_values=old_values)


async def set_end_date(db: AsyncSession, *, actor: Actor, member: Member, end_date: date | None) -> None:
    member.end_date = end_date
    await cancel_bookings_after(db, actor=actor, member=member, end_date=end_date)
    await company_todos.schedule_end_date(
        db, company_id=member.company_id, member_id=member.id, end_date=end_date
    )


async def cancel_bookings_after(
    db: AsyncSession, *, actor: Actor, member: Member, end_date: date | None
) -> None:
    if end_date:
        await desk_bookings.cancel_after_last_day(db, actor=actor, member_id=member.id, end_date=end_date)


async def has_active_colleague(db: AsyncSession, member: Member) -> bool:
    has_colleague = exists().where(
        Member.company_id == member.company_id, Member.id != member.id, Member.active
    )
    return bool(await db.scalar(select(has_colleague)))


async def stop_fees(db: AsyncSession, *, actor: Actor, member: Member) -> None:
    """End the member's plan with this month, and the monthly items if no active colleague remains."""
    condition = subscriptions.match_member_plans(member)
    if not await has_active_colleague(db, member):
        condition |= subscriptions.match_monthly_items(member.company_id)
    await subscriptions.cut_off_subscriptions(db, actor=actor, condition=condition)


async def resume_fees(db: AsyncSession, *, actor: Actor, member: Member) -> None:
    condition = subscriptions.match_member_plans(member) | subscriptions.match_monthly_items(
        member.company_id
    )
    await subscriptions.resume_subscriptions(db, actor=actor, condition=condition)
