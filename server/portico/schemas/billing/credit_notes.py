from datetime import date
from uuid import UUID

from pydantic import Field, computed_field

from portico.schemas.billing.invoice_lines import InvoiceLineResponse
from portico.schemas.billing.payments import PaymentAmount, RefuseDuplicate
from portico.schemas.common.base import RequestSchema, ResponseSchema
from portico.schemas.common.fields import Money, Quantity, ShortText


class CreditAmountRequest(RequestSchema):
    subtotal: PaymentAmount
    line_id: UUID | None = Field(default=None, description="Offsets a later credit of that line's charge.")


class CreditNoteRequest(CreditAmountRequest):
    reason: ShortText
    refuse_duplicate: RefuseDuplicate = False


class CreditableLine(ResponseSchema):
    id: UUID
    description: str
    detail: str | None
    max_subtotal: Money


class CreditLimits(ResponseSchema):
    """What is left to credit of an invoice, before tax."""

    max_subtotal: Money
    # Without those of which nothing is left.
    lines: list[CreditableLine]


class CreditNotePreview(ResponseSchema):
    currency: str
    subtotal: Money
    tax: Money
    total: Money
    # What stays due on the invoice, and the part of `total` that it does not take.
    remaining_balance: Money
    credit_amount: Money


class CreditNoteSummary(ResponseSchema):
    id: UUID
    number: str
    issued_at: date
    currency: str
    total: Money
    # Null unless staff issued it against an invoice.
    invoice_id: UUID | None
    reason: str | None


class CreditNoteHeader(CreditNoteSummary):
    company_id: UUID
    bill_to_company: str
    tax_percent: Quantity
    subtotal: Money
    tax: Money


class CreditNoteResponse(CreditNoteHeader):
    invoice_number: str | None
    # A credited amount is positive, so the lines add up to the subtotal.
    lines: list[InvoiceLineResponse]

    @computed_field
    def pdf_url(self) -> str:
        return f"/credit-notes/{self.id}/pdf"
