from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from portico.models.base import Base


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_records"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), primary_key=True)
    path: Mapped[str] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    request_hash: Mapped[str]
    response_body: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(index=True)
