from uuid import UUID

from portico.models.mail_notice import MailStatus, MailType
from portico.schemas.base import Page, RequestSchema, ResponseSchema
from portico.schemas.fields import Instant, OptionalName
from portico.schemas.member_summary import MemberSummary


class MailNoticeRequest(RequestSchema):
    member_id: UUID
    type: MailType
    sender: OptionalName = None


class MailNoticeResponse(ResponseSchema):
    id: UUID
    member_id: UUID
    type: MailType
    sender: str | None
    received_at: Instant
    status: MailStatus
    collected_at: Instant | None
    read: bool


class DeskMailNotice(MailNoticeResponse):
    member: MemberSummary


class MailNoticePage(Page[MailNoticeResponse]):
    pass


class DeskMailNoticePage(Page[DeskMailNotice]):
    pass
