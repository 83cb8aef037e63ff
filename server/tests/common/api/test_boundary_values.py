"""Replaces one value of a valid request at a time with values that random generation rarely produces."""

import json
import re
from urllib.parse import urlencode
from uuid import uuid4

import pytest

from tests.common.api.fuzzing import EARLY_ERROR_CODES
from tests.common.api.operations import OPERATIONS
from tests.support.responses import list_logged_errors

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
    r"spam": ["other", *TEXT_VALUES],
    r"True|False": [True, False, 2],
    r".*@.*": ["\ud800@example.com", "a\x00@example.com", "é@exämple.com"],
    r".*": TEXT_VALUES,
}
# A valid value for each optional input that the example requests omit.
OPTIONAL_VALUES = {
    "refuseDuplicate": True,
    "closedWeekdays": ["sunday"],
    "hoursMultiplier": "1.5",
    "privacyUrl": "https://example.com/privacy",
    "skill": "Packaging",
    **dict.fromkeys(["active", "includePlanFee", "listed", "notificationsEnabled"], True),
    **dict.fromkeys(["callerNumber", "contactPhone", "cursor", "forwardAddress", "legalAddress"], "Faro"),
    **dict.fromkeys(["reference", "taxId", "trackingNumber", "transferInstructions"], "Faro"),
    **dict.fromkeys(["expectedAmount", "expectedTotal"], "150.80"),
    **dict.fromkeys(["archived", "groupByCompany", "isBillingContact"], True),
    **dict.fromkeys(["billingAddress", "greeting", "note", "officeNumber", "phone", "purchaseOrder"], "Faro"),
    **dict.fromkeys(["billingEmail", "contactEmail"], "desk@example.com"),
    **dict.fromkeys(["dueDate", "planStartDate"], "2027-02-01"),
    "actorId": str(uuid4()),
    "age": "not_due",
    "endsAt": "2027-02-01T12:00:00-05:00",
    "count": 2,
    "excludedCompanyIds": [str(uuid4())],
    "figure": "plan",
    "group": "all",
    "kind": "money",
    "lastMonth": "2027-01",
    "newCompany": "Faro",
    "paidOn": "2027-01-20",
    "period": "past",
    "permissions": ["billing"],
    "role": "staff",
    "scope": "single",
    "size": "thumbnail",
    "startMonth": "next",
    "status": "resolved",
    "suggestionKey": "suggestion",
    "version": 1,
}
INPUT_OPERATIONS = [
    operation for operation in OPERATIONS if operation.body_field_names or operation.query_parameter_names
]


def build_variants(value):
    """Return copies of `value` that each have one scalar replaced."""
    if isinstance(value, dict):
        return [value | {name: variant} for name in value for variant in build_variants(value[name])]
    if isinstance(value, list):
        return [[variant] for variant in build_variants(value[0])]
    return next(values for pattern, values in VALUES_BY_PATTERN.items() if re.fullmatch(pattern, str(value)))


def list_overrides(values, names):
    """Return one-entry dicts that together give each input in `names` each of its boundary values."""
    overrides = []
    for name in names:
        if name in values:
            variants = build_variants(values[name])
        else:
            variants = [OPTIONAL_VALUES[name], *build_variants(OPTIONAL_VALUES[name])]
        overrides += [{name: variant} for variant in variants]
    return overrides


def send_variant(client, example, *, query_override, body_override):
    # httpx's own encoders refuse a lone surrogate and an infinite number.
    url = f"{example.url}?{urlencode(example.query | query_override, errors='surrogatepass')}"
    if example.files:
        return client.request(example.operation.method, url, files=example.files)
    return client.request(
        example.operation.method,
        url,
        content=json.dumps((example.body or {}) | body_override),
        headers={"Content-Type": "application/json"},
    )


@pytest.mark.parametrize("operation", INPUT_OPERATIONS, ids=str)
async def test_boundary_value_causes_no_server_error(operation, example, examples, authorized_client, caplog):
    variants = [(override, {}) for override in list_overrides(example.query, operation.query_parameter_names)]
    variants += [({}, override) for override in list_overrides(example.body, operation.body_field_names)]
    outcomes = set()

    for query_override, body_override in variants:
        response = await send_variant(
            authorized_client, example, query_override=query_override, body_override=body_override
        )
        assert not response.is_server_error, query_override | body_override
        outcomes.add("success" if response.is_success else response.json()["code"])
        if response.is_success and operation.method != "GET":
            # The write may have changed its records so that the service refuses any later variant.
            example = await examples.create_request(operation)

    assert list_logged_errors(caplog) == []
    assert outcomes - EARLY_ERROR_CODES, "no variant reached the service"
