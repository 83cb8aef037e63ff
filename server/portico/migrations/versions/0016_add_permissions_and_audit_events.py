"""Add staff permissions and audit events. Existing staff become admins, so they keep all their rights."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.add_column(
        "members", sa.Column("permissions", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False)
    )
    op.execute("UPDATE members SET permissions = '{billing,admin}' WHERE role = 'staff'")
    op.create_check_constraint("permissions_of_staff", "members", "role = 'staff' OR permissions = '{}'")

    op.add_column("payments", sa.Column("company_id", sa.Uuid(), sa.ForeignKey("companies.id")))
    op.execute(
        "UPDATE payments SET company_id = invoices.company_id FROM invoices WHERE invoices.id = invoice_id"
    )
    op.alter_column("payments", "company_id", nullable=False)
    op.create_index("ix_payments_company_id", "payments", ["company_id"])

    op.add_column("invoices", sa.Column("batch_id", sa.Uuid()))
    create_audit_events()
    op.create_table(
        "audit_personal_values",
        sa.Column("event_id", sa.Uuid(), sa.ForeignKey("audit_events.id"), primary_key=True),
        sa.Column("record_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("new_values", postgresql.JSONB(), nullable=False),
        sa.Column("old_values", postgresql.JSONB(), nullable=False),
    )


def create_audit_events() -> None:
    op.create_table(
        "audit_events",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("sequence", sa.Integer(), sa.Identity(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("actor_id", sa.Uuid(), sa.ForeignKey("members.id"), nullable=False),
        sa.Column("action", sa.String(32), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("record_id", sa.Uuid()),
        sa.Column("member_id", sa.Uuid(), sa.ForeignKey("members.id")),
        sa.Column("company_id", sa.Uuid(), sa.ForeignKey("companies.id")),
        sa.Column("invoice_id", sa.Uuid(), sa.ForeignKey("invoices.id")),
        sa.Column("previous_member_id", sa.Uuid(), sa.ForeignKey("members.id")),
        sa.Column("previous_company_id", sa.Uuid(), sa.ForeignKey("companies.id")),
        sa.Column("new_values", postgresql.JSONB(), nullable=False),
        sa.Column("old_values", postgresql.JSONB(), nullable=False),
        sa.Index(None, "occurred_at", "sequence"),
        sa.Index(None, "action", "record_id"),
        sa.Index(None, "kind", "occurred_at", "sequence"),
        sa.Index(None, "actor_id", "occurred_at", "sequence"),
        sa.Index(None, "company_id", postgresql_where=sa.text("company_id IS NOT NULL")),
        sa.Index(None, "previous_company_id", postgresql_where=sa.text("previous_company_id IS NOT NULL")),
    )
    op.execute("""
        CREATE FUNCTION refuse_audit_update() RETURNS trigger LANGUAGE plpgsql
        AS $$ BEGIN RAISE EXCEPTION 'rows of audit_events cannot be updated'; END $$
    """)
    op.execute(
        "CREATE TRIGGER refuse_update BEFORE UPDATE ON audit_events EXECUTE FUNCTION refuse_audit_update()"
    )
