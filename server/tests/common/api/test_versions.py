"""Record versions, on every route that takes one."""

import pytest

from tests.common.api.operations import OPERATIONS
from tests.support.responses import get_error

EDIT_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if "version" in operation.body_field_names
    and operation.success_status != 201
    and not operation.path.endswith("/preview")
]
# Each replaces one value that only its sender writes.
UNVERSIONED_LABELS = {"PUT /me/push-token", "PUT /phone-messages/{phoneMessageId}/reply"}


def test_every_edit_takes_a_version():
    labels = {
        operation.label
        for operation in OPERATIONS
        if operation.method in ("PUT", "PATCH")
        and operation.body_field_names
        and operation not in EDIT_OPERATIONS
    }

    assert labels == UNVERSIONED_LABELS


@pytest.mark.parametrize("operation", EDIT_OPERATIONS, ids=str)
async def test_version_allows_one_edit(example, authorized_client):
    example.body["version"] = (await example.send(authorized_client)).json()["version"]

    first_response = await example.send(authorized_client)
    second_response = await example.send(authorized_client)

    assert first_response.json()["version"] == example.body["version"] + 1
    assert get_error(second_response) == (409, "version_conflict")
