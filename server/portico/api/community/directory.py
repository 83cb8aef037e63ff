from fastapi import APIRouter

from portico.api.common.dependencies import CurrentActor, Cursor, Database, MemberId, SearchQuery
from portico.api.common.photos import PhotoId, PhotoResponse
from portico.schemas.community.directory import DirectoryPage, PublicProfileResponse
from portico.services.common.photos import PhotoSize
from portico.services.community import directory

router = APIRouter(prefix="/members", tags=["Directory"])


@router.get("")
async def search_directory(
    db: Database, actor: CurrentActor, query: SearchQuery = "", skill: SearchQuery = "", cursor: Cursor = None
) -> DirectoryPage:
    return await directory.search_members(db, actor=actor, query=query, skill=skill, cursor=cursor)


@router.get("/{memberId}")
async def get_public_profile(member_id: MemberId, db: Database, actor: CurrentActor) -> PublicProfileResponse:
    return await directory.get_profile(db, actor=actor, member_id=member_id)


@router.get("/{memberId}/photos/{photoId}", response_class=PhotoResponse)
async def get_member_photo(
    member_id: MemberId, photo_id: PhotoId, db: Database, actor: CurrentActor, size: PhotoSize = "full"
) -> PhotoResponse:
    return PhotoResponse(
        await directory.get_profile_photo(db, actor=actor, member_id=member_id, photo_id=photo_id, size=size)
    )
