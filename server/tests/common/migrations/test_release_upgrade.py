"""Upgrades a center that 1.0.0 (commit 1a6534d) filled through its routes, up to January 20, 2027.

release_rows.sql is its `pg_dump --data-only`. release_responses.json holds what its API returned for those
rows, and after it had resumed the unfinished run.

- Ana and Ben both have the company text "Freelance". February's run stopped after invoicing them, and its
  notifications are queued. Ben overpaid December.
- Office was edited after Carla's January fee and overage, and Elif's February fee, were invoiced.
- Dan paid a part of December, and changed to Office after January was invoiced.
- Gina was deactivated in December, after her invoiced overage was deleted. Hugo deleted his account.
- Inés has usage and no plan. Jon has a pending card payment, and is excluded from the run.
- Maya has an opening balance, a void January invoice and uninvoiced room hours.
"""

import asyncio
import json
from decimal import Decimal
from pathlib import Path

import pytest
from alembic import command

from dev import databases
from portico import migrations
from portico.core.database import create_engine, open_connection
from portico.models.member import Member
from portico.services.billing.credit.unapplied_credit import pay_open_invoices
from portico.services.billing.invoices.reminders import send_scheduled_reminders
from portico.services.billing.payments.reconciliation import reconcile_payments
from portico.services.billing.runs import billing_runs
from portico.services.common.center import get_center
from tests.common.api.operations import OPERATIONS, list_accessible_labels
from tests.support.billing import reverse_payment
from tests.support.companies import bill_month, list_amounts, send_json, update_member
from tests.support.databases import create_empty_database
from tests.support.factory import Factory
from tests.support.outbox import run_job_after
from tests.support.responses import fetch_items
from tests.support.times import START_TIME

DIRECTORY = Path(__file__).parent
RELEASE_REVISION = "0010"
RELEASE_ROWS = (DIRECTORY / "release_rows.sql").read_text(encoding="utf-8")
RESPONSES = json.loads((DIRECTORY / "release_responses.json").read_text(encoding="utf-8"))
MEMBERS = {invoice["member"]["name"]: invoice["member"] for invoice in RESPONSES["invoices"]}
INACTIVE_MEMBER = MEMBERS["Gina Rossi"]
[OVERPAID_INVOICE] = [invoice for invoice in RESPONSES["invoices"] if invoice["overpaidAmount"] != "0.00"]
CHANGED_FIELD_NAMES = {"isOverpaid", "overpaidAmount", "reversiblePaymentIds"}
# Migrations read the database's clock. A schema that precedes pg_catalog overrides its now().
SET_DATABASE_CLOCK = """
    CREATE SCHEMA fake_clock;
    CREATE FUNCTION fake_clock.now() RETURNS timestamptz LANGUAGE sql AS $$SELECT timestamptz '{now}'$$;
    ALTER DATABASE {name} SET search_path = public, fake_clock, pg_catalog
"""


@pytest.fixture(scope="module")
async def upgraded_rows():
    async with create_empty_database() as database_url:
        await asyncio.to_thread(
            command.upgrade, migrations.build_alembic_config(database_url), RELEASE_REVISION
        )
        async with open_connection(database_url) as connection:
            await connection.execute(RELEASE_ROWS)
            name = databases.get_database_name(database_url)
            await connection.execute(SET_DATABASE_CLOCK.format(now=START_TIME, name=name))
        await asyncio.to_thread(migrations.upgrade_database, database_url)
        return await fetch_rows_by_table(database_url)


async def fetch_rows_by_table(database_url):
    engine = create_engine(database_url)
    async with engine.connect() as connection:
        tables = migrations.load_metadata().sorted_tables
        rows_by_table = {table: (await connection.execute(table.select())).all() for table in tables}
    await engine.dispose()
    return rows_by_table


@pytest.fixture
async def factory(app, runtime, upgraded_rows):
    """Give each test a copy of the upgraded center in place of an empty one."""
    async with runtime.begin_transaction() as db:
        for table, rows in upgraded_rows.items():
            if rows:
                await db.execute(table.insert(), [row._asdict() for row in rows])
        return Factory(app, await get_center(db))


@pytest.fixture
def staff():
    return Member(email="rosa@example.com")


def remove_new_fields(value, released_value):
    if isinstance(value, dict):
        return {name: remove_new_fields(value[name], released_value[name]) for name in released_value}
    if isinstance(value, list):
        return [remove_new_fields(*pair) for pair in zip(value, released_value, strict=True)]
    return value


