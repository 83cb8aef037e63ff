from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.money import ZERO
from portico.models.invoice_line import LineKind
from portico.models.member import Permission
from portico.models.usage import UsageEntry
from portico.services.common.actor import Actor
from portico.services.usage import account_loading, pricing
from portico.services.usage.company_account import Source


async def authorize_deletion(db: AsyncSession, actor: Actor, condition: ColumnElement[bool]) -> None:
    """Require `billing` if deleting the matching usage entry would credit overage that was invoiced."""
    if actor.has_permission(Permission.BILLING):
        return
    entry = await db.scalar(select(UsageEntry).where(condition))
    if entry and await is_invoiced(db, entry, actor.center.currency):
        actor.require_permission(Permission.BILLING)


async def is_invoiced(db: AsyncSession, entry: UsageEntry, currency: str) -> bool:
    accounts = await account_loading.fetch_month_accounts(
        db, company_ids=[entry.company_id], month=entry.month, currency=currency
    )
    account = accounts[entry.company_id]
    account.used_quantities[entry.month, entry.service_code] -= entry.quantity
    amounts = pricing.calculate_unbilled_amounts(account, fee_months=(), current_month=entry.month)
    return amounts.get(Source(LineKind.OVERAGE, None, entry.month, entry.service_code), ZERO) < 0
