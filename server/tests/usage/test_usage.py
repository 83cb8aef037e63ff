import pytest

from tests.support.usage import fetch_service_usage


async def test_usage_defaults_to_current_center_month(member_client, clock):
    clock.set_time("2027-02-01T04:59:59Z")

    usage = (await member_client.get("/usage")).json()

    assert (usage["periodStart"], usage["periodEnd"]) == ("2027-01-01", "2027-01-31")


async def test_usage_above_allowance_is_priced(member_client, member, factory):
    await factory.create_usage_entry(member, "room_hours", "12.5")

    service = await fetch_service_usage(member_client, "room_hours")

    assert (service["remaining"], service["overageQuantity"], service["overageAmount"]) == (0, 2.5, "50.00")


async def test_usage_without_plan_is_counted_and_not_charged(factory):
    member = await factory.create_member()
    await factory.create_usage_entry(member, "copies", 30)

    service = await fetch_service_usage(await factory.create_client(member), "copies")

    assert (service["used"], service["overageAmount"]) == (30, "0.00")


@pytest.mark.parametrize("month", ["2027-13", "2027", "0000-01", "January"])
async def test_malformed_month_is_refused(member_client, month):
    assert (await member_client.get("/usage", params={"month": month})).status_code == 422
