from datetime import date
from uuid import UUID

from pydantic import computed_field

from portico.schemas.billing.invoice_lines import InvoiceLineResponse
from portico.schemas.common.base import ResponseSchema
from portico.schemas.common.fields import Money, Quantity


class CreditNoteSummary(ResponseSchema):
    id: UUID
    number: str
    issued_at: date
    currency: str
    total: Money


class CreditNoteResponse(CreditNoteSummary):
    company_id: UUID
    bill_to_company: str
    tax_percent: Quantity
    subtotal: Money
    tax: Money
    # A credited amount is positive, so the lines add up to the subtotal.
    lines: list[InvoiceLineResponse]

    @computed_field
    def pdf_url(self) -> str:
        return f"/credit-notes/{self.id}/pdf"
