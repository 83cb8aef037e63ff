"""The figures on a member's Desk page."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.database import select_count
from portico.models.booking import IS_CONFIRMED, Booking
from portico.models.company import Company
from portico.models.invoice import IS_OVERDUE, Invoice
from portico.models.mail_instruction import STANDING_MAIL_ACTION
from portico.models.mail_notice import IS_WAITING, MailNotice
from portico.models.member import Member
from portico.models.phone_message import PhoneMessage
from portico.models.plan import Plan
from portico.schemas.accounts.members import DeskMemberOverview
from portico.services.auth import sign_in_codes
from portico.services.billing.invoices import invoice_queries
from portico.services.common.actor import Actor
from portico.services.common.members import LAST_DAY, MemberNotFoundError
from portico.services.usage import monthly_usage


async def get_overview(db: AsyncSession, *, actor: Actor, member_id: UUID) -> DeskMemberOverview:
    is_unstarted_booking = (Booking.member_id == member_id) & IS_CONFIRMED & (Booking.start > actor.now)
    statement = select(
        Member.__table__,
        select_count(Invoice.company_id == Member.company_id, IS_OVERDUE).label("overdue_invoice_count"),
        LAST_DAY.label("last_day"),
        select(Plan.name).where(Plan.id == Member.plan_id).label("plan_name"),
        select_count(is_unstarted_booking).label("future_booking_count"),
        select(func.min(Booking.start)).where(is_unstarted_booking).label("next_booking_start"),
        select_count(PhoneMessage.member_id == member_id, ~PhoneMessage.read).label("unread_call_count"),
        select_count(MailNotice.member_id == member_id, IS_WAITING).label("waiting_mail_count"),
        STANDING_MAIL_ACTION,
    ).where(Member.id == member_id, Member.deleted_at.is_(None), Company.id == Member.company_id)
    row = (await db.execute(statement)).first()
    if row is None:
        raise MemberNotFoundError(f"member_id={member_id} does not exist")
    balance = await invoice_queries.get_balance(db, company_id=row.company_id)
    usage = await monthly_usage.get_usage(
        db, actor=actor, company_id=row.company_id, month=actor.current_month
    )
    return DeskMemberOverview(
        **row._asdict(),
        is_sign_in_locked=await sign_in_codes.is_locked_out(db, email=row.email, now=actor.now),
        balance=balance.balance,
        open_invoice_count=balance.open_invoice_count,
        top_services=monthly_usage.get_top_services(usage.services),
    )
