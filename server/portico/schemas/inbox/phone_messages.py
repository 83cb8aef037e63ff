from uuid import UUID

from portico.schemas.common.base import EditRequest, Page, RequestSchema, VersionedResponse
from portico.schemas.common.fields import Instant, LongText, OptionalShortText, ShortText
from portico.schemas.common.member_summary import MemberSummary


class PhoneMessageRequest(EditRequest):
    member_id: UUID
    caller_name: ShortText
    caller_number: OptionalShortText = None
    text: LongText


class ReplyRequest(RequestSchema):
    text: LongText


class PhoneMessageResponse(VersionedResponse):
    id: UUID
    member_id: UUID
    caller_name: str
    caller_number: str | None
    text: str
    received_at: Instant
    read: bool
    reply_text: str | None
    replied_at: Instant | None
    reply_done_at: Instant | None


class DeskPhoneMessage(PhoneMessageResponse):
    member: MemberSummary
    previous_reply_text: str | None


class PhoneMessagePage(Page[PhoneMessageResponse]):
    pass


class DeskPhoneMessagePage(Page[DeskPhoneMessage]):
    pass
