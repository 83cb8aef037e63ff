from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, false
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from portico.models.base import Base, Record


class Medium(StrEnum):
    PUSH = "push"
    # A push that the service has accepted, and whose receipts have yet to be checked.
    PUSH_RECEIPT = "push_receipt"
    EMAIL = "email"


class Notification(Record):
    """An outbox row: written in the transaction of its event and deleted once delivered.

    A push row with an `email_body` becomes an e-mail row if it can reach none of the member's phones.
    """

    __tablename__ = "notifications"
    __table_args__ = (Index(None, "medium", "is_urgent", "next_attempt_at"),)

    # Null for the copy that goes to a company's billing e-mail.
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"), index=True)
    # The id of the record that the notification is about, by which it is withdrawn.
    source_id: Mapped[UUID | None] = mapped_column(index=True)
    medium: Mapped[Medium]
    # Urgent rows are delivered first. A push to one member is urgent, and stays so when it becomes an e-mail.
    is_urgent: Mapped[bool] = mapped_column(server_default=false())
    push_title: Mapped[str | None]
    push_body: Mapped[str | None]
    deep_link: Mapped[str | None]
    tokens_by_ticket_id: Mapped[dict[str, str] | None] = mapped_column(JSONB(none_as_null=True))
    # A company's billing e-mail, or the address of a deleted account for its last invoices.
    email_address: Mapped[str | None]
    email_subject: Mapped[str | None]
    email_body: Mapped[str | None]
    # The invoice or credit note whose PDF is rendered and attached at delivery.
    attached_document_id: Mapped[UUID | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime]


class PushToken(Base):
    __tablename__ = "push_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(ForeignKey("sessions.id", ondelete="CASCADE"), index=True)
