from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from portico.models.base import Audited, AuditKind, Record


class TicketStatus(StrEnum):
    OPEN = "open"
    RESOLVED = "resolved"


class TicketSide(StrEnum):
    """Not a role: staff are on the member's side of a ticket that they opened."""

    MEMBER = "member"
    DESK = "desk"


class Ticket(Audited, Record):
    """A thread between one member and the Desk. With a `line_id`, it questions that invoice line."""

    __tablename__ = "tickets"
    __table_args__ = (
        CheckConstraint("(invoice_id IS NULL) = (line_id IS NULL)", name="line_with_invoice"),
        UniqueConstraint("member_id", "line_id"),
        Index(None, "status", "last_message_at", "id"),
    )
    audit_kind = AuditKind.RECEPTION

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    # The member's company when the ticket was opened.
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    invoice_id: Mapped[UUID | None] = mapped_column(ForeignKey("invoices.id"), index=True)
    line_id: Mapped[UUID | None] = mapped_column(ForeignKey("invoice_lines.id"))
    status: Mapped[TicketStatus]
    # The side that has not read the last message. All staff share the Desk's state.
    unread_side: Mapped[TicketSide | None]
    last_sequence: Mapped[int]
    last_message_at: Mapped[datetime]


class TicketMessage(Record):
    """A text, a photo or a credit note. The first message of a ticket is a text."""

    __tablename__ = "ticket_messages"
    __table_args__ = (
        CheckConstraint("num_nonnulls(text, photo_id, credit_note_id) = 1", name="one_content"),
        UniqueConstraint("ticket_id", "sequence"),
        Index(None, "sender_id", "sent_at"),
    )

    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("tickets.id", ondelete="CASCADE"))
    # The position in the ticket, from 1 and without gaps.
    sequence: Mapped[int]
    side: Mapped[TicketSide]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    sent_at: Mapped[datetime]
    text: Mapped[str | None]
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("photos.id"), index=True)
    credit_note_id: Mapped[UUID | None] = mapped_column(ForeignKey("credit_notes.id"))


IS_TICKET_OPEN = Ticket.status == TicketStatus.OPEN
