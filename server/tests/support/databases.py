from contextlib import asynccontextmanager
from uuid import uuid4

from dev import databases
from portico.core.database import open_connection


def build_unique_database_url():
    return databases.get_database_url(f"portico_test_{uuid4().hex[:12]}")


@asynccontextmanager
async def create_empty_database():
    """Yield the URL of a database without tables, whose commits do not wait for the disk. Drop it on exit."""
    database_url = build_unique_database_url()
    await databases.create_database(database_url)
    await databases.claim_database(database_url)
    async with open_connection(database_url) as connection:
        await connection.execute(
            f"ALTER DATABASE {databases.get_database_name(database_url)} SET synchronous_commit = off"
        )
    try:
        yield database_url
    finally:
        await databases.drop_database(database_url)
