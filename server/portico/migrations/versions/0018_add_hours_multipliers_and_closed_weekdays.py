"""Add hours multipliers and closed weekdays"""

import sqlalchemy as sa
from alembic import op

revision = "0018"
down_revision = "0017"


def upgrade() -> None:
    for table_name in ("rooms", "bookings"):
        op.add_column(
            table_name, sa.Column("hours_multiplier", sa.Numeric(18, 2), server_default="1", nullable=False)
        )
    op.add_column(
        "center", sa.Column("closed_weekdays", sa.ARRAY(sa.Text()), server_default="{}", nullable=False)
    )
