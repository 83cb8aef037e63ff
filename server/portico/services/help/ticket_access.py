"""Who sees a ticket. One that questions a charge is as private as its invoice, since replies discuss it."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, false, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ChangeEvent
from portico.core.prebuilt import Bindable
from portico.models.member import IS_ACTIVE_STAFF, Member, Permission
from portico.models.ticket import Ticket, TicketSide
from portico.services.common import events, locks, records
from portico.services.common.actor import Actor

HAS_NO_CHARGE = Ticket.invoice_id.is_(None)
# For a statement that joins the ticket's member.
CAN_MEMBER_READ = Member.active & (
    HAS_NO_CHARGE | (Member.is_billing_contact & (Member.company_id == Ticket.company_id))
)


def match_own_ticket(
    member_id: Bindable[UUID], billed_company_id: Bindable[UUID | None]
) -> ColumnElement[bool]:
    return (Ticket.member_id == member_id) & (HAS_NO_CHARGE | (Ticket.company_id == billed_company_id))


def match_desk_ticket(*, has_billing: bool) -> ColumnElement[bool]:
    return true() if has_billing else HAS_NO_CHARGE


def match_visible_ticket(actor: Actor, side: TicketSide) -> ColumnElement[bool]:
    if side == TicketSide.MEMBER:
        return match_own_ticket(actor.member.id, actor.billed_company_id)
    if not actor.is_staff:
        return false()
    return match_desk_ticket(has_billing=actor.has_permission(Permission.BILLING))


async def get_ticket_member_id(db: AsyncSession, *, actor: Actor, side: TicketSide, ticket_id: UUID) -> UUID:
    """Raise NotFoundError unless the actor sees the ticket from `side`."""
    member_id = await db.scalar(
        select(Ticket.member_id).where(Ticket.id == ticket_id, match_visible_ticket(actor, side))
    )
    if member_id is None:
        raise records.build_not_found_error(Ticket, ticket_id)
    return member_id


async def lock_visible_ticket(db: AsyncSession, *, actor: Actor, side: TicketSide, ticket_id: UUID) -> Ticket:
    """Lock the actor and the ticket's member, then the ticket."""
    member_id = await get_ticket_member_id(db, actor=actor, side=side, ticket_id=ticket_id)
    await locks.lock_actor_and_partner(db, actor=actor, partner_id=member_id)
    return await locks.lock_row(db, Ticket, ticket_id)


async def list_desk_readers(db: AsyncSession, ticket: Ticket) -> Sequence[Member]:
    statement = select(Member).where(IS_ACTIVE_STAFF)
    if ticket.invoice_id:
        statement = statement.where(Member.permissions.contains([Permission.BILLING]))
    return (await db.scalars(statement)).all()


def publish_change(db: AsyncSession, ticket: Ticket) -> None:
    staff_channel = events.BILLING_STAFF_CHANNEL if ticket.invoice_id else events.STAFF_CHANNEL
    events.publish_event(
        db, ChangeEvent.TICKET, channels=[events.get_member_channel(ticket.member_id), staff_channel]
    )
