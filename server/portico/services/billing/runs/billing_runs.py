"""Bills a month in the background, one batch of members per transaction.

A batch reads what is unbilled under its members' locks, so concurrent or repeated runs bill nothing twice.
"""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ErrorCode
from portico.core.dates import add_months, get_month_end
from portico.core.errors import RuleError
from portico.models.billing_run import IS_RUNNING, BillingRun
from portico.models.member import Member
from portico.schemas.billing.billing_runs import BillingRunRequest, BillingRunResponse
from portico.services.billing.invoices import issuing
from portico.services.billing.runs import run_previews
from portico.services.billing.runs.monthly_charges import IS_BILLABLE, fetch_monthly_charges
from portico.services.common import locks, records, shown_amounts
from portico.services.common.actor import Actor
from portico.services.common.center import get_center
from portico.services.common.runtime import Runtime, start_after_commit
from portico.services.usage.invoice_drafts import InvoiceDraft

# Bounds the time for which a batch holds the event loop, its members' locks and the invoice counter.
BATCH_SIZE = 100
MAX_MONTHS_AHEAD = 12


class MonthTooFarAheadError(RuleError):
    code = ErrorCode.MONTH_TOO_FAR_AHEAD
    field = "month"


async def start_run(db: AsyncSession, *, actor: Actor, request: BillingRunRequest) -> BillingRunResponse:
    if request.month > add_months(actor.current_month, MAX_MONTHS_AHEAD):
        raise MonthTooFarAheadError(f"month={request.month:%Y-%m} is over {MAX_MONTHS_AHEAD} months ahead")
    if request.expected_total is not None:
        preview = await run_previews.preview_run(db, actor=actor, request=request)
        shown_amounts.check_total(preview.total, expected_total=request.expected_total, actor=actor)
    run = BillingRun(
        month=request.month,
        excluded_member_ids=list(request.excluded_member_ids),
        member_count=await db.scalar(select(func.count()).where(IS_BILLABLE)),
        started_by=actor.member.id,
        started_at=actor.now,
    )
    db.add(run)
    await db.flush()
    start_after_commit(db, lambda runtime: process_run(runtime, run.id))
    return BillingRunResponse.model_validate(run)


async def get_run(db: AsyncSession, *, run_id: UUID) -> BillingRunResponse:
    return BillingRunResponse.model_validate(await records.get_record(db, BillingRun, run_id))


async def resume_runs(runtime: Runtime) -> None:
    """Finish the runs that a restart or a failed batch interrupted."""
    async with runtime.begin_transaction() as db:
        run_ids = await db.scalars(select(BillingRun.id).where(IS_RUNNING).order_by(BillingRun.started_at))
    for run_id in run_ids:
        await process_run(runtime, run_id)


async def process_run(runtime: Runtime, run_id: UUID) -> None:
    """Return when the run has finished, or when another worker holds it."""
    while True:
        async with runtime.begin_transaction() as db:
            run = await locks.try_lock_running_billing_run(db, run_id=run_id)
            if run is None:
                return
            await process_next_batch(db, run=run, now=runtime.adapters.clock())


async def process_next_batch(db: AsyncSession, *, run: BillingRun, now: datetime) -> None:
    is_unprocessed = Member.id > run.last_member_id if run.last_member_id else true()
    members = await locks.lock_members(db, IS_BILLABLE, is_unprocessed, limit=BATCH_SIZE)
    if not members:
        run.finished_at = now
        return
    excluded_member_ids = set(run.excluded_member_ids)
    included_members = [member for member in members if member.id not in excluded_member_ids]
    await bill_members(db, run=run, members=included_members, now=now)
    run.last_member_id = members[-1].id
    # Members who join during the run were not counted at its start.
    run.processed_member_count = min(run.processed_member_count + len(members), run.member_count)


async def bill_members(
    db: AsyncSession, *, run: BillingRun, members: Sequence[Member], now: datetime
) -> None:
    center = await get_center(db)
    batch = await fetch_monthly_charges(
        db, members=members, month=run.month, current_month=center.get_month(now)
    )
    drafts = [
        InvoiceDraft(charges.member, run.month, get_month_end(run.month), charges.lines, center.tax_percent)
        for charges in batch
    ]
    invoices = await issuing.issue_invoices(db, drafts=drafts, now=now)
    run.invoice_count += len(invoices)
    run.total += sum(invoice.total for invoice in invoices)
