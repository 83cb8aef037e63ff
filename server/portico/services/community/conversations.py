from uuid import UUID

from sqlalchemy import bindparam, case, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle, aliased

from portico.core.pagination import AnySelect, fetch_page
from portico.models.chat import ChatMessage, Conversation
from portico.models.member import Member
from portico.schemas.community.chat import ChatMessagePage, ConversationPage
from portico.services.common.members import MEMBER_SUMMARY
from portico.services.community.unread_chats import SELECT_UNREAD_COUNT

LAST_MESSAGE = aliased(ChatMessage.__table__)
IS_FIRST_MEMBER = Conversation.first_member_id == bindparam("member_id")
PARTNER_ID = case((IS_FIRST_MEMBER, Conversation.second_member_id), else_=Conversation.first_member_id)

SELECT_CONVERSATIONS: AnySelect = (
    select(
        Conversation.id,
        MEMBER_SUMMARY,
        Bundle("last_message", *LAST_MESSAGE.c),
        SELECT_UNREAD_COUNT.where(ChatMessage.sender_id == Member.id).label("unread_count"),
    )
    .join_from(Conversation, Member, Member.id == PARTNER_ID)
    .join(LAST_MESSAGE, LAST_MESSAGE.c.conversation_id == Conversation.id)
    .where(
        or_(IS_FIRST_MEMBER, Conversation.second_member_id == bindparam("member_id")),
        LAST_MESSAGE.c.sequence == Conversation.last_sequence,
    )
)
SELECT_MESSAGES = select(ChatMessage.__table__).where(
    ChatMessage.conversation_id
    == select(Conversation.id)
    .where(
        Conversation.first_member_id == bindparam("first_member_id"),
        Conversation.second_member_id == bindparam("second_member_id"),
    )
    .scalar_subquery()
)


def build_conversation_key(member_id: UUID, partner_id: UUID) -> dict[str, UUID]:
    return {"first_member_id": min(member_id, partner_id), "second_member_id": max(member_id, partner_id)}


async def list_conversations(db: AsyncSession, *, member_id: UUID, cursor: str | None) -> ConversationPage:
    statement = SELECT_CONVERSATIONS.params(member_id=member_id)
    sort_key = (Conversation.last_message_at, Conversation.id)
    page = await fetch_page(db, statement, sort_key=sort_key, cursor=cursor, descending=True)
    return ConversationPage.model_validate(page)


async def list_messages(
    db: AsyncSession, *, member_id: UUID, partner_id: UUID, cursor: str | None
) -> ChatMessagePage:
    """Newest first. The page is empty if the two members have no conversation."""
    statement = SELECT_MESSAGES.params(build_conversation_key(member_id, partner_id))
    page = await fetch_page(db, statement, sort_key=[ChatMessage.sequence], cursor=cursor, descending=True)
    return ChatMessagePage.model_validate(page)
