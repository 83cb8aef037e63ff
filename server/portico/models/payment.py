from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, exists, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column

from portico.core.money import ZERO
from portico.models.base import Audited, AuditKind, Record
from portico.models.invoice import Invoice

ONE_PENDING_CONSTRAINT = "uq_payments_one_pending"


class PaymentStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class FailureKind(StrEnum):
    DECLINED = "declined"
    PROVIDER_UNAVAILABLE = "provider_unavailable"
    # The member cancelled the action step, or let it time out.
    CANCELLED = "cancelled"
    EXPIRED = "expired"
    # Staff found no charge in the provider's dashboard.
    NOT_CHARGED = "not_charged"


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
        Index(None, "contradicted_at", postgresql_where=text("contradicted_at IS NOT NULL")),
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
    # Set only while a pending payment waits for `started_by`, the one member who may see it.
    action_url: Mapped[str | None]
    started_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    # When `started_by` last had the charge looked up, and last asked to cancel it.
    refreshed_at: Mapped[datetime | None]
    cancel_requested_at: Mapped[datetime | None]
    failure_kind: Mapped[FailureKind | None]
    failure_reason: Mapped[str | None]
    created_at: Mapped[datetime]
    settled_at: Mapped[datetime | None] = mapped_column(index=True)
    # Set while the status is not the gateway's own result. It stays set after it passes.
    recheck_until: Mapped[datetime | None]
    # When the gateway reported the failure of a payment that staff had recorded as charged.
    contradicted_at: Mapped[datetime | None]
    recorded_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    reversed_at: Mapped[datetime | None]
    reversed_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))

    @property
    def is_provisional(self) -> bool:
        return self.recheck_until is not None

    def get_action_url(self, member_id: UUID) -> str | None:
        return self.action_url if self.started_by == member_id else None


# A literal, because a prepared statement cannot match a bound parameter to a partial index.
IS_PENDING = Payment.status == literal_column("'pending'")
# For a statement that selects from invoices.
HAS_PENDING_PAYMENT = exists().where(Payment.invoice_id == Invoice.id, IS_PENDING)
