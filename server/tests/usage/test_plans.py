from uuid import uuid4

import pytest

from portico.schemas.accounts.members import MemberUpdate
from portico.services.accounts import member_updates
from tests.support.invoicing import build_plan_request, edit_plan
from tests.support.responses import get_error
from tests.support.usage import fetch_service_usage
from tests.support.waiting import start_blocked_request


async def test_created_plan_is_listed(staff_client):
    response = await staff_client.post("/desk/plans", json=build_plan_request())

    assert response.status_code == 201
    assert (await staff_client.get("/desk/plans")).json()["items"] == [response.json()]


async def test_omitted_service_is_free(staff_client):
    plan = (await staff_client.post("/desk/plans", json=build_plan_request())).json()

    assert [allowance["unitPrice"] for allowance in plan["allowances"]] == ["20.00", "0.00", "0.00", "0.00"]


@pytest.mark.parametrize(
    "overrides",
    [
        {"name": " "},
        {"monthlyFee": "-1"},
        {"included": -1},
        {"unit_price": "0.155"},
        {"allowances": build_plan_request()["allowances"] * 2},
    ],
)
async def test_invalid_plan_is_refused(staff_client, overrides):
    assert (await staff_client.post("/desk/plans", json=build_plan_request(**overrides))).status_code == 422


@pytest.mark.parametrize(("service_code", "expected_status"), [("room_hours", 201), ("guest_passes", 422)])
async def test_only_room_hours_can_be_fractional(staff_client, service_code, expected_status):
    allowance = {"serviceCode": service_code, "included": "2.5", "unitPrice": "12.00"}

    response = await staff_client.post("/desk/plans", json=build_plan_request(allowances=[allowance]))

    assert response.status_code == expected_status


@pytest.mark.parametrize(("month", "expected_included"), [("2027-01", 10), ("2027-02", 15), ("2027-03", 15)])
async def test_edit_applies_from_current_month(
    staff_client, member_client, member, clock, month, expected_included
):
    clock.set_time("2027-02-10T12:00:00-05:00")

    await edit_plan(staff_client, member, included=15)

    assert (await fetch_service_usage(member_client, "room_hours", month))["included"] == expected_included


async def test_edit_leaves_members_of_other_plans(staff_client, member_client, factory):
    other_member = await factory.create_member(plan=await factory.create_plan(name="Flex"))

    await edit_plan(staff_client, other_member, name="Flex", included=15)

    assert (await fetch_service_usage(member_client, "room_hours"))["included"] == 10


async def test_edit_keeps_terms_of_concurrent_plan_change(
    runtime, staff, staff_client, member_client, member, factory
):
    request = MemberUpdate(plan_id=(await factory.create_plan(name="Flex", room_hours=20)).id)

    async with runtime.begin_transaction() as db:
        await member_updates.update_member(
            db, actor=factory.build_actor(staff), member_id=member.id, request=request
        )
        edit_task = await start_blocked_request(db, edit_plan(staff_client, member, included=15))
    (await edit_task).raise_for_status()

    assert (await fetch_service_usage(member_client, "room_hours"))["included"] == 20


async def test_edit_of_unknown_plan_is_not_found(staff_client):
    assert (await staff_client.put(f"/desk/plans/{uuid4()}", json=build_plan_request())).status_code == 404


async def test_name_of_another_plan_is_refused(staff_client, factory):
    await factory.create_plan(name="Flex")

    response = await staff_client.post("/desk/plans", json=build_plan_request(name="FLEX"))

    assert get_error(response) == (409, "plan_name_taken")
