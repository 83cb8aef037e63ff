from sqlalchemy import func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.dates import get_day_bounds
from portico.models.booking import Booking, match_confirmed_overlap
from portico.models.invoice import Invoice, InvoiceStatus
from portico.models.mail_notice import MailNotice, MailStatus
from portico.models.phone_message import PhoneMessage
from portico.schemas.desk_summary import DeskSummary
from portico.services import booking_queries
from portico.services.actor import Actor

WAITING_MAIL = (
    select(
        func.count().label("waiting_mail_count"),
        func.min(MailNotice.received_at).label("oldest_waiting_mail_at"),
    )
    .where(MailNotice.status == MailStatus.WAITING)
    .subquery()
)
OVERDUE_INVOICES = (
    select(
        func.count().label("overdue_invoice_count"),
        func.coalesce(func.sum(Invoice.total - Invoice.paid_amount), 0).label("overdue_amount"),
    )
    .where(Invoice.status == InvoiceStatus.OVERDUE)
    .subquery()
)


async def get_desk_summary(db: AsyncSession, *, actor: Actor) -> DeskSummary:
    day_start, day_end = get_day_bounds(actor.today, actor.center.zone)
    is_booked_today = match_confirmed_overlap(day_start, day_end)
    calls = (
        select(
            func.count().label("call_count"),
            func.count().filter(~PhoneMessage.read).label("unread_call_count"),
        )
        .where(PhoneMessage.received_at >= day_start)
        .subquery()
    )
    booking_count = select(func.count()).where(is_booked_today).label("booking_count")
    # Each subquery yields one row, so the cross join does too.
    aggregates = calls.join(WAITING_MAIL, true()).join(OVERDUE_INVOICES, true())
    statement = select(aggregates, booking_count).select_from(aggregates)
    counts = (await db.execute(statement)).one()
    next_booking = await booking_queries.find_first_booking(db, is_booked_today & (Booking.start > actor.now))
    return DeskSummary(**counts._asdict(), next_booking=next_booking)
