"""Changes to stored chat messages."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from portico.models.chat import IS_UNREAD, ChatMessage
from portico.schemas.community.chat import ChatMessageResponse, ReadMarkRequest, ReadMarkResponse
from portico.services.common import events, locks, records
from portico.services.common.actor import Actor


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
    message.text = None
    response = ChatMessageResponse.model_validate(message)
    publish_to_both_sides(db, "message:deleted", response)
    return response


def publish_to_both_sides(
    db: AsyncSession, event_name: str, payload: ChatMessageResponse | ReadMarkResponse
) -> None:
    channels = [events.get_member_channel(payload.recipient_id), events.get_member_channel(payload.sender_id)]
    events.publish_event(db, event_name, payload=payload.model_dump(mode="json"), channels=channels)
