"""Bookings, mail notices and guests add entries with a `source_id`. Staff record entries without one."""

from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ChangeEvent, ErrorCode
from portico.core.errors import ConflictError, RuleError
from portico.core.pagination import fetch_page
from portico.models.member import Member
from portico.models.plan import ServiceCode
from portico.models.usage import UsageEntry
from portico.schemas.usage.usage import UsageEntryPage, UsageEntryRequest, UsageEntryResponse
from portico.services.common import events, locks
from portico.services.common.actor import Actor

SORT_KEY = (UsageEntry.occurred_at, UsageEntry.id)


class FutureUsageError(RuleError):
    code = ErrorCode.FUTURE_USAGE
    field = "occurredOn"


class AutomaticEntryError(ConflictError):
    code = ErrorCode.AUTOMATIC_USAGE_ENTRY


def add_entry(
    db: AsyncSession,
    *,
    actor: Actor,
    member_id: UUID,
    service_code: ServiceCode,
    quantity: Decimal,
    occurred_at: datetime,
    source_id: UUID | None,
    description: str | None,
) -> UsageEntry:
    entry = UsageEntry(
        member_id=member_id,
        service_code=service_code,
        quantity=quantity,
        occurred_at=occurred_at,
        month=actor.center.get_month(occurred_at),
        source_id=source_id,
        description=description,
        recorded_by=None if source_id else actor.member.id,
    )
    db.add(entry)
    events.publish_change(db, ChangeEvent.USAGE, member_id=member_id)
    return entry


async def delete_entries(db: AsyncSession, *, source_id: UUID) -> None:
    statement = delete(UsageEntry).where(UsageEntry.source_id == source_id).returning(UsageEntry.member_id)
    for member_id in await db.scalars(statement):
        events.publish_change(db, ChangeEvent.USAGE, member_id=member_id)


async def erase_member_descriptions(db: AsyncSession, *, member_id: UUID) -> None:
    """Keep the entries, which support invoices, without the names of guests and senders."""
    await db.execute(update(UsageEntry).where(UsageEntry.member_id == member_id).values(description=None))


async def list_entries(
    db: AsyncSession, *, member_id: UUID, month: date, service_code: ServiceCode, cursor: str | None
) -> UsageEntryPage:
    statement = (
        select(UsageEntry.__table__, Member.name.label("recorded_by_name"))
        .outerjoin(Member, Member.id == UsageEntry.recorded_by)
        .where(
            UsageEntry.member_id == member_id,
            UsageEntry.month == month,
            UsageEntry.service_code == service_code,
        )
    )
    page = await fetch_page(db, statement, sort_key=SORT_KEY, cursor=cursor, descending=True)
    return UsageEntryPage.model_validate(page)


async def record_entry(db: AsyncSession, *, actor: Actor, request: UsageEntryRequest) -> UsageEntryResponse:
    occurred_on = request.occurred_on or actor.today
    if occurred_on > actor.today:
        raise FutureUsageError(f"occurredOn={occurred_on} is after today, {actor.today}")
    member = await locks.lock_active_member(db, member_id=request.member_id)
    entry = add_entry(
        db,
        actor=actor,
        member_id=member.id,
        service_code=request.service_code,
        quantity=Decimal(request.quantity),
        occurred_at=datetime.combine(occurred_on, actor.now.astimezone(actor.center.zone).timetz()),
        source_id=None,
        description=request.description,
    )
    await db.flush()
    response = UsageEntryResponse.model_validate(entry)
    response.recorded_by_name = actor.member.name
    return response


async def delete_recorded_entry(db: AsyncSession, *, entry_id: UUID) -> None:
    entry = await locks.lock_record(db, UsageEntry, entry_id)
    if entry.source_id:
        raise AutomaticEntryError(f"usage_entry_id={entry_id} is deleted with source_id={entry.source_id}")
    await db.delete(entry)
    events.publish_change(db, ChangeEvent.USAGE, member_id=entry.member_id)
