from uuid import UUID

from pydantic import Field, computed_field

from portico.schemas.base import Page, ResponseSchema


class RoomSummary(ResponseSchema):
    id: UUID
    name: str
    photo_id: UUID | None = Field(exclude=True)

    @computed_field
    def photo_url(self) -> str | None:
        return f"/rooms/{self.id}/photos/{self.photo_id}" if self.photo_id else None


class RoomResponse(RoomSummary):
    capacity: int
    amenities: list[str]
    active: bool


class RoomPage(Page[RoomResponse]):
    pass
