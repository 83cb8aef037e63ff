from portico.schemas.base import ResponseSchema
from portico.schemas.fields import Quantity


class CenterDetails(ResponseSchema):
    name: str
    legal_address: str | None
    tax_id: str | None
    contact_email: str | None
    contact_phone: str | None
    time_zone: str
    currency: str
    tax_percent: Quantity
    payment_terms_days: int
    transfer_instructions: str | None


class CenterResponse(CenterDetails):
    # The current offset. The app derives the center's date from it, without a time-zone database.
    utc_offset_minutes: int
    accepts_cards: bool
