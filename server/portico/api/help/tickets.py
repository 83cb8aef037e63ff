from fastapi import APIRouter

from portico.api.common.dependencies import CurrentActor, CurrentRuntime, Cursor, Database, DetachedActor
from portico.api.common.idempotency import Idempotency
from portico.api.common.photos import PhotoFile, PhotoId, PhotoResponse, create_photo_upload_router
from portico.api.help.ticket_threads import TicketId, add_thread_routes
from portico.models.ticket import TicketSide
from portico.schemas.help.tickets import TicketPage, TicketRequest, TicketResponse
from portico.services.common import photos
from portico.services.common.photos import PhotoSize
from portico.services.help import ticket_messages, ticket_queries

router = APIRouter(prefix="/tickets", tags=["Help"])
upload_router = create_photo_upload_router("/tickets")
add_thread_routes(router, TicketSide.MEMBER)


@router.get("")
async def list_tickets(db: Database, actor: CurrentActor, cursor: Cursor = None) -> TicketPage:
    return await ticket_queries.list_own_tickets(db, actor=actor, cursor=cursor)


@router.post("", status_code=201)
async def create_ticket(
    body: TicketRequest, db: Database, actor: CurrentActor, idempotency: Idempotency
) -> TicketResponse:
    return idempotency.store_response(await ticket_messages.create_ticket(db, actor=actor, request=body))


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
