import asyncio

import pytest

from portico.core.database import open_connection
from portico.core.job_lock import JobLock
from portico.jobs import run_job
from portico.models.billing_run import BillingRun
from tests.support.waiting import wait_until

SELECT_LOCK_HOLDER = (
    "SELECT pid FROM pg_locks JOIN pg_database ON pg_database.oid = database "
    "WHERE locktype = 'advisory' AND granted AND datname = current_database()"
)


@pytest.fixture
async def job_locks(database_url):
    job_locks = [JobLock(database_url), JobLock(database_url)]
    await wait_until(job_locks[0].try_acquire)
    yield job_locks
    for job_lock in job_locks:
        await job_lock.release()


async def test_only_lock_holder_runs_job(job_locks):
    worker_names = []

    async def record_run(worker_name):
        worker_names.append(worker_name)

    await asyncio.gather(
        run_job(record_run, "first", job_locks[0]), run_job(record_run, "second", job_locks[1])
    )

    assert worker_names == ["first"]


async def test_lock_passes_to_other_worker_when_its_connection_is_lost(job_locks, database_url):
    async with open_connection(database_url) as connection:
        await connection.execute(
            "SELECT pg_terminate_backend($1)", await connection.fetchval(SELECT_LOCK_HOLDER)
        )

    await wait_until(job_locks[1].try_acquire)

    assert not await job_locks[0].try_acquire()


@pytest.mark.redis
async def test_other_worker_runs_jobs_after_lock_holder_is_killed(deployment, factory, staff, database_url):
    lock_holder = await deployment.start_server()
    async with open_connection(database_url) as connection:
        await wait_until(lambda: connection.fetchval(SELECT_LOCK_HOLDER))
    client = await deployment.create_client(await deployment.start_server(), staff)

    await lock_holder.kill()
    month = factory.center.get_month(factory.now)
    run = await factory.insert_record(
        BillingRun(
            month=month,
            due_date=month,
            excluded_company_ids=[],
            member_count=0,
            started_by=staff.id,
            started_at=factory.now,
        )
    )

    async def fetch_finish_time():
        return (await client.get(f"/desk/billing-runs/{run.id}")).json()["finishedAt"]

    assert await wait_until(fetch_finish_time)