def remove_overpayment(invoice):
    """Omit what concerns an overpayment, which has become credit, and a card payment's reversal."""
    fields = {name: value for name, value in invoice.items() if name not in CHANGED_FIELD_NAMES}
    return fields | {"paidAmount": min(invoice["paidAmount"], invoice["total"], key=Decimal)}


async def check_response(client, path, released_body):
    assert remove_new_fields(await send_json(client, "GET", path), released_body) == released_body, path


def fetch_next_invoice(staff_client, member_id):
    return send_json(staff_client, "GET", f"/desk/members/{member_id}/usage/next-invoice")


def get_charges(invoice):
    """Omit each line's `month`, which 1.0.0 left null for the next fee."""
    names = ("description", "quantity", "unitPrice", "amount")
    return [[line[name] for name in names] for line in invoice["lines"]], invoice["total"]


async def test_existing_staff_reach_every_desk_route(staff_client):
    desk_operations = [operation for operation in OPERATIONS if operation.is_desk]

    labels = await list_accessible_labels(staff_client, desk_operations, refusal_status=403)

    assert labels == {operation.label for operation in desk_operations}


async def test_only_existing_staff_get_permissions(factory):
    rights = {(member.role, *member.permissions) for member in await factory.list_records(Member)}

    assert rights == {("member",), ("staff", "billing", "admin")}


async def test_invoices_are_unchanged(staff_client):
    for invoice in RESPONSES["invoices"]:
        await check_response(staff_client, f"/desk/invoices/{invoice['id']}", remove_overpayment(invoice))


async def test_statements_are_unchanged(factory):
    for email, statement in RESPONSES["statements"].items():
        expected_statement = statement | {"items": list(map(remove_overpayment, statement["items"]))}
        await check_response(
            await factory.create_client(Member(email=email)), "/invoices", expected_statement
        )


async def test_overpayment_becomes_credit(factory):
    client = await factory.create_client(Member(email="ben@example.com"))

    await check_response(client, "/invoices", {"credit": OVERPAID_INVOICE["overpaidAmount"]})


async def test_overpayment_pays_oldest_open_invoice(factory, runtime):
    client = await factory.create_client(Member(email="ben@example.com"))

    await pay_open_invoices(runtime)

    await check_response(
        client, "/invoices", {"balance": "175.16", "credit": "0.00", "nextDueDate": "2027-02-03"}
    )


@pytest.mark.usefixtures("factory")
async def test_applied_overpayment_is_notified_once(runtime, email_sender):
    await asyncio.gather(pay_open_invoices(runtime), pay_open_invoices(runtime))

    await runtime.tasks.wait_until_idle()
    assert [
        (email.recipient, email.subject) for email in email_sender.emails if "credit" in email.subject
    ] == [("ben@example.com", "$174.00 of your credit went to invoice INV-00013")]


async def test_reversing_applied_overpayment_restores_balance(staff_client, runtime):
    await pay_open_invoices(runtime)
    invoice = await send_json(staff_client, "GET", f"/desk/invoices/{OVERPAID_INVOICE['id']}")
    [payment] = [payment for payment in invoice["payments"] if payment["excessAmount"] != "0.00"]

    await reverse_payment(staff_client, payment)

    path = f"/desk/companies/{OVERPAID_INVOICE['memberId']}"
    await check_response(staff_client, path, {"balance": "349.16", "credit": "0.00"})


async def test_stranded_credit_reaches_former_member(staff_client):
    path = f"/desk/companies/{INACTIVE_MEMBER['id']}"
    old_balance = Decimal((await send_json(staff_client, "GET", path))["balance"])

    await bill_month(staff_client, "2027-02")

    company = await send_json(staff_client, "GET", path)
    assert Decimal(company["credit"]) + old_balance - Decimal(company["balance"]) == Decimal("46.40")


async def test_balances_are_unchanged(staff_client):
    for member_id, balance in RESPONSES["balances"].items():
        await check_response(staff_client, f"/desk/members/{member_id}", {"balance": balance})


async def test_each_month_keeps_its_allowances(staff_client):
    for member_id, months in RESPONSES["usage"].items():
        for usage in months:
            await check_response(
                staff_client, f"/desk/members/{member_id}/usage?month={usage['month']}", usage
            )


async def test_next_invoices_are_unchanged(staff_client):
    for member_id in RESPONSES["nextInvoices"].keys() - {INACTIVE_MEMBER["id"]}:
        next_invoice = await fetch_next_invoice(staff_client, member_id)

        assert get_charges(next_invoice) == get_charges(RESPONSES["nextInvoices"][member_id]), member_id


