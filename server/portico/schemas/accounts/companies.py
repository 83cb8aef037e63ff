from datetime import date
from typing import Literal

from pydantic import MISSING

from portico.models.company import TodoReason
from portico.schemas.accounts.members import DeskMemberSummary
from portico.schemas.billing.credit_notes import CreditNoteSummary
from portico.schemas.billing.issuing import NextInvoice
from portico.schemas.common.base import EditRequest, Page, ResponseSchema, VersionedResponse
from portico.schemas.common.company_summary import CompanySummary
from portico.schemas.common.fields import (
    BillingOnly,
    DateInput,
    EmailAddress,
    Instant,
    Money,
    OptionalLongText,
    OptionalShortText,
    ShortText,
)
from portico.schemas.usage.charges import ListedPendingItem, SubscriptionResponse
from portico.schemas.usage.usage import UsageResponse

# A company is active while it has an active member, and leaving if it also has an end date.
CompanyGroup = Literal["active", "overdue", "leaving", "former", "all"]


class CompanyUpdate(EditRequest):
    """An omitted field keeps its value."""

    name: ShortText | MISSING = MISSING
    billing_address: OptionalLongText | MISSING = MISSING
    tax_id: OptionalShortText | MISSING = MISSING
    purchase_order: OptionalShortText | MISSING = MISSING
    billing_email: EmailAddress | MISSING | None = MISSING
    office_number: OptionalShortText | MISSING = MISSING
    greeting: OptionalShortText | MISSING = MISSING
    note: OptionalLongText | MISSING = MISSING
    end_date: DateInput | MISSING | None = MISSING


class CompanyRow(CompanySummary):
    office_number: str | None
    # The first day that any of its subscriptions covers.
    start_date: date | None
    end_date: date | None
    # Its active members.
    member_count: int
    # The name and plan of its first active member, billing contacts first.
    contact_name: str | None
    contact_plan_name: str | None
    balance: BillingOnly[Money]
    overdue_amount: BillingOnly[Money]
    # The earliest among its open invoices.
    next_due_date: BillingOnly[date]


class CompanyPage(Page[CompanyRow]):
    # These count the matches of `query`, whatever `group` is.
    company_count: int
    overdue_count: BillingOnly[int]
    leaving_count: int


class CompanyMember(DeskMemberSummary):
    email: str
    phone: str | None
    is_billing_contact: bool
    end_date: date | None


class CompanyResponse(CompanyRow, VersionedResponse):
    billing_address: str | None
    tax_id: str | None
    purchase_order: str | None
    billing_email: str | None
    greeting: str | None
    note: str | None
    created_at: Instant
    credit: BillingOnly[Money]
    deposit: BillingOnly[Money]
    members: list[CompanyMember]
    subscriptions: BillingOnly[list[SubscriptionResponse]]
    # Those that are not invoiced.
    pending_items: list[ListedPendingItem]
    credit_notes: BillingOnly[list[CreditNoteSummary]]
    next_invoice: BillingOnly[NextInvoice]
    usage: UsageResponse


class TodoCause(ResponseSchema):
    reason: TodoReason
    # Null if it concerns the whole company.
    member_name: str | None


class CompanyTodoResponse(CompanySummary):
    causes: list[TodoCause]
    balance: Money
    credit: Money
    deposit: Money


class CompanyTodoPage(Page[CompanyTodoResponse]):
    pass
