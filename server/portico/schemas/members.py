from uuid import UUID

from portico.schemas.base import Page, RequestSchema
from portico.schemas.fields import EmailAddress, Name
from portico.schemas.member_summary import MemberSummary


class InvitationRequest(RequestSchema):
    email: EmailAddress
    name: Name
    company: Name
    plan_id: UUID | None = None


class DeskMemberPage(Page[MemberSummary]):
    pass
