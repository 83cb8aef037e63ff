from sqlalchemy import Date, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.models.company import Company
from portico.models.member import Member, Role
from portico.models.plan import Plan
from portico.models.subscription import Subscription
from portico.services.common.actor import Actor
from portico.services.common.csv_files import build_csv


async def export_members(db: AsyncSession, *, actor: Actor) -> bytes:
    """Write a file that the import reads, with each company's billing contacts first.

    It has no staff, inactive members or balances, which an import would invite as members or bill again.
    """
    covers_any_day = func.coalesce(Subscription.end_date, Subscription.start_date) >= Subscription.start_date
    start_date = select(func.min(Subscription.start_date)).where(
        Subscription.member_id == Member.id, covers_any_day
    )
    statement = (
        select(
            Member.email.label("Email"),
            Member.name.label("Name"),
            Company.name.label("Company"),
            Plan.name.label("Plan"),
            Member.phone.label("Phone"),
            start_date.label("Start date"),
            Company.billing_address.label("Billing address"),
            Company.tax_id.label("Tax ID"),
            Company.purchase_order.label("Purchase order"),
            Company.billing_email.label("Billing email"),
            case((Member.is_billing_contact, "yes"), else_="no").label("Billing contact"),
            func.least(Member.end_date, Company.end_date, type_=Date).label("Last day"),
        )
        .join_from(Member, Company)
        .outerjoin(Plan, Plan.id == Member.plan_id)
        .where(Member.active, Member.role == Role.MEMBER)
        .order_by(
            Company.sort_name, Company.id, Member.is_billing_contact.desc(), Member.sort_name, Member.id
        )
    )
    return await build_csv(db, statement, actor.center)
