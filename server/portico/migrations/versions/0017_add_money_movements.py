"""Add money movements and staff credit notes. An overpayment becomes credit, and no balance changes."""

import sqlalchemy as sa
from alembic import op

revision = "0017"
down_revision = "0016"

INSERT_MOVEMENTS = """
    INSERT INTO money_movements (
        id, company_id, kind, amount, currency, method, reference, occurred_at, recorded_by, reversed_at,
        reversed_by
    )
    SELECT id, company_id, 'payment', amount, currency, method, provider_payment_id,
        coalesce(settled_at, created_at), recorded_by, reversed_at, reversed_by
    FROM payments WHERE status = 'succeeded'
"""
# Only a late card charge could exceed the balance, so card payments count last.
SET_EXCESS_AMOUNTS = """
    UPDATE payments SET excess_amount = least(amount, sums.excess)
    FROM (
        SELECT payments.id,
            sum(amount) OVER (PARTITION BY invoice_id ORDER BY method = 'card', settled_at, payments.id)
                - CASE WHEN invoices.status = 'void' THEN 0 ELSE total END AS excess
        FROM payments JOIN invoices ON invoices.id = invoice_id
        WHERE payments.status = 'succeeded' AND reversed_at IS NULL
    ) AS sums
    WHERE sums.id = payments.id AND sums.excess > 0
"""
INSERT_CREDIT_ENTRIES = """
    INSERT INTO credit_entries (id, company_id, amount, movement_id, created_at)
    SELECT gen_random_uuid(), company_id, excess_amount, id, coalesce(settled_at, created_at)
    FROM payments WHERE excess_amount > 0
"""


def upgrade() -> None:
    create_money_movements()
    op.add_column(
        "payments", sa.Column("excess_amount", sa.Numeric(18, 2), server_default="0", nullable=False)
    )
    op.add_column("credit_entries", sa.Column("movement_id", sa.Uuid(), sa.ForeignKey("money_movements.id")))
    op.add_column(
        "credit_notes", sa.Column("invoice_id", sa.Uuid(), sa.ForeignKey("invoices.id"), index=True)
    )
    op.add_column("credit_notes", sa.Column("reason", sa.Text()))
    op.add_column("invoice_lines", sa.Column("credited_line_id", sa.Uuid()))

    op.execute(INSERT_MOVEMENTS)
    link_payments_to_movements()
    convert_overpayments()


def create_money_movements() -> None:
    op.create_table(
        "money_movements",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("company_id", sa.Uuid(), sa.ForeignKey("companies.id"), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("amount", sa.Numeric(18, 2), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("method", sa.String(32)),
        sa.Column("reference", sa.Text()),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("recorded_by", sa.Uuid(), sa.ForeignKey("members.id")),
        sa.Column("reversed_at", sa.DateTime(timezone=True)),
        sa.Column("reversed_by", sa.Uuid(), sa.ForeignKey("members.id")),
        sa.CheckConstraint("amount > 0", name="positive_amount"),
        sa.Index(None, "company_id", "kind"),
        sa.Index(None, "reversed_at", postgresql_where=sa.text("reversed_at IS NOT NULL")),
    )


def link_payments_to_movements() -> None:
    op.add_column("payments", sa.Column("movement_id", sa.Uuid()))
    # Rewrites the table, which is faster than an UPDATE of every row and index.
    op.execute(
        "ALTER TABLE payments ALTER movement_id TYPE uuid USING CASE status WHEN 'succeeded' THEN id END"
    )
    op.create_foreign_key("fk_payments_movement_id", "payments", "money_movements", ["movement_id"], ["id"])
    op.create_index("ix_payments_movement_id", "payments", ["movement_id"])


def convert_overpayments() -> None:
    op.execute(SET_EXCESS_AMOUNTS)
    op.execute(INSERT_CREDIT_ENTRIES)
    op.execute("UPDATE invoices SET paid_amount = 0 WHERE status = 'void' AND paid_amount > 0")
    op.execute("UPDATE invoices SET paid_amount = total WHERE paid_amount > total")
    op.drop_index("ix_invoices_overpaid")
    op.drop_constraint("valid_paid_amount", "invoices", type_="check")
    op.create_check_constraint("valid_paid_amount", "invoices", "paid_amount BETWEEN 0 AND total")
