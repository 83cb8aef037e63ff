from typing import Literal
from uuid import UUID

from portico.models.booking import BookingStatus
from portico.schemas.base import Page, RequestSchema, ResponseSchema
from portico.schemas.fields import Instant, InstantInput, Money, Month, OptionalName, Quantity
from portico.schemas.rooms import RoomSummary

BookingPeriod = Literal["upcoming", "past"]


class BookingRangeRequest(RequestSchema):
    start: InstantInput
    end: InstantInput


class BookingRequest(BookingRangeRequest):
    room_id: UUID
    title: OptionalName = None


class BookingPreview(ResponseSchema):
    """The effect of a booking on the allowance of the month in which it starts."""

    hours: Quantity
    month: Month
    overage_hours: Quantity
    overage_amount: Money


class BookingResponse(ResponseSchema):
    id: UUID
    room_id: UUID
    member_id: UUID
    room: RoomSummary
    title: str
    start: Instant
    end: Instant
    status: BookingStatus
    hours: Quantity


class BookingPage(Page[BookingResponse]):
    pass
