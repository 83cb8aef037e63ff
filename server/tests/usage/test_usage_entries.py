from uuid import uuid4

import pytest

from portico.core.pagination import PAGE_SIZE
from tests.support.usage import fetch_service_usage


async def record_usage(staff_client, member, **overrides):
    body = {"memberId": str(member.id), "serviceCode": "copies", "quantity": 40, **overrides}
    return await staff_client.post("/desk/usage-entries", json=body)


async def fetch_entries(client, service_code, month="2027-01"):
    response = await client.get("/usage/entries", params={"serviceCode": service_code, "month": month})
    return response.json()["items"]


@pytest.mark.parametrize("service_code", ["copies", "guest_passes"])
async def test_recorded_usage_counts(staff_client, member_client, member, service_code):
    await record_usage(staff_client, member, serviceCode=service_code, quantity=3)

    assert (await fetch_service_usage(member_client, service_code))["used"] == 3


async def test_entry_names_who_recorded_it(staff_client, member_client, member):
    await record_usage(staff_client, member, description="Brochures")

    [entry] = await fetch_entries(member_client, "copies")

    assert (entry["description"], entry["recordedByName"], entry["quantity"]) == (
        "Brochures",
        "Rosa Marín",
        40,
    )


async def test_backdated_entry_counts_in_its_own_month(staff_client, member_client, member):
    await record_usage(staff_client, member, occurredOn="2026-12-31")

    assert len(await fetch_entries(member_client, "copies", "2026-12")) == 1
    assert await fetch_entries(member_client, "copies") == []


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"quantity": 0}, "validation_failed"),
        ({"quantity": 1.5}, "validation_failed"),
        ({"quantity": 100_000}, "validation_failed"),
        ({"serviceCode": "room_hours"}, "validation_failed"),
        ({"occurredOn": "2027-01-21"}, "future_usage"),
        ({"memberId": "00000000-0000-0000-0000-000000000000"}, "member_not_found"),
    ],
)
async def test_invalid_entry_is_refused(staff_client, member, overrides, expected_code):
    assert (await record_usage(staff_client, member, **overrides)).json()["code"] == expected_code


async def test_deleted_entry_no_longer_counts(staff_client, member_client, member):
    entry = (await record_usage(staff_client, member)).json()

    await staff_client.delete(f"/desk/usage-entries/{entry['id']}")

    assert (await fetch_service_usage(member_client, "copies"))["used"] == 0


async def test_entry_of_booking_cannot_be_deleted(staff_client, member_client, member, factory):
    await factory.create_booking(member=member)
    [entry] = await fetch_entries(member_client, "room_hours")

    response = await staff_client.delete(f"/desk/usage-entries/{entry['id']}")

    assert (entry["isDeletable"], response.status_code) == (False, 409)


async def test_entry_count_includes_later_pages(member_client, member, factory):
    for _ in range(PAGE_SIZE + 1):
        await factory.create_usage_entry(member, "copies", 1)

    page = (await member_client.get("/usage/entries?serviceCode=copies")).json()

    assert (len(page["items"]), page["itemCount"]) == (PAGE_SIZE, PAGE_SIZE + 1)


async def test_entries_of_other_members_are_not_listed(member_client, factory):
    await factory.create_usage_entry(await factory.create_member(), "copies", 5)

    assert await fetch_entries(member_client, "copies") == []


@pytest.mark.parametrize("path", ["/usage", "/usage/entries?serviceCode=copies", "/usage/next-invoice"])
async def test_staff_see_what_member_sees(staff_client, member_client, member, path):
    await record_usage(staff_client, member, quantity=240)

    response = await staff_client.get(f"/desk/members/{member.id}{path}")

    assert (response.status_code, response.json()) == (200, (await member_client.get(path)).json())


async def test_usage_of_unknown_member_is_not_found(staff_client):
    assert (await staff_client.get(f"/desk/members/{uuid4()}/usage")).status_code == 404
