from datetime import date
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import MISSING, Field, model_validator

from portico.models.mail_instruction import StandingAction
from portico.models.member import Permission, Role
from portico.schemas.accounts.profile import ProfileResponse
from portico.schemas.common.base import EditRequest, Page, RequestSchema
from portico.schemas.common.fields import (
    BillingOnly,
    DateInput,
    EmailAddress,
    EmailCode,
    Instant,
    Money,
    OptionalShortText,
    ShortText,
)
from portico.schemas.common.member_summary import MemberSummary
from portico.schemas.usage.usage import ServiceUsage

MemberGroup = Literal["active", "inactive", "staff", "all"]

LastDay = Annotated[
    date | None, Field(description="The earlier of the member's and the company's end dates.")
]


class PlanStartRequest(RequestSchema):
    company_id: UUID | None = None
    plan_id: UUID | None = None
    start_date: DateInput | None = Field(default=None, description="Defaults to the first of this month.")


class InvitationRequest(PlanStartRequest):
    email: EmailAddress
    name: ShortText
    company: OptionalShortText = Field(
        default=None, description="Without companyId, names a new company; by default after the person."
    )
    phone: OptionalShortText = None
    role: Role = Role.MEMBER
    permissions: list[Permission] | None = Field(default=None, description="Defaults to `billing` for staff.")


class MemberUpdate(EditRequest):
    """A field that is omitted or null keeps its value. A null `planId` is refused if there is a plan."""

    email: EmailAddress | None = None
    code: EmailCode | None = Field(
        default=None, description="Sent to `email` by POST /auth/code. Required to change one's own address."
    )
    name: ShortText | None = None
    company: ShortText | None = Field(default=None, description="Renames the member's company.")
    company_id: UUID | None = Field(default=None, description="Moves the member.")
    new_company: ShortText | None = Field(
        default=None, description="Moves the member to a new company of this name, as its billing contact."
    )
    is_billing_contact: bool | None = None
    plan_id: UUID | None = None
    plan_start_date: DateInput | None = None
    # Null clears these two.
    phone: OptionalShortText | MISSING = MISSING
    end_date: DateInput | MISSING | None = MISSING
    role: Role | None = None
    permissions: list[Permission] | None = None
    active: bool | None = None

    @model_validator(mode="after")
    def check_single_company_change(self) -> Self:
        if sum(map(bool, [self.company, self.company_id, self.new_company])) > 1:
            raise ValueError("expected at most one of company, companyId and newCompany")
        return self


class DeskMemberSummary(MemberSummary):
    role: Role
    permissions: list[Permission]
    active: bool


class DeskMemberRow(DeskMemberSummary):
    company_id: UUID
    office_number: str | None
    last_day: LastDay


class DeskMemberPage(Page[DeskMemberRow]):
    # Of the whole list, not of one page.
    item_count: int


class DeskMemberResponse(ProfileResponse):
    active: bool
    last_signed_in_at: Instant | None


class DeskMemberOverview(DeskMemberResponse):
    is_sign_in_locked: bool
    last_day: LastDay
    # The member's own plan. The balance, invoices and services are the company's.
    plan_name: str | None
    balance: BillingOnly[Money]
    open_invoice_count: BillingOnly[int]
    overdue_invoice_count: BillingOnly[int]
    top_services: list[ServiceUsage]
    # Bookings that have not started.
    future_booking_count: int
    next_booking_start: Instant | None
    unread_call_count: int
    waiting_mail_count: int
    standing_mail_action: StandingAction
