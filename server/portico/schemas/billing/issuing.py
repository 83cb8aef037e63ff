from datetime import date
from uuid import UUID

from pydantic import Field

from portico.schemas.billing.invoice_lines import InvoiceLineRequest, InvoiceLineResponse
from portico.schemas.common.base import RequestSchema, ResponseSchema
from portico.schemas.common.company_summary import CompanySummary
from portico.schemas.common.fields import DateInput, Money, Month, Quantity, ShownAmount

MAX_LINE_COUNT = 500


class InvoiceContentRequest(RequestSchema):
    member_id: UUID | None = Field(default=None, description="Names the member's company.")
    company_id: UUID | None = Field(default=None, description="Used if there is no memberId.")
    lines: list[InvoiceLineRequest] = Field(max_length=MAX_LINE_COUNT)
    include_plan_fee: bool = Field(
        default=False, description="Adds the fees that a run for the month of periodStart takes."
    )


class InvoicePreviewRequest(InvoiceContentRequest):
    period_start: DateInput | None = None


class InvoiceRequest(InvoiceContentRequest):
    period_start: DateInput
    period_end: DateInput
    expected_total: ShownAmount = None


class InvoiceCharges(ResponseSchema):
    """Negative totals would be issued as a credit note."""

    lines: list[InvoiceLineResponse]
    currency: str
    tax_percent: Quantity
    subtotal: Money
    tax: Money
    total: Money


class InvoicePreview(InvoiceCharges):
    due_date: date
    # The first of the fee lines that `includePlanFee` adds, and their sum before tax.
    missing_plan_fee: InvoiceLineResponse | None
    missing_fee_amount: Money
    # False with a negative total if the typed lines are negative too, which is refused.
    is_credit_note: bool


class NextInvoice(InvoiceCharges):
    # The month whose fees it takes.
    month: Month


class CompanyEffect(ResponseSchema):
    company: CompanySummary
    # The charges and credits that the change causes, before tax, through the first whole month after it.
    lines: list[InvoiceLineResponse]
    # Of the next invoice, with tax.
    total_before: Money
    total_after: Money


class ChangePreview(ResponseSchema):
    """What a change would do to the charges of each company. Empty if it does nothing to them."""

    currency: str
    effects: list[CompanyEffect]
