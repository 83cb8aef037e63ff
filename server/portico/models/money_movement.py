from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from portico.models.base import Audited, AuditKind, Record
from portico.models.payment import PaymentMethod


class MovementKind(StrEnum):
    PAYMENT = "payment"
    DEPOSIT = "deposit"
    # From the deposit to credit; no money changes hands.
    DEPOSIT_RELEASE = "deposit_release"
    REFUND = "refund"


class MoneyMovement(Audited, Record):
    """Money that the center received, holds or paid out. A payment has one Payment for each invoice."""

    __tablename__ = "money_movements"
    __table_args__ = (
        CheckConstraint("amount > 0", name="positive_amount"),
        Index(None, "company_id", "kind"),
        Index(None, "reversed_at", postgresql_where=text("reversed_at IS NOT NULL")),
    )
    audit_kind = AuditKind.MONEY
    audit_fields = ("kind", "amount", "method")

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    kind: Mapped[MovementKind]
    amount: Mapped[Decimal]
    currency: Mapped[str]
    # Null for a deposit release, and never `credit`.
    method: Mapped[PaymentMethod | None]
    reference: Mapped[str | None]
    occurred_at: Mapped[datetime] = mapped_column(index=True)
    # Null for a card payment.
    recorded_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    reversed_at: Mapped[datetime | None]
    reversed_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))

    @property
    def number(self) -> str:
        """Identify the receipt. It is no tax document, so it needs no gapless series."""
        return f"RC-{self.id.hex[:8].upper()}"
