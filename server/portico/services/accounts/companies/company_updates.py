from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.core.contract import ChangeEvent
from portico.models.company import Company
from portico.models.member import Member
from portico.schemas.accounts.companies import CompanyResponse, CompanyUpdate
from portico.services.accounts import field_permissions
from portico.services.accounts.companies import company_queries, company_todos, memberships
from portico.services.audit import audit_log
from portico.services.common import companies, events, locks, members
from portico.services.common.actor import Actor
from portico.services.common.versions import advance_version


async def update_company(
    db: AsyncSession, *, actor: Actor, company_id: UUID, request: CompanyUpdate
) -> CompanyResponse:
    company_members = await locks.lock_members(
        db, Member.company_id == company_id, Member.deleted_at.is_(None)
    )
    company = await locks.lock_company(db, company_id=company_id)
    # First, so that a colleague's edit of a restricted field is a conflict rather than a refusal.
    advance_version(company, request)
    field_permissions.authorize_company_update(actor, company, request)
    old_values = audit_log.read_values(company)
    for field_name, value in request.model_dump().items():
        setattr(company, field_name, value)
    await rename_company(db, company=company, name=company.name)
    if company.end_date != old_values["end_date"]:
        await company_todos.schedule_end_date(
            db, company_id=company.id, member_id=None, end_date=company.end_date
        )
        for member in company_members:
            await memberships.cancel_bookings_after(db, actor=actor, member=member, end_date=company.end_date)
    if audit_log.read_values(company) != old_values:
        await audit_log.add_event(db, actor, AuditAction.COMPANY_UPDATED, company, old_values=old_values)
    events.publish_company_change(db, ChangeEvent.COMPANY, company_id=company.id)
    return await company_queries.get_company(db, actor=actor, company_id=company.id)


async def rename_company(db: AsyncSession, *, company: Company, name: str) -> None:
    """Rename the locked `company`, and the copy of its name on its locked members."""
    companies.set_name(company, name)
    for member in await db.scalars(
        select(Member).where(
            Member.company_id == company.id, Member.company != name, Member.deleted_at.is_(None)
        )
    ):
        member.company = name
        members.update_search_columns(member)
