from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, false, true
from sqlalchemy.orm import Mapped, mapped_column

from portico.models.base import Audited, AuditKind, Record, Versioned

DEFAULT_HOURS_MULTIPLIER = Decimal(1)


class Room(Audited, Versioned, Record):
    __tablename__ = "rooms"
    __table_args__ = (CheckConstraint("capacity > 0", name="positive_capacity"),)
    audit_kind = AuditKind.SETTINGS
    audit_fields = ("name", "capacity", "amenities", "active", "hours_multiplier")

    name: Mapped[str]
    capacity: Mapped[int]
    amenities: Mapped[list[str]]
    # The room hours that one hour of a new booking uses.
    hours_multiplier: Mapped[Decimal] = mapped_column(default=DEFAULT_HOURS_MULTIPLIER, server_default="1")
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("photos.id", ondelete="SET NULL"))
    active: Mapped[bool] = mapped_column(server_default=true())
    deleted: Mapped[bool] = mapped_column(server_default=false())
