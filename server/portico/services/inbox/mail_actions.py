"""A member's request to scan, forward or discard waiting mail. The row of `notice` must be locked."""

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.errors import ConflictError, RuleError
from portico.models.mail_notice import MailAction, MailNotice, MailStatus
from portico.models.member import Member
from portico.schemas.inbox.mail_notices import MailActionRequest, MailCompletionRequest
from portico.services.common.actor import Actor
from portico.services.inbox import inbox_notifications, mail_notices


class AddressRequiredError(RuleError):
    code = "forward_address_required"
    field = "forwardAddress"


class EmptyScanError(RuleError):
    code = "scan_empty"


class RequestExistsError(ConflictError):
    code = "mail_request_exists"


class RequestChangedError(ConflictError):
    code = "mail_request_changed"


def create_request(db: AsyncSession, *, actor: Actor, notice: MailNotice, request: MailActionRequest) -> None:
    mail_notices.require_status(notice, MailStatus.WAITING)
    if notice.requested_action:
        raise RequestExistsError(f"mail_notice_id={notice.id} has requested_action={notice.requested_action}")
    if request.action == MailAction.FORWARD:
        if request.forward_address is None:
            raise AddressRequiredError("forward_address is required for action=forward")
        notice.forward_address = request.forward_address
    notice.requested_action = request.action
    notice.requested_at = actor.now
    mail_notices.mark_read(db, notice=notice)


async def withdraw_request(db: AsyncSession, *, notice: MailNotice) -> None:
    mail_notices.require_status(notice, MailStatus.WAITING)
    await mail_notices.cancel_request(db, notice=notice)
    mail_notices.publish_change(db, notice)


async def complete_request(
    db: AsyncSession, *, actor: Actor, notice: MailNotice, request: MailCompletionRequest
) -> None:
    if (notice.requested_action, notice.forward_address) != (request.action, request.forward_address):
        raise RequestChangedError(
            f"mail_notice_id={notice.id} has no open request with action={request.action} and that address"
        )
    match request.action:
        case MailAction.SCAN:
            if not notice.scan_photo_ids:
                raise EmptyScanError(f"mail_notice_id={notice.id} has no scan page")
            notice.scanned_at = actor.now
        case MailAction.FORWARD:
            notice.status = MailStatus.FORWARDED
            notice.closed_at = actor.now
            notice.tracking_number = request.tracking_number
        case MailAction.DISCARD:
            notice.status = MailStatus.DISCARDED
            notice.closed_at = actor.now
    notice.requested_action = notice.requested_at = None
    member = await db.get_one(Member, notice.member_id)
    inbox_notifications.notify_completion(
        db, actor=actor, member=member, notice=notice, action=request.action
    )
    mail_notices.publish_change(db, notice)
