from uuid import UUID

from portico.models.plan import ServiceCode
from portico.schemas.base import Page, ResponseSchema
from portico.schemas.fields import Money, Quantity


class AllowanceResponse(ResponseSchema):
    service_code: ServiceCode
    included: Quantity
    unit_price: Money


class PlanResponse(ResponseSchema):
    id: UUID
    name: str
    monthly_fee: Money
    allowances: list[AllowanceResponse]


class PlanPage(Page[PlanResponse]):
    pass
