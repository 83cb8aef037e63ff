from sqlalchemy import and_, bindparam, func, select

from portico.models.chat import ChatMessage

# Matches the partial index ix_chat_messages_unread.
IS_UNREAD = and_(~ChatMessage.read, ChatMessage.text.is_not(None))

SELECT_UNREAD_COUNT = select(func.count()).where(
    ChatMessage.recipient_id == bindparam("member_id"), IS_UNREAD
)
UNREAD_CHAT_MESSAGE_COUNT = SELECT_UNREAD_COUNT.label("unread_chat_message_count")
