from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from portico.models.member import Permission, Role
from portico.schemas.common.base import EditRequest, RequestSchema, VersionedResponse
from portico.schemas.common.fields import Instant, OptionalLongText, OptionalShortText, ShortText
from portico.schemas.common.member_summary import MemberSummary

MAX_SKILL_COUNT = 20


class ProfileUpdate(EditRequest):
    """An omitted field keeps its value."""

    title: OptionalShortText | MISSING = MISSING
    phone: OptionalShortText | MISSING = MISSING
    bio: OptionalLongText | MISSING = MISSING
    skills: Annotated[list[ShortText], Field(max_length=MAX_SKILL_COUNT)] | MISSING = MISSING
    listed: bool | MISSING = MISSING
    notifications_enabled: bool | MISSING = MISSING


class PushTokenRequest(RequestSchema):
    token: ShortText


class ProfileResponse(MemberSummary, VersionedResponse):
    """A member's whole record, for that member and for staff."""

    email: str
    phone: str | None
    company_id: UUID
    is_billing_contact: bool
    end_date: date | None
    title: str | None
    bio: str | None
    skills: list[str]
    role: Role
    permissions: list[Permission]
    listed: bool
    notifications_enabled: bool
    plan_id: UUID | None
    created_at: Instant
    community_rules_accepted_at: Instant | None
