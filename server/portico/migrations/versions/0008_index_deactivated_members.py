"""Index deactivated members"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_index(
        "ix_members_deactivated",
        "members",
        ["sort_name", "id"],
        unique=False,
        postgresql_where=sa.text("NOT active AND deleted_at IS NULL"),
    )
