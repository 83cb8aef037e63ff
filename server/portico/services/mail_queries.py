from typing import Literal
from uuid import UUID

from sqlalchemy import ColumnElement, any_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.errors import NotFoundError
from portico.core.pagination import fetch_page
from portico.core.search import match_all_words
from portico.models.mail_notice import HAS_OPEN_REQUEST, IS_FLAGGED, IS_WAITING, MailNotice, MailStatus
from portico.models.member import Member
from portico.schemas.mail_notices import DeskMailNotice, DeskMailNoticePage, MailNoticePage, MailNoticeSummary
from portico.services import members

MailFilter = MailStatus | Literal["requested", "flagged", "closed"]

SORT_KEY = (MailNotice.received_at, MailNotice.id)
FILTER_CONDITIONS: dict[MailFilter, ColumnElement[bool]] = {
    **{status: MailNotice.status == status for status in MailStatus},
    "requested": HAS_OPEN_REQUEST,
    "flagged": IS_FLAGGED,
    "closed": ~IS_WAITING,
}
SUMMARY_COLUMNS = [MailNotice.__table__.c[name] for name in MailNoticeSummary.model_fields]
SELECT_DESK_FIELDS = select(members.MEMBER_SUMMARY, IS_FLAGGED.label("flagged")).join_from(
    MailNotice, Member, Member.id == MailNotice.member_id
)
SELECT_DESK_SUMMARIES = SELECT_DESK_FIELDS.add_columns(*SUMMARY_COLUMNS)
SELECT_DESK_NOTICES = SELECT_DESK_FIELDS.add_columns(MailNotice.__table__)


async def list_own_notices(db: AsyncSession, *, member_id: UUID, cursor: str | None) -> MailNoticePage:
    statement = select(*SUMMARY_COLUMNS).where(MailNotice.member_id == member_id)
    page = await fetch_page(db, statement, sort_key=SORT_KEY, cursor=cursor, descending=True)
    return MailNoticePage.model_validate(page)


async def list_desk_notices(
    db: AsyncSession, *, status: MailFilter, member_id: UUID | None, query: str, cursor: str | None
) -> DeskMailNoticePage:
    statement = SELECT_DESK_SUMMARIES.where(
        FILTER_CONDITIONS[status], *(match_member_or_sender(word) for word in query.split())
    )
    if member_id:
        statement = statement.where(MailNotice.member_id == member_id)
    page = await fetch_page(db, statement, sort_key=SORT_KEY, cursor=cursor, descending=True)
    return DeskMailNoticePage.model_validate(page)


def match_member_or_sender(word: str) -> ColumnElement[bool]:
    member_ids = select(Member.id).where(match_all_words(Member.search_text, word)).correlate(None)
    # Unlike IN (subquery), ANY (array) lets PostgreSQL use an index on each side of the OR.
    is_member_match = MailNotice.member_id == any_(func.array(member_ids.scalar_subquery()))
    return is_member_match | match_all_words(MailNotice.search_text, word)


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
