from uuid import uuid4

import pytest

from portico.models.invoice import InvoiceStatus
from tests.support.billing import list_desk_numbers, record_payment, void_invoice


@pytest.fixture
async def other_invoice(invoice, factory):
    return await factory.create_invoice(await factory.create_member(name="José Núñez", company="Studio 54"))


async def test_list_starts_with_newest_invoice(other_invoice, staff_client):
    assert await list_desk_numbers(staff_client) == ["INV-00002", "INV-00001"]


async def test_list_row_identifies_invoice_and_member(staff_client, invoice, member):
    [row] = (await staff_client.get("/desk/invoices")).json()["items"]

    assert row["id"] == str(invoice.id)
    assert row["member"] == {
        "id": str(member.id),
        "name": "Ana Díaz",
        "company": "Northlight",
        "photoUrl": None,
    }


async def test_list_filters_by_status(other_invoice, factory, staff_client):
    await factory.update_record(other_invoice, status=InvoiceStatus.OVERDUE)

    assert await list_desk_numbers(staff_client, status="overdue") == ["INV-00002"]


async def test_list_filters_by_member(other_invoice, member, staff_client):
    assert await list_desk_numbers(staff_client, memberId=str(member.id)) == ["INV-00001"]


@pytest.mark.parametrize("query", ["nunez", "JOSE studio", "54", "INV-00002", "inv 2", "2"])
async def test_search_matches_member_or_number(other_invoice, staff_client, query):
    assert await list_desk_numbers(staff_client, query=query) == ["INV-00002"]


@pytest.mark.parametrize("query", ["%%", "9" * 30, "INV-00003"])
async def test_search_without_match_is_empty(other_invoice, staff_client, query):
    assert await list_desk_numbers(staff_client, query=query) == []


async def test_invoice_of_deactivated_member_stays_visible(invoice, member, factory, staff_client):
    await factory.update_record(member, active=False)

    assert await list_desk_numbers(staff_client, query="ana") == ["INV-00001"]
    assert (await staff_client.get(f"/desk/invoices/{invoice.id}")).json()["member"]["name"] == "Ana Díaz"


async def test_detail_lists_allowed_actions(staff_client, invoice):
    payment = (await record_payment(staff_client, invoice, "50")).json()

    detail = (await staff_client.get(f"/desk/invoices/{invoice.id}")).json()

    assert (detail["isVoidable"], detail["reversiblePaymentIds"]) == (False, [payment["id"]])


async def test_unknown_invoice_is_not_found(staff_client):
    assert (await staff_client.get(f"/desk/invoices/{uuid4()}")).status_code == 404


async def test_open_filter_lists_unpaid_and_overdue_invoices(member, factory, staff_client):
    for status in (InvoiceStatus.UNPAID, InvoiceStatus.OVERDUE, InvoiceStatus.PAID, InvoiceStatus.VOID):
        await factory.update_record(await factory.create_invoice(member), status=status)

    assert await list_desk_numbers(staff_client, status="open") == ["INV-00002", "INV-00001"]


@pytest.mark.parametrize("query", ["diaz northlight", "vega faro"])
async def test_search_matches_printed_and_current_name(other_invoice, member, staff_client, query):
    await staff_client.patch(f"/desk/members/{member.id}", json={"name": "Ana Vega", "company": "Faro"})

    assert await list_desk_numbers(staff_client, query=query) == ["INV-00001"]


async def test_search_ignores_title_and_skills(invoice, member_client, staff_client):
    await member_client.patch("/me", json={"title": "Designer", "skills": ["Design"]})

    assert await list_desk_numbers(staff_client, query="design") == []


@pytest.mark.parametrize(
    ("params", "expected_totals"),
    [
        ({}, (3, "301.60", "100.80")),
        ({"status": "open"}, (1, "150.80", "100.80")),
        ({"status": "void"}, (1, "150.80", "0.00")),
        ({"query": "nobody"}, (0, "0.00", "0.00")),
    ],
)
async def test_totals_follow_filters(member, factory, staff_client, params, expected_totals):
    await record_payment(staff_client, await factory.create_invoice(member))
    await record_payment(staff_client, await factory.create_invoice(member), "50.00")
    await void_invoice(staff_client, await factory.create_invoice(member))

    totals = (await staff_client.get("/desk/invoices/totals", params=params)).json()

    assert (totals["itemCount"], totals["total"], totals["balance"]) == expected_totals
