"""What a guest pass adds to the host's overage."""

from collections.abc import Collection
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.dates import get_day_bounds, get_month_end
from portico.models.guest import Guest, GuestStatus
from portico.models.member import Member
from portico.models.plan import ServiceCode
from portico.schemas.guests.guests import GuestPreview, WalkInPreviewRequest
from portico.services.common import members
from portico.services.common.actor import Actor
from portico.services.usage import account_loading, added_overage
from portico.services.usage.added_overage import UsageChange
from portico.services.usage.company_account import CompanyAccount


def build_pass_change(occurs_at: datetime) -> UsageChange:
    return UsageChange(ServiceCode.GUEST_PASSES, occurs_at, Decimal(1))


def price_passes(account: CompanyAccount, month: date, pass_count: int) -> Decimal:
    return added_overage.price_added_usage(
        account, month, ServiceCode.GUEST_PASSES, Decimal(pass_count)
    ).amount


async def calculate_check_in_amounts(
    db: AsyncSession, *, actor: Actor, host_ids: Collection[UUID]
) -> dict[UUID, Decimal]:
    """Return what one pass costs each host now."""
    hosts = (await db.execute(select(Member.id, Member.company_id).where(Member.id.in_(host_ids)))).all()
    month = actor.current_month
    accounts = await account_loading.fetch_month_usage(
        db, company_ids={host.company_id for host in hosts}, month=month, currency=actor.center.currency
    )
    return {host.id: price_passes(accounts[host.company_id], month, 1) for host in hosts}


async def preview_walk_in(db: AsyncSession, *, actor: Actor, request: WalkInPreviewRequest) -> GuestPreview:
    host = await members.get_member(db, member_id=request.member_id)
    amounts_by_host_id = await calculate_check_in_amounts(db, actor=actor, host_ids=[host.id])
    return GuestPreview(overage_amount=amounts_by_host_id[host.id])


async def calculate_guest_amount(db: AsyncSession, *, actor: Actor, expected_at: datetime) -> Decimal:
    """Price the pass that follows those of the guests whom the actor's company expects in that month."""
    guest_count = await count_expected_guests_in_month(db, actor=actor, instant=expected_at)
    company_id, month = actor.member.company_id, actor.center.get_month(expected_at)
    accounts = await account_loading.fetch_month_usage(
        db, company_ids=[company_id], month=month, currency=actor.center.currency
    )
    account = accounts[company_id]
    return price_passes(account, month, guest_count + 1) - price_passes(account, month, guest_count)


async def count_expected_guests_in_month(db: AsyncSession, *, actor: Actor, instant: datetime) -> int:
    """Count the whole company's, without the no-shows of earlier days."""
    month = actor.center.get_month(instant)
    start, _ = get_day_bounds(max(month, actor.today), actor.center.zone)
    _, end = get_day_bounds(get_month_end(month), actor.center.zone)
    statement = select(func.count()).where(
        Guest.member_id.in_(
            select(Member.id).where(Member.company_id == actor.member.company_id, Member.active)
        ),
        Guest.status == GuestStatus.EXPECTED,
        Guest.expected_at >= start,
        Guest.expected_at < end,
    )
    return (await db.execute(statement)).scalar_one()
