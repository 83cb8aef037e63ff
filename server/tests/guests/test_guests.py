import asyncio

import pytest

from tests.support.guests import announce_guest, check_in_guest
from tests.support.push import create_push_token
from tests.support.usage import fetch_service_usage


async def list_names(client, path):
    return [guest["name"] for guest in (await client.get(path)).json()["items"]]


async def cancel_guest(client, guest):
    return await client.post(f"/guests/{guest['id']}/cancel")


@pytest.mark.parametrize(("day", "offset"), [("2027-03-13", "-05:00"), ("2027-03-15", "-04:00")])
async def test_time_without_offset_is_center_time(member_client, day, offset):
    assert (await announce_guest(member_client, f"{day}T10:00"))["expectedAt"] == f"{day}T10:00:00{offset}"


@pytest.mark.parametrize(
    ("expected_at", "expected_code"),
    [
        ("2027-01-20T11:44", "guest_time_passed"),
        ("0001-01-01T00:00:00+14:00", "guest_time_passed"),
        ("2028-01-21T00:00", "guest_too_far_ahead"),
        ("9999-12-31T23:59", "guest_too_far_ahead"),
    ],
)
async def test_time_outside_window_is_refused(member_client, expected_at, expected_code):
    assert (await announce_guest(member_client, expected_at))["code"] == expected_code


async def test_past_lists_earlier_guests_before_cancelled_future_ones(member_client, clock):
    await announce_guest(member_client, name="Yesterday")
    await announce_guest(member_client, "2027-01-21T08:00", "This morning")
    await cancel_guest(member_client, await announce_guest(member_client, "2027-01-22T10:00", "Cancelled"))

    clock.advance_time(days=1)

    assert await list_names(member_client, "/guests") == ["This morning"]
    assert await list_names(member_client, "/guests?period=past") == ["Yesterday", "Cancelled"]


async def test_guest_is_private_to_host(member_client, factory):
    guest = await announce_guest(member_client)
    other_client = await factory.create_client(await factory.create_member())

    assert await list_names(other_client, "/guests") == []
    assert (await cancel_guest(other_client, guest)).status_code == 404


async def test_desk_lists_todays_guests_in_order(member_client, staff_client):
    await announce_guest(member_client, "2027-01-20T23:59", "Late")
    await announce_guest(member_client, "2027-01-20T12:00", "Noon")
    await announce_guest(member_client, "2027-01-21T00:00", "Tomorrow")
    await cancel_guest(member_client, await announce_guest(member_client))

    assert await list_names(staff_client, "/desk/guests") == ["Noon", "Late"]


async def test_desk_omits_guests_of_inactive_host(member_client, staff_client, factory, member):
    await announce_guest(member_client)

    await factory.update_record(member, active=False)

    assert await list_names(staff_client, "/desk/guests") == []


async def test_desk_keeps_arrived_guest_of_inactive_host(member_client, staff_client, factory, member):
    guest = await announce_guest(member_client)
    await check_in_guest(staff_client, guest)

    await factory.update_record(member, active=False)

    assert await list_names(staff_client, "/desk/guests") == [guest["name"]]


async def test_concurrent_check_ins_use_one_pass(member_client, staff_client):
    guest = await announce_guest(member_client)

    responses = await asyncio.gather(*(check_in_guest(staff_client, guest) for _ in range(5)))

    assert {response.json()["status"] for response in responses} == {"arrived"}
    assert (await fetch_service_usage(member_client, "guest_passes"))["used"] == 1


async def test_check_in_notifies_host_once(member_client, staff_client, factory, member, push_sender):
    await create_push_token(factory, member)
    guest = await announce_guest(member_client)

    await check_in_guest(staff_client, guest)
    await check_in_guest(staff_client, guest)

    assert [(push.body, push.deep_link) for push in push_sender.pushes] == [
        ("Your guest Marcus Webb has arrived", "guests")
    ]


async def test_cancelled_guest_cannot_check_in(member_client, staff_client):
    guest = await announce_guest(member_client)
    await cancel_guest(member_client, guest)

    assert (await check_in_guest(staff_client, guest)).json()["code"] == "guest_not_expected"


async def test_tomorrows_guest_cannot_check_in(member_client, staff_client):
    guest = await announce_guest(member_client, "2027-01-21T10:00")

    assert (await check_in_guest(staff_client, guest)).json()["code"] == "guest_not_expected"


async def test_arrived_guest_cannot_be_cancelled(member_client, staff_client):
    guest = await announce_guest(member_client)
    await check_in_guest(staff_client, guest)

    assert (await cancel_guest(member_client, guest)).json()["code"] == "guest_arrived"


async def test_summaries_count_guests_still_expected(member_client, staff_client):
    await check_in_guest(staff_client, await announce_guest(member_client))
    await announce_guest(member_client)
    await announce_guest(member_client, "2027-01-21T10:00")

    summary = (await staff_client.get("/desk/summary")).json()

    assert (summary["guestCount"], summary["expectedGuestCount"]) == (2, 1)
    assert (await member_client.get("/home")).json()["expectedGuestCount"] == 2


async def test_guest_limit_counts_one_day_without_cancelled_guests(member_client):
    guests = [await announce_guest(member_client) for _ in range(51)]
    assert [guest.get("code") for guest in guests] == [None] * 50 + ["guest_limit_reached"]
    assert (await announce_guest(member_client, "2027-01-21T00:00"))["status"] == "expected"

    await cancel_guest(member_client, guests[0])

    assert (await announce_guest(member_client))["status"] == "expected"
