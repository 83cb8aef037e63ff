from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from portico.models.guest import GuestStatus
from portico.schemas.common.base import Page, RequestSchema, ResponseSchema
from portico.schemas.common.fields import DateInput, Instant, Money, ShortText, ShownAmount
from portico.schemas.common.member_summary import MemberSummary

GuestPeriod = Literal["upcoming", "past"]


class GuestRequest(RequestSchema):
    name: ShortText
    expected_at: datetime = Field(description="Without a UTC offset, a wall-clock time at the center.")
    expected_amount: ShownAmount = None


class GuestPreviewRequest(RequestSchema):
    date: DateInput


class CheckInRequest(RequestSchema):
    expected_amount: ShownAmount = None


class WalkInPreviewRequest(RequestSchema):
    member_id: UUID


class WalkInRequest(RequestSchema):
    member_id: UUID
    name: ShortText
    expected_amount: ShownAmount = None


class GuestPreview(ResponseSchema):
    # What one more guest pass costs.
    overage_amount: Money


class GuestResponse(ResponseSchema):
    id: UUID
    member_id: UUID
    name: str
    expected_at: Instant
    status: GuestStatus
    checked_in_at: Instant | None


class GuestPage(Page[GuestResponse]):
    item_count: int


class DeskGuest(GuestResponse):
    member: MemberSummary
    is_walk_in: bool
    # What a check-in would cost the host now. Null unless the guest is expected today.
    overage_amount: Money | None = None
    # True for a check-in of today, unless its pass is invoiced and the actor lacks `billing`.
    is_undoable: bool = False


class DeskGuestPage(Page[DeskGuest]):
    guest_count: int
