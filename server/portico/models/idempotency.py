from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from portico.models.base import Base


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_records"

    # The sender. A foreign key would lock their row before the service takes its locks in order.
    member_id: Mapped[UUID] = mapped_column(primary_key=True)
    path: Mapped[str] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    request_hash: Mapped[str]
    response_body: Mapped[str | None]
    # Another member whose data the response holds, so that deleting their account deletes it.
    subject_member_id: Mapped[UUID | None]
    created_at: Mapped[datetime] = mapped_column(index=True)
