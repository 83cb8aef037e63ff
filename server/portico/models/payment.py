from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column

from portico.models.base import Record

ONE_PENDING_CONSTRAINT = "uq_payments_one_pending"


class PaymentStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class Payment(Record):
    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint("amount > 0", name="positive_amount"),
        Index(ONE_PENDING_CONSTRAINT, "invoice_id", unique=True, postgresql_where=text("status = 'pending'")),
    )

    invoice_id: Mapped[UUID] = mapped_column(ForeignKey("invoices.id"), index=True)
    amount: Mapped[Decimal]
    currency: Mapped[str]
    status: Mapped[PaymentStatus]
    provider_payment_id: Mapped[str | None]
    failure_reason: Mapped[str | None]
    created_at: Mapped[datetime]
    settled_at: Mapped[datetime | None]


# A literal, because a prepared statement cannot match a bound parameter to a partial index.
IS_PENDING = Payment.status == literal_column("'pending'")
