"""Add the time of a card payment's last cancel request."""

import sqlalchemy as sa
from alembic import op

revision = "0025"
down_revision = "0024"


def upgrade() -> None:
    op.add_column("payments", sa.Column("cancel_requested_at", sa.DateTime(timezone=True)))
