from sqlalchemy.ext.asyncio import AsyncSession

from portico.models.member import Member
from portico.schemas.profile import ProfileUpdate
from portico.services import events, members


def update_profile(db: AsyncSession, *, member: Member, update: ProfileUpdate) -> None:
    for field_name, value in update.model_dump(exclude_unset=True).items():
        setattr(member, field_name, value)
    members.update_search_columns(member)
    publish_profile_change(db, member=member)


def publish_profile_change(db: AsyncSession, *, member: Member) -> None:
    events.publish_event(db, "profile:changed", {}, channels=[events.get_member_channel(member.id)])
