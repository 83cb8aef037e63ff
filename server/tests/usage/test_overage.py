import asyncio
from decimal import Decimal
from uuid import uuid4

import pytest

from portico.models.invoice import Invoice
from portico.models.plan import Plan
from portico.services.billing.invoices import issuing
from portico.services.common import companies
from tests.support.billing import void_invoice
from tests.support.invoicing import change_plan, edit_plan, list_usage_lines, post_invoice
from tests.support.usage import fetch_service_usage

JANUARY_LINE = ("Extra room hours, January 2027", 2.5, "20.00")
JANUARY_CREDIT = ("Credit for extra room hours, January 2027", 2.5, "-20.00")

pytestmark = pytest.mark.usefixtures("overage_entry")


async def test_finished_month_is_billed_once_at_its_own_terms(staff_client, member, factory, clock):
    clock.set_time("2027-02-01T12:00:00-05:00")
    await change_plan(staff_client, member, await factory.create_plan(room_hours=20))
    clock.advance_time(days=1)

    first, second = [await post_invoice(staff_client, member) for _ in range(2)]

    assert (first["total"], list_usage_lines(first)) == ("638.00", [JANUARY_LINE])
    assert second["total"] == "580.00"


async def test_invoice_has_one_line_per_service_and_month(staff_client, member, factory, clock):
    clock.set_time("2027-02-02T12:00:00-05:00")
    for service_code, quantity in (("copies", 150), ("copies", 90), ("room_hours", 11)):
        await factory.create_usage_entry(member, service_code, quantity)

    invoice = await post_invoice(staff_client, member)

    assert [(line["serviceCode"], line["month"], line["amount"]) for line in invoice["lines"][1:]] == [
        ("room_hours", "2027-01", "50.00"),
        ("copies", "2027-02", "6.00"),
        ("room_hours", "2027-02", "20.00"),
    ]


async def test_overage_of_future_month_is_not_billed(staff_client, member, clock):
    clock.set_time("2026-12-31T23:59:59-05:00")

    assert list_usage_lines(await post_invoice(staff_client, member)) == []


async def test_later_invoice_takes_only_newer_overage(staff_client, member, factory):
    await factory.create_invoice(member)
    await factory.create_usage_entry(member, "room_hours", 1)

    invoice = await post_invoice(staff_client, member)

    assert list_usage_lines(invoice) == [("Extra room hours, January 2027", 1, "20.00")]


async def test_concurrent_invoices_bill_overage_once(member, factory):
    invoices = await asyncio.gather(*(factory.create_invoice(member) for _ in range(5)))

    assert sorted(invoice.subtotal for invoice in invoices) == [130, 130, 130, 130, 180]


async def test_void_releases_overage(staff_client, member, factory):
    await void_invoice(staff_client, await factory.create_invoice(member))

    assert list_usage_lines(await post_invoice(staff_client, member)) == [JANUARY_LINE]


async def test_preview_shows_overage_before_issuing(staff_client, member):
    response = await staff_client.post(
        "/desk/invoices/preview", json={"memberId": str(member.id), "lines": []}
    )

    assert list_usage_lines(response.json()) == [JANUARY_LINE]


async def test_invoice_can_hold_overage_alone(staff_client, member):
    assert (await post_invoice(staff_client, member, lines=[]))["total"] == "58.00"


@pytest.mark.usefixtures("credit")
async def test_invoice_takes_credit_that_its_lines_cover(staff_client, member):
    invoice = await post_invoice(staff_client, member, [("1", "50.00")])

    assert (list_usage_lines(invoice), invoice["total"]) == ([JANUARY_CREDIT], "0.00")


@pytest.mark.usefixtures("credit")
async def test_credit_above_typed_lines_is_issued_as_credit_note(staff_client, member):
    note = await post_invoice(staff_client, member, [("1", "40.00")])

    assert (note["number"], note["total"]) == ("CN-00001", "11.60")


async def test_larger_plan_in_invoiced_month_credits_billed_overage(staff_client, member, factory):
    await factory.create_invoice(member)

    await change_plan(
        staff_client, member, await factory.create_plan(room_hours=20), planStartDate="2027-01-20"
    )

    assert list_usage_lines(await post_invoice(staff_client, member)) == [JANUARY_CREDIT]


async def test_plan_change_leaves_invoiced_month_by_default(staff_client, member, factory):
    await factory.create_invoice(member)

    await change_plan(staff_client, member, await factory.create_plan(room_hours=20))

    assert list_usage_lines(await post_invoice(staff_client, member)) == []


async def test_corrected_price_is_billed_as_adjustment(staff_client, member, factory):
    await factory.create_invoice(member)
    await edit_plan(staff_client, member, unit_price="25.00")

    await change_plan(staff_client, member, Plan(id=member.plan_id), planStartDate="2027-01-01")

    assert list_usage_lines(await post_invoice(staff_client, member)) == [
        ("Extra room hours, January 2027 (adjustment)", 1, "12.50")
    ]


async def test_usage_reports_invoiced_overage_as_billed(member_client, member, factory):
    await factory.create_invoice(member)
    await factory.create_usage_entry(member, "room_hours", 1)

    service = await fetch_service_usage(member_client, "room_hours")

    assert (service["overageAmount"], service["unbilledAmount"]) == ("70.00", "20.00")


async def test_next_invoice_has_plan_fee_overage_and_tax(member_client):
    charges = (await member_client.get("/usage/next-invoice")).json()

    assert ([line["amount"] for line in charges["lines"]], charges["total"]) == (
        ["470.00", "50.00"],
        "603.20",
    )


async def test_opening_balance_has_no_tax_and_no_overage(runtime, factory, member):
    async with runtime.begin_transaction() as db:
        recipient = await companies.get_recipient(db, company_id=member.company_id)
        await issuing.issue_opening_balances(
            db, actor=factory.build_actor(member), balances=[(recipient, Decimal("99.50"))], import_id=uuid4()
        )

    [invoice] = await factory.list_records(Invoice)
    assert (invoice.tax_percent, invoice.total) == (0, Decimal("99.50"))


async def test_last_invoice_is_issued_only_while_overage_is_unbilled(runtime, factory, member):
    async with runtime.begin_transaction() as db:
        for _ in range(2):
            await issuing.issue_last_invoice(
                db, actor=factory.build_actor(member), company_id=member.company_id
            )

    assert [invoice.total for invoice in await factory.list_records(Invoice)] == [58]
