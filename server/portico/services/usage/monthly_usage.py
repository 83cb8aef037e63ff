from collections.abc import Sequence
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, delete, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.dates import get_month_end
from portico.core.money import ZERO, calculate_amount
from portico.core.pagination import AnySelect
from portico.models.center import Center
from portico.models.plan import Allowance, ServiceCode
from portico.models.usage import UsageEntry
from portico.schemas.usage.usage import ServiceUsage, UsageResponse
from portico.services.common import events
from portico.services.usage import overage, plan_terms

TOP_SERVICE_COUNT = 3


def add_entry(
    db: AsyncSession,
    *,
    center: Center,
    member_id: UUID,
    service_code: ServiceCode,
    quantity: Decimal,
    occurred_at: datetime,
    source_id: UUID | None,
    description: str | None = None,
    recorded_by: UUID | None = None,
) -> UsageEntry:
    entry = UsageEntry(
        member_id=member_id,
        service_code=service_code,
        quantity=quantity,
        occurred_at=occurred_at,
        month=center.get_month(occurred_at),
        source_id=source_id,
        description=description,
        recorded_by=recorded_by,
    )
    db.add(entry)
    events.publish_change(db, "usage", member_id=member_id)
    return entry


async def delete_entries(db: AsyncSession, *, source_id: UUID) -> None:
    statement = delete(UsageEntry).where(UsageEntry.source_id == source_id).returning(UsageEntry.member_id)
    for member_id in await db.scalars(statement):
        events.publish_change(db, "usage", member_id=member_id)


def select_month_usage() -> AnySelect:
    """Select a row per used or billed service, each with the terms; either side can be null."""
    terms = plan_terms.select_terms(bindparam("member_id"), bindparam("month")).subquery()
    all_totals = overage.select_service_totals()
    totals = all_totals.where(all_totals.selected_columns.month == bindparam("month")).subquery()
    return select(
        terms.c.plan_name, terms.c.allowances, totals.c.service_code, totals.c.used, totals.c.billed_amount
    ).join_from(terms, totals, true(), full=True)


SELECT_MONTH_USAGE = select_month_usage()


async def get_usage(db: AsyncSession, *, member_id: UUID, month: date) -> UsageResponse:
    parameters = {"member_id": member_id, "member_ids": [member_id], "month": month}
    rows = (await db.execute(SELECT_MONTH_USAGE, parameters)).all()
    terms = rows[0] if rows and rows[0].plan_name else None
    allowances = terms.allowances if terms else []
    used = {row.service_code: row.used for row in rows}
    billed = {row.service_code: row.billed_amount for row in rows}
    services = [
        calculate_service_usage(code, used.get(code, ZERO), allowances, billed.get(code, ZERO))
        for code in ServiceCode
    ]
    return UsageResponse(
        month=month,
        period_start=month,
        period_end=get_month_end(month),
        plan_name=terms.plan_name if terms else None,
        services=services,
        overage_amount=sum((service.overage_amount for service in services), ZERO),
    )


async def preview_overage(
    db: AsyncSession, *, member_id: UUID, month: date, service_code: ServiceCode, added_quantity: Decimal
) -> tuple[Decimal, Decimal]:
    """Return the overage quantity and amount that `added_quantity` would add to the month."""
    month_usage = await get_usage(db, member_id=member_id, month=month)
    if month_usage.plan_name is None:
        return ZERO, ZERO
    service = next(service for service in month_usage.services if service.service_code == service_code)
    overage_quantity = max(ZERO, added_quantity - service.remaining)
    return overage_quantity, calculate_amount(overage_quantity, service.unit_price)


def calculate_service_usage(
    service_code: ServiceCode, used: Decimal, allowances: Sequence[Allowance], billed_amount: Decimal
) -> ServiceUsage:
    """Without an allowance for the service, usage is counted and not charged."""
    allowance = next((allowance for allowance in allowances if allowance.service_code == service_code), None)
    included = allowance.included if allowance else ZERO
    unit_price = allowance.unit_price if allowance else ZERO
    overage_quantity = max(ZERO, used - included) if allowance else ZERO
    overage_amount = calculate_amount(overage_quantity, unit_price)
    return ServiceUsage(
        service_code=service_code,
        included=included,
        used=used,
        remaining=max(ZERO, included - used),
        unit_price=unit_price,
        overage_quantity=overage_quantity,
        overage_amount=overage_amount,
        unbilled_amount=overage_amount - billed_amount,
    )


def select_top_services(services: Sequence[ServiceUsage]) -> list[ServiceUsage]:
    return sorted(services, key=get_used_share, reverse=True)[:TOP_SERVICE_COUNT]


def get_used_share(service: ServiceUsage) -> Decimal:
    if service.included:
        return service.used / service.included
    return Decimal("Infinity") if service.used else ZERO
