"""Add standing mail instructions and parcels."""

import sqlalchemy as sa
from alembic import op

revision = "0022"
down_revision = "0021"


def upgrade() -> None:
    op.create_table(
        "mail_instructions",
        sa.Column("member_id", sa.Uuid(), sa.ForeignKey("members.id"), primary_key=True),
        sa.Column("action", sa.String(32), nullable=False),
        sa.Column("forward_address", sa.Text()),
        sa.Column("version", sa.Integer(), nullable=False, server_default="1"),
    )

    op.add_column(
        "mail_notices",
        sa.Column("is_standing_request", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.add_column("mail_notices", sa.Column("parcel_id", sa.Uuid()))
    op.execute("UPDATE mail_notices SET parcel_id = id WHERE status = 'forwarded'")
    op.create_index("ix_mail_notices_received_at", "mail_notices", ["received_at"])
