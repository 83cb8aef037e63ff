from uuid import uuid4

from portico.schemas.common.fields import response_time_zone
from portico.schemas.community.chat import ChatMessageRequest
from portico.services.community import chat_sending


def build_message_request(recipient, **overrides):
    return {"toId": str(recipient.id), "text": "Coffee at ten?", "clientMessageId": str(uuid4()), **overrides}


async def create_chat_message(factory, sender, recipient, **overrides):
    request = ChatMessageRequest(**build_message_request(recipient, **overrides))
    response_time_zone.set(factory.center.zone)
    async with factory.runtime.begin_transaction() as db:
        return await chat_sending.send_message(db, actor=factory.build_actor(sender), request=request)


async def fetch_messages(client, partner):
    """Return the newest page of the thread, oldest first."""
    return (await client.get(f"/conversations/{partner.id}/messages")).json()["items"][::-1]
