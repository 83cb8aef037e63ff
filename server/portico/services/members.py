"""Member look-ups that the other services share."""

from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from portico.core.errors import NotFoundError
from portico.core.search import normalize_search_text
from portico.models.member import Member
from portico.schemas.fields import MAX_NAME_LENGTH

SUMMARY_COLUMNS = (Member.id, Member.name, Member.company, Member.photo_id)
# Selects a nested `member` that validates as MemberSummary.
MEMBER_SUMMARY: Bundle[Any] = Bundle("member", *SUMMARY_COLUMNS)


class MemberNotFoundError(NotFoundError):
    code = "member_not_found"


async def get_active_member(db: AsyncSession, *, member_id: UUID) -> Member:
    member = await db.get(Member, member_id)
    if member is None or not member.active:
        raise MemberNotFoundError(f"member_id={member_id} is not an active member")
    return member


def update_search_columns(member: Member) -> None:
    """Call after changing the member's name, company or skills."""
    # Transliteration can lengthen a name past the size limit of a B-tree entry.
    member.sort_name = normalize_search_text(member.name)[:MAX_NAME_LENGTH]
    member.search_text = normalize_search_text(" ".join([member.name, member.company, *member.skills]))
