from portico.schemas.base import RequestSchema, ResponseSchema
from portico.schemas.fields import Money, MoneyInput, Name, Quantity, QuantityInput


class InvoiceLineRequest(RequestSchema):
    description: Name
    quantity: QuantityInput
    unit_price: MoneyInput


class InvoiceLineResponse(ResponseSchema):
    description: str
    quantity: Quantity
    unit_price: Money
    amount: Money
