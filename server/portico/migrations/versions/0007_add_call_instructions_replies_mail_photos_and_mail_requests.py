"""Add call instructions, replies, mail photos and mail requests"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from portico.core.search import normalize_search_text

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "call_instructions",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("until_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_call_instructions_member_id")),
        sa.PrimaryKeyConstraint("member_id", name=op.f("pk_call_instructions")),
    )
    op.add_column("mail_notices", sa.Column("search_text", sa.Text(), server_default="", nullable=False))
    backfill_search_text()
    op.add_column("mail_notices", sa.Column("photo_id", sa.Uuid(), nullable=True))
    op.alter_column("mail_notices", "collected_at", new_column_name="closed_at")
    op.add_column(
        "mail_notices",
        sa.Column(
            "requested_action",
            sa.Enum("scan", "forward", "discard", name="mailaction", native_enum=False, length=32),
            nullable=True,
        ),
    )
    op.add_column("mail_notices", sa.Column("requested_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("mail_notices", sa.Column("forward_address", sa.Text(), nullable=True))
    op.add_column("mail_notices", sa.Column("tracking_number", sa.Text(), nullable=True))
    op.add_column(
        "mail_notices",
        sa.Column("scan_photo_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
    )
    op.add_column("mail_notices", sa.Column("scanned_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("mail_notices", sa.Column("escalated_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("mail_notices", sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True))
    op.create_index(
        "ix_mail_notices_closed",
        "mail_notices",
        ["received_at", "id"],
        unique=False,
        postgresql_where=sa.text("status <> 'waiting'"),
    )
    op.create_index(
        "ix_mail_notices_flagged",
        "mail_notices",
        ["received_at", "id"],
        unique=False,
        postgresql_where=sa.text("escalated_at IS NOT NULL AND NOT read AND status = 'waiting'"),
    )
    op.create_index(
        "ix_mail_notices_open_request",
        "mail_notices",
        ["received_at", "id"],
        unique=False,
        postgresql_where=sa.text("requested_action IS NOT NULL"),
    )
    op.create_index(op.f("ix_mail_notices_photo_id"), "mail_notices", ["photo_id"], unique=False)
    op.create_index(
        "ix_mail_notices_search_text_trigram",
        "mail_notices",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_foreign_key(
        op.f("fk_mail_notices_photo_id"), "mail_notices", "photos", ["photo_id"], ["id"], ondelete="SET NULL"
    )
    op.create_check_constraint(
        op.f("ck_mail_notices_request_on_waiting_mail"),
        "mail_notices",
        "requested_action IS NULL OR status = 'waiting'",
    )
    op.add_column("phone_messages", sa.Column("reply_text", sa.Text(), nullable=True))
    op.add_column("phone_messages", sa.Column("replied_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("phone_messages", sa.Column("reply_done_at", sa.DateTime(timezone=True), nullable=True))
    op.create_index(
        "ix_phone_messages_open_reply",
        "phone_messages",
        ["received_at", "id"],
        unique=False,
        postgresql_where=sa.text("replied_at IS NOT NULL AND reply_done_at IS NULL"),
    )


def backfill_search_text() -> None:
    connection = op.get_bind()
    notices = connection.execute(sa.text("SELECT id, sender FROM mail_notices WHERE sender IS NOT NULL"))
    if values := [{"id": notice.id, "text": normalize_search_text(notice.sender)} for notice in notices]:
        connection.execute(sa.text("UPDATE mail_notices SET search_text = :text WHERE id = :id"), values)
