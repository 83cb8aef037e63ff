"""Member functions that the other services share."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from portico.core.database import translate_violation
from portico.core.errors import ConflictError, NotFoundError
from portico.core.search import normalize_search_text
from portico.models.member import UNIQUE_EMAIL_CONSTRAINT, Member, Role
from portico.schemas.common.fields import MAX_NAME_LENGTH

SUMMARY_COLUMNS = (Member.id, Member.name, Member.company, Member.photo_id)
# Selects a nested `member` that validates as MemberSummary.
MEMBER_SUMMARY: Bundle[Any] = Bundle("member", *SUMMARY_COLUMNS)


class MemberNotFoundError(NotFoundError):
    code = "member_not_found"


class EmailTakenError(ConflictError):
    code = "email_taken"
    field = "email"


def build_member(*, email: str, name: str, company: str, role: Role, now: datetime) -> Member:
    member = Member(email=email, name=name, company=company, skills=[], role=role, created_at=now)
    update_search_columns(member)
    return member


async def flush_members(db: AsyncSession) -> None:
    """Write new and changed members. Raises EmailTakenError."""
    with translate_violation(UNIQUE_EMAIL_CONSTRAINT, EmailTakenError("email belongs to another member")):
        await db.flush()


async def get_member(db: AsyncSession, *, member_id: UUID, for_update: bool = False) -> Member:
    """Return an active or deactivated member. `for_update` locks the row and reloads it."""
    row_lock = {"key_share": True} if for_update else None
    member = await db.get(Member, member_id, with_for_update=row_lock, populate_existing=for_update)
    if member is None or member.deleted_at:
        raise MemberNotFoundError(f"member_id={member_id} does not exist")
    return member


async def get_active_member(db: AsyncSession, *, member_id: UUID) -> Member:
    """Takes FOR KEY SHARE, so that no row is added for a member whose account is being deleted."""
    row_lock = {"read": True, "key_share": True}
    member = await db.get(Member, member_id, with_for_update=row_lock, populate_existing=True)
    if member is None or not member.active:
        raise MemberNotFoundError(f"member_id={member_id} is not an active member")
    return member


def update_search_columns(member: Member) -> None:
    """Call after changing the member's name, company or skills."""
    # Transliteration can lengthen a name past the size limit of a B-tree entry.
    member.sort_name = normalize_search_text(member.name)[:MAX_NAME_LENGTH]
    member.search_text = normalize_search_text(" ".join([member.name, member.company, *member.skills]))
