"""What usage that has not occurred yet would add to the overage of a company."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.money import ZERO, round_money
from portico.models.company import Company
from portico.models.plan import ServiceCode
from portico.services.common import shown_amounts
from portico.services.common.actor import Actor
from portico.services.usage import account_loading, pricing
from portico.services.usage.company_account import CompanyAccount


@dataclass(frozen=True)
class UsageChange:
    service_code: ServiceCode
    occurs_at: datetime
    # Negative for usage that is given back.
    quantity: Decimal


@dataclass(frozen=True)
class AddedOverage:
    month: date
    quantity: Decimal
    amount: Decimal


async def calculate_added_overage(
    db: AsyncSession, *, actor: Actor, company_id: UUID, changes: Sequence[UsageChange]
) -> list[AddedOverage]:
    """Return one item for each month and service of `changes`."""
    quantities: dict[tuple[date, ServiceCode], Decimal] = defaultdict(Decimal)
    for change in changes:
        quantities[actor.center.get_month(change.occurs_at), change.service_code] += change.quantity
    overages = []
    for (month, service_code), added_quantity in quantities.items():
        accounts = await account_loading.fetch_month_usage(
            db, company_ids=[company_id], month=month, currency=actor.center.currency
        )
        overages.append(price_added_usage(accounts[company_id], month, service_code, added_quantity))
    return overages


def price_added_usage(
    account: CompanyAccount, month: date, service_code: ServiceCode, added_quantity: Decimal
) -> AddedOverage:
    plans = account.list_plans(month)
    allowance = pricing.pool_allowances(plans, service_code)
    remaining = max(ZERO, allowance.included - account.used_quantities.get((month, service_code), ZERO))
    quantity = max(ZERO, added_quantity - remaining) if plans else ZERO
    return AddedOverage(month, quantity, round_money(quantity * allowance.unit_price, account.currency))


async def check_charge(
    db: AsyncSession,
    *,
    actor: Actor,
    company: Company,
    changes: Sequence[UsageChange],
    expected_amount: Decimal | None,
) -> None:
    """Raise AmountChangedError if `changes` cost the locked `company` more than `expected_amount`."""
    if expected_amount is None:
        return
    overages = await calculate_added_overage(db, actor=actor, company_id=company.id, changes=changes)
    charge = sum((overage.amount for overage in overages), ZERO)
    shown_amounts.check_charge(charge, expected_amount=expected_amount, actor=actor)
