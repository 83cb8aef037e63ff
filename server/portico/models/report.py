from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from portico.models.base import Audited, AuditKind, Record


class ReportReason(StrEnum):
    SPAM = "spam"
    HARASSMENT = "harassment"
    INAPPROPRIATE = "inappropriate"
    OTHER = "other"


class Report(Audited, Record):
    """A reported chat message. It holds a copy, which outlives the message and both accounts."""

    __tablename__ = "reports"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index("ix_reports_open", "created_at", "id", postgresql_where=text("resolved_at IS NULL")),
    )
    audit_kind = AuditKind.RECEPTION

    message_id: Mapped[UUID] = mapped_column(unique=True)
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    text: Mapped[str]
    sent_at: Mapped[datetime]
    reason: Mapped[ReportReason]
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]


IS_REPORT_OPEN = Report.resolved_at.is_(None)
