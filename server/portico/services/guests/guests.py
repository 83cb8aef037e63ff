from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ChangeEvent, ErrorCode
from portico.core.dates import get_day_bounds
from portico.core.errors import ConflictError, RuleError
from portico.core.pagination import fetch_counted_page
from portico.core.prebuilt import Bindable
from portico.models.company import Company
from portico.models.guest import Guest, GuestStatus
from portico.models.member import Member
from portico.schemas.guests.guests import (
    GuestPage,
    GuestPeriod,
    GuestPreview,
    GuestPreviewRequest,
    GuestRequest,
    GuestResponse,
)
from portico.services.common import events, locks, members, records, shown_amounts
from portico.services.common.actor import Actor
from portico.services.guests import guest_prices

MAX_DAYS_AHEAD = 365
MAX_GUESTS_PER_DAY = 50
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


class GuestAfterEndDateError(RuleError):
    code = ErrorCode.GUEST_AFTER_END_DATE


class GuestArrivedError(ConflictError):
    code = ErrorCode.GUEST_ARRIVED


class GuestLimitError(RuleError):
    code = ErrorCode.GUEST_LIMIT_REACHED


async def preview_guest(db: AsyncSession, *, actor: Actor, request: GuestPreviewRequest) -> GuestPreview:
    await check_before_last_day(db, host=actor.member, day=request.date)
    day_start, _ = get_day_bounds(request.date, actor.center.zone)
    amount = await guest_prices.calculate_guest_amount(db, actor=actor, expected_at=day_start)
    return GuestPreview(overage_amount=amount)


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
    day = actor.center.get_date(expected_at)
    await check_before_last_day(db, host=host, day=day)
    await check_guest_limit(db, actor=actor, day=day)
    if request.expected_amount is not None:
        charge = await guest_prices.calculate_guest_amount(db, actor=actor, expected_at=expected_at)
        shown_amounts.check_charge(charge, expected_amount=request.expected_amount, actor=actor)
    guest = Guest(member_id=host.id, name=request.name, expected_at=expected_at)
    db.add(guest)
    await db.flush()
    events.publish_change(db, ChangeEvent.GUEST, member_id=guest.member_id)
    return GuestResponse.model_validate(guest)


async def check_before_last_day(db: AsyncSession, *, host: Member, day: date) -> None:
    last_day = members.get_last_day(host, await records.get_record(db, Company, host.company_id))
    if day > last_day:
        raise GuestAfterEndDateError(f"date={day} is after end_date={last_day}")


async def check_guest_limit(db: AsyncSession, *, actor: Actor, day: date) -> None:
    statement = select(func.count()).where(
        Guest.member_id == actor.member.id, match_day_guests(*get_day_bounds(day, actor.center.zone))
    )
    if (await db.execute(statement)).scalar_one() >= MAX_GUESTS_PER_DAY:
        raise GuestLimitError(
            f"member_id={actor.member.id} has the limit of {MAX_GUESTS_PER_DAY} guests on {day}"
        )


async def list_own_guests(
    db: AsyncSession, *, actor: Actor, period: GuestPeriod, cursor: str | None
) -> GuestPage:
    """List today's and later guests soonest first, or earlier ones latest first and then cancelled ones."""
    day_start, _ = get_day_bounds(actor.today, actor.center.zone)
    is_upcoming = (Guest.expected_at >= day_start) & IS_NOT_CANCELLED
    is_past = period == "past"
    statement = select(Guest.__table__).where(
        Guest.member_id == actor.member.id, ~is_upcoming if is_past else is_upcoming
    )
    sort_key = (Guest.expected_at < day_start, *SORT_KEY) if is_past else SORT_KEY
    page = await fetch_counted_page(db, statement, sort_key=sort_key, cursor=cursor, descending=is_past)
    return GuestPage.model_validate(page)


def match_day_guests(day_start: Bindable[datetime], day_end: Bindable[datetime]) -> ColumnElement[bool]:
    return (Guest.expected_at >= day_start) & (Guest.expected_at < day_end) & IS_NOT_CANCELLED


async def cancel_guest(db: AsyncSession, *, actor: Actor, guest_id: UUID) -> GuestResponse:
    guest = await locks.lock_own_record(db, Guest, guest_id, actor=actor)
    if guest.status == GuestStatus.ARRIVED:
        raise GuestArrivedError(f"guest_id={guest_id} is already checked in")
    guest.status = GuestStatus.CANCELLED
    events.publish_change(db, ChangeEvent.GUEST, member_id=guest.member_id)
    return GuestResponse.model_validate(guest)


async def erase_member_guests(db: AsyncSession, *, member_id: UUID) -> None:
    await db.execute(delete(Guest).where(Guest.member_id == member_id))
    events.publish_change(db, ChangeEvent.GUEST, member_id=member_id)
