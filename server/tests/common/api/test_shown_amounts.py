"""The amount that the sender was shown, on every route that takes one."""

import pytest

from portico.models.member import Member
from tests.common.api.operations import OPERATIONS
from tests.support.responses import get_error

pytestmark = pytest.mark.parametrize(
    ("operation", "field_name"),
    [
        (operation, field_name)
        for operation in OPERATIONS
        for field_name in ("expectedAmount", "expectedTotal")
        if field_name in operation.body_field_names and not operation.path.endswith("/preview")
    ],
    ids=str,
)


@pytest.fixture
async def charged_example(example, factory):
    """Use up every allowance, and lengthen a booking, so that a move also adds hours."""
    for member in await factory.list_records(Member):
        for service_code in ("room_hours", "guest_passes"):
            await factory.create_usage_entry(member, service_code, 20)
    if "end" in example.body:
        example.body["end"] = example.body["end"].replace("T15", "T19")
    return example


async def test_lower_amount_than_actual_is_refused(charged_example, field_name, authorized_client):
    charged_example.body[field_name] = "0.00"

    response = await charged_example.send(authorized_client)

    assert get_error(response) == (409, "amount_changed")


async def test_amount_of_refusal_is_accepted(charged_example, field_name, authorized_client):
    charged_example.body[field_name] = "0.00"
    charged_example.body[field_name] = (await charged_example.send(authorized_client)).json()["amount"]

    response = await charged_example.send(authorized_client)

    assert response.is_success
