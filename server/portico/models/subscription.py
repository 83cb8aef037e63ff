from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from portico.models.base import Audited, AuditKind, Record, Versioned

UNIQUE_SUGGESTION_CONSTRAINT = "uq_pending_items_suggestion_key"


class Subscription(Audited, Versioned, Record):
    """A member's plan, or a company's monthly item. It is a copy of its terms; only its dates change."""

    __tablename__ = "subscriptions"
    audit_kind = AuditKind.MONEY
    audit_fields = ("description", "quantity", "unit_price", "start_date", "end_date")

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
    # These three are null for a monthly item.
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"), index=True)
    plan_id: Mapped[UUID | None] = mapped_column(ForeignKey("plans.id"))
    allowance_set_id: Mapped[UUID | None]
    # The plan's name, or what staff typed.
    description: Mapped[str]
    quantity: Mapped[Decimal]
    unit_price: Mapped[Decimal]
    # Both are inclusive. A subscription that was replaced whole ends before it starts.
    start_date: Mapped[date]
    end_date: Mapped[date | None]
    # The last day that a deactivation allows. It is apart from `end_date`, so that it can be undone.
    cutoff_date: Mapped[date | None]


class PendingItem(Audited, Versioned, Record):
    """A charge that the company's next invoice takes once."""

    __tablename__ = "pending_items"
    audit_kind = AuditKind.MONEY
    audit_fields = ("description", "quantity", "unit_price")

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
    description: Mapped[str]
    quantity: Mapped[Decimal]
    unit_price: Mapped[Decimal]
    created_at: Mapped[datetime]
    # The suggestion of a run's preview for which staff added the item.
    suggestion_key: Mapped[str | None] = mapped_column(unique=True)
