from datetime import date
from typing import Literal
from uuid import UUID

from pydantic import Field

from portico.models.plan import ServiceCode
from portico.schemas.common.base import Page, RequestSchema, ResponseSchema
from portico.schemas.common.company_summary import CompanySummary
from portico.schemas.common.fields import (
    MAX_QUANTITY,
    DateInput,
    Instant,
    Money,
    Month,
    OptionalShortText,
    Quantity,
)


class ServiceUsage(ResponseSchema):
    service_code: ServiceCode
    included: Quantity
    used: Quantity
    remaining: Quantity
    unit_price: Money
    overage_quantity: Quantity
    overage_amount: Money
    # The part of `overage_amount` that no invoice holds; negative if a credit is due.
    unbilled_amount: Money


class UsageResponse(ResponseSchema):
    month: Month
    period_start: date
    period_end: date
    # The names of the company's plans in that month, joined by " + ".
    plan_name: str | None
    services: list[ServiceUsage]
    overage_amount: Money


class UsageShare(ResponseSchema):
    """What one member used of one service."""

    service_code: ServiceCode
    member_id: UUID
    member_name: str
    used: Quantity


class PooledUsage(UsageResponse):
    company: CompanySummary
    # The company's active members today.
    member_count: int
    # Largest first. A member who is no billing contact gets only their own.
    shares: list[UsageShare]


class UsageEntryRequest(RequestSchema):
    member_id: UUID
    # Bookings and mail notices write the other services' entries.
    service_code: Literal[ServiceCode.COPIES, ServiceCode.GUEST_PASSES]
    quantity: int = Field(gt=0, le=int(MAX_QUANTITY))
    description: OptionalShortText = None
    occurred_on: DateInput | None = Field(default=None, description="Defaults to today.")


class UsageEntryResponse(ResponseSchema):
    id: UUID
    service_code: ServiceCode
    quantity: Quantity
    occurred_at: Instant
    member_id: UUID
    member_name: str
    # Null on a colleague's entry.
    description: str | None
    source_id: UUID | None
    recorded_by_name: str | None
    # True if staff recorded it. On Desk, an entry whose overage is invoiced also needs `billing`.
    is_deletable: bool


class UsageEntryPage(Page[UsageEntryResponse]):
    item_count: int
