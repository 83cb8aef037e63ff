"""Mark walk-in guests."""

import sqlalchemy as sa
from alembic import op

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    op.add_column("guests", sa.Column("is_walk_in", sa.Boolean(), server_default=sa.false(), nullable=False))
