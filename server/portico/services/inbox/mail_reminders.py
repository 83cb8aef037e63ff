from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, Row, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.models.mail_notice import HAS_OPEN_REQUEST, IS_WAITING, MailNotice, MailType
from portico.models.member import Member
from portico.services.common.center import get_center
from portico.services.common.runtime import Runtime
from portico.services.inbox import inbox_notifications, mail_notices

ESCALATION_DELAY = timedelta(hours=4)
REMINDER_DELAY = timedelta(days=7)


async def send_mail_reminders(runtime: Runtime) -> None:
    now = runtime.adapters.clock()
    async with runtime.begin_transaction() as db:
        await escalate_certified_mail(db, now=now)
        await remind_of_waiting_mail(db, now=now)


async def escalate_certified_mail(db: AsyncSession, *, now: datetime) -> None:
    center = await get_center(db)
    for notice, member in await lock_waiting_mail(
        db,
        MailNotice.type == MailType.CERTIFIED,
        ~MailNotice.read,
        MailNotice.escalated_at.is_(None),
        MailNotice.received_at <= now - ESCALATION_DELAY,
    ):
        notice.escalated_at = now
        inbox_notifications.notify_unread_certified_mail(
            db, center=center, member=member, notice=notice, now=now
        )
        mail_notices.publish_change(db, notice)


async def remind_of_waiting_mail(db: AsyncSession, *, now: datetime) -> None:
    """Skips mail with an open request, on which the next step is reception's."""
    center = await get_center(db)
    for notice, member in await lock_waiting_mail(
        db,
        ~HAS_OPEN_REQUEST,
        MailNotice.reminded_at.is_(None),
        MailNotice.received_at <= now - REMINDER_DELAY,
    ):
        notice.reminded_at = now
        inbox_notifications.notify_waiting_mail(db, center=center, member=member, notice=notice, now=now)


async def lock_waiting_mail(
    db: AsyncSession, *conditions: ColumnElement[bool]
) -> Sequence[Row[MailNotice, Member]]:
    """Rows that another worker has locked are skipped, so each notice is handled once."""
    statement = (
        select(MailNotice, Member)
        .join(Member, Member.id == MailNotice.member_id)
        .where(IS_WAITING, Member.active, *conditions)
        .with_for_update(of=MailNotice, skip_locked=True)
    )
    return (await db.execute(statement)).all()
