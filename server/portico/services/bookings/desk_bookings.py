"""Bookings that staff create or cancel for a member, who is notified."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.models.member import Member
from portico.schemas.bookings.bookings import BookingResponse, CancellationScope, DeskBookingRequest
from portico.services.bookings import booking_changes, booking_queries
from portico.services.common import locks
from portico.services.common.actor import Actor
from portico.services.notifications import outbox
from portico.services.notifications.outbox import EmailContent, PushContent


async def book_for_member(db: AsyncSession, *, actor: Actor, request: DeskBookingRequest) -> BookingResponse:
    member = await locks.lock_active_member(db, member_id=request.member_id)
    new_booking = await booking_changes.insert_booking(db, actor=actor, member=member, request=request)
    booking = BookingResponse.model_validate(new_booking)
    body = f"Reception booked {format_room_and_time(booking, actor)} for you."
    notify_member(db, actor=actor, member=member, title="Room booked", body=body)
    return booking


async def cancel_for_member(
    db: AsyncSession, *, actor: Actor, booking_id: UUID, scope: CancellationScope
) -> BookingResponse:
    member = await locks.lock_owner(db, booking_id=booking_id, member_id=None)
    cancelled_bookings = await booking_changes.cancel_bookings(
        db, locks.match_scope(booking_id, scope), actor=actor
    )
    booking = await booking_queries.get_booking(db, booking_id=booking_id)
    if cancelled_bookings:
        series_text = ", and the weekly bookings after it" if len(cancelled_bookings) > 1 else ""
        body = f"Reception cancelled your booking of {format_room_and_time(booking, actor)}{series_text}."
        notify_member(db, actor=actor, member=member, title="Booking cancelled", body=body)
    return booking


def format_room_and_time(booking: BookingResponse, actor: Actor) -> str:
    start, end = booking.start.astimezone(actor.center.zone), booking.end.astimezone(actor.center.zone)
    return f"{booking.room.name} on {start:%b} {start.day} from {start:%H:%M} to {end:%H:%M}"


def notify_member(db: AsyncSession, *, actor: Actor, member: Member, title: str, body: str) -> None:
    outbox.queue_push(
        db,
        member=member,
        push=PushContent(title=title, body=body, deep_link=booking_changes.DEEP_LINK),
        now=actor.now,
        fallback_email=EmailContent(subject=f"{title} at {actor.center.name}", body=body),
    )
