from collections.abc import Sequence
from typing import Any

import httpx

from portico.adapters.push import PushDeliveryError, PushTicket

SEND_URL = "https://exp.host/--/api/v2/push/send"


class ExpoPushSender:
    def __init__(self, http_client: httpx.AsyncClient, access_token: str | None) -> None:
        self._http_client = http_client
        self._headers = {"Authorization": f"Bearer {access_token}"} if access_token else {}

    async def send(
        self, tokens: Sequence[str], title: str, body: str, deep_link: str | None = None
    ) -> list[PushTicket]:
        messages = [
            {"to": token, "title": title, "body": body, "data": {"deepLink": deep_link}} for token in tokens
        ]
        try:
            response = (
                await self._http_client.post(SEND_URL, json=messages, headers=self._headers)
            ).raise_for_status()
        except httpx.HTTPError as error:
            raise PushDeliveryError(f"POST {SEND_URL} failed: {error!r}") from error
        return [
            parse_ticket(token, ticket) for token, ticket in zip(tokens, response.json()["data"], strict=True)
        ]


def parse_ticket(token: str, ticket: dict[str, Any]) -> PushTicket:
    return PushTicket(token, "accepted" if ticket["status"] == "ok" else "rejected", ticket.get("id"))
