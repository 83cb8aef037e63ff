"""A company's usage in one month, with each member's share of it."""

from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.database import select_count
from portico.core.pagination import AnySelect
from portico.models.company import Company
from portico.models.member import Member
from portico.models.usage import UsageEntry
from portico.schemas.usage.usage import PooledUsage
from portico.services.common import records
from portico.services.common.actor import Actor
from portico.services.usage import monthly_usage


async def get_pooled_usage(db: AsyncSession, *, actor: Actor, company_id: UUID, month: date) -> PooledUsage:
    company = await records.get_record(db, Company, company_id)
    return PooledUsage(
        **dict(await monthly_usage.get_usage(db, actor=actor, company_id=company_id, month=month)),
        company=company,
        member_count=await db.scalar(select_count(Member.company_id == company_id, Member.active)),
        shares=(await db.execute(select_shares(company_id, month))).all(),
    )


async def get_visible_usage(db: AsyncSession, *, actor: Actor, month: date) -> PooledUsage:
    member = actor.member
    usage = await get_pooled_usage(db, actor=actor, company_id=member.company_id, month=month)
    if not member.is_billing_contact:
        usage.shares = [share for share in usage.shares if share.member_id == member.id]
    return usage


def select_shares(company_id: UUID, month: date) -> AnySelect:
    used = func.sum(UsageEntry.quantity).label("used")
    return (
        select(UsageEntry.service_code, Member.id.label("member_id"), Member.name.label("member_name"), used)
        .join_from(UsageEntry, Member, Member.id == UsageEntry.member_id)
        .where(UsageEntry.company_id == company_id, UsageEntry.month == month)
        .group_by(UsageEntry.service_code, Member.id)
        .order_by(used.desc(), Member.sort_name)
    )
