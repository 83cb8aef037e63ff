from datetime import date

from portico.models.plan import ServiceCode
from portico.schemas.base import ResponseSchema
from portico.schemas.fields import Money, Month, Quantity


class ServiceUsage(ResponseSchema):
    service_code: ServiceCode
    included: Quantity
    used: Quantity
    remaining: Quantity
    unit_price: Money
    overage_quantity: Quantity
    overage_amount: Money


class UsageResponse(ResponseSchema):
    month: Month
    period_start: date
    period_end: date
    plan_name: str | None
    services: list[ServiceUsage]
    overage_amount: Money
