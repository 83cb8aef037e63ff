from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.dates import get_day_bounds
from portico.models.booking import Booking, match_confirmed_overlap
from portico.models.guest import Guest, GuestStatus
from portico.schemas.dashboards.desk_agenda import DeskAgenda
from portico.services.bookings import booking_queries
from portico.services.common.actor import Actor
from portico.services.guests import desk_guests, guests

MAX_GUEST_COUNT = 4
MAX_BOOKING_COUNT = 3
# A guest who is later than this makes room for the next ones, and stays on the day's guest list.
MAX_GUEST_DELAY = timedelta(hours=1)


async def get_agenda(db: AsyncSession, *, actor: Actor) -> DeskAgenda:
    day_start, day_end = get_day_bounds(actor.today, actor.center.zone)
    select_guests = desk_guests.SELECT_DESK_GUESTS.where(
        desk_guests.match_desk_guests(day_start, day_end),
        Guest.status == GuestStatus.EXPECTED,
        Guest.expected_at >= actor.now - MAX_GUEST_DELAY,
    ).order_by(*guests.SORT_KEY)
    select_bookings = booking_queries.SELECT_DESK_BOOKINGS.where(
        match_confirmed_overlap(actor.now, day_end), Booking.start > actor.now
    ).order_by(*booking_queries.SORT_KEY)
    agenda = DeskAgenda(
        guests=(await db.execute(select_guests.limit(MAX_GUEST_COUNT))).all(),
        bookings=(await db.execute(select_bookings.limit(MAX_BOOKING_COUNT))).all(),
    )
    await desk_guests.set_check_in_amounts(db, actor=actor, todays_guests=agenda.guests)
    return agenda
