from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from portico.models.base import Audited, AuditKind, Record, Versioned


class PhoneMessage(Audited, Versioned, Record):
    __tablename__ = "phone_messages"
    __table_args__ = (
        Index(None, "member_id", "received_at", "id"),
        Index(None, "received_at", "id"),
        Index("ix_phone_messages_unread", "member_id", postgresql_where=text("NOT read")),
        Index(
            "ix_phone_messages_open_reply",
            "received_at",
            "id",
            postgresql_where=text("replied_at IS NOT NULL AND reply_done_at IS NULL"),
        ),
    )
    audit_kind = AuditKind.RECEPTION

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    caller_name: Mapped[str]
    caller_number: Mapped[str | None]
    text: Mapped[str]
    received_at: Mapped[datetime]
    read: Mapped[bool] = mapped_column(default=False)
    logged_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    reply_text: Mapped[str | None]
    # The text that `reply_text` replaced, on which staff may have acted.
    previous_reply_text: Mapped[str | None]
    replied_at: Mapped[datetime | None]
    reply_done_at: Mapped[datetime | None]


HAS_OPEN_REPLY = PhoneMessage.replied_at.is_not(None) & PhoneMessage.reply_done_at.is_(None)
