from datetime import datetime
from uuid import UUID

from pydantic import Field

from portico.schemas.common.base import Page, RequestSchema, ResponseSchema
from portico.schemas.common.fields import Instant, LongText, ShortText


class AnnouncementRequest(RequestSchema):
    title: ShortText
    text: LongText
    ends_at: datetime | None = Field(
        default=None,
        description="Defaults to 24 hours from now. Without a UTC offset, a wall-clock time at the center.",
    )


class AnnouncementResponse(ResponseSchema):
    id: UUID
    title: str
    text: str
    created_at: Instant
    ends_at: Instant


class AnnouncementPage(Page[AnnouncementResponse]):
    pass


class DeskAnnouncement(AnnouncementResponse):
    author_name: str
    has_ended: bool


class DeskAnnouncementPage(Page[DeskAnnouncement]):
    pass
