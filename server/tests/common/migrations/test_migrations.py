import asyncio
import json
from datetime import UTC, datetime
from pathlib import Path
from string import Template
from uuid import uuid4

import pytest
from alembic import command
from sqlalchemy import text

from portico import migrations
from portico.core.database import create_engine, open_connection
from tests.support.databases import create_empty_database

FIRST_REVISION_ROWS = Template(
    (Path(__file__).parent / "first_revision_rows.sql").read_text(encoding="utf-8")
)
RENAMED_COLUMNS = {
    "collected_at": "closed_at",
    "escalated_at": "flagged_at",
    "attached_invoice_id": "attached_document_id",
}
# test_release_upgrade.py checks what these became.
REPLACED_TABLES = {"plan_terms"}
REPLACED_COLUMNS = {"allowances"}
# Alembic's own comparison skips check constraints, exclusion constraints and index predicates.
SELECT_DEFINITIONS = """
    SELECT * FROM (
        SELECT table_name::text, concat_ws(
            ' ', column_name, udt_name, character_maximum_length, numeric_precision, numeric_scale,
            is_nullable, column_default
        )
        FROM information_schema.columns WHERE table_schema = 'public'
        UNION ALL
        SELECT conrelid::regclass::text, conname || ' ' || pg_get_constraintdef(oid)
        FROM pg_constraint WHERE connamespace = 'public'::regnamespace
        UNION ALL
        SELECT tablename::text, indexdef FROM pg_indexes WHERE schemaname = 'public'
    ) AS definitions WHERE table_name <> 'alembic_version'
"""


async def fetch_definitions(database_url):
    async with open_connection(database_url) as connection:
        return {tuple(row) for row in await connection.fetch(SELECT_DEFINITIONS)}


async def fetch_rows_by_table(database_url):
    table_names = {table_name for table_name, _ in await fetch_definitions(database_url)}
    async with open_connection(database_url) as connection:
        return {name: await connection.fetch(f"SELECT * FROM {name}") for name in table_names}


async def create_model_tables(database_url):
    engine = create_engine(database_url)
    async with engine.begin() as connection:
        for extension_name in ("btree_gist", "pg_trgm"):
            await connection.execute(text(f"CREATE EXTENSION {extension_name}"))
        await connection.run_sync(migrations.load_metadata().create_all)
    await engine.dispose()


@pytest.fixture(scope="module")
async def upgrade_snapshots():
    """The rows of each table at the first revision, and after the upgrade to head."""
    async with create_empty_database() as database_url:
        await asyncio.to_thread(command.upgrade, migrations.build_alembic_config(database_url), "0001")
        async with open_connection(database_url) as connection:
            await connection.execute(FIRST_REVISION_ROWS.substitute(id=uuid4()))
        old_rows = await fetch_rows_by_table(database_url)
        await asyncio.to_thread(migrations.upgrade_database, database_url)
        return old_rows, await fetch_rows_by_table(database_url)


async def test_migrations_match_models(database_url):
    async with create_empty_database() as model_database_url:
        await create_model_tables(model_database_url)

        assert await fetch_definitions(database_url) == await fetch_definitions(model_database_url)


def test_upgrade_keeps_every_value(upgrade_snapshots):
    old_rows, new_rows = upgrade_snapshots

    for table_name in old_rows.keys() - REPLACED_TABLES:
        [old_row], [new_row] = old_rows[table_name], new_rows[table_name]
        expected = {
            RENAMED_COLUMNS.get(name, name): value
            for name, value in old_row.items()
            if name not in REPLACED_COLUMNS
        }
        assert {name: new_row[name] for name in expected} == expected


@pytest.mark.parametrize(
    ("table_name", "column_name", "expected"),
    [
        ("members", "last_signed_in_at", datetime(2027, 1, 1, tzinfo=UTC)),
        ("mail_notices", "search_text", "cafe fenwick"),
        ("payments", "method", "card"),
        ("rooms", "deleted", False),
        ("companies", "name", "Northlight"),
        ("members", "is_billing_contact", True),
        ("subscriptions", "unit_price", 470),
        ("invoice_lines", "kind", "typed"),
    ],
)
def test_upgrade_fills_new_column(upgrade_snapshots, table_name, column_name, expected):
    _, new_rows = upgrade_snapshots

    assert [row[column_name] for row in new_rows[table_name]] == [expected]


async def fetch_after_upgrade_from_release(setup_statement, query):
    """Run `setup_statement` on the schema of 1.0.0, upgrade to head, and return the row of `query`."""
    async with create_empty_database() as database_url, open_connection(database_url) as connection:
        config = migrations.build_alembic_config(database_url)
        await asyncio.to_thread(command.upgrade, config, "0001")
        await connection.execute(FIRST_REVISION_ROWS.substitute(id=uuid4()))
        await asyncio.to_thread(command.upgrade, config, "0010")
        await connection.execute(setup_statement)
        await asyncio.to_thread(migrations.upgrade_database, database_url)
        return tuple(await connection.fetchrow(query))


async def test_search_columns_are_rebuilt():
    row = await fetch_after_upgrade_from_release(
        "UPDATE members SET title = 'CEO', skills = '{Diseño}', search_text = 'ana diaz northlight diseno'",
        "SELECT members.search_text, directory_text, invoices.search_text FROM members, invoices",
    )

    assert row == ("ana diaz northlight", "ana diaz northlight ceo diseno", "ana diaz northlight")


async def test_queued_push_gets_source_and_priority():
    source_id = uuid4()

    row = await fetch_after_upgrade_from_release(
        f"UPDATE notifications SET push_title = 'Harbor Point', deep_link = 'mail-notices/{source_id}'",
        "SELECT source_id, is_urgent FROM notifications",
    )

    assert row == (source_id, True)


@pytest.mark.parametrize(("path", "field_name"), [("/desk/members", "id"), ("/desk/invoices", "memberId")])
async def test_stored_response_gets_subject(path, field_name):
    member_id = uuid4()
    body = json.dumps({field_name: str(member_id)})

    row = await fetch_after_upgrade_from_release(
        f"UPDATE idempotency_records SET path = '{path}', response_body = '{body}'",
        "SELECT subject_member_id FROM idempotency_records",
    )

    assert row == (member_id,)
