import json
import logging
from collections.abc import Sequence
from typing import Any

import httpx

from portico.adapters.push import PushDeliveryError, PushStatus, PushTicket

SEND_URL = "https://exp.host/--/api/v2/push/send"
RECEIPTS_URL = "https://exp.host/--/api/v2/push/getReceipts"
MAX_MESSAGES_PER_REQUEST = 100
MAX_RECEIPTS_PER_REQUEST = 1000
# A payload is limited to 4,096 bytes, of which the link and the service's own fields need the rest.
MAX_TITLE_BYTES = 500
MAX_BODY_BYTES = 2500
# The channel that the app creates. Android displays nothing for an unknown one.
ANDROID_CHANNEL_ID = "default"
STATUSES_BY_ERROR: dict[str, PushStatus] = {
    "DeviceNotRegistered": "unregistered",
    "MessageRateExceeded": "retryable",
}

logger = logging.getLogger(__name__)


class ExpoPushSender:
    def __init__(self, http_client: httpx.AsyncClient, access_token: str | None) -> None:
        self._http_client = http_client
        self._headers = {"Authorization": f"Bearer {access_token}"} if access_token else {}

    async def send(
        self, tokens: Sequence[str], title: str, body: str, deep_link: str | None = None
    ) -> list[PushTicket]:
        message = {
            "title": truncate_text(title, MAX_TITLE_BYTES),
            "body": truncate_text(body, MAX_BODY_BYTES),
            "data": {"deepLink": deep_link},
            "channelId": ANDROID_CHANNEL_ID,
            "priority": "high",
            "sound": "default",
        }
        tickets: list[PushTicket] = []
        for batch in split_batches(tokens, MAX_MESSAGES_PER_REQUEST):
            content = await self._post_json(SEND_URL, [{"to": token, **message} for token in batch])
            results = content["data"]
            # The result of a single message can be an object instead of a list.
            for token, result in zip(batch, results if isinstance(results, list) else [results], strict=True):
                tickets.append(PushTicket(token, parse_status(result), result.get("id")))
        return tickets

    async def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, PushStatus]:
        statuses: dict[str, PushStatus] = {}
        for batch in split_batches(ticket_ids, MAX_RECEIPTS_PER_REQUEST):
            receipts = (await self._post_json(RECEIPTS_URL, {"ids": batch}))["data"]
            statuses |= {ticket_id: parse_status(receipt) for ticket_id, receipt in receipts.items()}
        return statuses

    async def _post_json(self, url: str, payload: object) -> dict[str, Any]:
        try:
            response = await self._http_client.post(url, json=payload, headers=self._headers)
            content: dict[str, Any] = response.raise_for_status().json()
        except (httpx.HTTPError, ValueError) as error:
            raise PushDeliveryError(f"POST {url} failed: {error!r}") from error
        if errors := content.get("errors"):
            raise PushDeliveryError(f"POST {url} failed with codes={[error['code'] for error in errors]}")
        return content


def split_batches(items: Sequence[str], batch_size: int) -> list[Sequence[str]]:
    return [items[start : start + batch_size] for start in range(0, len(items), batch_size)]


def truncate_text(text: str, max_bytes: int) -> str:
    """Measure `text` as ASCII-escaped JSON, the longest form in which the service can forward text."""
    byte_count = 0
    for index, character in enumerate(text):
        byte_count += len(json.dumps(character)) - len('""')
        if byte_count > max_bytes:
            return f"{text[:index]}…"
    return text


def parse_status(result: dict[str, Any]) -> PushStatus:
    if result["status"] == "ok":
        return "accepted"
    # The result's message is not logged, because it quotes the token.
    error_code = result.get("details", {}).get("error")
    logger.warning("Push service refused a message with error=%s", error_code)
    return STATUSES_BY_ERROR.get(error_code, "rejected")
