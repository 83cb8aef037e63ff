from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column

from portico.models.base import Record
from portico.models.plan import ServiceCode


class LineKind(StrEnum):
    FEE = "fee"
    OVERAGE = "overage"
    PENDING_ITEM = "pending_item"
    TYPED = "typed"
    OPENING_BALANCE = "opening_balance"
    # The line of a staff credit note.
    STAFF_CREDIT = "staff_credit"


class InvoiceLine(Record):
    """A line of an invoice or of a credit note."""

    __tablename__ = "invoice_lines"
    __table_args__ = (
        CheckConstraint("num_nonnulls(invoice_id, credit_note_id) = 1", name="one_document"),
        UniqueConstraint("invoice_id", "line_index"),
        # Holds every column that pricing reads, since a company's lines lie on one page each.
        Index(
            None,
            "company_id",
            "month",
            postgresql_include=["kind", "source_id", "service_code", "amount", "quantity", "invoice_id"],
        ),
        Index(None, "kind", postgresql_where=text("kind = 'opening_balance'")),
    )

    invoice_id: Mapped[UUID | None] = mapped_column(ForeignKey("invoices.id"))
    credit_note_id: Mapped[UUID | None] = mapped_column(ForeignKey("credit_notes.id"), index=True)
    # The document's company, so that one index finds what a company was billed.
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    line_index: Mapped[int]
    kind: Mapped[LineKind]
    # The subscription of a fee, or the pending item.
    source_id: Mapped[UUID | None]
    # Of a fee or of overage.
    month: Mapped[date | None]
    # Of overage.
    service_code: Mapped[ServiceCode | None]
    # Of a staff credit.
    credited_line_id: Mapped[UUID | None]
    description: Mapped[str]
    # Whose plan a fee is, and the days of a prorated one.
    detail: Mapped[str | None]
    quantity: Mapped[Decimal]
    unit_price: Mapped[Decimal]
    amount: Mapped[Decimal]


# A literal, because a prepared statement cannot match a bound parameter to a partial index.
IS_OPENING_BALANCE = InvoiceLine.kind == literal_column("'opening_balance'")
