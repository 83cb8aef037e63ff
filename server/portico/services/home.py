from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.adapters import Adapters
from portico.models.mail_notice import MailNotice
from portico.models.phone_message import PhoneMessage
from portico.schemas.home import HomeResponse
from portico.services import booking_queries, center, invoices, usage
from portico.services.actor import Actor

SELECT_UNREAD_COUNTS = select(
    select(func.count())
    .where(PhoneMessage.member_id == bindparam("member_id"), ~PhoneMessage.read)
    .label("unread_phone_message_count"),
    select(func.count())
    .where(MailNotice.member_id == bindparam("member_id"), ~MailNotice.read)
    .label("unread_mail_notice_count"),
)


async def get_home(db: AsyncSession, *, actor: Actor, adapters: Adapters) -> HomeResponse:
    member_id = actor.member.id
    balance = await invoices.get_balance(db, member_id=member_id)
    unread_counts = (await db.execute(SELECT_UNREAD_COUNTS, {"member_id": member_id})).one()
    month_usage = await usage.get_usage(db, member_id=member_id, month=actor.current_month)
    return HomeResponse(
        **dict(balance),
        **unread_counts._asdict(),
        member=actor.member,
        center=center.describe_center(actor, adapters),
        next_booking=await booking_queries.find_next_booking(db, actor=actor),
        month=month_usage.month,
        top_services=usage.select_top_services(month_usage.services),
    )
