import asyncio

import asyncpg
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncEngine

from portico.core.errors import UnavailableError

CHECK_TIMEOUT_SECONDS = 5


class DatabaseUnavailableError(UnavailableError):
    code = "database_unavailable"


async def check_database(engine: AsyncEngine) -> None:
    try:
        async with asyncio.timeout(CHECK_TIMEOUT_SECONDS), engine.connect() as connection:
            await connection.execute(select(1))
    except (OSError, SQLAlchemyError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
        # The route is public, and the driver's message can name the host and the role.
        raise DatabaseUnavailableError(f"database check failed with {type(error).__name__}") from error
