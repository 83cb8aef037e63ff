from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from portico.models.base import Record


class MailType(StrEnum):
    LETTER = "letter"
    PACKAGE = "package"
    CERTIFIED = "certified"


class MailStatus(StrEnum):
    WAITING = "waiting"
    COLLECTED = "collected"


class MailNotice(Record):
    __tablename__ = "mail_notices"
    __table_args__ = (
        Index(None, "member_id", "received_at", "id"),
        Index(None, "status", "received_at", "id"),
        Index("ix_mail_notices_unread", "member_id", postgresql_where=text("NOT read")),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    type: Mapped[MailType]
    sender: Mapped[str | None]
    received_at: Mapped[datetime]
    status: Mapped[MailStatus] = mapped_column(default=MailStatus.WAITING)
    collected_at: Mapped[datetime | None]
    read: Mapped[bool] = mapped_column(default=False)
    logged_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
