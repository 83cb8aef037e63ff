"""Add the center's privacy URL and the time at which a member accepted the community rules."""

import sqlalchemy as sa
from alembic import op

revision = "0024"
down_revision = "0023"


def upgrade() -> None:
    op.add_column("center", sa.Column("privacy_url", sa.Text(), nullable=True))
    op.add_column(
        "members", sa.Column("community_rules_accepted_at", sa.DateTime(timezone=True), nullable=True)
    )
