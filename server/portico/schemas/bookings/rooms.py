from typing import Annotated
from uuid import UUID

from pydantic import Field, computed_field

from portico.schemas.common.base import EditRequest, Page, ResponseSchema, VersionedResponse
from portico.schemas.common.fields import ShortText

MAX_CAPACITY = 999
MAX_AMENITY_COUNT = 20


class RoomRequest(EditRequest):
    name: ShortText
    capacity: Annotated[int, Field(ge=1, le=MAX_CAPACITY)]
    amenities: list[ShortText] = Field(default=[], max_length=MAX_AMENITY_COUNT)
    active: bool = True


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


class RoomPage(Page[RoomResponse]):
    pass
