from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ChangeEvent, ErrorCode
from portico.core.errors import RuleError
from portico.core.pagination import fetch_page
from portico.models.chat import MemberBlock
from portico.models.member import Member
from portico.schemas.community.directory import BlockedMemberPage
from portico.services.common import events, locks
from portico.services.common.actor import Actor
from portico.services.common.members import SUMMARY_COLUMNS
from portico.services.community import directory


class SelfBlockError(RuleError):
    code = ErrorCode.SELF_BLOCK


async def list_blocked_members(db: AsyncSession, *, actor: Actor, cursor: str | None) -> BlockedMemberPage:
    statement = (
        select(*SUMMARY_COLUMNS)
        .join(MemberBlock, MemberBlock.blocked_id == Member.id)
        .where(MemberBlock.blocker_id == actor.member.id)
    )
    page = await fetch_page(db, statement, sort_key=directory.NAME_SORT_KEY, cursor=cursor, descending=False)
    return BlockedMemberPage.model_validate(page)


async def block_member(db: AsyncSession, *, actor: Actor, member_id: UUID) -> None:
    if member_id == actor.member.id:
        raise SelfBlockError(f"member_id={member_id} is the requesting member")
    await locks.lock_actor_and_partner(db, actor=actor, partner_id=member_id)
    profile = await directory.get_profile(db, actor=actor, member_id=member_id)
    await db.merge(MemberBlock(blocker_id=actor.member.id, blocked_id=profile.id))
    publish_block_change(db, actor)


async def unblock_member(db: AsyncSession, *, actor: Actor, member_id: UUID) -> None:
    await locks.lock_actor_and_partner(db, actor=actor, partner_id=member_id)
    await db.execute(delete(MemberBlock).filter_by(blocker_id=actor.member.id, blocked_id=member_id))
    publish_block_change(db, actor)


async def erase_member_blocks(db: AsyncSession, *, member_id: UUID) -> None:
    await db.execute(
        delete(MemberBlock).where(
            (MemberBlock.blocker_id == member_id) | (MemberBlock.blocked_id == member_id)
        )
    )


def publish_block_change(db: AsyncSession, actor: Actor) -> None:
    events.publish_event(db, ChangeEvent.MEMBER_BLOCK, channels=[events.get_member_channel(actor.member.id)])
