import pytest

from tests.support.guests import announce_guest, check_in_guest
from tests.support.responses import fetch_items
from tests.support.usage import fetch_service_usage


@pytest.fixture(autouse=True)
async def one_remaining_pass(factory, member):
    await factory.create_usage_entry(member, "guest_passes", 3)


async def fetch_price(client, day="2027-01-25"):
    return (await client.post("/guests/preview", json={"date": day})).json()["overageAmount"]


@pytest.mark.parametrize(
    ("guest_count", "day", "expected_price"),
    [
        (0, "2027-01-25", "0.00"),
        (1, "2027-01-25", "12.00"),
        (3, "2027-01-25", "12.00"),
        (4, "2027-02-01", "0.00"),
    ],
)
async def test_price_counts_expected_guests_of_that_month(member_client, guest_count, day, expected_price):
    for _ in range(guest_count):
        await announce_guest(member_client, "2027-01-31T23:45")

    assert await fetch_price(member_client, day) == expected_price


async def test_price_omits_no_shows_and_cancelled_guests(member_client, clock):
    await announce_guest(member_client)
    guest = await announce_guest(member_client, "2027-01-25T10:00")
    await member_client.post(f"/guests/{guest['id']}/cancel")

    clock.advance_time(days=1)

    assert await fetch_price(member_client) == "0.00"


async def test_announcement_with_outdated_price_is_refused(member_client):
    await announce_guest(member_client, expectedAmount="0.00")

    error = await announce_guest(member_client, expectedAmount="0.00")

    assert (error["code"], error["amount"]) == ("amount_changed", "12.00")
    assert len(await fetch_items(member_client, "/guests")) == 1


async def test_desk_list_prices_next_check_in_of_each_host(member_client, staff_client):
    await check_in_guest(staff_client, await announce_guest(member_client, "2027-01-20T13:00"))
    await announce_guest(member_client, "2027-01-20T14:00")
    await announce_guest(staff_client, "2027-01-20T15:00")

    guests = await fetch_items(staff_client, "/desk/guests")

    assert [guest["overageAmount"] for guest in guests] == [None, "12.00", "0.00"]


@pytest.mark.parametrize(
    ("amount", "expected_status", "expected_used"), [("0.00", 409, 4), ("12.00", 200, 5)]
)
async def test_check_in_charges_at_most_expected_amount(
    member_client, staff_client, amount, expected_status, expected_used
):
    await check_in_guest(staff_client, await announce_guest(member_client))
    guest = await announce_guest(member_client)

    response = await check_in_guest(staff_client, guest, {"expectedAmount": amount})

    assert response.status_code == expected_status
    assert (await fetch_service_usage(member_client, "guest_passes"))["used"] == expected_used


async def test_price_counts_colleagues_expected_guests(member_client, member, factory):
    await announce_guest(await factory.create_client(await factory.create_member(colleague=member)))

    assert await fetch_price(member_client) == "12.00"
