from datetime import date

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.dates import get_day_bounds
from portico.models.booking import match_overlap
from portico.models.room import Room
from portico.schemas.bookings.bookings import RoomBoard
from portico.services.bookings import slots
from portico.services.bookings.booking_queries import SELECT_DESK_BOOKINGS, SORT_KEY
from portico.services.common.actor import Actor

IS_BOOKABLE = Room.active & ~Room.deleted


async def get_room_board(db: AsyncSession, *, actor: Actor, day: date) -> RoomBoard:
    """Needs no paging, since a room has at most one item per slot."""
    is_on_day = match_overlap(*get_day_bounds(day, actor.center.zone))
    bookings = (await db.execute(SELECT_DESK_BOOKINGS.where(is_on_day).order_by(*SORT_KEY))).all()
    room_statement = (
        select(Room.id, Room.name, IS_BOOKABLE.label("is_bookable"))
        .where(IS_BOOKABLE | Room.id.in_({booking.room_id for booking in bookings}))
        .order_by(Room.name, Room.id)
    )
    return RoomBoard(
        items=bookings,
        slots=slots.list_slots(day, actor.center.zone),
        last_bookable_date=actor.today + slots.BOOKING_WINDOW,
        rooms=(await db.execute(room_statement)).all(),
    )
