from typing import Literal
from uuid import UUID

from pydantic import Field

from portico.models.report import ReportReason
from portico.schemas.common.base import Page, RequestSchema, ResponseSchema
from portico.schemas.common.fields import Instant
from portico.schemas.common.member_summary import MemberSummary

ReportStatus = Literal["open", "resolved"]


class ReportRequest(RequestSchema):
    reason: ReportReason


class ReportResponse(ResponseSchema):
    id: UUID
    text: str
    sent_at: Instant
    reason: ReportReason
    created_at: Instant
    resolved_at: Instant | None


class SubmittedReport(ReportResponse):
    """The reporter's copy, whose `text` is empty if the sender has deleted the message."""

    has_reviewer: bool = Field(description="False while the sender is the only active staff member.")


class DeskReport(ReportResponse):
    sender: MemberSummary
    reporter: MemberSummary


class DeskReportPage(Page[DeskReport]):
    pass
