from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.errors import NotFoundError
from portico.core.pagination import fetch_page
from portico.models.phone_message import PhoneMessage
from portico.schemas.phone_messages import PhoneMessagePage, PhoneMessageRequest
from portico.services import events, members
from portico.services.actor import Actor

SORT_KEY = (PhoneMessage.received_at, PhoneMessage.id)


async def log_call(db: AsyncSession, *, actor: Actor, request: PhoneMessageRequest) -> PhoneMessage:
    member = await members.get_active_member(db, member_id=request.member_id)
    message = PhoneMessage(**dict(request), received_at=actor.now, logged_by=actor.member.id)
    db.add(message)
    await db.flush()
    events.publish_change(db, "phone-message", member_id=member.id)
    return message


async def list_own_messages(db: AsyncSession, *, member_id: UUID, cursor: str | None) -> PhoneMessagePage:
    statement = select(PhoneMessage.__table__).where(PhoneMessage.member_id == member_id)
    page = await fetch_page(db, statement, sort_key=SORT_KEY, cursor=cursor, descending=True)
    return PhoneMessagePage.model_validate(page)


async def get_own_message(db: AsyncSession, *, member_id: UUID, message_id: UUID) -> PhoneMessage:
    message = await db.get(PhoneMessage, message_id)
    if message is None or message.member_id != member_id:
        raise NotFoundError(f"phone_message_id={message_id} does not exist")
    return message


def mark_read(db: AsyncSession, *, message: PhoneMessage) -> None:
    message.read = True
    events.publish_change(db, "phone-message", member_id=message.member_id)
