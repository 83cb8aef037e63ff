from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from portico.models.base import Audited, AuditKind, Record
from portico.models.plan import ServiceCode


class UsageEntry(Audited, Record):
    __tablename__ = "usage_entries"
    __table_args__ = (
        CheckConstraint("quantity > 0", name="positive_quantity"),
        Index(None, "company_id", "month", "service_code", postgresql_include=["quantity"]),
    )
    audit_kind = AuditKind.MONEY
    audit_fields = ("service_code", "quantity")

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    # The member's company at `occurred_at`.
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    service_code: Mapped[ServiceCode]
    quantity: Mapped[Decimal]
    occurred_at: Mapped[datetime]
    # The center's month of `occurred_at`; stored so that a change of time zone moves no billed usage.
    month: Mapped[date]
    # The record that caused the entry, such as a booking or a mail notice.
    source_id: Mapped[UUID | None] = mapped_column(unique=True)
    description: Mapped[str | None]
    # The staff member who recorded an entry that has no source.
    recorded_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
