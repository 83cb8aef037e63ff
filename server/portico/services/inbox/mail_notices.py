"""Logs, corrects and hands over mail."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.core.contract import ChangeEvent, ErrorCode
from portico.core.errors import ConflictError
from portico.core.search import normalize_search_text
from portico.models.mail_notice import MailAction, MailNotice, MailStatus, MailType
from portico.models.plan import ServiceCode
from portico.models.usage import UsageEntry
from portico.schemas.inbox.mail_notices import MailNoticeRequest, MailNoticeResponse
from portico.services.audit import audit_log
from portico.services.common import events, locks, photos
from portico.services.common.actor import Actor
from portico.services.common.versions import advance_version
from portico.services.inbox import cancelled_requests, inbox_notifications
from portico.services.notifications import outbox
from portico.services.usage import invoiced_usage, usage_entries


class MailClosedError(ConflictError):
    code = ErrorCode.MAIL_CLOSED


class ForwardedMailReassignedError(ConflictError):
    code = ErrorCode.FORWARDED_MAIL_REASSIGNED


async def create_notice(db: AsyncSession, *, actor: Actor, request: MailNoticeRequest) -> MailNoticeResponse:
    member = await locks.lock_active_member(db, member_id=request.member_id)
    notice = MailNotice(member_id=member.id, received_at=actor.now, logged_by=actor.member.id)
    set_details(notice, request)
    db.add(notice)
    await db.flush()
    await add_usage_entry(db, actor=actor, notice=notice)
    inbox_notifications.notify_mail(db, actor=actor, member=member, notice=notice)
    await audit_log.add_event(db, actor, AuditAction.MAIL_LOGGED, notice)
    publish_change(db, notice)
    return MailNoticeResponse.model_validate(notice)


async def update_notice(
    db: AsyncSession, *, actor: Actor, notice_id: UUID, request: MailNoticeRequest
) -> MailNoticeResponse:
    notice = await locks.lock_record(db, MailNotice, notice_id, new_owner_id=request.member_id)
    advance_version(notice, request)
    old_values = audit_log.read_values(notice)
    if request.member_id != notice.member_id:
        await invoiced_usage.authorize_deletion(db, actor, UsageEntry.source_id == notice.id)
    await usage_entries.delete_entries(db, source_id=notice.id)
    if (notice.type, notice.sender) != (request.type, request.sender):
        mark_unread(notice, now=actor.now)
    set_details(notice, request)
    publish_change(db, notice)
    if request.member_id != notice.member_id:
        await reassign_notice(db, actor=actor, notice=notice, member_id=request.member_id)
    await add_usage_entry(db, actor=actor, notice=notice)
    await audit_log.add_event(db, actor, AuditAction.MAIL_UPDATED, notice, old_values=old_values)
    return MailNoticeResponse.model_validate(notice)


async def reassign_notice(db: AsyncSession, *, actor: Actor, notice: MailNotice, member_id: UUID) -> None:
    # A forwarded notice holds its member's address, which another member must not see.
    if notice.status == MailStatus.FORWARDED:
        raise ForwardedMailReassignedError(f"mail_notice_id={notice.id} has status=forwarded")
    member = await locks.lock_active_member(db, member_id=member_id)
    await outbox.withdraw_notifications(db, source_id=notice.id)
    await cancelled_requests.erase_request(db, notice=notice)
    notice.member_id = member.id
    notice.read = False
    notice.marked_unread_at = notice.flagged_at = notice.reminded_at = None
    # The collection was the previous member's.
    if notice.status == MailStatus.COLLECTED:
        notice.status = MailStatus.WAITING
        notice.closed_at = None
    if notice.status == MailStatus.DISCARDED:
        inbox_notifications.notify_completion(
            db, actor=actor, member=member, notice=notice, action=MailAction.DISCARD
        )
    else:
        inbox_notifications.notify_mail(db, actor=actor, member=member, notice=notice)
    publish_change(db, notice)


async def delete_notice(db: AsyncSession, *, actor: Actor, notice_id: UUID) -> None:
    notice = await locks.lock_record(db, MailNotice, notice_id)
    await invoiced_usage.authorize_deletion(db, actor, UsageEntry.source_id == notice.id)
    await outbox.withdraw_notifications(db, source_id=notice.id)
    await usage_entries.delete_entries(db, source_id=notice.id)
    await db.delete(notice)
    await photos.delete_photos(db, photo_ids=[notice.photo_id, *notice.scan_photo_ids])
    await audit_log.add_event(db, actor, AuditAction.MAIL_DELETED, notice)
    publish_change(db, notice)


async def erase_member_notices(db: AsyncSession, *, member_id: UUID) -> None:
    """Delete the member's notices and their photos. Usage entries stay for billing."""
    notices = await db.execute(
        delete(MailNotice)
        .where(MailNotice.member_id == member_id)
        .returning(MailNotice.photo_id, MailNotice.scan_photo_ids)
    )
    photo_ids = [photo_id for notice in notices for photo_id in (notice.photo_id, *notice.scan_photo_ids)]
    await photos.delete_photos(db, photo_ids=photo_ids)
    events.publish_change(db, ChangeEvent.MAIL_NOTICE, member_id=member_id)


