"""Add cancelled mail requests, replaced replies and deleted chat text."""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.add_column("mail_notices", sa.Column("marked_unread_at", sa.DateTime(timezone=True)))
    op.add_column("mail_notices", sa.Column("cancelled_action", sa.String(32)))
    op.add_column("mail_notices", sa.Column("cancelled_at", sa.DateTime(timezone=True)))

    op.add_column("phone_messages", sa.Column("previous_reply_text", sa.Text()))

    op.add_column("chat_messages", sa.Column("deleted_text", sa.Text()))
    op.add_column("chat_messages", sa.Column("deleted_at", sa.DateTime(timezone=True)))
    op.create_index("ix_chat_messages_sender_id_sent_at", "chat_messages", ["sender_id", "sent_at"])
    op.create_index(
        "ix_chat_messages_deleted_text",
        "chat_messages",
        ["deleted_at"],
        postgresql_where=sa.text("deleted_text IS NOT NULL"),
    )
