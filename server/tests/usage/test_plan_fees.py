import asyncio

from tests.support.billing import void_invoice
from tests.support.invoicing import post_invoice


async def fetch_missing_fee(staff_client, member, period_start="2027-01-15"):
    body = {"memberId": str(member.id), "periodStart": period_start, "lines": []}
    return (await staff_client.post("/desk/invoices/preview", json=body)).json()["missingPlanFee"]


async def test_preview_offers_missing_plan_fee(staff_client, member):
    fee = await fetch_missing_fee(staff_client, member)

    assert (fee["description"], fee["month"], fee["amount"]) == ("Private Office plan", "2027-01", "470.00")


async def test_preview_offers_no_fee_before_plan_started(staff_client, member):
    assert await fetch_missing_fee(staff_client, member, "2026-12-01") is None


async def test_invoiced_fee_is_not_offered_again(staff_client, member, factory):
    await factory.create_invoice(member, includePlanFee=True)

    assert await fetch_missing_fee(staff_client, member) is None


async def test_void_releases_plan_fee(staff_client, member, factory):
    await void_invoice(staff_client, await factory.create_invoice(member, includePlanFee=True))

    assert (await fetch_missing_fee(staff_client, member))["month"] == "2027-01"


async def test_concurrent_invoices_bill_plan_fee_once(staff_client, member):
    bodies = await asyncio.gather(
        *(post_invoice(staff_client, member, [], includePlanFee=True) for _ in range(3))
    )

    outcomes = sorted(body.get("total") or body["code"] for body in bodies)
    assert outcomes == ["545.20", "plan_fee_not_due", "plan_fee_not_due"]
