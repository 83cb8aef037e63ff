from datetime import date
from uuid import UUID

from pydantic import Field

from portico.schemas.base import RequestSchema, ResponseSchema
from portico.schemas.fields import DateInput, Money, Quantity
from portico.schemas.invoice_lines import InvoiceLineRequest, InvoiceLineResponse

MAX_LINE_COUNT = 500


class InvoicePreviewRequest(RequestSchema):
    lines: list[InvoiceLineRequest] = Field(max_length=MAX_LINE_COUNT)


class InvoiceRequest(RequestSchema):
    member_id: UUID
    period_start: DateInput
    period_end: DateInput
    lines: list[InvoiceLineRequest] = Field(min_length=1, max_length=MAX_LINE_COUNT)


class InvoicePreview(ResponseSchema):
    lines: list[InvoiceLineResponse]
    currency: str
    tax_percent: Quantity
    subtotal: Money
    tax: Money
    total: Money
    due_date: date
