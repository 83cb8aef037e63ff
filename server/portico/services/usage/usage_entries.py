"""Lists the entries behind a month's usage, and lets staff record and delete their own kind."""

from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.errors import ConflictError, NotFoundError, RuleError
from portico.core.pagination import fetch_page
from portico.models.member import Member
from portico.models.plan import ServiceCode
from portico.models.usage import UsageEntry
from portico.schemas.usage.usage import UsageEntryPage, UsageEntryRequest, UsageEntryResponse
from portico.services.common import events, members
from portico.services.common.actor import Actor
from portico.services.usage import monthly_usage

SELECT_ENTRIES = select(UsageEntry.__table__, Member.name.label("recorded_by_name")).outerjoin(
    Member, Member.id == UsageEntry.recorded_by
)
SORT_KEY = (UsageEntry.occurred_at, UsageEntry.id)


class FutureUsageError(RuleError):
    code = "future_usage"
    field = "occurredOn"


class AutomaticEntryError(ConflictError):
    code = "automatic_usage_entry"


async def list_entries(
    db: AsyncSession, *, member_id: UUID, month: date, service_code: ServiceCode, cursor: str | None
) -> UsageEntryPage:
    statement = SELECT_ENTRIES.where(
        UsageEntry.member_id == member_id, UsageEntry.month == month, UsageEntry.service_code == service_code
    )
    page = await fetch_page(db, statement, sort_key=SORT_KEY, cursor=cursor, descending=True)
    return UsageEntryPage.model_validate(page)


async def record_entry(db: AsyncSession, *, actor: Actor, request: UsageEntryRequest) -> UsageEntryResponse:
    occurred_on = request.occurred_on or actor.today
    if occurred_on > actor.today:
        raise FutureUsageError(f"occurredOn={occurred_on} is after today, {actor.today}")
    member = await members.get_active_member(db, member_id=request.member_id)
    entry = monthly_usage.add_entry(
        db,
        center=actor.center,
        member_id=member.id,
        service_code=request.service_code,
        quantity=Decimal(request.quantity),
        occurred_at=datetime.combine(occurred_on, actor.now.astimezone(actor.center.zone).timetz()),
        source_id=None,
        description=request.description,
        recorded_by=actor.member.id,
    )
    await db.flush()
    response = UsageEntryResponse.model_validate(entry)
    response.recorded_by_name = actor.member.name
    return response


async def delete_recorded_entry(db: AsyncSession, *, entry_id: UUID) -> None:
    entry = await db.get(UsageEntry, entry_id, with_for_update=True)
    if entry is None:
        raise NotFoundError(f"usage_entry_id={entry_id} does not exist")
    if entry.source_id:
        raise AutomaticEntryError(f"usage_entry_id={entry_id} is deleted with source_id={entry.source_id}")
    await db.delete(entry)
    events.publish_change(db, "usage", member_id=entry.member_id)
