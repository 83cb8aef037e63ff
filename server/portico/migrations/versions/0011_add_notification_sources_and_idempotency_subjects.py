"""Add notification sources and idempotency subjects"""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.add_column("notifications", sa.Column("source_id", sa.Uuid()))
    op.add_column(
        "notifications", sa.Column("is_urgent", sa.Boolean(), server_default=sa.false(), nullable=False)
    )
    op.execute("""
        UPDATE notifications
        SET source_id = substring(deep_link FROM '/([0-9a-f-]{36})$')::uuid,
            is_urgent = push_title IS NOT NULL
    """)
    op.drop_index("ix_notifications_deep_link")
    op.create_index("ix_notifications_source_id", "notifications", ["source_id"])

    op.drop_constraint("fk_idempotency_records_member_id", "idempotency_records")
    op.add_column("idempotency_records", sa.Column("subject_member_id", sa.Uuid()))
    op.execute("""
        UPDATE idempotency_records
        SET subject_member_id =
            (response_body::json ->> CASE path WHEN '/desk/members' THEN 'id' ELSE 'memberId' END)::uuid
    """)

    op.alter_column("mail_notices", "escalated_at", new_column_name="flagged_at")