async def mark_read(db: AsyncSession, *, actor: Actor, notice_id: UUID) -> MailNoticeResponse:
    notice = await locks.lock_own_record(db, MailNotice, notice_id, actor=actor)
    notice.read = True
    publish_change(db, notice)
    return MailNoticeResponse.model_validate(notice)


async def mark_collected(db: AsyncSession, *, actor: Actor, notice_id: UUID) -> MailNoticeResponse:
    notice = await locks.lock_record(db, MailNotice, notice_id)
    if notice.status != MailStatus.COLLECTED:
        check_status(notice, MailStatus.WAITING)
        # Undoing the collection must not restore a request that the member withdrew.
        if notice.cancelled_action:
            await cancelled_requests.erase_request(db, notice=notice)
        cancelled_requests.cancel_request(notice, now=actor.now)
        notice.status = MailStatus.COLLECTED
        notice.closed_at = actor.now
        await audit_log.add_event(db, actor, AuditAction.MAIL_COLLECTED, notice)
        publish_change(db, notice)
    return MailNoticeResponse.model_validate(notice)


async def undo_collection(db: AsyncSession, *, actor: Actor, notice_id: UUID) -> MailNoticeResponse:
    notice = await locks.lock_record(db, MailNotice, notice_id)
    if notice.status != MailStatus.WAITING:
        check_status(notice, MailStatus.COLLECTED)
        notice.status = MailStatus.WAITING
        notice.closed_at = None
        cancelled_requests.restore_request(notice)
        await audit_log.add_event(db, actor, AuditAction.MAIL_REOPENED, notice)
        publish_change(db, notice)
    return MailNoticeResponse.model_validate(notice)


def mark_unread(notice: MailNotice, *, now: datetime) -> None:
    """Also restart the delay after which unread certified mail is flagged."""
    if notice.read:
        notice.read = False
        notice.marked_unread_at = now
        notice.flagged_at = None


def check_status(notice: MailNotice, expected_status: MailStatus) -> None:
    if notice.status != expected_status:
        raise MailClosedError(
            f"mail_notice_id={notice.id} has status={notice.status}, expected {expected_status}"
        )


def set_details(notice: MailNotice, request: MailNoticeRequest) -> None:
    notice.type = request.type
    notice.sender = request.sender
    notice.search_text = normalize_search_text(request.sender or "")
    if request.type != MailType.CERTIFIED:
        notice.flagged_at = None


async def add_usage_entry(db: AsyncSession, *, actor: Actor, notice: MailNotice) -> None:
    await usage_entries.add_entry(
        db,
        actor=actor,
        member_id=notice.member_id,
        service_code=ServiceCode.MAIL_ITEMS,
        quantity=Decimal(1),
        occurred_at=notice.received_at,
        source_id=notice.id,
        description=notice.description,
    )


def publish_change(db: AsyncSession, notice: MailNotice) -> None:
    events.publish_change(db, ChangeEvent.MAIL_NOTICE, member_id=notice.member_id)
