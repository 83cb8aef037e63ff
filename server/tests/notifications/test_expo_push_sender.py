import json

import httpx
import pytest

from portico.adapters.push import PushDeliveryError, PushTicket
from tests.support.expo import build_expo_sender


async def test_message_names_android_channel_and_deep_link(expo):
    await expo.sender.send(["token"], "Title", "Body", "guests")

    [message] = expo.messages
    assert (message["channelId"], message["data"]) == ("default", {"deepLink": "guests"})


async def test_tokens_are_sent_in_batches_of_100(expo):
    tokens = [f"token-{index}" for index in range(250)]

    tickets = await expo.sender.send(tokens, "Title", "Body")

    assert [len(batch) for batch in expo.batches] == [100, 100, 50]
    assert [ticket.token for ticket in tickets] == tokens


@pytest.mark.parametrize("character", ["a", "株", "😀", '"', "\x01"])
async def test_long_text_is_truncated_to_payload_limit(expo, character):
    await expo.sender.send(["token"], character * 200, character * 4000, "guests")

    [message] = expo.messages
    assert len(json.dumps(message)) <= 4096
    assert message["body"].endswith(f"{character}…")


@pytest.mark.parametrize(
    ("error_code", "expected_status"),
    [
        ("DeviceNotRegistered", "unregistered"),
        ("MessageRateExceeded", "retryable"),
        ("InvalidCredentials", "rejected"),
    ],
)
async def test_error_applies_to_its_own_token(expo, error_code, expected_status):
    expo.ticket_errors["second"] = error_code

    tickets = await expo.sender.send(["first", "second"], "Title", "Body")

    assert [ticket.status for ticket in tickets] == ["accepted", expected_status]


async def test_single_ticket_can_be_an_object():
    sender = build_expo_sender(lambda _: httpx.Response(200, json={"data": {"status": "ok", "id": "1"}}))

    assert await sender.send(["token"], "Title", "Body") == [PushTicket("token", "accepted", "1")]


@pytest.mark.parametrize(
    "response",
    [
        httpx.Response(429),
        httpx.Response(503),
        httpx.Response(200, text="<html>"),
        httpx.Response(200, json={"errors": [{"code": "UNAUTHORIZED", "message": "No access token"}]}),
    ],
)
async def test_failed_request_raises_delivery_error(response):
    with pytest.raises(PushDeliveryError):
        await build_expo_sender(lambda _: response).send(["token"], "Title", "Body")


async def test_access_token_is_sent_as_bearer():
    requests = []

    def record_request(request):
        requests.append(request)
        return httpx.Response(200, json={"data": {}})

    await build_expo_sender(record_request, "secret").fetch_receipts(["1"])

    assert requests[0].headers["Authorization"] == "Bearer secret"
