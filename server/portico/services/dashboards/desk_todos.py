from functools import cache

from sqlalchemy import Subquery, func, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.pagination import fetch_page
from portico.models.member import Permission
from portico.schemas.dashboards.desk_todos import DeskTodoPage
from portico.services.common.actor import Actor
from portico.services.dashboards import todo_sources


async def list_todos(db: AsyncSession, *, actor: Actor, cursor: str | None) -> DeskTodoPage:
    """List the most urgent source first, and within a source the oldest first."""
    todos = select_todos(has_billing=actor.has_permission(Permission.BILLING))
    statement = select(todos).params(
        actor_id=actor.member.id,
        now=actor.now,
        today=actor.today,
        utc_offset=actor.now.astimezone(actor.center.zone).utcoffset(),
    )
    sort_key = (todos.c.source_index, todos.c.waiting_since, todos.c.record_id)
    page = await fetch_page(db, statement, sort_key=sort_key, cursor=cursor, descending=False)
    todo_count = page.items[0].todo_count if page.items else 0
    return DeskTodoPage(items=page.items, next_cursor=page.next_cursor, todo_count=todo_count)


@cache
def select_todos(*, has_billing: bool) -> Subquery:
    sources = [
        todo_sources.select_unread_certified_mail(),
        todo_sources.select_open_replies(),
        todo_sources.select_open_tickets(has_billing=has_billing),
        todo_sources.select_open_reports(),
        todo_sources.select_mail_requests(),
    ]
    if has_billing:
        sources += [
            todo_sources.select_stalled_payments(),
            todo_sources.select_contradicted_payments(),
            todo_sources.select_company_reviews(),
        ]
    todos = union_all(
        *(source.add_columns(literal(index).label("source_index")) for index, source in enumerate(sources))
    )
    return select(todos.subquery(), func.count().over().label("todo_count")).subquery()
