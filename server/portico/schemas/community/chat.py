from typing import Annotated
from uuid import UUID

from pydantic import Field

from portico.schemas.common.base import Page, RequestSchema, ResponseSchema
from portico.schemas.common.fields import Instant, LongText, ShortText
from portico.schemas.common.member_summary import MemberSummary


class ChatMessageRequest(RequestSchema):
    to_id: UUID
    text: LongText
    client_message_id: ShortText


class ReadMarkRequest(RequestSchema):
    """Covers the sender's messages up to and including `sequence`."""

    sender_id: UUID
    sequence: Annotated[int, Field(ge=1, lt=2**31)]


class ReadMarkResponse(ResponseSchema):
    sender_id: UUID
    recipient_id: UUID
    sequence: int


class ChatMessageResponse(ResponseSchema):
    id: UUID
    sequence: int
    sender_id: UUID
    recipient_id: UUID
    client_message_id: str
    text: str | None = Field(description="Null once the sender has deleted the message.")
    sent_at: Instant
    read: bool


class ChatMessagePage(Page[ChatMessageResponse]):
    pass


class ConversationResponse(ResponseSchema):
    id: UUID
    member: MemberSummary
    last_message: ChatMessageResponse
    unread_count: int


class ConversationPage(Page[ConversationResponse]):
    pass
