from uuid import UUID

from pydantic import Field, computed_field

from portico.models.mail_notice import MailAction, MailStatus, MailType
from portico.schemas.common.base import EditRequest, Page, RequestSchema, ResponseSchema, VersionedResponse
from portico.schemas.common.fields import Instant, OptionalLongText, OptionalShortText
from portico.schemas.common.member_summary import MemberSummary


class MailNoticeRequest(EditRequest):
    member_id: UUID
    type: MailType
    sender: OptionalShortText = None


class MailActionRequest(RequestSchema):
    action: MailAction
    forward_address: OptionalLongText = Field(default=None, description="Required to forward.")


class MailCompletionRequest(MailActionRequest):
    """Repeats the request that staff fulfilled, so that one changed in the meantime stays open."""

    tracking_number: OptionalShortText = None


class MailNoticeSummary(VersionedResponse):
    id: UUID
    member_id: UUID
    type: MailType
    sender: str | None
    photo_id: UUID | None = Field(exclude=True)
    received_at: Instant
    status: MailStatus
    read: bool
    requested_action: MailAction | None
    forward_address: str | None
    scanned_at: Instant | None

    @computed_field
    def photo_url(self) -> str | None:
        return self.build_photo_url(self.photo_id) if self.photo_id else None

    def build_photo_url(self, photo_id: UUID) -> str:
        return f"/mail-notices/{self.id}/photos/{photo_id}"


class MailNoticeResponse(MailNoticeSummary):
    closed_at: Instant | None
    requested_at: Instant | None
    tracking_number: str | None
    scan_photo_ids: list[UUID] = Field(exclude=True)

    @computed_field(description="Served to the member once scannedAt is set.")
    def scan_page_urls(self) -> list[str]:
        return [self.build_photo_url(photo_id) for photo_id in self.scan_photo_ids]


class DeskMailFields(ResponseSchema):
    member: MemberSummary
    flagged: bool = Field(description="Certified mail that is still unread after its e-mail.")


class DeskMailSummary(MailNoticeSummary, DeskMailFields):
    pass


class DeskMailNotice(MailNoticeResponse, DeskMailFields):
    pass


class MailNoticePage(Page[MailNoticeSummary]):
    pass


class DeskMailNoticePage(Page[DeskMailSummary]):
    pass
