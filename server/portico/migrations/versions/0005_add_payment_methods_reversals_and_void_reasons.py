"""Add payment methods, reversals and void reasons"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("invoices", sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("invoices", sa.Column("void_reason", sa.Text(), nullable=True))
    op.create_index(
        op.f("ix_invoices_issued_at_sequence"), "invoices", ["issued_at", "sequence"], unique=False
    )
    op.create_index(
        "ix_invoices_overpaid",
        "invoices",
        ["sequence"],
        unique=False,
        postgresql_where=sa.text("paid_amount > total OR (status = 'void' AND paid_amount > 0)"),
    )
    op.add_column(
        "payments",
        sa.Column(
            "method",
            sa.Enum("card", "cash", "transfer", "check", name="paymentmethod", native_enum=False, length=32),
            server_default="card",
            nullable=False,
        ),
    )
    op.add_column("payments", sa.Column("recheck_until", sa.DateTime(timezone=True), nullable=True))
    op.add_column("payments", sa.Column("recorded_by", sa.Uuid(), nullable=True))
    op.add_column("payments", sa.Column("reversed_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("payments", sa.Column("reversed_by", sa.Uuid(), nullable=True))
    op.create_index(
        op.f("ix_payments_recheck_until"),
        "payments",
        ["recheck_until"],
        unique=False,
        postgresql_where=sa.text("recheck_until IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_payments_reversed_at"),
        "payments",
        ["reversed_at"],
        unique=False,
        postgresql_where=sa.text("reversed_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_payments_settled_at"), "payments", ["settled_at"], unique=False)
    op.create_foreign_key(op.f("fk_payments_recorded_by"), "payments", "members", ["recorded_by"], ["id"])
    op.create_foreign_key(op.f("fk_payments_reversed_by"), "payments", "members", ["reversed_by"], ["id"])
