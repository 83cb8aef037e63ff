import asyncio

import pytest
from sqlalchemy import func, select, text

from portico.core import database
from portico.core.job_lock import JobLock
from portico.services.common import locks
from tests.support.apps import open_app
from tests.support.database_proxy import DatabaseProxy, add_url_parameters
from tests.support.responses import get_error
from tests.support.waiting import wait_until

TEST_TIMEOUT_SECONDS = 15


async def test_lock_wait_answers_503(runtime, database_url, member, member_client):
    url = add_url_parameters(database_url, lock_timeout="50ms")

    async with open_app(url, runtime.adapters) as (_, client), runtime.begin_transaction() as db:
        await locks.lock_member(db, member_id=member.id)
        response = await client.delete("/me/photo", headers=member_client.headers)

    assert get_error(response) == (503, "database_unavailable")


@pytest.mark.parametrize(("has_timeouts", "expected_timeout"), [(True, "10s"), (False, "0")])
async def test_lock_timeout_is_set_unless_disabled(database_url, has_timeouts, expected_timeout):
    engine = database.create_engine(database_url, has_timeouts=has_timeouts)

    async with engine.connect() as connection:
        lock_timeout = await connection.scalar(text("SHOW lock_timeout"))
    await engine.dispose()

    assert lock_timeout == expected_timeout


async def test_idle_transaction_loses_its_locks(database_url, member_client, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(database, "IDLE_TRANSACTION_TIMEOUT_SECONDS", 0.2)
        connection = await database.connect_database(database_url)
    await connection.execute("BEGIN; SELECT FROM members FOR UPDATE")

    try:
        response = await asyncio.wait_for(member_client.delete("/me/photo"), TEST_TIMEOUT_SECONDS)
    finally:
        connection.terminate()

    assert response.status_code == 200


async def test_only_lock_holder_stalled_within_statement_is_terminated(
    runtime, database_url, member, monkeypatch
):
    async with (
        database.open_connection(database_url) as reader,
        database.open_connection(database_url) as locker,
    ):
        await reader.execute("BEGIN; SELECT FROM members")
        await locker.execute("BEGIN; SELECT FROM members FOR UPDATE")
        for connection in (reader, locker):
            await connection.prepare("SELECT 1")
        monkeypatch.setattr(database, "IDLE_TRANSACTION_TIMEOUT_SECONDS", 0)

        await database.terminate_stalled_transactions(runtime.engine)

        await asyncio.wait_for(wait_until(locker.is_closed), TEST_TIMEOUT_SECONDS)
        assert await reader.fetchval("SELECT true")


async def test_connection_closed_while_idle_fails_no_request(runtime, database_url):
    async with open_app(database_url, runtime.adapters) as (app, client):
        async with app.state.runtime.engine.connect() as connection:
            driver_connection = (await connection.get_raw_connection()).driver_connection
        async with runtime.begin_transaction() as db:
            await db.execute(select(func.pg_terminate_backend(driver_connection.get_server_pid())))
        await wait_until(driver_connection.is_closed)

        assert (await client.get("/health")).status_code == 200


async def test_one_timeout_replaces_every_silent_connection(runtime, database_url, monkeypatch):
    monkeypatch.setattr(database, "QUERY_TIMEOUT_SECONDS", 1)
    proxy = DatabaseProxy(database_url)
    async with proxy.run_listener() as url, open_app(url, runtime.adapters) as (_, client):
        await asyncio.gather(client.get("/health"), client.get("/health"))
        proxy.silence_connections()

        failed_response = await asyncio.wait_for(client.get("/me"), TEST_TIMEOUT_SECONDS)
        responses = await asyncio.gather(client.get("/health"), client.get("/health"))

    assert get_error(failed_response) == (503, "database_unavailable")
    assert [response.status_code for response in responses] == [200, 200]


async def test_job_lock_replaces_silent_connection(database_url, monkeypatch):
    monkeypatch.setattr(database, "QUERY_TIMEOUT_SECONDS", 1)
    proxy = DatabaseProxy(database_url)
    async with proxy.run_listener() as url, asyncio.timeout(TEST_TIMEOUT_SECONDS):
        job_lock = JobLock(url)
        await job_lock.try_acquire()
        proxy.silence_connections()

        with pytest.raises(database.DatabaseUnavailableError):
            await job_lock.try_acquire()

        # The silent session holds the lock until PostgreSQL ends it.
        assert await job_lock.try_acquire() is False
        await job_lock.release()
