from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import CheckConstraint, ForeignKey, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from portico.models.base import Audited, AuditKind, Base, Versioned

CENTER_ID = 1
DEFAULT_PAYMENT_TERMS_DAYS = 14


class Weekday(StrEnum):
    """In the order of `date.weekday`."""

    MONDAY = auto()
    TUESDAY = auto()
    WEDNESDAY = auto()
    THURSDAY = auto()
    FRIDAY = auto()
    SATURDAY = auto()
    SUNDAY = auto()


class Center(Audited, Versioned, Base):
    __tablename__ = "center"
    __table_args__ = (CheckConstraint(f"id = {CENTER_ID}", name="single_row"),)
    audit_kind = AuditKind.SETTINGS
    audit_fields = (
        "name",
        "legal_address",
        "tax_id",
        "contact_email",
        "contact_phone",
        "privacy_url",
        "time_zone",
        "closed_weekdays",
        "currency",
        "tax_percent",
        "payment_terms_days",
        "transfer_instructions",
    )

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False, default=CENTER_ID)
    name: Mapped[str]
    legal_address: Mapped[str | None]
    tax_id: Mapped[str | None]
    contact_email: Mapped[str | None]
    contact_phone: Mapped[str | None]
    # Replaces the built-in privacy page.
    privacy_url: Mapped[str | None]
    # The logo.
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("photos.id", ondelete="SET NULL"))
    time_zone: Mapped[str]
    # Values of Weekday.
    closed_weekdays: Mapped[list[str]] = mapped_column(default=list, server_default="{}")
    currency: Mapped[str]
    tax_percent: Mapped[Decimal] = mapped_column(Numeric(6, 3))
    payment_terms_days: Mapped[int] = mapped_column(default=DEFAULT_PAYMENT_TERMS_DAYS)
    transfer_instructions: Mapped[str | None]
    last_invoice_sequence: Mapped[int] = mapped_column(default=0)
    last_credit_note_sequence: Mapped[int] = mapped_column(default=0, server_default="0")
    # The month of the first billing run, and the latest month of any.
    first_run_month: Mapped[date | None]
    last_run_month: Mapped[date | None]

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

    @property
    def contact_details(self) -> list[str]:
        return [detail for detail in (self.contact_email, self.contact_phone) if detail]

    @property
    def has_invoices(self) -> bool:
        return self.last_invoice_sequence > 0

    def is_closed_on(self, day: date) -> bool:
        return list(Weekday)[day.weekday()] in self.closed_weekdays

    def get_date(self, instant: datetime) -> date:
        return instant.astimezone(self.zone).date()

    def get_month(self, instant: datetime) -> date:
        return self.get_date(instant).replace(day=1)
