"""Bookings, mail notices and guests add entries with a `source_id`. Staff record entries without one."""

from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, true, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from portico.core.audit_actions import AuditAction
from portico.core.contract import ChangeEvent, ErrorCode
from portico.core.errors import ConflictError, RuleError
from portico.core.pagination import fetch_counted_page
from portico.models.company import CompanyMove
from portico.models.member import Member
from portico.models.plan import ServiceCode
from portico.models.usage import UsageEntry
from portico.schemas.usage.usage import UsageEntryPage, UsageEntryRequest, UsageEntryResponse
from portico.services.audit import audit_log
from portico.services.common import events, locks, members
from portico.services.common.actor import Actor
from portico.services.usage import invoiced_usage

SORT_KEY = (UsageEntry.occurred_at, UsageEntry.id)


class FutureUsageError(RuleError):
    code = ErrorCode.FUTURE_USAGE
    field = "occurredOn"


class AutomaticEntryError(ConflictError):
    code = ErrorCode.AUTOMATIC_USAGE_ENTRY


async def add_entry(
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
        company_id=await find_company_id(db, actor=actor, member_id=member_id, instant=occurred_at),
        service_code=service_code,
        quantity=quantity,
        occurred_at=occurred_at,
        month=actor.center.get_month(occurred_at),
        source_id=source_id,
        description=description,
        recorded_by=None if source_id else actor.member.id,
    )
    db.add(entry)
    events.publish_company_change(db, ChangeEvent.USAGE, company_id=entry.company_id)
    return entry


async def find_company_id(db: AsyncSession, *, actor: Actor, member_id: UUID, instant: datetime) -> UUID:
    """Return the company that the member is in at `instant`."""
    member = await members.get_member(db, member_id=member_id)
    if instant >= actor.now:
        return member.company_id
    later_moves = select(CompanyMove.company_id).where(
        CompanyMove.member_id == member_id, CompanyMove.moved_at > instant
    )
    return await db.scalar(later_moves.order_by(CompanyMove.moved_at).limit(1)) or member.company_id


async def move_future_entries(db: AsyncSession, *, actor: Actor, member_id: UUID, company_id: UUID) -> None:
    statement = update(UsageEntry).where(
        UsageEntry.member_id == member_id, UsageEntry.occurred_at > actor.now
    )
    await db.execute(statement.values(company_id=company_id))


async def delete_entries(db: AsyncSession, *, source_id: UUID) -> None:
    statement = delete(UsageEntry).where(UsageEntry.source_id == source_id).returning(UsageEntry.company_id)
    for company_id in await db.scalars(statement):
        events.publish_company_change(db, ChangeEvent.USAGE, company_id=company_id)


async def erase_member_descriptions(db: AsyncSession, *, member_id: UUID) -> None:
    """Keep the entries, which support invoices, without the names of guests and senders."""
    await db.execute(update(UsageEntry).where(UsageEntry.member_id == member_id).values(description=None))


async def list_entries(
    db: AsyncSession,
    *conditions: ColumnElement[bool],
    company_id: UUID,
    month: date,
    service_code: ServiceCode,
    cursor: str | None,
) -> UsageEntryPage:
    recorder = aliased(Member)
    statement = (
        select(
            UsageEntry.__table__,
            Member.name.label("member_name"),
            recorder.name.label("recorded_by_name"),
            UsageEntry.source_id.is_(None).label("is_deletable"),
        )
        .join(Member, Member.id == UsageEntry.member_id)
        .outerjoin(recorder, recorder.id == UsageEntry.recorded_by)
        .where(UsageEntry.company_id == company_id, UsageEntry.month == month)
        .where(UsageEntry.service_code == service_code, *conditions)
    )
    page = await fetch_counted_page(db, statement, sort_key=SORT_KEY, cursor=cursor, descending=True)
    return UsageEntryPage.model_validate(page)


async def list_desk_entries(
    db: AsyncSession,
    *,
    actor: Actor,
    company_id: UUID,
    month: date,
    service_code: ServiceCode,
    cursor: str | None,
) -> UsageEntryPage:
    page = await list_entries(
        db, company_id=company_id, month=month, service_code=service_code, cursor=cursor
    )
    is_listed = UsageEntry.id.in_([entry.id for entry in page.items])
    undeletable_ids = {
        entry.id for entry in await invoiced_usage.list_undeletable_entries(db, actor, is_listed)
    }
    for entry in page.items:
        if entry.id in undeletable_ids:
            entry.is_deletable = False
    return page


async def list_visible_entries(
    db: AsyncSession, *, actor: Actor, month: date, service_code: ServiceCode, cursor: str | None
) -> UsageEntryPage:
    """List the actor's entries. A billing contact also gets their colleagues', without descriptions."""
    member = actor.member
    is_visible = true() if member.is_billing_contact else UsageEntry.member_id == member.id
    page = await list_entries(
        db, is_visible, company_id=member.company_id, month=month, service_code=service_code, cursor=cursor
    )
    for entry in page.items:
        if entry.member_id != member.id:
            entry.description = None
    return page


async def record_entry(db: AsyncSession, *, actor: Actor, request: UsageEntryRequest) -> UsageEntryResponse:
    occurred_on = request.occurred_on or actor.today
    if occurred_on > actor.today:
        raise FutureUsageError(f"occurredOn={occurred_on} is after today, {actor.today}")
    member = await locks.lock_active_member(db, member_id=request.member_id)
    entry = await add_entry(
        db,
        actor=actor,
        member_id=member.id,
        service_code=request.service_code,
        quantity=Decimal(request.quantity),
        occurred_at=datetime.combine(occurred_on, actor.now.astimezone(actor.center.zone).timetz()),
        source_id=None,
        description=request.description,
    )
    await audit_log.add_event(db, actor, AuditAction.USAGE_RECORDED, entry)
    return UsageEntryResponse(
        **vars(entry), member_name=member.name, recorded_by_name=actor.member.name, is_deletable=True
    )


async def delete_recorded_entry(db: AsyncSession, *, actor: Actor, entry_id: UUID) -> None:
    entry = await locks.lock_record(db, UsageEntry, entry_id)
    if entry.source_id:
        raise AutomaticEntryError(f"usage_entry_id={entry_id} is deleted with source_id={entry.source_id}")
    await invoiced_usage.authorize_deletion(db, actor, UsageEntry.id == entry.id)
    await db.delete(entry)
    await audit_log.add_event(db, actor, AuditAction.USAGE_DELETED, entry)
    events.publish_company_change(db, ChangeEvent.USAGE, company_id=entry.company_id)
