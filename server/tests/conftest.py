"""Each test gets an empty center in America/New_York with 16% tax, at 2027-01-20 12:00 center time."""

import asyncio
import gc
import socket

import pytest
import uvicorn
from hypothesis import settings as hypothesis_settings

from dev import databases
from dev.app import build_dev_settings
from dev.demo.center import create_center
from dev.fake_google import FakeGoogleVerifier
from portico.adapters import Adapters
from portico.app import create_app
from portico.core.database import open_connection
from portico.migrations import load_metadata
from portico.models.member import Role
from portico.services.auth import sign_in_codes
from tests.support.databases import create_empty_database
from tests.support.factory import Factory
from tests.support.fakes import FakeClock, FakeEmailSender
from tests.support.gateway import FakeUnreliableGateway
from tests.support.push import FakePushSender
from tests.support.smtp import build_smtp_sender, find_free_port
from tests.support.sockets import SocketPool

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")

# One round trip. On tables this small, TRUNCATE is far slower.
DELETE_ALL_ROWS = "; ".join(f"DELETE FROM {table}" for table in reversed(load_metadata().sorted_tables))


def build_adapters():
    return Adapters(
        clock=FakeClock(),
        email_sender=FakeEmailSender(),
        push_sender=FakePushSender(),
        google_verifier=FakeGoogleVerifier(),
        payment_gateway=FakeUnreliableGateway(),
    )


@pytest.fixture(scope="session")
async def database_url():
    async with create_empty_database() as url:
        await databases.prepare_database(url)
        yield url


@pytest.fixture(scope="session")
async def cleanup_connection(database_url):
    async with open_connection(database_url) as connection:
        await connection.execute("SET lock_timeout = '10s'")
        yield connection


@pytest.fixture(scope="session")
async def app(database_url):
    app = create_app(build_dev_settings(database_url), build_adapters())
    # As the lifespan does. Each full collection would otherwise scan every module and collected test.
    gc.freeze()
    yield app
    await app.state.runtime.close()


@pytest.fixture(scope="session")
async def server_url(app):
    """Serve `app` on loopback without its lifespan, so that no scheduled job runs."""
    listener = socket.create_server(("127.0.0.1", 0))
    # Without it, each response waits 40 ms for a delayed ACK.
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_level="warning"))
    task = asyncio.create_task(server.serve([listener]))
    yield f"http://127.0.0.1:{listener.getsockname()[1]}"
    server.should_exit = True
    await task


@pytest.fixture
async def runtime(app, cleanup_connection, monkeypatch):
    # A test client waits for background tasks, so a retry must not sleep.
    monkeypatch.setattr(sign_in_codes, "EMAIL_RETRY_DELAYS_SECONDS", (0, 0))
    runtime = app.state.runtime
    runtime.adapters = build_adapters()
    runtime.email_failed_at = None
    yield runtime
    await runtime.tasks.stop_tasks()
    await cleanup_connection.execute(DELETE_ALL_ROWS)


@pytest.fixture
def clock(runtime):
    return runtime.adapters.clock


@pytest.fixture
def email_sender(runtime):
    return runtime.adapters.email_sender


@pytest.fixture
def smtp_port(runtime):
    port = find_free_port()
    runtime.adapters.email_sender = build_smtp_sender(port)
    return port


@pytest.fixture
def push_sender(runtime):
    return runtime.adapters.push_sender


@pytest.fixture
def gateway(runtime):
    return runtime.adapters.payment_gateway


@pytest.fixture
async def factory(app, runtime):
    async with runtime.begin_transaction() as db:
        return Factory(app, await create_center(db))


@pytest.fixture
async def sockets(server_url, factory):
    pool = SocketPool(server_url, factory)
    yield pool
    await pool.disconnect_all()


@pytest.fixture
async def member(factory):
    plan = await factory.create_plan()
    return await factory.create_member(
        email="ana@example.com", name="Ana Díaz", company="Northlight", plan=plan
    )


@pytest.fixture
async def staff(factory):
    """An admin."""
    return await factory.create_member(
        name="Rosa Marín", company="Harbor Point", role=Role.STAFF, permissions=["admin"]
    )


@pytest.fixture
async def receptionist(factory):
    return await factory.create_member(name="Theo Baptiste", role=Role.STAFF, permissions=[])


@pytest.fixture
async def bookkeeper(factory):
    return await factory.create_member(name="Bea Lindqvist", role=Role.STAFF, permissions=["billing"])


@pytest.fixture
async def anonymous_client(factory):
    return await factory.create_client()


@pytest.fixture
async def member_client(factory, member):
    return await factory.create_client(member)


@pytest.fixture
async def staff_client(factory, staff):
    return await factory.create_client(staff)


@pytest.fixture
async def receptionist_client(factory, receptionist):
    return await factory.create_client(receptionist)


@pytest.fixture
async def bookkeeper_client(factory, bookkeeper):
    return await factory.create_client(bookkeeper)


@pytest.fixture
async def overage_entry(factory, member):
    """12.5 room hours in January: 2.5 above the allowance, which cost 50.00."""
    return await factory.create_usage_entry(member, "room_hours", "12.5")


@pytest.fixture
async def credit(factory, member, staff_client, overage_entry):
    """A credit of 50.00, for overage that was invoiced and then deleted."""
    await factory.create_invoice(member)
    await staff_client.delete(f"/desk/usage-entries/{overage_entry.id}")
