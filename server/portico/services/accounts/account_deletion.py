from datetime import datetime
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ChangeEvent
from portico.models.company import Company, TodoReason
from portico.models.member import Member, Role
from portico.models.session import SignOutReason
from portico.schemas.common.base import EditRequest
from portico.services.accounts import staff_accounts, unclaimed_mail
from portico.services.accounts.companies import company_todos, memberships
from portico.services.audit import audit_log
from portico.services.auth import sign_in_codes, sign_outs
from portico.services.billing.invoices import issuing
from portico.services.bookings import booking_changes, booking_erasure
from portico.services.common import companies, events, idempotency, locks, members, photos
from portico.services.common.actor import Actor
from portico.services.common.center import get_center
from portico.services.common.versions import advance_version
from portico.services.community import conversations, directory_changes, member_blocks
from portico.services.guests import guests
from portico.services.help import announcements, ticket_states
from portico.services.inbox import call_instructions, mail_instructions, mail_notices, phone_messages
from portico.services.notifications import outbox
from portico.services.usage import subscriptions, usage_entries

DELETED_MEMBER_NAME = "Former member"


async def delete_account(db: AsyncSession, *, actor: Actor) -> None:
    """Erase the actor's personal data. Invoices, payments and reported messages stay."""
    [member] = await locks.lock_members(db, Member.id == actor.member.id)
    if member.deleted_at:
        return
    await staff_accounts.lock_and_check_not_last_admin(db, member=member)
    company = await locks.lock_company(db, company_id=member.company_id)
    await guests.erase_member_guests(db, member_id=member.id)
    await call_instructions.erase_member_instructions(db, member_id=member.id)
    await phone_messages.erase_member_messages(db, member_id=member.id)
    await unclaimed_mail.report_waiting_mail(db, actor=actor, member=member)
    await mail_notices.erase_member_notices(db, member_id=member.id)
    await mail_instructions.erase_member_instruction(db, member_id=member.id)
    await member_blocks.erase_member_blocks(db, member_id=member.id)
    await conversations.erase_member_conversations(db, member_id=member.id)
    await ticket_states.erase_member_tickets(db, member_id=member.id)
    await announcements.erase_member_dismissals(db, member_id=member.id)
    await usage_entries.erase_member_descriptions(db, member_id=member.id)
    await idempotency.erase_member_responses(db, member_id=member.id)
    await audit_log.erase_personal_values(db, record_id=member.id)
    await sign_in_codes.delete_codes(db, email=member.email)
    await sign_outs.sign_out_everywhere(db, member_id=member.id, reason=SignOutReason.ACCOUNT_DELETED)
    await booking_erasure.erase_member_titles(db, member_id=member.id)
    await booking_changes.cancel_unstarted_bookings(db, actor=actor, member_id=member.id)
    # The last invoice needs the member's name and address, and queues notifications of its own.
    await leave_company(db, actor=actor, member=member, company=company)
    await outbox.erase_member_notifications(db, member=member)
    await erase_profile(db, member=member, now=actor.now)


async def delete_account_by_email(db: AsyncSession, *, email: str, now: datetime) -> None:
    """Act for a member who has no session, such as a deactivated one."""
    matching_members = await locks.lock_members(db, Member.email == email)
    if not matching_members:
        raise members.MemberNotFoundError("email belongs to no member")
    actor = Actor(member=matching_members[0], session_id=uuid4(), center=await get_center(db), now=now)
    await delete_account(db, actor=actor)


async def leave_company(db: AsyncSession, *, actor: Actor, member: Member, company: Company) -> None:
    """While a colleague remains, the member's plan goes on until staff end it."""
    if await subscriptions.list_unended_subscriptions(
        db, actor.today, subscriptions.match_member_plans(member)
    ):
        company_todos.add_todo(db, actor=actor, company_id=company.id, reason=TodoReason.PLAN_HOLDER_DELETED)
    if not await memberships.has_active_colleague(db, member):
        await memberships.stop_fees(db, actor=actor, member=member)
        await issuing.issue_last_invoice(db, actor=actor, company_id=company.id)
    if (await companies.get_recipient(db, company_id=company.id)).contacts == [member]:
        await retain_billing_email(db, actor=actor, member=member, company=company)
    member.is_billing_contact = False
    events.publish_company_change(db, ChangeEvent.COMPANY, company_id=company.id)


async def retain_billing_email(db: AsyncSession, *, actor: Actor, member: Member, company: Company) -> None:
    """Keep the address and name of the last billing contact only if there is something left to settle."""
    advance_version(company, EditRequest())
    if await company_todos.has_open_amounts(db, actor=actor, company_id=company.id):
        company.billing_email = company.billing_email or member.email
        company_todos.add_todo(db, actor=actor, company_id=company.id, reason=TodoReason.NO_BILLING_CONTACT)
    elif company.name == member.name and not await memberships.has_active_colleague(db, member):
        companies.set_name(company, DELETED_MEMBER_NAME)
        await audit_log.erase_personal_values(db, record_id=company.id)


async def erase_profile(db: AsyncSession, *, member: Member, now: datetime) -> None:
    if directory_changes.is_in_directory(member):
        directory_changes.publish_change(db)
    await photos.replace_photo(db, owner=member, renditions=None)
    member.email = f"{member.id}@deleted.invalid"
    member.name = DELETED_MEMBER_NAME
    member.company = ""
    member.title = member.bio = member.phone = None
    member.last_signed_in_at = member.community_rules_accepted_at = None
    member.skills = []
    member.previous_emails = []
    members.set_role(member, Role.MEMBER)
    member.active = member.listed = member.notifications_enabled = False
    member.deleted_at = now
    members.update_search_columns(member)
    events.publish_change(db, ChangeEvent.MEMBER, member_id=member.id)
