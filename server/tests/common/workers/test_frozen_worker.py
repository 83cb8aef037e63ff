"""Recovery with the default timeouts, which takes about a minute per test."""

import asyncio
import signal
import time

import pytest

from portico.core.database import POOL_SIZE, open_connection
from portico.models.billing_run import BillingRun
from portico.models.invoice import Invoice
from portico.services.billing.runs.run_lines import BATCH_SIZE
from tests.support.database_proxy import DatabaseProxy
from tests.support.deployment import create_deployment, post_with_retries
from tests.support.processes import is_healthy
from tests.support.requests import build_invoice_request
from tests.support.waiting import SELECT_IS_BLOCKING, wait_until

MAX_RECOVERY_SECONDS = 90

pytestmark = pytest.mark.redis


async def create_billable_members(factory):
    plan = await factory.create_plan(monthly_fee="100.00")
    return [(await factory.create_member(plan=plan)).id for _ in range(BATCH_SIZE + 5)]


async def interrupt_billing_run(factory, client, inject_fault):
    """Start a run, and call `inject_fault` while a batch holds its companies and the invoice counter."""
    month = factory.center.get_month(factory.now)
    async with open_connection(factory.runtime.settings.database_url) as table_locker:
        await table_locker.execute("BEGIN; LOCK TABLE invoice_lines IN SHARE MODE")
        (await client.post("/desk/billing-runs", json={"month": f"{month:%Y-%m}"})).raise_for_status()
        await wait_until(lambda: table_locker.fetchval(SELECT_IS_BLOCKING))
        inject_fault()


async def check_recovery(factory, client, member_ids):
    """Assert that an invoice can be issued and the run finishes in time, with one invoice per member."""

    async def is_run_finished():
        return all(run.finished_at for run in await factory.list_records(BillingRun))

    start_time = time.monotonic()
    other_member = await factory.create_member()
    responses = await post_with_retries(client, "/desk/invoices", build_invoice_request(other_member))
    print(f"Invoice issued after {time.monotonic() - start_time:.1f} s")
    await wait_until(is_run_finished)
    print(f"Run finished after {time.monotonic() - start_time:.1f} s")

    invoices = await factory.list_records(Invoice)
    assert time.monotonic() - start_time < MAX_RECOVERY_SECONDS
    assert responses[-1].status_code == 201
    assert sorted(invoice.member_id for invoice in invoices) == sorted([*member_ids, other_member.id])
    assert sorted(invoice.sequence for invoice in invoices) == list(range(1, len(invoices) + 1))


async def test_run_of_frozen_worker_is_finished_by_other_worker(deployment, workers, factory, staff):
    member_ids = await create_billable_members(factory)
    frozen_client, client = [await deployment.create_client(worker, staff) for worker in workers]
    process = workers[0].process

    try:
        await interrupt_billing_run(factory, frozen_client, lambda: process.send_signal(signal.SIGSTOP))
        await check_recovery(factory, client, member_ids)
    finally:
        process.send_signal(signal.SIGCONT)

    await wait_until(lambda: is_healthy(workers[0], frozen_client))
    assert len(await factory.list_records(Invoice)) == len(member_ids) + 1


async def test_run_is_finished_after_connections_go_silent(factory, staff, database_url):
    proxy = DatabaseProxy(database_url)
    async with proxy.run_listener() as url, create_deployment(factory, DATABASE_URL=url) as deployment:
        member_ids = await create_billable_members(factory)
        server = await deployment.start_server()
        client = await deployment.create_client(server, staff)
        await asyncio.gather(*(client.get("/home") for _ in range(2 * POOL_SIZE)))

        await interrupt_billing_run(factory, client, proxy.silence_connections)

        await check_recovery(factory, client, member_ids)
        # A graceful stop would wait for the invoice e-mails.
        await server.kill()
