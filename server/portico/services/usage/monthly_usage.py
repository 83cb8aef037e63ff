from collections.abc import Mapping, Sequence
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.dates import get_month_end
from portico.core.money import ZERO, round_money
from portico.models.invoice_line import LineKind
from portico.models.plan import ServiceCode
from portico.schemas.usage.usage import ServiceUsage, UsageResponse
from portico.services.common.actor import Actor
from portico.services.usage import account_loading, pricing
from portico.services.usage.company_account import CompanyAccount, Source

TOP_SERVICE_COUNT = 3


async def get_usage(db: AsyncSession, *, actor: Actor, company_id: UUID, month: date) -> UsageResponse:
    account = await account_loading.fetch_month_account(
        db, company_id=company_id, month=month, currency=actor.center.currency
    )
    return build_usage(account, month)


def build_usage(account: CompanyAccount, month: date) -> UsageResponse:
    plan_names = sorted({plan.description for plan in account.list_plans(month)})
    unbilled_amounts = pricing.calculate_unbilled_amounts(account, fee_months=(), current_month=month)
    services = [build_service_usage(account, month, code, unbilled_amounts) for code in ServiceCode]
    return UsageResponse(
        month=month,
        period_start=month,
        period_end=get_month_end(month),
        plan_name=" + ".join(plan_names) or None,
        services=services,
        overage_amount=sum((service.overage_amount for service in services), ZERO),
    )


def build_service_usage(
    account: CompanyAccount,
    month: date,
    service_code: ServiceCode,
    unbilled_amounts: Mapping[Source, Decimal],
) -> ServiceUsage:
    plans = account.list_plans(month)
    allowance = pricing.pool_allowances(plans, service_code)
    used = account.used_quantities.get((month, service_code), ZERO)
    return ServiceUsage(
        service_code=service_code,
        included=allowance.included,
        used=used,
        remaining=max(ZERO, allowance.included - used),
        unit_price=allowance.unit_price,
        overage_quantity=max(ZERO, used - allowance.included) if plans else ZERO,
        overage_amount=round_money(pricing.calculate_overage(account, month, service_code), account.currency),
        unbilled_amount=unbilled_amounts.get(Source(LineKind.OVERAGE, None, month, service_code), ZERO),
    )


def get_top_services(services: Sequence[ServiceUsage]) -> list[ServiceUsage]:
    return sorted(services, key=get_used_share, reverse=True)[:TOP_SERVICE_COUNT]


def get_used_share(service: ServiceUsage) -> Decimal:
    if service.included:
        return service.used / service.included
    return Decimal("Infinity") if service.used else ZERO
