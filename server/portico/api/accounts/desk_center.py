from portico.api.common.dependencies import CurrentActor, CurrentRuntime, Database, DetachedActor
from portico.api.common.desk_routers import create_desk_router, create_desk_upload_router
from portico.api.common.photos import PhotoFile
from portico.models.member import Permission
from portico.schemas.accounts.center import CenterChoices, CenterResponse, CenterUpdate
from portico.services.accounts import center_logo, center_settings
from portico.services.common import photos

router = create_desk_router("/center", permission=Permission.ADMIN)
upload_router = create_desk_upload_router("/center", permission=Permission.ADMIN)


@router.get("/choices")
async def list_center_choices(db: Database, actor: CurrentActor) -> CenterChoices:
    return await center_settings.list_choices(db, actor=actor)


@router.patch("")
async def update_center(
    body: CenterUpdate, db: Database, actor: CurrentActor, runtime: CurrentRuntime
) -> CenterResponse:
    return await center_settings.update_center(db, actor=actor, request=body, adapters=runtime.adapters)


@upload_router.put("/logo")
async def set_center_logo(file: PhotoFile, actor: DetachedActor, runtime: CurrentRuntime) -> CenterResponse:
    renditions = await photos.decode_photo(file)
    async with runtime.begin_transaction() as db:
        return await center_logo.set_logo(db, actor=actor, renditions=renditions, adapters=runtime.adapters)


@router.delete("/logo")
async def delete_center_logo(db: Database, actor: CurrentActor, runtime: CurrentRuntime) -> CenterResponse:
    return await center_logo.set_logo(db, actor=actor, renditions=None, adapters=runtime.adapters)
