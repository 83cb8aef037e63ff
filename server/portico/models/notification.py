from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from portico.models.base import Record


class Notification(Record):
    """An outbox row: written in the transaction of its event and deleted once delivered."""

    __tablename__ = "notifications"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    title: Mapped[str]
    body: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
