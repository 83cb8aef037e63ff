from fastapi import APIRouter

from portico.api.common.dependencies import CurrentActor, Database
from portico.api.common.photos import MAX_PHOTO_BYTES, PhotoUpload
from portico.schemas.accounts.profile import ProfileResponse, ProfileUpdate
from portico.services.accounts import account_deletion, profile

router = APIRouter(prefix="/me", tags=["Profile"])


@router.get("")
async def get_profile(actor: CurrentActor) -> ProfileResponse:
    return ProfileResponse.model_validate(actor.member)


@router.patch("")
async def update_profile(body: ProfileUpdate, db: Database, actor: CurrentActor) -> ProfileResponse:
    await profile.update_profile(db, member=actor.member, update=body)
    return ProfileResponse.model_validate(actor.member)


@router.delete("", status_code=204)
async def delete_account(db: Database, actor: CurrentActor) -> None:
    await account_deletion.delete_account(db, actor=actor)


@router.put("/photo", max_body_size=MAX_PHOTO_BYTES)
async def set_profile_photo(file: PhotoUpload, db: Database, actor: CurrentActor) -> ProfileResponse:
    await profile.replace_photo(db, member=actor.member, content=file)
    return ProfileResponse.model_validate(actor.member)


@router.delete("/photo")
async def remove_profile_photo(db: Database, actor: CurrentActor) -> ProfileResponse:
    await profile.replace_photo(db, member=actor.member, content=None)
    return ProfileResponse.model_validate(actor.member)
