from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from portico.models.base import Base, Record


class Conversation(Record):
    """One row for each pair of members; the lower id comes first."""

    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("first_member_id", "second_member_id"),
        CheckConstraint("first_member_id < second_member_id", name="member_order"),
    )

    first_member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    second_member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    last_sequence: Mapped[int]
    last_message_at: Mapped[datetime]


class ChatMessage(Record):
    __tablename__ = "chat_messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence"),
        UniqueConstraint("sender_id", "client_message_id"),
        Index(None, "sender_id", "sent_at"),
        Index(
            "ix_chat_messages_deleted_text", "deleted_at", postgresql_where=text("deleted_text IS NOT NULL")
        ),
        Index(
            "ix_chat_messages_unread",
            "recipient_id",
            "sender_id",
            postgresql_where=text("NOT read AND text IS NOT NULL"),
        ),
    )

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id", ondelete="CASCADE"))
    # The position in the conversation, from 1 and without gaps.
    sequence: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    client_message_id: Mapped[str]
    # Null once deleted. The row stays, so that a late resend cannot restore the message.
    text: Mapped[str | None]
    sent_at: Mapped[datetime]
    read: Mapped[bool] = mapped_column(default=False)
    # The former `text`, kept for a limited time so that the recipient can still report it.
    deleted_text: Mapped[str | None]
    deleted_at: Mapped[datetime | None]


class MemberBlock(Base):
    __tablename__ = "blocks"

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), primary_key=True, index=True)


IS_UNREAD = ~ChatMessage.read & ChatMessage.text.is_not(None)
