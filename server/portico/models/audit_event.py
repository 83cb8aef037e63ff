from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Identity, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from portico.core.audit_actions import AuditAction
from portico.models.base import AuditKind, Base, Record


class AuditEvent(Record):
    """One write by staff. A trigger refuses every update. Names are joined, so none is stored here."""

    __tablename__ = "audit_events"
    __table_args__ = (
        Index(None, "occurred_at", "sequence"),
        Index(None, "kind", "occurred_at", "sequence"),
        Index(None, "actor_id", "occurred_at", "sequence"),
        Index(None, "action", "record_id"),
        Index(None, "company_id", postgresql_where=text("company_id IS NOT NULL")),
        Index(None, "previous_company_id", postgresql_where=text("previous_company_id IS NOT NULL")),
    )

    # Orders the events of one instant.
    sequence: Mapped[int] = mapped_column(Identity())
    occurred_at: Mapped[datetime]
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    action: Mapped[AuditAction]
    kind: Mapped[AuditKind]
    # The record may since have been deleted. Null for one without a UUID, such as the center.
    record_id: Mapped[UUID | None]
    # Whom and what the record belongs to.
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    company_id: Mapped[UUID | None] = mapped_column(ForeignKey("companies.id"))
    invoice_id: Mapped[UUID | None] = mapped_column(ForeignKey("invoices.id"))
    # Set if the write reassigned the record or moved the member.
    previous_member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    previous_company_id: Mapped[UUID | None] = mapped_column(ForeignKey("companies.id"))
    # The record as the write left it or deleted it, and the earlier values of the fields that changed.
    new_values: Mapped[dict[str, Any]] = mapped_column(JSONB)
    old_values: Mapped[dict[str, Any]] = mapped_column(JSONB)


class AuditPersonalValues(Base):
    """The values of an event that identify a person. Erasing them leaves the event as it is."""

    __tablename__ = "audit_personal_values"

    event_id: Mapped[UUID] = mapped_column(ForeignKey("audit_events.id"), primary_key=True)
    record_id: Mapped[UUID] = mapped_column(index=True)
    new_values: Mapped[dict[str, Any]] = mapped_column(JSONB)
    old_values: Mapped[dict[str, Any]] = mapped_column(JSONB)

    # Never loaded. It orders the two inserts.
    event: Mapped[AuditEvent] = relationship(lazy="raise")
