"""What a booking, a move or a weekly series would add to a member's overage."""

from collections import defaultdict
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.models.booking import Booking, match_overlap
from portico.models.plan import ServiceCode
from portico.schemas.bookings.bookings import (
    BookingPreview,
    BookingRangeRequest,
    MonthOverage,
    Occurrence,
    RoomRangeRequest,
    SeriesPreview,
    SeriesRangeRequest,
)
from portico.services.bookings import booking_changes, booking_queries, slots
from portico.services.common.actor import Actor
from portico.services.usage import monthly_usage


async def preview_booking(
    db: AsyncSession, *, actor: Actor, member_id: UUID, request: BookingRangeRequest
) -> BookingPreview:
    slots.check_bookable_range(request.start, request.end, zone=actor.center.zone, now=actor.now)
    hours = slots.calculate_hours(request.start, request.end)
    month = actor.center.get_month(request.start)
    overage = await preview_month(db, member_id=member_id, month=month, added_hours=hours)
    dates = slots.list_weekly_dates(actor.center.get_date(request.start), actor.today + slots.BOOKING_WINDOW)
    return BookingPreview(**dict(overage), hours=hours, repeat_dates=dates[1:])


async def preview_move(
    db: AsyncSession, *, actor: Actor, booking_id: UUID, request: RoomRangeRequest
) -> MonthOverage:
    booking = await booking_queries.get_own_confirmed_booking(db, actor=actor, booking_id=booking_id)
    booking_changes.check_move(booking, request, actor=actor)
    month = actor.center.get_month(request.start)
    added_hours = slots.calculate_hours(request.start, request.end)
    if actor.center.get_month(booking.start) == month:
        added_hours -= booking.hours
    return await preview_month(db, member_id=actor.member.id, month=month, added_hours=added_hours)


async def preview_series(db: AsyncSession, *, actor: Actor, request: SeriesRangeRequest) -> SeriesPreview:
    occurrences = await list_occurrences(db, actor=actor, request=request)
    hours_by_month: dict[date, Decimal] = defaultdict(Decimal)
    for occurrence in occurrences:
        if not occurrence.is_taken:
            month = actor.center.get_month(occurrence.start)
            hours_by_month[month] += slots.calculate_hours(occurrence.start, occurrence.end)
    months = [
        await preview_month(db, member_id=actor.member.id, month=month, added_hours=hours)
        for month, hours in hours_by_month.items()
    ]
    return SeriesPreview(occurrences=occurrences, months=months)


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


async def preview_month(
    db: AsyncSession, *, member_id: UUID, month: date, added_hours: Decimal
) -> MonthOverage:
    overage_hours, overage_amount = await monthly_usage.preview_overage(
        db, member_id=member_id, month=month, service_code=ServiceCode.ROOM_HOURS, added_quantity=added_hours
    )
    return MonthOverage(month=month, overage_hours=overage_hours, overage_amount=overage_amount)
