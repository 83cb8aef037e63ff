"""Generated from the OpenAPI document, with the expectations of access_rules.py."""

import re
from dataclasses import replace

import pytest
from fastapi.routing import iter_route_contexts

from portico.app import create_http_app
from tests.common.api.access_rules import (
    BILLING_FIELDS_BY_LABEL,
    EVERYONE_PATTERNS,
    list_allowed_callers,
    list_refused_callers,
)
from tests.common.api.operations import (
    OPENAPI_DOCUMENT,
    OPERATIONS,
    PRIVATE_OPERATIONS,
    PUBLIC_LABELS,
    list_accessible_labels,
)
from tests.support.billing import fetch_invoice
from tests.support.credit import post_credit_note, record_movement
from tests.support.help import create_ticket

UNDOCUMENTED_PATHS = {"/", "/open/{deep_link:path}", "/privacy", "/delete-account", "/openapi.json"}
CHARGE_QUESTION = "We never rented that desk"
BILLING_DATA_PATTERN = re.compile(
    rf'(INV|CN)-\d|{CHARGE_QUESTION}|"(balance|credit|deposit|overdueAmount)":"(?!0\.00)'
)

MEMBER_OPERATIONS = [operation for operation in PRIVATE_OPERATIONS if not operation.is_desk]
OWNER_OPERATIONS = [
    operation
    for operation in MEMBER_OPERATIONS
    if operation.path_parameter_names and not operation.matches_any(EVERYONE_PATTERNS)
]
LIST_OPERATIONS = [
    operation
    for operation in MEMBER_OPERATIONS
    if operation.method == "GET" and not operation.path_parameter_names
]
NESTED_OPERATIONS = [operation for operation in OPERATIONS if len(operation.path_parameter_names) > 1]
READ_OPERATIONS = [operation for operation in PRIVATE_OPERATIONS if not operation.is_write]
# A write can change its records, so each caller needs a test of its own.
ALLOWED_WRITES = [
    (operation, name)
    for operation in PRIVATE_OPERATIONS
    for name in list_allowed_callers(operation)
    if operation.is_write
]


def remove_billing_fields(example):
    field_names = BILLING_FIELDS_BY_LABEL.get(example.operation.label)
    if not field_names:
        return example
    return replace(
        example, body={name: value for name, value in example.body.items() if name not in field_names}
    )


async def create_caller_client(factory, caller_name, *, owner):
    if caller_name == "owner":
        return await factory.create_client(owner)
    options_by_caller = {
        "member": {},
        "colleague": {"colleague": owner},
        "billing_contact": {"colleague": owner},
        "receptionist": {"role": "staff", "permissions": []},
        "bookkeeper": {"role": "staff", "permissions": ["billing"]},
        "admin": {"role": "staff", "permissions": ["admin"]},
    }
    caller = await factory.create_member(**options_by_caller[caller_name])
    if caller_name == "billing_contact":
        await factory.update_record(caller, is_billing_contact=True)
    return await factory.create_client(caller)


async def send_as_caller(example, caller_name, *, factory, owner):
    request = remove_billing_fields(example) if caller_name == "receptionist" else example
    return await request.send(await create_caller_client(factory, caller_name, owner=owner))


@pytest.fixture
async def other_client(factory):
    return await factory.create_client(await factory.create_member())


def test_only_listed_paths_are_missing_from_document():
    paths = {route.path for route in iter_route_contexts(create_http_app().routes)}

    assert paths - OPENAPI_DOCUMENT["paths"].keys() == UNDOCUMENTED_PATHS


async def test_missing_token_reaches_only_public_routes(anonymous_client):
    assert await list_accessible_labels(anonymous_client, OPERATIONS, refusal_status=401) == PUBLIC_LABELS


async def test_revoked_token_reaches_only_public_routes(staff_client):
    await staff_client.delete("/auth/session")

    assert await list_accessible_labels(staff_client, OPERATIONS, refusal_status=401) == PUBLIC_LABELS


@pytest.mark.parametrize(
    "operation", [operation for operation in PRIVATE_OPERATIONS if list_refused_callers(operation)], ids=str
)
async def test_route_refuses_other_callers(operation, example, factory, member):
    statuses = {
        name: (await example.send(await create_caller_client(factory, name, owner=member))).status_code
        for name in list_refused_callers(operation)
    }

    assert statuses == dict.fromkeys(statuses, 403 if operation.is_desk else 404)


@pytest.mark.parametrize("operation", READ_OPERATIONS, ids=str)
async def test_read_accepts_allowed_callers(operation, example, factory, member):
    statuses = {
        name: (await send_as_caller(example, name, factory=factory, owner=member)).status_code
        for name in list_allowed_callers(operation)
    }

    assert statuses == dict.fromkeys(statuses, operation.success_status)


@pytest.mark.parametrize(("operation", "caller_name"), ALLOWED_WRITES, ids=str)
async def test_write_accepts_allowed_caller(operation, caller_name, example, factory, member):
    response = await send_as_caller(example, caller_name, factory=factory, owner=member)

    assert response.status_code == operation.success_status, response.text


@pytest.mark.parametrize("operation", NESTED_OPERATIONS, ids=str)
async def test_record_is_not_found_under_another_parent(operation, example, examples, authorized_client):
    parent_name = operation.path_parameter_names[0]
    other_parent_id = (await examples.create_request(operation)).path_parameters[parent_name]
    request = replace(example, path_parameters=example.path_parameters | {parent_name: other_parent_id})

    assert (await request.send(authorized_client)).status_code == 404


async def test_no_list_holds_record_of_another_member(examples, other_client):
    owner_requests = [await examples.create_request(operation) for operation in OWNER_OPERATIONS]
    owned_ids = [record_id for request in owner_requests for record_id in request.path_parameters.values()]

    for operation in LIST_OPERATIONS:
        response = await (await examples.create_request(operation)).send(other_client)

        assert response.is_success, operation.label
        assert [record_id for record_id in owned_ids if record_id in response.text] == [], operation.label


async def test_receptionist_reads_no_invoice_or_balance(
    factory, member, member_client, examples, staff_client, receptionist_client
):
    invoice = await factory.create_invoice(member)
    await record_movement(staff_client, member, "deposits", "940.00")
    (await post_credit_note(staff_client, invoice.id, "10.00")).raise_for_status()
    [line, _] = (await fetch_invoice(member_client, invoice))["lines"]
    await create_ticket(member_client, text=CHARGE_QUESTION, lineId=line["id"])
    await factory.update_record(invoice, status="overdue")
    owner_ids = {"companyId": member.company_id, "memberId": member.id}

    for operation in READ_OPERATIONS:
        example = await examples.create_request(operation)
        request = replace(example, path_parameters=example.path_parameters | owner_ids)

        response = await request.send(receptionist_client)

        assert not BILLING_DATA_PATTERN.search(response.text), operation.label
