"""Changes to stored chat messages."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from portico.models.chat import IS_UNREAD, ChatMessage
from portico.models.member import Member
from portico.schemas.community.chat import ChatMessageResponse, ReadMarkRequest, ReadMarkResponse
from portico.services.common import events, locks, records
from portico.services.common.actor import Actor
from portico.services.notifications import outbox

DELETED_TEXT_RETENTION = timedelta(days=7)


async def mark_messages_read(db: AsyncSession, *, actor: Actor, request: ReadMarkRequest) -> None:
    await locks.lock_actor_and_partner(db, actor=actor, partner_id=request.sender_id)
    statement = (
        update(ChatMessage)
        .filter_by(recipient_id=actor.member.id, sender_id=request.sender_id)
        .where(ChatMessage.sequence <= request.sequence, IS_UNREAD)
        .values(read=True)
        .returning(ChatMessage.sequence)
    )
    if sequences := (await db.scalars(statement)).all():
        mark = ReadMarkResponse(
            sender_id=request.sender_id, recipient_id=actor.member.id, sequence=max(sequences)
        )
        publish_to_both_sides(db, "message:read", mark)


async def delete_message(db: AsyncSession, *, actor: Actor, message_id: UUID) -> ChatMessageResponse:
    message = await locks.lock_chat_message(db, message_id=message_id)
    if message.sender_id != actor.member.id:
        raise records.build_not_found_error(ChatMessage, message_id)
    if message.text is not None:
        message.deleted_text = message.text
        message.deleted_at = actor.now
        message.text = None
    await outbox.withdraw_notifications(db, source_id=message.id)
    response = ChatMessageResponse.model_validate(message)
    publish_to_both_sides(db, "message:deleted", response)
    return response


async def erase_deleted_texts(db: AsyncSession, *, now: datetime) -> None:
    is_expired = ChatMessage.deleted_text.is_not(None) & (
        ChatMessage.deleted_at <= now - DELETED_TEXT_RETENTION
    )
    participant_ids = union(
        select(ChatMessage.sender_id).where(is_expired), select(ChatMessage.recipient_id).where(is_expired)
    )
    await locks.lock_members(db, Member.id.in_(participant_ids))
    await db.execute(update(ChatMessage).where(is_expired).values(deleted_text=None))


def publish_to_both_sides(
    db: AsyncSession, event_name: str, payload: ChatMessageResponse | ReadMarkResponse
) -> None:
    channels = [events.get_member_channel(payload.recipient_id), events.get_member_channel(payload.sender_id)]
    events.publish_event(db, event_name, payload=payload.model_dump(mode="json"), channels=channels)
