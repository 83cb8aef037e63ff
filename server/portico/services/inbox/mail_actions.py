"""A member requests an action on waiting mail (scan, forward or discard), and staff complete it."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.core.contract import ErrorCode
from portico.core.errors import ConflictError, RuleError
from portico.models.mail_notice import MailAction, MailNotice, MailStatus
from portico.schemas.inbox.mail_notices import (
    MailActionRequest,
    MailCompletionRequest,
    MailNoticeResponse,
)
from portico.services.audit import audit_log
from portico.services.common import locks, members
from portico.services.common.actor import Actor
from portico.services.inbox import cancelled_requests, inbox_notifications, mail_instructions, mail_notices


class EmptyScanError(RuleError):
    code = ErrorCode.SCAN_EMPTY


class ActionExistsError(ConflictError):
    code = ErrorCode.MAIL_REQUEST_EXISTS


class ActionChangedError(ConflictError):
    code = ErrorCode.MAIL_REQUEST_CHANGED


async def request_action(
    db: AsyncSession, *, actor: Actor, notice_id: UUID, request: MailActionRequest
) -> MailNoticeResponse:
    notice = await locks.lock_own_record(db, MailNotice, notice_id, actor=actor)
    mail_notices.check_status(notice, MailStatus.WAITING)
    if notice.requested_action:
        raise ActionExistsError(f"mail_notice_id={notice.id} has requested_action={notice.requested_action}")
    if request.action == notice.cancelled_action:
        cancelled_requests.restore_request(notice)
    else:
        await cancelled_requests.erase_request(db, notice=notice)
    notice.forward_address = mail_instructions.get_forward_address(request)
    notice.is_standing_request = False
    notice.requested_action = request.action
    notice.requested_at = actor.now
    notice.read = True
    mail_notices.publish_change(db, notice)
    return MailNoticeResponse.model_validate(notice)


async def withdraw_action(db: AsyncSession, *, actor: Actor, notice_id: UUID) -> MailNoticeResponse:
    notice = await locks.lock_own_record(db, MailNotice, notice_id, actor=actor)
    mail_notices.check_status(notice, MailStatus.WAITING)
    # A completed scan leaves the mail waiting.
    if notice.scanned_at and not (notice.requested_action or notice.cancelled_action):
        raise ActionChangedError(f"the scan of mail_notice_id={notice.id} is completed")
    cancelled_requests.cancel_request(notice, now=actor.now)
    mail_notices.publish_change(db, notice)
    return MailNoticeResponse.model_validate(notice)


async def complete_action(
    db: AsyncSession, *, actor: Actor, notice_id: UUID, request: MailCompletionRequest
) -> MailNoticeResponse:
    notice = await locks.lock_record(db, MailNotice, notice_id)
    await complete_actions(db, actor=actor, notices=[notice], request=request)
    return MailNoticeResponse.model_validate(notice)


async def complete_actions(
    db: AsyncSession, *, actor: Actor, notices: Sequence[MailNotice], request: MailCompletionRequest
) -> None:
    """Send one notification for one member's locked `notices`. The first one's id is the `parcel_id`."""
    for notice in notices:
        if (notice.requested_action, notice.forward_address) != (request.action, request.forward_address):
            raise ActionChangedError(
                f"mail_notice_id={notice.id} has no requested_action={request.action} with that address"
            )
        match request.action:
            case MailAction.SCAN:
                if not notice.scan_photo_ids:
                    raise EmptyScanError(f"mail_notice_id={notice.id} has no scan page")
                notice.scanned_at = actor.now
            case MailAction.FORWARD:
                notice.status = MailStatus.FORWARDED
                notice.closed_at = actor.now
                notice.parcel_id = notices[0].id
                notice.tracking_number = request.tracking_number
            case MailAction.DISCARD:
                notice.status = MailStatus.DISCARDED
                notice.closed_at = actor.now
        notice.requested_action = None
        mail_notices.mark_unread(notice, now=actor.now)
        await audit_log.add_event(
            db, actor, AuditAction.MAIL_REQUEST_COMPLETED, notice, requested_action=request.action
        )
    member = await members.get_member(db, member_id=notices[0].member_id)
    inbox_notifications.notify_completion(
        db, actor=actor, member=member, notices=notices, action=request.action
    )
    mail_notices.publish_change(db, notices[0])
