import pytest

from portico.services.accounts import ended_plans
from tests.support.companies import fetch_company, send_json


@pytest.mark.parametrize(("day_count", "expected_plan_name"), [(11, "Office"), (12, None)])
async def test_member_has_no_plan_after_its_end_date(
    runtime, staff_client, contact, clock, day_count, expected_plan_name
):
    [subscription] = (await fetch_company(staff_client, contact))["subscriptions"]
    path = f"/desk/subscriptions/{subscription['id']}"
    await send_json(staff_client, "PATCH", path, {"endDate": "2027-01-31"})
    clock.advance_time(days=day_count)

    await ended_plans.clear_ended_plans(runtime)

    overview = await send_json(staff_client, "GET", f"/desk/members/{contact['id']}")
    assert overview["planName"] == expected_plan_name
