from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from portico.models.base import Audited, AuditKind, Record, Versioned


class Company(Audited, Versioned, Record):
    """Owns invoices, credit and allowances. Every member belongs to one."""

    __tablename__ = "companies"
    __table_args__ = (Index(None, "sort_name", "id"),)
    audit_kind = AuditKind.PEOPLE
    audit_fields = ("purchase_order", "office_number", "end_date")
    personal_audit_fields = ("name", "billing_address", "tax_id", "billing_email", "greeting", "note")

    name: Mapped[str]
    # Normalized name, for alphabetical order and search.
    sort_name: Mapped[str]
    billing_address: Mapped[str | None]
    tax_id: Mapped[str | None]
    purchase_order: Mapped[str | None]
    billing_email: Mapped[str | None]
    office_number: Mapped[str | None]
    greeting: Mapped[str | None]
    # Only staff see this.
    note: Mapped[str | None]
    # The last day. It caps every subscription without changing it.
    end_date: Mapped[date | None]
    # The `member_id` of an invoice while there is no billing contact. A foreign key would form a cycle.
    first_member_id: Mapped[UUID]
    created_at: Mapped[datetime]


class CompanyMove(Record):
    """A member left `company_id`, which keeps the usage that occurred before then."""

    __tablename__ = "company_moves"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    moved_at: Mapped[datetime]


class TodoReason(StrEnum):
    END_DATE_PASSED = "end_date_passed"
    PLAN_HOLDER_DELETED = "plan_holder_deleted"
    NO_BILLING_CONTACT = "no_billing_contact"


class CompanyTodo(Record):
    """Shows on Desk from `due_date` until staff mark it done, which deletes it."""

    __tablename__ = "company_todos"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
    # The member whom it concerns, or null for the whole company.
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    reason: Mapped[TodoReason]
    due_date: Mapped[date]
