import asyncio
from contextlib import suppress

import asyncpg

from portico.core.database import CONNECT_ERRORS, connect_database, report_unavailable

# PostgreSQL closes the session of a worker that hangs or loses its network, which frees the lock.
SET_IDLE_TIMEOUT = "SET idle_session_timeout = '45s'"
TRY_LOCK = "SELECT pg_try_advisory_lock(hashtextextended('scheduled_jobs', 0))"


class JobLock:
    """Elects the worker that runs the jobs, by an advisory lock that lasts as long as its connection."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._connection: asyncpg.Connection | None = None
        self._connection_lock = asyncio.Lock()

    async def try_acquire(self) -> bool:
        """Return whether this worker holds the lock, taking it if it is free."""
        async with self._connection_lock:
            try:
                if self._connection is None or self._connection.is_closed():
                    self._connection = await connect_database(self._database_url)
                    await self._connection.execute(SET_IDLE_TIMEOUT)
                return bool(await self._connection.fetchval(TRY_LOCK))
            except CONNECT_ERRORS as error:
                if self._connection:
                    self._connection.terminate()
                raise report_unavailable(error) from error

    async def release(self) -> None:
        async with self._connection_lock:
            if self._connection:
                # asyncpg aborts the connection if closing it fails.
                with suppress(*CONNECT_ERRORS):
                    await self._connection.close()
