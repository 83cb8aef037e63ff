"""Reported chat messages: the only chat text that staff can read."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle, aliased

from portico.core.errors import ConflictError, NotFoundError
from portico.core.pagination import fetch_page
from portico.models.chat import ChatMessage
from portico.models.member import Member
from portico.models.report import Report, ReportReason
from portico.schemas.community.reports import DeskReportPage, ReportStatus
from portico.services.common import events
from portico.services.common.actor import Actor
from portico.services.common.members import SUMMARY_COLUMNS

# Matches the partial index ix_reports_open.
IS_REPORT_OPEN = Report.resolved_at.is_(None)

REPORTER = aliased(Member)
SELECT_REPORTS = (
    select(
        Report.__table__,
        Bundle("sender", *SUMMARY_COLUMNS),
        Bundle("reporter", REPORTER.id, REPORTER.name, REPORTER.company, REPORTER.photo_id),
    )
    .join_from(Report, Member, Member.id == Report.sender_id)
    .join(REPORTER, REPORTER.id == Report.reporter_id)
)


class MessageDeletedError(ConflictError):
    code = "message_deleted"


async def report_message(db: AsyncSession, *, actor: Actor, message_id: UUID, reason: ReportReason) -> Report:
    """Only the recipient can report. Locks the message; reporting it again returns the first report."""
    message = await db.get(ChatMessage, message_id, with_for_update=True)
    if message is None or message.recipient_id != actor.member.id:
        raise NotFoundError(f"chat_message_id={message_id} does not exist")
    if existing_report := await db.scalar(select(Report).where(Report.message_id == message_id)):
        return existing_report
    if message.text is None:
        raise MessageDeletedError(f"chat_message_id={message_id} was deleted by its sender")
    report = Report(
        message_id=message_id,
        sender_id=message.sender_id,
        reporter_id=actor.member.id,
        text=message.text,
        sent_at=message.sent_at,
        reason=reason,
        created_at=actor.now,
    )
    db.add(report)
    await db.flush()
    publish_report_change(db)
    return report


async def list_reports(db: AsyncSession, *, status: ReportStatus, cursor: str | None) -> DeskReportPage:
    statement = SELECT_REPORTS.where(IS_REPORT_OPEN if status == "open" else ~IS_REPORT_OPEN)
    sort_key = (Report.created_at, Report.id)
    page = await fetch_page(db, statement, sort_key=sort_key, cursor=cursor, descending=True)
    return DeskReportPage.model_validate(page)


async def resolve_report(db: AsyncSession, *, report_id: UUID, now: datetime) -> Report:
    report = await db.get(Report, report_id)
    if report is None:
        raise NotFoundError(f"report_id={report_id} does not exist")
    report.resolved_at = report.resolved_at or now
    publish_report_change(db)
    return report


def publish_report_change(db: AsyncSession) -> None:
    events.publish_event(db, "report:changed", {}, channels=[events.STAFF_CHANNEL])
