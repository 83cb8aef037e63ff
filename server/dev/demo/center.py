from decimal import Decimal

from sqlalchemy.ext.asyncio import AsyncSession

from portico.models.center import Center
from portico.models.plan import Plan, ServiceCode
from portico.schemas.usage.plans import AllowanceRequest
from portico.services.usage import plans

# Monthly fee, then the included room hours, copies, mail items and guest passes.
PLANS = {
    "Virtual Office": ("90.00", (2, 50, 30, 1)),
    "Dedicated Desk": ("280.00", (6, 100, 15, 2)),
    "Private Office": ("470.00", (10, 200, 20, 4)),
}
UNIT_PRICES = ("20.00", "0.15", "1.50", "12.00")


async def create_center(db: AsyncSession) -> Center:
    center = Center(
        name="Harbor Point Business Center",
        legal_address="48 Wharf Street, Suite 100\nPortland, ME 04101",
        tax_id="00-4821735",
        contact_email="reception@harborpoint.example",
        contact_phone="+1 207 555 0100",
        time_zone="America/New_York",
        currency="USD",
        tax_percent=Decimal(16),
        transfer_instructions="Alder Street Bank\nAccount 000123456789, routing 000000000",
    )
    db.add(center)
    await db.flush()
    return center


async def create_plans(db: AsyncSession) -> dict[str, Plan]:
    plans_by_name = {
        name: Plan(
            name=name,
            monthly_fee=Decimal(monthly_fee),
            allowance_set_id=plans.add_allowance_set(db, build_allowances(included_counts)),
        )
        for name, (monthly_fee, included_counts) in PLANS.items()
    }
    db.add_all(plans_by_name.values())
    await db.flush()
    return plans_by_name


def build_allowances(included_counts: tuple[int, ...]) -> list[AllowanceRequest]:
    return [
        AllowanceRequest(service_code=service_code, included=included, unit_price=unit_price)
        for service_code, included, unit_price in zip(ServiceCode, included_counts, UNIT_PRICES, strict=True)
    ]
