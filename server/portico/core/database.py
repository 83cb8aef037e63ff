import asyncio
import logging
from collections.abc import AsyncIterator, Callable, Iterator
from contextlib import asynccontextmanager, contextmanager
from typing import Any

import asyncpg
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, event, func, select, text
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.exc import DBAPIError, DisconnectionError, IntegrityError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.pool import ConnectionPoolEntry

from portico.core.contract import ErrorCode
from portico.core.database_url import MALFORMED_URL_MESSAGE, parse_database_url
from portico.core.errors import PorticoError, StartupError, UnavailableError

POOL_SIZE = 10
# Both are below the app's request timeout of 15 seconds, so that the app receives the 503.
POOL_TIMEOUT_SECONDS = 10
LOCK_TIMEOUT_SECONDS = 10
# Measured by the driver, so it also detects a connection that has stopped responding.
QUERY_TIMEOUT_SECONDS = 20
# Frees the locks of a frozen worker. It limits the pause between two statements, not the transaction.
IDLE_TRANSACTION_TIMEOUT_SECONDS = 30
HEALTH_TIMEOUT_SECONDS = 5
# With its default of 4, which assumes a hard disk, PostgreSQL reads every invoice line to sum one month's.
RANDOM_PAGE_COST = "1.1"
CONNECT_ERRORS = (OSError, asyncpg.PostgresError, asyncpg.InterfaceError)
# asyncpg raises InternalClientError between the server's termination notice and the end of the stream.
DISCONNECT_ERRORS = (asyncpg.PostgresConnectionError, asyncpg.AdminShutdownError, asyncpg.InternalClientError)
TIMEOUT_ERRORS = (
    asyncpg.LockNotAvailableError,
    asyncpg.IdleInTransactionSessionTimeoutError,
    asyncpg.QueryCanceledError,
)
AFTER_COMMIT_KEY = "after_commit_callbacks"
# The last condition selects the holders of row or advisory locks, which excludes pg_dump.
TERMINATE_STALLED_TRANSACTIONS = text("""
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user
        AND application_name = current_setting('application_name')
        AND state = 'active' AND wait_event_type = 'Client'
        AND state_change < now() - make_interval(secs => :timeout_seconds)
        AND (backend_xid IS NOT NULL OR pid IN (SELECT pid FROM pg_locks WHERE locktype = 'advisory'))
""")

logger = logging.getLogger(__name__)


class DatabaseUnavailableError(UnavailableError):
    code = ErrorCode.DATABASE_UNAVAILABLE


def report_unavailable(error: BaseException) -> DatabaseUnavailableError:
    """Log the driver's message, which can name the host and the role, and return an error without it."""
    logger.warning("Database is unavailable: %r", error)
    return DatabaseUnavailableError(f"database connection failed with {type(error).__name__}")


async def connect_database(database_url: str, *, has_timeouts: bool = True) -> asyncpg.Connection:
    options = parse_database_url(database_url)
    try:
        connection = await asyncpg.connect(
            options.dsn,
            timeout=options.connect_timeout_seconds,
            command_timeout=QUERY_TIMEOUT_SECONDS if has_timeouts else None,
        )
        if has_timeouts:
            await set_session_parameters(connection, url_parameters=options.parameters)
    except CONNECT_ERRORS as error:
        raise report_unavailable(error) from error
    return connection


async def set_session_parameters(connection: asyncpg.Connection, *, url_parameters: dict[str, str]) -> None:
    """Use a statement, because a connection pooler can reject these as start-up parameters."""
    await connection.execute(
        "SELECT set_config('lock_timeout', $1, false), "
        "set_config('idle_in_transaction_session_timeout', $2, false), "
        "set_config('random_page_cost', $3, false)",
        url_parameters.get("lock_timeout", f"{LOCK_TIMEOUT_SECONDS}s"),
        url_parameters.get("idle_in_transaction_session_timeout", f"{IDLE_TRANSACTION_TIMEOUT_SECONDS}s"),
        url_parameters.get("random_page_cost", RANDOM_PAGE_COST),
    )


