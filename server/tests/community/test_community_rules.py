from tests.support.chat import create_chat_message

ACCEPTANCE_PATH = "/me/community-rules-acceptance"


async def fetch_acceptance_time(client):
    return (await client.get("/home")).json()["member"]["communityRulesAcceptedAt"]


async def test_acceptance_applies_to_every_session(member_client, member, factory):
    await member_client.put(ACCEPTANCE_PATH)

    assert await fetch_acceptance_time(await factory.create_client(member)) is not None


async def test_repeated_acceptance_keeps_first_time(member_client, clock):
    first_profile = (await member_client.put(ACCEPTANCE_PATH)).json()
    clock.advance_time(hours=1)

    assert (await member_client.put(ACCEPTANCE_PATH)).json() == first_profile


async def test_message_is_sent_without_acceptance(member_client, member, partner, factory):
    await create_chat_message(factory, member, partner)

    assert len((await member_client.get(f"/conversations/{partner.id}/messages")).json()["items"]) == 1
    assert await fetch_acceptance_time(member_client) is None
