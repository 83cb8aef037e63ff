"""Socket events, sent after the commit."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ChangeEvent
from portico.models.member import Member, Permission, Role
from portico.services.common.runtime import start_after_commit

CENTER_CHANNEL = "center"
STAFF_CHANNEL = "staff"
BILLING_STAFF_CHANNEL = "staff:billing"


def get_member_channel(member_id: UUID) -> str:
    return f"member:{member_id}"


def get_company_channel(company_id: UUID) -> str:
    return f"company:{company_id}"


def get_session_channel(session_id: UUID) -> str:
    return f"session:{session_id}"


def list_member_channels(member: Member) -> list[str]:
    """List the channels that each socket of `member` joins."""
    channels = [get_member_channel(member.id), get_company_channel(member.company_id), CENTER_CHANNEL]
    if member.role == Role.STAFF:
        channels.append(STAFF_CHANNEL)
    if Permission.BILLING in member.permissions:
        channels.append(BILLING_STAFF_CHANNEL)
    return channels


def publish_event(
    db: AsyncSession, name: str, *, channels: Sequence[str], payload: Mapping[str, object] | None = None
) -> None:
    start_after_commit(db, lambda runtime: runtime.publisher.publish_event(name, payload or {}, channels))


def publish_change(db: AsyncSession, event: ChangeEvent, *, member_id: UUID) -> None:
    """Send `event` to the member and to staff."""
    publish_event(db, event, channels=[get_member_channel(member_id), STAFF_CHANNEL])


def publish_company_change(db: AsyncSession, event: ChangeEvent, *, company_id: UUID) -> None:
    """Send `event` to the company's members, and to the staff who may read what has changed."""
    staff_channel = BILLING_STAFF_CHANNEL if event == ChangeEvent.INVOICE else STAFF_CHANNEL
    publish_event(db, event, channels=[get_company_channel(company_id), staff_channel])


def disconnect_channel(db: AsyncSession, channel: str) -> None:
    start_after_commit(db, lambda runtime: runtime.publisher.disconnect_channel(channel))
