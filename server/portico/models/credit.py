from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from portico.models.base import Audited, AuditKind, Record
from portico.models.billing_document import BillingDocument
from portico.models.invoice_line import InvoiceLine
from portico.models.payment import Payment


class CreditNote(Audited, BillingDocument):
    """Its totals are positive. Its lines keep the signs that they would have on an invoice."""

    __tablename__ = "credit_notes"
    __table_args__ = (
        CheckConstraint("total > 0 AND total = subtotal + tax", name="valid_total"),
        Index(None, "company_id", "sequence"),
        Index(None, "issued_at"),
    )
    audit_kind = AuditKind.MONEY
    audit_fields = ("number", "total", "reason")

    # Set if staff issued it against an invoice, and null if the pricing formula did.
    invoice_id: Mapped[UUID | None] = mapped_column(ForeignKey("invoices.id"), index=True)
    reason: Mapped[str | None]

    # Loaded only on a newly issued credit note.
    lines: Mapped[list[InvoiceLine]] = relationship(lazy="raise")


class CreditEntry(Record):
    """A company's credit is the sum of its entries, and is never negative."""

    __tablename__ = "credit_entries"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
    amount: Mapped[Decimal]
    # What added or took the credit. `payment_id` is a `credit` payment.
    credit_note_id: Mapped[UUID | None] = mapped_column(ForeignKey("credit_notes.id"))
    movement_id: Mapped[UUID | None] = mapped_column(ForeignKey("money_movements.id"))
    payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id"))
    created_at: Mapped[datetime]

    # Never loaded. It orders the two inserts.
    payment: Mapped[Payment | None] = relationship(lazy="raise")
