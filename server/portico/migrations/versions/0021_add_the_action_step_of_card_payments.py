"""Add the action step of card payments, and store each failure's kind."""

import sqlalchemy as sa
from alembic import op

revision = "0021"
down_revision = "0020"


def upgrade() -> None:
    op.add_column("payments", sa.Column("action_url", sa.Text()))
    op.add_column("payments", sa.Column("started_by", sa.Uuid(), sa.ForeignKey("members.id")))
    op.add_column("payments", sa.Column("refreshed_at", sa.DateTime(timezone=True)))
    op.add_column("payments", sa.Column("contradicted_at", sa.DateTime(timezone=True)))
    op.create_index(
        "ix_payments_contradicted_at",
        "payments",
        ["contradicted_at"],
        postgresql_where=sa.text("contradicted_at IS NOT NULL"),
    )
    op.add_column("payments", sa.Column("failure_kind", sa.String(32)))
    op.execute(
        "UPDATE payments "
        "SET failure_kind = CASE WHEN recheck_until IS NULL THEN 'declined' ELSE 'provider_unavailable' END "
        "WHERE status = 'failed'"
    )
