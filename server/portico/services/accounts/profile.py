from sqlalchemy.ext.asyncio import AsyncSession

from portico.models.member import Member
from portico.schemas.accounts.profile import ProfileUpdate
from portico.services.common import events, members, photos


async def update_profile(db: AsyncSession, *, member: Member, update: ProfileUpdate) -> None:
    """Locks and reloads the member, so that a concurrent rename or deletion is not overwritten."""
    await members.get_member(db, member_id=member.id, for_update=True)
    for field_name, value in update.model_dump(exclude_unset=True).items():
        setattr(member, field_name, value)
    members.update_search_columns(member)
    publish_profile_change(db, member=member)


async def replace_photo(db: AsyncSession, *, member: Member, content: bytes | None) -> None:
    """None removes the photo. Locks the member, so that concurrent uploads leave no unreferenced photo."""
    photo_id = None if content is None else await photos.create_photo(db, content=content)
    await members.get_member(db, member_id=member.id, for_update=True)
    await photos.delete_photo(db, photo_id=member.photo_id)
    member.photo_id = photo_id
    publish_profile_change(db, member=member)


def publish_profile_change(db: AsyncSession, *, member: Member) -> None:
    events.publish_event(db, "profile:changed", {}, channels=[events.get_member_channel(member.id)])
