from portico.models.member import Role
from portico.schemas.common.base import Page
from portico.schemas.common.member_summary import MemberSummary


class PublicMember(MemberSummary):
    title: str | None
    skills: list[str]
    role: Role


class DirectoryEntry(PublicMember):
    # The skills that contain a word of the query.
    matching_skills: list[str]


class DirectoryPage(Page[DirectoryEntry]):
    pass


class PublicProfileResponse(PublicMember):
    bio: str | None
    active: bool
    # Whether the requesting member has blocked this one.
    is_blocked: bool


class BlockedMemberPage(Page[MemberSummary]):
    pass
