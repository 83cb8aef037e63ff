"""Shows what a change does to a company's charges, by making it in a dry run."""

from collections.abc import Awaitable, Callable, Collection
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.database import begin_dry_run
from portico.core.dates import add_months, list_months
from portico.core.money import ZERO
from portico.models.company import Company
from portico.schemas.billing.issuing import ChangePreview, CompanyEffect
from portico.schemas.common.company_summary import CompanySummary
from portico.services.billing.invoices import invoice_previews
from portico.services.common.actor import Actor
from portico.services.usage import account_loading, line_drafts, pricing
from portico.services.usage.company_account import CompanyAccount


async def preview_change(
    db: AsyncSession, *, actor: Actor, make_change: Callable[[], Awaitable[Collection[UUID]]]
) -> ChangePreview:
    """Compare accounts before and after `make_change`, which returns the ids of their companies."""
    currency = actor.center.currency
    async with begin_dry_run(db):
        company_ids = await make_change()
        new_accounts = await account_loading.fetch_accounts(db, company_ids=company_ids, currency=currency)
        statement = (
            select(Company.id, Company.name).where(Company.id.in_(company_ids)).order_by(Company.sort_name)
        )
        companies = [CompanySummary.model_validate(row) for row in await db.execute(statement)]
    old_accounts = await account_loading.fetch_accounts(db, company_ids=company_ids, currency=currency)
    effects = [
        await build_effect(db, actor, company, old_accounts[company.id], new_accounts[company.id])
        for company in companies
    ]
    return ChangePreview(currency=currency, effects=[effect for effect in effects if effect.lines])


async def build_effect(
    db: AsyncSession,
    actor: Actor,
    company: CompanySummary,
    old_account: CompanyAccount,
    new_account: CompanyAccount,
) -> CompanyEffect:
    old_invoice = await invoice_previews.price_next_invoice(
        db, actor=actor, company_id=company.id, account=old_account
    )
    new_invoice = await invoice_previews.price_next_invoice(
        db, actor=actor, company_id=company.id, account=new_account
    )
    last_month = max(new_invoice.month, find_first_whole_month(old_account, new_account))
    fee_months = pricing.list_fee_months(
        new_account, new_invoice.month, first_run_month=actor.center.first_run_month
    )
    fee_months.update(list_months(new_invoice.month, last_month))
    old_amounts, new_amounts = (
        pricing.calculate_due_amounts(account, fee_months=fee_months, current_month=actor.current_month)
        for account in (old_account, new_account)
    )
    # Usage that the change removes leaves no source behind.
    new_amounts = dict.fromkeys(old_amounts, ZERO) | new_amounts
    lines = line_drafts.build_lines(
        new_account, pricing.subtract_amounts(new_amounts, old_amounts, new_account.currency)
    )
    return CompanyEffect(
        company=company, lines=lines, total_before=old_invoice.total, total_after=new_invoice.total
    )


def find_first_whole_month(old_account: CompanyAccount, new_account: CompanyAccount) -> date:
    """Return the first month in which the change applies on every day."""
    changed_boundaries = list_boundaries(old_account) ^ list_boundaries(new_account)
    first_date = min((day for _, day in changed_boundaries), default=date.min)
    return first_date if first_date.day == 1 else add_months(first_date, 1)


def list_boundaries(account: CompanyAccount) -> set[tuple[UUID, date]]:
    """Return each subscription's id with its first day, and with the day after its last."""
    starts = {(terms.id, terms.start_date) for terms in account.subscriptions}
    return starts | {
        (terms.id, terms.end_date + timedelta(days=1)) for terms in account.subscriptions if terms.end_date
    }
