import asyncio
import logging
from collections.abc import AsyncIterator, Callable, Iterator
from contextlib import asynccontextmanager, contextmanager

import asyncpg
from sqlalchemy import Select, SQLColumnExpression, func, make_url, select
from sqlalchemy.exc import ArgumentError, DBAPIError, IntegrityError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker, create_async_engine

from portico.core.contract import ErrorCode
from portico.core.errors import PorticoError, StartupError, UnavailableError

POOL_SIZE = 10
# Below the app's request timeout of 15 seconds, so that the app receives the 503.
POOL_TIMEOUT_SECONDS = 10
CONNECT_TIMEOUT_SECONDS = 5
CONNECT_ERRORS = (OSError, asyncpg.PostgresError, asyncpg.InterfaceError)
# asyncpg raises InternalClientError between the server's termination notice and the end of the stream.
DISCONNECT_ERRORS = (asyncpg.PostgresConnectionError, asyncpg.AdminShutdownError, asyncpg.InternalClientError)
AFTER_COMMIT_KEY = "after_commit_callbacks"

logger = logging.getLogger(__name__)


class DatabaseUnavailableError(UnavailableError):
    code = ErrorCode.DATABASE_UNAVAILABLE


def report_unavailable(error: BaseException) -> DatabaseUnavailableError:
    """Log the driver's message, which can name the host and the role, and return an error without it."""
    logger.warning("Database is unavailable: %r", error)
    return DatabaseUnavailableError(f"database connection failed with {type(error).__name__}")


async def connect_database(database_url: str) -> asyncpg.Connection:
    try:
        # asyncpg parses the URL itself, so libpq parameters such as sslmode work.
        return await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    except CONNECT_ERRORS as error:
        raise report_unavailable(error) from error


def create_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=lambda: connect_database(database_url),
        pool_size=POOL_SIZE,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        max_overflow=0,
        pool_use_lifo=True,
        hide_parameters=True,
    )


@asynccontextmanager
async def open_connection(
    database_url: str, database_name: str | None = None
) -> AsyncIterator[asyncpg.Connection]:
    """Connect for a command, to `database_name` if given. Raise StartupError, without the password."""
    try:
        address = make_url(database_url).set(query={}).render_as_string(hide_password=True)
    except (ArgumentError, ValueError):
        raise StartupError("DATABASE_URL must look like postgresql://user:password@host:5432/name") from None
    try:
        connection = await asyncpg.connect(
            database_url, database=database_name, timeout=CONNECT_TIMEOUT_SECONDS
        )
    except CONNECT_ERRORS as error:
        reason = str(error) or type(error).__name__
        raise StartupError(
            f"Cannot connect to PostgreSQL at {address} ({reason}); check DATABASE_URL"
        ) from None
    try:
        yield connection
    finally:
        await connection.close()


@contextmanager
def translate_connection_error() -> Iterator[None]:
    """Raise DatabaseUnavailableError for a pool timeout or a lost connection in the block."""
    try:
        yield
    except PoolTimeoutError as error:
        raise report_unavailable(error) from error
    except DBAPIError as error:
        if error.connection_invalidated or isinstance(error.driver_exception, DISCONNECT_ERRORS):
            raise report_unavailable(error) from error
        raise


@asynccontextmanager
async def begin_transaction(session_factory: async_sessionmaker[AsyncSession]) -> AsyncIterator[AsyncSession]:
    """Commit on exit, then call the after-commit callbacks. An exception rolls back and drops them.

    The block must not commit or roll back itself; work that needs two transactions opens two.
    """
    with translate_connection_error():
        async with session_factory.begin() as db:
            yield db
            if not db.in_transaction():
                raise RuntimeError("the transaction was ended inside begin_transaction")
    for callback in db.info.get(AFTER_COMMIT_KEY, []):
        callback()


def call_after_commit(db: AsyncSession, callback: Callable[[], None]) -> None:
    db.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


async def check_connection(db: AsyncSession) -> None:
    try:
        async with asyncio.timeout(CONNECT_TIMEOUT_SECONDS):
            await db.execute(select(1))
    except TimeoutError as error:
        raise report_unavailable(error) from error


def select_count(*conditions: SQLColumnExpression[bool]) -> Select[int]:
    return select(func.count()).where(*conditions)


@contextmanager
def translate_violation(constraint_name: str, named_error: PorticoError) -> Iterator[None]:
    """Raise `named_error` if a statement in the block violates `constraint_name`."""
    try:
        yield
    except IntegrityError as error:
        if getattr(error.driver_exception, "constraint_name", None) == constraint_name:
            raise named_error from None
        raise
