"""Add guests and push receipts"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "guests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("expected_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum("expected", "arrived", "cancelled", name="gueststatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("checked_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_guests_member_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_guests")),
    )
    op.create_index(op.f("ix_guests_expected_at_id"), "guests", ["expected_at", "id"], unique=False)
    op.create_index(
        op.f("ix_guests_member_id_expected_at_id"), "guests", ["member_id", "expected_at", "id"], unique=False
    )
    op.add_column(
        "notifications",
        sa.Column(
            "tokens_by_ticket_id", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
    )
    op.add_column("notifications", sa.Column("email_address", sa.Text(), nullable=True))
