from datetime import timedelta
from decimal import Decimal

from dev.demo.context import DemoContext
from portico.models.plan import ServiceCode
from portico.services import usage

# Age in days, service and quantity. The copies exceed the busy member's allowance by 40.
BUSY_MEMBER_ENTRIES = (
    (7, ServiceCode.COPIES, 150),
    (2, ServiceCode.COPIES, 90),
    (5, ServiceCode.GUEST_PASSES, 1),
)


async def seed_usage(context: DemoContext) -> None:
    month_start = context.get_instant(context.current_month, "00:00")
    for age_days, service_code, quantity in BUSY_MEMBER_ENTRIES:
        usage.add_entry(
            context.db,
            center=context.center,
            member_id=context.busy_member.id,
            service_code=service_code,
            quantity=Decimal(quantity),
            occurred_at=max(month_start, context.now - timedelta(days=age_days)),
            source_id=None,
        )
