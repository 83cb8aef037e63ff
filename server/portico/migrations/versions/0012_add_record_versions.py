"""Add record versions."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"

TABLE_NAMES = (
    "bookings",
    "call_instructions",
    "center",
    "mail_notices",
    "members",
    "phone_messages",
    "plans",
    "rooms",
)


def upgrade() -> None:
    for table_name in TABLE_NAMES:
        op.add_column(table_name, sa.Column("version", sa.Integer(), server_default="1", nullable=False))
    op.alter_column("call_instructions", "text", nullable=True)
