"""The limit that chat and ticket messages share."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ErrorCode
from portico.core.database import select_count
from portico.core.errors import RateLimitError
from portico.models.chat import ChatMessage
from portico.models.ticket import TicketMessage
from portico.services.common.actor import Actor

MAX_MESSAGES_PER_MINUTE = 60


class TooManyMessagesError(RateLimitError):
    code = ErrorCode.TOO_MANY_MESSAGES


async def check_message_rate(db: AsyncSession, *, actor: Actor) -> None:
    """Call with the actor locked, so that the limit holds across sockets and workers."""
    sender_id, window_start = actor.member.id, actor.now - timedelta(minutes=1)
    chat_count = select_count(ChatMessage.sender_id == sender_id, ChatMessage.sent_at > window_start)
    ticket_count = select_count(TicketMessage.sender_id == sender_id, TicketMessage.sent_at > window_start)
    statement = select(chat_count.scalar_subquery() + ticket_count.scalar_subquery())
    if (await db.scalars(statement)).one() >= MAX_MESSAGES_PER_MINUTE:
        raise TooManyMessagesError(
            f"member_id={sender_id} is at the limit of {MAX_MESSAGES_PER_MINUTE} messages per minute"
        )
