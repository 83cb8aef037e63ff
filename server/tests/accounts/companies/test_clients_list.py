import pytest

from portico.models.invoice import InvoiceStatus
from tests.support.companies import send_json, update_company
from tests.support.responses import fetch_items


async def test_row_describes_billing_contact_and_first_day(staff_client, contact, colleague):
    [row] = await fetch_items(staff_client, "/desk/companies?query=ortiz")

    assert (row["contactName"], row["contactPlanName"]) == (contact["name"], "Office")
    assert (row["memberCount"], row["startDate"]) == (2, "2027-01-01")


@pytest.mark.parametrize("query", ["b2", "Office B204"])
async def test_search_matches_office_number(staff_client, contact, query):
    await update_company(staff_client, contact, officeNumber="B204")

    page = await send_json(staff_client, "GET", f"/desk/companies?query={query}")

    assert [row["id"] for row in page["items"]] == [contact["companyId"]]
    assert page["companyCount"] == 1


async def test_overdue_group_lists_due_date(factory, staff_client, member):
    invoice = await factory.create_invoice(member)
    await factory.update_record(invoice, status=InvoiceStatus.OVERDUE)

    [row] = await fetch_items(staff_client, "/desk/companies?group=overdue")

    assert row["nextDueDate"] == invoice.due_date.isoformat()


async def test_counts_ignore_selected_group(staff_client, contact):
    await update_company(staff_client, contact, endDate="2027-03-10")

    page = await send_json(staff_client, "GET", "/desk/companies?group=leaving")

    assert [row["id"] for row in page["items"]] == [contact["companyId"]]
    assert (page["companyCount"], page["overdueCount"], page["leavingCount"]) == (2, 0, 1)
