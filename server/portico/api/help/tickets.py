from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from portico.api.common.dependencies import CurrentActor, CurrentRuntime, Cursor, Database, DetachedActor
from portico.api.common.idempotency import Idempotency
from portico.api.common.photos import PhotoFile, PhotoId, PhotoResponse, create_photo_upload_router
from portico.models.ticket import TicketSide
from portico.schemas.help.tickets import (
    TicketMarkRequest,
    TicketMessagePage,
    TicketMessageRequest,
    TicketPage,
    TicketRequest,
    TicketResponse,
)
from portico.services.common import photos
from portico.services.common.photos import PhotoSize
from portico.services.help import ticket_messages, ticket_queries, ticket_states

router = APIRouter(prefix="/tickets", tags=["Help"])
upload_router = create_photo_upload_router("/tickets")

TicketId = Annotated[UUID, Path(alias="ticketId")]


@router.get("")
async def list_tickets(db: Database, actor: CurrentActor, cursor: Cursor = None) -> TicketPage:
    return await ticket_queries.list_own_tickets(db, actor=actor, cursor=cursor)


@router.post("", status_code=201)
async def create_ticket(
    body: TicketRequest, db: Database, actor: CurrentActor, idempotency: Idempotency
) -> TicketResponse:
    return idempotency.store_response(await ticket_messages.create_ticket(db, actor=actor, request=body))


@router.get("/{ticketId}")
async def get_ticket(ticket_id: TicketId, db: Database, actor: CurrentActor) -> TicketResponse:
    return await ticket_queries.get_ticket(db, actor=actor, side=TicketSide.MEMBER, ticket_id=ticket_id)


@router.get("/{ticketId}/messages")
async def list_ticket_messages(
    ticket_id: TicketId, db: Database, actor: CurrentActor, cursor: Cursor = None
) -> TicketMessagePage:
    return await ticket_queries.list_messages(
        db, actor=actor, side=TicketSide.MEMBER, ticket_id=ticket_id, cursor=cursor
    )


@router.post("/{ticketId}/messages", status_code=201)
async def send_ticket_message(
    ticket_id: TicketId,
    body: TicketMessageRequest,
    db: Database,
    actor: CurrentActor,
    idempotency: Idempotency,
) -> TicketResponse:
    ticket = await ticket_messages.reply_as_member(db, actor=actor, ticket_id=ticket_id, request=body)
    return idempotency.store_response(ticket)


@router.post("/{ticketId}/read", status_code=204)
async def mark_ticket_read(
    ticket_id: TicketId, body: TicketMarkRequest, db: Database, actor: CurrentActor
) -> None:
    await ticket_states.mark_read(db, actor=actor, side=TicketSide.MEMBER, ticket_id=ticket_id, request=body)


@upload_router.post("/{ticketId}/photos", status_code=201, tags=["Help"])
async def add_ticket_photo(
    ticket_id: TicketId, file: PhotoFile, actor: DetachedActor, runtime: CurrentRuntime
) -> TicketResponse:
    renditions = await photos.decode_photo(file)
    async with runtime.begin_transaction() as db:
        return await ticket_messages.add_photo(db, actor=actor, ticket_id=ticket_id, renditions=renditions)


@router.get("/{ticketId}/photos/{photoId}", response_class=PhotoResponse)
async def get_ticket_photo(
    ticket_id: TicketId, photo_id: PhotoId, db: Database, actor: CurrentActor, size: PhotoSize = "full"
) -> PhotoResponse:
    content = await ticket_queries.get_photo(
        db, actor=actor, ticket_id=ticket_id, photo_id=photo_id, size=size
    )
    return PhotoResponse(content)
