from datetime import date

import pytest

from portico.models.invoice import Invoice
from tests.support.companies import bill_month
from tests.support.invoicing import change_plan, edit_plan


@pytest.fixture
async def billed_member(staff_client, member):
    """A member whom January's run invoiced."""
    await bill_month(staff_client, "2027-01")
    return member


async def fetch_preview(staff_client, **overrides):
    return (
        await staff_client.post("/desk/billing-runs/preview", json={"month": "2027-02", **overrides})
    ).json()


async def fetch_only_exception(staff_client):
    [item] = (await fetch_preview(staff_client))["exceptions"]
    return item


@pytest.mark.usefixtures("billed_member")
async def test_same_fee_as_last_month_is_no_exception(staff_client):
    preview = await fetch_preview(staff_client)

    assert (preview["exceptions"], len(preview["unchanged"]), preview["unchangedTotal"]) == ([], 1, "545.20")


@pytest.mark.usefixtures("member")
async def test_first_plan_fee_is_exception(staff_client):
    assert (await fetch_only_exception(staff_client))["reasons"] == ["first_invoice"]


@pytest.mark.parametrize(
    ("start_date", "expected_date"),
    [(date(2027, 1, 1), None), (date(2027, 1, 18), "2027-01-18"), (date(2027, 2, 18), "2027-02-18")],
)
async def test_exception_has_only_recent_start_date(staff_client, factory, start_date, expected_date):
    await factory.create_member(plan=await factory.create_plan(), start_date=start_date)

    assert (await fetch_only_exception(staff_client))["startDate"] == expected_date


@pytest.mark.parametrize(
    ("end_date", "expected_date"),
    [(date(2027, 2, 20), "2027-02-20"), (date(2027, 2, 28), None), (None, None)],
)
async def test_exception_has_only_early_end_date(staff_client, factory, end_date, expected_date):
    await factory.create_member(plan=await factory.create_plan(), end_date=end_date)

    assert (await fetch_only_exception(staff_client))["endDate"] == expected_date


async def test_changed_plan_is_exception(staff_client, factory, billed_member):
    await change_plan(staff_client, billed_member, await factory.create_plan(name="Dedicated Desk"))

    assert (await fetch_only_exception(staff_client))["reasons"] == ["changed_plan"]


async def test_changed_price_is_exception(staff_client, billed_member):
    await edit_plan(staff_client, billed_member, monthlyFee="500.00")

    assert (await fetch_only_exception(staff_client))["reasons"] == ["changed_price"]


@pytest.mark.usefixtures("billed_member")
async def test_unbilled_previous_month_is_exception(staff_client):
    [item] = (await fetch_preview(staff_client, month="2027-03"))["exceptions"]

    assert item["reasons"] == ["previous_month_unbilled"]


async def test_overage_is_exception(staff_client, factory, billed_member):
    await factory.create_usage_entry(billed_member, "copies", 240)

    item = await fetch_only_exception(staff_client)

    assert (item["reasons"], item["overageAmount"], item["total"]) == (["overage"], "6.00", "552.16")


@pytest.mark.usefixtures("credit")
async def test_credit_is_exception(staff_client):
    item = await fetch_only_exception(staff_client)

    assert (item["reasons"][-1], item["creditAmount"], item["total"]) == ("credit", "50.00", "487.20")


@pytest.mark.usefixtures("overage_entry")
async def test_overage_of_inactive_member_is_exception(staff_client, member):
    await staff_client.patch(f"/desk/members/{member.id}", json={"active": False})

    assert (await fetch_only_exception(staff_client))["reasons"] == ["inactive_member", "overage"]


async def test_excluded_company_is_listed_and_not_counted(staff_client, member):
    preview = await fetch_preview(staff_client, excludedCompanyIds=[str(member.company_id)])

    assert (len(preview["exceptions"]), preview["invoiceCount"], preview["total"]) == (1, 0, "0.00")


@pytest.mark.usefixtures("overage_entry")
async def test_run_issues_previewed_total(staff_client, factory):
    preview = await fetch_preview(staff_client)

    await staff_client.post("/desk/billing-runs", json={"month": "2027-02"})

    assert [str(invoice.total) for invoice in await factory.list_records(Invoice)] == [preview["total"]]
