from uuid import UUID

from sqlalchemy import ColumnElement, case, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle, aliased

from portico.core.contract import ChangeEvent, DeepLink
from portico.core.database import select_count
from portico.core.pagination import AnySelect, fetch_page
from portico.models.chat import IS_UNREAD, ChatMessage, Conversation
from portico.models.member import Member
from portico.schemas.community.chat import ChatMessagePage, ConversationPage
from portico.services.common import events
from portico.services.common.actor import Actor
from portico.services.common.members import MEMBER_SUMMARY
from portico.services.notifications import outbox


def match_member(member_id: UUID) -> ColumnElement[bool]:
    return (Conversation.first_member_id == member_id) | (Conversation.second_member_id == member_id)


def match_pair(member_id: UUID, partner_id: UUID) -> ColumnElement[bool]:
    first_id, second_id = sorted([member_id, partner_id])
    return (Conversation.first_member_id == first_id) & (Conversation.second_member_id == second_id)


async def list_conversations(db: AsyncSession, *, actor: Actor, cursor: str | None) -> ConversationPage:
    member_id = actor.member.id
    partner_id = case(
        (Conversation.first_member_id == member_id, Conversation.second_member_id),
        else_=Conversation.first_member_id,
    )
    last_message = aliased(ChatMessage.__table__)
    unread_count = select_count(
        ChatMessage.recipient_id == member_id, ChatMessage.sender_id == Member.id, IS_UNREAD
    )
    statement: AnySelect = (
        select(
            Conversation.id,
            MEMBER_SUMMARY,
            Bundle("last_message", *last_message.c),
            unread_count.label("unread_count"),
        )
        .join_from(Conversation, Member, Member.id == partner_id)
        .join(last_message, last_message.c.conversation_id == Conversation.id)
        .where(match_member(member_id), last_message.c.sequence == Conversation.last_sequence)
    )
    sort_key = (Conversation.last_message_at, Conversation.id)
    page = await fetch_page(db, statement, sort_key=sort_key, cursor=cursor, descending=True)
    return ConversationPage.model_validate(page)


async def list_messages(
    db: AsyncSession, *, actor: Actor, partner_id: UUID, cursor: str | None
) -> ChatMessagePage:
    """List the newest first. The page is empty if the two members have no conversation."""
    conversation_id = select(Conversation.id).where(match_pair(actor.member.id, partner_id)).scalar_subquery()
    statement = select(ChatMessage.__table__).where(ChatMessage.conversation_id == conversation_id)
    page = await fetch_page(db, statement, sort_key=[ChatMessage.sequence], cursor=cursor, descending=True)
    return ChatMessagePage.model_validate(page)


async def advance_conversation(db: AsyncSession, *, actor: Actor, partner_id: UUID) -> Conversation:
    """Create the conversation or increment its `last_sequence`, for a message that is about to be added."""
    first_id, second_id = sorted([actor.member.id, partner_id])
    statement = (
        insert(Conversation)
        .values(
            first_member_id=first_id, second_member_id=second_id, last_sequence=1, last_message_at=actor.now
        )
        .on_conflict_do_update(
            index_elements=["first_member_id", "second_member_id"],
            set_={"last_sequence": Conversation.last_sequence + 1, "last_message_at": actor.now},
        )
        .returning(Conversation)
        .execution_options(populate_existing=True)
    )
    return (await db.scalars(statement)).one()


async def erase_member_conversations(db: AsyncSession, *, member_id: UUID) -> None:
    """Delete the conversations for both sides, and the member's undelivered pushes. Reports stay."""
    member_id_pairs = await db.execute(
        delete(Conversation)
        .where(match_member(member_id))
        .returning(Conversation.first_member_id, Conversation.second_member_id)
    )
    await outbox.withdraw_linked_notifications(db, deep_link=DeepLink.CHAT.format(id=member_id))
    for member_ids in member_id_pairs:
        channels = list(map(events.get_member_channel, member_ids))
        events.publish_event(db, ChangeEvent.CONVERSATION, channels=channels)
