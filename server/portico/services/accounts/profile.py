from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ChangeEvent
from portico.core.images import Renditions
from portico.models.member import Member
from portico.schemas.accounts.profile import ProfileResponse, ProfileUpdate
from portico.services.common import events, locks, members, photos
from portico.services.common.actor import Actor
from portico.services.common.versions import advance_version
from portico.services.community import directory_changes


async def update_profile(db: AsyncSession, *, actor: Actor, request: ProfileUpdate) -> ProfileResponse:
    member = await locks.lock_member(db, member_id=actor.member.id)
    advance_version(member, request)
    was_in_directory = directory_changes.is_in_directory(member)
    had_notifications = member.notifications_enabled
    for field_name, value in request.model_dump().items():
        setattr(member, field_name, value)
    members.update_search_columns(member)
    directory_changes.publish_if_changed(db, member=member, was_in_directory=was_in_directory)
    if member.notifications_enabled != had_notifications:
        events.publish_event(db, ChangeEvent.MEMBER, channels=[events.STAFF_CHANNEL])
    publish_profile_change(db, member=member)
    return ProfileResponse.model_validate(member)


async def set_profile_photo(
    db: AsyncSession, *, actor: Actor, renditions: Renditions | None
) -> ProfileResponse:
    member = await locks.lock_member(db, member_id=actor.member.id)
    await photos.replace_photo(db, owner=member, renditions=renditions)
    publish_profile_change(db, member=member)
    return ProfileResponse.model_validate(member)


async def accept_community_rules(db: AsyncSession, *, actor: Actor) -> ProfileResponse:
    """Record the first acceptance. Chat does not require it, because a 1.0.0 app cannot ask for it."""
    member = await locks.lock_member(db, member_id=actor.member.id)
    member.community_rules_accepted_at = member.community_rules_accepted_at or actor.now
    publish_profile_change(db, member=member)
    return ProfileResponse.model_validate(member)


def publish_profile_change(db: AsyncSession, *, member: Member) -> None:
    events.publish_event(db, ChangeEvent.PROFILE, channels=[events.get_member_channel(member.id)])
