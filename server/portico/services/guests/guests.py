from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ChangeEvent, DeepLink, ErrorCode
from portico.core.dates import get_day_bounds
from portico.core.errors import ConflictError, RuleError
from portico.core.pagination import fetch_page
from portico.models.guest import Guest, GuestStatus
from portico.models.member import Member
from portico.models.plan import ServiceCode
from portico.schemas.guests.guests import DeskGuestPage, GuestPage, GuestPeriod, GuestRequest, GuestResponse
from portico.services.common import events, locks, members
from portico.services.common.actor import Actor
from portico.services.notifications import outbox
from portico.services.notifications.outbox import EmailContent, PushContent
from portico.services.usage import usage_entries

MAX_DAYS_AHEAD = 365
# Lets a member announce a guest who is due about now.
GRACE_PERIOD = timedelta(minutes=15)

SORT_KEY = (Guest.expected_at, Guest.id)
IS_NOT_CANCELLED = Guest.status != GuestStatus.CANCELLED


class GuestTimePassedError(RuleError):
    code = ErrorCode.GUEST_TIME_PASSED
    field = "expectedAt"


class GuestTooFarAheadError(RuleError):
    code = ErrorCode.GUEST_TOO_FAR_AHEAD
    field = "expectedAt"


class GuestArrivedError(ConflictError):
    code = ErrorCode.GUEST_ARRIVED


class GuestNotExpectedError(ConflictError):
    code = ErrorCode.GUEST_NOT_EXPECTED


async def announce_guest(db: AsyncSession, *, actor: Actor, request: GuestRequest) -> GuestResponse:
    expected_at = request.expected_at.replace(tzinfo=request.expected_at.tzinfo or actor.center.zone)
    _, window_end = get_day_bounds(actor.today + timedelta(days=MAX_DAYS_AHEAD), actor.center.zone)
    if expected_at < actor.now - GRACE_PERIOD:
        raise GuestTimePassedError(f"expectedAt={expected_at.isoformat()} is in the past")
    if expected_at >= window_end:
        raise GuestTooFarAheadError(
            f"expectedAt={expected_at.isoformat()} is over {MAX_DAYS_AHEAD} days ahead"
        )
    host = await locks.lock_active_member(db, member_id=actor.member.id)
    guest = Guest(member_id=host.id, name=request.name, expected_at=expected_at)
    db.add(guest)
    await db.flush()
    events.publish_change(db, ChangeEvent.GUEST, member_id=guest.member_id)
    return GuestResponse.model_validate(guest)


async def list_own_guests(
    db: AsyncSession, *, actor: Actor, period: GuestPeriod, cursor: str | None
) -> GuestPage:
    """List today's and later guests soonest first, or earlier and cancelled ones latest first."""
    day_start, _ = get_day_bounds(actor.today, actor.center.zone)
    is_upcoming = (Guest.expected_at >= day_start) & IS_NOT_CANCELLED
    is_past = period == "past"
    statement = select(Guest.__table__).where(
        Guest.member_id == actor.member.id, ~is_upcoming if is_past else is_upcoming
    )
    page = await fetch_page(db, statement, sort_key=SORT_KEY, cursor=cursor, descending=is_past)
    return GuestPage.model_validate(page)


def match_todays_guests(actor: Actor) -> ColumnElement[bool]:
    """Match the guests on Desk's list. The statement must join Member, the host."""
    day_start, day_end = get_day_bounds(actor.today, actor.center.zone)
    return (Guest.expected_at >= day_start) & (Guest.expected_at < day_end) & IS_NOT_CANCELLED & Member.active


async def list_todays_guests(db: AsyncSession, *, actor: Actor, cursor: str | None) -> DeskGuestPage:
    statement = (
        select(Guest.__table__, members.MEMBER_SUMMARY)
        .join_from(Guest, Member)
        .where(match_todays_guests(actor))
    )
    page = await fetch_page(db, statement, sort_key=SORT_KEY, cursor=cursor, descending=False)
    return DeskGuestPage.model_validate(page)


async def cancel_guest(db: AsyncSession, *, actor: Actor, guest_id: UUID) -> GuestResponse:
    guest = await locks.lock_own_record(db, Guest, guest_id, actor=actor)
    if guest.status == GuestStatus.ARRIVED:
        raise GuestArrivedError(f"guest_id={guest_id} is already checked in")
    guest.status = GuestStatus.CANCELLED
    events.publish_change(db, ChangeEvent.GUEST, member_id=guest.member_id)
    return GuestResponse.model_validate(guest)


async def check_in_guest(db: AsyncSession, *, actor: Actor, guest_id: UUID) -> GuestResponse:
    guest = await locks.lock_record(db, Guest, guest_id)
    if guest.status == GuestStatus.ARRIVED:
        return GuestResponse.model_validate(guest)
    if guest.status == GuestStatus.CANCELLED or actor.center.get_date(guest.expected_at) != actor.today:
        raise GuestNotExpectedError(f"guest_id={guest_id} is not expected on {actor.today}")
    host = await locks.lock_active_member(db, member_id=guest.member_id)
    guest.status = GuestStatus.ARRIVED
    guest.checked_in_at = actor.now
    usage_entries.add_entry(
        db,
        actor=actor,
        member_id=host.id,
        service_code=ServiceCode.GUEST_PASSES,
        quantity=Decimal(1),
        occurred_at=actor.now,
        source_id=guest.id,
        description=guest.name,
    )
    notify_host(db, actor=actor, host=host, guest=guest)
    events.publish_change(db, ChangeEvent.GUEST, member_id=host.id)
    return GuestResponse.model_validate(guest)


def notify_host(db: AsyncSession, *, actor: Actor, host: Member, guest: Guest) -> None:
    body = f"Your guest {guest.name} has arrived"
    outbox.queue_push(
        db,
        member=host,
        push=PushContent(actor.center.name, body, DeepLink.GUESTS, guest.id),
        fallback_email=EmailContent(subject=body, body=f"{body} at {actor.center.name} and is at reception."),
        now=actor.now,
    )


async def erase_member_guests(db: AsyncSession, *, member_id: UUID) -> None:
    await db.execute(delete(Guest).where(Guest.member_id == member_id))
    events.publish_change(db, ChangeEvent.GUEST, member_id=member_id)
