from datetime import date, timedelta

import pytest

from tests.support.billing import fetch_invoice, pay_invoice, record_payment
from tests.support.companies import send_json
from tests.support.responses import fetch_items

TODAY = date(2027, 1, 20)
PATH = "/desk/money/debtors"


async def create_late_invoice(factory, member, days_late):
    invoice = await factory.create_invoice(member)
    await factory.update_record(invoice, due_date=TODAY - timedelta(days=days_late))
    return invoice


async def test_each_age_sums_to_its_debtors(staff_client, member, factory):
    for days_late in (0, 1, 30, 31, 60, 61):
        await create_late_invoice(factory, member, days_late)

    ages = (await send_json(staff_client, "GET", "/desk/money"))["owedByAge"]

    pages = [await send_json(staff_client, "GET", f"{PATH}?age={row['age']}") for row in ages]
    expected_amounts = ["150.80", "301.60", "301.60", "150.80"]
    assert [row["amount"] for row in ages] == expected_amounts
    assert [page["total"] for page in pages] == expected_amounts
    assert [page["items"][0]["amount"] for page in pages] == expected_amounts


async def test_debtors_are_companies_by_oldest_due_date(staff_client, member, factory):
    await create_late_invoice(factory, await factory.create_member(), 5)
    await create_late_invoice(factory, member, -3)
    await record_payment(staff_client, await create_late_invoice(factory, member, 10), "50.00")

    debtors = await fetch_items(staff_client, PATH)

    assert [(row["name"], row["amount"], row["invoiceCount"], row["dueDate"]) for row in debtors] == [
        ("Northlight", "251.60", 2, "2027-01-10"),
        ("Fieldnote", "150.80", 1, "2027-01-15"),
    ]


@pytest.mark.parametrize(
    ("contact_phone", "expected_contact"),
    [("555 0101", ("Ana Díaz", "555 0101")), (None, ("Abe Cole", "555 0102"))],
)
async def test_phone_number_prefers_billing_contact(
    staff_client, member, factory, contact_phone, expected_contact
):
    await factory.update_record(member, phone=contact_phone)
    await factory.create_member(colleague=member, name="Abe Cole", sort_name="abe cole", phone="555 0102")
    await factory.create_invoice(member)

    [debtor] = await fetch_items(staff_client, PATH)

    assert (debtor["contactName"], debtor["contactPhone"]) == expected_contact


async def test_reminded_debtor_is_not_remindable_until_next_day(staff_client, member, factory, clock):
    await create_late_invoice(factory, member, 5)
    await send_json(staff_client, "POST", f"/desk/companies/{member.company_id}/remind")

    [same_day_debtor] = await fetch_items(staff_client, PATH)
    clock.advance_time(days=1)
    [next_day_debtor] = await fetch_items(staff_client, PATH)

    assert (same_day_debtor["remindedOn"], same_day_debtor["isRemindable"]) == ("2027-01-20", False)
    assert next_day_debtor["isRemindable"]


async def test_debtor_with_pending_payment_is_not_remindable(
    staff_client, member_client, member, factory, gateway
):
    gateway.drops_responses = True
    await pay_invoice(member_client, await create_late_invoice(factory, member, 5))

    [debtor] = await fetch_items(staff_client, PATH)

    assert (debtor["hasPendingPayment"], debtor["isRemindable"]) == (True, False)


async def test_overdue_amount_omits_invoice_due_today(staff_client, member, factory):
    for days_late in (0, 1):
        await create_late_invoice(factory, member, days_late)

    [debtor] = await fetch_items(staff_client, PATH)

    assert (debtor["amount"], debtor["overdueAmount"]) == ("301.60", "150.80")


async def test_only_debtor_with_questioned_charge_has_open_ticket(
    staff_client, member_client, member, factory
):
    invoice = await fetch_invoice(member_client, await create_late_invoice(factory, member, 5))
    await factory.create_invoice(await factory.create_member())
    await send_json(member_client, "POST", "/tickets", {"text": "Why?", "lineId": invoice["lines"][0]["id"]})

    assert [row["hasOpenTicket"] for row in await fetch_items(staff_client, PATH)] == [True, False]
