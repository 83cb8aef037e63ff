from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, false, literal_column, true
from sqlalchemy.orm import Mapped, mapped_column

from portico.models.base import Audited, AuditKind, Record, Versioned, build_trigram_index

UNIQUE_EMAIL_CONSTRAINT = "uq_members_email"


class Role(StrEnum):
    MEMBER = "member"
    STAFF = "staff"


class Permission(StrEnum):
    """What a staff account may do beyond reception's work. An account with `admin` also has `billing`."""

    BILLING = "billing"
    ADMIN = "admin"


class Member(Audited, Versioned, Record):
    __tablename__ = "members"
    __table_args__ = (
        CheckConstraint("role = 'staff' OR permissions = '{}'", name="permissions_of_staff"),
        Index(None, "sort_name", "id"),
        build_trigram_index("members", "search_text"),
        build_trigram_index("members", "directory_text"),
        build_trigram_index("members", "email"),
    )
    audit_kind = AuditKind.PEOPLE
    audit_fields = ("role", "permissions", "active", "is_billing_contact", "end_date")
    personal_audit_fields = ("name", "email", "phone")

    email: Mapped[str] = mapped_column(unique=True)
    # An import recognizes the member by these too.
    previous_emails: Mapped[list[str]] = mapped_column(server_default="{}")
    name: Mapped[str]
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
    # A copy of the company's name, so that lists and searches need no join.
    company: Mapped[str]
    is_billing_contact: Mapped[bool]
    phone: Mapped[str | None]
    # The last day. It caps the member's subscriptions without changing them.
    end_date: Mapped[date | None]
    title: Mapped[str | None]
    bio: Mapped[str | None]
    skills: Mapped[list[str]] = mapped_column(server_default="{}")
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("photos.id", ondelete="SET NULL"), index=True)
    role: Mapped[Role]
    permissions: Mapped[list[str]] = mapped_column(server_default="{}")
    listed: Mapped[bool] = mapped_column(server_default=true())
    active: Mapped[bool] = mapped_column(server_default=true())
    notifications_enabled: Mapped[bool] = mapped_column(server_default=true())
    # The plan that staff chose last. Its subscription can start in the future.
    plan_id: Mapped[UUID | None] = mapped_column(ForeignKey("plans.id"))
    # Normalized name, for alphabetical order.
    sort_name: Mapped[str]
    # Normalized name and company, which Desk searches.
    search_text: Mapped[str]
    # Normalized name, company, title and skills, which the directory searches.
    directory_text: Mapped[str]
    created_at: Mapped[datetime]
    # If so, `created_at` is the time of the import, not when the member joined the center.
    is_imported: Mapped[bool] = mapped_column(server_default=false())
    last_signed_in_at: Mapped[datetime | None]
    community_rules_accepted_at: Mapped[datetime | None]
    # A deleted account is inactive and anonymized. The row remains for its invoices and payments.
    deleted_at: Mapped[datetime | None]


# The role is a literal, because a bound parameter cannot match the partial index in a generic plan.
IS_ACTIVE_STAFF = Member.active & (Member.role == literal_column(f"'{Role.STAFF}'"))
IS_ACTIVE_ADMIN = IS_ACTIVE_STAFF & Member.permissions.contains([Permission.ADMIN])
IS_INACTIVE = ~Member.active & Member.deleted_at.is_(None)

Index("ix_members_active_staff", Member.id, postgresql_where=IS_ACTIVE_STAFF)
Index("ix_members_deactivated", Member.sort_name, Member.id, postgresql_where=IS_INACTIVE)
