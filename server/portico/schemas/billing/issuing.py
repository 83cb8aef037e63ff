from datetime import date
from uuid import UUID

from pydantic import Field

from portico.schemas.billing.invoice_lines import InvoiceLineRequest, InvoiceLineResponse
from portico.schemas.common.base import RequestSchema, ResponseSchema
from portico.schemas.common.fields import DateInput, Money, Quantity, ShownAmount

MAX_LINE_COUNT = 500


class InvoiceContentRequest(RequestSchema):
    lines: list[InvoiceLineRequest] = Field(max_length=MAX_LINE_COUNT)
    include_plan_fee: bool = Field(
        default=False, description="Adds the plan fee of the month of periodStart."
    )


class InvoicePreviewRequest(InvoiceContentRequest):
    member_id: UUID | None = None
    period_start: DateInput | None = None


class InvoiceRequest(InvoiceContentRequest):
    member_id: UUID
    period_start: DateInput
    period_end: DateInput
    expected_total: ShownAmount = None


class InvoiceCharges(ResponseSchema):
    lines: list[InvoiceLineResponse]
    currency: str
    tax_percent: Quantity
    subtotal: Money
    tax: Money
    total: Money


class InvoicePreview(InvoiceCharges):
    due_date: date
    # The plan fee of the month of `period_start`, unless it is already invoiced.
    missing_plan_fee: InvoiceLineResponse | None
