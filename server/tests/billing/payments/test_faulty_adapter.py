import asyncio
from unittest.mock import AsyncMock

import pytest

from portico.adapters.payment_gateway import CHARGE_TIMEOUT_SECONDS, Charge, InvalidChargeError
from portico.services.billing.payments.reconciliation import reconcile_payments
from tests.billing.gateway_contract import PaymentGatewayContract
from tests.support.billing import fetch_invoice, pay_invoice
from tests.support.waiting import wait_until


@pytest.fixture
async def later_invoice(pending_payment, factory, member, member_client, clock):
    """An invoice whose pending payment is reconciled after `pending_payment`. Both are due for a lookup."""
    clock.advance_time(seconds=1)
    invoice = await factory.create_invoice(member)
    await pay_invoice(member_client, invoice)
    clock.advance_time(seconds=40)
    return invoice


def stub_lookup(gateway, payment, get_result):
    get_charge = gateway.get_charge
    gateway.get_charge = lambda payment_id, **lookup_fields: (
        get_result() if str(payment_id) == payment["id"] else get_charge(payment_id, **lookup_fields)
    )


async def test_contract_rejects_integer_provider_id():
    mock_gateway = AsyncMock()
    mock_gateway.create_charge.return_value = Charge("succeeded", 4711)

    with pytest.raises(InvalidChargeError, match="provider_payment_id of type int"):
        await PaymentGatewayContract().test_approved_charge_has_provider_id(mock_gateway, "token")


async def test_integer_provider_id_is_stored_as_text(member_client, invoice, gateway):
    gateway.create_charge = AsyncMock(return_value=Charge("succeeded", 4711))

    await pay_invoice(member_client, invoice)

    [payment] = (await fetch_invoice(member_client, invoice))["payments"]
    assert (payment["status"], payment["providerPaymentId"]) == ("succeeded", "4711")


@pytest.mark.parametrize(
    ("result", "expected_text"),
    [
        (None, "Charge of type NoneType"),
        (Charge("paid"), "Charge.status"),
        (Charge("succeeded", "ch_\x00"), "Charge.provider_payment_id"),
        (Charge("failed", "ch_1", {"code": 51}), "Charge.failure_reason of type dict"),
        (Charge("pending", "ch_1", action_url="javascript:alert(1)"), "Charge.action_url"),
        (Charge("pending", "ch_1", action_url="http://bank.test/3ds"), "Charge.action_url"),
        (Charge("pending", "ch_1", action_url="/3ds"), "Charge.action_url"),
    ],
)
async def test_invalid_charge_is_logged_by_field(
    member_client, invoice, gateway, caplog, result, expected_text
):
    gateway.create_charge = AsyncMock(return_value=result)

    await pay_invoice(member_client, invoice)

    assert expected_text in caplog.text


async def test_invalid_lookup_result_does_not_block_later_payment(
    pending_payment, later_invoice, gateway, runtime, member_client
):
    stub_lookup(gateway, pending_payment, AsyncMock(return_value=Charge("paid")))

    await reconcile_payments(runtime)
    await runtime.tasks.wait_until_idle()

    assert (await fetch_invoice(member_client, later_invoice))["status"] == "paid"


@pytest.fixture
def mock_hanging_lookup(gateway, pending_payment):
    can_respond = asyncio.Event()
    mock_lookup = AsyncMock(side_effect=can_respond.wait)
    stub_lookup(gateway, pending_payment, mock_lookup)
    yield mock_lookup
    can_respond.set()


async def test_hanging_lookup_does_not_block_later_payment(
    mock_hanging_lookup, later_invoice, runtime, email_sender
):
    async with asyncio.timeout(CHARGE_TIMEOUT_SECONDS / 2):
        await reconcile_payments(runtime)

        assert await wait_until(lambda: email_sender.emails[-1].subject.startswith("Receipt"))


async def test_hanging_lookup_is_not_repeated(mock_hanging_lookup, runtime, clock):
    clock.advance_time(seconds=40)

    async with asyncio.timeout(CHARGE_TIMEOUT_SECONDS / 2):
        for _ in range(3):
            await reconcile_payments(runtime)

    assert mock_hanging_lookup.call_count == 1
