"""Index each company's open invoices, from which every balance is summed."""

import sqlalchemy as sa
from alembic import op

revision = "0027"
down_revision = "0026"


def upgrade() -> None:
    op.create_index(
        "ix_invoices_open",
        "invoices",
        ["company_id"],
        postgresql_where=sa.text("status IN ('unpaid', 'overdue')"),
    )
