"""The Clients list and a company's page."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.database import select_count
from portico.core.pagination import AnySelect, fetch_page
from portico.core.search import match_all_words
from portico.models.company import Company
from portico.models.invoice import IS_OPEN, IS_OVERDUE, Invoice
from portico.models.member import Member
from portico.schemas.accounts.companies import CompanyGroup, CompanyPage, CompanyResponse
from portico.services.billing.credit import credit_ledger, credit_notes
from portico.services.billing.invoices import invoice_previews
from portico.services.common import records
from portico.services.common.actor import Actor
from portico.services.usage import account_loading, company_charges, monthly_usage

ACTIVE_MEMBER_COUNT = select_count(Member.company_id == Company.id, Member.active).scalar_subquery()
GROUP_CONDITIONS: dict[CompanyGroup, ColumnElement[bool]] = {
    "active": ACTIVE_MEMBER_COUNT > 0,
    "former": ACTIVE_MEMBER_COUNT == 0,
    "all": true(),
}


def select_companies() -> AnySelect:
    """Select each company's columns, and those that CompanyRow adds."""
    balance = select(func.coalesce(func.sum(Invoice.balance), 0)).where(Invoice.company_id == Company.id)
    return select(
        Company.__table__,
        ACTIVE_MEMBER_COUNT.label("member_count"),
        balance.where(IS_OPEN).label("balance"),
        balance.where(IS_OVERDUE).label("overdue_amount"),
    )


async def list_companies(
    db: AsyncSession, *, group: CompanyGroup, query: str, cursor: str | None
) -> CompanyPage:
    statement = select_companies().where(GROUP_CONDITIONS[group])
    if query:
        employer_ids = select(Member.company_id).where(match_all_words(Member.sort_name, query))
        statement = statement.where(match_all_words(Company.sort_name, query) | Company.id.in_(employer_ids))
    page = await fetch_page(
        db, statement, sort_key=(Company.sort_name, Company.id), cursor=cursor, descending=False
    )
    return CompanyPage.model_validate(page)


async def get_company(db: AsyncSession, *, actor: Actor, company_id: UUID) -> CompanyResponse:
    row = (await db.execute(select_companies().where(Company.id == company_id))).first()
    if row is None:
        raise records.build_not_found_error(Company, company_id)
    account = await account_loading.fetch_account(db, company_id=company_id, currency=actor.center.currency)
    select_members = select(Member).where(Member.company_id == company_id, Member.deleted_at.is_(None))
    return CompanyResponse(
        **row._asdict(),
        credit=await credit_ledger.get_credit(db, company_id=company_id),
        members=(await db.scalars(select_members.order_by(~Member.active, Member.sort_name))).all(),
        subscriptions=await company_charges.list_current_subscriptions(
            db, actor=actor, company_id=company_id
        ),
        pending_items=await company_charges.list_pending_items(db, actor=actor, company_id=company_id),
        credit_notes=await credit_notes.list_credit_notes(db, company_id=company_id),
        next_invoice=await invoice_previews.price_next_invoice(
            db, actor=actor, company_id=company_id, account=account
        ),
        usage=monthly_usage.build_usage(account, actor.current_month),
    )
