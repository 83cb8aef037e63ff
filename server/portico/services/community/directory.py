from uuid import UUID

from sqlalchemy import Boolean, ColumnElement, and_, bindparam, exists, func, literal, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.errors import RuleError
from portico.core.pagination import fetch_page
from portico.core.search import match_all_words, normalize_search_text
from portico.models.chat import Block, Conversation
from portico.models.member import Member, Role
from portico.schemas.community.directory import DirectoryEntry, DirectoryPage, PublicProfileResponse
from portico.services.common import photos
from portico.services.common.actor import Actor
from portico.services.common.members import SUMMARY_COLUMNS, MemberNotFoundError

MIN_QUERY_LENGTH = 2
NAME_SORT_KEY = (Member.sort_name, Member.id)
PUBLIC_COLUMNS = (*SUMMARY_COLUMNS, Member.title, Member.skills, Member.role)
IS_IN_DIRECTORY = and_(Member.active, or_(Member.listed, Member.role == Role.STAFF))


def build_visibility_rule(
    viewer_id: ColumnElement[UUID], is_viewer_staff: ColumnElement[bool]
) -> ColumnElement[bool]:
    """Build the access rule of a member's profile and photo."""
    has_conversation = exists().where(
        Conversation.first_member_id == func.least(Member.id, viewer_id),
        Conversation.second_member_id == func.greatest(Member.id, viewer_id),
    )
    return or_(IS_IN_DIRECTORY, is_viewer_staff, Member.id == viewer_id, has_conversation)


# These conditions on Member take the parameters of build_viewer_parameters.
VIEWER_ID = bindparam("viewer_id", type_=Member.id.type)
IS_VISIBLE = build_visibility_rule(VIEWER_ID, bindparam("is_viewer_staff", type_=Boolean))
IS_BLOCKED_BY_VIEWER = exists().where(Block.blocker_id == VIEWER_ID, Block.blocked_id == Member.id)

SELECT_DIRECTORY = select(*PUBLIC_COLUMNS).where(IS_IN_DIRECTORY)
SELECT_PROFILE = select(
    *PUBLIC_COLUMNS, Member.bio, Member.active, IS_BLOCKED_BY_VIEWER.label("is_blocked")
).where(Member.id == bindparam("member_id"), IS_VISIBLE)


class QueryTooShortError(RuleError):
    code = "query_too_short"
    field = "query"


def build_viewer_parameters(actor: Actor) -> dict[str, object]:
    return {"viewer_id": actor.member.id, "is_viewer_staff": actor.is_staff}


async def search_members(db: AsyncSession, *, query: str, cursor: str | None) -> DirectoryPage:
    if 0 < len(query) < MIN_QUERY_LENGTH:
        raise QueryTooShortError(f"query must be empty or have at least {MIN_QUERY_LENGTH} characters")
    statement = SELECT_DIRECTORY.where(match_all_words(Member.search_text, query))
    page = await fetch_page(db, statement, sort_key=NAME_SORT_KEY, cursor=cursor, descending=False)
    words = normalize_search_text(query).split()
    entries = [
        DirectoryEntry(**row._asdict(), matching_skills=find_matching_skills(row.skills, words))
        for row in page.items
    ]
    return DirectoryPage(items=entries, next_cursor=page.next_cursor)


def find_matching_skills(skills: list[str], words: list[str]) -> list[str]:
    return [skill for skill in skills if any(word in normalize_search_text(skill) for word in words)]


async def get_profile(db: AsyncSession, *, actor: Actor, member_id: UUID) -> PublicProfileResponse:
    parameters = {"member_id": member_id, **build_viewer_parameters(actor)}
    row = (await db.execute(SELECT_PROFILE, parameters)).first()
    if row is None:
        raise MemberNotFoundError(f"member_id={member_id} does not exist")
    return PublicProfileResponse.model_validate(row)


async def get_profile_photo(
    db: AsyncSession, *, actor: Actor, member_id: UUID, photo_id: UUID, size: photos.PhotoSize
) -> bytes:
    is_visible = build_visibility_rule(literal(actor.member.id), literal(actor.is_staff))
    access_rule = exists().where(Member.id == member_id, Member.photo_id == photo_id, is_visible)
    return await photos.get_photo_content(db, photo_id=photo_id, size=size, access_rule=access_rule)
