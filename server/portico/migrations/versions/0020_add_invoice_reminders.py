"""Add the dates of an invoice's last reminder and resend, and the indexes of the Money figures."""

import sqlalchemy as sa
from alembic import op

revision = "0020"
down_revision = "0019"


def upgrade() -> None:
    op.add_column("invoices", sa.Column("reminded_on", sa.Date()))
    op.add_column("invoices", sa.Column("resent_on", sa.Date()))
    # 1.0.0 sent a notice when an invoice became overdue, which counts as the first reminder.
    op.execute("UPDATE invoices SET reminded_on = due_date + 1 WHERE status = 'overdue'")
    op.create_index(None, "credit_notes", ["issued_at"])
    op.create_index(None, "invoice_lines", ["kind"], postgresql_where=sa.text("kind = 'opening_balance'"))
