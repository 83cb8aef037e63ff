"""No log record and no error response holds a token, a code or card data."""

import logging
import re

import pytest

from tests.support.requests import build_payment_request

SECRET = "4242424242424242"


@pytest.fixture(autouse=True)
def capture_statements(caplog):
    caplog.set_level(logging.INFO, "sqlalchemy.engine")
    caplog.set_level(logging.INFO)


async def test_sign_in_logs_no_code_or_token(anonymous_client, sockets, member, email_sender, caplog):
    await anonymous_client.post("/auth/code", json={"email": member.email})
    code = re.search(r"\d{6}", email_sender.emails[0].body)[0]
    session = await anonymous_client.post("/auth/verify", json={"email": member.email, "code": code})
    await sockets.connect_with_token(session.json()["token"])

    # The log has durations, whose decimals can equal the code.
    assert not re.search(rf"(?<![\d.]){code}", caplog.text)
    assert session.json()["token"] not in caplog.text


async def test_failed_code_email_is_logged_without_body(anonymous_client, member, email_sender, caplog):
    email_sender.is_reachable = False

    await anonymous_client.post("/auth/code", json={"email": member.email})

    assert "EmailDeliveryError" in caplog.text
    assert "Your sign-in code" not in caplog.text


async def test_gateway_error_is_logged_without_card_token(member_client, member, factory, gateway, caplog):
    async def raise_error_with_token(request):
        raise ValueError(f"unknown token {request.card_token}")

    gateway.create_charge = raise_error_with_token
    invoice = await factory.create_invoice(member)

    await member_client.post(f"/invoices/{invoice.id}/payments", json=build_payment_request(invoice, SECRET))

    assert "ValueError" in caplog.text
    assert SECRET not in caplog.text


@pytest.mark.parametrize(
    "content",
    [
        f'{{"idToken": "{SECRET}\\u0000"}}',
        f'{{"idToken": ["{SECRET}"]}}',
        f'{{"token": "{SECRET}"}}',
        f'{{"idToken": "{SECRET}',
    ],
    ids=["invalid_value", "invalid_type", "unknown_field", "malformed_json"],
)
async def test_validation_error_omits_submitted_value(anonymous_client, caplog, content):
    headers = {"Content-Type": "application/json"}

    response = await anonymous_client.post("/auth/google", content=content, headers=headers)

    assert response.status_code == 422
    assert SECRET not in response.text + caplog.text
