from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import DeepLink, ErrorCode
from portico.core.errors import ConflictError, RuleError
from portico.models.chat import ChatMessage
from portico.models.member import Member
from portico.schemas.community.chat import ChatMessageRequest, ChatMessageResponse
from portico.services.common import locks
from portico.services.common.actor import Actor
from portico.services.common.members import MemberNotFoundError
from portico.services.common.message_rate import check_message_rate
from portico.services.community import conversations, directory
from portico.services.community.chat_messages import publish_to_both_sides
from portico.services.notifications import outbox
from portico.services.notifications.outbox import PushContent


class SelfMessageError(RuleError):
    code = ErrorCode.SELF_MESSAGE


class RecipientBlockedError(ConflictError):
    code = ErrorCode.RECIPIENT_BLOCKED


class RecipientUnavailableError(ConflictError):
    code = ErrorCode.RECIPIENT_UNAVAILABLE


class ClientMessageIdReusedError(ConflictError):
    code = ErrorCode.CLIENT_MESSAGE_ID_REUSED


async def send_message(db: AsyncSession, *, actor: Actor, request: ChatMessageRequest) -> ChatMessageResponse:
    """Store and deliver the message. For a resend, return the stored one."""
    if request.to_id == actor.member.id:
        raise SelfMessageError(f"toId={request.to_id} is the sender")
    await locks.lock_actor_and_partner(db, actor=actor, partner_id=request.to_id)
    if stored_message := await find_stored_message(db, actor=actor, request=request):
        return ChatMessageResponse.model_validate(stored_message)
    await check_message_rate(db, actor=actor)
    recipient = await get_reachable_member(db, actor=actor, member_id=request.to_id)
    conversation = await conversations.advance_conversation(db, actor=actor, partner_id=recipient.id)
    message = ChatMessage(
        conversation_id=conversation.id,
        sequence=conversation.last_sequence,
        sender_id=actor.member.id,
        recipient_id=recipient.id,
        client_message_id=request.client_message_id,
        text=request.text,
        sent_at=actor.now,
    )
    db.add(message)
    await db.flush()
    push = PushContent(
        title=actor.member.name,
        body=request.text,
        deep_link=DeepLink.CHAT,
        source_id=message.id,
        link_id=actor.member.id,
    )
    outbox.queue_push(db, member=recipient, push=push, now=actor.now)
    response = ChatMessageResponse.model_validate(message)
    publish_to_both_sides(db, "message:new", response)
    return response


async def find_stored_message(
    db: AsyncSession, *, actor: Actor, request: ChatMessageRequest
) -> ChatMessage | None:
    message = await db.scalar(
        select(ChatMessage).filter_by(sender_id=actor.member.id, client_message_id=request.client_message_id)
    )
    if message is None:
        return None
    has_other_text = message.text is not None and message.text != request.text
    if has_other_text or message.recipient_id != request.to_id:
        raise ClientMessageIdReusedError(
            f"clientMessageId={request.client_message_id} was used with another toId or text"
        )
    return message


async def get_reachable_member(db: AsyncSession, *, actor: Actor, member_id: UUID) -> Member:
    statement = select(
        Member,
        directory.match_member_block(blocker_id=actor.member.id, blocked_id=member_id),
        directory.match_member_block(blocker_id=member_id, blocked_id=actor.member.id),
    ).where(directory.match_visible_member(actor, member_id))
    row = (await db.execute(statement)).first()
    if row is None:
        raise MemberNotFoundError(f"member_id={member_id} does not exist")
    member, is_blocked_by_actor, has_blocked_actor = row
    if is_blocked_by_actor:
        raise RecipientBlockedError(f"member_id={member_id} is blocked by the sender")
    # One error for both, so that it does not disclose a block.
    if has_blocked_actor or not member.active:
        raise RecipientUnavailableError(f"member_id={member_id} cannot receive messages")
    return member
