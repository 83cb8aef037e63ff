"""Account deletion against every write that names the member or one of their records, in both orders."""

import asyncio
import re
from decimal import Decimal

import pytest

from portico.models.booking import Booking
from portico.models.call_instructions import CallInstructions
from portico.models.chat import ChatMessage, MemberBlock
from portico.models.guest import Guest
from portico.models.invoice import Invoice
from portico.models.mail_notice import MailNotice
from portico.models.phone_message import PhoneMessage
from portico.models.photo import Photo
from portico.services.accounts import account_deletion
from portico.services.common import locks
from tests.common.api.examples import ExampleFactory
from tests.common.api.operations import OPERATIONS
from tests.support.invoicing import post_invoice
from tests.support.waiting import start_blocked_request

PERSONAL_MODELS = (CallInstructions, ChatMessage, Guest, MailNotice, MemberBlock, PhoneMessage, Photo)
AREA_PATTERN = re.compile(
    r"/(bookings|mail-notices|phone-messages|call-instructions|guests|chat-messages|blocks|invoices)\b"
)
WRITE_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if operation.method != "GET" and AREA_PATTERN.search(operation.path) and "preview" not in operation.path
]


@pytest.fixture
async def write_request(operation, factory, member, member_client, staff_client):
    request = await ExampleFactory(factory, member, member_client, staff_client).create_request(operation)
    if request.body and "memberId" in request.body:
        request.body["memberId"] = str(member.id)
    return request


async def lock_member_and_company(db, member):
    """Writes on invoices wait for the company, and all others for the member."""
    await locks.lock_member(db, member_id=member.id)
    await locks.lock_company(db, company_id=member.company_id)


async def list_remaining_records(factory):
    # A deletion leaves a booking that has started.
    bookings = [booking for booking in await factory.list_records(Booking) if booking.start > factory.now]
    personal_records = [record for model in PERSONAL_MODELS for record in await factory.list_records(model)]
    return personal_records + [booking for booking in bookings if booking.status == "confirmed"]


@pytest.mark.parametrize("operation", WRITE_OPERATIONS, ids=str)
async def test_write_queued_behind_deletion_restores_nothing(
    write_request, runtime, factory, member, member_client, staff_client
):
    """A write that locked its record before the member would deadlock here."""
    client = staff_client if write_request.operation.is_desk else member_client
    async with runtime.begin_transaction() as db:
        await lock_member_and_company(db, member)
        deletion = await start_blocked_request(db, member_client.delete("/me"))
        write = await start_blocked_request(db, write_request.send(client))

    _, write_response = await asyncio.gather(deletion, write)

    assert not write_response.is_server_error
    assert await list_remaining_records(factory) == []


@pytest.mark.parametrize("operation", WRITE_OPERATIONS, ids=str)
async def test_deletion_queued_behind_write_erases_its_result(
    write_request, runtime, factory, member, member_client, staff_client
):
    client = staff_client if write_request.operation.is_desk else member_client
    async with runtime.begin_transaction() as db:
        await lock_member_and_company(db, member)
        write = await start_blocked_request(db, write_request.send(client))
        deletion = await start_blocked_request(db, member_client.delete("/me"))

    write_response, _ = await asyncio.gather(write, deletion)

    assert write_response.status_code == write_request.operation.success_status
    assert await list_remaining_records(factory) == []


async def test_invoice_during_deletion_bills_overage_once(
    runtime, factory, member, member_client, staff_client
):
    await factory.create_usage_entry(member, "room_hours", 12)
    async with runtime.begin_transaction() as db:
        await lock_member_and_company(db, member)
        invoicing = await start_blocked_request(db, post_invoice(staff_client, member, lines=[]))
        deletion = await start_blocked_request(db, member_client.delete("/me"))

    await asyncio.gather(invoicing, deletion)

    assert [invoice.total for invoice in await factory.list_records(Invoice)] == [Decimal("46.40")]


@pytest.mark.parametrize(("method", "expected_status"), [("PATCH", 404), ("DELETE", 204)])
async def test_profile_request_during_deletion(
    runtime, factory, member, member_client, method, expected_status
):
    async with runtime.begin_transaction() as db:
        await account_deletion.delete_account(db, actor=factory.build_actor(member))
        request = await start_blocked_request(db, member_client.request(method, "/me", json={"bio": "Sails"}))

    assert (await request).status_code == expected_status
