import asyncio
from datetime import date
from uuid import uuid4

import pytest

from portico.models.billing_run import BillingRun
from portico.models.invoice import Invoice
from portico.services.billing.runs import billing_runs, run_lines
from portico.services.common import locks
from tests.support.invoicing import post_invoice
from tests.support.responses import get_error
from tests.support.waiting import start_blocked_request

MEMBER_COUNT = 5


@pytest.fixture
async def company_ids(factory, monkeypatch):
    """The sorted ids of one-member companies that fill three batches."""
    monkeypatch.setattr(run_lines, "BATCH_SIZE", 2)
    plan = await factory.create_plan()
    return sorted([(await factory.create_member(plan=plan)).company_id for _ in range(MEMBER_COUNT)])


@pytest.fixture
async def interrupted_run(runtime, factory, staff, company_ids):
    """A run whose worker committed the first batch and then stopped."""
    run = BillingRun(
        month=date(2027, 2, 1),
        due_date=date(2027, 2, 15),
        excluded_company_ids=[],
        member_count=len(company_ids),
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


async def list_billed_company_ids(factory):
    return sorted(invoice.company_id for invoice in await factory.list_records(Invoice))


@pytest.mark.usefixtures("company_ids")
async def test_run_answers_before_billing(staff_client):
    response = await start_run(staff_client)

    run = response.json()
    assert (response.status_code, run["memberCount"], run["finishedAt"]) == (202, MEMBER_COUNT, None)


@pytest.mark.usefixtures("company_ids")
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
    await staff_client.patch(f"/desk/members/{member.id}", json={"active": False})

    for month in ("2027-02", "2027-03"):
        await start_run(staff_client, month=month)

    assert [invoice.subtotal for invoice in await factory.list_records(Invoice)] == [50]


async def test_member_without_plan_is_not_billed(staff_client, factory):
    await factory.create_usage_entry(await factory.create_member(), "copies", 500)

    await start_run(staff_client)

    assert await list_billed_company_ids(factory) == []


async def test_excluded_companies_are_not_billed(staff_client, factory, company_ids):
    await start_run(staff_client, excludedCompanyIds=[str(company_id) for company_id in company_ids[:3]])

    assert await list_billed_company_ids(factory) == company_ids[3:]


async def test_excluded_member_ids_are_refused(staff_client, factory, member):
    response = await start_run(staff_client, excludedMemberIds=[str(member.id)])

    assert get_error(response) == (422, "validation_failed")
    assert await list_billed_company_ids(factory) == []


async def test_excluded_company_pays_that_month_with_next(staff_client, factory, member):
    await start_run(staff_client, month="2027-01", excludedCompanyIds=[str(member.company_id)])

    await start_run(staff_client)

    assert [invoice.subtotal for invoice in await factory.list_records(Invoice)] == [940]


async def test_second_run_bills_only_excluded_company(staff_client, factory, company_ids):
    await start_run(staff_client, excludedCompanyIds=[str(company_ids[0])])

    await start_run(staff_client)

    assert await list_billed_company_ids(factory) == company_ids


async def test_second_run_leaves_newer_overage_for_next_invoice(staff_client, factory, member):
    await start_run(staff_client)
    await factory.create_usage_entry(member, "copies", 240)

    await start_run(staff_client)

    assert await list_billed_company_ids(factory) == [member.company_id]


async def test_concurrent_runs_bill_each_company_once(staff_client, factory, company_ids):
    await asyncio.gather(*(start_run(staff_client) for _ in range(4)))

    assert await list_billed_company_ids(factory) == company_ids


@pytest.mark.usefixtures("overage_entry")
@pytest.mark.parametrize("is_run_first", [True, False])
async def test_concurrent_run_and_manual_invoice_bill_once(
    runtime, staff_client, factory, member, is_run_first
):
    requests = [
        start_run(staff_client, month="2027-01"),
        post_invoice(staff_client, member, [], includePlanFee=True),
    ]
    async with runtime.begin_transaction() as db:
        await locks.lock_company(db, company_id=member.company_id)
        tasks = [
            await start_blocked_request(db, request)
            for request in (requests if is_run_first else reversed(requests))
        ]

    await asyncio.gather(*tasks)

    assert [invoice.subtotal for invoice in await factory.list_records(Invoice)] == [520]


@pytest.mark.usefixtures("interrupted_run")
async def test_concurrent_jobs_resume_interrupted_run(runtime, factory, company_ids):
    await asyncio.gather(billing_runs.resume_runs(runtime), billing_runs.resume_runs(runtime))

    assert await list_billed_company_ids(factory) == company_ids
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


@pytest.mark.usefixtures("member")
@pytest.mark.parametrize(
    ("overrides", "expected_due_date"),
    [
        ({"month": "2027-01"}, date(2027, 2, 3)),
        ({"month": "2027-02"}, date(2027, 2, 15)),
        ({"dueDate": "2027-01-20"}, date(2027, 1, 20)),
    ],
)
async def test_run_sets_due_date(staff_client, factory, overrides, expected_due_date):
    await start_run(staff_client, **overrides)

    assert [invoice.due_date for invoice in await factory.list_records(Invoice)] == [expected_due_date]


async def test_past_due_date_is_refused(staff_client):
    assert get_error(await start_run(staff_client, dueDate="2027-01-19")) == (422, "due_date_in_past")


async def test_unknown_run_is_not_found(staff_client):
    assert (await staff_client.get(f"/desk/billing-runs/{uuid4()}")).status_code == 404
