"""Reported chat messages: the only chat text that staff can read."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle, aliased

from portico.core.audit_actions import AuditAction
from portico.core.contract import ChangeEvent, ErrorCode
from portico.core.errors import ConflictError
from portico.core.pagination import fetch_page
from portico.core.prebuilt import Bindable
from portico.models.chat import ChatMessage
from portico.models.member import IS_ACTIVE_STAFF, Member
from portico.models.report import IS_REPORT_OPEN, Report
from portico.schemas.community.reports import (
    DeskReportPage,
    ReportRequest,
    ReportResponse,
    ReportStatus,
    SubmittedReport,
)
from portico.services.audit import audit_log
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


def match_reviewable_report(staff_id: Bindable[UUID]) -> ColumnElement[bool]:
    """Staff cannot see or change a report of their own message."""
    return Report.sender_id != staff_id


async def report_message(
    db: AsyncSession, *, actor: Actor, message_id: UUID, request: ReportRequest
) -> SubmittedReport:
    """Report a message that the actor received. A repeat reopens the first report if it is resolved."""
    message = await locks.lock_chat_message(db, message_id=message_id)
    if message.recipient_id != actor.member.id:
        raise records.build_not_found_error(ChatMessage, message_id)
    report = await db.scalar(select(Report).where(Report.message_id == message_id))
    if report is None or report.resolved_at:
        report = report or build_report(message)
        report.reason = request.reason
        report.created_at = actor.now
        report.resolved_at = None
        db.add(report)
        await db.flush()
        publish_report_change(db)
    has_reviewer = await db.scalar(select(exists().where(IS_ACTIVE_STAFF, Member.id != report.sender_id)))
    # The report's own text would disclose a deleted message to its recipient.
    fields = dict(ReportResponse.model_validate(report), text=message.text or "", has_reviewer=has_reviewer)
    return SubmittedReport.model_validate(fields)


def build_report(message: ChatMessage) -> Report:
    text = message.text or message.deleted_text
    if text is None:
        raise MessageDeletedError(f"the text of deleted chat_message_id={message.id} has been erased")
    return Report(
        message_id=message.id,
        sender_id=message.sender_id,
        reporter_id=message.recipient_id,
        text=text,
        sent_at=message.sent_at,
    )


async def list_reports(
    db: AsyncSession, *, actor: Actor, status: ReportStatus, cursor: str | None
) -> DeskReportPage:
    has_status = IS_REPORT_OPEN if status == "open" else ~IS_REPORT_OPEN
    statement = SELECT_REPORTS.where(has_status, match_reviewable_report(actor.member.id))
    sort_key = (Report.created_at, Report.id)
    page = await fetch_page(db, statement, sort_key=sort_key, cursor=cursor, descending=True)
    return DeskReportPage.model_validate(page)


async def resolve_report(db: AsyncSession, *, actor: Actor, report_id: UUID) -> ReportResponse:
    report = await get_reviewable_report(db, actor=actor, report_id=report_id)
    if report.resolved_at is None:
        report.resolved_at = actor.now
        await audit_log.add_event(db, actor, AuditAction.REPORT_RESOLVED, report)
        publish_report_change(db)
    return ReportResponse.model_validate(report)


async def reopen_report(db: AsyncSession, *, actor: Actor, report_id: UUID) -> ReportResponse:
    report = await get_reviewable_report(db, actor=actor, report_id=report_id)
    if report.resolved_at:
        report.resolved_at = None
        await audit_log.add_event(db, actor, AuditAction.REPORT_REOPENED, report)
        publish_report_change(db)
    return ReportResponse.model_validate(report)


async def get_reviewable_report(db: AsyncSession, *, actor: Actor, report_id: UUID) -> Report:
    report = await db.scalar(
        select(Report).where(Report.id == report_id, match_reviewable_report(actor.member.id))
    )
    if report is None:
        raise records.build_not_found_error(Report, report_id)
    return report


def publish_report_change(db: AsyncSession) -> None:
    events.publish_event(db, ChangeEvent.REPORT, channels=[events.STAFF_CHANNEL])
