from sqlalchemy import ColumnElement, and_, case, func, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.pagination import fetch_counted_page
from portico.core.search import match_all_words, normalize_search_text
from portico.models.company import Company
from portico.models.member import IS_ACTIVE_STAFF, IS_INACTIVE, Member
from portico.schemas.accounts.members import DeskMemberPage, MemberGroup
from portico.services.common.members import LAST_DAY, SUMMARY_COLUMNS

TRIGRAM_LENGTH = 3
WORD_SEPARATORS = " -"

SELECT_MEMBERS = select(
    *SUMMARY_COLUMNS,
    Member.role,
    Member.permissions,
    Member.active,
    Member.company_id,
    Company.office_number,
    LAST_DAY.label("last_day"),
).join_from(Member, Company)
STATEMENTS_BY_GROUP = {
    "active": SELECT_MEMBERS.where(Member.active),
    "inactive": SELECT_MEMBERS.where(IS_INACTIVE),
    "staff": SELECT_MEMBERS.where(IS_ACTIVE_STAFF),
    "all": SELECT_MEMBERS.where(Member.deleted_at.is_(None)),
}


async def list_members(
    db: AsyncSession, *, group: MemberGroup, query: str, cursor: str | None
) -> DeskMemberPage:
    """List the best matches of `query` first, and equal matches alphabetically."""
    statement = STATEMENTS_BY_GROUP[group].where(match_query(query))
    rank = [build_match_rank(query)] if query else []
    page = await fetch_counted_page(
        db, statement, sort_key=[*rank, Member.sort_name, Member.id], cursor=cursor, descending=False
    )
    return DeskMemberPage.model_validate(page)


def match_query(query: str) -> ColumnElement[bool]:
    normalized_query = normalize_search_text(query).strip()
    # The trigram index finds fewer than three characters only at the start of a word.
    if 0 < len(normalized_query) < TRIGRAM_LENGTH:
        return match_word_prefix(normalized_query)
    return and_(true(), *map(match_name_or_email, query.lower().split()))


def match_name_or_email(word: str) -> ColumnElement[bool]:
    return match_all_words(Member.search_text, word) | Member.email.contains(word, autoescape=True)


def match_word_prefix(prefix: str) -> ColumnElement[bool]:
    return or_(
        Member.search_text.startswith(prefix, autoescape=True),
        *(Member.search_text.contains(separator + prefix, autoescape=True) for separator in WORD_SEPARATORS),
    )


def build_match_rank(query: str) -> ColumnElement[int]:
    """Rank by what starts with `query`: the name, a later word of it, the company, any word, or nothing."""
    prefix = " ".join(normalize_search_text(query).split())
    word_prefix = f" {prefix}"
    return case(
        (func.starts_with(Member.sort_name, prefix), 0),
        (func.strpos(Member.sort_name, word_prefix) > 0, 1),
        # In search_text, the company follows the name.
        (func.starts_with(Member.search_text, Member.sort_name + word_prefix), 2),
        (func.strpos(Member.search_text, word_prefix) > 0, 3),
        else_=4,
    )
