from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import false
from sqlalchemy.orm import Mapped, mapped_column

from portico.models.base import Audited, AuditKind, Base, Record, Versioned


class ServiceCode(StrEnum):
    ROOM_HOURS = "room_hours"
    COPIES = "copies"
    MAIL_ITEMS = "mail_items"
    GUEST_PASSES = "guest_passes"


class Allowance(Base):
    """The rows of one `set_id` never change, so a plan and its subscriptions share them."""

    __tablename__ = "allowances"

    set_id: Mapped[UUID] = mapped_column(primary_key=True)
    service_code: Mapped[ServiceCode] = mapped_column(primary_key=True)
    included: Mapped[Decimal]
    unit_price: Mapped[Decimal]


class Plan(Audited, Versioned, Record):
    __tablename__ = "plans"
    audit_kind = AuditKind.SETTINGS
    audit_fields = ("name", "monthly_fee", "archived")

    name: Mapped[str]
    monthly_fee: Mapped[Decimal]
    allowance_set_id: Mapped[UUID]
    # An archived plan keeps its subscriptions and takes no new member.
    archived: Mapped[bool] = mapped_column(default=False, server_default=false())
