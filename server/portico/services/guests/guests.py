from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.dates import get_day_bounds
from portico.core.errors import ConflictError, NotFoundError, RuleError
from portico.core.pagination import fetch_page
from portico.models.guest import Guest, GuestStatus
from portico.models.member import IS_DEACTIVATED, Member
from portico.models.plan import ServiceCode
from portico.schemas.guests.guests import DeskGuestPage, GuestPage, GuestPeriod, GuestRequest
from portico.services.common import events, members
from portico.services.common.actor import Actor
from portico.services.notifications import outbox
from portico.services.notifications.outbox import EmailContent, PushContent
from portico.services.usage import monthly_usage

MAX_DAYS_AHEAD = 365
# Lets a member announce a guest who is due about now.
GRACE_PERIOD = timedelta(minutes=15)

SORT_KEY = (Guest.expected_at, Guest.id)
IS_NOT_CANCELLED = Guest.status != GuestStatus.CANCELLED
# Cheaper than a join to every host. A deleted member has no guests.
DEACTIVATED_MEMBER_IDS = select(Member.id).where(IS_DEACTIVATED).correlate(None)
IS_ON_DESK_LIST = (
    (Guest.expected_at >= bindparam("day_start"))
    & (Guest.expected_at < bindparam("day_end"))
    & IS_NOT_CANCELLED
    & Guest.member_id.not_in(DEACTIVATED_MEMBER_IDS)
)
SELECT_DESK_GUESTS = (
    select(Guest.__table__, members.MEMBER_SUMMARY).join_from(Guest, Member).where(IS_ON_DESK_LIST)
)


class GuestTimePassedError(RuleError):
    code = "guest_time_passed"
    field = "expectedAt"


class GuestTooFarAheadError(RuleError):
    code = "guest_too_far_ahead"
    field = "expectedAt"


class GuestArrivedError(ConflictError):
    code = "guest_arrived"


class GuestNotExpectedError(ConflictError):
    code = "guest_not_expected"


async def announce_guest(db: AsyncSession, *, actor: Actor, request: GuestRequest) -> Guest:
    expected_at = request.expected_at.replace(tzinfo=request.expected_at.tzinfo or actor.center.zone)
    _, window_end = get_day_bounds(actor.today + timedelta(days=MAX_DAYS_AHEAD), actor.center.zone)
    if expected_at < actor.now - GRACE_PERIOD:
        raise GuestTimePassedError(f"expectedAt={expected_at.isoformat()} is in the past")
    if expected_at >= window_end:
        raise GuestTooFarAheadError(
            f"expectedAt={expected_at.isoformat()} is over {MAX_DAYS_AHEAD} days ahead"
        )
    host = await members.get_active_member(db, member_id=actor.member.id)
    guest = Guest(member_id=host.id, name=request.name, expected_at=expected_at)
    db.add(guest)
    await db.flush()
    events.publish_change(db, "guest", member_id=guest.member_id)
    return guest


async def list_own_guests(
    db: AsyncSession, *, actor: Actor, period: GuestPeriod, cursor: str | None
) -> GuestPage:
    """Today's and later guests come soonest first; earlier and cancelled ones, latest first."""
    day_start, _ = get_day_bounds(actor.today, actor.center.zone)
    is_upcoming = (Guest.expected_at >= day_start) & IS_NOT_CANCELLED
    is_past = period == "past"
    statement = select(Guest.__table__).where(
        Guest.member_id == actor.member.id, ~is_upcoming if is_past else is_upcoming
    )
    page = await fetch_page(db, statement, sort_key=SORT_KEY, cursor=cursor, descending=is_past)
    return GuestPage.model_validate(page)


async def list_todays_guests(db: AsyncSession, *, actor: Actor, cursor: str | None) -> DeskGuestPage:
    day_start, day_end = get_day_bounds(actor.today, actor.center.zone)
    statement = SELECT_DESK_GUESTS.params(day_start=day_start, day_end=day_end)
    page = await fetch_page(db, statement, sort_key=SORT_KEY, cursor=cursor, descending=False)
    return DeskGuestPage.model_validate(page)


async def cancel_guest(db: AsyncSession, *, actor: Actor, guest_id: UUID) -> Guest:
    guest = await db.get(Guest, guest_id, with_for_update=True)
    if guest is None or guest.member_id != actor.member.id:
        raise NotFoundError(f"guest_id={guest_id} does not exist")
    if guest.status == GuestStatus.ARRIVED:
        raise GuestArrivedError(f"guest_id={guest_id} is already checked in")
    guest.status = GuestStatus.CANCELLED
    events.publish_change(db, "guest", member_id=guest.member_id)
    return guest


async def check_in_guest(db: AsyncSession, *, actor: Actor, guest_id: UUID) -> Guest:
    """Locks the guest, so that a repeated or concurrent check-in changes nothing."""
    guest = await db.get(Guest, guest_id, with_for_update=True)
    if guest is None:
        raise NotFoundError(f"guest_id={guest_id} does not exist")
    if guest.status == GuestStatus.ARRIVED:
        return guest
    if guest.status == GuestStatus.CANCELLED or actor.center.get_date(guest.expected_at) != actor.today:
        raise GuestNotExpectedError(f"guest_id={guest_id} is not expected on {actor.today}")
    host = await members.get_active_member(db, member_id=guest.member_id)
    guest.status = GuestStatus.ARRIVED
    guest.checked_in_at = actor.now
    monthly_usage.add_entry(
        db,
        center=actor.center,
        member_id=host.id,
        service_code=ServiceCode.GUEST_PASSES,
        quantity=Decimal(1),
        occurred_at=actor.now,
        source_id=guest.id,
        description=guest.name,
    )
    notify_host(db, actor=actor, host=host, guest=guest)
    events.publish_change(db, "guest", member_id=host.id)
    return guest


def notify_host(db: AsyncSession, *, actor: Actor, host: Member, guest: Guest) -> None:
    body = f"Your guest {guest.name} has arrived"
    outbox.queue_push(
        db,
        member=host,
        push=PushContent(title=actor.center.name, body=body, deep_link="guests"),
        fallback_email=EmailContent(subject=body, body=f"{body} at {actor.center.name} and is at reception."),
        now=actor.now,
    )
