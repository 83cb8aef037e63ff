from sqlalchemy import exists

from portico.core.contract import ChangeEvent
from portico.models.member import Member
from portico.models.subscription import Subscription
from portico.services.common import events, locks
from portico.services.common.center import get_center
from portico.services.common.runtime import Runtime
from portico.services.usage import company_charges, subscriptions


async def clear_ended_plans(runtime: Runtime) -> None:
    """Update `Member.plan_id` once the end date of the member's plan has passed."""
    async with runtime.begin_transaction() as db:
        today = (await get_center(db)).get_date(runtime.adapters.clock())
        has_unended_plan = exists().where(
            Subscription.member_id == Member.id, subscriptions.match_unended_subscriptions(today)
        )
        for member in await locks.lock_members(
            db, Member.active, Member.plan_id.is_not(None), ~has_unended_plan
        ):
            await company_charges.update_member_plan(db, member_id=member.id, today=today)
            events.publish_change(db, ChangeEvent.MEMBER, member_id=member.id)
