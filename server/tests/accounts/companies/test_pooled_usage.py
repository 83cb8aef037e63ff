"""A company's usage with each member's share."""

import pytest

from tests.support.companies import create_member_client, send_json
from tests.support.responses import fetch_items


@pytest.fixture(autouse=True)
async def recorded_copies(staff_client, contact, colleague):
    for member, quantity in ((contact, 5), (colleague, 4), (colleague, 3)):
        body = {"memberId": member["id"], "serviceCode": "copies", "quantity": quantity}
        await send_json(staff_client, "POST", "/desk/usage-entries", body)


def list_shares(usage):
    return [(share["memberName"], share["used"]) for share in usage["shares"]]


async def test_usage_names_company_and_counts_members(factory, colleague):
    usage = await send_json(await create_member_client(factory, colleague), "GET", "/usage")

    assert (usage["company"]["name"], usage["memberCount"]) == ("Northlight", 2)


async def test_contact_sees_every_share_largest_first(factory, contact):
    usage = await send_json(await create_member_client(factory, contact), "GET", "/usage")

    assert list_shares(usage) == [("Ben Ortiz", 7), ("Ana Díaz", 5)]


async def test_colleague_sees_only_own_share(factory, colleague):
    usage = await send_json(await create_member_client(factory, colleague), "GET", "/usage")

    assert list_shares(usage) == [("Ben Ortiz", 7)]


async def test_staff_get_usage_by_company(staff_client, contact):
    usage = await send_json(staff_client, "GET", f"/desk/companies/{contact['companyId']}/usage")

    assert list_shares(usage) == [("Ben Ortiz", 7), ("Ana Díaz", 5)]


async def test_staff_list_entries_by_company(staff_client, contact):
    path = f"/desk/companies/{contact['companyId']}/usage/entries?serviceCode=copies"

    assert sorted(entry["quantity"] for entry in await fetch_items(staff_client, path)) == [3, 4, 5]
