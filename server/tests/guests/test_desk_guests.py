import pytest

from tests.support.guests import announce_guest
from tests.support.push import create_push_token
from tests.support.responses import fetch_items, get_error
from tests.support.usage import fetch_service_usage


def create_walk_in(client, host, headers=None, **fields):
    body = {"memberId": str(host.id), "name": "Dana Whitfield", **fields}
    return client.post("/desk/guests", json=body, headers=headers)


async def count_used_passes(member_client):
    return (await fetch_service_usage(member_client, "guest_passes"))["used"]


async def test_walk_in_is_checked_in_at_once(receptionist_client, member_client, member):
    await create_walk_in(receptionist_client, member)

    guests = await fetch_items(member_client, "/guests")
    assert [(guest["name"], guest["status"]) for guest in guests] == [("Dana Whitfield", "arrived")]


async def test_walk_in_notifies_host(staff_client, member, factory, push_sender):
    await create_push_token(factory, member)

    await create_walk_in(staff_client, member)

    assert [push.body for push in push_sender.pushes] == ["Your guest Dana Whitfield has arrived"]


async def test_repeated_walk_in_request_uses_one_pass(staff_client, member_client, member):
    for _ in range(2):
        await create_walk_in(staff_client, member, {"Idempotency-Key": "walk-in"})

    assert await count_used_passes(member_client) == 1


@pytest.mark.parametrize(("used_count", "expected_amount"), [(3, "0.00"), (4, "12.00")])
async def test_preview_prices_pass_beyond_allowance(
    staff_client, member, factory, used_count, expected_amount
):
    await factory.create_usage_entry(member, "guest_passes", used_count)

    response = await staff_client.post("/desk/guests/preview", json={"memberId": str(member.id)})

    assert response.json() == {"overageAmount": expected_amount}


async def test_walk_in_with_outdated_price_adds_no_guest(staff_client, member, factory):
    await factory.create_usage_entry(member, "guest_passes", 4)

    response = await create_walk_in(staff_client, member, expectedAmount="0.00")

    assert get_error(response) == (409, "amount_changed")
    assert await fetch_items(staff_client, "/desk/guests") == []


async def test_walk_in_for_deactivated_host_is_refused(staff_client, member, factory):
    await factory.update_record(member, active=False)

    assert get_error(await create_walk_in(staff_client, member)) == (404, "member_not_found")


async def test_undo_deletes_walk_in_and_returns_pass(staff_client, member_client, member):
    guest = (await create_walk_in(staff_client, member)).json()

    await staff_client.delete(f"/desk/guests/{guest['id']}/check-in")

    assert await fetch_items(member_client, "/guests") == []
    assert await fetch_items(member_client, "/guests?period=past") == []
    assert await count_used_passes(member_client) == 0


async def test_list_has_guests_of_given_date_without_price(staff_client, member_client):
    await announce_guest(member_client)
    await announce_guest(member_client, "2027-01-25T10:00", name="Helen Park")

    page = (await staff_client.get("/desk/guests?date=2027-01-25")).json()

    assert [(guest["name"], guest["overageAmount"]) for guest in page["items"]] == [("Helen Park", None)]
    assert page["guestCount"] == 1
