from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from portico.core.money import ZERO
from portico.models.base import Audited, AuditKind, Base, Record


class BillingRun(Audited, Record):
    """Progress is committed with each batch of invoices, so an interrupted run resumes where it stopped."""

    __tablename__ = "billing_runs"
    audit_kind = AuditKind.MONEY
    audit_fields = ("month", "due_date")

    month: Mapped[date]
    due_date: Mapped[date]
    excluded_company_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    member_count: Mapped[int]
    processed_member_count: Mapped[int] = mapped_column(default=0)
    # Companies are processed in id order.
    last_company_id: Mapped[UUID | None]
    invoice_count: Mapped[int] = mapped_column(default=0)
    credit_note_count: Mapped[int] = mapped_column(default=0, server_default="0")
    # Invoices minus credit notes.
    total: Mapped[Decimal] = mapped_column(default=ZERO)
    started_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    started_at: Mapped[datetime]
    finished_at: Mapped[datetime | None]


IS_RUNNING = BillingRun.finished_at.is_(None)


class SuggestionDismissal(Audited, Base):
    __tablename__ = "suggestion_dismissals"
    audit_kind = AuditKind.MONEY

    key: Mapped[str] = mapped_column(primary_key=True)
