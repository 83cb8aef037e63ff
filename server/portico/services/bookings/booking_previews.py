"""What a booking, a move or a weekly series would add to a member's overage."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.money import ZERO
from portico.models.booking import Booking, match_overlap
from portico.models.company import Company
from portico.models.room import DEFAULT_HOURS_MULTIPLIER
from portico.schemas.bookings.bookings import (
    BookingPreview,
    BookingPreviewRequest,
    BookingResponse,
    MonthOverage,
    MovePreview,
    Occurrence,
    RoomRangeRequest,
    SeriesPreview,
    SeriesRangeRequest,
)
from portico.services.bookings import booking_changes, booking_moves, rooms, slots
from portico.services.common import members, records
from portico.services.common.actor import Actor
from portico.services.usage import added_overage
from portico.services.usage.added_overage import UsageChange


async def preview_booking(
    db: AsyncSession, *, actor: Actor, member_id: UUID, request: BookingPreviewRequest
) -> BookingPreview:
    slots.check_bookable_range(request.start, request.end, zone=actor.center.zone, now=actor.now)
    booking_changes.check_center_open(request.start, actor=actor)
    hours_multiplier = (
        await rooms.get_hours_multiplier(db, room_id=request.room_id)
        if request.room_id
        else DEFAULT_HOURS_MULTIPLIER
    )
    change = booking_changes.build_usage_change(request, hours_multiplier)
    member = await members.get_member(db, member_id=member_id)
    company = await records.get_record(db, Company, member.company_id)
    booking_changes.check_before_last_day(request.start, actor=actor, member=member, company=company)
    [overage] = await preview_months(db, actor=actor, member_id=member_id, changes=[change])
    last_date = min(members.get_last_day(member, company), actor.today + slots.BOOKING_WINDOW)
    dates = slots.list_weekly_dates(actor.center.get_date(request.start), last_date)
    return BookingPreview(**dict(overage), hours=change.quantity, repeat_dates=dates[1:])


async def preview_move(
    db: AsyncSession, *, actor: Actor, booking: BookingResponse, request: RoomRangeRequest
) -> MovePreview:
    booking_moves.check_move(booking, request, actor=actor)
    hours_multiplier = await booking_moves.get_move_multiplier(db, booking=booking, room_id=request.room_id)
    changes = booking_moves.list_move_changes(booking, request, hours_multiplier)
    new_month, *_ = await preview_months(db, actor=actor, member_id=booking.member_id, changes=changes)
    return MovePreview(**dict(new_month), hours=changes[0].quantity)


async def preview_series(db: AsyncSession, *, actor: Actor, request: SeriesRangeRequest) -> SeriesPreview:
    occurrences = await list_occurrences(db, actor=actor, request=request)
    booking_changes.check_center_open(request.start, actor=actor)
    hours_multiplier = await rooms.get_hours_multiplier(db, room_id=request.room_id)
    changes = [
        booking_changes.build_usage_change(occurrence, hours_multiplier)
        for occurrence in occurrences
        if not occurrence.is_taken
    ]
    months = await preview_months(db, actor=actor, member_id=actor.member.id, changes=changes)
    overage_amount = sum((month.overage_amount for month in months), ZERO)
    return SeriesPreview(occurrences=occurrences, months=months, overage_amount=overage_amount)


async def list_occurrences(
    db: AsyncSession, *, actor: Actor, request: SeriesRangeRequest
) -> list[Occurrence]:
    ranges = slots.list_weekly_ranges(request, zone=actor.center.zone, now=actor.now)
    overlaps = or_(*(match_overlap(time_range.start, time_range.end) for time_range in ranges))
    statement = select(Booking.start, Booking.end).where(Booking.room_id == request.room_id, overlaps)
    taken_ranges = (await db.execute(statement)).all()
    return [
        Occurrence(
            **dict(time_range),
            is_taken=any(start < time_range.end and time_range.start < end for start, end in taken_ranges),
        )
        for time_range in ranges
    ]


async def preview_months(
    db: AsyncSession, *, actor: Actor, member_id: UUID, changes: Sequence[UsageChange]
) -> list[MonthOverage]:
    member = await members.get_member(db, member_id=member_id)
    return [
        MonthOverage(month=overage.month, overage_hours=overage.quantity, overage_amount=overage.amount)
        for overage in await added_overage.calculate_added_overage(
            db, actor=actor, company_id=member.company_id, changes=changes
        )
    ]
