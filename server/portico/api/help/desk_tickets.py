from portico.api.common.dependencies import CurrentActor, Cursor, Database
from portico.api.common.desk_routers import create_desk_router
from portico.api.help.ticket_threads import TicketId, add_thread_routes
from portico.models.ticket import TicketSide, TicketStatus
from portico.schemas.help.tickets import DeskTicketPage, TicketMarkRequest, TicketResponse
from portico.services.help import ticket_queries, ticket_states

router = create_desk_router("/tickets", permission=None)
add_thread_routes(router, TicketSide.DESK)


@router.get("")
async def list_desk_tickets(
    db: Database, actor: CurrentActor, status: TicketStatus = TicketStatus.OPEN, cursor: Cursor = None
) -> DeskTicketPage:
    return await ticket_queries.list_desk_tickets(db, actor=actor, status=status, cursor=cursor)


@router.post("/{ticketId}/resolve")
async def resolve_ticket(
    ticket_id: TicketId, body: TicketMarkRequest, db: Database, actor: CurrentActor
) -> TicketResponse:
    return await ticket_states.resolve_ticket(db, actor=actor, ticket_id=ticket_id, request=body)


@router.post("/{ticketId}/reopen")
async def reopen_ticket(ticket_id: TicketId, db: Database, actor: CurrentActor) -> TicketResponse:
    return await ticket_states.reopen_ticket(db, actor=actor, ticket_id=ticket_id)
