from dataclasses import replace

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.money import ZERO
from portico.models.invoice_line import LineKind
from portico.models.member import Permission
from portico.models.usage import UsageEntry
from portico.services.common.actor import Actor
from portico.services.usage import account_loading, pricing
from portico.services.usage.company_account import CompanyAccount, Source


async def authorize_deletion(db: AsyncSession, actor: Actor, condition: ColumnElement[bool]) -> None:
    if await list_undeletable_entries(db, actor, condition):
        actor.require_permission(Permission.BILLING)


async def list_undeletable_entries(
    db: AsyncSession, actor: Actor, condition: ColumnElement[bool]
) -> list[UsageEntry]:
    """List the matching entries whose deletion would credit invoiced overage, if `actor` lacks `billing`."""
    if actor.has_permission(Permission.BILLING):
        return []
    entries = (await db.scalars(select(UsageEntry).where(condition))).all()
    company_ids = {entry.company_id for entry in entries}
    accounts_by_month = {}
    for month in {entry.month for entry in entries}:
        accounts_by_month[month] = await account_loading.fetch_month_usage(
            db, company_ids=company_ids, month=month, currency=actor.center.currency
        )
        await account_loading.load_billed_overage(db, accounts_by_month[month], month=month)
    return [
        entry for entry in entries if is_invoiced(accounts_by_month[entry.month][entry.company_id], entry)
    ]


def is_invoiced(account: CompanyAccount, entry: UsageEntry) -> bool:
    """Return True if `account` would be owed a credit without `entry`."""
    key = (entry.month, entry.service_code)
    remaining_quantity = account.used_quantities.get(key, ZERO) - entry.quantity
    reduced_account = replace(account, used_quantities={key: remaining_quantity})
    amounts = pricing.calculate_unbilled_amounts(reduced_account, fee_months=(), current_month=entry.month)
    return amounts.get(Source(LineKind.OVERAGE, None, *key), ZERO) < 0
