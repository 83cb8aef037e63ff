"""Opens tickets and adds messages to them."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.core.contract import ErrorCode
from portico.core.errors import ConflictError
from portico.core.images import Renditions
from portico.models.invoice_line import InvoiceLine
from portico.models.member import Member
from portico.models.ticket import IS_TICKET_OPEN, Ticket, TicketMessage, TicketSide, TicketStatus
from portico.schemas.help.tickets import TicketMessageRequest, TicketRequest, TicketResponse
from portico.services.audit import audit_log
from portico.services.common import locks, photos, records
from portico.services.common.actor import Actor
from portico.services.common.message_rate import check_message_rate
from portico.services.help import ticket_access, ticket_notifications, ticket_queries


class TicketMemberUnavailableError(ConflictError):
    code = ErrorCode.TICKET_MEMBER_UNAVAILABLE


async def create_ticket(db: AsyncSession, *, actor: Actor, request: TicketRequest) -> TicketResponse:
    await locks.lock_member(db, member_id=actor.member.id)
    if request.line_id:
        ticket = await lock_or_add_line_ticket(db, actor=actor, line_id=request.line_id)
    else:
        ticket = await add_ticket(db, actor=actor)
    await send_from_member(db, actor=actor, ticket=ticket, message=TicketMessage(text=request.text))
    return await ticket_queries.get_ticket(db, actor=actor, side=TicketSide.MEMBER, ticket_id=ticket.id)


async def lock_or_add_line_ticket(db: AsyncSession, *, actor: Actor, line_id: UUID) -> Ticket:
    line = await records.get_record(db, InvoiceLine, line_id)
    if line.invoice_id is None or line.company_id != actor.billed_company_id:
        raise records.build_not_found_error(InvoiceLine, line_id)
    earlier_tickets = await locks.lock_tickets(
        db, Ticket.member_id == actor.member.id, Ticket.line_id == line.id
    )
    return earlier_tickets[0] if earlier_tickets else await add_ticket(db, actor=actor, line=line)


async def add_ticket(db: AsyncSession, *, actor: Actor, line: InvoiceLine | None = None) -> Ticket:
    ticket = Ticket(
        member_id=actor.member.id,
        company_id=actor.member.company_id,
        invoice_id=line.invoice_id if line else None,
        line_id=line.id if line else None,
        status=TicketStatus.OPEN,
        last_sequence=0,
        last_message_at=actor.now,
    )
    db.add(ticket)
    await db.flush()
    return ticket


async def send_reply(
    db: AsyncSession, *, actor: Actor, side: TicketSide, ticket_id: UUID, request: TicketMessageRequest
) -> TicketResponse:
    ticket = await ticket_access.lock_visible_ticket(db, actor=actor, side=side, ticket_id=ticket_id)
    if side == TicketSide.MEMBER:
        await send_from_member(db, actor=actor, ticket=ticket, message=TicketMessage(text=request.text))
    else:
        await send_from_desk(db, actor=actor, ticket=ticket, text=request.text)
    return await ticket_queries.get_ticket(db, actor=actor, side=side, ticket_id=ticket.id)


async def add_photo(
    db: AsyncSession, *, actor: Actor, ticket_id: UUID, renditions: Renditions
) -> TicketResponse:
    ticket = await ticket_access.lock_visible_ticket(
        db, actor=actor, side=TicketSide.MEMBER, ticket_id=ticket_id
    )
    # A retry after a lost response repeats the last photo.
    if not await ends_with_photo(db, ticket=ticket, renditions=renditions):
        message = TicketMessage(photo_id=await photos.create_photo(db, renditions=renditions))
        await send_from_member(db, actor=actor, ticket=ticket, message=message)
    return await ticket_queries.get_ticket(db, actor=actor, side=TicketSide.MEMBER, ticket_id=ticket.id)


async def ends_with_photo(db: AsyncSession, *, ticket: Ticket, renditions: Renditions) -> bool:
    photo_id = await db.scalar(
        select(TicketMessage.photo_id).filter_by(ticket_id=ticket.id, sequence=ticket.last_sequence)
    )
    return photo_id is not None and await photos.has_same_content(
        db, photo_ids=[photo_id], renditions=renditions
    )


async def send_from_member(db: AsyncSession, *, actor: Actor, ticket: Ticket, message: TicketMessage) -> None:
    """Notify staff only of the first message that they have not read, since each goes to them all."""
    await check_message_rate(db, actor=actor)
    if ticket.unread_side != TicketSide.DESK:
        await ticket_notifications.notify_desk(
            db, actor=actor, ticket=ticket, text=message.text or "Sent a photo"
        )
    ticket.status = TicketStatus.OPEN
    append_message(db, actor=actor, side=TicketSide.MEMBER, ticket=ticket, message=message)


async def send_from_desk(db: AsyncSession, *, actor: Actor, ticket: Ticket, text: str) -> None:
    await check_message_rate(db, actor=actor)
    member = await db.scalar(
        select(Member).join(Ticket).where(Ticket.id == ticket.id, ticket_access.CAN_MEMBER_READ)
    )
    if member is None:
        raise TicketMemberUnavailableError(f"member_id={ticket.member_id} cannot read ticket_id={ticket.id}")
    ticket.status = TicketStatus.OPEN
    append_message(db, actor=actor, side=TicketSide.DESK, ticket=ticket, message=TicketMessage(text=text))
    ticket_notifications.notify_member(db, actor=actor, ticket=ticket, member=member, text=text)
    await audit_log.add_event(db, actor, AuditAction.TICKET_ANSWERED, ticket)


async def add_credit_note(
    db: AsyncSession, *, actor: Actor, credit_note_id: UUID, invoice_id: UUID, line_id: UUID | None
) -> None:
    """Show a credit note in the tickets on its line, or without a line, in the open ones on its invoice.

    The credit note sends its own notification.
    """
    is_answered = Ticket.line_id == line_id if line_id else IS_TICKET_OPEN
    for ticket in await locks.lock_tickets(db, Ticket.invoice_id == invoice_id, is_answered):
        is_unread_on_desk = ticket.unread_side == TicketSide.DESK
        message = TicketMessage(credit_note_id=credit_note_id)
        append_message(db, actor=actor, side=TicketSide.DESK, ticket=ticket, message=message)
        # Staff can issue it from the invoice, without reading the ticket.
        if is_unread_on_desk:
            ticket.unread_side = TicketSide.DESK


def append_message(
    db: AsyncSession, *, actor: Actor, side: TicketSide, ticket: Ticket, message: TicketMessage
) -> None:
    """`message` has only its content set, and `ticket` is locked."""
    ticket.last_sequence += 1
    ticket.last_message_at = actor.now
    ticket.unread_side = TicketSide.DESK if side == TicketSide.MEMBER else TicketSide.MEMBER
    message.ticket_id = ticket.id
    message.sequence = ticket.last_sequence
    message.side = side
    message.sender_id = actor.member.id
    message.sent_at = actor.now
    db.add(message)
    ticket_access.publish_change(db, ticket)
