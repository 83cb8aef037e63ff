from contextlib import suppress
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AfterValidator, BaseModel, Field, HttpUrl, ValidationError, computed_field
from pydantic_core import PydanticCustomError

from portico.core import regions
from portico.models.center import Weekday
from portico.schemas.common.base import EditRequest, ResponseSchema, VersionedResponse
from portico.schemas.common.fields import (
    EmailAddress,
    OptionalLongText,
    OptionalShortText,
    Quantity,
    ShortText,
)

MAX_PAYMENT_TERMS_DAYS = 365


def check_time_zone(name: str) -> str:
    if name not in regions.list_time_zones():
        raise PydanticCustomError("unknown_time_zone", "expected an IANA time zone such as America/New_York")
    return name


def check_currency(code: str) -> str:
    if code not in regions.get_currency_names():
        raise PydanticCustomError("unknown_currency", "expected an ISO 4217 code such as USD")
    return code


def normalize_https_url(url: str | None) -> str | None:
    if url is None:
        return None
    with suppress(ValidationError):
        if (parsed_url := HttpUrl(url)).scheme == "https":
            return str(parsed_url)
    raise PydanticCustomError("invalid_url", "expected a URL that starts with https://")


def sort_weekdays(weekdays: list[Weekday]) -> list[Weekday]:
    return [weekday for weekday in Weekday if weekday in weekdays]


TimeZoneName = Annotated[str, AfterValidator(check_time_zone)]
# At least one weekday stays open.
ClosedWeekdays = Annotated[list[Weekday], Field(max_length=len(Weekday) - 1), AfterValidator(sort_weekdays)]
CurrencyCode = Annotated[str, AfterValidator(str.upper), AfterValidator(check_currency)]
OptionalHttpsUrl = Annotated[OptionalLongText, AfterValidator(normalize_https_url)]
TaxPercent = Annotated[Decimal, Field(ge=0, le=100, decimal_places=3)]
PaymentTermsDays = Annotated[int, Field(ge=0, le=MAX_PAYMENT_TERMS_DAYS)]


class CenterSetup(BaseModel):
    """The options of `portico init`."""

    name: ShortText
    time_zone: TimeZoneName
    currency: CurrencyCode
    tax_percent: TaxPercent
    staff_email: EmailAddress
    staff_name: ShortText


class CenterUpdate(EditRequest):
    """An omitted field keeps its value."""

    name: ShortText | MISSING = MISSING
    legal_address: OptionalLongText | MISSING = MISSING
    tax_id: OptionalShortText | MISSING = MISSING
    contact_email: EmailAddress | MISSING | None = MISSING
    contact_phone: OptionalShortText | MISSING = MISSING
    privacy_url: OptionalHttpsUrl | MISSING = MISSING
    time_zone: TimeZoneName | MISSING = MISSING
    closed_weekdays: ClosedWeekdays | MISSING = MISSING
    currency: CurrencyCode | MISSING = MISSING
    tax_percent: TaxPercent | MISSING = MISSING
    payment_terms_days: PaymentTermsDays | MISSING = MISSING
    transfer_instructions: OptionalLongText | MISSING = MISSING


class CenterDetails(VersionedResponse):
    name: str
    legal_address: str | None
    tax_id: str | None
    contact_email: str | None
    contact_phone: str | None
    privacy_url: str | None
    time_zone: str
    closed_weekdays: list[Weekday]
    currency: str
    tax_percent: Quantity
    payment_terms_days: int
    transfer_instructions: str | None
    photo_id: UUID | None = Field(exclude=True)


class CenterResponse(CenterDetails):
    # The current offset. The app derives the center's date from it, without a time-zone database.
    utc_offset_minutes: int
    accepts_cards: bool

    @computed_field
    def logo_url(self) -> str | None:
        return f"/center/logos/{self.photo_id}" if self.photo_id else None


class CenterChoices(ResponseSchema):
    """The values that CenterUpdate accepts."""

    is_currency_fixed: bool
    time_zones: list[str]
    # Keyed by ISO 4217 code.
    currency_names: dict[str, str]
