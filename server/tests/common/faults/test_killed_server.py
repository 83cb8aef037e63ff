from datetime import timedelta
from decimal import Decimal

from dev.fake_gateway import CHALLENGE_TOKEN
from portico.adapters.payment_gateway import CHARGE_TIMEOUT_SECONDS
from portico.core.database import open_connection
from portico.models.billing_run import BillingRun
from portico.models.invoice import Invoice
from portico.models.payment import Payment
from portico.services.billing.runs.run_lines import BATCH_SIZE
from tests.common.faults.ledger_gateway import UNANSWERED_TOKEN, FakeLedgerGateway, list_charges
from tests.support.requests import build_payment_request
from tests.support.waiting import SELECT_IS_BLOCKING, wait_until


async def wait_for_record(factory, model, is_ready):
    async def list_ready_records():
        return [record for record in await factory.list_records(model) if is_ready(record)]

    [record] = await wait_until(list_ready_records)
    return record


async def kill_during_second_batch(server, client, *, database_url, month, last_company_id):
    """Start a run, and kill the server while its second batch has numbered, uncommitted invoices."""
    async with open_connection(database_url) as row_locker, open_connection(database_url) as table_locker:
        await row_locker.execute("BEGIN")
        await row_locker.execute("SELECT FROM companies WHERE id = $1 FOR UPDATE", last_company_id)
        (await client.post("/desk/billing-runs", json={"month": f"{month:%Y-%m}"})).raise_for_status()
        await wait_until(lambda: row_locker.fetchval(SELECT_IS_BLOCKING))
        await table_locker.execute("BEGIN; LOCK TABLE invoice_lines IN SHARE MODE")
        await row_locker.execute("ROLLBACK")
        await wait_until(lambda: table_locker.fetchval(SELECT_IS_BLOCKING))
        await server.kill()


async def test_charge_interrupted_by_kill_is_settled_once(deployment, server, factory, member, ledger_path):
    invoice = await factory.create_invoice(member)
    client = await deployment.create_client(server, member)
    await client.post(
        f"/invoices/{invoice.id}/payments", json=build_payment_request(invoice, UNANSWERED_TOKEN)
    )
    await wait_until(lambda: list_charges(ledger_path))

    await server.kill()
    [payment] = await factory.list_records(Payment)
    await factory.update_record(
        payment, created_at=payment.created_at - timedelta(seconds=CHARGE_TIMEOUT_SECONDS)
    )
    await deployment.start_server()

    paid_invoice = await wait_for_record(factory, Invoice, lambda record: record.status == "paid")
    assert payment.status == "pending"
    assert paid_invoice.paid_amount == invoice.total
    assert await list_charges(ledger_path) == [str(payment.id)]


async def test_challenge_interrupted_by_kill_is_settled_once(
    deployment, server, factory, member, ledger_path
):
    invoice = await factory.create_invoice(member)
    client = await deployment.create_client(server, member)
    await client.post(
        f"/invoices/{invoice.id}/payments", json=build_payment_request(invoice, CHALLENGE_TOKEN)
    )
    payment = await wait_for_record(factory, Payment, lambda record: record.action_url)

    await server.kill()
    FakeLedgerGateway(ledger_path).approve_challenge(payment.id)
    client = await deployment.create_client(await deployment.start_server(), member)
    await client.post(f"/payments/{payment.id}/refresh")

    [paid_invoice] = await factory.list_records(Invoice)
    assert (paid_invoice.status, paid_invoice.paid_amount) == ("paid", invoice.total)
    assert await list_charges(ledger_path) == [str(payment.id)]


async def test_billing_run_interrupted_by_kill_bills_each_company_once(
    deployment, server, factory, staff, database_url
):
    plan = await factory.create_plan(monthly_fee="100.00")
    company_ids = sorted([(await factory.create_member(plan=plan)).company_id for _ in range(BATCH_SIZE + 5)])
    client = await deployment.create_client(server, staff)
    month = factory.center.get_month(factory.now)

    await kill_during_second_batch(
        server, client, database_url=database_url, month=month, last_company_id=company_ids[-1]
    )
    committed_count = len(await factory.list_records(Invoice))
    restarted_server = await deployment.start_server()
    run = await wait_for_record(factory, BillingRun, lambda record: record.finished_at)
    # A graceful stop would wait for the invoice e-mails.
    await restarted_server.kill()

    invoices = await factory.list_records(Invoice)
    assert 0 < committed_count < len(company_ids)
    assert sorted(invoice.company_id for invoice in invoices) == company_ids
    assert sorted(invoice.sequence for invoice in invoices) == list(range(1, len(company_ids) + 1))
    assert (run.invoice_count, run.total) == (len(company_ids), len(company_ids) * Decimal("116.00"))
