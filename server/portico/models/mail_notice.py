from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Uuid, false, literal_column, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from portico.models.base import Audited, AuditKind, Record, Versioned, build_trigram_index


class MailType(StrEnum):
    LETTER = "letter"
    PACKAGE = "package"
    CERTIFIED = "certified"


class MailStatus(StrEnum):
    WAITING = "waiting"
    COLLECTED = "collected"
    FORWARDED = "forwarded"
    DISCARDED = "discarded"


class MailAction(StrEnum):
    SCAN = "scan"
    FORWARD = "forward"
    DISCARD = "discard"


TYPE_NAMES = {MailType.LETTER: "Letter", MailType.PACKAGE: "Package", MailType.CERTIFIED: "Certified mail"}


class MailNotice(Audited, Versioned, Record):
    __tablename__ = "mail_notices"
    __table_args__ = (
        CheckConstraint("requested_action IS NULL OR status = 'waiting'", name="request_on_waiting_mail"),
        Index(None, "member_id", "received_at", "id"),
        Index(None, "status", "received_at", "id"),
        Index("ix_mail_notices_unread", "member_id", postgresql_where=text("NOT read")),
        Index("ix_mail_notices_closed", "received_at", "id", postgresql_where=text("status <> 'waiting'")),
        Index(
            "ix_mail_notices_open_request",
            "received_at",
            "id",
            postgresql_where=text("requested_action IS NOT NULL"),
        ),
        Index(
            "ix_mail_notices_flagged",
            "received_at",
            "id",
            postgresql_where=text("flagged_at IS NOT NULL AND NOT read AND status = 'waiting'"),
        ),
        build_trigram_index("mail_notices", "search_text"),
    )
    audit_kind = AuditKind.RECEPTION
    audit_fields = ("type", "status")

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    type: Mapped[MailType]
    sender: Mapped[str | None]
    # Normalized sender.
    search_text: Mapped[str] = mapped_column(server_default="")
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("photos.id", ondelete="SET NULL"), index=True)
    received_at: Mapped[datetime] = mapped_column(index=True)
    status: Mapped[MailStatus] = mapped_column(default=MailStatus.WAITING)
    # When the mail was collected, forwarded or discarded.
    closed_at: Mapped[datetime | None]
    read: Mapped[bool] = mapped_column(default=False)
    # When a change last turned the read notice unread.
    marked_unread_at: Mapped[datetime | None]
    logged_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))

    # The member's open request; null once it is completed or cancelled.
    requested_action: Mapped[MailAction | None]
    # A request that a withdrawal or a collection cancelled. Its address and pages stay, for an undo.
    cancelled_action: Mapped[MailAction | None]
    cancelled_at: Mapped[datetime | None]
    # The time of the latest request, whether or not it is open.
    requested_at: Mapped[datetime | None]
    # Whether the member's standing instruction opened the latest request.
    is_standing_request: Mapped[bool] = mapped_column(default=False, server_default=false())
    forward_address: Mapped[str | None]
    # Shared by the notices that were forwarded together; the id of one of them.
    parcel_id: Mapped[UUID | None]
    tracking_number: Mapped[str | None]
    # In page order. The member can see the pages once `scanned_at` is set.
    scan_photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list, server_default="{}")
    scanned_at: Mapped[datetime | None]

    # When unread certified mail was e-mailed to its member and flagged on Desk.
    flagged_at: Mapped[datetime | None]
    reminded_at: Mapped[datetime | None]

    @property
    def description(self) -> str:
        return f"{TYPE_NAMES[self.type]} from {self.sender}" if self.sender else TYPE_NAMES[self.type]


# A literal, because a prepared statement cannot match a bound parameter to a partial index.
IS_WAITING = MailNotice.status == literal_column("'waiting'")
HAS_REQUESTED_ACTION = MailNotice.requested_action.is_not(None)
IS_FLAGGED = MailNotice.flagged_at.is_not(None) & ~MailNotice.read & IS_WAITING
