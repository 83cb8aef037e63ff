"""Bills a month in the background, one batch of companies per transaction.

A batch reads what is unbilled under its companies' locks, so concurrent or repeated runs bill nothing twice.
"""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, true
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.core.contract import ErrorCode
from portico.core.database import select_count
from portico.core.dates import add_months, get_month_end
from portico.core.errors import RuleError
from portico.models.billing_run import IS_RUNNING, BillingRun
from portico.models.company import Company
from portico.models.member import Member
from portico.schemas.billing.billing_runs import BillingRunRequest, BillingRunResponse
from portico.services.audit import audit_log
from portico.services.billing import drafts
from portico.services.billing.document_issuing import issue_documents
from portico.services.billing.drafts import InvoiceDates
from portico.services.billing.runs import run_lines, run_previews
from portico.services.common import companies, locks, records, shown_amounts
from portico.services.common.actor import Actor
from portico.services.common.center import get_center
from portico.services.common.runtime import Runtime, start_after_commit
from portico.services.usage import account_loading

MAX_MONTHS_AHEAD = 12
# A run measures its progress in these members.
HAS_PLAN = Member.plan_id.is_not(None) & Member.deleted_at.is_(None)


class MonthTooFarAheadError(RuleError):
    code = ErrorCode.MONTH_TOO_FAR_AHEAD
    field = "month"


async def start_run(db: AsyncSession, *, actor: Actor, request: BillingRunRequest) -> BillingRunResponse:
    if request.month > add_months(actor.current_month, MAX_MONTHS_AHEAD):
        raise MonthTooFarAheadError(f"month={request.month:%Y-%m} is over {MAX_MONTHS_AHEAD} months ahead")
    if request.expected_total is not None:
        total = await run_previews.calculate_run_total(db, actor=actor, request=request)
        shown_amounts.check_total(total, expected_total=request.expected_total, actor=actor)
    run = BillingRun(
        month=request.month,
        due_date=run_lines.get_due_date(request, actor),
        excluded_company_ids=list(request.excluded_company_ids),
        member_count=await db.scalar(select_count(HAS_PLAN)),
        started_by=actor.member.id,
        started_at=actor.now,
    )
    db.add(run)
    center = await locks.lock_center(db)
    center.first_run_month = center.first_run_month or run.month
    center.last_run_month = max(center.last_run_month or run.month, run.month)
    await audit_log.add_event(db, actor, AuditAction.BILLING_RUN_STARTED, run)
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
    is_unprocessed = Company.id > run.last_company_id if run.last_company_id else true()
    batch = await locks.lock_companies(db, is_unprocessed, limit=run_lines.BATCH_SIZE)
    if not batch:
        run.finished_at = now
        return
    excluded_ids = set(run.excluded_company_ids)
    await bill_companies(
        db, run=run, batch=[company for company in batch if company.id not in excluded_ids], now=now
    )
    run.last_company_id = batch[-1].id
    member_count = await db.scalar(select_count(HAS_PLAN, Member.company_id <= run.last_company_id))
    # Members who join during the run were not counted at its start.
    run.processed_member_count = min(member_count or 0, run.member_count)


async def bill_companies(
    db: AsyncSession, *, run: BillingRun, batch: Sequence[Company], now: datetime
) -> None:
    center = await get_center(db)
    accounts = await account_loading.fetch_accounts(
        db, company_ids=[company.id for company in batch], currency=center.currency
    )
    run_drafts = []
    for recipient in await companies.fetch_recipients(db, batch):
        if lines := run_lines.list_run_lines(
            accounts[recipient.company.id], month=run.month, center=center, now=now
        ):
            run_drafts.append(await drafts.build_draft(db, recipient=recipient, lines=lines, center=center))
    dates = InvoiceDates(run.month, get_month_end(run.month), run.due_date)
    issued = await issue_documents(db, drafts=run_drafts, dates=dates, now=now, batch_id=run.id)
    run.invoice_count += len(issued.invoices)
    run.credit_note_count += len(issued.credit_notes)
    run.total += sum(invoice.total for invoice in issued.invoices) - sum(
        note.total for note in issued.credit_notes
    )
