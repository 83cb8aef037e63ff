from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from portico.models.guest import GuestStatus
from portico.schemas.common.base import Page, RequestSchema, ResponseSchema
from portico.schemas.common.fields import Instant, ShortText
from portico.schemas.common.member_summary import MemberSummary

GuestPeriod = Literal["upcoming", "past"]


class GuestRequest(RequestSchema):
    name: ShortText
    expected_at: datetime = Field(description="Without a UTC offset, a wall-clock time at the center.")


class GuestResponse(ResponseSchema):
    id: UUID
    member_id: UUID
    name: str
    expected_at: Instant
    status: GuestStatus
    checked_in_at: Instant | None


class GuestPage(Page[GuestResponse]):
    pass


class DeskGuest(GuestResponse):
    member: MemberSummary


class DeskGuestPage(Page[DeskGuest]):
    pass
