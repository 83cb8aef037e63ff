import datetime
from uuid import UUID

from portico.schemas.common.base import ResponseSchema
from portico.schemas.common.fields import Instant


class Slot(ResponseSchema):
    start: Instant
    end: Instant


class BookedRange(Slot):
    # Both are null for a block and for another member's booking.
    own_booking_id: UUID | None
    own_title: str | None
    # Null for a booking. A block can start or end on another date.
    block_reason: str | None


class RoomAvailability(ResponseSchema):
    room_id: UUID
    booked_ranges: list[BookedRange]


class AvailabilityResponse(ResponseSchema):
    date: datetime.date
    last_bookable_date: datetime.date
    max_slot_count: int
    slots: list[Slot]
    # Only rooms that have a booking or a block on the date.
    rooms: list[RoomAvailability]
