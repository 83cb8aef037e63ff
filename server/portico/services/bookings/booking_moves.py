"""Moves, extends and ends bookings."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ErrorCode
from portico.core.errors import ConflictError
from portico.models.booking import Booking, BookingStatus
from portico.models.plan import ServiceCode
from portico.models.room import Room
from portico.schemas.bookings.bookings import BookingResponse, MoveRequest, RoomRangeRequest
from portico.services.bookings import booked_time_limit, booking_changes, booking_queries, rooms, slots
from portico.services.common import locks, members, records
from portico.services.common.actor import Actor
from portico.services.common.versions import advance_version
from portico.services.usage import added_overage
from portico.services.usage.added_overage import UsageChange


class BookingNotRunningError(ConflictError):
    code = ErrorCode.BOOKING_NOT_RUNNING


class BookingCancelledError(ConflictError):
    code = ErrorCode.BOOKING_CANCELLED


async def move_own_booking(
    db: AsyncSession, *, actor: Actor, booking_id: UUID, request: MoveRequest
) -> BookingResponse:
    booking = await locks.lock_own_record(db, Booking, booking_id, actor=actor)
    return await move_booking(db, actor=actor, booking=booking, request=request)


async def move_booking(
    db: AsyncSession, *, actor: Actor, booking: Booking, request: MoveRequest
) -> BookingResponse:
    """Give the locked `booking` the requested room and range."""
    booking_changes.check_not_room_block(booking)
    if booking.status == BookingStatus.CANCELLED:
        raise BookingCancelledError(f"booking_id={booking.id} is cancelled")
    check_move(booking, request, actor=actor)
    member = await members.get_member(db, member_id=booking.member_id)
    company = await locks.lock_company(db, company_id=member.company_id)
    booking_changes.check_before_last_day(request.start, actor=actor, member=member, company=company)
    added_time = (request.end - request.start) - (booking.end - booking.start)
    await booked_time_limit.check_added_time(
        db, actor=actor, member_id=booking.member_id, added_time=added_time
    )
    hours_multiplier = await get_move_multiplier(db, booking=booking, room_id=request.room_id)
    changes = list_move_changes(booking, request, hours_multiplier)
    await added_overage.check_charge(
        db, actor=actor, company=company, changes=changes, expected_amount=request.expected_amount
    )
    locked_rooms = await locks.lock_rooms(db, Room.id.in_([booking.room_id, request.room_id]))
    room = next((room for room in locked_rooms if room.id == request.room_id), None)
    if room is None:
        raise records.build_not_found_error(Room, request.room_id)
    if not is_within_booking(booking, request):
        booking_changes.check_room_active(room)
    advance_version(booking, request)
    booking.hours_multiplier = hours_multiplier
    await reschedule_booking(
        db, actor=actor, booking=booking, room=room, start=request.start, end=request.end
    )
    return BookingResponse.model_validate(booking)


def check_move(booking: Booking | BookingResponse, request: RoomRangeRequest, *, actor: Actor) -> None:
    """Allow a running booking only to be extended."""
    if not is_within_booking(booking, request):
        booking_changes.check_center_open(request.start, actor=actor)
    if booking.start > actor.now:
        slots.check_bookable_range(request.start, request.end, zone=actor.center.zone, now=actor.now)
        return
    keeps_start = (request.room_id, request.start) == (booking.room_id, booking.start)
    if not (keeps_start and actor.now < booking.end <= request.end):
        raise booking_changes.BookingStartedError(
            f"booking_id={booking.id} has started; it can only be extended, until it ends"
        )
    slots.check_hours_and_duration(request.start, request.end, zone=actor.center.zone)


def is_within_booking(booking: Booking | BookingResponse, request: RoomRangeRequest) -> bool:
    return request.room_id == booking.room_id and booking.start <= request.start < request.end <= booking.end


async def get_move_multiplier(
    db: AsyncSession, *, booking: Booking | BookingResponse, room_id: UUID
) -> Decimal:
    """A booking keeps its multiplier within its room, and takes the current one of another room."""
    if room_id == booking.room_id:
        return booking.hours_multiplier
    return await rooms.get_hours_multiplier(db, room_id=room_id)


def list_move_changes(
    booking: Booking | BookingResponse, request: RoomRangeRequest, hours_multiplier: Decimal
) -> list[UsageChange]:
    """Return the hours that the move takes, then those that it gives back."""
    return [
        booking_changes.build_usage_change(request, hours_multiplier),
        UsageChange(ServiceCode.ROOM_HOURS, booking.start, -booking.hours),
    ]


async def end_own_booking(db: AsyncSession, *, actor: Actor, booking_id: UUID) -> BookingResponse:
    booking = await locks.lock_own_record(db, Booking, booking_id, actor=actor)
    await end_running_booking(db, actor=actor, booking=booking)
    return await booking_queries.get_booking(db, booking_id=booking_id)


async def end_running_booking(db: AsyncSession, *, actor: Actor, booking: Booking) -> bool:
    """End the locked `booking` with the current slot. Return False if it already ends then."""
    if booking.status != BookingStatus.CONFIRMED or not booking.start <= actor.now < booking.end:
        raise BookingNotRunningError(f"booking_id={booking.id} is not running at {actor.now.isoformat()}")
    end = slots.get_slot_start(actor.now, actor.center.zone) + slots.SLOT_DURATION
    if end >= booking.end:
        return False
    room = await locks.lock_room(db, room_id=booking.room_id)
    booking.version += 1
    await reschedule_booking(db, actor=actor, booking=booking, room=room, start=booking.start, end=end)
    return True


async def reschedule_booking(
    db: AsyncSession, *, actor: Actor, booking: Booking, room: Room, start: datetime, end: datetime
) -> None:
    await booking_changes.release_booking(db, actor=actor, booking=booking)
    booking.room, booking.start, booking.end = room, start, end
    booking.hours = slots.calculate_used_hours(start, end, booking.hours_multiplier)
    await booking_changes.save_bookings(db, actor=actor, bookings=[booking], room=room)
