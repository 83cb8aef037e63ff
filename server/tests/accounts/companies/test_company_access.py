"""Who sees a company's invoices and usage."""

import pytest

from tests.support.companies import (
    bill_month,
    create_member_client,
    fetch_last_invoice,
    get_totals,
    invite_member,
    send_json,
    update_member,
)
from tests.support.requests import build_booking_request
from tests.support.responses import fetch_items


async def book_room(factory, member, end):
    """Book from 08:00 tomorrow, and return the member's client."""
    client = await create_member_client(factory, member)
    request = build_booking_request(await factory.create_room(), start="08:00", end=end)
    await send_json(client, "POST", "/bookings", request | {"title": "Merger talks"})
    return client


async def test_colleague_without_plan_uses_pooled_allowance(factory, staff_client, contact, colleague):
    await book_room(factory, contact, "14:00")
    await book_room(factory, colleague, "15:00")

    run = await bill_month(staff_client, "2027-02")

    assert run["invoiceCount"] == 1
    assert get_totals(await fetch_last_invoice(staff_client)) == ("530.00", "84.80", "614.80")


async def test_two_plans_pool_their_hours_at_lower_price(factory, staff_client, contact, desk_plan):
    desk_member = await invite_member(staff_client, desk_plan, companyId=contact["companyId"])
    await book_room(factory, contact, "16:00")
    await book_room(factory, desk_member, "15:00")

    await bill_month(staff_client, "2027-02")

    invoice = await fetch_last_invoice(staff_client)
    assert (invoice["lines"][-1]["quantity"], invoice["lines"][-1]["unitPrice"]) == (1, "20.00")
    assert get_totals(invoice) == ("640.00", "102.40", "742.40")


@pytest.mark.parametrize("suffix", ["", "/pdf", "/card-form"])
async def test_colleague_cannot_open_invoice(factory, staff_client, colleague, suffix):
    await bill_month(staff_client, "2027-02")
    invoice = await fetch_last_invoice(staff_client)
    client = await create_member_client(factory, colleague)

    assert (await client.get(f"/invoices/{invoice['id']}{suffix}")).status_code == 404


async def test_colleague_sees_pool(factory, contact, colleague):
    await book_room(factory, contact, "14:00")

    usage = await send_json(await create_member_client(factory, colleague), "GET", "/usage")

    assert (usage["services"][0]["used"], usage["services"][0]["remaining"]) == (6, 4)


async def test_colleague_sees_no_entry_of_another(factory, contact, colleague):
    await book_room(factory, contact, "14:00")
    client = await create_member_client(factory, colleague)

    assert await fetch_items(client, "/usage/entries?serviceCode=room_hours") == []


async def test_contact_sees_colleagues_entry_without_its_title(factory, contact, colleague):
    await book_room(factory, colleague, "15:00")
    client = await create_member_client(factory, contact)

    [entry] = await fetch_items(client, "/usage/entries?serviceCode=room_hours")

    assert (entry["memberName"], entry["quantity"], entry["description"]) == ("Ben Ortiz", 7, None)


async def test_equal_company_text_shares_no_invoice(factory, staff_client, office_plan):
    member = await invite_member(staff_client, office_plan, company="Freelance")
    await invite_member(staff_client, office_plan, company="Freelance")

    run = await bill_month(staff_client, "2027-02")

    assert run["invoiceCount"] == 2
    assert len(await fetch_items(await create_member_client(factory, member), "/invoices")) == 1


async def test_moved_contact_sees_invoices_of_neither_company(factory, staff_client, contact, desk_plan):
    member = await invite_member(staff_client, desk_plan)
    await bill_month(staff_client, "2027-01")

    await update_member(staff_client, member, companyId=contact["companyId"])

    assert await fetch_items(await create_member_client(factory, member), "/invoices") == []
