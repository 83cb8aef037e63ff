from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.core.contract import ChangeEvent, DeepLink, ErrorCode
from portico.core.errors import RuleError
from portico.core.pagination import AnySelect, fetch_page
from portico.core.prebuilt import Bindable
from portico.models.announcement import Announcement, AnnouncementDismissal
from portico.models.member import Member
from portico.models.notification import Notification
from portico.schemas.help.announcements import (
    AnnouncementPage,
    AnnouncementRequest,
    AnnouncementResponse,
    DeskAnnouncementPage,
)
from portico.services.audit import audit_log
from portico.services.common import events, locks, records
from portico.services.common.actor import Actor
from portico.services.common.runtime import Runtime
from portico.services.notifications import outbox
from portico.services.notifications.outbox import EmailContent, PushContent

DEFAULT_DURATION = timedelta(hours=24)
MAX_DURATION_DAYS = 365


class AnnouncementEndPassedError(RuleError):
    code = ErrorCode.ANNOUNCEMENT_END_PASSED
    field = "endsAt"


class AnnouncementEndTooFarError(RuleError):
    code = ErrorCode.ANNOUNCEMENT_END_TOO_FAR
    field = "endsAt"


async def create_announcement(
    db: AsyncSession, *, actor: Actor, request: AnnouncementRequest
) -> AnnouncementResponse:
    announcement = Announcement(
        author_id=actor.member.id,
        title=request.title,
        text=request.text,
        created_at=actor.now,
        ends_at=resolve_end_time(actor, request.ends_at),
    )
    db.add(announcement)
    await audit_log.add_event(db, actor, AuditAction.ANNOUNCEMENT_CREATED, announcement)
    push = PushContent(request.title, request.text, DeepLink.ANNOUNCEMENTS, announcement.id)
    await outbox.queue_broadcast(
        db, push=push, email=EmailContent(request.title, request.text), now=actor.now
    )
    events.publish_event(db, ChangeEvent.ANNOUNCEMENT, channels=[events.CENTER_CHANNEL])
    return AnnouncementResponse.model_validate(announcement)


def resolve_end_time(actor: Actor, requested_end: datetime | None) -> datetime:
    if requested_end is None:
        return actor.now + DEFAULT_DURATION
    ends_at = requested_end.replace(tzinfo=requested_end.tzinfo or actor.center.zone)
    if ends_at <= actor.now:
        raise AnnouncementEndPassedError(f"endsAt={ends_at.isoformat()} is in the past")
    if ends_at > actor.now + timedelta(days=MAX_DURATION_DAYS):
        raise AnnouncementEndTooFarError(
            f"endsAt={ends_at.isoformat()} is over {MAX_DURATION_DAYS} days ahead"
        )
    return ends_at


async def end_announcement(db: AsyncSession, *, actor: Actor, announcement_id: UUID) -> AnnouncementResponse:
    """Do nothing if it has already ended."""
    announcement = await locks.lock_row(db, Announcement, announcement_id)
    if announcement.ends_at > actor.now:
        announcement.ends_at = actor.now
        await outbox.withdraw_notifications(db, source_id=announcement.id)
        await audit_log.add_event(db, actor, AuditAction.ANNOUNCEMENT_ENDED, announcement)
        events.publish_event(db, ChangeEvent.ANNOUNCEMENT, channels=[events.CENTER_CHANNEL])
    return AnnouncementResponse.model_validate(announcement)


async def withdraw_ended_announcements(runtime: Runtime) -> None:
    """Withdraw the notifications that an outage has kept past their announcement's end."""
    statement = select(Announcement.id).where(
        Announcement.ends_at <= runtime.adapters.clock(),
        exists().where(Notification.source_id == Announcement.id),
    )
    async with runtime.begin_transaction() as db:
        for announcement_id in await db.scalars(statement):
            await outbox.withdraw_notifications(db, source_id=announcement_id)


async def list_desk_announcements(
    db: AsyncSession, *, actor: Actor, cursor: str | None
) -> DeskAnnouncementPage:
    """List the latest end first, so current announcements precede past ones."""
    has_ended = (~match_current(actor.now)).label("has_ended")
    statement = select(Announcement.__table__, Member.name.label("author_name"), has_ended).join_from(
        Announcement, Member
    )
    sort_key = (Announcement.ends_at, Announcement.id)
    page = await fetch_page(db, statement, sort_key=sort_key, cursor=cursor, descending=True)
    return DeskAnnouncementPage.model_validate(page)


def match_current(now: Bindable[datetime]) -> ColumnElement[bool]:
    return Announcement.ends_at > now


def match_dismissed(member_id: Bindable[UUID]) -> ColumnElement[bool]:
    return exists().where(
        AnnouncementDismissal.member_id == member_id, AnnouncementDismissal.announcement_id == Announcement.id
    )


def select_current(now: Bindable[datetime]) -> AnySelect:
    return select(Announcement.__table__).where(match_current(now)).order_by(Announcement.created_at.desc())


async def list_announcements(db: AsyncSession, *, actor: Actor) -> AnnouncementPage:
    return AnnouncementPage(items=(await db.execute(select_current(actor.now))).all())


async def dismiss_announcement(db: AsyncSession, *, actor: Actor, announcement_id: UUID) -> None:
    member = await locks.lock_member(db, member_id=actor.member.id)
    announcement = await records.get_record(db, Announcement, announcement_id)
    statement = insert(AnnouncementDismissal).values(member_id=member.id, announcement_id=announcement.id)
    await db.execute(statement.on_conflict_do_nothing())
    events.publish_event(db, ChangeEvent.ANNOUNCEMENT, channels=[events.get_member_channel(member.id)])


async def undo_dismissal(db: AsyncSession, *, actor: Actor, announcement_id: UUID) -> None:
    member = await locks.lock_member(db, member_id=actor.member.id)
    announcement = await records.get_record(db, Announcement, announcement_id)
    await db.execute(
        delete(AnnouncementDismissal).filter_by(member_id=member.id, announcement_id=announcement.id)
    )
    events.publish_event(db, ChangeEvent.ANNOUNCEMENT, channels=[events.get_member_channel(member.id)])


async def erase_member_dismissals(db: AsyncSession, *, member_id: UUID) -> None:
    await db.execute(delete(AnnouncementDismissal).filter_by(member_id=member_id))
