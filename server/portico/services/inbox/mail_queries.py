from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ColumnElement, Text, Uuid, any_, bindparam, func, literal, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from portico.core.errors import NotFoundError
from portico.core.pagination import fetch_page
from portico.core.search import normalize_search_text
from portico.models.mail_notice import HAS_OPEN_REQUEST, IS_FLAGGED, IS_WAITING, MailNotice, MailStatus
from portico.models.member import Member
from portico.schemas.inbox.mail_notices import (
    DeskMailNotice,
    DeskMailNoticePage,
    MailNoticePage,
    MailNoticeSummary,
)
from portico.services.common import members

MailFilter = MailStatus | Literal["requested", "flagged", "closed"]

SORT_KEY = (MailNotice.received_at, MailNotice.id)
FILTER_CONDITIONS: dict[MailFilter, ColumnElement[bool]] = {
    **{status: MailNotice.status == status for status in MailStatus},
    "requested": HAS_OPEN_REQUEST,
    "flagged": IS_FLAGGED,
    "closed": ~IS_WAITING,
}
SUMMARY_COLUMNS = [MailNotice.__table__.c[name] for name in MailNoticeSummary.model_fields]
# The LIMIT keeps this an index lookup per notice. As a plain join, a search hashes every member.
NOTICE_MEMBER = select(*members.SUMMARY_COLUMNS).where(Member.id == MailNotice.member_id).limit(1).lateral()
SELECT_DESK_FIELDS = select(Bundle[Any]("member", *NOTICE_MEMBER.c), IS_FLAGGED.label("flagged")).join_from(
    MailNotice, NOTICE_MEMBER, true()
)
SELECT_DESK_SUMMARIES = SELECT_DESK_FIELDS.add_columns(*SUMMARY_COLUMNS)
SELECT_DESK_NOTICES = SELECT_DESK_FIELDS.add_columns(MailNotice.__table__)

UUID_ARRAY = ARRAY(Uuid)
LIKE_ESCAPES = str.maketrans({"%": r"\%", "_": r"\_", "\\": r"\\"})
PATTERN = func.unnest(bindparam("patterns", type_=ARRAY(Text))).column_valued("pattern")
MATCHING_MEMBER_IDS = select(Member.id).where(Member.search_text.like(PATTERN)).scalar_subquery()
SELECT_MEMBER_IDS_BY_PATTERN = select(PATTERN, func.array(MATCHING_MEMBER_IDS))


async def list_own_notices(db: AsyncSession, *, member_id: UUID, cursor: str | None) -> MailNoticePage:
    statement = select(*SUMMARY_COLUMNS).where(MailNotice.member_id == member_id)
    page = await fetch_page(db, statement, sort_key=SORT_KEY, cursor=cursor, descending=True)
    return MailNoticePage.model_validate(page)


async def list_desk_notices(
    db: AsyncSession, *, status: MailFilter, member_id: UUID | None, query: str, cursor: str | None
) -> DeskMailNoticePage:
    statement = SELECT_DESK_SUMMARIES.where(FILTER_CONDITIONS[status])
    if words := normalize_search_text(query).split():
        statement = statement.where(*await build_search_conditions(db, words=words))
    if member_id:
        statement = statement.where(MailNotice.member_id == member_id)
    page = await fetch_page(db, statement, sort_key=SORT_KEY, cursor=cursor, descending=True)
    return DeskMailNoticePage.model_validate(page)


async def build_search_conditions(db: AsyncSession, *, words: list[str]) -> list[ColumnElement[bool]]:
    """Each word must match the member or the sender.

    The members are fetched first, so that the planner knows how many match. With a subquery, it
    expects ten and filters the whole history in date order.
    """
    patterns = [f"%{word.translate(LIKE_ESCAPES)}%" for word in words]
    return [
        (MailNotice.member_id == any_(literal(member_ids, UUID_ARRAY))) | MailNotice.search_text.like(pattern)
        for pattern, member_ids in await db.execute(SELECT_MEMBER_IDS_BY_PATTERN, {"patterns": patterns})
    ]


async def get_notice(
    db: AsyncSession, *, notice_id: UUID, owner_id: UUID | None = None, for_update: bool = False
) -> MailNotice:
    """With `owner_id`, another member's notice raises NotFoundError."""
    notice = await db.get(MailNotice, notice_id, with_for_update=for_update)
    if notice is None or (owner_id and notice.member_id != owner_id):
        raise NotFoundError(f"mail_notice_id={notice_id} does not exist")
    return notice


async def get_desk_notice(db: AsyncSession, *, notice_id: UUID) -> DeskMailNotice:
    row = (await db.execute(SELECT_DESK_NOTICES.where(MailNotice.id == notice_id))).first()
    if row is None:
        raise NotFoundError(f"mail_notice_id={notice_id} does not exist")
    return DeskMailNotice.model_validate(row)
