from sqlalchemy import bindparam, func, literal_column, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.dates import get_day_bounds
from portico.models.booking import DAY_END, DAY_START, Booking, match_confirmed_overlap
from portico.models.guest import Guest, GuestStatus
from portico.models.invoice import IS_OVERPAID, Invoice, InvoiceStatus
from portico.models.mail_notice import HAS_OPEN_REQUEST, IS_FLAGGED, IS_WAITING, MailNotice
from portico.models.phone_message import HAS_OPEN_REPLY, PhoneMessage
from portico.schemas.dashboards.desk_summary import DeskSummary
from portico.services.bookings import booking_queries
from portico.services.common.actor import Actor
from portico.services.community import reports
from portico.services.guests import guests

IS_BOOKED_TODAY = match_confirmed_overlap(DAY_START, DAY_END)

WAITING_MAIL = (
    select(
        func.count().label("waiting_mail_count"),
        func.min(MailNotice.received_at).label("oldest_waiting_mail_at"),
    )
    .where(IS_WAITING)
    .subquery()
)
CALLS = (
    select(
        func.count().label("call_count"), func.count().filter(~PhoneMessage.read).label("unread_call_count")
    )
    .where(PhoneMessage.received_at >= DAY_START, PhoneMessage.received_at < DAY_END)
    .subquery()
)
GUESTS = (
    select(
        func.count().label("guest_count"),
        func.count().filter(Guest.status == GuestStatus.EXPECTED).label("expected_guest_count"),
    )
    .where(guests.IS_ON_DESK_LIST)
    .subquery()
)
OVERDUE_INVOICES = (
    select(
        func.count().label("overdue_invoice_count"),
        func.coalesce(func.sum(Invoice.total - Invoice.paid_amount), 0).label("overdue_amount"),
    )
    # A literal, so that the statement's generic plan uses the index.
    .where(Invoice.status == literal_column(f"'{InvoiceStatus.OVERDUE}'"))
    .subquery()
)
# Each subquery yields one row, so the cross join does too.
AGGREGATES = WAITING_MAIL.join(CALLS, true()).join(GUESTS, true()).join(OVERDUE_INVOICES, true())
SELECT_COUNTS = select(
    AGGREGATES,
    select(func.count()).where(IS_BOOKED_TODAY).label("booking_count"),
    select(func.count()).where(HAS_OPEN_REPLY).label("open_reply_count"),
    select(func.count()).where(HAS_OPEN_REQUEST).label("mail_request_count"),
    select(func.count()).where(IS_FLAGGED).label("flagged_mail_count"),
    select(func.count()).where(reports.IS_REPORT_OPEN).label("open_report_count"),
    select(func.count()).where(IS_OVERPAID).label("overpaid_invoice_count"),
).select_from(AGGREGATES)
SELECT_NEXT_BOOKING = (
    booking_queries.SELECT_BOOKINGS.where(IS_BOOKED_TODAY, Booking.start > bindparam("now"))
    .order_by(Booking.start)
    .limit(1)
)


async def get_desk_summary(db: AsyncSession, *, actor: Actor) -> DeskSummary:
    day_start, day_end = get_day_bounds(actor.today, actor.center.zone)
    parameters = {"day_start": day_start, "day_end": day_end, "now": actor.now}
    counts = (await db.execute(SELECT_COUNTS, parameters)).one()
    next_booking = (await db.execute(SELECT_NEXT_BOOKING, parameters)).first()
    return DeskSummary(**counts._asdict(), next_booking=next_booking)
