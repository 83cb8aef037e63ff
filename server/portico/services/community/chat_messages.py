"""Changes to stored chat messages."""

from uuid import UUID

from sqlalchemy import bindparam, update
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.errors import NotFoundError
from portico.models.chat import ChatMessage
from portico.schemas.community.chat import ChatMessageResponse, ReadMarkRequest, ReadMarkResponse
from portico.services.common import events
from portico.services.community.unread_chats import IS_UNREAD

MARK_MESSAGES_READ = (
    update(ChatMessage)
    .where(
        ChatMessage.recipient_id == bindparam("member_id"),
        ChatMessage.sender_id == bindparam("partner_id"),
        ChatMessage.sequence <= bindparam("max_sequence"),
        IS_UNREAD,
    )
    .values(read=True)
    .returning(ChatMessage.sequence)
)


async def mark_messages_read(db: AsyncSession, *, recipient_id: UUID, request: ReadMarkRequest) -> None:
    parameters = {
        "member_id": recipient_id,
        "partner_id": request.sender_id,
        "max_sequence": request.sequence,
    }
    sequences = (await db.scalars(MARK_MESSAGES_READ, parameters)).all()
    if sequences:
        mark = ReadMarkResponse(
            sender_id=request.sender_id, recipient_id=recipient_id, sequence=max(sequences)
        )
        publish_to_both_sides(db, "message:read", mark)


async def delete_message(db: AsyncSession, *, sender_id: UUID, message_id: UUID) -> ChatMessageResponse:
    message = await db.get(ChatMessage, message_id)
    if message is None or message.sender_id != sender_id:
        raise NotFoundError(f"chat_message_id={message_id} does not exist")
    message.text = None
    response = ChatMessageResponse.model_validate(message)
    publish_to_both_sides(db, "message:deleted", response)
    return response


def publish_to_both_sides(
    db: AsyncSession, event_name: str, payload: ChatMessageResponse | ReadMarkResponse
) -> None:
    channels = [events.get_member_channel(payload.recipient_id), events.get_member_channel(payload.sender_id)]
    events.publish_event(db, event_name, payload.model_dump(mode="json"), channels=channels)
