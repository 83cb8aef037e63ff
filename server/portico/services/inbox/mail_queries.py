from typing import Literal
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.pagination import fetch_page
from portico.core.search import match_all_words, normalize_search_text
from portico.models.mail_notice import HAS_REQUESTED_ACTION, IS_FLAGGED, IS_WAITING, MailNotice, MailStatus
from portico.models.member import Member
from portico.schemas.inbox.mail_notices import (
    DeskMailNotice,
    DeskMailNoticePage,
    LastForwardAddress,
    MailNoticePage,
    MailNoticeResponse,
)
from portico.services.common import members, records
from portico.services.common.actor import Actor

MailFilter = MailStatus | Literal["requested", "flagged", "closed"]

SORT_KEY = (MailNotice.received_at, MailNotice.id)
FILTER_CONDITIONS: dict[MailFilter, ColumnElement[bool]] = {
    **{status: MailNotice.status == status for status in MailStatus},
    "requested": HAS_REQUESTED_ACTION,
    "flagged": IS_FLAGGED,
    "closed": ~IS_WAITING,
}
SELECT_DESK_NOTICES = select(MailNotice.__table__, members.MEMBER_SUMMARY, IS_FLAGGED.label("flagged")).join(
    Member, Member.id == MailNotice.member_id
)


async def list_own_notices(db: AsyncSession, *, actor: Actor, cursor: str | None) -> MailNoticePage:
    statement = select(MailNotice.__table__).where(MailNotice.member_id == actor.member.id)
    page = await fetch_page(db, statement, sort_key=SORT_KEY, cursor=cursor, descending=True)
    return MailNoticePage.model_validate(page)


async def list_desk_notices(
    db: AsyncSession, *, status: MailFilter, member_id: UUID | None, query: str, cursor: str | None
) -> DeskMailNoticePage:
    statement = SELECT_DESK_NOTICES.where(FILTER_CONDITIONS[status])
    for word in normalize_search_text(query).split():
        statement = statement.where(await match_member_or_sender(db, word=word))
    if member_id:
        statement = statement.where(MailNotice.member_id == member_id)
    page = await fetch_page(db, statement, sort_key=SORT_KEY, cursor=cursor, descending=True)
    return DeskMailNoticePage.model_validate(page)


async def match_member_or_sender(db: AsyncSession, *, word: str) -> ColumnElement[bool]:
    member_ids = await members.search_member_ids(db, query=word)
    return MailNotice.member_id.in_(member_ids) | match_all_words(MailNotice.search_text, word)


async def get_own_notice(db: AsyncSession, *, actor: Actor, notice_id: UUID) -> MailNoticeResponse:
    return MailNoticeResponse.model_validate(
        await records.get_own_record(db, MailNotice, notice_id, actor=actor)
    )


async def get_desk_notice(db: AsyncSession, *, notice_id: UUID) -> DeskMailNotice:
    row = (await db.execute(SELECT_DESK_NOTICES.where(MailNotice.id == notice_id))).first()
    if row is None:
        raise records.build_not_found_error(MailNotice, notice_id)
    return DeskMailNotice.model_validate(row)


async def get_last_forward_address(db: AsyncSession, *, actor: Actor) -> LastForwardAddress:
    statement = (
        select(MailNotice.forward_address)
        .where(MailNotice.member_id == actor.member.id, MailNotice.forward_address.is_not(None))
        # Mail that 1.0.0 forwarded has no `requested_at`.
        .order_by(func.coalesce(MailNotice.requested_at, MailNotice.closed_at).desc())
        .limit(1)
    )
    return LastForwardAddress(forward_address=await db.scalar(statement))
