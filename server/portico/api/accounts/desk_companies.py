from portico.api.common.dependencies import CompanyId, CurrentActor, Cursor, Database, SearchQuery
from portico.api.common.desk_routers import create_desk_router
from portico.models.member import Permission
from portico.schemas.accounts.companies import (
    CompanyGroup,
    CompanyPage,
    CompanyResponse,
    CompanyTodoPage,
    CompanyUpdate,
)
from portico.services.accounts.companies import company_queries, company_todos, company_updates

router = create_desk_router(permission=None)
billing_router = create_desk_router(permission=Permission.BILLING)


@router.get("/companies")
async def list_companies(
    db: Database,
    actor: CurrentActor,
    group: CompanyGroup = "all",
    query: SearchQuery = "",
    cursor: Cursor = None,
) -> CompanyPage:
    return await company_queries.list_companies(db, actor=actor, group=group, query=query, cursor=cursor)


@router.get("/companies/{companyId}")
async def get_company(company_id: CompanyId, db: Database, actor: CurrentActor) -> CompanyResponse:
    return await company_queries.get_company(db, actor=actor, company_id=company_id)


@router.patch("/companies/{companyId}")
async def update_company(
    company_id: CompanyId, body: CompanyUpdate, db: Database, actor: CurrentActor
) -> CompanyResponse:
    return await company_updates.update_company(db, actor=actor, company_id=company_id, request=body)


@billing_router.get("/company-todos")
async def list_company_todos(db: Database, actor: CurrentActor, cursor: Cursor = None) -> CompanyTodoPage:
    return await company_todos.list_todos(db, actor=actor, cursor=cursor)


@billing_router.delete("/companies/{companyId}/todos", status_code=204)
async def complete_company_todos(company_id: CompanyId, db: Database, actor: CurrentActor) -> None:
    await company_todos.complete_todos(db, actor=actor, company_id=company_id)
