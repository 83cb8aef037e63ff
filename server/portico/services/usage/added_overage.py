"""What usage that has not occurred yet would add to the overage of a member's company."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.money import ZERO, round_money
from portico.models.plan import ServiceCode
from portico.schemas.usage.usage import UsageResponse
from portico.services.common import locks, members, shown_amounts
from portico.services.common.actor import Actor
from portico.services.usage import monthly_usage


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
    db: AsyncSession, *, actor: Actor, member_id: UUID, changes: Sequence[UsageChange]
) -> list[AddedOverage]:
    """Return one item for each month and service of `changes`."""
    quantities: dict[tuple[date, ServiceCode], Decimal] = defaultdict(Decimal)
    for change in changes:
        quantities[actor.center.get_month(change.occurs_at), change.service_code] += change.quantity
    member = await members.get_member(db, member_id=member_id)
    overages = []
    for (month, service_code), added_quantity in quantities.items():
        usage = await monthly_usage.get_usage(db, actor=actor, company_id=member.company_id, month=month)
        overages.append(price_added_usage(usage, service_code, added_quantity, actor.center.currency))
    return overages


def price_added_usage(
    usage: UsageResponse, service_code: ServiceCode, added_quantity: Decimal, currency: str
) -> AddedOverage:
    service = next(service for service in usage.services if service.service_code == service_code)
    quantity = max(ZERO, added_quantity - service.remaining) if usage.plan_name else ZERO
    return AddedOverage(usage.month, quantity, round_money(quantity * service.unit_price, currency))


async def check_charge(
    db: AsyncSession,
    *,
    actor: Actor,
    member_id: UUID,
    changes: Sequence[UsageChange],
    expected_amount: Decimal | None,
) -> None:
    """Raise AmountChangedError if `changes` cost the locked member more than `expected_amount`."""
    if expected_amount is None:
        return
    # Colleagues share the allowance.
    await locks.lock_company(db, company_id=(await members.get_member(db, member_id=member_id)).company_id)
    overages = await calculate_added_overage(db, actor=actor, member_id=member_id, changes=changes)
    charge = sum((overage.amount for overage in overages), ZERO)
    shown_amounts.check_charge(charge, expected_amount=expected_amount, actor=actor)
