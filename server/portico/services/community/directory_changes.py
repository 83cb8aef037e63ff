"""Every open app refetches the directory on its event, so only a member who enters or leaves it sends one."""

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ChangeEvent
from portico.models.member import Member, Role
from portico.services.common import events


def is_in_directory(member: Member) -> bool:
    """Evaluate directory.IS_IN_DIRECTORY for a loaded member."""
    return member.active and (member.listed or member.role == Role.STAFF)


def publish_if_changed(db: AsyncSession, *, member: Member, was_in_directory: bool) -> None:
    if is_in_directory(member) != was_in_directory:
        publish_change(db)


def publish_change(db: AsyncSession) -> None:
    events.publish_event(db, ChangeEvent.DIRECTORY, channels=[events.CENTER_CHANNEL])
