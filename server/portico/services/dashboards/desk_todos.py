from collections.abc import Callable

from sqlalchemy import func, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.pagination import AnySelect, fetch_page
from portico.models.member import Permission
from portico.schemas.dashboards.desk_todos import DeskTodoPage
from portico.services.common.actor import Actor
from portico.services.dashboards import todo_sources

# The most urgent source first, each with the permission that it needs.
SOURCES: list[tuple[Callable[[Actor], AnySelect], Permission | None]] = [
    (todo_sources.select_unread_certified_mail, None),
    (todo_sources.select_open_replies, None),
    (todo_sources.select_open_tickets, None),
    (todo_sources.select_open_reports, None),
    (todo_sources.select_mail_requests, None),
    (todo_sources.select_stalled_payments, Permission.BILLING),
    (todo_sources.select_contradicted_payments, Permission.BILLING),
    (todo_sources.select_company_reviews, Permission.BILLING),
]


async def list_todos(db: AsyncSession, *, actor: Actor, cursor: str | None) -> DeskTodoPage:
    """List in the order of SOURCES, and within a source the oldest first."""
    statements = [
        select_source(actor).add_columns(literal(index).label("source_index"))
        for index, (select_source, permission) in enumerate(SOURCES)
        if permission is None or actor.has_permission(permission)
    ]
    todos = select(union_all(*statements).subquery(), func.count().over().label("todo_count")).subquery()
    sort_key = (todos.c.source_index, todos.c.waiting_since, todos.c.record_id)
    page = await fetch_page(db, select(todos), sort_key=sort_key, cursor=cursor, descending=False)
    todo_count = page.items[0].todo_count if page.items else 0
    return DeskTodoPage(items=page.items, next_cursor=page.next_cursor, todo_count=todo_count)
