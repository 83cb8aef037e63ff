"""Prices invoices without issuing them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.errors import NotFoundError
from portico.models.invoice_line import LineKind
from portico.schemas.billing.issuing import (
    InvoiceContentRequest,
    InvoicePreview,
    InvoicePreviewRequest,
    NextInvoice,
)
from portico.services.billing import drafts
from portico.services.common import members
from portico.services.common.actor import Actor
from portico.services.usage import account_loading, line_drafts, pricing
from portico.services.usage.company_account import CompanyAccount
from portico.services.usage.line_drafts import LineDraft, sum_amounts


async def find_company_id(db: AsyncSession, request: InvoiceContentRequest) -> UUID | None:
    if request.member_id:
        return (await members.get_member(db, member_id=request.member_id)).company_id
    return request.company_id


def split_fee_lines(lines: Sequence[LineDraft]) -> tuple[list[LineDraft], list[LineDraft]]:
    """Return the fee lines and the others."""
    fee_lines = [line for line in lines if line.kind == LineKind.FEE]
    return fee_lines, [line for line in lines if line.kind != LineKind.FEE]


async def preview_invoice(
    db: AsyncSession, *, actor: Actor, request: InvoicePreviewRequest
) -> InvoicePreview:
    center = actor.center
    account = CompanyAccount(center.currency)
    if company_id := await find_company_id(db, request):
        account = await account_loading.fetch_account(db, company_id=company_id, currency=center.currency)
    fee_month = (request.period_start or actor.today).replace(day=1)
    fee_lines, other_lines = split_fee_lines(
        line_drafts.list_unbilled_lines(account, fee_month=fee_month, center=center, now=actor.now)
    )
    included_fee_lines = fee_lines if request.include_plan_fee else []
    typed_lines = drafts.build_typed_lines(request.lines, center.currency)
    lines = [*included_fee_lines, *typed_lines, *other_lines]
    return InvoicePreview(
        **dict(await drafts.price_lines(db, company_id=company_id, lines=lines, center=center)),
        due_date=drafts.calculate_due_date(center, actor.today),
        missing_plan_fee=fee_lines[0] if fee_lines else None,
        missing_fee_amount=sum_amounts(fee_lines),
        is_credit_note=sum_amounts(lines) < 0 <= sum_amounts(typed_lines),
    )


async def preview_own_next_invoice(db: AsyncSession, *, actor: Actor) -> NextInvoice:
    if actor.billed_company_id is None:
        raise NotFoundError(f"member_id={actor.member.id} is not a billing contact")
    return await preview_next_invoice(db, actor=actor, company_id=actor.billed_company_id)


async def preview_next_invoice(db: AsyncSession, *, actor: Actor, company_id: UUID) -> NextInvoice:
    account = await account_loading.fetch_account(db, company_id=company_id, currency=actor.center.currency)
    return await price_next_invoice(db, actor=actor, company_id=company_id, account=account)


async def price_next_invoice(
    db: AsyncSession, *, actor: Actor, company_id: UUID, account: CompanyAccount
) -> NextInvoice:
    """Price what the next billing run would issue today."""
    month = pricing.find_next_fee_month(
        account, current_month=actor.current_month, last_run_month=actor.center.last_run_month
    )
    lines = line_drafts.list_unbilled_lines(account, fee_month=month, center=actor.center, now=actor.now)
    return NextInvoice(
        **dict(await drafts.price_lines(db, company_id=company_id, lines=lines, center=actor.center)),
        month=month,
    )
