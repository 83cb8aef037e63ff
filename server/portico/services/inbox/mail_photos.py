"""A notice's photo and its scan pages."""

from uuid import UUID

from sqlalchemy import exists
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.core.contract import ErrorCode
from portico.core.errors import NotFoundError, RuleError
from portico.core.images import Renditions
from portico.models.mail_notice import MailAction, MailNotice
from portico.schemas.inbox.mail_notices import MailNoticeResponse
from portico.services.audit import audit_log
from portico.services.common import locks, photos
from portico.services.common.actor import Actor
from portico.services.common.photos import PhotoSize
from portico.services.inbox import mail_notices
from portico.services.inbox.mail_actions import ActionChangedError

MAX_SCAN_PAGE_COUNT = 30


class TooManyScanPagesError(RuleError):
    code = ErrorCode.TOO_MANY_SCAN_PAGES


async def set_photo(
    db: AsyncSession, *, actor: Actor, notice_id: UUID, renditions: Renditions
) -> MailNoticeResponse:
    notice = await locks.lock_record(db, MailNotice, notice_id)
    await photos.replace_photo(db, owner=notice, renditions=renditions)
    await audit_log.add_event(db, actor, AuditAction.MAIL_PHOTOS_CHANGED, notice)
    mail_notices.publish_change(db, notice)
    return MailNoticeResponse.model_validate(notice)


async def add_scan_page(
    db: AsyncSession, *, actor: Actor, notice_id: UUID, renditions: Renditions
) -> MailNoticeResponse:
    notice = await locks.lock_record(db, MailNotice, notice_id)
    page_ids = notice.scan_photo_ids
    if notice.requested_action != MailAction.SCAN and notice.scanned_at is None:
        raise ActionChangedError(f"mail_notice_id={notice.id} has no requested or completed scan")
    # A retry after a lost response repeats the last page.
    if await photos.has_same_content(db, photo_ids=page_ids[-1:], renditions=renditions):
        return MailNoticeResponse.model_validate(notice)
    if len(page_ids) >= MAX_SCAN_PAGE_COUNT:
        raise TooManyScanPagesError(
            f"mail_notice_id={notice.id} is at the limit of {MAX_SCAN_PAGE_COUNT} pages"
        )
    await set_scan_pages(
        db, notice, [*page_ids, await photos.create_photo(db, renditions=renditions)], actor=actor
    )
    return MailNoticeResponse.model_validate(notice)


async def replace_scan_page(
    db: AsyncSession, *, actor: Actor, notice_id: UUID, photo_id: UUID, renditions: Renditions
) -> MailNoticeResponse:
    """Give the page a new id, because phones cache a photo by its URL."""
    notice = await locks.lock_record(db, MailNotice, notice_id)
    page_ids = list(notice.scan_photo_ids)
    if photo_id in page_ids:
        page_ids[page_ids.index(photo_id)] = await photos.create_photo(db, renditions=renditions)
        await set_scan_pages(db, notice, page_ids, actor=actor)
        await photos.delete_photos(db, photo_ids=[photo_id])
    # A retry after a lost response names the page that it has already replaced.
    elif not await photos.has_same_content(db, photo_ids=page_ids, renditions=renditions):
        raise NotFoundError(f"mail_notice_id={notice.id} has no scan page with photo_id={photo_id}")
    return MailNoticeResponse.model_validate(notice)


async def set_scan_pages(db: AsyncSession, notice: MailNotice, page_ids: list[UUID], *, actor: Actor) -> None:
    notice.scan_photo_ids = page_ids
    if notice.scanned_at:
        mail_notices.mark_unread(notice, now=actor.now)
    await audit_log.add_event(db, actor, AuditAction.MAIL_PHOTOS_CHANGED, notice)
    mail_notices.publish_change(db, notice)


async def delete_photo(
    db: AsyncSession, *, actor: Actor, notice_id: UUID, photo_id: UUID
) -> MailNoticeResponse:
    """Delete the notice's photo or a scan page. Without its last page, the mail counts as not scanned."""
    notice = await locks.lock_record(db, MailNotice, notice_id)
    if photo_id == notice.photo_id:
        notice.photo_id = None
    elif photo_id in notice.scan_photo_ids:
        notice.scan_photo_ids = [page_id for page_id in notice.scan_photo_ids if page_id != photo_id]
        if not notice.scan_photo_ids:
            notice.scanned_at = None
    else:
        raise NotFoundError(f"mail_notice_id={notice.id} has no photo_id={photo_id}")
    await photos.delete_photos(db, photo_ids=[photo_id])
    await audit_log.add_event(db, actor, AuditAction.MAIL_PHOTOS_CHANGED, notice)
    mail_notices.publish_change(db, notice)
    return MailNoticeResponse.model_validate(notice)


async def get_photo(
    db: AsyncSession, *, actor: Actor, notice_id: UUID, photo_id: UUID, size: PhotoSize
) -> bytes:
    access_rule = exists().where(MailNotice.id == notice_id)
    is_visible_page = MailNotice.scan_photo_ids.contains([photo_id])
    if not actor.is_staff:
        access_rule = access_rule.where(MailNotice.member_id == actor.member.id)
        is_visible_page &= MailNotice.scanned_at.is_not(None)
    access_rule = access_rule.where((MailNotice.photo_id == photo_id) | is_visible_page)
    return await photos.get_photo_content(db, photo_id=photo_id, size=size, access_rule=access_rule)
