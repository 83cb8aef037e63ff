"""Replaces one value of a valid request at a time with values that random generation rarely produces."""

import json
import re
from urllib.parse import urlencode

import pytest

from tests.common.api.operations import OPERATIONS

TEXT_VALUES = ["a\x00b", "\ud800", "<b>&%_\\'\"\r\n\u202e", "\ufdfa" * 200]
# The first pattern that matches the valid value selects its replacements.
VALUES_BY_PATTERN = {
    r"[\da-f-]{36}": ["00000000-0000-0000-0000-000000000000"],
    r"[\d-]{10}T.*": ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59", "2099-12-31T00:00:00-23:59"],
    r"[\d-]{10}": ["0001-01-01", "2000-01-01", "2099-12-31", "9999-12-31"],
    r"[\d-]{7}": ["0001-01", "2000-01", "2099-12", "\ud800"],
    r"\d\d:\d\d": ["00:00", "23:59:59.999999", "16:30+23:59"],
    r"\d+\.\d+": ["NaN", "1e999999999", "1e-999999999", "0e999999", "1." + "0" * 20_000, "9999999.99"],
    r"\d+": [-1, 2**31, 2**63, float("inf")],
    r".*@.*": ["\ud800@example.com", "a\x00@example.com", "é@exämple.com"],
    r".*": TEXT_VALUES,
}
INPUT_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if operation.get_body_schema_name("application/json") or operation.query_parameters
]


def build_variants(value):
    """Return copies of `value` that each have one scalar replaced."""
    if isinstance(value, dict):
        return [value | {name: variant} for name in value for variant in build_variants(value[name])]
    if isinstance(value, list):
        return [[variant] for variant in build_variants(value[0])]
    return next(values for pattern, values in VALUES_BY_PATTERN.items() if re.fullmatch(pattern, str(value)))


def build_request(client, example, *, query, body):
    # httpx's own encoders refuse a lone surrogate and an infinite number.
    return client.build_request(
        example.operation.method,
        f"{example.url}?{urlencode(query, errors='surrogatepass')}",
        content=json.dumps(body),
        headers={"Content-Type": "application/json"},
    )


@pytest.mark.parametrize("operation", INPUT_OPERATIONS, ids=str)
async def test_boundary_value_causes_no_server_error(example, authorized_client, list_logged_errors):
    for variant in build_variants({"query": example.query, "body": example.body or {}}):
        response = await authorized_client.send(build_request(authorized_client, example, **variant))

        assert not response.is_server_error, variant
    assert list_logged_errors() == []
