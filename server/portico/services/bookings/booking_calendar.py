from datetime import UTC
from uuid import UUID

from icalendar import Calendar, Event
from sqlalchemy.ext.asyncio import AsyncSession

from portico.services.bookings import booking_queries
from portico.services.common.actor import Actor


async def render_calendar_file(db: AsyncSession, *, actor: Actor, booking_id: UUID) -> bytes:
    """Return an iCalendar file. Its UID is the booking's id, which a move keeps."""
    booking = await booking_queries.get_own_confirmed_booking(db, actor=actor, booking_id=booking_id)
    event = Event.new(
        uid=booking.id,
        stamp=actor.now,
        summary=booking.title,
        location=f"{booking.room.name}, {actor.center.name}",
        start=booking.start.astimezone(UTC),
        end=booking.end.astimezone(UTC),
    )
    content: bytes = Calendar.new(prodid="-//Portico//Bookings//EN", subcomponents=[event]).to_ical()
    return content
