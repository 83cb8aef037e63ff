from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from portico.models.payment import FailureKind, PaymentMethod, PaymentStatus
from portico.schemas.common.base import RequestSchema, ResponseSchema
from portico.schemas.common.fields import DateInput, Instant, LongText, Money, OptionalShortText

PaymentAmount = Annotated[Decimal, Field(gt=0, max_digits=18, decimal_places=2)]
RefuseDuplicate = Annotated[
    bool, Field(description="Answers 409 `duplicate_amount` if the same amount is on record within 7 days.")
]


class CardFormResponse(ResponseSchema):
    html: str


class CardPaymentRequest(RequestSchema):
    # The balance that the app showed; the request is refused if it has changed.
    amount: PaymentAmount
    card_token: LongText = Field(repr=False)


class MovementRequest(RequestSchema):
    amount: PaymentAmount
    refuse_duplicate: RefuseDuplicate = False


class ManualPaymentRequest(MovementRequest):
    method: Literal["cash", "transfer", "check"]
    reference: OptionalShortText = None
    # Today by default.
    received_on: DateInput | None = None


class PaymentResultRequest(RequestSchema):
    status: Literal["succeeded", "failed"]
    # The provider's charge id; used if the payment has none.
    reference: OptionalShortText = None


class PaymentResponse(ResponseSchema):
    id: UUID
    invoice_id: UUID
    # The received money that it is a part of.
    movement_id: UUID | None
    amount: Money
    # The part of a late card charge that became credit.
    excess_amount: Money
    currency: str
    method: PaymentMethod
    status: PaymentStatus
    provider_payment_id: str | None
    failure_kind: FailureKind | None
    failure_reason: str | None
    created_at: Instant
    settled_at: Instant | None
    reversed_at: Instant | None


class OwnPaymentResponse(PaymentResponse):
    # The page to show until it navigates to `return_url`. Only the member who started the payment gets it.
    action_url: str | None
    return_url: str
