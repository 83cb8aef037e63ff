from datetime import date, datetime

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.dates import get_day_bounds
from portico.core.pagination import fetch_counted_page
from portico.core.prebuilt import Bindable
from portico.models.guest import Guest, GuestStatus
from portico.models.member import Member
from portico.models.usage import UsageEntry
from portico.schemas.guests.guests import DeskGuest, DeskGuestPage
from portico.services.common import members
from portico.services.common.actor import Actor
from portico.services.guests import guest_prices, guests
from portico.services.usage import invoiced_usage

SELECT_DESK_GUESTS = select(Guest.__table__, members.MEMBER_SUMMARY).join_from(Guest, Member)


def match_desk_guests(day_start: Bindable[datetime], day_end: Bindable[datetime]) -> ColumnElement[bool]:
    """Omit those whom an inactive host still expects. The statement must join Member, the host."""
    return guests.match_day_guests(day_start, day_end) & (
        Member.active | (Guest.status == GuestStatus.ARRIVED)
    )


async def list_day_guests(db: AsyncSession, *, actor: Actor, day: date, cursor: str | None) -> DeskGuestPage:
    statement = SELECT_DESK_GUESTS.where(match_desk_guests(*get_day_bounds(day, actor.center.zone)))
    rows = await fetch_counted_page(db, statement, sort_key=guests.SORT_KEY, cursor=cursor, descending=False)
    page = DeskGuestPage(items=rows.items, next_cursor=rows.next_cursor, guest_count=rows.item_count)
    if day == actor.today:
        await set_check_in_amounts(db, actor=actor, todays_guests=page.items)
        await mark_undoable_check_ins(db, actor=actor, todays_guests=page.items)
    return page


async def set_check_in_amounts(db: AsyncSession, *, actor: Actor, todays_guests: list[DeskGuest]) -> None:
    """Set `overage_amount` on each guest who is still expected."""
    expected_guests = [guest for guest in todays_guests if guest.status == GuestStatus.EXPECTED]
    if not expected_guests:
        return
    amounts_by_host_id = await guest_prices.calculate_check_in_amounts(
        db, actor=actor, host_ids={guest.member_id for guest in expected_guests}
    )
    for guest in expected_guests:
        guest.overage_amount = amounts_by_host_id[guest.member_id]


async def mark_undoable_check_ins(db: AsyncSession, *, actor: Actor, todays_guests: list[DeskGuest]) -> None:
    arrived_ids = {guest.id for guest in todays_guests if guest.status == GuestStatus.ARRIVED}
    entries = await invoiced_usage.list_undeletable_entries(db, actor, UsageEntry.source_id.in_(arrived_ids))
    undoable_ids = arrived_ids - {entry.source_id for entry in entries}
    for guest in todays_guests:
        guest.is_undoable = guest.id in undoable_ids
