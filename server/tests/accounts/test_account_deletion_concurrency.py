import asyncio

import pytest
from sqlalchemy import select, text

from portico.models.guest import Guest
from portico.models.invoice import Invoice
from portico.models.member import Member
from portico.services.accounts import account_deletion
from portico.services.guests import guests
from tests.support.locks import SELECT_IS_BLOCKING
from tests.support.requests import build_call_request

BLOCKED_TIMEOUT_SECONDS = 30


async def start_blocked_request(db, request):
    """Start `request`, and return its task once it waits for a lock that `db` holds."""
    task = asyncio.create_task(request)
    async with asyncio.timeout(BLOCKED_TIMEOUT_SECONDS):
        while not await db.scalar(text(SELECT_IS_BLOCKING)):
            assert not task.done()
    return task


@pytest.fixture
def send_during_deletion(runtime, factory, member):
    async def send_during_deletion(request):
        async with runtime.begin_transaction() as db:
            await account_deletion.delete_account(
                db, actor=factory.build_actor(await db.get(Member, member.id))
            )
            task = await start_blocked_request(db, request)
        return await task

    return send_during_deletion


async def test_deletion_retries_after_writer_with_reverse_lock_order(
    member_client, member, staff, runtime, factory, announce_guest
):
    await factory.create_usage_entry(member, "room_hours", 12)
    await announce_guest()

    async with runtime.begin_transaction() as db:
        guest_id = await db.scalar(select(Guest.id).with_for_update())
        deletion = await start_blocked_request(db, member_client.delete("/me"))
        await guests.check_in_guest(db, actor=factory.build_actor(staff), guest_id=guest_id)

    assert (await deletion).status_code == 204
    assert await factory.list_records(Guest) == []
    assert [invoice.number for invoice in await factory.list_records(Invoice)] == ["INV-00001"]


async def test_call_logged_during_deletion_is_refused(send_during_deletion, staff_client, member):
    request = staff_client.post("/desk/phone-messages", json=build_call_request(member))

    assert (await send_during_deletion(request)).status_code == 404


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "/me", {"bio": "Sails"}),
        ("POST", "/guests", {"name": "Marcus Webb", "expectedAt": "2027-01-21T10:00"}),
    ],
)
async def test_own_write_during_deletion_is_refused(send_during_deletion, member_client, method, path, body):
    response = await send_during_deletion(member_client.request(method, path, json=body))

    assert response.status_code == 404


async def test_concurrent_repeat_of_deletion_succeeds(send_during_deletion, member_client):
    assert (await send_during_deletion(member_client.delete("/me"))).status_code == 204


async def test_deletion_is_refused_after_last_lock_timeout(member_client, member, runtime, monkeypatch):
    monkeypatch.setattr(account_deletion, "MAX_ATTEMPT_COUNT", 2)

    async with runtime.begin_transaction() as db:
        await db.get(Member, member.id, with_for_update=True)
        response = await member_client.delete("/me")

    assert (response.status_code, response.json()["code"]) == (409, "account_busy")
