"""Issues invoices outside a run. A company's charges are read under its lock, so none is billed twice."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.core.contract import ErrorCode
from portico.core.errors import ConflictError, RuleError
from portico.core.money import ZERO
from portico.models.invoice_line import LineKind
from portico.schemas.billing.credit_notes import CreditNoteResponse
from portico.schemas.billing.invoices import InvoiceResponse
from portico.schemas.billing.issuing import InvoiceRequest
from portico.services.audit import audit_log
from portico.services.billing import drafts
from portico.services.billing.credit import credit_notes
from portico.services.billing.document_issuing import issue_documents
from portico.services.billing.drafts import Draft, InvoiceDates
from portico.services.billing.invoices import invoice_previews, invoice_queries
from portico.services.common import companies, locks, shown_amounts
from portico.services.common.actor import Actor
from portico.services.common.companies import Recipient
from portico.services.usage import account_loading, line_drafts
from portico.services.usage.line_drafts import LineDraft, sum_amounts


class NegativeTotalError(RuleError):
    code = ErrorCode.NEGATIVE_TOTAL


class RecipientRequiredError(RuleError):
    code = ErrorCode.VALIDATION_FAILED
    field = "memberId"


class EmptyInvoiceError(RuleError):
    code = ErrorCode.EMPTY_INVOICE


class InvalidPeriodError(RuleError):
    code = ErrorCode.INVALID_PERIOD
    field = "periodEnd"


class PlanFeeNotDueError(ConflictError):
    code = ErrorCode.PLAN_FEE_NOT_DUE


async def issue_invoice(
    db: AsyncSession, *, actor: Actor, request: InvoiceRequest
) -> InvoiceResponse | CreditNoteResponse:
    """Issue the typed lines together with the company's unbilled charges."""
    if request.period_end < request.period_start:
        raise InvalidPeriodError(
            f"periodEnd={request.period_end} is before periodStart={request.period_start}"
        )
    company_id = await invoice_previews.find_company_id(db, request)
    recipient = await lock_recipient(db, company_id=company_id, preferred_contact_id=request.member_id)
    lines = await build_lines(db, actor=actor, company_id=recipient.company.id, request=request)
    charges = await drafts.price_lines(db, company_id=company_id, lines=lines, center=actor.center)
    shown_amounts.check_total(charges.total, expected_total=request.expected_total, actor=actor)
    dates = InvoiceDates(
        request.period_start, request.period_end, drafts.calculate_due_date(actor.center, actor.today)
    )
    issued = await issue_documents(
        db, drafts=[Draft(recipient, lines, charges.tax_percent)], dates=dates, now=actor.now
    )
    if issued.credit_notes:
        [note] = issued.credit_notes
        await audit_log.add_event(db, actor, AuditAction.CREDIT_NOTE_ISSUED, note)
        return await credit_notes.load_response(db, note)
    [invoice] = issued.invoices
    await audit_log.add_event(db, actor, AuditAction.INVOICE_ISSUED, invoice)
    return await invoice_queries.load_invoice_response(db, invoice)


async def lock_recipient(
    db: AsyncSession, *, company_id: UUID | None, preferred_contact_id: UUID | None
) -> Recipient:
    if company_id is None:
        raise RecipientRequiredError("expected memberId or companyId")
    company = await locks.lock_company(db, company_id=company_id)
    [recipient] = await companies.fetch_recipients(db, [company])
    return Recipient(
        company, sorted(recipient.contacts, key=lambda contact: contact.id != preferred_contact_id)
    )


async def build_lines(
    db: AsyncSession, *, actor: Actor, company_id: UUID, request: InvoiceRequest
) -> list[LineDraft]:
    account = await account_loading.fetch_account(db, company_id=company_id, currency=actor.center.currency)
    fee_month = request.period_start.replace(day=1) if request.include_plan_fee else None
    unbilled_lines = line_drafts.list_unbilled_lines(
        account, fee_month=fee_month, center=actor.center, now=actor.now
    )
    typed_lines = drafts.build_typed_lines(request.lines, actor.center.currency)
    fee_lines, other_lines = invoice_previews.split_fee_lines(unbilled_lines)
    lines = [*fee_lines, *typed_lines, *other_lines]
    if fee_month and not fee_lines:
        raise PlanFeeNotDueError(f"company_id={company_id} has no unbilled fee for {fee_month:%Y-%m}")
    if not any(line.amount for line in lines):
        raise EmptyInvoiceError(f"lines has no amount and company_id={company_id} has no unbilled charge")
    if sum_amounts(typed_lines) < 0 and sum_amounts(lines) < 0:
        raise NegativeTotalError(f"subtotal={sum_amounts(lines)} is negative")
    return lines


async def issue_opening_balances(
    db: AsyncSession, *, actor: Actor, balances: Sequence[tuple[Recipient, Decimal]], import_id: UUID
) -> None:
    """Issue one untaxed invoice, without other charges, for each balance other than zero."""
    opening_drafts = [
        Draft(
            recipient,
            [LineDraft(LineKind.OPENING_BALANCE, "Opening balance", Decimal(1), balance, balance)],
            tax_percent=ZERO,
        )
        for recipient, balance in balances
        if balance
    ]
    dates = InvoiceDates(actor.today, actor.today, drafts.calculate_due_date(actor.center, actor.today))
    await issue_documents(db, drafts=opening_drafts, dates=dates, now=actor.now, batch_id=import_id)


async def issue_last_invoice(db: AsyncSession, *, actor: Actor, company_id: UUID) -> None:
    """Issue the locked company's unbilled overage and pending items, if it has any."""
    account = await account_loading.fetch_account(db, company_id=company_id, currency=actor.center.currency)
    lines = line_drafts.list_unbilled_lines(account, fee_month=None, center=actor.center, now=actor.now)
    if not lines:
        return
    recipient = await companies.get_recipient(db, company_id=company_id)
    draft = await drafts.build_draft(db, recipient=recipient, lines=lines, center=actor.center)
    period_start = min(line.month or actor.today for line in lines)
    dates = InvoiceDates(period_start, actor.today, drafts.calculate_due_date(actor.center, actor.today))
    await issue_documents(db, drafts=[draft], dates=dates, now=actor.now)
