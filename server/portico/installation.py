"""The set-up steps and start-up checks of the commands. Each failure is a StartupError."""

import asyncio
import inspect
import pkgutil
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from portico import migrations
from portico.adapters.payment_gateway import PaymentGateway
from portico.core import database
from portico.core.clock import get_system_time
from portico.core.errors import StartupError
from portico.schemas.accounts.center import CenterSetup
from portico.services.accounts import account_deletion, center_settings, staff_accounts
from portico.services.common.members import MemberNotFoundError
from portico.services.common.runtime import Runtime

# Each method also takes one positional argument.
GATEWAY_KEYWORDS_BY_METHOD = {
    "render_card_form": (),
    "create_charge": (),
    "get_charge": ("provider_payment_id", "created_at"),
    "cancel_charge": ("provider_payment_id", "created_at"),
}


async def migrate_database(database_url: str) -> None:
    await fetch_revision(database_url)
    try:
        await asyncio.to_thread(migrations.upgrade_database, database_url)
    except DBAPIError as error:
        raise StartupError(f"Migration of DATABASE_URL failed and was rolled back: {error.orig}") from None
    async with database.open_connection(database_url) as connection:
        # A new column or a restored table has no planner statistics, and a rewritten table no visibility map.
        await connection.execute("VACUUM ANALYZE")


async def initialize_center(database_url: str, setup: CenterSetup) -> None:
    await check_database_migrated(database_url)
    try:
        async with begin_command_transaction(database_url) as db:
            await center_settings.create_center(db, setup=setup, now=get_system_time())
    except center_settings.CenterExistsError:
        raise StartupError("DATABASE_URL already has a center; change its settings on the Desk tab") from None


async def grant_admin(runtime: Runtime, *, email: str, name: str) -> bool:
    """Return True if the account was created."""
    async with begin_runtime_transaction(runtime) as db:
        return await staff_accounts.grant_admin(db, email=email, name=name, now=runtime.adapters.clock())


async def delete_account(runtime: Runtime, *, email: str) -> None:
    try:
        async with begin_runtime_transaction(runtime) as db:
            await account_deletion.delete_account_by_email(db, email=email, now=runtime.adapters.clock())
    except MemberNotFoundError:
        raise StartupError(f"ADDRESS={email!r} has no account") from None
    except staff_accounts.LastAdminError:
        raise StartupError(f"ADDRESS={email!r} is the last admin; run `portico grant-admin` first") from None


@asynccontextmanager
async def begin_runtime_transaction(runtime: Runtime) -> AsyncIterator[AsyncSession]:
    """For a command that publishes events or sends e-mail. Close `runtime` afterwards."""
    await check_database_ready(runtime.settings.database_url)
    try:
        async with runtime.begin_transaction() as db:
            yield db
    finally:
        await runtime.close()


@asynccontextmanager
async def begin_command_transaction(database_url: str) -> AsyncIterator[AsyncSession]:
    # The members table has foreign keys to tables that a command does not otherwise import.
    migrations.load_metadata()
    engine = database.create_engine(database_url)
    try:
        async with database.begin_transaction(async_sessionmaker(engine)) as db:
            yield db
    finally:
        await engine.dispose()


async def check_database_ready(database_url: str) -> None:
    await check_database_migrated(database_url)
    async with database.open_connection(database_url) as connection:
        if not await connection.fetchval("SELECT EXISTS (SELECT FROM center)"):
            raise StartupError("DATABASE_URL has no center; run `portico init`")


async def check_database_migrated(database_url: str) -> None:
    if await fetch_revision(database_url) != migrations.list_revisions()[0]:
        raise StartupError("DATABASE_URL has pending migrations; run `portico migrate`")


async def fetch_revision(database_url: str) -> str | None:
    """Return None before the first migration. Raise for a database that this version cannot use."""
    async with database.open_connection(database_url) as connection:
        encoding = await connection.fetchval("SHOW server_encoding")
        if encoding != "UTF8":
            raise StartupError(f"DATABASE_URL has encoding {encoding}, expected UTF8")
        if await connection.fetchval("SELECT to_regclass('alembic_version') IS NULL"):
            return None
        if not await connection.fetchval("SELECT has_table_privilege('alembic_version', 'SELECT')"):
            raise StartupError("The role in DATABASE_URL cannot read the tables; use the role that owns them")
        revision: str | None = await connection.fetchval("SELECT version_num FROM alembic_version")
    if revision and revision not in migrations.list_revisions():
        raise StartupError(f"DATABASE_URL is at revision {revision}, from a newer version; upgrade Portico")
    return revision


def load_payment_gateway(import_path: str | None) -> PaymentGateway | None:
    if import_path is None:
        return None
    try:
        gateway: PaymentGateway = pkgutil.resolve_name(import_path)()
    # The operator's module and constructor can raise anything.
    except Exception as error:
        raise StartupError(f"PAYMENT_GATEWAY={import_path} failed to load: {error!r}") from None
    missing_signatures = [
        f"{name}({', '.join(['...', *keywords])})"
        for name, keywords in GATEWAY_KEYWORDS_BY_METHOD.items()
        if not has_method(gateway, name, keywords)
    ]
    if missing_signatures:
        raise StartupError(
            f"PAYMENT_GATEWAY={import_path} does not implement {', '.join(missing_signatures)}; "
            'for the action step, see "Upgrade from 1.0.0" in docs/payment-adapter.md'
        )
    return gateway


def has_method(gateway: object, name: str, keywords: tuple[str, ...]) -> bool:
    try:
        inspect.signature(getattr(gateway, name)).bind(None, **dict.fromkeys(keywords))
    except (AttributeError, TypeError):
        return False
    return True
