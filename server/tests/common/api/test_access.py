"""Generated from the OpenAPI document: a new route is private and owner-only unless it is listed."""

from dataclasses import replace
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from portico.app import create_http_app
from tests.common.api.operations import OPENAPI_DOCUMENT, OPERATIONS, PRIVATE_OPERATIONS, PUBLIC_LABELS

UNDOCUMENTED_PATHS = {"/", "/open/{deep_link:path}", "/openapi.json"}
# Their ids name a record of the center, or select among the caller's own records.
SHARED_LABELS = {
    "GET /center/logos/{photoId}",
    "GET /rooms/{roomId}/photos/{photoId}",
    "GET /conversations/{memberId}/messages",
    "DELETE /blocks/{memberId}",
}

DESK_OPERATIONS = [operation for operation in OPERATIONS if operation.is_desk]
MEMBER_OPERATIONS = [operation for operation in PRIVATE_OPERATIONS if not operation.is_desk]
OWNER_OPERATIONS = [
    operation
    for operation in MEMBER_OPERATIONS
    if operation.path_parameter_names and operation.label not in SHARED_LABELS
]
LIST_OPERATIONS = [
    operation
    for operation in MEMBER_OPERATIONS
    if operation.method == "GET" and not operation.path_parameter_names
]
NESTED_OPERATIONS = [operation for operation in OPERATIONS if len(operation.path_parameter_names) > 1]


@pytest.fixture
async def other_client(factory):
    return await factory.create_client(await factory.create_member())


async def list_accessible_labels(client, operations, *, refusal_status):
    labels = set()
    for operation in operations:
        url = operation.path.format(**dict.fromkeys(operation.path_parameter_names, uuid4()))
        if (await client.request(operation.method, url)).status_code != refusal_status:
            labels.add(operation.label)
    return labels


def test_only_listed_paths_are_missing_from_document():
    paths = {route.path for route in iter_route_contexts(create_http_app().routes)}

    assert paths - OPENAPI_DOCUMENT["paths"].keys() == UNDOCUMENTED_PATHS


async def test_missing_token_reaches_only_public_routes(anonymous_client):
    assert await list_accessible_labels(anonymous_client, OPERATIONS, refusal_status=401) == PUBLIC_LABELS


async def test_revoked_token_reaches_only_public_routes(staff_client):
    await staff_client.delete("/auth/session")

    assert await list_accessible_labels(staff_client, OPERATIONS, refusal_status=401) == PUBLIC_LABELS


async def test_member_reaches_no_desk_route(member_client):
    assert await list_accessible_labels(member_client, DESK_OPERATIONS, refusal_status=403) == set()


@pytest.mark.parametrize("operation", OWNER_OPERATIONS, ids=str)
async def test_record_is_found_only_by_its_owner(example, other_client, member_client):
    other_response = await example.send(other_client)
    owner_response = await example.send(member_client)

    assert other_response.status_code == 404
    assert owner_response.status_code == example.operation.success_status, owner_response.text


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
