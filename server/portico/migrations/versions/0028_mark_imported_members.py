"""Mark the members who came from an import."""

import sqlalchemy as sa
from alembic import op

revision = "0028"
down_revision = "0027"


def upgrade() -> None:
    op.add_column(
        "members", sa.Column("is_imported", sa.Boolean(), server_default=sa.false(), nullable=False)
    )
    # Only an import creates several members at the same instant.
    op.execute(
        """
        UPDATE members SET is_imported = true
        WHERE created_at IN (SELECT created_at FROM members GROUP BY created_at HAVING count(*) > 1)
        """
    )
