from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.adapters import Adapters
from portico.core.dates import get_day_bounds
from portico.models.guest import Guest, GuestStatus
from portico.models.mail_notice import MailNotice
from portico.models.notification import PushToken
from portico.models.phone_message import PhoneMessage
from portico.schemas.dashboards.home import HomeResponse
from portico.services.billing.invoices import invoice_queries
from portico.services.bookings import booking_queries
from portico.services.common import center
from portico.services.common.actor import Actor
from portico.services.community import unread_chats
from portico.services.usage import monthly_usage

SELECT_COUNTS = select(
    select(func.count())
    .where(PhoneMessage.member_id == bindparam("member_id"), ~PhoneMessage.read)
    .label("unread_phone_message_count"),
    select(func.count())
    .where(MailNotice.member_id == bindparam("member_id"), ~MailNotice.read)
    .label("unread_mail_notice_count"),
    unread_chats.UNREAD_CHAT_MESSAGE_COUNT,
    select(func.count())
    .where(
        Guest.member_id == bindparam("member_id"),
        Guest.expected_at >= bindparam("day_start"),
        Guest.status == GuestStatus.EXPECTED,
    )
    .label("expected_guest_count"),
)
SELECT_COUNTS_AND_PUSH_TOKEN = SELECT_COUNTS.add_columns(
    select(PushToken.token)
    .where(PushToken.session_id == bindparam("session_id"))
    .limit(1)
    .label("push_token")
)


async def get_home(db: AsyncSession, *, actor: Actor, adapters: Adapters) -> HomeResponse:
    member_id = actor.member.id
    day_start, _ = get_day_bounds(actor.today, actor.center.zone)
    parameters = {"member_id": member_id, "session_id": actor.session_id, "day_start": day_start}
    counts_and_token = (await db.execute(SELECT_COUNTS_AND_PUSH_TOKEN, parameters)).one()
    balance = await invoice_queries.get_balance(db, member_id=member_id)
    month_usage = await monthly_usage.get_usage(db, member_id=member_id, month=actor.current_month)
    return HomeResponse(
        **dict(balance),
        **counts_and_token._asdict(),
        member=actor.member,
        center=center.describe_center(actor, adapters),
        next_booking=await booking_queries.find_next_booking(db, actor=actor),
        month=month_usage.month,
        top_services=monthly_usage.select_top_services(month_usage.services),
    )
