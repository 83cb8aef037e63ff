from uuid import UUID

from pydantic import Field, computed_field

from portico.schemas.common.base import ResponseSchema


class MemberSummary(ResponseSchema):
    """The public fields that identify a member in a list row."""

    id: UUID
    name: str
    company: str
    photo_id: UUID | None = Field(exclude=True)

    @computed_field
    def photo_url(self) -> str | None:
        return f"/members/{self.id}/photos/{self.photo_id}" if self.photo_id else None
