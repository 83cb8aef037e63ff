from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from portico.models.base import Record


class BillingDocument(Record):
    """An invoice or a credit note. The currency, tax percent, issuer and bill-to are copies made at issue."""

    __abstract__ = True

    sequence: Mapped[int] = mapped_column(unique=True)
    number: Mapped[str]
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    # The contact to whom it was addressed. Access never follows this.
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    issued_at: Mapped[date]
    currency: Mapped[str]
    tax_percent: Mapped[Decimal] = mapped_column(Numeric(6, 3))
    subtotal: Mapped[Decimal]
    tax: Mapped[Decimal]
    total: Mapped[Decimal]
    issuer_name: Mapped[str]
    issuer_address: Mapped[str | None]
    issuer_tax_id: Mapped[str | None]
    issuer_email: Mapped[str | None]
    issuer_phone: Mapped[str | None]
    bill_to_name: Mapped[str]
    bill_to_company: Mapped[str]
    bill_to_address: Mapped[str | None]
    bill_to_tax_id: Mapped[str | None]
    purchase_order: Mapped[str | None]
