import asyncio

import pytest

from portico.api.common import body_admission
from tests.support.images import upload_photo
from tests.support.responses import get_error
from tests.support.waiting import wait_until

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}


class FakeBody:
    """An empty multipart body that counts its readers, and sends nothing until it is released."""

    def __init__(self):
        self.reader_count = 0
        self.release_event = asyncio.Event()

    async def __aiter__(self):
        self.reader_count += 1
        await self.release_event.wait()
        yield b"--boundary--\r\n"


def send_upload(client, body):
    return client.put("/me/photo", content=body, headers=MULTIPART_HEADERS)


@pytest.mark.parametrize(("method", "path", "size"), [("PATCH", "/me", 14), ("PUT", "/me/photo", 14_000_000)])
async def test_body_without_token_is_not_read(anonymous_client, method, path, size):
    body = FakeBody()
    body.release_event.set()

    response = await anonymous_client.request(
        method, path, content=body, headers={"Content-Length": str(size)}
    )

    assert get_error(response) == (401, "unauthenticated")
    assert body.reader_count == 0


async def test_upload_with_revoked_token_is_not_read(member_client):
    body = FakeBody()
    body.release_event.set()
    await member_client.delete("/auth/session")

    assert get_error(await send_upload(member_client, body)) == (401, "unauthenticated")
    assert body.reader_count == 0


async def test_third_upload_of_member_waits_unread(factory, member, staff_client):
    body = FakeBody()
    clients = [await factory.create_client(member) for _ in range(3)]
    uploads = asyncio.gather(*(send_upload(client, body) for client in clients))
    await wait_until(lambda: body.reader_count >= 2)

    other_response = await upload_photo(staff_client)
    concurrent_reader_count = body.reader_count
    body.release_event.set()
    await uploads

    assert other_response.status_code == 200
    assert (concurrent_reader_count, body.reader_count) == (2, 3)


async def test_stalled_upload_frees_its_slot(member_client, monkeypatch):
    monkeypatch.setattr(body_admission, "RECEIVE_TIMEOUT_SECONDS", 0.01)

    async with asyncio.timeout(10):
        responses = await asyncio.gather(*(send_upload(member_client, FakeBody()) for _ in range(3)))

    assert {response.status_code for response in responses} == {408}
