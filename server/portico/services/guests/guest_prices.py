"""What a guest pass adds to the host's overage."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.dates import get_day_bounds, get_month_end
from portico.core.money import ZERO
from portico.models.guest import Guest, GuestStatus
from portico.models.member import Member
from portico.models.plan import ServiceCode
from portico.schemas.guests.guests import GuestPreview, GuestPreviewRequest
from portico.services.common.actor import Actor
from portico.services.usage import added_overage
from portico.services.usage.added_overage import UsageChange


def build_pass_change(occurs_at: datetime) -> UsageChange:
    return UsageChange(ServiceCode.GUEST_PASSES, occurs_at, Decimal(1))


async def calculate_pass_amount(
    db: AsyncSession, *, actor: Actor, host_id: UUID, occurs_at: datetime, pass_count: int
) -> Decimal:
    changes = [build_pass_change(occurs_at)] * pass_count
    overages = await added_overage.calculate_added_overage(
        db, actor=actor, member_id=host_id, changes=changes
    )
    return sum((overage.amount for overage in overages), ZERO)


async def preview_guest(db: AsyncSession, *, actor: Actor, request: GuestPreviewRequest) -> GuestPreview:
    day_start, _ = get_day_bounds(request.date, actor.center.zone)
    return GuestPreview(overage_amount=await calculate_guest_amount(db, actor=actor, expected_at=day_start))


async def calculate_guest_amount(db: AsyncSession, *, actor: Actor, expected_at: datetime) -> Decimal:
    """Price the pass that follows those of the actor's expected guests in the month of `expected_at`."""
    guest_count = await count_expected_guests_in_month(db, actor=actor, instant=expected_at)
    amount_before, amount_after = [
        await calculate_pass_amount(
            db, actor=actor, host_id=actor.member.id, occurs_at=expected_at, pass_count=pass_count
        )
        for pass_count in (guest_count, guest_count + 1)
    ]
    return amount_after - amount_before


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
