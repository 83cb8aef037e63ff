"""Each Money figure against an amount calculated here, its rows and the exports. Tax is 16%."""

from decimal import Decimal

import pytest

from portico.core.pagination import PAGE_SIZE
from portico.schemas.billing.reports import MoneyFigure, RevenueCategory
from tests.support.billing import pay_invoice, void_invoice
from tests.support.companies import (
    add_monthly_item,
    add_pending_item,
    bill_month,
    fetch_last_invoice,
    send_json,
)
from tests.support.credit import post_credit_note, record_movement, reverse_movement
from tests.support.files import read_csv_rows
from tests.support.member_import import build_csv, build_upload
from tests.support.responses import fetch_all_items

LAST_DAYS = {"2027-01": "2027-01-31", "2027-02": "2027-02-28"}
EXPORT_NAMES = {
    "collected": "payments",
    "refunded": "refunds",
    "deposits": "deposits",
    "paid_from_credit": "credit-payments",
}
EXPECTED_FIGURES = {
    "2027-01": {
        "plan": "470.00",
        "monthly_item": "60.00",
        "overage": "40.00",
        # Postage of 5.00, and two typed invoices of 130.00.
        "other_charge": "265.00",
        "staff_credit": "-30.00",
        "tax": "128.80",
        "billed": "933.80",
        # A transfer of 900.00 and a card payment.
        "collected": "1050.80",
        "deposits": "940.00",
        # The staff credit notes: 34.80, and 20.00 on the opening balance.
        "paid_from_credit": "54.80",
    },
    "2027-02": {
        # 21 of January's 31 days.
        "plan": "-318.39",
        "monthly_item": "-40.65",
        "tax": "-57.45",
        "billed": "-416.49",
        "collected": "-900.00",
        "refunded": "100.00",
        "deposits": "-940.00",
        # What the reversed transfer had paid: 667.00 and 116.00.
        "paid_from_credit": "783.00",
    },
}


@pytest.fixture
async def history(staff_client, member_client, member, factory, clock):
    company = {"companyId": member.company_id}
    await add_monthly_item(staff_client, company, "60.00")
    await add_pending_item(staff_client, company, "5.00")
    await factory.create_usage_entry(member, "room_hours", 12)
    await bill_month(staff_client, "2027-01")
    (await pay_invoice(member_client, await factory.create_invoice(member))).raise_for_status()
    await post_credit_note(staff_client, (await factory.create_invoice(member)).id, "30.00")
    await void_invoice(staff_client, await factory.create_invoice(member))
    await record_movement(staff_client, member, "deposits", "940.00")
    opening_invoice = await import_opening_balance(staff_client, "250.00")
    await post_credit_note(staff_client, opening_invoice["id"], "20.00")
    mistaken_invoice = await factory.create_invoice(await factory.create_member())
    # February in UTC. It pays two invoices and leaves 117.00 of credit.
    clock.set_time("2027-01-31T23:30:00-05:00")
    transfer = await record_movement(staff_client, member, "payments", "900.00")

    clock.set_time("2027-02-10T12:00:00-05:00")
    await void_invoice(staff_client, mistaken_invoice)
    await reverse_movement(staff_client, transfer)
    await send_json(staff_client, "PATCH", f"/desk/companies/{member.company_id}", {"endDate": "2027-01-10"})
    await bill_month(staff_client, "2027-02", excludedCompanyIds=[opening_invoice["companyId"]])
    await record_movement(staff_client, member, "deposit-releases", "940.00")
    await record_movement(staff_client, member, "refunds", "100.00")
    await reverse_movement(staff_client, await record_movement(staff_client, member, "refunds", "25.00"))


async def import_opening_balance(staff_client, amount):
    upload = build_upload(build_csv(f"maya@example.com,Maya Okafor,Fieldnote,Private Office,{amount}"))
    (await staff_client.post("/desk/members/import", files=upload)).raise_for_status()
    return await fetch_last_invoice(staff_client)


def sum_column(rows, name):
    return sum(Decimal(row[name]) for row in rows)


def format_amounts(amounts):
    return {figure: f"{amount:.2f}" for figure, amount in amounts.items() if amount}