def create_engine(database_url: str, *, has_timeouts: bool = True) -> AsyncEngine:
    engine = create_async_engine(
        "postgresql+asyncpg://",
        async_creator=lambda: connect_database(database_url, has_timeouts=has_timeouts),
        pool_size=POOL_SIZE,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        max_overflow=0,
        pool_use_lifo=True,
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkout", reject_closed_connection)
    event.listen(engine.sync_engine, "handle_error", handle_network_error)
    return engine


def reject_closed_connection(_connection: object, entry: ConnectionPoolEntry, _proxy: object) -> None:
    """Make the pool reconnect. Unlike `pool_pre_ping`, this costs no round trip."""
    if entry.driver_connection and entry.driver_connection.is_closed():
        raise DisconnectionError("connection was closed while idle")


def handle_network_error(context: ExceptionContext) -> None:
    # After a timeout SQLAlchemy replaces only that connection, and each of the others would time out in turn.
    context.invalidate_pool_on_disconnect = True
    # Includes the TimeoutError of QUERY_TIMEOUT_SECONDS.
    if isinstance(context.original_exception, OSError):
        context.is_disconnect = True
        raise report_unavailable(context.original_exception)


@asynccontextmanager
async def open_connection(
    database_url: str, database_name: str | None = None
) -> AsyncIterator[asyncpg.Connection]:
    """Connect for a command, to `database_name` if given. Raise StartupError, without the password."""
    options = parse_database_url(database_url)
    try:
        connection = await asyncpg.connect(
            options.dsn, database=database_name, timeout=options.connect_timeout_seconds
        )
    except CONNECT_ERRORS as error:
        reason = str(error) or type(error).__name__
        raise StartupError(f"Cannot connect to PostgreSQL ({reason}); check DATABASE_URL") from None
    except (ValueError, OverflowError, IndexError):
        raise StartupError(MALFORMED_URL_MESSAGE) from None
    try:
        yield connection
    finally:
        await connection.close()


@contextmanager
def translate_connection_error() -> Iterator[None]:
    """Raise DatabaseUnavailableError for a timeout or a lost connection in the block."""
    try:
        yield
    except PoolTimeoutError as error:
        raise report_unavailable(error) from error
    except DBAPIError as error:
        if error.connection_invalidated or isinstance(
            error.driver_exception, DISCONNECT_ERRORS + TIMEOUT_ERRORS
        ):
            raise report_unavailable(error) from error
        raise


@asynccontextmanager
async def begin_transaction(session_factory: async_sessionmaker[AsyncSession]) -> AsyncIterator[AsyncSession]:
    """Commit on exit, then call the after-commit callbacks. An exception rolls back and drops them.

    The block must not commit or roll back itself; work that needs two transactions opens two.
    """
    # `session_factory.begin()` would also start a task for each transaction, a tenth of a small request.
    db = session_factory(autobegin=False, expire_on_commit=False)
    with translate_connection_error():
        try:
            await db.begin()
            yield db
            if not db.in_transaction():
                raise RuntimeError("the transaction was ended inside begin_transaction")
            await db.commit()
        finally:
            await db.close()
    for callback in db.info.get(AFTER_COMMIT_KEY, []):
        callback()


def call_after_commit(db: AsyncSession, callback: Callable[[], None]) -> None:
    db.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


@asynccontextmanager
async def begin_dry_run(db: AsyncSession) -> AsyncIterator[None]:
    """Undo the block's writes and after-commit callbacks. The entities that it changed expire."""
    callbacks = list(db.info.get(AFTER_COMMIT_KEY, []))
    async with db.begin_nested() as savepoint:
        yield
        await savepoint.rollback()
    db.info[AFTER_COMMIT_KEY] = callbacks


async def check_connection(db: AsyncSession) -> None:
    try:
        async with asyncio.timeout(HEALTH_TIMEOUT_SECONDS):
            await db.execute(select(1))
    except TimeoutError as error:
        raise report_unavailable(error) from error


async def terminate_stalled_transactions(engine: AsyncEngine) -> None:
    """Free the locks of a worker that froze within a statement, such as between its Parse and Bind.

    PostgreSQL counts that session as active, so `idle_in_transaction_session_timeout` never ends it.
    """
    with translate_connection_error():
        async with engine.begin() as connection:
            await connection.execute(
                TERMINATE_STALLED_TRANSACTIONS, {"timeout_seconds": IDLE_TRANSACTION_TIMEOUT_SECONDS}
            )


def aggregate_first(
    value: SQLColumnExpression[Any], *ordering: SQLColumnExpression[Any]
) -> ColumnElement[Any]:
    """Build the aggregate that returns `value` of a group's first row by `ordering`."""
    return func.array_agg(aggregate_order_by(value, *ordering))[1]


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
