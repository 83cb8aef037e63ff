import pytest


@pytest.fixture
def count_directory_events(member_socket, staff_client):
    async def count_events():
        # The socket keeps the order of events, so this one arrives last.
        await staff_client.patch("/desk/center", json={"name": "Faro"})
        await member_socket.wait_for_event("center:changed")
        return member_socket.event_names.count("directory:changed")

    return count_events


@pytest.mark.parametrize(
    ("updates", "expected_count"),
    [([{"listed": False}, {"listed": True}], 2), ([{"listed": True, "title": "Founder"}], 0)],
)
async def test_profile_update_is_broadcast_only_if_listing_changes(
    partner_client, count_directory_events, updates, expected_count
):
    for update in updates:
        (await partner_client.patch("/me", json=update)).raise_for_status()

    assert await count_directory_events() == expected_count


@pytest.mark.parametrize(
    ("listed", "update", "expected_count"),
    [
        (True, {"active": False}, 1),
        (True, {"name": "Pepe Núñez"}, 0),
        (False, {"active": False}, 0),
        (False, {"role": "staff"}, 1),
    ],
)
async def test_member_update_is_broadcast_only_if_listing_changes(
    staff_client, factory, partner, count_directory_events, listed, update, expected_count
):
    await factory.update_record(partner, listed=listed)

    (await staff_client.patch(f"/desk/members/{partner.id}", json=update)).raise_for_status()

    assert await count_directory_events() == expected_count


async def test_account_deletion_is_broadcast(partner_client, count_directory_events):
    await partner_client.delete("/me")

    assert await count_directory_events() == 1


async def test_invitation_is_broadcast(staff_client, count_directory_events):
    body = {"email": "maya@example.com", "name": "Maya", "company": "Harbor Point", "role": "staff"}

    await staff_client.post("/desk/members", json=body)

    assert await count_directory_events() == 1
