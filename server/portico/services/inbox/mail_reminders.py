from datetime import datetime, timedelta
from itertools import groupby

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.models.mail_notice import HAS_REQUESTED_ACTION, IS_WAITING, MailNotice, MailType
from portico.models.member import Member
from portico.services.common import locks
from portico.services.common.center import get_center
from portico.services.common.runtime import Runtime
from portico.services.inbox import inbox_notifications, mail_notices

FLAG_DELAY = timedelta(hours=4)
REMINDER_DELAY = timedelta(days=7)


async def send_mail_reminders(runtime: Runtime) -> None:
    now = runtime.adapters.clock()
    async with runtime.begin_transaction() as db:
        await flag_unread_certified_mail(db, now=now)
    async with runtime.begin_transaction() as db:
        await remind_of_waiting_mail(db, now=now)


async def flag_unread_certified_mail(db: AsyncSession, *, now: datetime) -> None:
    center = await get_center(db)
    for notices, member in await lock_waiting_mail(
        db,
        MailNotice.type == MailType.CERTIFIED,
        ~MailNotice.read,
        MailNotice.flagged_at.is_(None),
        func.coalesce(MailNotice.marked_unread_at, MailNotice.received_at) <= now - FLAG_DELAY,
    ):
        for notice in notices:
            notice.flagged_at = now
        inbox_notifications.notify_unread_certified_mail(
            db, center=center, member=member, notices=notices, now=now
        )
        mail_notices.publish_change(db, notices[0])


async def remind_of_waiting_mail(db: AsyncSession, *, now: datetime) -> None:
    """Skip mail with a requested action, which is waiting for staff."""
    center = await get_center(db)
    for notices, member in await lock_waiting_mail(
        db,
        ~HAS_REQUESTED_ACTION,
        MailNotice.reminded_at.is_(None),
        MailNotice.received_at <= now - REMINDER_DELAY,
    ):
        for notice in notices:
            notice.reminded_at = now
        inbox_notifications.notify_waiting_mail(db, center=center, member=member, notices=notices, now=now)


async def lock_waiting_mail(
    db: AsyncSession, *conditions: ColumnElement[bool]
) -> list[tuple[list[MailNotice], Member]]:
    """Lock the active members who have matching mail, then read the notices that still match.

    The notices that were logged together form one group.
    """
    has_matching_mail = Member.id.in_(select(MailNotice.member_id).where(IS_WAITING, *conditions))
    owners_by_id = {
        owner.id: owner for owner in await locks.lock_members(db, Member.active, has_matching_mail)
    }
    notices = await db.scalars(
        select(MailNotice)
        .where(MailNotice.member_id.in_(owners_by_id), IS_WAITING, *conditions)
        .order_by(MailNotice.member_id, MailNotice.received_at)
    )
    groups = groupby(notices, key=lambda notice: (notice.member_id, notice.received_at))
    return [(list(group), owners_by_id[member_id]) for (member_id, _), group in groups]
