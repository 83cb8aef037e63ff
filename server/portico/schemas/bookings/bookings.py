from datetime import date, time
from typing import Literal
from uuid import UUID

from portico.models.booking import BookingStatus
from portico.schemas.bookings.availability import Slot
from portico.schemas.bookings.rooms import RoomSummary
from portico.schemas.common.base import EditRequest, Page, RequestSchema, ResponseSchema, VersionedResponse
from portico.schemas.common.fields import (
    DateInput,
    Instant,
    InstantInput,
    Money,
    Month,
    OptionalShortText,
    Quantity,
    ShortText,
    ShownAmount,
)
from portico.schemas.common.member_summary import MemberSummary

BookingPeriod = Literal["upcoming", "past"]
# "following" adds the later bookings of the same weekly series.
CancellationScope = Literal["single", "following"]
# "all" adds the other rooms of an all-rooms block.
UnblockScope = Literal["single", "all"]


class BookingRangeRequest(RequestSchema):
    start: InstantInput
    end: InstantInput


class BookingPreviewRequest(BookingRangeRequest):
    """Without `roomId`, the hours multiplier is 1."""

    room_id: UUID | None = None


class RoomRangeRequest(BookingRangeRequest):
    room_id: UUID


class BookingRequest(RoomRangeRequest):
    title: OptionalShortText = None
    expected_amount: ShownAmount = None


class MoveRequest(RoomRangeRequest, EditRequest):
    expected_amount: ShownAmount = None


class DeskBookingRequest(BookingRequest):
    member_id: UUID


class SeriesRangeRequest(RoomRangeRequest):
    """`start` and `end` repeat at the same wall-clock time every week through `last_date`."""

    last_date: DateInput


class SeriesRequest(SeriesRangeRequest):
    title: OptionalShortText = None
    # The dates that the preview showed as taken. A conflict on any other date refuses the whole series.
    skipped_dates: frozenset[DateInput] = frozenset()
    expected_amount: ShownAmount = None


class RoomBlockRangeRequest(RequestSchema):
    """One continuous range. A null room means every room; a null time means opening or closing."""

    room_id: UUID | None
    start_date: DateInput
    end_date: DateInput
    start_time: time | None = None
    end_time: time | None = None


class RoomBlockRequest(RoomBlockRangeRequest):
    reason: ShortText


class MonthOverage(ResponseSchema):
    """The overage that new room hours add to a month."""

    month: Month
    overage_hours: Quantity
    overage_amount: Money


class MovePreview(MonthOverage):
    hours: Quantity


class BookingPreview(MonthOverage):
    hours: Quantity
    # The later dates, a week apart, through which the booking can repeat.
    repeat_dates: list[date]


class Occurrence(Slot):
    is_taken: bool


class SeriesPreview(ResponseSchema):
    occurrences: list[Occurrence]
    # Taken occurrences are not counted.
    months: list[MonthOverage]
    overage_amount: Money


class FollowingBookings(ResponseSchema):
    """The bookings that a cancellation with the scope "following" would cancel."""

    # One for each booking, earliest first.
    dates: list[date]
    hours: Quantity


class BookingResponse(VersionedResponse):
    id: UUID
    room_id: UUID
    member_id: UUID
    room: RoomSummary
    title: str
    start: Instant
    end: Instant
    status: BookingStatus
    hours: Quantity
    hours_multiplier: Quantity
    series_id: UUID | None


class BookingPage(Page[BookingResponse]):
    pass


class CountedBookingPage(BookingPage):
    item_count: int


class DeskBookingResponse(BookingResponse):
    member: MemberSummary


class BoardRoom(ResponseSchema):
    id: UUID
    name: str
    is_bookable: bool


class RoomBoard(Page[DeskBookingResponse]):
    """One page with all of a day's confirmed bookings and room blocks, earliest first."""

    slots: list[Slot]
    last_bookable_date: date
    # The bookable rooms, and any other that has an item.
    rooms: list[BoardRoom]


class RoomBlockPreview(ResponseSchema):
    # The earliest of the bookings and blocks for which the block would be refused.
    conflicts: list[DeskBookingResponse]
    conflict_count: int
    # In the room of each, the block would start at that booking's end.
    running_bookings: list[DeskBookingResponse]
