"""What a billing run issues to each company. The preview and the run share it."""

from datetime import date, datetime

from portico.core.contract import ErrorCode
from portico.core.errors import RuleError
from portico.models.center import Center
from portico.models.invoice_line import LineKind
from portico.schemas.billing.billing_runs import BillingRunRequest
from portico.services.billing import drafts
from portico.services.common.actor import Actor
from portico.services.usage import line_drafts
from portico.services.usage.company_account import CompanyAccount
from portico.services.usage.line_drafts import LineDraft

# Bounds the time for which a batch of companies holds the event loop and its locks.
BATCH_SIZE = 50


class DueDateInPastError(RuleError):
    code = ErrorCode.DUE_DATE_IN_PAST
    field = "dueDate"


def list_run_lines(account: CompanyAccount, *, month: date, center: Center, now: datetime) -> list[LineDraft]:
    """Return nothing for a company whose fees are billed; its newer charges wait for its next invoice."""
    lines = line_drafts.list_unbilled_lines(account, fee_month=month, center=center, now=now)
    has_unbilled_fee = any(line.kind == LineKind.FEE for line in lines)
    return lines if has_unbilled_fee or month not in account.billed_fee_months else []


def get_due_date(request: BillingRunRequest, actor: Actor) -> date:
    if request.due_date and request.due_date < actor.today:
        raise DueDateInPastError(f"dueDate={request.due_date} is before today={actor.today}")
    return request.due_date or drafts.calculate_due_date(actor.center, max(actor.today, request.month))
