"""Reported chat messages: the only chat text that staff can read."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle, aliased

from portico.core.contract import ChangeEvent, ErrorCode
from portico.core.errors import ConflictError
from portico.core.pagination import fetch_page
from portico.models.chat import ChatMessage
from portico.models.member import Member
from portico.models.report import IS_REPORT_OPEN, Report
from portico.schemas.community.reports import DeskReportPage, ReportRequest, ReportResponse, ReportStatus
from portico.services.common import events, locks, records
from portico.services.common.actor import Actor
from portico.services.common.members import SUMMARY_COLUMNS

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
    code = ErrorCode.MESSAGE_DELETED


async def report_message(
    db: AsyncSession, *, actor: Actor, message_id: UUID, request: ReportRequest
) -> ReportResponse:
    """Report a message that the actor received. For a repeat, return the first report."""
    message = await locks.lock_chat_message(db, message_id=message_id)
    if message.recipient_id != actor.member.id:
        raise records.build_not_found_error(ChatMessage, message_id)
    if existing_report := await db.scalar(select(Report).where(Report.message_id == message_id)):
        return ReportResponse.model_validate(existing_report)
    if message.text is None:
        raise MessageDeletedError(f"chat_message_id={message_id} was deleted by its sender")
    report = Report(
        message_id=message_id,
        sender_id=message.sender_id,
        reporter_id=actor.member.id,
        text=message.text,
        sent_at=message.sent_at,
        reason=request.reason,
        created_at=actor.now,
    )
    db.add(report)
    await db.flush()
    publish_report_change(db)
    return ReportResponse.model_validate(report)


async def list_reports(db: AsyncSession, *, status: ReportStatus, cursor: str | None) -> DeskReportPage:
    statement = SELECT_REPORTS.where(IS_REPORT_OPEN if status == "open" else ~IS_REPORT_OPEN)
    sort_key = (Report.created_at, Report.id)
    page = await fetch_page(db, statement, sort_key=sort_key, cursor=cursor, descending=True)
    return DeskReportPage.model_validate(page)


async def resolve_report(db: AsyncSession, *, actor: Actor, report_id: UUID) -> ReportResponse:
    report = await records.get_record(db, Report, report_id)
    report.resolved_at = report.resolved_at or actor.now
    publish_report_change(db)
    return ReportResponse.model_validate(report)


def publish_report_change(db: AsyncSession) -> None:
    events.publish_event(db, ChangeEvent.REPORT, channels=[events.STAFF_CHANNEL])
