"""The interface that an operator's payment adapter implements."""

from dataclasses import dataclass, field
from decimal import Decimal
from typing import Literal, Protocol
from uuid import UUID

CARD_FORM_TIMEOUT_SECONDS = 10
CHARGE_TIMEOUT_SECONDS = 30


@dataclass(frozen=True)
class CardFormRequest:
    amount: Decimal
    currency: str
    cardholder_name: str


@dataclass(frozen=True)
class ChargeRequest:
    invoice_id: UUID
    payment_id: UUID
    amount: Decimal
    currency: str
    card_token: str = field(repr=False)


@dataclass(frozen=True)
class Charge:
    status: Literal["pending", "succeeded", "failed"]
    provider_payment_id: str | None = None
    failure_reason: str | None = None


class PaymentGateway(Protocol):
    async def render_card_form(self, request: CardFormRequest) -> str:
        """Return the HTML page that turns a card into a token."""

    async def create_charge(self, request: ChargeRequest) -> Charge:
        """Charge the card, with `payment_id` as the provider's idempotency key.

        Return a failed charge only for a definite decline; raise when the outcome is unknown.
        """

    async def get_charge(self, payment_id: UUID) -> Charge | None:
        """Return the charge for `payment_id`, or None if the provider has none."""
