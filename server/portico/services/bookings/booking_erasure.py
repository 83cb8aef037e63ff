from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ChangeEvent
from portico.models.booking import IS_CONFIRMED, IS_ROOM_BLOCK, Booking
from portico.models.room import Room
from portico.services.common import events, locks

ERASED_TITLE = "Booking"


async def erase_member_titles(db: AsyncSession, *, member_id: UUID) -> None:
    """Keep the bookings, which support invoices, and the reasons of room blocks, which are the center's."""
    is_own = (Booking.member_id == member_id) & ~IS_ROOM_BLOCK
    # An update rechecks the exclusion constraint, which can deadlock without the room's lock.
    await locks.lock_rooms(db, Room.id.in_(select(Booking.room_id).where(is_own, IS_CONFIRMED)))
    await db.execute(update(Booking).where(is_own).values(title=ERASED_TITLE, version=Booking.version + 1))
    events.publish_change(db, ChangeEvent.BOOKING, member_id=member_id)
