from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from portico.api.common.dependencies import CurrentActor, Database
from portico.schemas.help.announcements import AnnouncementPage
from portico.services.help import announcements

router = APIRouter(prefix="/announcements", tags=["Help"])

AnnouncementId = Annotated[UUID, Path(alias="announcementId")]


@router.get("")
async def list_announcements(db: Database, actor: CurrentActor) -> AnnouncementPage:
    """Every announcement that has not ended, including those dismissed from Home."""
    return await announcements.list_announcements(db, actor=actor)


@router.put("/{announcementId}/dismissal", status_code=204)
async def dismiss_announcement(announcement_id: AnnouncementId, db: Database, actor: CurrentActor) -> None:
    await announcements.dismiss_announcement(db, actor=actor, announcement_id=announcement_id)


@router.delete("/{announcementId}/dismissal", status_code=204)
async def undo_announcement_dismissal(
    announcement_id: AnnouncementId, db: Database, actor: CurrentActor
) -> None:
    await announcements.undo_dismissal(db, actor=actor, announcement_id=announcement_id)
