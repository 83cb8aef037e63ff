"""`member`, on a plan of 470.00, moves to a company without a plan. Today is January 20, 2027."""

import pytest

from portico.models.usage import UsageEntry
from tests.support.bookings import fetch_upcoming_starts
from tests.support.companies import (
    fetch_company,
    invite_member,
    list_amounts,
    send_json,
    update_company,
    update_member,
)
from tests.support.responses import fetch_items


@pytest.fixture
async def new_colleague(staff_client):
    return await invite_member(staff_client, company="Faro")


def move_member(staff_client, member, new_colleague):
    return update_member(staff_client, {"id": member.id}, companyId=new_colleague["companyId"])


async def test_move_splits_fee_from_today(staff_client, member, new_colleague):
    await move_member(staff_client, member, new_colleague)

    old_company = await fetch_company(staff_client, {"companyId": member.company_id})
    new_company = await fetch_company(staff_client, new_colleague)
    assert list_amounts(old_company["nextInvoice"]) == ["288.06"]
    assert list_amounts(new_company["nextInvoice"]) == ["181.94"]


async def test_moved_member_is_plain_member_of_new_company(staff_client, member, new_colleague):
    profile = await move_member(staff_client, member, new_colleague)

    assert (profile["company"], profile["isBillingContact"]) == ("Faro", False)


async def test_move_takes_only_future_bookings(factory, staff_client, member, new_colleague, clock):
    past_booking = await factory.create_booking(member=member)
    future_booking = await factory.create_booking(member=member, day="2027-01-25")
    clock.advance_time(days=2)

    await move_member(staff_client, member, new_colleague)

    company_ids = {entry.source_id: str(entry.company_id) for entry in await factory.list_records(UsageEntry)}
    assert company_ids == {
        past_booking.id: str(member.company_id),
        future_booking.id: new_colleague["companyId"],
    }


async def test_usage_dated_before_move_belongs_to_old_company(factory, staff_client, member, new_colleague):
    await move_member(staff_client, member, new_colleague)
    body = {"memberId": str(member.id), "serviceCode": "copies", "quantity": 5, "occurredOn": "2027-01-19"}

    await send_json(staff_client, "POST", "/desk/usage-entries", body)

    assert [entry.company_id for entry in await factory.list_records(UsageEntry)] == [member.company_id]


async def test_issued_invoice_stays_with_old_company(factory, staff_client, member, new_colleague):
    await factory.create_invoice(member)

    await move_member(staff_client, member, new_colleague)

    assert len(await fetch_items(staff_client, f"/desk/invoices?companyId={member.company_id}")) == 1


async def test_move_cancels_bookings_after_last_day_of_new_company(
    factory, staff_client, member_client, member, new_colleague
):
    await factory.create_booking(member=member)
    await update_company(staff_client, new_colleague, endDate="2027-01-20")

    await move_member(staff_client, member, new_colleague)

    assert await fetch_upcoming_starts(member_client) == []


async def test_new_plan_covers_no_day_that_old_company_pays(staff_client, contact, new_colleague, desk_plan):
    [subscription] = (await fetch_company(staff_client, contact))["subscriptions"]
    await send_json(
        staff_client, "PATCH", f"/desk/subscriptions/{subscription['id']}", {"endDate": "2027-01-15"}
    )

    await update_member(staff_client, contact, companyId=new_colleague["companyId"], planId=desk_plan["id"])

    [new_subscription] = (await fetch_company(staff_client, new_colleague))["subscriptions"]
    assert new_subscription["startDate"] == "2027-01-16"


async def test_member_is_billing_contact_of_new_company(staff_client, colleague):
    profile = await update_member(staff_client, colleague, newCompany="Ortiz Studio")

    assert (profile["company"], profile["isBillingContact"]) == ("Ortiz Studio", True)


async def test_preview_of_move_to_new_company_prices_both(staff_client, contact):
    path = f"/desk/members/{contact['id']}/preview"

    preview = await send_json(staff_client, "POST", path, {"newCompany": "Ortiz Studio"})

    assert [effect["company"]["name"] for effect in preview["effects"]] == ["Northlight", "Ortiz Studio"]
