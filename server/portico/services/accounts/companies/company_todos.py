"""The companies that staff must look at because someone has left."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.core.contract import ChangeEvent
from portico.core.pagination import AnyRow, fetch_page
from portico.models.company import Company, CompanyTodo, TodoReason
from portico.models.member import Member
from portico.schemas.accounts.companies import CompanyTodoPage, CompanyTodoResponse
from portico.services.accounts.companies import company_queries
from portico.services.audit import audit_log
from portico.services.common import events, locks
from portico.services.common.actor import Actor


async def schedule_end_date(
    db: AsyncSession, *, company_id: UUID, member_id: UUID | None, end_date: date | None
) -> None:
    """Replace the to-do for the last day of a member, or of the company if `member_id` is None."""
    is_same_subject = (
        CompanyTodo.member_id == member_id
        if member_id
        else (CompanyTodo.company_id == company_id) & CompanyTodo.member_id.is_(None)
    )
    await db.execute(
        delete(CompanyTodo).where(CompanyTodo.reason == TodoReason.END_DATE_PASSED, is_same_subject)
    )
    if end_date:
        db.add(
            CompanyTodo(
                company_id=company_id,
                member_id=member_id,
                reason=TodoReason.END_DATE_PASSED,
                due_date=end_date + timedelta(days=1),
            )
        )


def add_todo(db: AsyncSession, *, actor: Actor, company_id: UUID, reason: TodoReason) -> None:
    db.add(CompanyTodo(company_id=company_id, reason=reason, due_date=actor.today))


async def review_billing_contacts(db: AsyncSession, *, actor: Actor, company_id: UUID) -> None:
    """Call after the people or the billing contacts of a locked company have changed."""
    reason = TodoReason.NO_BILLING_CONTACT
    await db.execute(
        delete(CompanyTodo).where(CompanyTodo.company_id == company_id, CompanyTodo.reason == reason)
    )
    has_contact = await db.scalar(
        select(exists().where(Member.company_id == company_id, Member.is_billing_contact, Member.active))
    )
    if not has_contact and await has_open_amounts(db, actor=actor, company_id=company_id):
        add_todo(db, actor=actor, company_id=company_id, reason=reason)


async def has_open_amounts(db: AsyncSession, *, actor: Actor, company_id: UUID) -> bool:
    company = await company_queries.get_company(db, actor=actor, company_id=company_id)
    return bool(
        company.balance
        or company.credit
        or company.deposit
        or (company.next_invoice and company.next_invoice.lines)
    )


async def list_todos(db: AsyncSession, *, actor: Actor, cursor: str | None) -> CompanyTodoPage:
    """List each company once, with all of its causes."""
    is_due = CompanyTodo.due_date <= actor.today
    statement = company_queries.SELECT_COMPANIES_WITH_FUNDS.where(
        Company.id.in_(select(CompanyTodo.company_id).where(is_due))
    )
    page = await fetch_page(
        db, statement, sort_key=(Company.sort_name, Company.id), cursor=cursor, descending=False
    )
    causes_by_company: dict[UUID, list[AnyRow]] = {company.id: [] for company in page.items}
    select_causes = (
        select(CompanyTodo.company_id, CompanyTodo.reason, Member.name.label("member_name"))
        .outerjoin_from(CompanyTodo, Member)
        .where(is_due, CompanyTodo.company_id.in_(causes_by_company))
        .order_by(CompanyTodo.due_date, CompanyTodo.reason)
    )
    for cause in await db.execute(select_causes):
        causes_by_company[cause.company_id].append(cause)
    items = [
        CompanyTodoResponse(**company._asdict(), causes=causes_by_company[company.id])
        for company in page.items
    ]
    return CompanyTodoPage(items=items, next_cursor=page.next_cursor)


async def complete_todos(db: AsyncSession, *, actor: Actor, company_id: UUID) -> None:
    company = await locks.lock_company(db, company_id=company_id)
    await db.execute(
        delete(CompanyTodo).where(CompanyTodo.company_id == company.id, CompanyTodo.due_date <= actor.today)
    )
    await audit_log.add_event(db, actor, AuditAction.COMPANY_REVIEWED, company)
    events.publish_event(db, ChangeEvent.COMPANY, channels=[events.STAFF_CHANNEL])
