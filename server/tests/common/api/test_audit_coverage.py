"""Generated from the OpenAPI document, so a new Desk write fails here until it adds an audit event."""

import pytest

from portico.models.audit_event import AuditEvent
from tests.common.api.operations import OPERATIONS
from tests.common.api.records import REPLY_TEXT
from tests.support.responses import fetch_items

# The log omits what staff read.
READ_RECEIPT_LABEL = "POST /desk/tickets/{ticketId}/read"
DESK_WRITES = [
    operation
    for operation in OPERATIONS
    if operation.is_desk and operation.is_write and operation.label != READ_RECEIPT_LABEL
]
PRIVATE_TEXT_PATTERNS = [
    "* /desk/bookings*",
    "* /desk/guests*",
    "* /desk/mail*",
    "* /desk/phone-messages*",
    "* /desk/reports*",
    "* /desk/tickets*",
]


@pytest.mark.parametrize("operation", DESK_WRITES, ids=str)
async def test_desk_write_adds_audit_event(example, factory):
    admin = await factory.create_member(role="staff", permissions=["admin"])
    client = await factory.create_client(admin)

    (await example.send(client)).raise_for_status()

    assert await fetch_items(client, f"/desk/audit-events?actorId={admin.id}") != []


@pytest.mark.parametrize(
    "operation",
    [operation for operation in OPERATIONS if operation.is_desk and operation.path.endswith("/preview")],
    ids=str,
)
async def test_preview_adds_no_audit_event(example, factory, staff_client):
    event_count = len(await factory.list_records(AuditEvent))

    (await example.send(staff_client)).raise_for_status()

    assert len(await factory.list_records(AuditEvent)) == event_count


@pytest.mark.parametrize(
    "operation",
    [operation for operation in DESK_WRITES if operation.matches_any(PRIVATE_TEXT_PATTERNS)],
    ids=str,
)
async def test_audit_event_holds_no_private_text(example, staff_client):
    (await example.send(staff_client)).raise_for_status()

    response = await staff_client.get("/desk/audit-events")

    assert [text for text in ("Faro", "Marcus Webb", REPLY_TEXT) if text in response.text] == []
