from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import DeepLink
from portico.models.booking import Booking, BookingReminder, match_confirmed_overlap
from portico.services.bookings import booking_queries, slots
from portico.services.common import center, locks, members
from portico.services.common.runtime import Runtime
from portico.services.notifications import outbox
from portico.services.notifications.outbox import PushContent

LEAD_TIME = timedelta(minutes=15)


async def send_booking_reminders(runtime: Runtime) -> None:
    now = runtime.adapters.clock()
    async with runtime.begin_transaction() as db:
        await db.execute(delete(BookingReminder).where(BookingReminder.start < now - LEAD_TIME))
        booking_ids = await db.scalars(select(Booking.id).where(match_due(now)))
    for booking_id in booking_ids:
        async with runtime.begin_transaction() as db:
            await send_reminder_once(db, booking_id=booking_id, now=now)


def match_due(now: datetime) -> ColumnElement[bool]:
    starts_soon = (Booking.start > now) & (Booking.start <= now + LEAD_TIME)
    # `start` has no index of its own; the overlap uses that of the exclusion constraint.
    return starts_soon & match_confirmed_overlap(now, now + LEAD_TIME + slots.SLOT_DURATION)


async def send_reminder_once(db: AsyncSession, *, booking_id: UUID, now: datetime) -> None:
    await locks.lock_record(db, Booking, booking_id)
    booking = await booking_queries.find_first_booking(db, (Booking.id == booking_id) & match_due(now))
    if booking is None:
        return
    if await db.get(BookingReminder, (booking.id, booking.room_id, booking.start)):
        return
    db.add(BookingReminder(booking_id=booking.id, room_id=booking.room_id, start=booking.start))
    zone = (await center.get_center(db)).zone
    body = f"Starts at {booking.start.astimezone(zone):%H:%M} in {booking.room.name}"
    member = await members.get_member(db, member_id=booking.member_id)
    outbox.queue_push(
        db, member=member, push=PushContent(booking.title, body, DeepLink.BOOKINGS, booking.id), now=now
    )
