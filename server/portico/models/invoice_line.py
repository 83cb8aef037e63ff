from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from portico.models.base import Record
from portico.models.plan import ServiceCode


class InvoiceLine(Record):
    """A plan fee line has a `month`; an overage or credit line has a `month` and a `service_code`."""

    __tablename__ = "invoice_lines"
    __table_args__ = (
        UniqueConstraint("invoice_id", "line_index"),
        Index(
            "ix_invoice_lines_plan_fees",
            "member_id",
            "month",
            postgresql_where=text("month IS NOT NULL AND service_code IS NULL"),
        ),
        Index(
            "ix_invoice_lines_overage",
            "member_id",
            "month",
            postgresql_where=text("service_code IS NOT NULL"),
        ),
    )

    invoice_id: Mapped[UUID] = mapped_column(ForeignKey("invoices.id"))
    line_index: Mapped[int]
    description: Mapped[str]
    quantity: Mapped[Decimal]
    unit_price: Mapped[Decimal]
    amount: Mapped[Decimal]
    month: Mapped[date | None]
    service_code: Mapped[ServiceCode | None]
    # The invoice's member, copied to lines with a `month` so that an index finds what a member was billed.
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))


IS_PLAN_FEE = InvoiceLine.month.is_not(None) & InvoiceLine.service_code.is_(None)
IS_OVERAGE = InvoiceLine.service_code.is_not(None)
