"""Booked time against opening hours. The current month counts up to the end of today."""

from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Numeric, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.dates import get_month_end
from portico.core.money import calculate_percent
from portico.core.pagination import fetch_page
from portico.models.booking import Booking, match_confirmed_overlap
from portico.models.center import Center
from portico.models.member import Member
from portico.models.room import Room
from portico.schemas.dashboards.desk_money import BookedTimePage, RoomUse, RoomUtilization, Utilization
from portico.services.billing.reports.periods import Period
from portico.services.bookings import slots
from portico.services.common.actor import Actor

SECONDS_PER_HOUR = 3600
BOOKED_HOURS = func.extract("epoch", Booking.end - Booking.start).cast(Numeric) / SECONDS_PER_HOUR


async def get_room_use(db: AsyncSession, *, actor: Actor, month: date) -> RoomUse:
    """List the rooms that are offered now or were booked in `month`, the most used first."""
    period = build_elapsed_period(actor, month)
    booked = (
        select(Booking.room_id, func.sum(BOOKED_HOURS).label("hours"))
        .where(match_confirmed_overlap(*period.bounds))
        .group_by(Booking.room_id)
        .subquery()
    )
    statement = (
        select(Room.id, Room.name, func.coalesce(booked.c.hours, 0).label("hours"))
        .outerjoin(booked, booked.c.room_id == Room.id)
        .where((Room.active & ~Room.deleted) | booked.c.hours.is_not(None))
        .order_by(booked.c.hours.desc().nulls_last(), Room.name, Room.id)
    )
    rooms = (await db.execute(statement)).all()
    open_hours = count_open_hours(actor.center, period)
    return RoomUse(
        **dict(build_utilization(Decimal(sum(room.hours for room in rooms)), open_hours * len(rooms))),
        rooms=[
            RoomUtilization(id=room.id, name=room.name, **dict(build_utilization(room.hours, open_hours)))
            for room in rooms
        ],
    )


async def list_booked_times(
    db: AsyncSession, *, actor: Actor, month: date, room_id: UUID | None, cursor: str | None
) -> BookedTimePage:
    conditions = [match_confirmed_overlap(*build_elapsed_period(actor, month).bounds)]
    if room_id:
        conditions.append(Booking.room_id == room_id)
    statement = (
        select(
            Booking.id,
            Booking.start,
            Booking.end,
            Room.name.label("room_name"),
            Member.name.label("member_name"),
            Member.company.label("company_name"),
            BOOKED_HOURS.label("booked_hours"),
        )
        .join_from(Booking, Room)
        .join(Member, Member.id == Booking.member_id)
        .where(*conditions)
    )
    page = await fetch_page(
        db, statement, sort_key=(Booking.start, Booking.id), cursor=cursor, descending=True
    )
    item_count, hours = (
        await db.execute(select(func.count(), func.sum(BOOKED_HOURS)).where(*conditions))
    ).one()
    return BookedTimePage(**vars(page), item_count=item_count, booked_hours=hours or 0)


def build_elapsed_period(actor: Actor, month: date) -> Period:
    last_day = actor.today if month == actor.current_month else get_month_end(month)
    return Period(month, last_day, actor.center.zone)


def count_open_hours(center: Center, period: Period) -> Decimal:
    days = [period.start + timedelta(days=index) for index in range((period.end - period.start).days + 1)]
    opening, closing = slots.get_opening_hours(period.start, period.zone)
    open_time = (closing - opening) * sum(not center.is_closed_on(day) for day in days)
    return Decimal(open_time.total_seconds()) / SECONDS_PER_HOUR


def build_utilization(booked_hours: Decimal, open_hours: Decimal) -> Utilization:
    percent = calculate_percent(booked_hours, open_hours) or 0
    return Utilization(booked_hours=booked_hours, open_hours=open_hours, percent=percent)
