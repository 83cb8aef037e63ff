from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, Index, case, literal_column
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, relationship

from portico.core.money import ZERO
from portico.models.base import Audited, AuditKind, build_trigram_index
from portico.models.billing_document import BillingDocument
from portico.models.invoice_line import InvoiceLine


class InvoiceStatus(StrEnum):
    UNPAID = "unpaid"
    PAID = "paid"
    OVERDUE = "overdue"
    VOID = "void"


class Invoice(Audited, BillingDocument):
    __tablename__ = "invoices"
    __table_args__ = (
        CheckConstraint("total >= 0 AND total = subtotal + tax", name="valid_total"),
        CheckConstraint("paid_amount BETWEEN 0 AND total", name="valid_paid_amount"),
        Index(None, "company_id", "sequence"),
        # Without it, a search by name scans every invoice.
        Index(None, "member_id", "sequence"),
        Index(None, "status", "sequence"),
        Index(None, "issued_at", "sequence"),
        build_trigram_index("invoices", "search_text"),
    )
    audit_kind = AuditKind.MONEY
    audit_fields = ("number", "total", "status", "void_reason")

    period_start: Mapped[date]
    period_end: Mapped[date]
    due_date: Mapped[date]
    paid_amount: Mapped[Decimal]
    status: Mapped[InvoiceStatus]
    voided_at: Mapped[datetime | None]
    void_reason: Mapped[str | None]
    # The last reminder, scheduled or from staff, and the last time that staff resent the invoice.
    reminded_on: Mapped[date | None]
    resent_on: Mapped[date | None]
    # The billing run or import that issued it, as in `record_id` of their audit event.
    batch_id: Mapped[UUID | None]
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

    def add_paid_amount(self, amount: Decimal) -> None:
        """Mark an open invoice paid once nothing is due."""
        self.paid_amount += amount
        if self.is_open and self.balance == 0:
            self.status = InvoiceStatus.PAID

    def subtract_paid_amount(self, amount: Decimal, today: date) -> None:
        self.paid_amount -= amount
        if self.status == InvoiceStatus.PAID and self.paid_amount < self.total:
            self.status = InvoiceStatus.OVERDUE if today > self.due_date else InvoiceStatus.UNPAID


# Literals, because a prepared statement cannot match a bound parameter to a partial index.
IS_OPEN = Invoice.status.in_([literal_column("'unpaid'"), literal_column("'overdue'")])
IS_OVERDUE = Invoice.status == literal_column("'overdue'")

Index("ix_invoices_open", Invoice.company_id, postgresql_where=IS_OPEN)
