from portico.api.common.dependencies import CurrentActor, Cursor, Database
from portico.api.common.desk_routers import create_desk_router
from portico.api.common.idempotency import Idempotency
from portico.api.help.announcements import AnnouncementId
from portico.schemas.help.announcements import AnnouncementRequest, AnnouncementResponse, DeskAnnouncementPage
from portico.services.help import announcements

router = create_desk_router("/announcements", permission=None)


@router.get("")
async def list_desk_announcements(
    db: Database, actor: CurrentActor, cursor: Cursor = None
) -> DeskAnnouncementPage:
    return await announcements.list_desk_announcements(db, actor=actor, cursor=cursor)


@router.post("", status_code=201)
async def create_announcement(
    body: AnnouncementRequest, db: Database, actor: CurrentActor, idempotency: Idempotency
) -> AnnouncementResponse:
    return idempotency.store_response(await announcements.create_announcement(db, actor=actor, request=body))


@router.post("/{announcementId}/end")
async def end_announcement(
    announcement_id: AnnouncementId, db: Database, actor: CurrentActor
) -> AnnouncementResponse:
    return await announcements.end_announcement(db, actor=actor, announcement_id=announcement_id)
