import pytest

from portico.models.notification import PushToken
from tests.support.requests import build_phone_message_request

TOKEN = "ExponentPushToken[phone]"


async def register_token(client, token=TOKEN):
    return await client.put("/me/push-token", json={"token": token})


async def test_home_reports_token_of_own_session_only(member_client, factory, member):
    other_client = await factory.create_client(member)

    await register_token(member_client)

    assert (await member_client.get("/home")).json()["pushToken"] == TOKEN
    assert (await other_client.get("/home")).json()["pushToken"] is None


async def test_new_token_replaces_sessions_token(member_client, factory):
    await register_token(member_client, "ExponentPushToken[old]")

    await register_token(member_client)

    assert [row.token for row in await factory.list_records(PushToken)] == [TOKEN]


@pytest.mark.parametrize("path", ["/me/push-token", "/auth/session"])
async def test_token_is_deleted(member_client, factory, path):
    await register_token(member_client)

    await member_client.delete(path)

    assert await factory.list_records(PushToken) == []


async def test_phone_gets_only_new_members_push_after_offline_sign_out(
    member_client, member, factory, staff_client, push_sender
):
    next_member = await factory.create_member()
    await register_token(member_client)
    await register_token(await factory.create_client(next_member))

    for recipient, caller_name in ((member, "First caller"), (next_member, "Second caller")):
        await staff_client.post(
            "/desk/phone-messages", json=build_phone_message_request(recipient, callerName=caller_name)
        )

    assert [(push.tokens, push.body) for push in push_sender.pushes] == [
        ([TOKEN], "New phone message from Second caller")
    ]
