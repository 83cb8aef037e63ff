import asyncio

import pytest

from portico.services.billing.runs import suggestions
from tests.support.billing import void_invoice
from tests.support.companies import bill_month, send_json
from tests.support.inbox import FORWARD, complete_request, create_request, log_mail
from tests.support.responses import get_error


async def list_suggestions(staff_client, month="2027-02"):
    return (await send_json(staff_client, "POST", "/desk/billing-runs/preview", {"month": month}))[
        "suggestions"
    ]


def add_charge(staff_client, company_id, description, *, resource="pending-items", **fields):
    body = {"description": description, "quantity": 1, "unitPrice": "5.00", **fields}
    return staff_client.post(f"/desk/companies/{company_id}/{resource}", json=body)


def add_suggestion(staff_client, suggestion, description=None):
    return add_charge(
        staff_client,
        suggestion["company"]["id"],
        description or suggestion["description"],
        suggestionKey=suggestion["key"],
    )


async def forward_mail(staff_client, member_client, member):
    path = await log_mail(staff_client, member, type="letter")
    await create_request(member_client, path, FORWARD)
    await complete_request(staff_client, path, FORWARD)


@pytest.fixture
async def repeated_line(factory, member):
    """The later of two invoices with the line "Desk rent"."""
    await factory.create_invoice(member, lines=[("1", "40.00")])
    return await factory.create_invoice(member, lines=[("2", "50.00")])


@pytest.fixture
async def missing_postage(staff_client, member_client, member):
    await forward_mail(staff_client, member_client, member)


@pytest.fixture
async def usage_without_plan(factory):
    member = await factory.create_member(company="Tidal Works")
    for quantity in (30, 5):
        await factory.create_usage_entry(member, "copies", quantity)


@pytest.fixture
async def all_suggestions(staff_client, repeated_line, missing_postage, usage_without_plan):
    return await list_suggestions(staff_client)


def test_each_reason_describes_its_charge(all_suggestions):
    assert [
        (row["reason"], row["company"]["name"], row["description"], row["quantity"], row["unitPrice"])
        for row in all_suggestions
    ] == [
        ("repeated_line", "Northlight", "Desk rent", 2, "50.00"),
        ("missing_postage", "Northlight", "Postage for letter forwarded Jan 20, 2027", 1, None),
        ("usage_without_plan", "Tidal Works", "Copies, January 2027", 35, None),
    ]


async def test_dismissed_suggestion_stays_removed(staff_client, all_suggestions, clock):
    for suggestion in all_suggestions * 2:
        await send_json(staff_client, "POST", "/desk/billing-runs/dismissals", {"key": suggestion["key"]})
    clock.advance_time(days=15)

    assert await list_suggestions(staff_client, "2027-03") == []


async def test_suggestion_added_with_other_description_is_removed(staff_client, all_suggestions):
    for suggestion in all_suggestions:
        await add_suggestion(staff_client, suggestion, "Sundries")

    assert await list_suggestions(staff_client) == []


async def test_added_suggestion_stays_removed_once_invoiced(staff_client, all_suggestions):
    for suggestion in all_suggestions:
        await add_suggestion(staff_client, suggestion)

    await bill_month(staff_client, "2027-02")

    assert await list_suggestions(staff_client) == []


async def test_added_line_is_suggested_again_for_next_month(staff_client, repeated_line):
    await add_suggestion(staff_client, *await list_suggestions(staff_client))
    await bill_month(staff_client, "2027-02")

    [suggestion] = await list_suggestions(staff_client, "2027-03")

    assert (suggestion["description"], suggestion["unitPrice"]) == ("Desk rent", "5.00")


async def test_concurrent_additions_charge_once(staff_client, repeated_line):
    [suggestion] = await list_suggestions(staff_client)

    responses = await asyncio.gather(*(add_suggestion(staff_client, suggestion) for _ in range(2)))

    assert [get_error(response) for response in responses if response.is_error] == [
        (409, "suggestion_already_added")
    ]


@pytest.mark.parametrize(
    ("fields", "expected_count"),
    [
        ({}, 0),
        ({"resource": "subscriptions", "startDate": "2027-02-01"}, 0),
        ({"resource": "subscriptions", "startDate": "2027-03-01"}, 1),
    ],
)
async def test_line_that_run_takes_is_not_suggested(
    staff_client, member, repeated_line, fields, expected_count
):
    await add_charge(staff_client, member.company_id, "DESK  rent", **fields)

    assert len(await list_suggestions(staff_client)) == expected_count


async def test_line_repeated_within_one_invoice_is_not_suggested(staff_client, factory, member):
    await factory.create_invoice(member, lines=[("1", "40.00")] * 2)

    assert await list_suggestions(staff_client) == []


async def test_void_invoice_does_not_count(staff_client, repeated_line):
    await void_invoice(staff_client, repeated_line)

    assert await list_suggestions(staff_client) == []


async def test_line_missing_from_last_invoice_is_not_suggested(staff_client, repeated_line):
    await bill_month(staff_client, "2027-01")

    assert await list_suggestions(staff_client) == []


async def test_line_of_company_that_has_left_is_not_suggested(staff_client, member, repeated_line):
    await send_json(staff_client, "PATCH", f"/desk/companies/{member.company_id}", {"endDate": "2027-01-31"})

    assert await list_suggestions(staff_client) == []


@pytest.mark.parametrize("changes", [{"endDate": "2027-01-31"}, {"active": False}])
async def test_line_is_not_suggested_after_last_member_left(staff_client, member, repeated_line, changes):
    await send_json(staff_client, "PATCH", f"/desk/members/{member.id}", changes)

    assert await list_suggestions(staff_client) == []


async def test_typed_postage_covers_forwarded_mail(staff_client, member, missing_postage):
    await add_charge(staff_client, member.company_id, "Postage")

    assert await list_suggestions(staff_client) == []


async def test_postage_added_for_one_letter_leaves_other(
    staff_client, member_client, member, missing_postage
):
    await forward_mail(staff_client, member_client, member)
    first_suggestion, second_suggestion = await list_suggestions(staff_client)

    await add_suggestion(staff_client, first_suggestion)

    assert await list_suggestions(staff_client) == [second_suggestion]


async def test_mail_and_usage_before_last_month_are_not_suggested(
    staff_client, missing_postage, usage_without_plan, clock
):
    clock.set_time("2027-03-01T00:00:00-05:00")

    assert await list_suggestions(staff_client, "2027-03") == []


async def test_usage_of_colleague_or_staff_is_not_suggested(staff_client, factory, member, staff):
    await factory.create_usage_entry(await factory.create_member(colleague=member), "copies", 5)
    await factory.create_usage_entry(staff, "copies", 5)

    assert await list_suggestions(staff_client) == []


async def test_starting_run_computes_no_suggestions(staff_client, member, monkeypatch):
    monkeypatch.delattr(suggestions, "list_suggestions")

    run = await bill_month(staff_client, "2027-01", expectedTotal="545.20")

    assert run["invoiceCount"] == 1
