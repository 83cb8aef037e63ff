from portico.api.common.dependencies import CurrentActor, Cursor, Database, SearchQuery
from portico.api.common.desk_routers import create_desk_router
from portico.schemas.dashboards.desk_agenda import DeskAgenda
from portico.schemas.dashboards.desk_search import DeskSearchResults
from portico.schemas.dashboards.desk_summary import DeskSummary
from portico.schemas.dashboards.desk_todos import DeskTodoPage
from portico.services.dashboards import desk_agenda, desk_search, desk_summary, desk_todos

router = create_desk_router(permission=None)


@router.get("/summary")
async def get_desk_summary(db: Database, actor: CurrentActor) -> DeskSummary:
    return await desk_summary.get_desk_summary(db, actor=actor)


@router.get("/todos")
async def list_desk_todos(db: Database, actor: CurrentActor, cursor: Cursor = None) -> DeskTodoPage:
    return await desk_todos.list_todos(db, actor=actor, cursor=cursor)


@router.get("/agenda")
async def get_desk_agenda(db: Database, actor: CurrentActor) -> DeskAgenda:
    return await desk_agenda.get_agenda(db, actor=actor)


@router.get("/search")
async def search_desk(db: Database, actor: CurrentActor, query: SearchQuery = "") -> DeskSearchResults:
    return await desk_search.search_records(db, actor=actor, query=query)
