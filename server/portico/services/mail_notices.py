from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.errors import NotFoundError
from portico.core.pagination import fetch_page
from portico.models.center import Center
from portico.models.mail_notice import MailNotice, MailStatus
from portico.models.member import Member
from portico.models.plan import ServiceCode
from portico.schemas.mail_notices import DeskMailNoticePage, MailNoticePage, MailNoticeRequest
from portico.services import events, members, usage
from portico.services.actor import Actor

SORT_KEY = (MailNotice.received_at, MailNotice.id)


async def log_mail(db: AsyncSession, *, actor: Actor, request: MailNoticeRequest) -> MailNotice:
    member = await members.get_active_member(db, member_id=request.member_id)
    notice = MailNotice(**dict(request), received_at=actor.now, logged_by=actor.member.id)
    db.add(notice)
    await db.flush()
    add_usage_entry(db, notice=notice, center=actor.center)
    events.publish_change(db, "mail-notice", member_id=member.id)
    return notice


def add_usage_entry(db: AsyncSession, *, notice: MailNotice, center: Center) -> None:
    usage.add_entry(
        db,
        center=center,
        member_id=notice.member_id,
        service_code=ServiceCode.MAIL_ITEMS,
        quantity=Decimal(1),
        occurred_at=notice.received_at,
        source_id=notice.id,
    )


async def list_own_notices(db: AsyncSession, *, member_id: UUID, cursor: str | None) -> MailNoticePage:
    statement = select(MailNotice.__table__).where(MailNotice.member_id == member_id)
    page = await fetch_page(db, statement, sort_key=SORT_KEY, cursor=cursor, descending=True)
    return MailNoticePage.model_validate(page)


async def list_desk_notices(
    db: AsyncSession, *, status: MailStatus, cursor: str | None
) -> DeskMailNoticePage:
    statement = (
        select(MailNotice.__table__, members.MEMBER_SUMMARY)
        .join(Member, Member.id == MailNotice.member_id)
        .where(MailNotice.status == status)
    )
    page = await fetch_page(db, statement, sort_key=SORT_KEY, cursor=cursor, descending=True)
    return DeskMailNoticePage.model_validate(page)


async def get_own_notice(db: AsyncSession, *, member_id: UUID, notice_id: UUID) -> MailNotice:
    notice = await db.get(MailNotice, notice_id)
    if notice is None or notice.member_id != member_id:
        raise NotFoundError(f"mail_notice_id={notice_id} does not exist")
    return notice


def mark_read(db: AsyncSession, *, notice: MailNotice) -> None:
    notice.read = True
    events.publish_change(db, "mail-notice", member_id=notice.member_id)


async def mark_collected(db: AsyncSession, *, actor: Actor, notice_id: UUID) -> MailNotice:
    notice = await db.get(MailNotice, notice_id, with_for_update=True)
    if notice is None:
        raise NotFoundError(f"mail_notice_id={notice_id} does not exist")
    if notice.status == MailStatus.WAITING:
        notice.status = MailStatus.COLLECTED
        notice.collected_at = actor.now
        events.publish_change(db, "mail-notice", member_id=notice.member_id)
    return notice
