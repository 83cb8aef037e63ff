"""The behavior that Portico relies on from a PaymentGateway. See docs/payment-adapter.md."""

import asyncio
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from uuid import uuid4

import pytest

from portico.adapters.payment_gateway import (
    CHARGE_TIMEOUT_SECONDS,
    CardFormRequest,
    ChargeRequest,
    validate_charge,
)

AMOUNT = Decimal("150.80")
POLL_INTERVAL_SECONDS = 1
RETURN_URL = "https://portico.example.com/open/invoices/1"
# Longer than any test, so that a payment's `created_at` precedes its charge.
PAYMENT_AGE = timedelta(minutes=2)


def build_lookup_fields(provider_payment_id=None):
    return {"provider_payment_id": provider_payment_id, "created_at": datetime.now(UTC) - PAYMENT_AGE}


async def create_charge(gateway, request):
    return validate_charge(await gateway.create_charge(request), strict=True)


async def fetch_charge(gateway, request, provider_payment_id=None):
    result = await gateway.get_charge(request.payment_id, **build_lookup_fields(provider_payment_id))
    return validate_charge(result, strict=True)


async def cancel_charge(gateway, request, provider_payment_id):
    result = await gateway.cancel_charge(request.payment_id, **build_lookup_fields(provider_payment_id))
    return validate_charge(result, strict=True)


async def wait_until_settled(gateway, request):
    async with asyncio.timeout(CHARGE_TIMEOUT_SECONDS):
        charge = await create_charge(gateway, request)
        while charge.status == "pending":
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
            charge = await fetch_charge(gateway, request, charge.provider_payment_id)
    return charge


class PaymentGatewayContract:
    """A subclass provides the fixtures `gateway`, `approved_token` and `declined_token`."""

    currency = "USD"

    @pytest.fixture
    def challenge_token(self):
        pytest.skip("override the challenge_token fixture if the adapter returns an action_url")

    def build_request(self, card_token):
        return ChargeRequest(
            invoice_id=uuid4(),
            payment_id=uuid4(),
            amount=AMOUNT,
            currency=self.currency,
            card_token=card_token,
            return_url=RETURN_URL,
        )

    async def test_card_form_uses_message_protocol(self, gateway):
        html = await gateway.render_card_form(CardFormRequest(AMOUNT, self.currency, "Ana Díaz"))

        assert "submitCard" in html
        assert "ReactNativeWebView.postMessage" in html

    async def test_card_form_escapes_cardholder_name(self, gateway):
        name = '"></script><b>Ana'

        assert name not in await gateway.render_card_form(CardFormRequest(AMOUNT, self.currency, name))

    async def test_approved_charge_has_provider_id(self, gateway, approved_token):
        charge = await wait_until_settled(gateway, self.build_request(approved_token))

        assert (charge.status, charge.failure_reason) == ("succeeded", None)
        assert charge.provider_payment_id

    async def test_decline_is_returned_with_reason(self, gateway, declined_token):
        charge = await wait_until_settled(gateway, self.build_request(declined_token))

        assert charge.status == "failed"
        assert charge.failure_reason
        assert declined_token not in charge.failure_reason

    async def test_repeated_payment_id_charges_once(self, gateway, approved_token):
        request = self.build_request(approved_token)
        first_charge = await wait_until_settled(gateway, request)

        assert await wait_until_settled(gateway, request) == first_charge

    async def test_new_payment_id_retries_declined_invoice(self, gateway, approved_token, declined_token):
        request = self.build_request(declined_token)
        await wait_until_settled(gateway, request)

        charge = await wait_until_settled(
            gateway, replace(request, payment_id=uuid4(), card_token=approved_token)
        )

        assert charge.status == "succeeded"

    async def test_approved_charge_is_found_by_payment_id(self, gateway, approved_token):
        request = self.build_request(approved_token)
        charge = await wait_until_settled(gateway, request)

        assert await fetch_charge(gateway, request) == charge

    async def test_declined_charge_is_found_by_payment_id(self, gateway, declined_token):
        request = self.build_request(declined_token)
        charge = await wait_until_settled(gateway, request)

        assert await fetch_charge(gateway, request) == charge

    async def test_unknown_payment_id_has_no_charge(self, gateway):
        assert await gateway.get_charge(uuid4(), **build_lookup_fields()) is None

    async def test_charge_is_found_by_provider_id(self, gateway, approved_token):
        request = self.build_request(approved_token)
        charge = await wait_until_settled(gateway, request)

        assert await fetch_charge(gateway, request, charge.provider_payment_id) == charge

    async def test_cancel_leaves_succeeded_charge(self, gateway, approved_token):
        request = self.build_request(approved_token)
        charge = await wait_until_settled(gateway, request)

        assert await cancel_charge(gateway, request, charge.provider_payment_id) == charge
        assert await fetch_charge(gateway, request, charge.provider_payment_id) == charge

    async def test_challenge_is_pending_with_action_url(self, gateway, challenge_token):
        charge = await create_charge(gateway, self.build_request(challenge_token))

        assert charge.status == "pending"
        assert charge.provider_payment_id
        assert charge.action_url

    async def test_lookup_of_open_challenge_has_action_url(self, gateway, challenge_token):
        request = self.build_request(challenge_token)
        charge = await create_charge(gateway, request)

        assert (await fetch_charge(gateway, request, charge.provider_payment_id)).action_url

    async def test_open_challenge_is_found_by_payment_id(self, gateway, challenge_token):
        request = self.build_request(challenge_token)
        await create_charge(gateway, request)

        assert (await fetch_charge(gateway, request)).action_url

    async def test_cancelled_challenge_is_failed(self, gateway, challenge_token):
        request = self.build_request(challenge_token)
        charge = await create_charge(gateway, request)

        assert (await cancel_charge(gateway, request, charge.provider_payment_id)).status == "failed"
        assert (await fetch_charge(gateway, request, charge.provider_payment_id)).status == "failed"

    async def test_cancel_is_idempotent(self, gateway, challenge_token):
        request = self.build_request(challenge_token)
        charge = await create_charge(gateway, request)
        await cancel_charge(gateway, request, charge.provider_payment_id)

        assert (await cancel_charge(gateway, request, charge.provider_payment_id)).status == "failed"
