from datetime import date
from typing import Literal
from uuid import UUID

from pydantic import Field, computed_field

from portico.models.money_movement import MovementKind
from portico.models.payment import PaymentMethod
from portico.schemas.billing.payments import MovementRequest, PaymentAmount
from portico.schemas.common.base import Page, RequestSchema, ResponseSchema
from portico.schemas.common.fields import DateInput, Instant, Money, OptionalShortText

# "payments" includes refunds, and "deposit" its releases.
MovementGroup = Literal["payments", "deposit"]


class PaymentPreviewRequest(RequestSchema):
    amount: PaymentAmount
    invoice_id: UUID | None = Field(default=None, description="Limits the split to this invoice.")


class RefundRequest(MovementRequest):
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
    currency: str
    # What the company owes after the payment.
    remaining_balance: Money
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
    item_count: int
    # The net amount of the group, without what is reversed.
    total: Money


class MoneyMovementResponse(MoneyMovementSummary):
    number: str
    company_name: str
    allocations: list[AllocationResponse]
    # What it added to the company's credit. Negative for a refund.
    credit_amount: Money

    @computed_field
    def pdf_url(self) -> str:
        return f"/money-movements/{self.id}/pdf"


class ReopenedInvoice(ResponseSchema):
    id: UUID
    number: str
    balance: Money


class ReversalPreview(ResponseSchema):
    currency: str
    # Those on which more is due afterward.
    reopened_invoices: list[ReopenedInvoice]
    credit_before: Money
    credit_after: Money
    deposit_before: Money
    deposit_after: Money
