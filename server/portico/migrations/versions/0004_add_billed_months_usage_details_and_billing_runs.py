"""Add billed months, usage details and billing runs"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "billing_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("excluded_member_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("member_count", sa.Integer(), nullable=False),
        sa.Column("processed_member_count", sa.Integer(), nullable=False),
        sa.Column("last_member_id", sa.Uuid(), nullable=True),
        sa.Column("invoice_count", sa.Integer(), nullable=False),
        sa.Column("total", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("started_by", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["started_by"], ["members.id"], name=op.f("fk_billing_runs_started_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_billing_runs")),
    )
    op.add_column("invoice_lines", sa.Column("month", sa.Date(), nullable=True))
    op.add_column(
        "invoice_lines",
        sa.Column(
            "service_code",
            sa.Enum(
                "room_hours",
                "copies",
                "mail_items",
                "guest_passes",
                name="servicecode",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
    )
    op.add_column("invoice_lines", sa.Column("member_id", sa.Uuid(), nullable=True))
    op.create_index(
        "ix_invoice_lines_overage",
        "invoice_lines",
        ["member_id", "month"],
        unique=False,
        postgresql_where=sa.text("service_code IS NOT NULL"),
    )
    op.create_index(
        "ix_invoice_lines_plan_fees",
        "invoice_lines",
        ["member_id", "month"],
        unique=False,
        postgresql_where=sa.text("month IS NOT NULL AND service_code IS NULL"),
    )
    op.create_foreign_key(
        op.f("fk_invoice_lines_member_id"), "invoice_lines", "members", ["member_id"], ["id"]
    )
    op.add_column("usage_entries", sa.Column("description", sa.Text(), nullable=True))
    op.add_column("usage_entries", sa.Column("recorded_by", sa.Uuid(), nullable=True))
    op.create_foreign_key(
        op.f("fk_usage_entries_recorded_by"), "usage_entries", "members", ["recorded_by"], ["id"]
    )
