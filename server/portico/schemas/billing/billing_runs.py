from datetime import date
from enum import StrEnum
from uuid import UUID

from portico.schemas.common.base import RequestSchema, ResponseSchema
from portico.schemas.common.fields import Instant, Money, Month, MonthInput, ShownAmount
from portico.schemas.common.member_summary import MemberSummary


class ReviewReason(StrEnum):
    FIRST_INVOICE = "first_invoice"
    CHANGED_PLAN = "changed_plan"
    CHANGED_PRICE = "changed_price"
    PREVIOUS_MONTH_UNBILLED = "previous_month_unbilled"
    INACTIVE_MEMBER = "inactive_member"
    OVERAGE = "overage"
    CREDIT = "credit"
    USAGE_WITHOUT_PLAN = "usage_without_plan"


class BillingRunRequest(RequestSchema):
    month: MonthInput
    excluded_member_ids: frozenset[UUID] = frozenset()
    expected_total: ShownAmount = None


class BillingPreviewItem(ResponseSchema):
    member: MemberSummary
    reasons: list[ReviewReason]
    overage_amount: Money
    credit_amount: Money
    # With tax; None if there is nothing to invoice.
    total: Money | None


class BillingPreview(ResponseSchema):
    """Excluded members stay in the lists, and are left out of the counts and totals."""

    month: Month
    due_date: date
    invoice_count: int
    total: Money
    exceptions: list[BillingPreviewItem]
    unchanged: list[BillingPreviewItem]
    unchanged_total: Money
    running_run_id: UUID | None


class BillingRunResponse(ResponseSchema):
    id: UUID
    month: Month
    member_count: int
    processed_member_count: int
    invoice_count: int
    total: Money
    finished_at: Instant | None
