"""Every lock that a service takes. Each is exclusive, and lasts until the transaction ends.

Transactions cannot deadlock as long as each takes its locks in this order:

1. A whole operation: an import or a billing run
2. Members, in one call
3. The set of staff accounts
4. The set of plans
5. Companies, in one call; the records of those members and companies; an announcement; sign-in codes
6. The set of rooms, then rooms, in one call
7. A counter: the center's invoice sequence, or the quota of e-mails to unregistered addresses

A transaction that writes a member's records locks that member, so one member's writes run one at a time.
One that changes a company's charges, documents or billing contacts locks that company.
Taking a lock that the transaction already holds is safe at any point.
"""

from collections.abc import Sequence
from functools import cache
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.models.base import Base
from portico.models.billing_run import IS_RUNNING, BillingRun
from portico.models.center import Center
from portico.models.chat import ChatMessage
from portico.models.company import Company
from portico.models.member import Member
from portico.models.room import Room
from portico.models.ticket import Ticket
from portico.services.common.actor import Actor
from portico.services.common.members import MemberNotFoundError
from portico.services.common.records import (
    CompanyRecordT,
    OwnedRecordT,
    RecordT,
    build_not_found_error,
    get_record,
)

ModelT = TypeVar("ModelT", bound=Base)


async def lock_member_import(db: AsyncSession) -> None:
    await lock_name(db, "member_import")


async def try_lock_running_billing_run(db: AsyncSession, *, run_id: UUID) -> BillingRun | None:
    """Return None if the run has finished, or if another worker holds it."""
    statement = select(BillingRun).where(BillingRun.id == run_id, IS_RUNNING)
    return (await db.scalars(statement.with_for_update(skip_locked=True))).first()


async def lock_sign_in_codes(db: AsyncSession, *, email: str) -> None:
    await lock_name(db, f"sign_in:{email}")


async def lock_unregistered_email_quota(db: AsyncSession) -> None:
    await lock_name(db, "unregistered_sign_in_quota")


async def lock_members(db: AsyncSession, *conditions: SQLColumnExpression[bool]) -> Sequence[Member]:
    return await lock_rows(db, select(Member).where(*conditions).order_by(Member.id))


async def lock_member(db: AsyncSession, *, member_id: UUID) -> Member:
    """Raise MemberNotFoundError for a deleted account."""
    member = await find_and_lock_row(db, Member, member_id)
    if member is None or member.deleted_at:
        raise MemberNotFoundError(f"member_id={member_id} does not exist")
    return member


async def lock_active_member(db: AsyncSession, *, member_id: UUID) -> Member:
    member = await lock_member(db, member_id=member_id)
    if not member.active:
        raise MemberNotFoundError(f"member_id={member_id} is not an active member")
    return member


async def lock_actor_and_partner(db: AsyncSession, *, actor: Actor, partner_id: UUID) -> None:
    """Raise MemberNotFoundError if the actor's account was deleted during the wait."""
    for member in await lock_members(db, Member.id.in_([actor.member.id, partner_id])):
        if member.id == actor.member.id and member.deleted_at:
            raise MemberNotFoundError(f"member_id={member.id} does not exist")


async def lock_staff_accounts(db: AsyncSession) -> None:
    await lock_name(db, "staff_accounts")


async def lock_plans(db: AsyncSession) -> None:
    """Keep plan names unique, and keep a member from being assigned terms that an edit is replacing."""
    await lock_name(db, "plans")


async def lock_companies(
    db: AsyncSession, *conditions: SQLColumnExpression[bool], limit: int | None = None
) -> Sequence[Company]:
    return await lock_rows(db, select(Company).where(*conditions).order_by(Company.id).limit(limit))


async def lock_company(db: AsyncSession, *, company_id: UUID) -> Company:
    return await lock_row(db, Company, company_id)


async def lock_company_record(
    db: AsyncSession, model: type[CompanyRecordT], record_id: UUID
) -> CompanyRecordT:
    """Lock the record's company, then the record."""
    await lock_companies(
        db, Company.id == select(model.company_id).where(model.id == record_id).scalar_subquery()
    )
    return await lock_row(db, model, record_id)


async def lock_record(
    db: AsyncSession, model: type[OwnedRecordT], record_id: UUID, *, new_owner_id: UUID | None = None
) -> OwnedRecordT:
    """Lock the record's member, together with `new_owner_id` if it may be reassigned, then the record."""
    owner_id_subquery = select(model.member_id).where(model.id == record_id).scalar_subquery()
    await lock_members(db, (Member.id == owner_id_subquery) | (Member.id == new_owner_id))
    return await lock_row(db, model, record_id)


async def lock_own_record(
    db: AsyncSession, model: type[OwnedRecordT], record_id: UUID, *, actor: Actor
) -> OwnedRecordT:
    """Raise NotFoundError for another member's record."""
    record = await lock_record(db, model, record_id)
    if record.member_id != actor.member.id:
        raise build_not_found_error(model, record_id)
    return record


async def lock_chat_message(db: AsyncSession, *, message_id: UUID) -> ChatMessage:
    """Lock the sender and the recipient, then the message."""
    message = await get_record(db, ChatMessage, message_id)
    await lock_members(db, Member.id.in_([message.sender_id, message.recipient_id]))
    return await lock_row(db, ChatMessage, message_id)


async def lock_tickets(db: AsyncSession, *conditions: SQLColumnExpression[bool]) -> Sequence[Ticket]:
    return await lock_rows(db, select(Ticket).where(*conditions).order_by(Ticket.id))


async def lock_room_set(db: AsyncSession) -> None:
    """Keep a new room from missing an all-rooms block that is being created or deleted."""
    await lock_name(db, "rooms")


async def lock_rooms(db: AsyncSession, condition: SQLColumnExpression[bool]) -> Sequence[Room]:
    """Serialize the bookings of each room, which would otherwise deadlock on the exclusion constraint."""
    return await lock_rows(db, select(Room).where(~Room.deleted, condition).order_by(Room.id))


async def lock_room(db: AsyncSession, *, room_id: UUID) -> Room:
    room = await lock_row(db, Room, room_id)
    if room.deleted:
        raise build_not_found_error(Room, room_id)
    return room


async def lock_center(db: AsyncSession) -> Center:
    [center] = await lock_rows(db, select(Center))
    return center


async def lock_row(db: AsyncSession, model: type[RecordT], record_id: UUID) -> RecordT:
    record = await find_and_lock_row(db, model, record_id)
    if record is None:
        raise build_not_found_error(model, record_id)
    return record


async def find_and_lock_row(db: AsyncSession, model: type[RecordT], record_id: UUID) -> RecordT | None:
    record: RecordT | None = await db.scalar(select_locked_row(model), {"record_id": record_id})
    return record


@cache
def select_locked_row(model: type[RecordT]) -> Select[RecordT]:
    return add_row_lock(select(model).where(model.id == bindparam("record_id")))


async def lock_rows(db: AsyncSession, statement: Select[ModelT]) -> Sequence[ModelT]:
    return (await db.scalars(add_row_lock(statement))).all()


def add_row_lock(statement: Select[ModelT]) -> Select[ModelT]:
    """Take FOR NO KEY UPDATE, which blocks no foreign key check, and reload the entities."""
    return statement.with_for_update(key_share=True).execution_options(populate_existing=True)


async def lock_name(db: AsyncSession, name: str) -> None:
    """Take an advisory lock, for a resource that has no row."""
    await db.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))
