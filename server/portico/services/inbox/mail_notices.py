"""Logs and corrects mail."""

from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.core.contract import ChangeEvent, ErrorCode
from portico.core.errors import ConflictError, RuleError
from portico.core.search import normalize_search_text
from portico.models.company import Company
from portico.models.mail_notice import MailAction, MailNotice, MailStatus, MailType
from portico.models.member import Member
from portico.models.plan import ServiceCode
from portico.models.usage import UsageEntry
from portico.schemas.inbox.mail_notices import (
    MailBatchRequest,
    MailLogRequest,
    MailNoticeRequest,
    MailNoticeResponse,
)
from portico.services.audit import audit_log
from portico.services.common import events, locks, photos
from portico.services.common.actor import Actor
from portico.services.common.members import LAST_DAY
from portico.services.common.versions import advance_version
from portico.services.inbox import cancelled_requests, inbox_notifications, mail_instructions
from portico.services.usage import invoiced_usage, usage_entries


class MailClosedError(ConflictError):
    code = ErrorCode.MAIL_CLOSED


class ForwardedMailReassignedError(ConflictError):
    code = ErrorCode.FORWARDED_MAIL_REASSIGNED


class RecipientLeftError(RuleError):
    code = ErrorCode.MAIL_RECIPIENT_LEFT


class BatchChangedError(ConflictError):
    code = ErrorCode.MAIL_BATCH_CHANGED


async def create_notices(db: AsyncSession, *, actor: Actor, request: MailLogRequest) -> MailNoticeResponse:
    """Create `request.count` notices with one notification, and return the first."""
    member = await lock_recipient(db, actor=actor, member_id=request.member_id)
    instruction = await mail_instructions.get_instruction(db, member_id=member.id)
    notices = [
        MailNotice(
            id=uuid4(),
            member_id=member.id,
            status=MailStatus.WAITING,
            received_at=actor.now,
            logged_by=actor.member.id,
        )
        for _ in range(request.count)
    ]
    for notice in notices:
        set_details(notice, request)
        mail_instructions.open_standing_request(notice, instruction, now=actor.now)
        db.add(notice)
        await add_usage_entry(db, actor=actor, notice=notice)
        await audit_log.add_event(db, actor, AuditAction.MAIL_LOGGED, notice)
    inbox_notifications.notify_mail(db, actor=actor, member=member, notices=notices)
    publish_change(db, notices[0])
    return MailNoticeResponse.model_validate(notices[0])


async def lock_recipient(db: AsyncSession, *, actor: Actor, member_id: UUID) -> Member:
    member = await locks.lock_active_member(db, member_id=member_id)
    last_day = await db.scalar(select(LAST_DAY).join_from(Member, Company).where(Member.id == member_id))
    if last_day and last_day < actor.today:
        raise RecipientLeftError(f"member_id={member_id} has last_day={last_day}, before today={actor.today}")
    return member


async def lock_batch(db: AsyncSession, request: MailBatchRequest) -> Sequence[MailNotice]:
    """Lock the recipient, then the notices. Raise BatchChangedError if one was deleted or reassigned."""
    await locks.lock_member(db, member_id=request.recipient_id)
    statement = select(MailNotice).where(
        MailNotice.member_id == request.recipient_id, MailNotice.id.in_(request.notice_ids)
    )
    notices = await locks.lock_rows(db, statement.order_by(MailNotice.received_at, MailNotice.id))
    if missing_ids := set(request.notice_ids) - {notice.id for notice in notices}:
        raise BatchChangedError(
            f"recipient_id={request.recipient_id} has no mail_notice_id={min(missing_ids)}"
        )
    return notices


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
    previous_type = notice.type
    set_details(notice, request)
    publish_change(db, notice)
    if request.member_id != notice.member_id:
        await reassign_notice(db, actor=actor, notice=notice, member_id=request.member_id)
    elif notice.type != previous_type:
        await mail_instructions.apply_type_change(
            db, notice=notice, previous_type=previous_type, now=actor.now
        )
    await add_usage_entry(db, actor=actor, notice=notice)
    await audit_log.add_event(db, actor, AuditAction.MAIL_UPDATED, notice, old_values=old_values)
    return MailNoticeResponse.model_validate(notice)


async def reassign_notice(db: AsyncSession, *, actor: Actor, notice: MailNotice, member_id: UUID) -> None:
    # A forwarded notice holds its member's address, which another member must not see.
    if notice.status == MailStatus.FORWARDED:
        raise ForwardedMailReassignedError(f"mail_notice_id={notice.id} has status=forwarded")
    member = await lock_recipient(db, actor=actor, member_id=member_id)
    await inbox_notifications.withdraw_mail_notifications(db, actor=actor, notice=notice)
    await cancelled_requests.erase_request(db, notice=notice)
    notice.member_id = member.id
    notice.read = False
    notice.marked_unread_at = notice.flagged_at = notice.reminded_at = None
    # The collection was the previous member's.
    if notice.status == MailStatus.COLLECTED:
        notice.status = MailStatus.WAITING
        notice.closed_at = None
    instruction = await mail_instructions.get_instruction(db, member_id=member.id)
    mail_instructions.open_standing_request(notice, instruction, now=actor.now)
    if notice.status == MailStatus.DISCARDED:
        inbox_notifications.notify_completion(
            db, actor=actor, member=member, notices=[notice], action=MailAction.DISCARD
        )
    else:
        inbox_notifications.notify_mail(db, actor=actor, member=member, notices=[notice])
    publish_change(db, notice)


async def delete_notice(db: AsyncSession, *, actor: Actor, notice_id: UUID) -> None:
    notice = await locks.lock_record(db, MailNotice, notice_id)
    await invoiced_usage.authorize_deletion(db, actor, UsageEntry.source_id == notice.id)
    await inbox_notifications.withdraw_mail_notifications(db, actor=actor, notice=notice)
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
