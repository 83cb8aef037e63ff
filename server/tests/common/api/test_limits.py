"""Each size limit is refused within the timeout by a real server process under a memory cap."""

import sys
from uuid import uuid4

import httpx
import pytest
import socketio

from tests.support.capped_server import run_capped_server
from tests.support.images import build_image, build_photo_upload
from tests.support.invoicing import build_plan_request
from tests.support.member_import import build_csv, build_upload
from tests.support.requests import build_lines

MEGABYTE = 1024 * 1024
REFUSAL_TIMEOUT_SECONDS = 5
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
MULTIPART_PREFIX = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="file"\r\n\r\n'

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="the memory cap uses prlimit")


@pytest.fixture(scope="module")
async def server():
    async with run_capped_server() as server:
        yield server


@pytest.fixture
async def client(server):
    headers = {"Authorization": f"Bearer {server.staff_token}"}
    async with httpx.AsyncClient(
        base_url=server.url, headers=headers, timeout=REFUSAL_TIMEOUT_SECONDS
    ) as client:
        yield client


async def fetch_refusal_message(client, label, **options):
    response = await client.request(*label.split(), **options)
    assert response.status_code in (413, 422)
    return response.json()["message"]


async def generate_chunks(megabyte_count):
    yield MULTIPART_PREFIX
    for _ in range(megabyte_count):
        yield b"x" * MEGABYTE


@pytest.mark.parametrize(
    ("label", "limit_megabytes"),
    [("POST /auth/code", 1), ("POST /desk/members/import", 2), ("PUT /me/photo", 15)],
)
class TestBodySize:
    async def test_declared_length_is_refused(self, client, label, limit_megabytes):
        content = MULTIPART_PREFIX + b"x" * (limit_megabytes * MEGABYTE + 5000)

        message = await fetch_refusal_message(client, label, content=content, headers=MULTIPART_HEADERS)

        assert f"({limit_megabytes} MB)" in message

    async def test_stream_larger_than_memory_cap_is_refused(self, client, label, limit_megabytes):
        message = await fetch_refusal_message(
            client, label, content=generate_chunks(150), headers=MULTIPART_HEADERS
        )

        assert f"({limit_megabytes} MB)" in message


@pytest.mark.parametrize("size", [(7072, 7072), (14_000, 14_000)], ids=str)
async def test_photo_over_fifty_megapixels_is_refused(client, size):
    files = build_photo_upload(build_image("PNG", size=size, mode="1"))

    assert "50 megapixels" in await fetch_refusal_message(client, "PUT /me/photo", files=files)


@pytest.mark.parametrize("row_count", [5001, 1_000_000])
async def test_import_over_five_thousand_rows_is_refused(client, row_count):
    files = build_upload(build_csv(*["x"] * row_count))

    assert "5000 rows" in await fetch_refusal_message(client, "POST /desk/members/import", files=files)


@pytest.mark.parametrize(
    ("label", "body", "expected_limit"),
    [
        ("POST /desk/invoices", {"lines": build_lines([("1", "1.00")] * 501)}, "500 items"),
        ("POST /desk/rooms", {"name": "x" * 201}, "200 characters"),
        ("PATCH /me", {"bio": "x" * 4001}, "4000 characters"),
        ("PATCH /me", {"skills": ["x"] * 21}, "20 items"),
        ("PATCH /me", {"bio": "a\x00b"}, r"\x00"),
        (
            "POST /desk/phone-messages",
            {"memberId": str(uuid4()), "callerName": "Marcus Webb", "text": "x" * 4001},
            "4000 characters",
        ),
        # Each invalid field or item would otherwise become an error object of its own.
        ("POST /auth/code", dict.fromkeys(range(100_000), 0), "10000 values"),
        ("POST /desk/plans", build_plan_request(allowances=[{}] * 300_000), "10000 values"),
    ],
)
async def test_json_value_over_limit_is_refused(client, label, body, expected_limit):
    assert expected_limit in await fetch_refusal_message(client, label, json=body)


async def test_longest_list_of_invalid_items_is_refused(client):
    body = build_plan_request(allowances=[{}] * 9990)

    assert "allowances.0" in await fetch_refusal_message(client, "POST /desk/plans", json=body)


async def test_chat_text_over_limit_is_refused(server):
    payload = {"toId": str(uuid4()), "text": "x" * 4001, "clientMessageId": "1"}
    async with socketio.AsyncSimpleClient(reconnection=False) as client:
        await client.connect(server.url, auth={"token": server.staff_token}, transports=["websocket"])

        failure = await client.call("message:send", payload, timeout=REFUSAL_TIMEOUT_SECONDS)

    assert "4000 characters" in failure["message"]
