from uuid import UUID

from sqlalchemy import delete, or_
from sqlalchemy.ext.asyncio import AsyncSession

from portico.models.chat import Block, Conversation
from portico.services.common import events


async def erase_member_chats(db: AsyncSession, *, member_id: UUID) -> None:
    """Delete the member's conversations, for both sides, and blocks. Reports stay."""
    await db.execute(delete(Block).where(or_(Block.blocker_id == member_id, Block.blocked_id == member_id)))
    member_id_pairs = await db.execute(
        delete(Conversation)
        .where(or_(Conversation.first_member_id == member_id, Conversation.second_member_id == member_id))
        .returning(Conversation.first_member_id, Conversation.second_member_id)
    )
    for member_ids in member_id_pairs:
        channels = list(map(events.get_member_channel, member_ids))
        events.publish_event(db, "conversation:changed", {}, channels=channels)
