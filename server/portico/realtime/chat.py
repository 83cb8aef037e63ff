from sqlalchemy.ext.asyncio import AsyncSession

from portico.realtime.dispatch import Acknowledgement, EventHandler
from portico.schemas.community.chat import ChatMessageRequest, ReadMarkRequest
from portico.services.common.actor import Actor
from portico.services.community import chat_messages, chat_sending


async def handle_message_send(db: AsyncSession, actor: Actor, payload: object) -> Acknowledgement:
    request = ChatMessageRequest.model_validate(payload)
    message = await chat_sending.send_message(db, actor=actor, request=request)
    return message.model_dump(mode="json")


async def handle_message_read(db: AsyncSession, actor: Actor, payload: object) -> Acknowledgement:
    request = ReadMarkRequest.model_validate(payload)
    await chat_messages.mark_messages_read(db, actor=actor, request=request)
    return {}


CHAT_HANDLERS: dict[str, EventHandler] = {
    "message:send": handle_message_send,
    "message:read": handle_message_read,
}
