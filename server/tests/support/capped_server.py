"""A production server process whose memory is capped. The cap needs Linux."""

from contextlib import asynccontextmanager
from dataclasses import dataclass

import psutil
from pydantic import SecretStr
from sqlalchemy.ext.asyncio import async_sessionmaker

from portico import installation
from portico.core import database
from portico.core.clock import get_system_time
from portico.services.auth import sessions
from tests.support import processes
from tests.support.databases import create_empty_database
from tests.support.smtp import find_free_port

# Above the idle server's use. Decoding a 50-megapixel photo takes more than this.
MEMORY_ALLOWANCE_BYTES = 100 * 1024 * 1024


@dataclass(frozen=True)
class CappedServer:
    url: str
    staff_token: str


async def create_staff_token(environment):
    engine = database.create_engine(environment["DATABASE_URL"])
    secret_key = SecretStr(environment["SECRET_KEY"])
    async with database.begin_transaction(async_sessionmaker(engine)) as db:
        session = await sessions.create_session(
            db, email=processes.STAFF_EMAIL, secret_key=secret_key, now=get_system_time()
        )
    await engine.dispose()
    return session.token


@asynccontextmanager
async def run_capped_server():
    async with create_empty_database() as database_url:
        environment = processes.build_environment(database_url, smtp_port=find_free_port())
        await installation.migrate_database(database_url)
        await processes.run_command(processes.build_init_arguments(), environment)
        async with processes.run_server(environment) as server:
            process = psutil.Process(server.process.pid)
            cap_bytes = process.memory_info().data + MEMORY_ALLOWANCE_BYTES
            process.rlimit(psutil.RLIMIT_DATA, (cap_bytes, cap_bytes))
            yield CappedServer(server.url, await create_staff_token(environment))
            # A process that has reached the cap can hang in its shutdown.
            await server.kill()
