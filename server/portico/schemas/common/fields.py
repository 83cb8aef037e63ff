"""Field types that request and response bodies share."""

from contextvars import ContextVar
from datetime import UTC, date, datetime
from decimal import Decimal
from functools import lru_cache
from typing import Annotated, TypeVar
from zoneinfo import ZoneInfo

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BeforeValidator,
    EmailStr,
    Field,
    PlainSerializer,
    SerializerFunctionWrapHandler,
    StringConstraints,
    WithJsonSchema,
    WrapSerializer,
)

MAX_SHORT_TEXT_LENGTH = 200
MAX_LONG_TEXT_LENGTH = 4000
MAX_QUANTITY = Decimal("99999.99")
MAX_AMOUNT = Decimal("9999999.99")
MIN_INSTANT = datetime(2000, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(2100, 1, 1, tzinfo=UTC)
# PostgreSQL cannot store a NUL character.
NO_NUL_PATTERN = r"^[^\x00]*$"

# The center's time zone. The transport layer sets it for each request and socket event.
response_time_zone: ContextVar[ZoneInfo] = ContextVar("response_time_zone")
# Whether the request's actor has the `billing` permission.
is_billing_visible = ContextVar("is_billing_visible", default=False)

ValueT = TypeVar("ValueT")


def convert_blank_to_none(text: str | None) -> str | None:
    return text or None


def serialize_instant(instant: datetime) -> str:
    return format_timestamp(instant.timestamp(), response_time_zone.get())


@lru_cache(maxsize=4096)
def format_timestamp(timestamp: float, zone: ZoneInfo) -> str:
    """Cached, because a day's bookings repeat a few dozen instants."""
    return datetime.fromtimestamp(timestamp, zone).isoformat()


def serialize_for_billing(value: object, serialize: SerializerFunctionWrapHandler):  # type: ignore[no-untyped-def]  # noqa: ANN201
    # A return annotation would replace the field's type in the OpenAPI document.
    return serialize(value) if is_billing_visible.get() else None


# Request fields

TrimmedText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=NO_NUL_PATTERN)]
TrimmedShortText = Annotated[TrimmedText, StringConstraints(max_length=MAX_SHORT_TEXT_LENGTH)]
TrimmedLongText = Annotated[TrimmedText, StringConstraints(max_length=MAX_LONG_TEXT_LENGTH)]
ShortText = Annotated[TrimmedShortText, StringConstraints(min_length=1)]
LongText = Annotated[TrimmedLongText, StringConstraints(min_length=1)]
OptionalShortText = Annotated[TrimmedShortText | None, AfterValidator(convert_blank_to_none)]
OptionalLongText = Annotated[TrimmedLongText | None, AfterValidator(convert_blank_to_none)]
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
EmailCode = Annotated[str, Field(pattern=r"^[0-9]{6}$")]
QuantityInput = Annotated[Decimal, Field(gt=0, le=MAX_QUANTITY, decimal_places=2)]
MoneyInput = Annotated[Decimal, Field(ge=-MAX_AMOUNT, le=MAX_AMOUNT, decimal_places=2)]
ShownAmount = Annotated[
    Decimal | None, Field(description="As shown to the sender. A changed amount is a 409.")
]
InstantInput = Annotated[AwareDatetime, Field(ge=MIN_INSTANT, lt=MAX_INSTANT)]
DateInput = Annotated[date, Field(ge=MIN_INSTANT.date(), lt=MAX_INSTANT.date())]
MonthInput = Annotated[
    DateInput,
    BeforeValidator(lambda month: f"{month}-01"),
    WithJsonSchema({"type": "string", "pattern": r"^20\d\d-(0[1-9]|1[0-2])$"}),
]

# Response fields

Money = Annotated[Decimal, PlainSerializer(lambda amount: f"{amount:.2f}", return_type=str)]
Quantity = Annotated[Decimal, PlainSerializer(float, return_type=float)]
Month = Annotated[date, PlainSerializer(lambda month: f"{month:%Y-%m}", return_type=str)]
Instant = Annotated[
    datetime, PlainSerializer(serialize_instant), WithJsonSchema({"type": "string", "format": "date-time"})
]
# For a response that all staff get: a company's balance, credit, deposit or invoices.
BillingOnly = Annotated[
    ValueT | None,
    WrapSerializer(serialize_for_billing),
    Field(description="Null without the `billing` permission."),
]
