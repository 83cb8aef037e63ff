"""The routes that the member and the Desk both have for one ticket."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from portico.api.common.dependencies import CurrentActor, Cursor, Database
from portico.api.common.idempotency import Idempotency
from portico.models.ticket import TicketSide
from portico.schemas.help.tickets import (
    TicketMarkRequest,
    TicketMessagePage,
    TicketMessageRequest,
    TicketResponse,
)
from portico.services.help import ticket_messages, ticket_queries, ticket_states

TicketId = Annotated[UUID, Path(alias="ticketId")]


def add_thread_routes(router: APIRouter, side: TicketSide) -> None:
    """Name each route after `side`, because the name is its OpenAPI operation id."""

    @router.get("/{ticketId}", name=f"get_{side}_ticket")
    async def get_ticket(ticket_id: TicketId, db: Database, actor: CurrentActor) -> TicketResponse:
        return await ticket_queries.get_ticket(db, actor=actor, side=side, ticket_id=ticket_id)

    @router.get("/{ticketId}/messages", name=f"list_{side}_ticket_messages")
    async def list_messages(
        ticket_id: TicketId, db: Database, actor: CurrentActor, cursor: Cursor = None
    ) -> TicketMessagePage:
        return await ticket_queries.list_messages(
            db, actor=actor, side=side, ticket_id=ticket_id, cursor=cursor
        )

    @router.post("/{ticketId}/messages", name=f"send_{side}_ticket_message", status_code=201)
    async def send_message(
        ticket_id: TicketId,
        body: TicketMessageRequest,
        db: Database,
        actor: CurrentActor,
        idempotency: Idempotency,
    ) -> TicketResponse:
        ticket = await ticket_messages.send_reply(
            db, actor=actor, side=side, ticket_id=ticket_id, request=body
        )
        return idempotency.store_response(ticket, subject_member_id=ticket.member.id)

    @router.post("/{ticketId}/read", name=f"mark_{side}_ticket_read", status_code=204)
    async def mark_read(
        ticket_id: TicketId, body: TicketMarkRequest, db: Database, actor: CurrentActor
    ) -> None:
        await ticket_states.mark_read(db, actor=actor, side=side, ticket_id=ticket_id, request=body)
