from typing import Literal
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.pagination import AnyRow, fetch_page
from portico.core.search import match_all_words, normalize_search_text
from portico.models.company import Company
from portico.models.mail_notice import HAS_REQUESTED_ACTION, IS_FLAGGED, IS_WAITING, MailNotice, MailStatus
from portico.models.member import Member
from portico.models.usage import UsageEntry
from portico.schemas.inbox.mail_notices import (
    DeskMailNotice,
    DeskMailNoticePage,
    LastForwardAddress,
    MailNoticePage,
    MailNoticeResponse,
    WaitingMailGroup,
    WaitingMailPage,
)
from portico.schemas.inbox.mail_recipients import RecentSenders
from portico.services.common import members, records
from portico.services.common.actor import Actor
from portico.services.usage import invoiced_usage

MailFilter = MailStatus | Literal["requested", "flagged", "closed"]

RECENT_NOTICE_COUNT = 300
RECENT_SENDER_COUNT = 30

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
RECENT_NOTICES = (
    select(MailNotice).order_by(MailNotice.received_at.desc()).limit(RECENT_NOTICE_COUNT).subquery()
)


async def list_own_notices(db: AsyncSession, *, actor: Actor, cursor: str | None) -> MailNoticePage:
    statement = select(MailNotice.__table__).where(MailNotice.member_id == actor.member.id)
    page = await fetch_page(db, statement, sort_key=SORT_KEY, cursor=cursor, descending=True)
    return MailNoticePage.model_validate(page)


async def list_desk_notices(
    db: AsyncSession, *, status: MailFilter, member_id: UUID | None, query: str, cursor: str | None
) -> DeskMailNoticePage:
    conditions = await build_search_conditions(db, member_id=member_id, query=query)
    statement = SELECT_DESK_NOTICES.where(FILTER_CONDITIONS[status], *conditions)
    page = await fetch_page(db, statement, sort_key=SORT_KEY, cursor=cursor, descending=True)
    return DeskMailNoticePage.model_validate(page)


async def list_waiting_groups(
    db: AsyncSession, *, member_id: UUID | None, query: str, cursor: str | None
) -> WaitingMailPage:
    """Page by member, alphabetically, so that no member's mail is split over two pages."""
    conditions = [IS_WAITING, *await build_search_conditions(db, member_id=member_id, query=query)]
    statement = (
        select(*members.SUMMARY_COLUMNS, Company.office_number)
        .join_from(Member, Company)
        .where(Member.id.in_(select(MailNotice.member_id).where(*conditions)))
    )
    page = await fetch_page(
        db, statement, sort_key=(Member.sort_name, Member.id), cursor=cursor, descending=False
    )
    notices_by_member: dict[UUID, list[AnyRow]] = {row.id: [] for row in page.items}
    notices = SELECT_DESK_NOTICES.where(MailNotice.member_id.in_(notices_by_member), *conditions)
    for notice in await db.execute(notices.order_by(MailNotice.received_at.desc(), MailNotice.id)):
        notices_by_member[notice.member_id].append(notice)
    counts = select(func.count(), func.count(MailNotice.member_id.distinct())).where(*conditions)
    notice_count, member_count = (await db.execute(counts)).one()
    return WaitingMailPage(
        items=[
            WaitingMailGroup(**row._asdict(), notices=notices_by_member[row.id])
            for row in page.items
            # A colleague can collect the member's last item between the two statements.
            if notices_by_member[row.id]
        ],
        next_cursor=page.next_cursor,
        notice_count=notice_count,
        member_count=member_count,
    )


async def list_recent_senders(db: AsyncSession) -> RecentSenders:
    """List the most frequent first. Spellings that differ only in case or accents count as one."""
    statement = (
        select(func.mode().within_group(RECENT_NOTICES.c.sender))
        .where(RECENT_NOTICES.c.sender.is_not(None))
        .group_by(RECENT_NOTICES.c.search_text)
        .order_by(func.count().desc(), func.max(RECENT_NOTICES.c.received_at).desc())
        .limit(RECENT_SENDER_COUNT)
    )
    return RecentSenders(senders=list(await db.scalars(statement)))


async def build_search_conditions(
    db: AsyncSession, *, member_id: UUID | None, query: str
) -> list[ColumnElement[bool]]:
    words = normalize_search_text(query).split()
    conditions = [await match_member_or_sender(db, word=word) for word in words]
    if member_id:
        conditions.append(MailNotice.member_id == member_id)
    return conditions


async def match_member_or_sender(db: AsyncSession, *, word: str) -> ColumnElement[bool]:
    member_ids = await members.search_member_ids(db, query=word)
    return MailNotice.member_id.in_(member_ids) | match_all_words(MailNotice.search_text, word)


async def get_own_notice(db: AsyncSession, *, actor: Actor, notice_id: UUID) -> MailNoticeResponse:
    return MailNoticeResponse.model_validate(
        await records.get_own_record(db, MailNotice, notice_id, actor=actor)
    )


async def get_desk_notice(db: AsyncSession, *, actor: Actor, notice_id: UUID) -> DeskMailNotice:
    row = (await db.execute(SELECT_DESK_NOTICES.where(MailNotice.id == notice_id))).first()
    if row is None:
        raise records.build_not_found_error(MailNotice, notice_id)
    entries = await invoiced_usage.list_undeletable_entries(db, actor, UsageEntry.source_id == notice_id)
    return DeskMailNotice(**row._asdict(), is_deletable=not entries)


async def get_last_forward_address(db: AsyncSession, *, actor: Actor) -> LastForwardAddress:
    statement = (
        select(MailNotice.forward_address)
        .where(MailNotice.member_id == actor.member.id, MailNotice.forward_address.is_not(None))
        # Mail that 1.0.0 forwarded has no `requested_at`.
        .order_by(func.coalesce(MailNotice.requested_at, MailNotice.closed_at).desc())
        .limit(1)
    )
    return LastForwardAddress(forward_address=await db.scalar(statement))
