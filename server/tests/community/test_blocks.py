from tests.support.chat import build_message_request


async def test_block_stops_messages_both_ways(member_client, member_socket, partner_socket, member, partner):
    await member_client.put(f"/blocks/{partner.id}")

    outgoing = await member_socket.client.call("message:send", build_message_request(partner))
    incoming = await partner_socket.client.call("message:send", build_message_request(member))

    assert (outgoing["code"], incoming["code"]) == ("recipient_blocked", "recipient_unavailable")


async def test_unblock_allows_messages(member_client, partner_socket, member, partner):
    await member_client.put(f"/blocks/{partner.id}")

    await member_client.delete(f"/blocks/{partner.id}")

    assert (await partner_socket.client.call("message:send", build_message_request(member)))["sequence"] == 1


async def test_repeated_block_is_listed_once(member_client, partner):
    await member_client.put(f"/blocks/{partner.id}")

    response = await member_client.put(f"/blocks/{partner.id}")

    assert response.status_code == 204
    assert [item["name"] for item in (await member_client.get("/blocks")).json()["items"]] == [partner.name]


async def test_block_shows_only_to_blocker(member_client, partner_client, member, partner):
    await member_client.put(f"/blocks/{partner.id}")

    assert (await member_client.get(f"/members/{partner.id}")).json()["isBlocked"]
    assert not (await partner_client.get(f"/members/{member.id}")).json()["isBlocked"]
    assert (await partner_client.get("/blocks")).json()["items"] == []


async def test_blocking_self_is_refused(member_client, member):
    assert (await member_client.put(f"/blocks/{member.id}")).json()["code"] == "self_block"


async def test_blocking_does_not_reveal_unlisted_member(member_client, factory, partner):
    await factory.update_record(partner, listed=False)

    assert (await member_client.put(f"/blocks/{partner.id}")).status_code == 404
