"""Add announcements and tickets, and index the outbox in the order of delivery."""

import sqlalchemy as sa
from alembic import op

revision = "0023"
down_revision = "0022"


def upgrade() -> None:
    op.drop_index("ix_notifications_medium_next_attempt_at")
    op.create_index(None, "notifications", ["medium", "is_urgent", "next_attempt_at"])
    create_announcement_tables()
    create_ticket_tables()


def create_announcement_tables() -> None:
    op.create_table(
        "announcements",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("author_id", sa.Uuid(), sa.ForeignKey("members.id"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Index(None, "ends_at", "id"),
    )
    op.create_table(
        "announcement_dismissals",
        sa.Column("member_id", sa.Uuid(), sa.ForeignKey("members.id"), primary_key=True),
        sa.Column("announcement_id", sa.Uuid(), sa.ForeignKey("announcements.id"), primary_key=True),
    )


def create_ticket_tables() -> None:
    op.create_table(
        "tickets",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("member_id", sa.Uuid(), sa.ForeignKey("members.id"), nullable=False),
        sa.Column("company_id", sa.Uuid(), sa.ForeignKey("companies.id"), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), sa.ForeignKey("invoices.id"), index=True),
        sa.Column("line_id", sa.Uuid(), sa.ForeignKey("invoice_lines.id")),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("unread_side", sa.String(32)),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("(invoice_id IS NULL) = (line_id IS NULL)", name="line_with_invoice"),
        sa.UniqueConstraint("member_id", "line_id"),
        sa.Index(None, "status", "last_message_at", "id"),
    )
    op.create_table(
        "ticket_messages",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("ticket_id", sa.Uuid(), sa.ForeignKey("tickets.id", ondelete="CASCADE"), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("side", sa.String(32), nullable=False),
        sa.Column("sender_id", sa.Uuid(), sa.ForeignKey("members.id"), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("text", sa.Text()),
        sa.Column("photo_id", sa.Uuid(), sa.ForeignKey("photos.id"), index=True),
        sa.Column("credit_note_id", sa.Uuid(), sa.ForeignKey("credit_notes.id")),
        sa.CheckConstraint("num_nonnulls(text, photo_id, credit_note_id) = 1", name="one_content"),
        sa.UniqueConstraint("ticket_id", "sequence"),
        sa.Index(None, "sender_id", "sent_at"),
    )
