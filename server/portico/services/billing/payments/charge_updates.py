"""Asks the gateway about an existing charge and records its answer. Without one, nothing changes."""

import asyncio
import logging
from datetime import timedelta

from portico.adapters.payment_gateway import (
    CHARGE_TIMEOUT_SECONDS,
    PaymentGateway,
    describe_error,
    validate_charge,
)
from portico.models.payment import FailureKind, Payment
from portico.services.billing.payments import settlement
from portico.services.common.runtime import Runtime

MISSING_CHARGE_TIMEOUT = timedelta(minutes=5)

logger = logging.getLogger(__name__)


async def refresh_charge(runtime: Runtime, gateway: PaymentGateway, payment: Payment) -> None:
    try:
        async with asyncio.timeout(CHARGE_TIMEOUT_SECONDS):
            result = await gateway.get_charge(
                payment.id, provider_payment_id=payment.provider_payment_id, created_at=payment.created_at
            )
        charge = None if result is None else validate_charge(result)
    except Exception as error:
        logger.warning("get_charge raised %s for payment_id=%s", describe_error(error), payment.id)
        return
    if charge:
        await settlement.record_charge(
            runtime, invoice_id=payment.invoice_id, payment_id=payment.id, charge=charge
        )
    elif runtime.adapters.clock() - payment.created_at >= MISSING_CHARGE_TIMEOUT:
        await settlement.record_missing_charge(runtime, invoice_id=payment.invoice_id, payment_id=payment.id)


async def cancel_charge(
    runtime: Runtime, gateway: PaymentGateway, payment: Payment, failure_kind: FailureKind
) -> None:
    """`failure_kind` applies only if the gateway reports the charge as failed."""
    try:
        async with asyncio.timeout(CHARGE_TIMEOUT_SECONDS):
            result = await gateway.cancel_charge(
                payment.id, provider_payment_id=payment.provider_payment_id, created_at=payment.created_at
            )
        charge = validate_charge(result)
    except Exception as error:
        logger.warning("cancel_charge raised %s for payment_id=%s", describe_error(error), payment.id)
        return
    await settlement.record_charge(
        runtime,
        invoice_id=payment.invoice_id,
        payment_id=payment.id,
        charge=charge,
        failure_kind=failure_kind,
    )
