from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from portico import notification_delivery, retention
from portico.core.clock import get_system_time
from portico.core.database import terminate_stalled_transactions
from portico.core.job_lock import JobLock
from portico.services.accounts import ended_plans
from portico.services.billing.credit import unapplied_credit
from portico.services.billing.invoices import overdue, reminders
from portico.services.billing.payments import reconciliation
from portico.services.billing.runs import billing_runs
from portico.services.bookings import booking_reminders
from portico.services.common.runtime import Runtime
from portico.services.help import announcements
from portico.services.inbox import mail_reminders

STALL_CHECK_INTERVAL_SECONDS = 15
# Every job is idempotent, and also runs at start-up.
SCHEDULE = (
    (notification_delivery.deliver_due_notifications, timedelta(seconds=15)),
    (reconciliation.reconcile_payments, timedelta(seconds=15)),
    (billing_runs.resume_runs, timedelta(seconds=15)),
    (announcements.withdraw_ended_announcements, timedelta(minutes=1)),
    (booking_reminders.send_booking_reminders, timedelta(minutes=1)),
    (mail_reminders.send_mail_reminders, timedelta(minutes=5)),
    (reconciliation.recheck_provisional_results, timedelta(minutes=5)),
    (unapplied_credit.pay_open_invoices, timedelta(hours=1)),
    (overdue.mark_overdue_invoices, timedelta(hours=1)),
    (reminders.send_scheduled_reminders, timedelta(hours=1)),
    (ended_plans.clear_ended_plans, timedelta(hours=1)),
    (retention.delete_expired_records, timedelta(hours=1)),
)


async def run_job(job: Callable[[Runtime], Awaitable[None]], runtime: Runtime, job_lock: JobLock) -> None:
    if await job_lock.try_acquire():
        await job(runtime)


@asynccontextmanager
async def run_scheduler(runtime: Runtime) -> AsyncIterator[AsyncIOScheduler]:
    """Schedule the jobs on every worker, and run them on the one that holds the job lock."""
    job_lock = JobLock(runtime.settings.database_url)
    # APScheduler's default skips a run that is more than one second late.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, interval in SCHEDULE:
        scheduler.add_job(
            run_job,
            "interval",
            name=job.__name__,
            args=[job, runtime, job_lock],
            seconds=interval.total_seconds(),
            next_run_time=get_system_time(),
        )
    # Outside the job lock, which the stalled worker may hold.
    scheduler.add_job(
        terminate_stalled_transactions,
        "interval",
        args=[runtime.engine],
        seconds=STALL_CHECK_INTERVAL_SECONDS,
    )
    scheduler.start()
    try:
        yield scheduler
    finally:
        scheduler.shutdown()
        await job_lock.release()
