"""Editing pending items and subscriptions, and archiving plans."""

import pytest

from tests.support.companies import (
    OFFICE_PLAN,
    add_monthly_item,
    add_pending_item,
    bill_month,
    fetch_company,
    fetch_last_invoice,
    send_json,
    update_member,
)
from tests.support.responses import get_error

ITEM_EDIT = {"description": "Postage", "quantity": 2, "unitPrice": "5.00"}


@pytest.fixture
async def item_path(staff_client, contact):
    return f"/desk/pending-items/{(await add_pending_item(staff_client, contact, '4.20'))['id']}"


def archive_plan(staff_client, office_plan):
    return send_json(
        staff_client, "PUT", f"/desk/plans/{office_plan['id']}", OFFICE_PLAN | {"archived": True}
    )


@pytest.mark.parametrize(("method", "expected_total"), [("PUT", "556.80"), ("DELETE", "545.20")])
async def test_pending_item_can_change_until_invoiced(staff_client, item_path, method, expected_total):
    await send_json(staff_client, method, item_path, ITEM_EDIT)

    assert (await bill_month(staff_client, "2027-01"))["total"] == expected_total


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_invoiced_pending_item_cannot_change(staff_client, item_path, method):
    await bill_month(staff_client, "2027-01")

    response = await staff_client.request(method, item_path, json=ITEM_EDIT)

    assert get_error(response) == (409, "pending_item_invoiced")


async def test_void_makes_pending_item_editable_again(staff_client, item_path):
    await bill_month(staff_client, "2027-01")
    invoice = await fetch_last_invoice(staff_client)

    await send_json(staff_client, "POST", f"/desk/invoices/{invoice['id']}/void", {"reason": "Wrong"})

    assert (await staff_client.put(item_path, json=ITEM_EDIT)).status_code == 200


async def test_removed_monthly_item_is_credited(staff_client, contact):
    item = await add_monthly_item(staff_client, contact, "30.00")
    await bill_month(staff_client, "2027-01")

    await send_json(staff_client, "DELETE", f"/desk/subscriptions/{item['id']}")

    assert (await bill_month(staff_client, "2027-01"))["total"] == "-34.80"


async def test_subscription_cannot_end_before_it_starts(staff_client, contact):
    item = await add_monthly_item(staff_client, contact, "30.00")

    response = await staff_client.patch(f"/desk/subscriptions/{item['id']}", json={"endDate": "2026-12-31"})

    assert get_error(response) == (422, "invalid_period")


async def test_plans_of_one_member_cannot_overlap(staff_client, contact, desk_plan):
    await update_member(staff_client, contact, planId=desk_plan["id"], planStartDate="2027-01-11")
    old_subscription, _ = (await fetch_company(staff_client, contact))["subscriptions"]

    response = await staff_client.patch(
        f"/desk/subscriptions/{old_subscription['id']}", json={"endDate": "2027-01-11"}
    )

    assert get_error(response) == (409, "plan_overlap")


@pytest.mark.usefixtures("contact")
async def test_archived_plan_is_still_billed(staff_client, office_plan):
    await archive_plan(staff_client, office_plan)

    assert (await bill_month(staff_client, "2027-02"))["total"] == "545.20"


async def test_invitation_to_archived_plan_is_refused(staff_client, office_plan):
    await archive_plan(staff_client, office_plan)
    body = {"email": "maya@example.com", "name": "Maya Okafor", "planId": office_plan["id"]}

    assert get_error(await staff_client.post("/desk/members", json=body)) == (422, "plan_archived")


async def test_change_to_archived_plan_is_refused(staff_client, colleague, office_plan):
    await archive_plan(staff_client, office_plan)

    response = await staff_client.patch(
        f"/desk/members/{colleague['id']}", json={"planId": office_plan["id"]}
    )

    assert get_error(response) == (422, "plan_archived")


async def test_archived_plan_applies_corrected_price_to_its_member(staff_client, contact, office_plan):
    await bill_month(staff_client, "2027-01")
    corrected_plan = OFFICE_PLAN | {"monthlyFee": "480.00", "archived": True}
    await send_json(staff_client, "PUT", f"/desk/plans/{office_plan['id']}", corrected_plan)

    await update_member(staff_client, contact, planId=office_plan["id"], planStartDate="2027-01-01")

    assert (await bill_month(staff_client, "2027-01"))["total"] == "11.60"


async def test_member_on_archived_plan_can_be_edited(staff_client, contact, office_plan):
    await archive_plan(staff_client, office_plan)

    profile = await update_member(staff_client, contact, name="Ana Vega", planId=office_plan["id"])

    assert profile["name"] == "Ana Vega"


async def test_pending_item_has_its_date_and_creator(staff_client, staff, member):
    await add_pending_item(staff_client, {"companyId": member.company_id}, "4.20")

    [item] = (await send_json(staff_client, "GET", f"/desk/companies/{member.company_id}"))["pendingItems"]

    assert (item["createdAt"], item["creatorName"]) == ("2027-01-20T12:00:00-05:00", staff.name)
