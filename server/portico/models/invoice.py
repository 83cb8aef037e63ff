from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from portico.core.money import ZERO
from portico.models.base import Record


class InvoiceStatus(StrEnum):
    UNPAID = "unpaid"
    PAID = "paid"
    OVERDUE = "overdue"
    VOID = "void"


class Invoice(Record):
    """The currency, tax percent, issuer and bill-to are copies made at issue."""

    __tablename__ = "invoices"
    __table_args__ = (
        CheckConstraint("total >= 0 AND total = subtotal + tax", name="valid_total"),
        CheckConstraint("paid_amount >= 0", name="valid_paid_amount"),
        Index(None, "member_id", "sequence"),
        Index(None, "status", "sequence"),
    )

    sequence: Mapped[int] = mapped_column(unique=True)
    number: Mapped[str]
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    period_start: Mapped[date]
    period_end: Mapped[date]
    issued_at: Mapped[date]
    due_date: Mapped[date]
    currency: Mapped[str]
    tax_percent: Mapped[Decimal] = mapped_column(Numeric(6, 3))
    subtotal: Mapped[Decimal]
    tax: Mapped[Decimal]
    total: Mapped[Decimal]
    paid_amount: Mapped[Decimal]
    status: Mapped[InvoiceStatus]
    issuer_name: Mapped[str]
    issuer_address: Mapped[str | None]
    issuer_tax_id: Mapped[str | None]
    issuer_email: Mapped[str | None]
    issuer_phone: Mapped[str | None]
    bill_to_name: Mapped[str]
    bill_to_company: Mapped[str]

    @property
    def is_open(self) -> bool:
        return self.status in (InvoiceStatus.UNPAID, InvoiceStatus.OVERDUE)

    @property
    def balance(self) -> Decimal:
        return self.total - self.paid_amount if self.is_open else ZERO


IS_OPEN = (Invoice.status == InvoiceStatus.UNPAID) | (Invoice.status == InvoiceStatus.OVERDUE)
