from datetime import date
from uuid import UUID

from pydantic import Field, computed_field

from portico.schemas.billing.invoice_lines import InvoiceLineResponse
from portico.schemas.billing.payments import PaymentAmount
from portico.schemas.common.base import RequestSchema, ResponseSchema
from portico.schemas.common.fields import Money, Quantity, ShortText


class CreditAmountRequest(RequestSchema):
    subtotal: PaymentAmount
    line_id: UUID | None = Field(default=None, description="Offsets a later credit of that line's charge.")


class CreditNoteRequest(CreditAmountRequest):
    reason: ShortText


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


class CreditNoteHeader(CreditNoteSummary):
    company_id: UUID
    bill_to_company: str
    tax_percent: Quantity
    subtotal: Money
    tax: Money
    # Null unless staff issued it against an invoice.
    invoice_id: UUID | None
    reason: str | None


class CreditNoteResponse(CreditNoteHeader):
    invoice_number: str | None
    # A credited amount is positive, so the lines add up to the subtotal.
    lines: list[InvoiceLineResponse]

    @computed_field
    def pdf_url(self) -> str:
        return f"/credit-notes/{self.id}/pdf"
