from uuid import UUID

from portico.schemas.base import Page, RequestSchema, ResponseSchema
from portico.schemas.fields import Instant, Name, OptionalName, Text


class PhoneMessageRequest(RequestSchema):
    member_id: UUID
    caller_name: Name
    caller_number: OptionalName = None
    text: Text


class PhoneMessageResponse(ResponseSchema):
    id: UUID
    member_id: UUID
    caller_name: str
    caller_number: str | None
    text: str
    received_at: Instant
    read: bool


class PhoneMessagePage(Page[PhoneMessageResponse]):
    pass
