"""Changes to a ticket other than new messages."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.core.contract import ErrorCode
from portico.core.errors import ConflictError
from portico.models.ticket import Ticket, TicketMessage, TicketSide, TicketStatus
from portico.schemas.help.tickets import TicketMarkRequest, TicketResponse
from portico.services.audit import audit_log
from portico.services.common import photos
from portico.services.common.actor import Actor
from portico.services.help import ticket_access, ticket_queries
from portico.services.notifications import outbox


class TicketChangedError(ConflictError):
    code = ErrorCode.TICKET_CHANGED


async def mark_read(
    db: AsyncSession, *, actor: Actor, side: TicketSide, ticket_id: UUID, request: TicketMarkRequest
) -> None:
    """Do nothing if a message has arrived after `request.last_sequence`."""
    ticket = await ticket_access.lock_visible_ticket(db, actor=actor, side=side, ticket_id=ticket_id)
    if ticket.unread_side != side or request.last_sequence < ticket.last_sequence:
        return
    ticket.unread_side = None
    ticket_access.publish_change(db, ticket)


async def resolve_ticket(
    db: AsyncSession, *, actor: Actor, ticket_id: UUID, request: TicketMarkRequest
) -> TicketResponse:
    """Raise TicketChangedError if the member has sent a message that staff were not shown."""
    ticket = await ticket_access.lock_visible_ticket(
        db, actor=actor, side=TicketSide.DESK, ticket_id=ticket_id
    )
    if ticket.unread_side == TicketSide.DESK:
        if request.last_sequence < ticket.last_sequence:
            raise TicketChangedError(f"lastSequence={request.last_sequence}, expected {ticket.last_sequence}")
        ticket.unread_side = None
    if ticket.status != TicketStatus.RESOLVED:
        ticket.status = TicketStatus.RESOLVED
        await audit_log.add_event(db, actor, AuditAction.TICKET_RESOLVED, ticket)
    ticket_access.publish_change(db, ticket)
    return await ticket_queries.get_ticket(db, actor=actor, side=TicketSide.DESK, ticket_id=ticket.id)


async def reopen_ticket(db: AsyncSession, *, actor: Actor, ticket_id: UUID) -> TicketResponse:
    ticket = await ticket_access.lock_visible_ticket(
        db, actor=actor, side=TicketSide.DESK, ticket_id=ticket_id
    )
    if ticket.status != TicketStatus.OPEN:
        ticket.status = TicketStatus.OPEN
        await audit_log.add_event(db, actor, AuditAction.TICKET_REOPENED, ticket)
    ticket_access.publish_change(db, ticket)
    return await ticket_queries.get_ticket(db, actor=actor, side=TicketSide.DESK, ticket_id=ticket.id)


async def erase_member_tickets(db: AsyncSession, *, member_id: UUID) -> None:
    """The replies that a staff member wrote in other members' tickets stay."""
    is_own = Ticket.member_id == member_id
    photo_ids = (await db.scalars(select(TicketMessage.photo_id).join(Ticket).where(is_own))).all()
    for ticket in (await db.scalars(delete(Ticket).where(is_own).returning(Ticket))).all():
        await outbox.withdraw_notifications(db, source_id=ticket.id)
        ticket_access.publish_change(db, ticket)
    await photos.delete_photos(db, photo_ids=photo_ids)
