"""Bookings that staff create, end or cancel for a member, who is always notified."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import DeepLink
from portico.models.booking import Booking
from portico.schemas.bookings.bookings import BookingResponse, CancellationScope, DeskBookingRequest
from portico.services.bookings import booking_changes, booking_queries
from portico.services.common import locks, members
from portico.services.common.actor import Actor
from portico.services.notifications import outbox
from portico.services.notifications.outbox import EmailContent, PushContent


async def book_for_member(db: AsyncSession, *, actor: Actor, request: DeskBookingRequest) -> BookingResponse:
    booking = await booking_changes.create_booking(
        db, actor=actor, member_id=request.member_id, request=request
    )
    body = f"Reception booked {format_room_and_time(booking, actor)} for you."
    await notify_member(db, actor=actor, booking=booking, title="Room booked", body=body)
    return booking


async def cancel_for_member(
    db: AsyncSession, *, actor: Actor, booking_id: UUID, scope: CancellationScope
) -> BookingResponse:
    first_booking = await locks.lock_record(db, Booking, booking_id)
    cancelled_bookings = await booking_changes.cancel_in_scope(
        db, actor=actor, booking=first_booking, scope=scope
    )
    booking = await booking_queries.get_booking(db, booking_id=booking_id)
    if cancelled_bookings:
        series_text = ", and the weekly bookings after it" if len(cancelled_bookings) > 1 else ""
        body = f"Reception cancelled your booking of {format_room_and_time(booking, actor)}{series_text}."
        await notify_member(db, actor=actor, booking=booking, title="Booking cancelled", body=body)
    return booking


async def end_for_member(db: AsyncSession, *, actor: Actor, booking_id: UUID) -> BookingResponse:
    locked_booking = await locks.lock_record(db, Booking, booking_id)
    is_shortened = await booking_changes.end_running_booking(db, actor=actor, booking=locked_booking)
    booking = await booking_queries.get_booking(db, booking_id=booking_id)
    if is_shortened:
        body = f"Reception shortened your booking. You now have {format_room_and_time(booking, actor)}."
        await notify_member(db, actor=actor, booking=booking, title="Booking shortened", body=body)
    return booking


async def cancel_unstarted_for_member(db: AsyncSession, *, actor: Actor, member_id: UUID) -> None:
    if cancelled_bookings := await booking_changes.cancel_unstarted_bookings(
        db, actor=actor, member_id=member_id
    ):
        booking = await booking_queries.get_booking(db, booking_id=cancelled_bookings[0].id)
        body = "Reception cancelled your upcoming bookings."
        await notify_member(db, actor=actor, booking=booking, title="Bookings cancelled", body=body)


def format_room_and_time(booking: BookingResponse, actor: Actor) -> str:
    start, end = booking.start.astimezone(actor.center.zone), booking.end.astimezone(actor.center.zone)
    return f"{booking.room.name} on {start:%b} {start.day} from {start:%H:%M} to {end:%H:%M}"


async def notify_member(
    db: AsyncSession, *, actor: Actor, booking: BookingResponse, title: str, body: str
) -> None:
    outbox.queue_push_or_email(
        db,
        member=await members.get_member(db, member_id=booking.member_id),
        push=PushContent(title, body, DeepLink.BOOKINGS, booking.id),
        email=EmailContent(subject=f"{title} at {actor.center.name}", body=body),
        now=actor.now,
    )
