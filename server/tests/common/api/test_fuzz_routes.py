"""Schemathesis over every operation, each with its own records and session."""

import asyncio

import pytest
import schemathesis
from hypothesis import given
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.common.api.fuzzing import EARLY_ERROR_CODES, build_fuzz_settings
from tests.common.api.operations import OPENAPI_DOCUMENT, OPERATIONS
from tests.support.responses import list_logged_errors

SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
SCHEMA.config.generation.update(with_security_parameters=False)
CHECKS = [content_type_conformance, not_a_server_error, status_code_conformance, response_schema_conformance]


@st.composite
def mix_values(draw, valid_values, generated_values):
    """Override a subset of `valid_values`."""
    return valid_values | {name: value for name, value in generated_values.items() if draw(st.booleans())}


@st.composite
def generate_case_with_records(draw, cases, example):
    """A generated case that has real ids and some valid values, so that it reaches the services."""
    case = draw(cases)
    case.path_parameters = example.path_parameters
    case.query = draw(mix_values(example.query, case.query))
    if example.body and isinstance(case.body, dict):
        case.body = draw(mix_values(example.body, case.body))
    return case


def build_case_strategy(schema_operation, example):
    cases = schema_operation.as_strategy()
    if example.body or example.query:
        cases |= schema_operation.as_strategy(schemathesis.GenerationMode.NEGATIVE)
    return generate_case_with_records(cases, example) | cases


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
async def test_responses_conform_to_schema(
    operation, example, authorized_client, server_url, runtime, caplog
):
    schema_operation = SCHEMA[operation.path][operation.method]
    headers = {"Authorization": authorized_client.headers["Authorization"]}
    outcomes = set()

    @build_fuzz_settings(seeded_example_count=12 if example.body or example.query else 3)
    @given(build_case_strategy(schema_operation, example))
    def check_case(case):
        response = case.call_and_validate(server_url, headers=headers, checks=CHECKS)
        if response.status_code >= 400:
            outcomes.add(response.json()["code"])
        else:
            outcomes.add("success")

    # Schemathesis blocks, and the server runs on this event loop.
    await asyncio.to_thread(check_case)
    await runtime.tasks.wait_until_idle()

    assert list_logged_errors(caplog) == []
    assert outcomes - EARLY_ERROR_CODES, "no request reached the service; check EXAMPLE_VALUES"
