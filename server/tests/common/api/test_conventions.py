import asyncio

import pytest

from portico.core.pagination import encode_cursor
from portico.models.invoice import Invoice
from tests.common.api.operations import OPENAPI_DOCUMENT
from tests.support.requests import build_invoice_request
from tests.support.responses import get_error

KEY_HEADER = {"Idempotency-Key": "key-1"}


async def test_openapi_file_is_current(app):
    is_current = app.openapi() == OPENAPI_DOCUMENT

    assert is_current, "openapi.json is outdated; run `npm run api:generate`"


async def test_json_response_is_not_cacheable(member_client):
    assert (await member_client.get("/me")).headers["Cache-Control"] == "no-store"


async def test_instant_has_center_offset(member_client):
    assert (await member_client.get("/me")).json()["createdAt"] == "2027-01-20T12:00:00-05:00"


async def test_unknown_route_has_error_body(anonymous_client):
    assert (await anonymous_client.get("/unknown")).json()["code"] == "not_found"


async def test_oversized_body_error_names_limit(anonymous_client):
    response = await anonymous_client.post("/auth/code", json={"email": "x" * 1024 * 1024})

    assert response.status_code == 413
    assert "1048576 bytes" in response.json()["message"]


@pytest.mark.parametrize("cursor", ["é", "bm90LWpzb24=", encode_cursor([True]), encode_cursor([True, 2**40])])
async def test_malformed_cursor_is_refused(member_client, cursor):
    response = await member_client.get("/invoices", params={"cursor": cursor})

    assert response.json()["code"] == "invalid_cursor"


async def test_concurrent_requests_with_one_key_create_one_invoice(staff_client, member, factory):
    body = build_invoice_request(member)

    await asyncio.gather(
        *(staff_client.post("/desk/invoices", json=body, headers=KEY_HEADER) for _ in range(5))
    )

    assert len(await factory.list_records(Invoice)) == 1


async def test_repeated_request_gets_first_response(staff_client, member):
    first = await staff_client.post("/desk/invoices", json=build_invoice_request(member), headers=KEY_HEADER)

    second = await staff_client.post("/desk/invoices", json=build_invoice_request(member), headers=KEY_HEADER)

    assert (second.status_code, second.json()) == (201, first.json())


async def test_key_with_another_body_conflicts(staff_client, member):
    await staff_client.post("/desk/invoices", json=build_invoice_request(member), headers=KEY_HEADER)
    other_body = build_invoice_request(member, lines=[("1", "5.00")])

    response = await staff_client.post("/desk/invoices", json=other_body, headers=KEY_HEADER)

    assert get_error(response) == (409, "idempotency_key_reused")


async def test_refused_request_does_not_consume_key(staff_client, member):
    await staff_client.post(
        "/desk/invoices", json=build_invoice_request(member, lines=[]), headers=KEY_HEADER
    )

    response = await staff_client.post(
        "/desk/invoices", json=build_invoice_request(member), headers=KEY_HEADER
    )

    assert response.status_code == 201
