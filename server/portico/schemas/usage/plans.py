from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from portico.models.plan import ServiceCode
from portico.schemas.common.base import EditRequest, Page, RequestSchema, ResponseSchema, VersionedResponse
from portico.schemas.common.fields import MAX_AMOUNT, MAX_QUANTITY, Money, Quantity, ShortText

PriceInput = Annotated[Decimal, Field(ge=0, le=MAX_AMOUNT, decimal_places=2)]


class AllowanceRequest(RequestSchema):
    service_code: ServiceCode
    included: Decimal = Field(ge=0, le=MAX_QUANTITY, decimal_places=2)
    unit_price: PriceInput

    @field_validator("included")
    @classmethod
    def check_whole_quantity(cls, included: Decimal, info: ValidationInfo) -> Decimal:
        if included % 1 and info.data.get("service_code") != ServiceCode.ROOM_HOURS:
            raise ValueError("included must be a whole number unless serviceCode is room_hours")
        return included


class PlanRequest(EditRequest):
    name: ShortText
    monthly_fee: PriceInput
    allowances: list[AllowanceRequest]
    archived: bool | None = Field(
        default=None, description="Null keeps the value; a new plan is not archived."
    )

    @field_validator("allowances")
    @classmethod
    def check_unique_services(cls, allowances: list[AllowanceRequest]) -> list[AllowanceRequest]:
        if len({allowance.service_code for allowance in allowances}) != len(allowances):
            raise ValueError("allowances repeats a serviceCode")
        return allowances


class AllowanceResponse(ResponseSchema):
    service_code: ServiceCode
    included: Quantity
    unit_price: Money


class PlanResponse(VersionedResponse):
    id: UUID
    name: str
    monthly_fee: Money
    allowances: list[AllowanceResponse]
    archived: bool
    # The active members on it.
    member_count: int


class PlanPage(Page[PlanResponse]):
    pass
