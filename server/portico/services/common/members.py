"""Member functions that the other services share."""

from collections.abc import Collection, Sequence
from datetime import date, datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from portico.core.contract import ErrorCode
from portico.core.database import translate_violation
from portico.core.errors import ConflictError, NotFoundError, RuleError
from portico.core.search import match_all_words, normalize_search_text
from portico.models.company import Company
from portico.models.member import UNIQUE_EMAIL_CONSTRAINT, Member, Permission, Role
from portico.schemas.common.fields import MAX_SHORT_TEXT_LENGTH
from portico.services.common import companies

SUMMARY_COLUMNS = (Member.id, Member.name, Member.company, Member.photo_id)
# Selects a nested `member` that validates as MemberSummary.
MEMBER_SUMMARY: Bundle[Any] = Bundle("member", *SUMMARY_COLUMNS)
# Needs a join to Company. Null if neither has an end date.
LAST_DAY = func.least(Member.end_date, Company.end_date)


class MemberNotFoundError(NotFoundError):
    code = ErrorCode.MEMBER_NOT_FOUND


class EmailTakenError(ConflictError):
    code = ErrorCode.EMAIL_TAKEN
    field = "email"


class PermissionsWithoutStaffRoleError(RuleError):
    code = ErrorCode.PERMISSIONS_WITHOUT_STAFF_ROLE
    field = "permissions"


def build_member(
    *, email: str, name: str, role: Role, now: datetime, permissions: Collection[Permission] | None = None
) -> Member:
    """Return a member who has yet to join_company or to start_company."""
    member = Member(id=uuid4(), email=email, name=name, skills=[], active=True, created_at=now)
    set_role(member, role, permissions)
    return member


def set_role(member: Member, role: Role, permissions: Collection[Permission] | None = None) -> None:
    """Without `permissions`, staff get `billing`."""
    if permissions is None:
        permissions = [Permission.BILLING] if role == Role.STAFF else []
    if permissions and role != Role.STAFF:
        raise PermissionsWithoutStaffRoleError(f"permissions must be empty for role={role}")
    member.role = role
    member.permissions = list(Permission if Permission.ADMIN in permissions else set(permissions))


def start_company(member: Member, *, name: str | None) -> Company:
    """Return a new company with `member` as its billing contact. Without a name, it takes the member's."""
    company = companies.build_company(
        name=name or member.name, first_member_id=member.id, now=member.created_at
    )
    join_company(member, company)
    member.is_billing_contact = True
    return company


def join_company(member: Member, company: Company) -> None:
    member.company_id, member.company, member.is_billing_contact = company.id, company.name, False
    update_search_columns(member)


async def flush_members(db: AsyncSession) -> None:
    """Write new and changed members. Raise EmailTakenError."""
    with translate_violation(UNIQUE_EMAIL_CONSTRAINT, EmailTakenError("email belongs to another member")):
        await db.flush()


async def get_member(db: AsyncSession, *, member_id: UUID) -> Member:
    """Return the member even if their account is deleted, since its invoices and usage remain."""
    member = await db.get(Member, member_id)
    if member is None:
        raise MemberNotFoundError(f"member_id={member_id} does not exist")
    return member


def match_departed(today: date) -> ColumnElement[bool]:
    """The statement must join Company."""
    return ~Member.active | (func.coalesce(LAST_DAY, today) < today)


async def search_member_ids(db: AsyncSession, *, query: str) -> Sequence[UUID]:
    return (await db.scalars(select(Member.id).where(match_all_words(Member.search_text, query)))).all()


def update_search_columns(member: Member) -> None:
    """Call after changing the member's name, company, title or skills."""
    # Transliteration can lengthen a name past the size limit of a B-tree entry.
    member.sort_name = normalize_search_text(member.name)[:MAX_SHORT_TEXT_LENGTH]
    member.search_text = normalize_search_text(f"{member.name} {member.company}")
    profile_texts = filter(None, [member.name, member.company, member.title, *member.skills])
    member.directory_text = normalize_search_text(" ".join(profile_texts))


def get_last_day(member: Member, company: Company) -> date:
    """Return `date.max` if neither has an end date."""
    return min(member.end_date or date.max, company.end_date or date.max)
