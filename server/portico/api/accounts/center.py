from fastapi import APIRouter

from portico.api.common.dependencies import CurrentActor, CurrentRuntime, Database
from portico.api.common.photos import PhotoId, PhotoResponse
from portico.schemas.accounts.center import CenterResponse
from portico.services.accounts import center_logo
from portico.services.common import center
from portico.services.common.photos import PhotoSize

router = APIRouter(tags=["Center"])


@router.get("/center")
async def get_center(actor: CurrentActor, runtime: CurrentRuntime) -> CenterResponse:
    return center.build_center_response(actor=actor, adapters=runtime.adapters)


@router.get("/center/logos/{photoId}", response_class=PhotoResponse)
async def get_center_logo(
    photo_id: PhotoId, db: Database, _actor: CurrentActor, size: PhotoSize = "full"
) -> PhotoResponse:
    return PhotoResponse(await center_logo.get_logo(db, photo_id=photo_id, size=size))
