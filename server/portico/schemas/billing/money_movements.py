from datetime import date
from typing import Literal
from uuid import UUID

from pydantic import Field

from portico.models.money_movement import MovementKind
from portico.models.payment import PaymentMethod
from portico.schemas.billing.payments import PaymentAmount
from portico.schemas.common.base import Page, RequestSchema, ResponseSchema
from portico.schemas.common.fields import DateInput, Instant, Money, OptionalShortText


class AmountRequest(RequestSchema):
    amount: PaymentAmount


class RefundRequest(AmountRequest):
    method: Literal["cash", "transfer", "check", "card"]
    reference: OptionalShortText = None
    paid_on: DateInput | None = Field(default=None, description="Defaults to today.")


class AllocationResponse(ResponseSchema):
    """The part of a payment that goes to one invoice."""

    invoice_id: UUID
    invoice_number: str
    period_start: date
    period_end: date
    amount: Money


class AllocationPreview(AllocationResponse):
    remaining_balance: Money


class PaymentPreview(ResponseSchema):
    amount: Money
    currency: str
    allocations: list[AllocationPreview]
    credit_amount: Money


class MoneyMovementSummary(ResponseSchema):
    id: UUID
    company_id: UUID
    kind: MovementKind
    amount: Money
    currency: str
    method: PaymentMethod | None
    reference: str | None
    occurred_at: Instant
    reversed_at: Instant | None


class MoneyMovementPage(Page[MoneyMovementSummary]):
    pass


class MoneyMovementResponse(MoneyMovementSummary):
    allocations: list[AllocationResponse]
    # What it added to the company's credit. Negative for a refund.
    credit_amount: Money
