import pytest

from tests.support.companies import (
    bill_month,
    delete_account,
    invite_member,
    send_json,
    update_company,
    update_member,
)
from tests.support.responses import fetch_items


async def list_reasons(staff_client):
    todos = await fetch_items(staff_client, "/desk/company-todos")
    return [cause["reason"] for todo in todos for cause in todo["causes"]]


@pytest.mark.parametrize("update_record", [update_member, update_company])
@pytest.mark.parametrize(("day_count", "expected_reasons"), [(1, []), (2, ["end_date_passed"])])
async def test_todo_appears_after_last_day(
    staff_client, contact, clock, update_record, day_count, expected_reasons
):
    await update_record(staff_client, contact, endDate="2027-01-21")

    clock.advance_time(days=day_count)

    assert await list_reasons(staff_client) == expected_reasons


@pytest.mark.parametrize("update_record", [update_member, update_company])
async def test_clearing_last_day_removes_todo(staff_client, contact, update_record):
    await update_record(staff_client, contact, endDate="2027-01-10")

    await update_record(staff_client, contact, endDate=None)

    assert await list_reasons(staff_client) == []


async def test_deleted_plan_holder_is_todo(factory, staff_client, contact, desk_plan):
    member = await invite_member(staff_client, desk_plan, companyId=contact["companyId"])

    await delete_account(factory, member)

    assert await list_reasons(staff_client) == ["plan_holder_deleted"]


@pytest.mark.parametrize("changes", [{"active": False}, {"isBillingContact": False}, {"newCompany": "Faro"}])
async def test_losing_last_contact_is_todo_with_balance(staff_client, contact, changes):
    await bill_month(staff_client, "2027-01")

    await update_member(staff_client, contact, **changes)

    [todo] = await fetch_items(staff_client, "/desk/company-todos")
    assert (todo["causes"][0]["reason"], todo["balance"]) == ("no_billing_contact", "545.20")


async def test_losing_last_contact_with_nothing_open_is_no_todo(staff_client):
    await update_member(staff_client, await invite_member(staff_client), active=False)

    assert await list_reasons(staff_client) == []


async def test_new_contact_removes_todo(staff_client, contact, colleague):
    await update_member(staff_client, contact, active=False)

    await update_member(staff_client, colleague, isBillingContact=True)

    assert await list_reasons(staff_client) == []


async def test_completing_todos_keeps_later_ones(staff_client, contact, clock):
    await update_member(staff_client, contact, isBillingContact=False, endDate="2027-01-21")

    await send_json(staff_client, "DELETE", f"/desk/companies/{contact['companyId']}/todos")

    clock.advance_time(days=2)
    assert await list_reasons(staff_client) == ["end_date_passed"]


async def test_desk_summary_counts_each_company_once(staff_client, contact):
    await update_member(staff_client, contact, isBillingContact=False, endDate="2027-01-10")

    assert (await send_json(staff_client, "GET", "/desk/todos"))["todoCount"] == 1


async def test_joining_company_without_contact_is_todo(staff_client, office_plan):
    former_member = await invite_member(staff_client)
    await update_member(staff_client, former_member, active=False)

    await invite_member(staff_client, office_plan, companyId=former_member["companyId"])

    assert await list_reasons(staff_client) == ["no_billing_contact"]
