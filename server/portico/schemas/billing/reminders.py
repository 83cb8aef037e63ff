from portico.schemas.common.base import ResponseSchema


class DeliveryResponse(ResponseSchema):
    """Each recipient gets one e-mail for each invoice."""

    invoice_count: int
    recipient_count: int
