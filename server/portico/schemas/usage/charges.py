"""Subscriptions and pending items."""

from datetime import date
from uuid import UUID

from pydantic import MISSING, Field

from portico.schemas.common.base import EditRequest, RequestSchema, VersionedResponse
from portico.schemas.common.fields import (
    DateInput,
    Instant,
    Money,
    MoneyInput,
    Quantity,
    QuantityInput,
    ShortText,
)


class ItemRequest(RequestSchema):
    description: ShortText
    quantity: QuantityInput
    unit_price: MoneyInput = Field(description="A negative price is a discount.")


class SubscriptionRequest(ItemRequest):
    start_date: DateInput
    end_date: DateInput | None = None


class SubscriptionUpdate(EditRequest):
    """An omitted field keeps its value."""

    start_date: DateInput | MISSING = MISSING
    end_date: DateInput | MISSING | None = MISSING


class PendingItemRequest(ItemRequest):
    suggestion_key: ShortText | None = Field(
        default=None, description="Removes that suggestion from the preview of a billing run."
    )


class PendingItemUpdate(ItemRequest, EditRequest):
    pass


class PendingItemResponse(VersionedResponse):
    id: UUID
    company_id: UUID
    description: str
    quantity: Quantity
    unit_price: Money
    # Quantity times price.
    amount: Money


class ListedPendingItem(PendingItemResponse):
    created_at: Instant
    # Null if no audit event records its creation.
    creator_name: str | None


class SubscriptionResponse(PendingItemResponse):
    """A member's plan, or a monthly item, whose `memberId`, `memberName` and `planId` are null."""

    member_id: UUID | None
    member_name: str | None
    plan_id: UUID | None
    start_date: date
    end_date: date | None
    # `end_date`, or an earlier one from a deactivation or the member's or company's last day.
    effective_end_date: date | None
