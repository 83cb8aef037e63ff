from uuid import UUID

from portico.schemas.common.base import ResponseSchema


class CompanySummary(ResponseSchema):
    id: UUID
    name: str
