from pydantic import Field

from portico.models.member import Role
from portico.schemas.common.base import Page, ResponseSchema
from portico.schemas.common.member_summary import MemberSummary


class PublicMember(MemberSummary):
    title: str | None
    skills: list[str]
    role: Role


class DirectoryEntry(PublicMember):
    # The skills that contain a word of the query.
    matching_skills: list[str]


class SkillCount(ResponseSchema):
    name: str
    member_count: int


class DirectoryOverview(ResponseSchema):
    member_count: int
    top_skills: list[SkillCount]
    new_members: list[PublicMember]


class DirectoryPage(Page[DirectoryEntry]):
    overview: DirectoryOverview | None = Field(None, description="Only on the first page without a filter.")


class PublicProfileResponse(PublicMember):
    bio: str | None
    active: bool
    # Whether the requesting member has blocked this one.
    is_blocked: bool


class BlockedMemberPage(Page[MemberSummary]):
    pass
