from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from portico.core.errors import ConflictError, RuleError
from portico.models.chat import Block, ChatMessage, Conversation
from portico.models.member import Member
from portico.schemas.community.chat import ChatMessageRequest, ChatMessageResponse
from portico.services.common.actor import Actor
from portico.services.common.members import MemberNotFoundError
from portico.services.community import directory
from portico.services.community.chat_messages import publish_to_both_sides
from portico.services.community.conversations import build_conversation_key
from portico.services.notifications import outbox

MAX_PUSH_BODY_LENGTH = 200

HAS_BLOCKED_VIEWER = exists().where(Block.blocker_id == Member.id, Block.blocked_id == directory.VIEWER_ID)
SENDER = aliased(Member)
# Locks both members before the conversation, in the order of an account deletion.
SELECT_RECIPIENT = (
    select(Member, directory.IS_BLOCKED_BY_VIEWER, HAS_BLOCKED_VIEWER)
    .join_from(Member, SENDER, SENDER.id == directory.VIEWER_ID)
    .where(Member.id == bindparam("member_id"), directory.IS_VISIBLE, SENDER.deleted_at.is_(None))
    .with_for_update(read=True, key_share=True)
)
# The row lock that this takes makes a conversation's messages commit in the order of their sequence.
ADVANCE_CONVERSATION = (
    insert(Conversation)
    .values(last_sequence=1, last_message_at=bindparam("now"))
    .on_conflict_do_update(
        index_elements=[Conversation.first_member_id, Conversation.second_member_id],
        set_={"last_sequence": Conversation.last_sequence + 1, "last_message_at": bindparam("now")},
    )
    .returning(Conversation.id.label("conversation_id"), Conversation.last_sequence.label("sequence"))
    .execution_options(dml_strategy="raw")
)
INSERT_MESSAGE = (
    insert(ChatMessage)
    .on_conflict_do_nothing(index_elements=[ChatMessage.sender_id, ChatMessage.client_message_id])
    .returning(*ChatMessage.__table__.c)
    .execution_options(dml_strategy="raw")
)


class SelfMessageError(RuleError):
    code = "self_message"


class RecipientBlockedError(ConflictError):
    code = "recipient_blocked"


class RecipientUnavailableError(ConflictError):
    code = "recipient_unavailable"


class DuplicateMessageError(ConflictError):
    code = "client_message_id_reused"


async def send_message(db: AsyncSession, *, actor: Actor, request: ChatMessageRequest) -> ChatMessageResponse:
    """Raises DuplicateMessageError for a resend: roll back, then call `get_resent_message`."""
    recipient = await get_recipient(db, actor=actor, member_id=request.to_id)
    conversation_key = build_conversation_key(actor.member.id, recipient.id)
    position = (await db.execute(ADVANCE_CONVERSATION, {**conversation_key, "now": actor.now})).one()
    values = {
        **position._asdict(),
        "sender_id": actor.member.id,
        "recipient_id": recipient.id,
        "client_message_id": request.client_message_id,
        "text": request.text,
        "sent_at": actor.now,
    }
    row = (await db.execute(INSERT_MESSAGE, values)).first()
    if row is None:
        raise DuplicateMessageError(f"client_message_id={request.client_message_id} is already stored")
    message = ChatMessageResponse.model_validate(row)
    publish_to_both_sides(db, "message:new", message)
    push = outbox.PushContent(
        title=actor.member.name,
        body=request.text[:MAX_PUSH_BODY_LENGTH],
        deep_link=build_chat_link(actor.member.id),
    )
    outbox.queue_push(db, member=recipient, push=push, now=actor.now)
    return message


async def get_resent_message(
    db: AsyncSession, *, sender_id: UUID, request: ChatMessageRequest
) -> ChatMessageResponse:
    message = await db.scalar(
        select(ChatMessage).filter_by(
            sender_id=sender_id, client_message_id=request.client_message_id, recipient_id=request.to_id
        )
    )
    if message is None or message.text not in (request.text, None):
        raise DuplicateMessageError(
            f"client_message_id={request.client_message_id} was used with another toId or text"
        )
    return ChatMessageResponse.model_validate(message)


async def get_recipient(db: AsyncSession, *, actor: Actor, member_id: UUID) -> Member:
    if member_id == actor.member.id:
        raise SelfMessageError(f"member_id={member_id} is the sender")
    parameters = {"member_id": member_id, **directory.build_viewer_parameters(actor)}
    row = (await db.execute(SELECT_RECIPIENT, parameters)).first()
    if row is None:
        raise MemberNotFoundError(f"member_id={member_id} does not exist")
    recipient, is_blocked_by_sender, has_blocked_sender = row
    if is_blocked_by_sender:
        raise RecipientBlockedError(f"member_id={member_id} is blocked by the sender")
    # One error for both, so that it does not disclose a block.
    if has_blocked_sender or not recipient.active:
        raise RecipientUnavailableError(f"member_id={member_id} cannot receive messages")
    return recipient


def build_chat_link(member_id: UUID) -> str:
    return f"chats/{member_id}"
