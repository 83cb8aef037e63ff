"""Settles card payments whose charge gave no answer."""

import asyncio
import logging
from datetime import timedelta

from sqlalchemy import select

from portico.adapters.payment_gateway import Charge, PaymentGateway
from portico.models.payment import IS_PENDING, Payment
from portico.services import settlement
from portico.services.card_payments import CHARGE_TIMEOUT_SECONDS
from portico.services.runtime import Runtime

MISSING_CHARGE_TIMEOUT = timedelta(minutes=5)
MISSING_CHARGE = Charge(status="failed", failure_reason="The payment didn't reach the card provider")

logger = logging.getLogger(__name__)


async def reconcile_payments(runtime: Runtime) -> None:
    gateway = runtime.adapters.payment_gateway
    if gateway is None:
        return
    cutoff = runtime.adapters.clock() - timedelta(seconds=CHARGE_TIMEOUT_SECONDS)
    async with runtime.begin_transaction() as db:
        payments = (await db.scalars(select(Payment).where(IS_PENDING, Payment.created_at <= cutoff))).all()
    for payment in payments:
        await reconcile_payment(runtime, gateway, payment)


async def reconcile_payment(runtime: Runtime, gateway: PaymentGateway, payment: Payment) -> None:
    try:
        charge = await asyncio.wait_for(gateway.get_charge(payment.id), CHARGE_TIMEOUT_SECONDS)
    except Exception as error:
        logger.warning("get_charge raised %s for payment_id=%s", type(error).__name__, payment.id)
        return
    if charge is None and runtime.adapters.clock() - payment.created_at < MISSING_CHARGE_TIMEOUT:
        return
    await settlement.settle_payment(runtime, payment_id=payment.id, charge=charge or MISSING_CHARGE)
