"""Bookings that staff create, move, end or cancel for a member, who is always notified."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.core.contract import DeepLink
from portico.core.dates import get_day_bounds
from portico.documents.formatting import format_date
from portico.models.booking import Booking
from portico.schemas.bookings.bookings import (
    BookingResponse,
    CancellationScope,
    DeskBookingRequest,
    MoveRequest,
)
from portico.services.audit import audit_log
from portico.services.bookings import booking_changes, booking_moves, booking_queries
from portico.services.common import locks, members, records
from portico.services.common.actor import Actor
from portico.services.notifications import outbox
from portico.services.notifications.outbox import EmailContent, PushContent


async def book_for_member(db: AsyncSession, *, actor: Actor, request: DeskBookingRequest) -> BookingResponse:
    booking = await booking_changes.create_booking(
        db, actor=actor, member_id=request.member_id, request=request
    )
    record = await records.get_record(db, Booking, booking.id)
    await audit_log.add_event(db, actor, AuditAction.BOOKING_CREATED, record, room_name=booking.room.name)
    body = f"Reception booked {format_room_and_time(booking, actor)} for you."
    await notify_member(db, actor=actor, booking=booking, title="Room booked", body=body)
    return booking


async def move_for_member(
    db: AsyncSession, *, actor: Actor, booking_id: UUID, request: MoveRequest
) -> BookingResponse:
    locked_booking = await locks.lock_record(db, Booking, booking_id)
    old_booking = await booking_queries.get_booking(db, booking_id=booking_id)
    old_values = audit_log.read_values(locked_booking, room_name=old_booking.room.name)
    booking = await booking_moves.move_booking(db, actor=actor, booking=locked_booking, request=request)
    if (booking.room_id, booking.start, booking.end) == (
        old_booking.room_id,
        old_booking.start,
        old_booking.end,
    ):
        return booking
    await audit_log.add_event(
        db,
        actor,
        AuditAction.BOOKING_MOVED,
        locked_booking,
        old_values=old_values,
        room_name=booking.room.name,
    )
    body = (
        f"Reception changed your booking of {format_room_and_time(old_booking, actor)}. "
        f"You now have {format_room_and_time(booking, actor)}."
    )
    await notify_member(db, actor=actor, booking=booking, title="Booking changed", body=body)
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
        await audit_log.add_event(
            db,
            actor,
            AuditAction.BOOKING_CANCELLED,
            first_booking,
            room_name=booking.room.name,
            booking_count=len(cancelled_bookings),
        )
        series_text = ", and the weekly bookings after it" if len(cancelled_bookings) > 1 else ""
        body = f"Reception cancelled your booking of {format_room_and_time(booking, actor)}{series_text}."
        await notify_member(db, actor=actor, booking=booking, title="Booking cancelled", body=body)
    return booking


async def end_for_member(db: AsyncSession, *, actor: Actor, booking_id: UUID) -> BookingResponse:
    locked_booking = await locks.lock_record(db, Booking, booking_id)
    old_values = audit_log.read_values(locked_booking)
    is_shortened = await booking_moves.end_running_booking(db, actor=actor, booking=locked_booking)
    booking = await booking_queries.get_booking(db, booking_id=booking_id)
    if is_shortened:
        await audit_log.add_event(
            db,
            actor,
            AuditAction.BOOKING_ENDED,
            locked_booking,
            old_values=old_values,
            room_name=booking.room.name,
        )
        body = f"Reception shortened your booking. You now have {format_room_and_time(booking, actor)}."
        await notify_member(db, actor=actor, booking=booking, title="Booking shortened", body=body)
    return booking


async def cancel_after_last_day(db: AsyncSession, *, actor: Actor, member_id: UUID, end_date: date) -> None:
    _, day_end = get_day_bounds(end_date, actor.center.zone)
    body = f"Reception cancelled your bookings after your last day, {format_date(end_date)}."
    await cancel_later_bookings(
        db, actor=actor, member_id=member_id, instant=max(day_end, actor.now), body=body
    )


async def cancel_unstarted_for_member(db: AsyncSession, *, actor: Actor, member_id: UUID) -> None:
    body = "Reception cancelled your upcoming bookings."
    await cancel_later_bookings(db, actor=actor, member_id=member_id, instant=actor.now, body=body)


async def cancel_later_bookings(
    db: AsyncSession, *, actor: Actor, member_id: UUID, instant: datetime, body: str
) -> None:
    """Cancel the locked member's bookings that start after `instant`, and send `body` if there are any."""
    bookings = await booking_changes.cancel_bookings(
        db, actor=actor, member_id=member_id, condition=Booking.start > instant
    )
    if bookings:
        booking = await booking_queries.get_booking(db, booking_id=bookings[0].id)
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