async def test_first_preview_lists_credit_of_inactive_member(staff_client):
    preview = await send_json(staff_client, "POST", "/desk/billing-runs/preview", {"month": "2027-02"})

    totals = {item["company"]["name"]: item["total"] for item in preview["exceptions"]}
    assert (preview["creditNoteCount"], totals["Lakeside"]) == (1, "-46.40")


async def test_repeated_january_run_takes_only_voided_fee(staff_client):
    body = {"month": "2027-01", "excludedCompanyIds": [INACTIVE_MEMBER["id"]]}

    preview = await send_json(staff_client, "POST", "/desk/billing-runs/preview", body)

    expected_total = RESPONSES["nextInvoices"][MEMBERS["Maya Okafor"]["id"]]["total"]
    assert (preview["invoiceCount"], preview["total"]) == (1, expected_total)


async def test_reactivated_member_pays_from_that_day(staff_client, clock):
    clock.set_time("2027-02-15T12:00-05:00")

    await update_member(staff_client, INACTIVE_MEMBER, active=True)

    assert list_amounts(await fetch_next_invoice(staff_client, INACTIVE_MEMBER["id"])) == ["75.00", "-40.00"]


async def test_member_opens_only_own_invoices(factory):
    invoice_ids = [invoice["id"] for invoice in RESPONSES["invoices"]]
    for email, statement in RESPONSES["statements"].items():
        client = await factory.create_client(Member(email=email))

        responses = [await client.get(f"/invoices/{invoice_id}") for invoice_id in invoice_ids]

        visible_ids = {response.json()["id"] for response in responses if response.status_code != 404}
        assert visible_ids == {invoice["id"] for invoice in statement["items"]}, email


async def test_unfinished_run_issues_what_release_would_have(staff_client, runtime):
    released_run, released_invoices = RESPONSES["finishedRun"], RESPONSES["resumedRunInvoices"]

    await billing_runs.resume_runs(runtime)

    await check_response(staff_client, f"/desk/billing-runs/{released_run['id']}", released_run)
    new_invoices = (await fetch_items(staff_client, "/desk/invoices"))[: len(released_invoices)]
    assert remove_new_fields(new_invoices[::-1], released_invoices) == released_invoices


@pytest.mark.usefixtures("factory")
async def test_queued_notifications_are_delivered(runtime, email_sender, push_sender):
    await run_job_after(runtime, minutes=1)

    recipients = sorted(email.recipient for email in email_sender.emails if email.attachment)
    assert recipients == ["ana@example.com", "ben@example.com"]
    assert [push.tokens for push in push_sender.pushes] == [["ExponentPushToken[ana]"]]


async def test_pending_payment_is_reconciled(staff_client, runtime, clock):
    [invoice] = [invoice for invoice in RESPONSES["invoices"] if invoice["hasPendingPayment"]]
    clock.advance_time(minutes=5)

    await reconcile_payments(runtime)
    await runtime.tasks.wait_until_idle()

    await check_response(
        staff_client, f"/desk/invoices/{invoice['id']}", {"payments": [{"status": "failed"}]}
    )


async def test_plan_edit_bills_no_former_member(staff_client):
    next_invoice = await fetch_next_invoice(staff_client, INACTIVE_MEMBER["id"])

    for plan in await fetch_items(staff_client, "/desk/plans"):
        body = {"name": plan["name"], "monthlyFee": "999.00", "allowances": plan["allowances"]}
        await send_json(staff_client, "PUT", f"/desk/plans/{plan['id']}", body)

    assert await fetch_next_invoice(staff_client, INACTIVE_MEMBER["id"]) == next_invoice


@pytest.mark.usefixtures("factory")
async def test_upgrade_sends_no_reminder_backlog(runtime, email_sender):
    await send_scheduled_reminders(runtime)

    await runtime.tasks.wait_until_idle()
    assert [email.subject for email in email_sender.emails if "was due" in email.subject] == []


@pytest.mark.usefixtures("factory")
async def test_invoice_that_overpayment_covers_gets_no_reminder(runtime, clock, email_sender):
    clock.set_time("2027-01-23T09:00-05:00")

    await send_scheduled_reminders(runtime)

    await runtime.tasks.wait_until_idle()
    recipients = {email.recipient for email in email_sender.emails if "was due" in email.subject}
    assert recipients
    assert "ben@example.com" not in recipients
