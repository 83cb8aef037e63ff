"""Marks mail as collected, and undoes that."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.models.mail_notice import MailNotice, MailStatus
from portico.schemas.inbox.mail_notices import MailBatch, MailBatchRequest, MailNoticeResponse
from portico.services.audit import audit_log
from portico.services.common import locks
from portico.services.common.actor import Actor
from portico.services.inbox import cancelled_requests, mail_notices


async def collect_notice(db: AsyncSession, *, actor: Actor, notice_id: UUID) -> MailNoticeResponse:
    notice = await locks.lock_record(db, MailNotice, notice_id)
    if notice.status != MailStatus.COLLECTED:
        await mark_collected(db, actor=actor, notice=notice)
        mail_notices.publish_change(db, notice)
    return MailNoticeResponse.model_validate(notice)


async def collect_batch(db: AsyncSession, *, actor: Actor, request: MailBatchRequest) -> MailBatch:
    """Refuse a notice that is already collected, since undoing this batch would reopen it."""
    notices = await mail_notices.lock_batch(db, request)
    for notice in notices:
        if notice.status != MailStatus.WAITING:
            raise mail_notices.BatchChangedError(f"mail_notice_id={notice.id} has status={notice.status}")
        await mark_collected(db, actor=actor, notice=notice)
    mail_notices.publish_change(db, notices[0])
    return MailBatch(notices=notices)


async def reopen_notice(db: AsyncSession, *, actor: Actor, notice_id: UUID) -> MailNoticeResponse:
    notice = await locks.lock_record(db, MailNotice, notice_id)
    await undo_collection(db, actor=actor, notice=notice)
    mail_notices.publish_change(db, notice)
    return MailNoticeResponse.model_validate(notice)


async def reopen_batch(db: AsyncSession, *, actor: Actor, request: MailBatchRequest) -> MailBatch:
    notices = await mail_notices.lock_batch(db, request)
    for notice in notices:
        await undo_collection(db, actor=actor, notice=notice)
    mail_notices.publish_change(db, notices[0])
    return MailBatch(notices=notices)


async def mark_collected(db: AsyncSession, *, actor: Actor, notice: MailNotice) -> None:
    mail_notices.check_status(notice, MailStatus.WAITING)
    # Undoing the collection must not restore a request that the member withdrew.
    if notice.cancelled_action:
        await cancelled_requests.erase_request(db, notice=notice)
    cancelled_requests.cancel_request(notice, now=actor.now)
    notice.status = MailStatus.COLLECTED
    notice.closed_at = actor.now
    await audit_log.add_event(db, actor, AuditAction.MAIL_COLLECTED, notice)


async def undo_collection(db: AsyncSession, *, actor: Actor, notice: MailNotice) -> None:
    if notice.status == MailStatus.WAITING:
        return
    mail_notices.check_status(notice, MailStatus.COLLECTED)
    notice.status = MailStatus.WAITING
    notice.closed_at = None
    cancelled_requests.restore_request(notice)
    await audit_log.add_event(db, actor, AuditAction.MAIL_REOPENED, notice)
