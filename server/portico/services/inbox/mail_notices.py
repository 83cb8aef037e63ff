"""Logging and correcting mail. A function that takes a `notice` expects its row to be locked."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.errors import ConflictError
from portico.core.search import normalize_search_text
from portico.models.center import Center
from portico.models.mail_notice import MailNotice, MailStatus, MailType
from portico.models.plan import ServiceCode
from portico.schemas.inbox.mail_notices import MailNoticeRequest
from portico.services.common import events, members, photos
from portico.services.common.actor import Actor
from portico.services.inbox import inbox_notifications
from portico.services.usage import monthly_usage


class MailClosedError(ConflictError):
    code = "mail_closed"


class ForwardedMailReassignedError(ConflictError):
    code = "forwarded_mail_reassigned"


async def log_mail(db: AsyncSession, *, actor: Actor, request: MailNoticeRequest) -> MailNotice:
    member = await members.get_active_member(db, member_id=request.member_id)
    notice = MailNotice(member_id=member.id, received_at=actor.now, logged_by=actor.member.id)
    set_details(notice, request)
    db.add(notice)
    await db.flush()
    add_usage_entry(db, notice=notice, center=actor.center)
    inbox_notifications.notify_mail(db, actor=actor, member=member, notice=notice)
    publish_change(db, notice)
    return notice


async def update_notice(
    db: AsyncSession, *, actor: Actor, notice: MailNotice, request: MailNoticeRequest
) -> None:
    await monthly_usage.delete_entries(db, source_id=notice.id)
    set_details(notice, request)
    publish_change(db, notice)
    if request.member_id != notice.member_id:
        await reassign_notice(db, actor=actor, notice=notice, member_id=request.member_id)
    add_usage_entry(db, notice=notice, center=actor.center)


async def reassign_notice(db: AsyncSession, *, actor: Actor, notice: MailNotice, member_id: UUID) -> None:
    # A forwarded notice holds its member's address, which another member must not see.
    if notice.status == MailStatus.FORWARDED:
        raise ForwardedMailReassignedError(f"mail_notice_id={notice.id} has status=forwarded")
    member = await members.get_active_member(db, member_id=member_id)
    await inbox_notifications.cancel_notifications(db, notice=notice)
    await cancel_request(db, notice=notice)
    notice.member_id = member.id
    notice.read = False
    notice.escalated_at = notice.reminded_at = None
    inbox_notifications.notify_mail(db, actor=actor, member=member, notice=notice)
    publish_change(db, notice)


async def delete_notice(db: AsyncSession, *, notice: MailNotice) -> None:
    await inbox_notifications.cancel_notifications(db, notice=notice)
    await monthly_usage.delete_entries(db, source_id=notice.id)
    await db.delete(notice)
    await photos.delete_photos(db, photo_ids=[notice.photo_id, *notice.scan_photo_ids])
    publish_change(db, notice)


def mark_read(db: AsyncSession, *, notice: MailNotice) -> None:
    notice.read = True
    publish_change(db, notice)


async def mark_collected(db: AsyncSession, *, actor: Actor, notice: MailNotice) -> None:
    if notice.status == MailStatus.COLLECTED:
        return
    require_status(notice, MailStatus.WAITING)
    await cancel_request(db, notice=notice)
    notice.status = MailStatus.COLLECTED
    notice.closed_at = actor.now
    publish_change(db, notice)


def undo_collection(db: AsyncSession, *, notice: MailNotice) -> None:
    if notice.status == MailStatus.WAITING:
        return
    require_status(notice, MailStatus.COLLECTED)
    notice.status = MailStatus.WAITING
    notice.closed_at = None
    publish_change(db, notice)


async def cancel_request(db: AsyncSession, *, notice: MailNotice) -> None:
    """Remove the open request, if any, with its address and the pages of an unfinished scan."""
    if notice.scanned_at is None:
        await photos.delete_photos(db, photo_ids=notice.scan_photo_ids)
        notice.scan_photo_ids = []
    notice.requested_action = notice.requested_at = notice.forward_address = None


def require_status(notice: MailNotice, expected_status: MailStatus) -> None:
    if notice.status != expected_status:
        raise MailClosedError(
            f"mail_notice_id={notice.id} has status={notice.status}, expected {expected_status}"
        )


def set_details(notice: MailNotice, request: MailNoticeRequest) -> None:
    notice.type = request.type
    notice.sender = request.sender
    notice.search_text = normalize_search_text(request.sender or "")
    if request.type != MailType.CERTIFIED:
        notice.escalated_at = None


def add_usage_entry(db: AsyncSession, *, notice: MailNotice, center: Center) -> None:
    monthly_usage.add_entry(
        db,
        center=center,
        member_id=notice.member_id,
        service_code=ServiceCode.MAIL_ITEMS,
        quantity=Decimal(1),
        occurred_at=notice.received_at,
        source_id=notice.id,
        description=notice.description,
    )


def publish_change(db: AsyncSession, notice: MailNotice) -> None:
    events.publish_change(db, "mail-notice", member_id=notice.member_id)
