from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Exists, and_, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ErrorCode
from portico.core.database import select_count
from portico.core.errors import RuleError
from portico.core.pagination import fetch_page
from portico.core.search import match_all_words, normalize_search_text
from portico.models.chat import MemberBlock
from portico.models.member import Member, Role
from portico.schemas.community.directory import (
    DirectoryEntry,
    DirectoryOverview,
    DirectoryPage,
    PublicMember,
    PublicProfileResponse,
    SkillCount,
)
from portico.services.common import photos
from portico.services.common.actor import Actor
from portico.services.common.members import SUMMARY_COLUMNS, MemberNotFoundError
from portico.services.community import conversations

MIN_QUERY_LENGTH = 2
TOP_SKILL_COUNT = 8
MAX_NEW_MEMBER_COUNT = 10
NEW_MEMBER_PERIOD = timedelta(days=30)
NAME_SORT_KEY = (Member.sort_name, Member.id)
PUBLIC_COLUMNS = (*SUMMARY_COLUMNS, Member.title, Member.skills, Member.role)
IS_IN_DIRECTORY = and_(Member.active, or_(Member.listed, Member.role == Role.STAFF))


class QueryTooShortError(RuleError):
    code = ErrorCode.QUERY_TOO_SHORT
    field = "query"


def match_visible_member(actor: Actor, member_id: UUID) -> ColumnElement[bool]:
    """Match the member if the actor may see their profile and photo, and write to them."""
    if actor.is_staff or member_id == actor.member.id:
        return Member.id == member_id
    has_conversation = exists().where(conversations.match_pair(actor.member.id, member_id))
    return (Member.id == member_id) & (IS_IN_DIRECTORY | has_conversation)


def match_member_block(*, blocker_id: UUID, blocked_id: UUID) -> Exists:
    return exists().where(MemberBlock.blocker_id == blocker_id, MemberBlock.blocked_id == blocked_id)


async def search_members(
    db: AsyncSession, *, actor: Actor, query: str, skill: str, cursor: str | None
) -> DirectoryPage:
    if 0 < len(query) < MIN_QUERY_LENGTH:
        raise QueryTooShortError(f"query must be empty or have at least {MIN_QUERY_LENGTH} characters")
    statement = select(*PUBLIC_COLUMNS).where(IS_IN_DIRECTORY, match_all_words(Member.directory_text, query))
    if skill:
        statement = statement.where(match_skill(skill))
    page = await fetch_page(db, statement, sort_key=NAME_SORT_KEY, cursor=cursor, descending=False)
    words = normalize_search_text(query).split()
    entries = [
        DirectoryEntry(**row._asdict(), matching_skills=find_matching_skills(row.skills, words))
        for row in page.items
    ]
    overview = None if query or skill or cursor else await get_overview(db, actor=actor)
    return DirectoryPage(items=entries, next_cursor=page.next_cursor, overview=overview)


def match_skill(name: str) -> Exists:
    skill = func.unnest(Member.skills).column_valued("skill")
    return select(skill).where(func.lower(skill) == func.lower(name)).exists()


async def get_overview(db: AsyncSession, *, actor: Actor) -> DirectoryOverview:
    return DirectoryOverview(
        member_count=(await db.execute(select_count(IS_IN_DIRECTORY))).scalar_one(),
        top_skills=await list_top_skills(db),
        new_members=await list_new_members(db, actor=actor),
    )


async def list_top_skills(db: AsyncSession) -> list[SkillCount]:
    """Ignore letter case, as match_skill does, and name each skill by its most frequent spelling."""
    skill = func.unnest(Member.skills).column_valued("skill", joins_implicitly=True)
    # Sorting by bytes is faster than by the database's locale.
    skill_key = func.lower(skill).collate("C")
    member_count = func.count(Member.id.distinct()).label("member_count")
    statement = (
        select(func.mode().within_group(skill).label("name"), member_count)
        .select_from(Member)
        .where(IS_IN_DIRECTORY)
        .group_by(skill_key)
        .order_by(member_count.desc(), skill_key)
        .limit(TOP_SKILL_COUNT)
    )
    return [SkillCount.model_validate(row) for row in await db.execute(statement)]


async def list_new_members(db: AsyncSession, *, actor: Actor) -> list[PublicMember]:
    statement = (
        select(*PUBLIC_COLUMNS)
        .where(IS_IN_DIRECTORY, Member.id != actor.member.id)
        .where(~Member.is_imported, Member.created_at > actor.now - NEW_MEMBER_PERIOD)
        .order_by(Member.created_at.desc(), *NAME_SORT_KEY)
        .limit(MAX_NEW_MEMBER_COUNT)
    )
    return [PublicMember.model_validate(row) for row in await db.execute(statement)]


def find_matching_skills(skills: list[str], words: list[str]) -> list[str]:
    return [skill for skill in skills if any(word in normalize_search_text(skill) for word in words)]


async def get_profile(db: AsyncSession, *, actor: Actor, member_id: UUID) -> PublicProfileResponse:
    is_blocked = match_member_block(blocker_id=actor.member.id, blocked_id=member_id).label("is_blocked")
    statement = select(*PUBLIC_COLUMNS, Member.bio, Member.active, is_blocked)
    row = (await db.execute(statement.where(match_visible_member(actor, member_id)))).first()
    if row is None:
        raise MemberNotFoundError(f"member_id={member_id} does not exist")
    return PublicProfileResponse.model_validate(row)


async def get_profile_photo(
    db: AsyncSession, *, actor: Actor, member_id: UUID, photo_id: UUID, size: photos.PhotoSize
) -> bytes:
    access_rule = exists().where(match_visible_member(actor, member_id), Member.photo_id == photo_id)
    return await photos.get_photo_content(db, photo_id=photo_id, size=size, access_rule=access_rule)
