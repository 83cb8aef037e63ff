"""The interface that an operator's payment adapter implements."""

from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal
from ipaddress import ip_address
from typing import Annotated, Literal, Protocol
from uuid import UUID

from pydantic import (
    AfterValidator,
    AnyHttpUrl,
    ConfigDict,
    StringConstraints,
    TypeAdapter,
    ValidationError,
    with_config,
)

CARD_FORM_TIMEOUT_SECONDS = 10
CHARGE_TIMEOUT_SECONDS = 30

# PostgreSQL cannot store a NUL character.
StorableText = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]


def is_local_host(host: str) -> bool:
    try:
        return ip_address(host.strip("[]")).is_private
    except ValueError:
        return host == "localhost"


def normalize_action_url(value: str) -> str:
    """Require https, except for a provider's emulator on the local network."""
    url = AnyHttpUrl(value)
    if url.scheme != "https" and not is_local_host(url.host or ""):
        raise ValueError("expected an https URL")
    return str(url)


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
    # Where the provider redirects the member after the page at `action_url`.
    return_url: str


@with_config(ConfigDict(revalidate_instances="always", coerce_numbers_to_str=True))
@dataclass(frozen=True)
class Charge:
    status: Literal["pending", "succeeded", "failed"]
    provider_payment_id: StorableText | None = None
    failure_reason: StorableText | None = None
    # Set while a pending charge waits for the member, as in 3-D Secure. It can hold a secret.
    action_url: Annotated[str, AfterValidator(normalize_action_url)] | None = field(default=None, repr=False)


class PaymentGateway(Protocol):
    async def render_card_form(self, request: CardFormRequest) -> str:
        """Return the HTML page that turns a card into a token."""

    async def create_charge(self, request: ChargeRequest) -> Charge:
        """Charge the card, with `payment_id` as the provider's idempotency key.

        Return a failed charge only for a definite decline; raise when the outcome is unknown.
        """

    async def get_charge(
        self, payment_id: UUID, *, provider_payment_id: str | None, created_at: datetime
    ) -> Charge | None:
        """Return the charge for `payment_id`, or None if the provider has none.

        `provider_payment_id` is None if the result of `create_charge` was lost.
        """

    async def cancel_charge(
        self, payment_id: UUID, *, provider_payment_id: str | None, created_at: datetime
    ) -> Charge:
        """Cancel a charge that has an `action_url`, and return its state afterwards.

        A cancelled charge is failed. One that can no longer be cancelled is returned as it is.
        """


class InvalidChargeError(Exception):
    """An adapter returned an invalid Charge. The message names fields and types, never values."""


def validate_charge(result: object, *, strict: bool = False) -> Charge:
    """Raise InvalidChargeError. Unless `strict`, convert a numeric id: the card is already charged."""
    try:
        return TypeAdapter(Charge).validate_python(result, strict=strict)
    except ValidationError as error:
        detail = error.errors()[0]
        field_name = ".".join(["Charge", *map(str, detail["loc"])])
        type_name = type(detail["input"]).__name__
        raise InvalidChargeError(f"{field_name} of type {type_name} is invalid: {detail['msg']}") from None


def describe_error(error: Exception) -> str:
    """Return text that is safe to log. An adapter's own message can quote the card token."""
    return repr(error) if isinstance(error, InvalidChargeError) else type(error).__name__
