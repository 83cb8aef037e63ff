from portico.schemas.common.base import ResponseSchema


class DeliveryResponse(ResponseSchema):
    invoice_count: int
