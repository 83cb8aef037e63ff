from typing import Literal
from uuid import UUID

from sqlalchemy import ColumnElement, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.errors import ConflictError, NotFoundError
from portico.core.pagination import fetch_page
from portico.models.member import Member
from portico.models.phone_message import HAS_OPEN_REPLY, PhoneMessage
from portico.schemas.inbox.phone_messages import DeskPhoneMessagePage, PhoneMessagePage, PhoneMessageRequest
from portico.services.common import events, members
from portico.services.common.actor import Actor
from portico.services.inbox import inbox_notifications

CallFilter = Literal["all", "unread", "replied"]

SORT_KEY = (PhoneMessage.received_at, PhoneMessage.id)
FILTER_CONDITIONS: dict[CallFilter, ColumnElement[bool]] = {
    "all": true(),
    "unread": ~PhoneMessage.read,
    "replied": HAS_OPEN_REPLY,
}
SELECT_DESK_MESSAGES = select(PhoneMessage.__table__, members.MEMBER_SUMMARY).join(
    Member, Member.id == PhoneMessage.member_id
)


class ReplyChangedError(ConflictError):
    code = "reply_changed"


async def list_own_messages(db: AsyncSession, *, member_id: UUID, cursor: str | None) -> PhoneMessagePage:
    statement = select(PhoneMessage.__table__).where(PhoneMessage.member_id == member_id)
    page = await fetch_page(db, statement, sort_key=SORT_KEY, cursor=cursor, descending=True)
    return PhoneMessagePage.model_validate(page)


async def list_desk_messages(
    db: AsyncSession, *, status: CallFilter, member_id: UUID | None, cursor: str | None
) -> DeskPhoneMessagePage:
    statement = SELECT_DESK_MESSAGES.where(FILTER_CONDITIONS[status])
    if member_id:
        statement = statement.where(PhoneMessage.member_id == member_id)
    page = await fetch_page(db, statement, sort_key=SORT_KEY, cursor=cursor, descending=True)
    return DeskPhoneMessagePage.model_validate(page)


async def get_message(
    db: AsyncSession, *, message_id: UUID, owner_id: UUID | None = None, for_update: bool = False
) -> PhoneMessage:
    """With `owner_id`, another member's message raises NotFoundError."""
    message = await db.get(PhoneMessage, message_id, with_for_update=for_update)
    if message is None or (owner_id and message.member_id != owner_id):
        raise NotFoundError(f"phone_message_id={message_id} does not exist")
    return message


async def log_call(db: AsyncSession, *, actor: Actor, request: PhoneMessageRequest) -> PhoneMessage:
    member = await members.get_active_member(db, member_id=request.member_id)
    message = PhoneMessage(**dict(request), received_at=actor.now, logged_by=actor.member.id)
    db.add(message)
    await db.flush()
    inbox_notifications.notify_call(db, actor=actor, member=member, message=message)
    publish_change(db, message)
    return message


async def update_message(
    db: AsyncSession, *, actor: Actor, message: PhoneMessage, request: PhoneMessageRequest
) -> None:
    message.caller_name = request.caller_name
    message.caller_number = request.caller_number
    message.text = request.text
    publish_change(db, message)
    if request.member_id != message.member_id:
        await reassign_message(db, actor=actor, message=message, member_id=request.member_id)


async def reassign_message(db: AsyncSession, *, actor: Actor, message: PhoneMessage, member_id: UUID) -> None:
    member = await members.get_active_member(db, member_id=member_id)
    await inbox_notifications.cancel_notifications(db, notice=message)
    message.member_id = member.id
    message.read = False
    message.reply_text = message.replied_at = message.reply_done_at = None
    inbox_notifications.notify_call(db, actor=actor, member=member, message=message)
    publish_change(db, message)


async def delete_message(db: AsyncSession, *, message: PhoneMessage) -> None:
    await inbox_notifications.cancel_notifications(db, notice=message)
    await db.delete(message)
    publish_change(db, message)


def mark_read(db: AsyncSession, *, message: PhoneMessage) -> None:
    message.read = True
    publish_change(db, message)


def set_reply(db: AsyncSession, *, actor: Actor, message: PhoneMessage, text: str) -> None:
    """Replaces an earlier reply, and shows on Desk even if that one was done."""
    message.reply_text = text
    message.replied_at = actor.now
    message.reply_done_at = None
    mark_read(db, message=message)


def mark_reply_done(db: AsyncSession, *, actor: Actor, message: PhoneMessage, text: str) -> None:
    """`text` is the reply that staff acted on, so that one changed in the meantime stays open."""
    if message.reply_text != text:
        raise ReplyChangedError(f"text is not the current reply to phone_message_id={message.id}")
    if message.reply_done_at is None:
        message.reply_done_at = actor.now
        publish_change(db, message)


def publish_change(db: AsyncSession, message: PhoneMessage) -> None:
    events.publish_change(db, "phone-message", member_id=message.member_id)
