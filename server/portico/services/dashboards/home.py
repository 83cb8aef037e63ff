from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.adapters import Adapters
from portico.core.database import select_count
from portico.core.dates import get_day_bounds
from portico.core.pagination import AnySelect
from portico.models.chat import IS_UNREAD, ChatMessage
from portico.models.guest import Guest, GuestStatus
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
from portico.services.usage import monthly_usage


async def get_home(db: AsyncSession, *, actor: Actor, adapters: Adapters) -> HomeResponse:
    counts_and_token = (await db.execute(select_counts_and_push_token(actor))).one()
    balance = await invoice_queries.get_balance(db, company_id=actor.billed_company_id)
    usage = await monthly_usage.get_usage(
        db, actor=actor, company_id=actor.member.company_id, month=actor.current_month
    )
    # On most days there is none, and the check saves a statement.
    shown_announcements = []
    if counts_and_token.announcement_count:
        shown_announcements = await announcements.list_announcements(
            db, announcements.match_shown_on_home(actor)
        )
    return HomeResponse(
        **dict(balance),
        **counts_and_token._asdict(),
        member=actor.member,
        center=center.build_center_response(actor=actor, adapters=adapters),
        next_booking=await booking_queries.find_next_booking(db, actor=actor),
        announcements=shown_announcements,
        month=usage.month,
        top_services=monthly_usage.get_top_services(usage.services),
    )


def select_counts_and_push_token(actor: Actor) -> AnySelect:
    member_id = actor.member.id
    day_start, _ = get_day_bounds(actor.today, actor.center.zone)
    is_expected = (Guest.status == GuestStatus.EXPECTED) & (Guest.expected_at >= day_start)
    is_own_ticket = ticket_access.match_visible_ticket(actor, TicketSide.MEMBER)
    return select(
        select_count(PhoneMessage.member_id == member_id, ~PhoneMessage.read).label(
            "unread_phone_message_count"
        ),
        select_count(MailNotice.member_id == member_id, ~MailNotice.read).label("unread_mail_notice_count"),
        select_count(MailNotice.member_id == member_id, IS_WAITING).label("waiting_mail_count"),
        select_count(ChatMessage.recipient_id == member_id, IS_UNREAD).label("unread_chat_message_count"),
        select_count(is_own_ticket, Ticket.unread_side == TicketSide.MEMBER).label("unread_ticket_count"),
        select_count(announcements.match_current(actor)).label("announcement_count"),
        select_count(Guest.member_id == member_id, is_expected).label("expected_guest_count"),
        select(PushToken.token).where(PushToken.session_id == actor.session_id).limit(1).label("push_token"),
    )
