"""Real server processes on the test database, so that `factory` creates and reads their records."""

import asyncio
from contextlib import AsyncExitStack, asynccontextmanager
from uuid import uuid4

import httpx
from sqlalchemy import make_url, text

from dev.app import DEV_SECRET_KEY
from portico.core.clock import get_system_time
from tests.support.processes import PROCESS_TIMEOUT_SECONDS, build_environment, run_server
from tests.support.smtp import find_free_port, run_smtp_server
from tests.support.sockets import SocketClient

# Tells the servers' database connections from those of the test itself.
APPLICATION_NAME = "portico_test_server"
TERMINATE_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
    "WHERE datname = current_database() AND application_name = :name"
).bindparams(name=APPLICATION_NAME)


class Deployment:
    def __init__(self, factory, environment, exit_stack):
        self._environment = environment
        self._factory = factory
        self._exit_stack = exit_stack

    async def start_server(self, *options):
        return await self._exit_stack.enter_async_context(run_server(self._environment, *options))

    async def create_client(self, server, member):
        client = httpx.AsyncClient(
            base_url=server.url,
            headers={"Authorization": f"Bearer {await self._factory.create_token(member)}"},
            timeout=PROCESS_TIMEOUT_SECONDS,
            limits=httpx.Limits(max_connections=None, max_keepalive_connections=0),
        )
        return await self._exit_stack.enter_async_context(client)

    async def connect_socket(self, server, client):
        """Connect to `server` with the session of `client`."""
        socket = SocketClient()
        token = client.headers["Authorization"].removeprefix("Bearer ")
        await socket.connect(server.url, {"token": token})
        self._exit_stack.push_async_callback(socket.client.disconnect)
        return socket

    async def terminate_database_connections(self):
        async with self._factory.runtime.begin_transaction() as db:
            await db.execute(TERMINATE_CONNECTIONS)


@asynccontextmanager
async def create_deployment(factory, **variables):
    """Also moves the factory's clock to the system time, on which the processes run."""
    factory.runtime.adapters.clock.now = get_system_time()
    url = make_url(factory.runtime.settings.database_url).update_query_dict(
        {"application_name": APPLICATION_NAME}
    )
    smtp_port = find_free_port()
    environment = build_environment(url.render_as_string(hide_password=False), smtp_port=smtp_port)
    async with AsyncExitStack() as exit_stack:
        exit_stack.enter_context(run_smtp_server(smtp_port))
        yield Deployment(factory, environment | {"SECRET_KEY": DEV_SECRET_KEY} | variables, exit_stack)


async def post_with_retries(client, path, body):
    """Resend after each 503 with the same Idempotency-Key, as the app does. Return every response."""
    headers = {"Idempotency-Key": str(uuid4())}
    responses = []
    async with asyncio.timeout(PROCESS_TIMEOUT_SECONDS):
        while not responses or responses[-1].status_code == 503:
            responses.append(await client.post(path, json=body, headers=headers))
    return responses
