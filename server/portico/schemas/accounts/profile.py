from uuid import UUID

from pydantic import Field

from portico.models.member import Role
from portico.schemas.common.base import RequestSchema
from portico.schemas.common.fields import Instant, Name, OptionalName, OptionalText
from portico.schemas.common.member_summary import MemberSummary

MAX_SKILL_COUNT = 20


class ProfileUpdate(RequestSchema):
    """An omitted field keeps its value."""

    title: OptionalName = None
    bio: OptionalText = None
    skills: list[Name] = Field(default_factory=list, max_length=MAX_SKILL_COUNT)
    listed: bool = Field(default_factory=bool)
    notifications_enabled: bool = Field(default_factory=bool)


class PushTokenRequest(RequestSchema):
    token: Name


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
