from portico.api.common.dependencies import CurrentActor, Cursor, Database
from portico.api.common.desk_routers import create_desk_router
from portico.api.common.idempotency import Idempotency
from portico.api.help.tickets import TicketId
from portico.models.ticket import TicketSide, TicketStatus
from portico.schemas.help.tickets import (
    DeskTicketPage,
    TicketMarkRequest,
    TicketMessagePage,
    TicketMessageRequest,
    TicketResponse,
)
from portico.services.help import ticket_messages, ticket_queries, ticket_states

router = create_desk_router("/tickets", permission=None)


@router.get("")
async def list_desk_tickets(
    db: Database, actor: CurrentActor, status: TicketStatus = TicketStatus.OPEN, cursor: Cursor = None
) -> DeskTicketPage:
    return await ticket_queries.list_desk_tickets(db, actor=actor, status=status, cursor=cursor)


@router.get("/{ticketId}")
async def get_desk_ticket(ticket_id: TicketId, db: Database, actor: CurrentActor) -> TicketResponse:
    return await ticket_queries.get_ticket(db, actor=actor, side=TicketSide.DESK, ticket_id=ticket_id)


@router.get("/{ticketId}/messages")
async def list_desk_ticket_messages(
    ticket_id: TicketId, db: Database, actor: CurrentActor, cursor: Cursor = None
) -> TicketMessagePage:
    return await ticket_queries.list_messages(
        db, actor=actor, side=TicketSide.DESK, ticket_id=ticket_id, cursor=cursor
    )


@router.post("/{ticketId}/messages", status_code=201)
async def send_desk_ticket_message(
    ticket_id: TicketId,
    body: TicketMessageRequest,
    db: Database,
    actor: CurrentActor,
    idempotency: Idempotency,
) -> TicketResponse:
    ticket = await ticket_messages.reply_as_desk(db, actor=actor, ticket_id=ticket_id, request=body)
    return idempotency.store_response(ticket, subject_member_id=ticket.member.id)


@router.post("/{ticketId}/read", status_code=204)
async def mark_desk_ticket_read(
    ticket_id: TicketId, body: TicketMarkRequest, db: Database, actor: CurrentActor
) -> None:
    await ticket_states.mark_read(db, actor=actor, side=TicketSide.DESK, ticket_id=ticket_id, request=body)


@router.post("/{ticketId}/resolve")
async def resolve_ticket(
    ticket_id: TicketId, body: TicketMarkRequest, db: Database, actor: CurrentActor
) -> TicketResponse:
    return await ticket_states.resolve_ticket(db, actor=actor, ticket_id=ticket_id, request=body)


@router.post("/{ticketId}/reopen")
async def reopen_ticket(ticket_id: TicketId, db: Database, actor: CurrentActor) -> TicketResponse:
    return await ticket_states.reopen_ticket(db, actor=actor, ticket_id=ticket_id)
