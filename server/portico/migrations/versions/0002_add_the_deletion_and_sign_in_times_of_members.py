"""Add the deletion and sign-in times of members"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("members", sa.Column("last_signed_in_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("members", sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True))
    op.create_index(
        "ix_members_active_staff",
        "members",
        ["id"],
        unique=False,
        postgresql_where=sa.text("active AND role = 'staff'"),
    )
    # A session expires 90 days after its sign-in.
    op.execute(
        "UPDATE members SET last_signed_in_at = "
        "(SELECT max(expires_at) - interval '90 days' FROM sessions WHERE member_id = members.id)"
    )
