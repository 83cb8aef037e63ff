from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column

from portico.core.money import ZERO
from portico.models.base import Audited, AuditKind, Record

ONE_PENDING_CONSTRAINT = "uq_payments_one_pending"


class PaymentStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class FailureKind(StrEnum):
    DECLINED = "declined"
    PROVIDER_UNAVAILABLE = "provider_unavailable"


class PaymentMethod(StrEnum):
    CARD = "card"
    CASH = "cash"
    TRANSFER = "transfer"
    CHECK = "check"
    # Paid from the company's credit; no money was received.
    CREDIT = "credit"


class Payment(Audited, Record):
    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint("amount > 0", name="positive_amount"),
        Index(ONE_PENDING_CONSTRAINT, "invoice_id", unique=True, postgresql_where=text("status = 'pending'")),
        Index(None, "recheck_until", postgresql_where=text("recheck_until IS NOT NULL")),
        Index(None, "reversed_at", postgresql_where=text("reversed_at IS NOT NULL")),
    )
    audit_kind = AuditKind.MONEY
    audit_fields = ("amount", "method")

    invoice_id: Mapped[UUID] = mapped_column(ForeignKey("invoices.id"), index=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
    amount: Mapped[Decimal]
    # The part of a late card charge that the invoice no longer needed, which became credit.
    excess_amount: Mapped[Decimal] = mapped_column(default=ZERO, server_default="0")
    # The money that it is a part of. Null for a `credit` payment, and until a card payment succeeds.
    movement_id: Mapped[UUID | None] = mapped_column(ForeignKey("money_movements.id"), index=True)
    currency: Mapped[str]
    method: Mapped[PaymentMethod] = mapped_column(server_default=PaymentMethod.CARD.value)
    status: Mapped[PaymentStatus]
    # The gateway's charge id, or the check number or transfer reference that staff entered.
    provider_payment_id: Mapped[str | None]
    failure_reason: Mapped[str | None]
    created_at: Mapped[datetime]
    settled_at: Mapped[datetime | None] = mapped_column(index=True)
    # Set on a payment that failed because the gateway had no such charge. It stays set after it passes.
    recheck_until: Mapped[datetime | None]
    recorded_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    reversed_at: Mapped[datetime | None]
    reversed_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))

    @property
    def is_provisionally_failed(self) -> bool:
        return self.recheck_until is not None

    @property
    def failure_kind(self) -> FailureKind | None:
        if self.status != PaymentStatus.FAILED:
            return None
        return FailureKind.PROVIDER_UNAVAILABLE if self.is_provisionally_failed else FailureKind.DECLINED


# A literal, because a prepared statement cannot match a bound parameter to a partial index.
IS_PENDING = Payment.status == literal_column("'pending'")
