"""Settles the card payments that their charge request left pending, and rechecks provisional results."""

import asyncio
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select

from portico.adapters.payment_gateway import (
    CHARGE_TIMEOUT_SECONDS,
    PaymentGateway,
)
from portico.models.payment import IS_PENDING, FailureKind, Payment
from portico.services.billing.payments import charge_updates
from portico.services.common.runtime import Runtime

ACTION_TIMEOUT = timedelta(minutes=15)
MAX_CONCURRENT_LOOKUPS_PER_RUN = 10


async def reconcile_payments(runtime: Runtime) -> None:
    timeout = timedelta(seconds=CHARGE_TIMEOUT_SECONDS)
    await start_lookups(runtime, IS_PENDING & (Payment.created_at <= runtime.adapters.clock() - timeout))


async def recheck_provisional_results(runtime: Runtime) -> None:
    await start_lookups(runtime, Payment.recheck_until > runtime.adapters.clock())


async def start_lookups(runtime: Runtime, condition: ColumnElement[bool]) -> None:
    """Give each payment a task, so that a lookup that hangs delays neither the others nor the next run."""
    gateway = runtime.adapters.payment_gateway
    if gateway is None:
        return
    statement = select(Payment).where(condition).order_by(Payment.created_at)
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
    async with semaphore:
        await charge_updates.refresh_charge(runtime, gateway, payment)
        if payment.action_url and runtime.adapters.clock() - payment.created_at >= ACTION_TIMEOUT:
            await expire_action(runtime, gateway, payment_id=payment.id)


async def expire_action(runtime: Runtime, gateway: PaymentGateway, *, payment_id: UUID) -> None:
    async with runtime.begin_transaction() as db:
        payment = await db.get_one(Payment, payment_id)
    if payment.action_url:
        await charge_updates.cancel_charge(runtime, gateway, payment, FailureKind.EXPIRED)
