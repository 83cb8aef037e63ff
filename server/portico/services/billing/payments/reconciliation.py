"""Settles card payments whose charge request got no response."""

import asyncio
import logging
from datetime import timedelta

from sqlalchemy import select

from portico.adapters.payment_gateway import (
    CHARGE_TIMEOUT_SECONDS,
    PaymentGateway,
    describe_error,
    validate_charge,
)
from portico.models.payment import IS_PENDING, Payment
from portico.services.billing.payments import settlement
from portico.services.common.runtime import Runtime

MISSING_CHARGE_TIMEOUT = timedelta(minutes=5)
MAX_CONCURRENT_LOOKUPS_PER_RUN = 10

logger = logging.getLogger(__name__)


async def reconcile_payments(runtime: Runtime) -> None:
    """Look up the pending payments that timed out, then recheck those that failed for a missing charge.

    Each payment has its own task, so a lookup that fails or hangs delays neither the others nor the next run.
    """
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
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_LOOKUPS_PER_RUN)
    running_task_names = runtime.tasks.get_task_names()
    for payment in payments:
        task_name = f"reconcile payment_id={payment.id}"
        if task_name not in running_task_names:
            runtime.tasks.start_task(reconcile_payment(runtime, gateway, payment, semaphore), name=task_name)


async def reconcile_payment(
    runtime: Runtime, gateway: PaymentGateway, payment: Payment, semaphore: asyncio.Semaphore
) -> None:
    try:
        async with semaphore:
            result = await asyncio.wait_for(gateway.get_charge(payment.id), CHARGE_TIMEOUT_SECONDS)
        charge = None if result is None else validate_charge(result)
    except Exception as error:
        logger.warning("get_charge raised %s for payment_id=%s", describe_error(error), payment.id)
        return
    if charge:
        await settlement.settle_payment(
            runtime, invoice_id=payment.invoice_id, payment_id=payment.id, charge=charge
        )
    elif runtime.adapters.clock() - payment.created_at >= MISSING_CHARGE_TIMEOUT:
        await settlement.fail_payment_provisionally(
            runtime, invoice_id=payment.invoice_id, payment_id=payment.id
        )
