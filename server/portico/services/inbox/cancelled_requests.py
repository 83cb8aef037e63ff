"""Keeps a mail request that a withdrawal or a collection cancelled, so that either can be undone."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.models.mail_notice import IS_WAITING, MailNotice
from portico.models.member import Member
from portico.services.common import locks, photos

WITHDRAWN_REQUEST_RETENTION = timedelta(hours=1)


def cancel_request(notice: MailNotice, *, now: datetime) -> None:
    if notice.requested_action:
        notice.cancelled_action = notice.requested_action
        notice.cancelled_at = now
        notice.requested_action = None


def restore_request(notice: MailNotice) -> None:
    notice.requested_action = notice.cancelled_action
    notice.cancelled_action = notice.cancelled_at = None


async def erase_request(db: AsyncSession, *, notice: MailNotice) -> None:
    """Remove the open or cancelled request, if any, with its address and the pages of an unfinished scan."""
    if notice.scanned_at is None:
        await photos.delete_photos(db, photo_ids=notice.scan_photo_ids)
        notice.scan_photo_ids = []
    notice.requested_action = notice.requested_at = notice.forward_address = None
    notice.is_standing_request = False
    notice.cancelled_action = notice.cancelled_at = None


async def erase_withdrawn_requests(db: AsyncSession, *, now: datetime) -> None:
    """Skip collected mail, because a collection can be undone at any time."""
    is_expired = IS_WAITING & (MailNotice.cancelled_at <= now - WITHDRAWN_REQUEST_RETENTION)
    owners = await locks.lock_members(db, Member.id.in_(select(MailNotice.member_id).where(is_expired)))
    has_locked_owner = MailNotice.member_id.in_([owner.id for owner in owners])
    for notice in await db.scalars(select(MailNotice).where(is_expired, has_locked_owner)):
        await erase_request(db, notice=notice)
