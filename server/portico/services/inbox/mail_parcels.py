"""A parcel is the notices of one member that were forwarded together. They share a `parcel_id`."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.core.contract import ErrorCode
from portico.core.errors import ConflictError
from portico.models.mail_notice import MailAction, MailNotice, MailStatus
from portico.schemas.common.base import EditRequest
from portico.schemas.inbox.mail_notices import (
    MailBatch,
    MailCompletionRequest,
    MailNoticeResponse,
    ParcelRequest,
    TrackingNumberRequest,
)
from portico.schemas.usage.charges import PendingItemRequest
from portico.services.audit import audit_log
from portico.services.common import locks, members
from portico.services.common.actor import Actor
from portico.services.common.versions import advance_version
from portico.services.inbox import inbox_notifications, mail_actions, mail_notices
from portico.services.usage import company_charges, postage


class MailNotForwardedError(ConflictError):
    code = ErrorCode.MAIL_NOT_FORWARDED


async def forward_parcel(db: AsyncSession, *, actor: Actor, request: ParcelRequest) -> MailBatch:
    notices = await mail_notices.lock_batch(db, request)
    completion = MailCompletionRequest(
        action=MailAction.FORWARD,
        forward_address=request.forward_address,
        tracking_number=request.tracking_number,
    )
    await mail_actions.complete_actions(db, actor=actor, notices=notices, request=completion)
    if request.postage:
        member = await members.get_member(db, member_id=request.recipient_id)
        item = PendingItemRequest(
            description=postage.describe_postage([notice.type for notice in notices], actor.today),
            quantity=Decimal(1),
            unit_price=request.postage,
            suggestion_key=postage.build_suggestion_key(parcel_id=notices[0].id),
        )
        await company_charges.create_pending_item(db, actor=actor, company_id=member.company_id, request=item)
    return MailBatch(notices=notices)


async def set_tracking_number(
    db: AsyncSession, *, actor: Actor, notice_id: UUID, request: TrackingNumberRequest
) -> MailNoticeResponse:
    """Set it on every notice of the parcel."""
    edited_notice = await locks.lock_record(db, MailNotice, notice_id)
    if edited_notice.status != MailStatus.FORWARDED:
        raise MailNotForwardedError(f"mail_notice_id={notice_id} has status={edited_notice.status}")
    is_new_number = request.tracking_number not in (None, edited_notice.tracking_number)
    statement = select(MailNotice).where(
        MailNotice.member_id == edited_notice.member_id, MailNotice.parcel_id == edited_notice.parcel_id
    )
    notices = await locks.lock_rows(db, statement.order_by(MailNotice.received_at, MailNotice.id))
    for notice in notices:
        advance_version(notice, request if notice is edited_notice else EditRequest())
        notice.tracking_number = request.tracking_number
        if is_new_number:
            mail_notices.mark_unread(notice, now=actor.now)
    if is_new_number:
        member = await members.get_member(db, member_id=edited_notice.member_id)
        inbox_notifications.notify_tracking_number(db, actor=actor, member=member, notices=notices)
    await audit_log.add_event(db, actor, AuditAction.TRACKING_NUMBER_CHANGED, edited_notice)
    mail_notices.publish_change(db, edited_notice)
    return MailNoticeResponse.model_validate(edited_notice)
