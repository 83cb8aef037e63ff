from uuid import UUID

from portico.models.invoice_line import LineKind
from portico.models.plan import ServiceCode
from portico.schemas.common.base import RequestSchema, ResponseSchema
from portico.schemas.common.fields import Money, MoneyInput, Month, Quantity, QuantityInput, ShortText


class InvoiceLineRequest(RequestSchema):
    description: ShortText
    quantity: QuantityInput
    unit_price: MoneyInput


class InvoiceLineResponse(ResponseSchema):
    # Null in a preview.
    id: UUID | None = None
    kind: LineKind
    description: str
    # Whose plan a fee is, and its month or days.
    detail: str | None
    quantity: Quantity
    unit_price: Money
    amount: Money
    # The month that a plan fee, overage or credit line is for.
    month: Month | None
    # The service that an overage or credit line is for.
    service_code: ServiceCode | None
