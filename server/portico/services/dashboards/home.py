from sqlalchemy import Uuid, bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.adapters import Adapters
from portico.core.database import select_count
from portico.core.dates import get_day_bounds
from portico.core.prebuilt import NOW, fetch_rows
from portico.models.booking import Booking
from portico.models.chat import IS_UNREAD, ChatMessage
from portico.models.guest import Guest, GuestStatus
from portico.models.invoice_line import InvoiceLine, LineKind
from portico.models.mail_notice import IS_WAITING, MailNotice
from portico.models.notification import PushToken
from portico.models.phone_message import PhoneMessage
from portico.models.ticket import Ticket, TicketSide
from portico.schemas.dashboards.home import HomeResponse
from portico.services.billing.invoices import invoice_queries
from portico.services.bookings import booking_queries
from portico.services.common import center
from portico.services.common.actor import Actor
from portico.services.help import announcements, ticket_access
from portico.services.usage import account_loading, monthly_usage

MEMBER_ID = bindparam("member_id", type_=Uuid)
SELECT_ANNOUNCEMENTS = announcements.select_current(NOW).where(~announcements.match_dismissed(MEMBER_ID))
SELECT_SUMMARY = select(
    select_count(PhoneMessage.member_id == MEMBER_ID, ~PhoneMessage.read).label("unread_phone_message_count"),
    select_count(MailNotice.member_id == MEMBER_ID, ~MailNotice.read).label("unread_mail_notice_count"),
    select_count(MailNotice.member_id == MEMBER_ID, IS_WAITING).label("waiting_mail_count"),
    select_count(ChatMessage.recipient_id == MEMBER_ID, IS_UNREAD).label("unread_chat_message_count"),
    select_count(
        ticket_access.match_own_ticket(MEMBER_ID, bindparam("billed_company_id")),
        Ticket.unread_side == TicketSide.MEMBER,
    ).label("unread_ticket_count"),
    select_count(
        Guest.member_id == MEMBER_ID,
        Guest.status == GuestStatus.EXPECTED,
        Guest.expected_at >= bindparam("day_start"),
    ).label("expected_guest_count"),
    select(PushToken.token)
    .where(PushToken.session_id == bindparam("session_id"))
    .limit(1)
    .label("push_token"),
    # Each of these three usually saves a statement.
    exists()
    .where(
        InvoiceLine.company_id == bindparam("company_id"),
        InvoiceLine.month == bindparam("month"),
        InvoiceLine.kind == LineKind.OVERAGE,
    )
    .label("has_billed_overage"),
    SELECT_ANNOUNCEMENTS.exists().label("has_announcement"),
    select(Booking.id)
    .where(Booking.member_id == MEMBER_ID, booking_queries.match_upcoming(NOW))
    .order_by(Booking.start)
    .limit(1)
    .label("next_booking_id"),
)


async def get_home(db: AsyncSession, *, actor: Actor, adapters: Adapters) -> HomeResponse:
    member, month = actor.member, actor.current_month
    day_start, _ = get_day_bounds(actor.today, actor.center.zone)
    [summary] = await fetch_rows(
        db,
        SELECT_SUMMARY,
        member_id=member.id,
        company_id=member.company_id,
        month=month,
        billed_company_id=actor.billed_company_id,
        session_id=actor.session_id,
        day_start=day_start,
        now=actor.now,
    )
    shown_announcements, next_booking = None, None
    if summary.has_announcement:
        shown_announcements = await fetch_rows(db, SELECT_ANNOUNCEMENTS, member_id=member.id, now=actor.now)
    if summary.next_booking_id:
        next_booking = await booking_queries.get_booking(db, booking_id=summary.next_booking_id)
    balance = await invoice_queries.get_balance(db, company_id=actor.billed_company_id)
    accounts = await account_loading.fetch_month_usage(
        db, company_ids=[member.company_id], month=month, currency=actor.center.currency
    )
    if summary.has_billed_overage:
        await account_loading.load_billed_overage(db, accounts, month=month)
    usage = monthly_usage.build_usage(accounts[member.company_id], month)
    return HomeResponse(
        **dict(balance),
        **summary._asdict(),
        member=member,
        center=center.build_center_response(actor=actor, adapters=adapters),
        next_booking=next_booking,
        announcements=shown_announcements or [],
        month=month,
        top_services=monthly_usage.get_top_services(usage.services),
    )
