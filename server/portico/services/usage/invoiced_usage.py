from dataclasses import replace
from datetime import date
from decimal import Decimal

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.money import ZERO
from portico.models.invoice_line import LineKind
from portico.models.member import Permission
from portico.models.plan import ServiceCode
from portico.models.usage import UsageEntry
from portico.services.common.actor import Actor
from portico.services.usage import account_loading, pricing
from portico.services.usage.company_account import CompanyAccount, Source


async def authorize_deletion(db: AsyncSession, actor: Actor, condition: ColumnElement[bool]) -> None:
    """Require `billing` if deleting the matching usage entry would credit overage that was invoiced."""
    if actor.has_permission(Permission.BILLING):
        return
    entry = await db.scalar(select(UsageEntry).where(condition))
    if entry is None:
        return
    account = await account_loading.fetch_month_account(
        db, company_id=entry.company_id, month=entry.month, currency=actor.center.currency
    )
    if is_invoiced(account, entry.month, entry.service_code, entry.quantity):
        actor.require_permission(Permission.BILLING)


def is_invoiced(account: CompanyAccount, month: date, service_code: ServiceCode, quantity: Decimal) -> bool:
    """Return True if `account` would be owed a credit without `quantity` of its usage."""
    remaining_quantity = account.used_quantities.get((month, service_code), ZERO) - quantity
    reduced_account = replace(account, used_quantities={(month, service_code): remaining_quantity})
    amounts = pricing.calculate_unbilled_amounts(reduced_account, fee_months=(), current_month=month)
    return amounts.get(Source(LineKind.OVERAGE, None, month, service_code), ZERO) < 0
