from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, false
from sqlalchemy.orm import Mapped, mapped_column

from portico.models.base import Audited, AuditKind, Record


class GuestStatus(StrEnum):
    EXPECTED = "expected"
    ARRIVED = "arrived"
    CANCELLED = "cancelled"


class Guest(Audited, Record):
    __tablename__ = "guests"
    __table_args__ = (Index(None, "member_id", "expected_at", "id"), Index(None, "expected_at", "id"))
    audit_kind = AuditKind.RECEPTION
    audit_fields = ("expected_at",)

    # The host.
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    name: Mapped[str]
    expected_at: Mapped[datetime]
    status: Mapped[GuestStatus] = mapped_column(default=GuestStatus.EXPECTED)
    checked_in_at: Mapped[datetime | None]
    # Added by staff on arrival, not announced by the host.
    is_walk_in: Mapped[bool] = mapped_column(server_default=false())
