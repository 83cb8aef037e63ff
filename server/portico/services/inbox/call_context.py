from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.database import aggregate_first
from portico.core.dates import get_day_bounds
from portico.models.booking import IS_CONFIRMED, Booking
from portico.models.company import Company
from portico.models.member import Member
from portico.models.phone_message import PhoneMessage
from portico.models.room import Room
from portico.schemas.inbox.call_context import CallContext, Colleague, KnownCaller, MemberLocation
from portico.services.common import members
from portico.services.common.actor import Actor
from portico.services.inbox import call_instructions

MAX_CALLER_COUNT = 200


async def get_call_context(db: AsyncSession, *, actor: Actor, member_id: UUID) -> CallContext:
    member = await members.get_member(db, member_id=member_id)
    select_colleagues = (
        select(Member.id, Member.name, Member.phone)
        .join_from(Member, Company)
        .where(
            Member.company_id == member.company_id,
            ~members.match_departed(actor.today),
            Member.id != member.id,
        )
    )
    colleagues = (await db.execute(select_colleagues.order_by(Member.sort_name, Member.id))).all()
    locations_by_member_id = await find_locations(
        db, actor=actor, member_ids=[member.id, *(colleague.id for colleague in colleagues)]
    )
    return CallContext(
        greeting=await db.scalar(select(Company.greeting).where(Company.id == member.company_id)),
        instructions=await call_instructions.get_instructions(db, actor=actor, member_id=member.id),
        phone=member.phone,
        location=locations_by_member_id.get(member.id),
        colleagues=[
            Colleague(**colleague._asdict(), location=locations_by_member_id.get(colleague.id))
            for colleague in colleagues
        ],
        callers=await list_known_callers(db, company_id=member.company_id),
    )


async def find_locations(
    db: AsyncSession, *, actor: Actor, member_ids: Collection[UUID]
) -> dict[UUID, MemberLocation]:
    """Return the room of each member's running booking. Back-to-back bookings of that room count as one."""
    day_start, day_end = get_day_bounds(actor.today, actor.center.zone)
    statement = (
        select(Room.name, Booking.member_id, Booking.room_id, Booking.start, Booking.end)
        .join_from(Booking, Room)
        .where(Booking.member_id.in_(member_ids), Booking.start.between(day_start, day_end))
        .where(IS_CONFIRMED, Booking.end > actor.now)
        .order_by(Booking.start)
    )
    locations: dict[UUID, MemberLocation] = {}
    room_ids: dict[UUID, UUID] = {}
    for room_name, member_id, room_id, start, end in await db.execute(statement):
        if member_id not in locations and start <= actor.now:
            locations[member_id] = MemberLocation(room_name=room_name, until=end)
            room_ids[member_id] = room_id
        elif room_ids.get(member_id) == room_id and start == locations[member_id].until:
            locations[member_id].until = end
    return locations


async def list_known_callers(db: AsyncSession, *, company_id: UUID) -> list[KnownCaller]:
    """Group the company's phone messages by the caller's name, ignoring case."""
    latest_first = PhoneMessage.received_at.desc()
    number = PhoneMessage.caller_number
    last_called_at = func.max(PhoneMessage.received_at).label("last_called_at")
    statement = (
        select(
            aggregate_first(PhoneMessage.caller_name, latest_first).label("name"),
            aggregate_first(number, number.is_(None), latest_first).label("number"),
            func.count().label("call_count"),
            last_called_at,
        )
        .where(PhoneMessage.member_id.in_(select(Member.id).where(Member.company_id == company_id)))
        .group_by(func.lower(PhoneMessage.caller_name))
        .order_by(last_called_at.desc())
        .limit(MAX_CALLER_COUNT)
    )
    return [KnownCaller.model_validate(row) for row in await db.execute(statement)]
