"""Creates the disposable databases of the dev server, the tests and the benchmark."""

import asyncio
import os

from sqlalchemy import make_url

from portico.core.database import open_connection
from portico.core.errors import StartupError
from portico.migrations import upgrade_database

DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@localhost:5432/portico_dev"
MAINTENANCE_DATABASE = "postgres"
# An empty schema whose presence shows that this module set the database up.
MARKER_SCHEMA = "portico_disposable"


def get_database_url(database_name: str | None = None) -> str:
    """Return DATABASE_URL, or the URL of `database_name` on the same server."""
    database_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    if database_name is None:
        return database_url
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    database_name = make_url(database_url).database
    if not database_name:
        raise StartupError("DATABASE_URL has no database name")
    return database_name


def quote_identifier(name: str) -> str:
    return '"' + name.replace('"', '""') + '"'


async def has_database(database_url: str) -> bool:
    async with open_connection(database_url, MAINTENANCE_DATABASE) as connection:
        query = "SELECT true FROM pg_database WHERE datname = $1"
        return bool(await connection.fetchval(query, get_database_name(database_url)))


async def create_database(database_url: str) -> None:
    async with open_connection(database_url, MAINTENANCE_DATABASE) as connection:
        name = quote_identifier(get_database_name(database_url))
        if not await connection.fetchval("SELECT rolcreatedb OR rolsuper FROM pg_roles WHERE rolname = user"):
            raise StartupError(f"Cannot create database {name}: the role in DATABASE_URL needs CREATEDB")
        await connection.execute(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0")


async def claim_database(database_url: str) -> None:
    """Mark an empty database as disposable. Raise StartupError for one that has tables and no marker."""
    async with open_connection(database_url) as connection:
        is_marked = await connection.fetchval(
            "SELECT true FROM pg_namespace WHERE nspname = $1", MARKER_SCHEMA
        )
        if not is_marked and await connection.fetchval("SELECT count(*) FROM pg_stat_user_tables"):
            raise StartupError(
                f"Database {get_database_name(database_url)} holds data that the dev server did not create; "
                "set DATABASE_URL to a new database name"
            )
        await connection.execute(f"CREATE SCHEMA IF NOT EXISTS {MARKER_SCHEMA}")


async def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    if not await has_database(database_url):
        await create_database(database_url)
    await claim_database(database_url)
    await asyncio.to_thread(upgrade_database, database_url)


async def drop_database(database_url: str) -> None:
    if not await has_database(database_url):
        return
    await claim_database(database_url)
    async with open_connection(database_url, MAINTENANCE_DATABASE) as connection:
        await connection.execute(
            f"DROP DATABASE {quote_identifier(get_database_name(database_url))} WITH (FORCE)"
        )
