from datetime import date
from enum import StrEnum
from uuid import UUID

from portico.schemas.common.base import RequestSchema, ResponseSchema
from portico.schemas.common.company_summary import CompanySummary
from portico.schemas.common.fields import (
    DateInput,
    Instant,
    Money,
    Month,
    MonthInput,
    Quantity,
    ShortText,
    ShownAmount,
)


class ReviewReason(StrEnum):
    FIRST_INVOICE = "first_invoice"
    CHANGED_PLAN = "changed_plan"
    CHANGED_PRICE = "changed_price"
    PREVIOUS_MONTH_UNBILLED = "previous_month_unbilled"
    INACTIVE_MEMBER = "inactive_member"
    OVERAGE = "overage"
    CREDIT = "credit"
    PENDING_ITEM = "pending_item"
    NO_RECIPIENT = "no_recipient"


class SuggestionReason(StrEnum):
    REPEATED_LINE = "repeated_line"
    MISSING_POSTAGE = "missing_postage"
    USAGE_WITHOUT_PLAN = "usage_without_plan"


class DismissalRequest(RequestSchema):
    key: ShortText


class BillingRunRequest(RequestSchema):
    month: MonthInput
    excluded_company_ids: frozenset[UUID] = frozenset()
    due_date: DateInput | None = None
    expected_total: ShownAmount = None


class BillingPreviewItem(ResponseSchema):
    company: CompanySummary
    reasons: list[ReviewReason]
    # The first day of the company's subscriptions, if it is after the first day of the month before.
    start_date: date | None
    # Their last day, if it is before the last day of the month.
    end_date: date | None
    overage_amount: Money
    credit_amount: Money
    # With tax; negative for a credit note.
    total: Money
    # `total` minus that of the company's invoices for the month before.
    difference: Money


class Suggestion(ResponseSchema):
    """A charge that is possibly missing from a run."""

    key: str
    company: CompanySummary
    reason: SuggestionReason
    description: str
    quantity: Quantity
    # Known only for a repeated line.
    unit_price: Money | None


class BillingPreview(ResponseSchema):
    """Excluded companies stay in the lists, and are left out of the counts and totals."""

    month: Month
    due_date: date
    invoice_count: int
    credit_note_count: int
    # Invoices minus credit notes.
    total: Money
    # `total` and what is already invoiced for the month, minus the invoices for the month before.
    difference: Money
    exceptions: list[BillingPreviewItem]
    unchanged: list[BillingPreviewItem]
    unchanged_total: Money
    suggestions: list[Suggestion]
    running_run_id: UUID | None


class BillingRunResponse(ResponseSchema):
    id: UUID
    month: Month
    member_count: int
    processed_member_count: int
    invoice_count: int
    credit_note_count: int
    total: Money
    finished_at: Instant | None
