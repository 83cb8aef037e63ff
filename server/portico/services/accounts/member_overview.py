"""The figures on a member's Desk page."""

from uuid import UUID

from sqlalchemy import bindparam, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from portico.models.booking import IS_CONFIRMED, Booking
from portico.models.invoice import IS_OPEN, Invoice, InvoiceStatus
from portico.models.mail_notice import MailNotice, MailStatus
from portico.models.member import Member
from portico.models.phone_message import PhoneMessage
from portico.schemas.accounts.members import DeskMemberOverview
from portico.services.auth import sign_in_codes
from portico.services.common.actor import Actor
from portico.services.common.members import MemberNotFoundError
from portico.services.usage import monthly_usage

MEMBER_ID = bindparam("member_id", type_=Member.id.type)
NOW = bindparam("now", type_=Booking.start.type)

OPEN_INVOICES = (
    select(
        func.coalesce(func.sum(Invoice.total - Invoice.paid_amount), 0).label("balance"),
        func.count().label("open_invoice_count"),
        func.count().filter(Invoice.status == InvoiceStatus.OVERDUE).label("overdue_invoice_count"),
    )
    .where(Invoice.member_id == MEMBER_ID, IS_OPEN)
    .subquery()
)
FUTURE_BOOKINGS = (
    select(func.count().label("future_booking_count"), func.min(Booking.start).label("next_booking_start"))
    .where(Booking.member_id == MEMBER_ID, IS_CONFIRMED, Booking.start > NOW)
    .subquery()
)
# Each subquery yields one row, so the cross joins do too.
SELECT_OVERVIEW = (
    select(
        Member.__table__,
        OPEN_INVOICES,
        FUTURE_BOOKINGS,
        select(func.count())
        .where(PhoneMessage.member_id == MEMBER_ID, ~PhoneMessage.read)
        .label("unread_call_count"),
        select(func.count())
        .where(MailNotice.member_id == MEMBER_ID, MailNotice.status == MailStatus.WAITING)
        .label("waiting_mail_count"),
        sign_in_codes.match_locked_email(Member.email, now=NOW).label("is_sign_in_locked"),
    )
    .join_from(Member, OPEN_INVOICES, true())
    .join(FUTURE_BOOKINGS, true())
    .where(Member.id == MEMBER_ID, Member.deleted_at.is_(None))
)


async def get_overview(db: AsyncSession, *, actor: Actor, member_id: UUID) -> DeskMemberOverview:
    row = (await db.execute(SELECT_OVERVIEW, {"member_id": member_id, "now": actor.now})).first()
    if row is None:
        raise MemberNotFoundError(f"member_id={member_id} does not exist")
    month_usage = await monthly_usage.get_usage(db, member_id=member_id, month=actor.current_month)
    return DeskMemberOverview(
        **row._asdict(),
        plan_name=month_usage.plan_name,
        top_services=monthly_usage.select_top_services(month_usage.services),
    )
