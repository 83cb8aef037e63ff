from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.database import select_count
from portico.core.dates import get_day_bounds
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


async def get_desk_summary(db: AsyncSession, *, actor: Actor) -> DeskSummary:
    day_start, day_end = get_day_bounds(actor.today, actor.center.zone)
    is_booked_today = match_confirmed_overlap(day_start, day_end)
    is_received_today = (PhoneMessage.received_at >= day_start) & (PhoneMessage.received_at < day_end)
    guest_count = select_count(desk_guests.match_desk_guests(actor, actor.today)).join_from(Guest, Member)
    statement = select(
        select_count(IS_WAITING).label("waiting_mail_count"),
        select(func.min(MailNotice.received_at)).where(IS_WAITING).label("oldest_waiting_mail_at"),
        select_count(HAS_REQUESTED_ACTION).label("mail_request_count"),
        select_count(IS_FLAGGED).label("flagged_mail_count"),
        select_count(is_received_today).label("call_count"),
        select_count(is_received_today, ~PhoneMessage.read).label("unread_call_count"),
        select_count(HAS_OPEN_REPLY).label("open_reply_count"),
        guest_count.label("guest_count"),
        guest_count.where(Guest.status == GuestStatus.EXPECTED).label("expected_guest_count"),
        select_count(is_booked_today).label("booking_count"),
        select_count(IS_OVERDUE).label("overdue_invoice_count"),
        select(func.coalesce(func.sum(Invoice.balance), 0)).where(IS_OVERDUE).label("overdue_amount"),
        select_count(IS_REPORT_OPEN, reports.match_reviewable_report(actor)).label("open_report_count"),
    )
    summary_row = (await db.execute(statement)).one()
    next_booking = await booking_queries.find_first_booking(db, is_booked_today & (Booking.start > actor.now))
    return DeskSummary(**summary_row._asdict(), next_booking=next_booking)
