from sqlalchemy import DateTime, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.database import select_count
from portico.core.dates import get_day_bounds
from portico.core.prebuilt import NOW, fetch_rows
from portico.models.booking import Booking, match_confirmed_overlap
from portico.models.guest import Guest, GuestStatus
from portico.models.invoice import IS_OVERDUE, Invoice
from portico.models.mail_notice import HAS_REQUESTED_ACTION, IS_FLAGGED, IS_WAITING, MailNotice
from portico.models.member import Member
from portico.models.phone_message import HAS_OPEN_REPLY, PhoneMessage
from portico.models.report import IS_REPORT_OPEN
from portico.schemas.dashboards.desk_summary import DeskSummary
from portico.services.bookings import booking_queries
from portico.services.common.actor import Actor
from portico.services.community import reports
from portico.services.guests import desk_guests

DAY_START = bindparam("day_start", type_=DateTime(timezone=True))
DAY_END = bindparam("day_end", type_=DateTime(timezone=True))
IS_BOOKED_TODAY = match_confirmed_overlap(DAY_START, DAY_END)
IS_RECEIVED_TODAY = (PhoneMessage.received_at >= DAY_START) & (PhoneMessage.received_at < DAY_END)
SELECT_GUEST_COUNT = select_count(desk_guests.match_desk_guests(DAY_START, DAY_END)).join_from(Guest, Member)
SELECT_SUMMARY = select(
    select_count(IS_WAITING).label("waiting_mail_count"),
    select(func.min(MailNotice.received_at)).where(IS_WAITING).label("oldest_waiting_mail_at"),
    select_count(HAS_REQUESTED_ACTION).label("mail_request_count"),
    select_count(IS_FLAGGED).label("flagged_mail_count"),
    select_count(IS_RECEIVED_TODAY).label("call_count"),
    select_count(IS_RECEIVED_TODAY, ~PhoneMessage.read).label("unread_call_count"),
    select_count(HAS_OPEN_REPLY).label("open_reply_count"),
    SELECT_GUEST_COUNT.label("guest_count"),
    SELECT_GUEST_COUNT.where(Guest.status == GuestStatus.EXPECTED).label("expected_guest_count"),
    select_count(IS_BOOKED_TODAY).label("booking_count"),
    select_count(IS_OVERDUE).label("overdue_invoice_count"),
    select(func.coalesce(func.sum(Invoice.balance), 0)).where(IS_OVERDUE).label("overdue_amount"),
    select_count(IS_REPORT_OPEN, reports.match_reviewable_report(bindparam("actor_id"))).label(
        "open_report_count"
    ),
    select(Booking.id)
    .where(IS_BOOKED_TODAY, Booking.start > NOW)
    .order_by(Booking.start)
    .limit(1)
    .label("next_booking_id"),
)


async def get_desk_summary(db: AsyncSession, *, actor: Actor) -> DeskSummary:
    day_start, day_end = get_day_bounds(actor.today, actor.center.zone)
    [summary] = await fetch_rows(
        db, SELECT_SUMMARY, actor_id=actor.member.id, day_start=day_start, day_end=day_end, now=actor.now
    )
    next_booking = None
    if summary.next_booking_id:
        next_booking = await booking_queries.get_booking(db, booking_id=summary.next_booking_id)
    return DeskSummary(**summary._asdict(), next_booking=next_booking)
