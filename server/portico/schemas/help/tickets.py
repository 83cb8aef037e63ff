from typing import Annotated
from uuid import UUID

from pydantic import Field, computed_field

from portico.models.invoice import InvoiceStatus
from portico.models.ticket import TicketSide, TicketStatus
from portico.schemas.billing.credit_notes import CreditNoteSummary
from portico.schemas.billing.invoice_lines import InvoiceLineResponse
from portico.schemas.common.base import Page, RequestSchema, ResponseSchema
from portico.schemas.common.fields import Instant, LongText, Money
from portico.schemas.common.member_summary import MemberSummary


class TicketMessageRequest(RequestSchema):
    text: LongText


class TicketRequest(TicketMessageRequest):
    line_id: UUID | None = Field(
        default=None,
        description="The invoice line to question. A member's second question continues their first ticket.",
    )


class TicketMarkRequest(RequestSchema):
    last_sequence: Annotated[int, Field(ge=1, description="Of the last message that the sender was shown.")]


class TicketMessageSummary(ResponseSchema):
    id: UUID
    ticket_id: UUID
    sequence: int
    side: TicketSide
    sender_id: UUID
    sent_at: Instant
    text: str | None = Field(description="Null for a photo or a credit note.")
    photo_id: UUID | None = Field(exclude=True)

    @computed_field
    def photo_url(self) -> str | None:
        return f"/tickets/{self.ticket_id}/photos/{self.photo_id}" if self.photo_id else None


class TicketMessageResponse(TicketMessageSummary):
    sender_name: str
    credit_note: CreditNoteSummary | None


class TicketMessagePage(Page[TicketMessageResponse]):
    pass


class TicketSummary(ResponseSchema):
    id: UUID
    member: MemberSummary
    status: TicketStatus
    text: str = Field(description="The first message.")
    last_message: TicketMessageSummary
    read: bool = Field(description="Whether the caller's side has read the last message.")
    # Of the questioned line.
    invoice_number: str | None
    line_description: str | None


class TicketPage(Page[TicketSummary]):
    pass


class DeskTicketPage(TicketPage):
    open_count: int


class QuestionedCharge(ResponseSchema):
    company_id: UUID
    invoice_id: UUID
    invoice_status: InvoiceStatus
    invoice_balance: Money
    currency: str
    line: InvoiceLineResponse
    # The usage entries behind an overage line, and the members who made them. Zero for other lines.
    entry_count: int
    member_count: int


class TicketResponse(TicketSummary):
    charge: QuestionedCharge | None
    can_member_read: bool = Field(
        description="False once the member is inactive, or is no billing contact for the questioned invoice."
    )
