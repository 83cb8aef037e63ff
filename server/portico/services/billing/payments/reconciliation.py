"""Settles card payments whose charge request got no response."""

import asyncio
import logging
from datetime import timedelta

from sqlalchemy import select

from portico.adapters.payment_gateway import CHARGE_TIMEOUT_SECONDS, PaymentGateway
from portico.models.payment import IS_PENDING, Payment
from portico.services.billing.payments import settlement
from portico.services.common.runtime import Runtime

MISSING_CHARGE_TIMEOUT = timedelta(minutes=5)

logger = logging.getLogger(__name__)


async def reconcile_payments(runtime: Runtime) -> None:
    """Look up the pending payments that timed out, then recheck those that failed for a missing charge."""
    gateway = runtime.adapters.payment_gateway
    if gateway is None:
        return
    now = runtime.adapters.clock()
    has_timed_out = IS_PENDING & (Payment.created_at <= now - timedelta(seconds=CHARGE_TIMEOUT_SECONDS))
    statement = (
        select(Payment)
        .where(has_timed_out | (Payment.recheck_until > now))
        .order_by(IS_PENDING.desc(), Payment.created_at)
    )
    async with runtime.begin_transaction() as db:
        payments = (await db.scalars(statement)).all()
    for payment in payments:
        await reconcile_payment(runtime, gateway, payment)


async def reconcile_payment(runtime: Runtime, gateway: PaymentGateway, payment: Payment) -> None:
    try:
        charge = await asyncio.wait_for(gateway.get_charge(payment.id), CHARGE_TIMEOUT_SECONDS)
    except Exception as error:
        logger.warning("get_charge raised %s for payment_id=%s", type(error).__name__, payment.id)
        return
    if charge:
        await settlement.settle_payment(
            runtime, invoice_id=payment.invoice_id, payment_id=payment.id, charge=charge
        )
    elif runtime.adapters.clock() - payment.created_at >= MISSING_CHARGE_TIMEOUT:
        await settlement.fail_payment_provisionally(
            runtime, invoice_id=payment.invoice_id, payment_id=payment.id
        )
