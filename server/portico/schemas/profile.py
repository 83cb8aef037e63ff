from uuid import UUID

from portico.models.member import Role
from portico.schemas.fields import Instant
from portico.schemas.member_summary import MemberSummary


class ProfileResponse(MemberSummary):
    """A member's whole record, for that member and for staff."""

    email: str
    title: str | None
    bio: str | None
    skills: list[str]
    role: Role
    listed: bool
    notifications_enabled: bool
    plan_id: UUID | None
    created_at: Instant
