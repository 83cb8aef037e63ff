from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from portico.adapters.push import PushDeliveryError, PushTicket
from portico.models.notification import PushToken
from portico.models.session import MemberSession


@dataclass(frozen=True)
class RecordedPush:
    tokens: list
    title: str
    body: str
    deep_link: str


class FakePushSender:
    def __init__(self):
        self.pushes = []
        self.is_reachable = True

    async def send(self, tokens, title, body, deep_link=None):
        if not self.is_reachable:
            raise PushDeliveryError("connection refused")
        self.pushes.append(RecordedPush(list(tokens), title, body, deep_link))
        return [PushTicket(token, "accepted") for token in tokens]


async def create_push_token(factory, member):
    session = await factory.insert_record(
        MemberSession(member_id=member.id, expires_at=factory.now + timedelta(days=90))
    )
    return await factory.insert_record(
        PushToken(token=f"ExponentPushToken[{uuid4().hex}]", session_id=session.id)
    )
