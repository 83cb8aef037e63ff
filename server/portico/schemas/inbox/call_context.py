from uuid import UUID

from pydantic import Field

from portico.schemas.common.base import ResponseSchema
from portico.schemas.common.fields import Instant
from portico.schemas.inbox.call_instructions import CallInstructionsResponse


class MemberLocation(ResponseSchema):
    room_name: str
    until: Instant


class Colleague(ResponseSchema):
    id: UUID
    name: str
    phone: str | None
    location: MemberLocation | None


class KnownCaller(ResponseSchema):
    name: str
    number: str | None = Field(description="The latest number that was logged.")
    call_count: int
    last_called_at: Instant


class CallContext(ResponseSchema):
    """What reception needs in order to answer a member's call."""

    greeting: str | None
    instructions: CallInstructionsResponse
    phone: str | None
    location: MemberLocation | None
    colleagues: list[Colleague]
    callers: list[KnownCaller] = Field(description="Of the whole company, the latest first.")
