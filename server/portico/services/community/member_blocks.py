from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.errors import RuleError
from portico.core.pagination import fetch_page
from portico.models.chat import Block
from portico.models.member import Member
from portico.schemas.community.directory import BlockedMemberPage
from portico.services.common import events
from portico.services.common.actor import Actor
from portico.services.common.members import SUMMARY_COLUMNS
from portico.services.community import directory

INSERT_BLOCK = insert(Block).on_conflict_do_nothing()


class SelfBlockError(RuleError):
    code = "self_block"


async def list_blocked_members(
    db: AsyncSession, *, blocker_id: UUID, cursor: str | None
) -> BlockedMemberPage:
    statement = select(*SUMMARY_COLUMNS).where(Block.blocked_id == Member.id, Block.blocker_id == blocker_id)
    page = await fetch_page(db, statement, sort_key=directory.NAME_SORT_KEY, cursor=cursor, descending=False)
    return BlockedMemberPage.model_validate(page)


async def block_member(db: AsyncSession, *, actor: Actor, member_id: UUID) -> None:
    if member_id == actor.member.id:
        raise SelfBlockError(f"member_id={member_id} is the requesting member")
    profile = await directory.get_profile(db, actor=actor, member_id=member_id)
    await db.execute(INSERT_BLOCK, {"blocker_id": actor.member.id, "blocked_id": profile.id})
    publish_block_change(db, actor)


async def unblock_member(db: AsyncSession, *, actor: Actor, member_id: UUID) -> None:
    await db.execute(delete(Block).where(Block.blocker_id == actor.member.id, Block.blocked_id == member_id))
    publish_block_change(db, actor)


def publish_block_change(db: AsyncSession, actor: Actor) -> None:
    events.publish_event(db, "block:changed", {}, channels=[events.get_member_channel(actor.member.id)])
