from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from portico.models.base import Audited, AuditKind, Base, Record


class Announcement(Audited, Record):
    __tablename__ = "announcements"
    __table_args__ = (Index(None, "ends_at", "id"),)
    audit_kind = AuditKind.RECEPTION
    audit_fields = ("title", "ends_at")

    author_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    title: Mapped[str]
    text: Mapped[str]
    created_at: Mapped[datetime]
    ends_at: Mapped[datetime]


class AnnouncementDismissal(Base):
    __tablename__ = "announcement_dismissals"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), primary_key=True)
    announcement_id: Mapped[UUID] = mapped_column(ForeignKey("announcements.id"), primary_key=True)
