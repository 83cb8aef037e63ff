import json
import logging
from collections.abc import Mapping, Sequence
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
REFUSAL_STATUS_CODES = (400, 401, 403)
MIXED_PROJECTS_ERROR_CODE = "PUSH_TOO_MANY_EXPERIENCE_IDS"
STATUSES_BY_ERROR: dict[str, PushStatus] = {
    "DeviceNotRegistered": "unregistered",
    "MessageRateExceeded": "retryable",
}

logger = logging.getLogger(__name__)


class RequestRefusedError(PushDeliveryError):
    """The push service would refuse the same request again."""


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
            tickets += await self._send_batch(batch, message)
        return tickets

    async def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, PushStatus]:
        statuses: dict[str, PushStatus] = {}
        for batch in split_batches(ticket_ids, MAX_RECEIPTS_PER_REQUEST):
            receipts = (await self._post_json(RECEIPTS_URL, {"ids": batch}))["data"]
            statuses |= {ticket_id: parse_status(receipt) for ticket_id, receipt in receipts.items()}
        return statuses

    async def _send_batch(self, tokens: Sequence[str], message: Mapping[str, object]) -> list[PushTicket]:
        try:
            content = await self._post_json(SEND_URL, [{"to": token, **message} for token in tokens])
        except RequestRefusedError as error:
            if len(tokens) > 1:
                # One token can fail a whole request, as does a token of another Expo project.
                return [ticket for token in tokens for ticket in await self._send_batch([token], message)]
            logger.error("Push service refused a request: %s", error)
            return [PushTicket(tokens[0], "rejected")]
        # The result of a single message can be an object instead of a list.
        results = content["data"] if isinstance(content["data"], list) else [content["data"]]
        return [
            PushTicket(token, parse_status(result), result.get("id"))
            for token, result in zip(tokens, results, strict=True)
        ]

    async def _post_json(self, url: str, payload: object) -> dict[str, Any]:
        try:
            response = await self._http_client.post(url, json=payload, headers=self._headers)
            if response.status_code not in REFUSAL_STATUS_CODES:
                response.raise_for_status()
            content: dict[str, Any] = response.json()
        except (httpx.HTTPError, ValueError) as error:
            raise PushDeliveryError(f"POST {url} failed: {error!r}") from error
        error_codes = [error["code"] for error in content.get("errors") or []]
        if response.is_success and not error_codes:
            return content
        is_refused = response.is_error or MIXED_PROJECTS_ERROR_CODE in error_codes
        error_class = RequestRefusedError if is_refused else PushDeliveryError
        raise error_class(f"POST {url} failed with status={response.status_code} and codes={error_codes}")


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
