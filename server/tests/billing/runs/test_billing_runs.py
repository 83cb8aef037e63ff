import asyncio
from datetime import date
from uuid import uuid4

import pytest

from portico.models.billing_run import BillingRun
from portico.models.invoice import Invoice
from portico.services.billing.runs import billing_runs
from tests.support.responses import get_error

MEMBER_COUNT = 5


@pytest.fixture
async def member_ids(factory, monkeypatch):
    """The sorted ids of members who fill three batches."""
    monkeypatch.setattr(billing_runs, "BATCH_SIZE", 2)
    plan = await factory.create_plan()
    return sorted([(await factory.create_member(plan=plan)).id for _ in range(MEMBER_COUNT)])


@pytest.fixture
async def interrupted_run(runtime, factory, staff, member_ids):
    """A run whose worker committed the first batch and then stopped."""
    run = BillingRun(
        month=date(2027, 2, 1),
        excluded_member_ids=[],
        member_count=len(member_ids),
        started_by=staff.id,
        started_at=factory.now,
    )
    await factory.insert_record(run)
    async with runtime.begin_transaction() as db:
        claimed_run = await db.get(BillingRun, run.id)
        await billing_runs.process_next_batch(db, run=claimed_run, now=factory.now)
    return run


async def start_run(staff_client, **overrides):
    return await staff_client.post("/desk/billing-runs", json={"month": "2027-02", **overrides})


async def list_billed_member_ids(factory):
    return sorted(invoice.member_id for invoice in await factory.list_records(Invoice))


@pytest.mark.usefixtures("member_ids")
async def test_run_answers_before_billing(staff_client):
    response = await start_run(staff_client)

    run = response.json()
    assert (response.status_code, run["memberCount"], run["finishedAt"]) == (202, MEMBER_COUNT, None)


@pytest.mark.usefixtures("member_ids")
async def test_finished_run_reports_its_invoices(staff_client):
    run_id = (await start_run(staff_client)).json()["id"]

    run = (await staff_client.get(f"/desk/billing-runs/{run_id}")).json()

    assert (run["processedMemberCount"], run["invoiceCount"], run["total"]) == (5, 5, "2726.00")
    assert run["finishedAt"] == "2027-01-20T12:00:00-05:00"


@pytest.mark.usefixtures("overage_entry")
async def test_run_bills_fee_in_advance_plus_overage(staff_client, member_client):
    await start_run(staff_client)

    [invoice] = (await member_client.get("/invoices")).json()["items"]
    assert (invoice["periodStart"], invoice["periodEnd"], invoice["total"]) == (
        "2027-02-01",
        "2027-02-28",
        "603.20",
    )


async def test_run_emails_each_invoice(staff_client, member, email_sender):
    await start_run(staff_client)

    assert [email.recipient for email in email_sender.emails] == [member.email]


@pytest.mark.usefixtures("overage_entry")
async def test_inactive_member_is_billed_overage_alone_and_once(staff_client, factory, member):
    await factory.update_record(member, active=False)

    for month in ("2027-02", "2027-03"):
        await start_run(staff_client, month=month)

    assert [invoice.subtotal for invoice in await factory.list_records(Invoice)] == [50]


async def test_member_without_plan_is_not_billed(staff_client, factory):
    await factory.create_usage_entry(await factory.create_member(), "copies", 500)

    await start_run(staff_client)

    assert await list_billed_member_ids(factory) == []


async def test_excluded_members_are_not_billed(staff_client, factory, member_ids):
    await start_run(staff_client, excludedMemberIds=[str(member_id) for member_id in member_ids[:3]])

    assert await list_billed_member_ids(factory) == member_ids[3:]


async def test_second_run_bills_only_excluded_member(staff_client, factory, member_ids):
    await start_run(staff_client, excludedMemberIds=[str(member_ids[0])])

    await start_run(staff_client)

    assert await list_billed_member_ids(factory) == member_ids


async def test_second_run_leaves_newer_overage_for_next_invoice(staff_client, factory, member):
    await start_run(staff_client)
    await factory.create_usage_entry(member, "copies", 240)

    await start_run(staff_client)

    assert await list_billed_member_ids(factory) == [member.id]


async def test_concurrent_runs_bill_each_member_once(staff_client, factory, member_ids):
    await asyncio.gather(*(start_run(staff_client) for _ in range(4)))

    assert await list_billed_member_ids(factory) == member_ids


@pytest.mark.usefixtures("interrupted_run")
async def test_concurrent_jobs_resume_interrupted_run(runtime, factory, member_ids):
    await asyncio.gather(billing_runs.resume_runs(runtime), billing_runs.resume_runs(runtime))

    assert await list_billed_member_ids(factory) == member_ids
    assert sorted(invoice.sequence for invoice in await factory.list_records(Invoice)) == [1, 2, 3, 4, 5]


async def test_preview_names_unfinished_run(staff_client, interrupted_run):
    response = await staff_client.post("/desk/billing-runs/preview", json={"month": "2027-02"})

    assert response.json()["runningRunId"] == str(interrupted_run.id)


@pytest.mark.parametrize(
    ("month", "expected_code"), [("2028-02", "month_too_far_ahead"), ("2027-13", "validation_failed")]
)
async def test_invalid_month_is_refused(staff_client, month, expected_code):
    response = await start_run(staff_client, month=month)

    assert get_error(response) == (422, expected_code)


async def test_unknown_run_is_not_found(staff_client):
    assert (await staff_client.get(f"/desk/billing-runs/{uuid4()}")).status_code == 404
