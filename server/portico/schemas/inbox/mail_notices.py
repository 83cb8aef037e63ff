from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, computed_field, model_validator

from portico.models.mail_notice import MailAction, MailStatus, MailType
from portico.schemas.common.base import EditRequest, Page, RequestSchema, ResponseSchema, VersionedResponse
from portico.schemas.common.fields import Instant, LongText, MoneyInput, OptionalLongText, OptionalShortText
from portico.schemas.common.member_summary import MemberSummary

MAX_LOGGED_COUNT = 20
MAX_BATCH_SIZE = 1000


class MailNoticeRequest(EditRequest):
    member_id: UUID
    type: MailType
    sender: OptionalShortText = None


class MailLogRequest(MailNoticeRequest):
    count: int = Field(default=1, ge=1, le=MAX_LOGGED_COUNT, description="The number of equal notices.")


class MailBatchRequest(RequestSchema):
    """Names each notice that staff saw, so that one logged in the meantime is left out."""

    recipient_id: UUID
    notice_ids: list[UUID] = Field(min_length=1, max_length=MAX_BATCH_SIZE)


class ParcelRequest(MailBatchRequest):
    forward_address: LongText = Field(description="Must equal the address of each notice's request.")
    tracking_number: OptionalShortText = None
    postage: Annotated[MoneyInput, Field(gt=0)] | None = Field(
        default=None, description="Becomes one pending item of the recipient's company."
    )


class MailActionRequest(RequestSchema):
    action: MailAction
    forward_address: OptionalLongText = Field(default=None, description="Required to forward.")


class MailCompletionRequest(MailActionRequest):
    """Repeats the request that staff fulfilled, so that one changed in the meantime stays open."""

    tracking_number: OptionalShortText = None


class TrackingNumberRequest(EditRequest):
    tracking_number: OptionalShortText = None


class LastForwardAddress(ResponseSchema):
    forward_address: str | None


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
    cancelled_action: MailAction | None = Field(exclude=True)
    forward_address: str | None
    scanned_at: Instant | None

    @model_validator(mode="after")
    def hide_cancelled_address(self) -> Self:
        if self.cancelled_action:
            self.forward_address = None
        return self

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

    @model_validator(mode="after")
    def hide_closed_request(self) -> Self:
        if self.requested_action is None:
            self.requested_at = None
        if self.cancelled_action and self.scanned_at is None:
            self.scan_photo_ids = []
        return self

    @computed_field(description="Served to the member once scannedAt is set.")
    def scan_page_urls(self) -> list[str]:
        return [self.build_photo_url(photo_id) for photo_id in self.scan_photo_ids]


class DeskMailFields(ResponseSchema):
    member: MemberSummary
    flagged: bool = Field(description="Certified mail that is still unread after its e-mail.")


class DeskMailSummary(MailNoticeSummary, DeskMailFields):
    pass


class DeskMailNotice(MailNoticeResponse, DeskMailFields):
    is_deletable: bool = Field(
        description="False if it is invoiced and the actor lacks `billing`. Reassigning is then refused too."
    )


class MailBatch(ResponseSchema):
    notices: list[MailNoticeSummary]


class WaitingMailGroup(MemberSummary):
    """A member with their waiting mail, newest first."""

    office_number: str | None
    notices: list[DeskMailSummary]


class WaitingMailPage(Page[WaitingMailGroup]):
    # These count the matches on all pages.
    notice_count: int
    member_count: int


class MailNoticePage(Page[MailNoticeSummary]):
    pass


class DeskMailNoticePage(Page[DeskMailSummary]):
    pass
