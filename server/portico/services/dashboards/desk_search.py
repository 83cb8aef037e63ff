from sqlalchemy.ext.asyncio import AsyncSession

from portico.models.member import Permission
from portico.schemas.dashboards.desk_search import DeskSearchResults
from portico.services.accounts import member_search
from portico.services.accounts.companies import company_queries
from portico.services.billing.invoices import desk_invoice_queries
from portico.services.common.actor import Actor


async def search_records(db: AsyncSession, *, actor: Actor, query: str) -> DeskSearchResults:
    members = await member_search.list_members(db, group="all", query=query, cursor=None)
    companies = await company_queries.fetch_company_rows(db, group="all", query=query, cursor=None)
    invoices = None
    if actor.has_permission(Permission.BILLING):
        invoices = await desk_invoice_queries.list_invoices(
            db, status=None, member_id=None, company_id=None, query=query, cursor=None
        )
    return DeskSearchResults(members=members, companies=companies, invoices=invoices)
