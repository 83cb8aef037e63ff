"""Tells staff about the mail that a deleted account leaves at the desk."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.documents.formatting import format_date
from portico.models.mail_notice import IS_WAITING, MailNotice
from portico.models.member import IS_ACTIVE_STAFF, Member
from portico.services.common.actor import Actor
from portico.services.notifications import outbox


async def report_waiting_mail(db: AsyncSession, *, actor: Actor, member: Member) -> None:
    """E-mail the other staff accounts. Call before the notices and the name of `member` are erased."""
    statement = select(MailNotice).where(MailNotice.member_id == member.id, IS_WAITING)
    item_list = "\n".join(
        f"- {notice.description}, received {format_date(actor.center.get_date(notice.received_at))}"
        for notice in await db.scalars(statement.order_by(MailNotice.received_at))
    )
    if not item_list:
        return
    email = outbox.EmailContent(
        f"Mail for {member.name} is still at reception",
        f"{member.name} ({member.company}) deleted their Portico account. "
        f"This mail was waiting for them, and Desk no longer lists it:\n\n{item_list}",
    )
    for staff_member in await db.scalars(select(Member).where(IS_ACTIVE_STAFF, Member.id != member.id)):
        outbox.queue_email(db, member=staff_member, email=email, now=actor.now)
