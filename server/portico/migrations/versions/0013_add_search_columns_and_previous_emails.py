"""Add search columns and previous e-mail addresses."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

from portico.core.search import normalize_search_text

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.add_column(
        "members", sa.Column("previous_emails", ARRAY(sa.Text()), server_default="{}", nullable=False)
    )
    create_trigram_index("members", "email")
    fill_search_column("members", "search_text", "name, company")
    add_search_column("members", "directory_text", "name, company, title, array_to_string(skills, ' ')")
    add_search_column("invoices", "search_text", "bill_to_name, bill_to_company")


def add_search_column(table_name: str, column_name: str, source_expressions: str) -> None:
    op.add_column(table_name, sa.Column(column_name, sa.Text()))
    fill_search_column(table_name, column_name, source_expressions)
    op.alter_column(table_name, column_name, nullable=False)
    create_trigram_index(table_name, column_name)


def fill_search_column(table_name: str, column_name: str, source_expressions: str) -> None:
    connection = op.get_bind()
    rows = connection.execute(sa.text(f"SELECT id, concat_ws(' ', {source_expressions}) FROM {table_name}"))
    if values := [{"id": row_id, "text": normalize_search_text(text)} for row_id, text in rows]:
        connection.execute(sa.text(f"UPDATE {table_name} SET {column_name} = :text WHERE id = :id"), values)


def create_trigram_index(table_name: str, column_name: str) -> None:
    op.create_index(
        f"ix_{table_name}_{column_name}_trigram",
        table_name,
        [column_name],
        postgresql_using="gin",
        postgresql_ops={column_name: "gin_trgm_ops"},
    )
