from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, Index, Numeric, case, literal_column, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from portico.core.money import ZERO
from portico.models.base import Record, build_trigram_index
from portico.models.invoice_line import InvoiceLine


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
        Index(None, "issued_at", "sequence"),
        Index(
            "ix_invoices_overpaid",
            "sequence",
            postgresql_where=text("paid_amount > total OR (status = 'void' AND paid_amount > 0)"),
        ),
        build_trigram_index("invoices", "search_text"),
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
    voided_at: Mapped[datetime | None]
    void_reason: Mapped[str | None]
    # Normalized bill-to name and company.
    search_text: Mapped[str]
    # Loaded only on a newly issued invoice.
    lines: Mapped[list[InvoiceLine]] = relationship(lazy="raise")

    @property
    def is_open(self) -> bool:
        return self.status in (InvoiceStatus.UNPAID, InvoiceStatus.OVERDUE)

    @hybrid_property
    def balance(self) -> Decimal:
        return self.total - self.paid_amount if self.is_open else ZERO

    @balance.inplace.expression
    @classmethod
    def _select_balance(cls) -> ColumnElement[Decimal]:
        return case((IS_OPEN, cls.total - cls.paid_amount), else_=ZERO)

    @property
    def overpaid_amount(self) -> Decimal:
        payable_amount = ZERO if self.status == InvoiceStatus.VOID else self.total
        return max(self.paid_amount - payable_amount, ZERO)


IS_OPEN = (Invoice.status == InvoiceStatus.UNPAID) | (Invoice.status == InvoiceStatus.OVERDUE)
# Literals, because a prepared statement cannot match a bound parameter to a partial index.
IS_OVERPAID = (Invoice.paid_amount > Invoice.total) | (
    (Invoice.status == literal_column("'void'")) & (Invoice.paid_amount > literal_column("0"))
)
IS_OVERDUE = Invoice.status == literal_column("'overdue'")
