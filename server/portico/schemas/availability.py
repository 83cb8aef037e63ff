import datetime
from uuid import UUID

from portico.schemas.base import ResponseSchema
from portico.schemas.fields import Instant


class Slot(ResponseSchema):
    start: Instant
    end: Instant


class BookedRange(Slot):
    # Null for another member's booking.
    own_title: str | None


class RoomAvailability(ResponseSchema):
    room_id: UUID
    booked_ranges: list[BookedRange]


class AvailabilityResponse(ResponseSchema):
    date: datetime.date
    last_bookable_date: datetime.date
    max_slot_count: int
    slots: list[Slot]
    # Only rooms that have a booking on the date.
    rooms: list[RoomAvailability]
