from fastapi import APIRouter

from portico.api.common.dependencies import CurrentActor, CurrentRuntime, Database, DetachedActor
from portico.api.common.photos import PhotoFile, create_photo_upload_router
from portico.schemas.accounts.profile import ProfileResponse, ProfileUpdate
from portico.services.accounts import account_deletion, profile
from portico.services.common import photos

router = APIRouter(prefix="/me", tags=["Profile"])
upload_router = create_photo_upload_router("/me")


@router.get("")
async def get_profile(actor: CurrentActor) -> ProfileResponse:
    return ProfileResponse.model_validate(actor.member)


@router.patch("")
async def update_profile(body: ProfileUpdate, db: Database, actor: CurrentActor) -> ProfileResponse:
    return await profile.update_profile(db, actor=actor, request=body)


@router.delete("", status_code=204)
async def delete_account(db: Database, actor: CurrentActor) -> None:
    await account_deletion.delete_account(db, actor=actor)


@router.put("/community-rules-acceptance")
async def accept_community_rules(db: Database, actor: CurrentActor) -> ProfileResponse:
    return await profile.accept_community_rules(db, actor=actor)


@upload_router.put("/photo", tags=["Profile"])
async def set_profile_photo(
    file: PhotoFile, runtime: CurrentRuntime, actor: DetachedActor
) -> ProfileResponse:
    renditions = await photos.decode_photo(file)
    async with runtime.begin_transaction() as db:
        return await profile.set_profile_photo(db, actor=actor, renditions=renditions)


@router.delete("/photo")
async def remove_profile_photo(db: Database, actor: CurrentActor) -> ProfileResponse:
    return await profile.set_profile_photo(db, actor=actor, renditions=None)
