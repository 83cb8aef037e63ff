import asyncio
import json
from uuid import uuid4

import httpx

from portico.adapters.expo_push import SEND_URL, ExpoPushSender


def build_expo_sender(handle_request, access_token=None):
    return ExpoPushSender(httpx.AsyncClient(transport=httpx.MockTransport(handle_request)), access_token)


def build_result(error_code):
    if error_code:
        return {"status": "error", "message": "Not sent", "details": {"error": error_code}}
    return {"status": "ok"}


class FakeExpoService:
    """Answers the push and receipt endpoints. `ticket_errors` and `receipt_errors` map tokens to codes."""

    def __init__(self):
        self.batches = []
        self.ticket_errors = {}
        self.receipt_errors = {}
        self.other_project_tokens = set()
        self.is_available = True
        # While cleared, requests hang.
        self.can_respond = asyncio.Event()
        self.can_respond.set()
        self.sender = build_expo_sender(self.handle_request)
        self._tokens_by_ticket_id = {}

    @property
    def messages(self):
        return [message for batch in self.batches for message in batch]

    async def handle_request(self, request):
        await self.can_respond.wait()
        if not self.is_available:
            return httpx.Response(503)
        payload = json.loads(request.content)
        if request.url == SEND_URL:
            if len({message["to"] in self.other_project_tokens for message in payload}) > 1:
                return httpx.Response(400, json={"errors": [{"code": "PUSH_TOO_MANY_EXPERIENCE_IDS"}]})
            self.batches.append(payload)
            return httpx.Response(
                200, json={"data": [self.create_ticket(message["to"]) for message in payload]}
            )
        receipts = {
            ticket_id: build_result(self.receipt_errors.get(self._tokens_by_ticket_id[ticket_id]))
            for ticket_id in payload["ids"]
        }
        return httpx.Response(200, json={"data": receipts})

    def create_ticket(self, token):
        if token in self.ticket_errors:
            return build_result(self.ticket_errors[token])
        ticket_id = str(uuid4())
        self._tokens_by_ticket_id[ticket_id] = token
        return {"status": "ok", "id": ticket_id}
