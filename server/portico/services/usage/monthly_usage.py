from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.dates import get_month_end
from portico.core.money import ZERO, calculate_amount
from portico.models.plan import Allowance, ServiceCode
from portico.schemas.usage.usage import ServiceUsage, UsageResponse
from portico.services.usage import overage, plan_terms

TOP_SERVICE_COUNT = 3


async def get_usage(db: AsyncSession, *, member_id: UUID, month: date) -> UsageResponse:
    terms = await plan_terms.get_terms(db, member_id=member_id, month=month)
    totals = await overage.fetch_month_totals(db, member_id=member_id, month=month)
    allowances = terms.allowances if terms else []
    used = {row.service_code: row.used for row in totals}
    billed = {row.service_code: row.billed_amount for row in totals}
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


def get_top_services(services: Sequence[ServiceUsage]) -> list[ServiceUsage]:
    return sorted(services, key=get_used_share, reverse=True)[:TOP_SERVICE_COUNT]


def get_used_share(service: ServiceUsage) -> Decimal:
    if service.included:
        return service.used / service.included
    return Decimal("Infinity") if service.used else ZERO