async def fetch_figures(client, month):
    totals = (await send_json(client, "GET", f"/desk/money?lastMonth={month}"))["months"][-1]
    breakdown = await send_json(client, "GET", f"/desk/money/breakdown?month={month}")
    figures = breakdown["billedFigures"] + breakdown["moneyFigures"]
    return {row["figure"]: row["amount"] for row in figures} | {"billed": totals["billed"]}


def list_row_paths(month):
    routes = dict.fromkeys([*RevenueCategory, "tax", "billed"], "billed-entries")
    routes |= dict.fromkeys(MoneyFigure, "entries")
    return {figure: f"/desk/money/{route}?month={month}&figure={figure}" for figure, route in routes.items()}


async def sum_rows(client, month):
    paths = list_row_paths(month).items()
    return format_amounts(
        {figure: sum_column(await fetch_all_items(client, path), "amount") for figure, path in paths}
    )


async def fetch_list_totals(client, month):
    paths = list_row_paths(month).items()
    return format_amounts(
        {figure: Decimal((await send_json(client, "GET", path))["total"]) for figure, path in paths}
    )


async def export_rows(client, name, month):
    period = {"periodStart": f"{month}-01", "periodEnd": LAST_DAYS[month]}
    return read_csv_rows(await client.get(f"/desk/exports/{name}", params=period))


async def sum_exports(client, month):
    lines = await export_rows(client, "invoice-lines", month)
    invoices = [row for row in await export_rows(client, "invoices", month) if row["Status"] != "void"]
    amounts = {
        category: sum_column([line for line in lines if line["Category"] == category], "Amount")
        for category in RevenueCategory
    }
    amounts["tax"] = sum_column(invoices, "Tax") - sum_column(
        await export_rows(client, "credit-notes", month), "Tax"
    )
    amounts["billed"] = sum(amounts.values())
    for figure, name in EXPORT_NAMES.items():
        amounts[figure] = sum_column(await export_rows(client, name, month), "Amount")
    return format_amounts(amounts)


@pytest.mark.usefixtures("history")
@pytest.mark.parametrize("fetch_amounts", [fetch_figures, sum_rows, fetch_list_totals, sum_exports])
async def test_figures_rows_and_exports_have_same_amounts(staff_client, fetch_amounts):
    assert {month: await fetch_amounts(staff_client, month) for month in EXPECTED_FIGURES} == EXPECTED_FIGURES


@pytest.mark.usefixtures("history")
async def test_owed_amount_equals_debtors_and_exported_balances(staff_client):
    overview = await send_json(staff_client, "GET", "/desk/money")

    amounts = {
        Decimal(overview["owed"]),
        sum_column(overview["owedByAge"], "amount"),
        sum_column(await fetch_all_items(staff_client, "/desk/money/debtors"), "amount"),
        sum_column(await export_rows(staff_client, "invoices", "2027-01"), "Balance"),
    }
    assert amounts == {Decimal("230.00")}


@pytest.mark.usefixtures("history")
async def test_chart_has_six_months_up_to_current_one(staff_client):
    months = (await send_json(staff_client, "GET", "/desk/money"))["months"]

    assert [tuple(totals.values()) for totals in months] == [
        *((f"2026-{month:02d}", "0.00", None, "0.00") for month in range(9, 13)),
        ("2027-01", "933.80", None, "1050.80"),
        ("2027-02", "-416.49", -145, "-900.00"),
    ]


@pytest.mark.parametrize(("last_month", "expected"), [("2027-06", False), ("2027-07", True)])
async def test_earlier_months_end_at_first_invoice(staff_client, member, factory, last_month, expected):
    await factory.create_invoice(member)

    overview = await send_json(staff_client, "GET", f"/desk/money?lastMonth={last_month}")

    assert overview["hasEarlierMonths"] == expected


async def test_pages_list_each_line_once(staff_client, member, factory):
    await factory.create_invoice(member, lines=[("1", "1.00")] * (PAGE_SIZE + 1))

    lines = await fetch_all_items(staff_client, list_row_paths("2027-01")["other_charge"])

    assert len(lines) == len({line["id"] for line in lines}) == PAGE_SIZE + 1


async def test_pages_list_each_payment_and_reversal_once(staff_client, member):
    for _ in range(13):
        await reverse_movement(staff_client, await record_movement(staff_client, member, "payments", "1.00"))

    entries = await fetch_all_items(staff_client, list_row_paths("2027-01")["collected"])

    assert len(entries) == len({(entry["id"], entry["isReversal"]) for entry in entries}) == 26
