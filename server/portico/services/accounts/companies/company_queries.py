"""The Clients list and a company's page."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.database import select_count
from portico.core.pagination import AnySelect, RowPage, fetch_page
from portico.core.search import match_all_words
from portico.models.company import Company
from portico.models.credit import CreditEntry
from portico.models.invoice import IS_OPEN, IS_OVERDUE, Invoice
from portico.models.member import Member, Permission
from portico.models.money_movement import MoneyMovement
from portico.models.plan import Plan
from portico.models.subscription import Subscription
from portico.schemas.accounts.companies import CompanyGroup, CompanyPage, CompanyResponse
from portico.services.billing.credit import credit_ledger, credit_notes, movement_queries
from portico.services.billing.invoices import invoice_previews
from portico.services.common import records
from portico.services.common.actor import Actor
from portico.services.usage import account_loading, company_charges, monthly_usage

ACTIVE_MEMBER_COUNT = select_count(Member.company_id == Company.id, Member.active).scalar_subquery()
GROUP_CONDITIONS: dict[CompanyGroup, ColumnElement[bool]] = {
    "active": ACTIVE_MEMBER_COUNT > 0,
    "overdue": Company.id.in_(select(Invoice.company_id).where(IS_OVERDUE)),
    "leaving": Company.end_date.is_not(None) & (ACTIVE_MEMBER_COUNT > 0),
    "former": ACTIVE_MEMBER_COUNT == 0,
    "all": true(),
}
SELECT_BALANCE = select(func.coalesce(func.sum(Invoice.balance), 0)).where(Invoice.company_id == Company.id)
SELECT_CONTACT = (
    select(Member.name)
    .outerjoin_from(Member, Plan, Plan.id == Member.plan_id)
    .where(Member.company_id == Company.id, Member.active)
    .order_by(~Member.is_billing_contact, Member.sort_name, Member.id)
    .limit(1)
)
SELECT_START_DATE = select(func.min(Subscription.start_date)).where(
    Subscription.company_id == Company.id,
    Subscription.end_date.is_(None) | (Subscription.end_date >= Subscription.start_date),
)
# Each company's columns, and those that CompanyRow adds.
SELECT_COMPANIES: AnySelect = select(
    Company.__table__,
    SELECT_START_DATE.label("start_date"),
    SELECT_CONTACT.label("contact_name"),
    SELECT_CONTACT.with_only_columns(Plan.name).label("contact_plan_name"),
    select(func.min(Invoice.due_date))
    .where(Invoice.company_id == Company.id, IS_OPEN)
    .label("next_due_date"),
    ACTIVE_MEMBER_COUNT.label("member_count"),
    SELECT_BALANCE.where(IS_OPEN).label("balance"),
    SELECT_BALANCE.where(IS_OVERDUE).label("overdue_amount"),
)
SELECT_COMPANIES_WITH_FUNDS = SELECT_COMPANIES.add_columns(
    credit_ledger.SELECT_CREDIT.where(CreditEntry.company_id == Company.id).label("credit"),
    movement_queries.select_movement_sum("deposit")
    .where(MoneyMovement.company_id == Company.id)
    .label("deposit"),
)


def match_companies(query: str) -> ColumnElement[bool]:
    """Match a company by its name, a member's name or the start of its office number."""
    if not query:
        return true()
    employer_ids = select(Member.company_id).where(match_all_words(Member.search_text, query))
    return (
        match_all_words(Company.sort_name, query)
        | Company.id.in_(employer_ids)
        | Company.office_number.istartswith(query.lower().removeprefix("office "), autoescape=True)
    )


async def fetch_company_rows(
    db: AsyncSession, *, group: CompanyGroup, query: str, cursor: str | None
) -> RowPage:
    statement = SELECT_COMPANIES.where(GROUP_CONDITIONS[group], match_companies(query))
    return await fetch_page(
        db, statement, sort_key=(Company.sort_name, Company.id), cursor=cursor, descending=False
    )


async def list_companies(
    db: AsyncSession, *, actor: Actor, group: CompanyGroup, query: str, cursor: str | None
) -> CompanyPage:
    if group == "overdue":
        actor.require_permission(Permission.BILLING)
    page = await fetch_company_rows(db, group=group, query=query, cursor=cursor)
    select_counts = select(
        func.count(Company.id).label("company_count"),
        func.count().filter(GROUP_CONDITIONS["overdue"]).label("overdue_count"),
        func.count().filter(GROUP_CONDITIONS["leaving"]).label("leaving_count"),
    ).where(match_companies(query))
    counts = (await db.execute(select_counts)).one()
    return CompanyPage(items=page.items, next_cursor=page.next_cursor, **counts._asdict())


async def get_company(db: AsyncSession, *, actor: Actor, company_id: UUID) -> CompanyResponse:
    row = (await db.execute(SELECT_COMPANIES_WITH_FUNDS.where(Company.id == company_id))).first()
    if row is None:
        raise records.build_not_found_error(Company, company_id)
    account = await account_loading.fetch_account(db, company_id=company_id, currency=actor.center.currency)
    select_members = select(Member).where(Member.company_id == company_id, Member.deleted_at.is_(None))
    return CompanyResponse(
        **row._asdict(),
        members=(await db.scalars(select_members.order_by(~Member.active, Member.sort_name))).all(),
        subscriptions=await company_charges.list_current_subscriptions(
            db, actor=actor, company_id=company_id
        ),
        pending_items=await company_charges.list_pending_items(db, actor=actor, company_id=company_id),
        credit_notes=await credit_notes.list_credit_notes(db, company_id=company_id),
        next_invoice=await invoice_previews.price_next_invoice(
            db, actor=actor, company_id=company_id, account=account
        ),
        usage=await monthly_usage.get_usage(
            db, actor=actor, company_id=company_id, month=actor.current_month
        ),
    )
