from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field, computed_field

from portico.schemas.common.base import EditRequest, Page, ResponseSchema, VersionedResponse
from portico.schemas.common.fields import Quantity, ShortText

MAX_CAPACITY = 999
MAX_AMENITY_COUNT = 20
MAX_HOURS_MULTIPLIER = 10

HoursMultiplier = Annotated[Decimal, Field(ge=0, le=MAX_HOURS_MULTIPLIER, decimal_places=2)]


class RoomRequest(EditRequest):
    """An omitted `hoursMultiplier` keeps its value, or is 1 for a new room. Changing it needs `billing`."""

    name: ShortText
    capacity: Annotated[int, Field(ge=1, le=MAX_CAPACITY)]
    amenities: list[ShortText] = Field(default=[], max_length=MAX_AMENITY_COUNT)
    active: bool = True
    hours_multiplier: HoursMultiplier | MISSING = MISSING


class RoomSummary(ResponseSchema):
    id: UUID
    name: str
    photo_id: UUID | None = Field(exclude=True)

    @computed_field
    def photo_url(self) -> str | None:
        return f"/rooms/{self.id}/photos/{self.photo_id}" if self.photo_id else None


class RoomResponse(RoomSummary, VersionedResponse):
    capacity: int
    amenities: list[str]
    active: bool
    hours_multiplier: Quantity


class RoomPage(Page[RoomResponse]):
    pass
