from typing import Literal
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.core.contract import ChangeEvent, ErrorCode
from portico.core.errors import ConflictError
from portico.core.pagination import fetch_page
from portico.models.member import Member
from portico.models.phone_message import HAS_OPEN_REPLY, PhoneMessage
from portico.schemas.inbox.phone_messages import (
    DeskPhoneMessage,
    DeskPhoneMessagePage,
    PhoneMessagePage,
    PhoneMessageRequest,
    PhoneMessageResponse,
    ReplyRequest,
)
from portico.services.audit import audit_log
from portico.services.common import events, locks, members, records
from portico.services.common.actor import Actor
from portico.services.common.versions import advance_version
from portico.services.inbox import inbox_notifications
from portico.services.notifications import outbox

PhoneMessageFilter = Literal["all", "unread", "replied"]

SORT_KEY = (PhoneMessage.received_at, PhoneMessage.id)
FILTER_CONDITIONS: dict[PhoneMessageFilter, ColumnElement[bool]] = {
    "all": true(),
    "unread": ~PhoneMessage.read,
    "replied": HAS_OPEN_REPLY,
}
SELECT_DESK_MESSAGES = select(PhoneMessage.__table__, members.MEMBER_SUMMARY).join(
    Member, Member.id == PhoneMessage.member_id
)


class ReplyChangedError(ConflictError):
    code = ErrorCode.REPLY_CHANGED


async def list_own_messages(db: AsyncSession, *, actor: Actor, cursor: str | None) -> PhoneMessagePage:
    statement = select(PhoneMessage.__table__).where(PhoneMessage.member_id == actor.member.id)
    page = await fetch_page(db, statement, sort_key=SORT_KEY, cursor=cursor, descending=True)
    return PhoneMessagePage.model_validate(page)


async def list_desk_messages(
    db: AsyncSession, *, status: PhoneMessageFilter, member_id: UUID | None, cursor: str | None
) -> DeskPhoneMessagePage:
    statement = SELECT_DESK_MESSAGES.where(FILTER_CONDITIONS[status])
    if member_id:
        statement = statement.where(PhoneMessage.member_id == member_id)
    page = await fetch_page(db, statement, sort_key=SORT_KEY, cursor=cursor, descending=True)
    return DeskPhoneMessagePage.model_validate(page)


async def get_own_message(db: AsyncSession, *, actor: Actor, message_id: UUID) -> PhoneMessageResponse:
    message = await records.get_own_record(db, PhoneMessage, message_id, actor=actor)
    return PhoneMessageResponse.model_validate(message)


async def get_desk_message(db: AsyncSession, *, message_id: UUID) -> DeskPhoneMessage:
    row = (await db.execute(SELECT_DESK_MESSAGES.where(PhoneMessage.id == message_id))).first()
    if row is None:
        raise records.build_not_found_error(PhoneMessage, message_id)
    return DeskPhoneMessage.model_validate(row)


async def create_message(
    db: AsyncSession, *, actor: Actor, request: PhoneMessageRequest
) -> PhoneMessageResponse:
    member = await locks.lock_active_member(db, member_id=request.member_id)
    message = PhoneMessage(**request.model_dump(), received_at=actor.now, logged_by=actor.member.id)
    db.add(message)
    await db.flush()
    inbox_notifications.notify_phone_message(db, actor=actor, member=member, message=message)
    await audit_log.add_event(db, actor, AuditAction.CALL_LOGGED, message)
    publish_change(db, message)
    return PhoneMessageResponse.model_validate(message)


async def update_message(
    db: AsyncSession, *, actor: Actor, message_id: UUID, request: PhoneMessageRequest
) -> PhoneMessageResponse:
    message = await locks.lock_record(db, PhoneMessage, message_id, new_owner_id=request.member_id)
    advance_version(message, request)
    old_values = audit_log.read_values(message)
    details = (request.caller_name, request.caller_number, request.text)
    if details != (message.caller_name, message.caller_number, message.text):
        message.caller_name, message.caller_number, message.text = details
        message.read = False
    publish_change(db, message)
    if request.member_id != message.member_id:
        await reassign_message(db, actor=actor, message=message, member_id=request.member_id)
    await audit_log.add_event(db, actor, AuditAction.CALL_UPDATED, message, old_values=old_values)
    return PhoneMessageResponse.model_validate(message)


async def reassign_message(db: AsyncSession, *, actor: Actor, message: PhoneMessage, member_id: UUID) -> None:
    member = await locks.lock_active_member(db, member_id=member_id)
    await outbox.withdraw_notifications(db, source_id=message.id)
    message.member_id = member.id
    message.read = False
    message.reply_text = message.previous_reply_text = message.replied_at = message.reply_done_at = None
    inbox_notifications.notify_phone_message(db, actor=actor, member=member, message=message)
    publish_change(db, message)


async def delete_message(db: AsyncSession, *, actor: Actor, message_id: UUID) -> None:
    message = await locks.lock_record(db, PhoneMessage, message_id)
    await outbox.withdraw_notifications(db, source_id=message.id)
    await db.delete(message)
    await audit_log.add_event(db, actor, AuditAction.CALL_DELETED, message)
    publish_change(db, message)


async def mark_read(db: AsyncSession, *, actor: Actor, message_id: UUID) -> PhoneMessageResponse:
    message = await locks.lock_own_record(db, PhoneMessage, message_id, actor=actor)
    message.read = True
    publish_change(db, message)
    return PhoneMessageResponse.model_validate(message)


async def set_reply(
    db: AsyncSession, *, actor: Actor, message_id: UUID, request: ReplyRequest
) -> PhoneMessageResponse:
    """Replace any earlier reply. The new one shows on Desk even if the earlier one was done."""
    message = await locks.lock_own_record(db, PhoneMessage, message_id, actor=actor)
    if request.text != message.reply_text:
        message.previous_reply_text = message.reply_text
    message.reply_text = request.text
    message.replied_at = actor.now
    message.reply_done_at = None
    message.read = True
    publish_change(db, message)
    return PhoneMessageResponse.model_validate(message)


async def mark_reply_done(
    db: AsyncSession, *, actor: Actor, message_id: UUID, request: ReplyRequest
) -> PhoneMessageResponse:
    """Raise ReplyChangedError unless `request.text`, which staff acted on, is still the reply."""
    message = await locks.lock_record(db, PhoneMessage, message_id)
    if message.reply_text != request.text:
        raise ReplyChangedError(f"text is not the current reply to phone_message_id={message.id}")
    if message.reply_done_at is None:
        message.reply_done_at = actor.now
        await audit_log.add_event(db, actor, AuditAction.REPLY_COMPLETED, message)
        publish_change(db, message)
    return PhoneMessageResponse.model_validate(message)


async def reopen_reply(db: AsyncSession, *, actor: Actor, message_id: UUID) -> PhoneMessageResponse:
    message = await locks.lock_record(db, PhoneMessage, message_id)
    if message.reply_done_at:
        message.reply_done_at = None
        await audit_log.add_event(db, actor, AuditAction.REPLY_REOPENED, message)
        publish_change(db, message)
    return PhoneMessageResponse.model_validate(message)


async def erase_member_messages(db: AsyncSession, *, member_id: UUID) -> None:
    await db.execute(delete(PhoneMessage).where(PhoneMessage.member_id == member_id))
    events.publish_change(db, ChangeEvent.PHONE_MESSAGE, member_id=member_id)


def publish_change(db: AsyncSession, message: PhoneMessage) -> None:
    events.publish_change(db, ChangeEvent.PHONE_MESSAGE, member_id=message.member_id)
