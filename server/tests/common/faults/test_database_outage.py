import asyncio
from uuid import uuid4

from pydantic import SecretStr

from dev.app import DEV_SECRET_KEY
from portico.core import database
from portico.models.invoice import Invoice
from portico.services.auth.sessions import encode_token
from tests.common.api.operations import OPERATIONS
from tests.support.apps import open_app
from tests.support.databases import build_unique_database_url
from tests.support.deployment import post_with_retries
from tests.support.requests import build_invoice_request
from tests.support.responses import get_error

INVOICE_COUNT = 60
CONCURRENT_REQUEST_COUNT = 12
INVOICES_PER_TERMINATION = 10
# These routes have no session check, so they reach the database only with a valid body.
PUBLIC_BODIES = {
    "/auth/code": {"email": "ana@example.com"},
    "/auth/verify": {"email": "ana@example.com", "code": "123456"},
    "/auth/google": {"idToken": "ana@example.com"},
    "/auth/sign-out-reason": {"token": encode_token(uuid4(), SecretStr(DEV_SECRET_KEY))},
}


async def test_connections_terminated_under_load_lose_and_repeat_no_invoice(
    deployment, server, factory, staff
):
    client = await deployment.create_client(server, staff)
    members = [await factory.create_member() for _ in range(INVOICE_COUNT)]
    semaphore = asyncio.Semaphore(CONCURRENT_REQUEST_COUNT)

    async def issue_invoice(index, member):
        async with semaphore:
            if index % INVOICES_PER_TERMINATION == 0:
                await deployment.terminate_database_connections()
            return await post_with_retries(client, "/desk/invoices", build_invoice_request(member))

    attempts = await asyncio.gather(*(issue_invoice(index, member) for index, member in enumerate(members)))

    invoices = await factory.list_records(Invoice)
    assert {response.status_code for responses in attempts for response in responses} == {201, 503}
    assert {str(invoice.id) for invoice in invoices} == {responses[-1].json()["id"] for responses in attempts}
    assert sorted(invoice.sequence for invoice in invoices) == list(range(1, INVOICE_COUNT + 1))


async def test_every_route_answers_503_without_database(runtime):
    missing_database_url = build_unique_database_url()
    outcomes = {}

    async with open_app(missing_database_url, runtime.adapters) as (_, client):
        for operation in OPERATIONS:
            response = await client.request(
                operation.method, operation.build_random_url(), json=PUBLIC_BODIES.get(operation.path)
            )
            outcomes[operation.label] = get_error(response)

    assert outcomes == dict.fromkeys(outcomes, (503, "database_unavailable"))


async def test_pool_timeout_answers_503(runtime, database_url, monkeypatch):
    monkeypatch.setattr(database, "POOL_SIZE", 1)
    monkeypatch.setattr(database, "POOL_TIMEOUT_SECONDS", 0.01)

    async with open_app(database_url, runtime.adapters) as (app, client), app.state.runtime.engine.connect():
        response = await client.get("/me")

    assert get_error(response) == (503, "database_unavailable")
