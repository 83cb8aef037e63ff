from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from portico.core.pagination import AnySelect
from portico.models.booking import Booking, BookingReminder, match_confirmed_overlap
from portico.models.member import Member
from portico.models.room import Room
from portico.services.bookings import booking_changes, slots
from portico.services.common import center
from portico.services.common.runtime import Runtime
from portico.services.notifications import outbox
from portico.services.notifications.outbox import PushContent

LEAD_TIME = timedelta(minutes=15)


async def send_booking_reminders(runtime: Runtime) -> None:
    now = runtime.adapters.clock()
    async with runtime.begin_transaction() as db:
        await db.execute(delete(BookingReminder).where(BookingReminder.start < now - LEAD_TIME))
        for member, title, start, room_name in await db.execute(build_claim_statement(now)):
            zone = (await center.get_center(db)).zone
            body = f"Starts at {start.astimezone(zone):%H:%M} in {room_name}"
            push = PushContent(title=title, body=body, deep_link=booking_changes.DEEP_LINK)
            outbox.queue_push(db, member=member, push=push, now=now)


def build_claim_statement(now: datetime) -> AnySelect:
    """Record the due reminders, and select those that no earlier or concurrent run has recorded."""
    due_bookings = select(Booking.id, Booking.room_id, Booking.start).where(
        # Implied by the bounds on `start`, but served by the index.
        match_confirmed_overlap(now, now + LEAD_TIME + slots.SLOT_DURATION),
        Booking.start > now,
        Booking.start <= now + LEAD_TIME,
    )
    claimed = (
        insert(BookingReminder)
        .from_select(["booking_id", "room_id", "start"], due_bookings.order_by(Booking.id))
        .on_conflict_do_nothing()
        .returning(BookingReminder.booking_id)
        .cte()
    )
    return (
        select(Member, Booking.title, Booking.start, Room.name)
        .join_from(Booking, Member)
        .join_from(Booking, Room)
        .join(claimed, claimed.c.booking_id == Booking.id)
    )
