"""Runs the statements of the busiest routes, which are built once and take their values by `bindparam`.

See "Prebuilt statements" in docs/performance.md. Any other query is built in the function that runs it.
"""

from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import Any, TypeAlias, TypeVar
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    CursorResult,
    DateTime,
    Executable,
    SQLColumnExpression,
    Uuid,
    any_,
    bindparam,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from portico.core.pagination import AnyRow

ValueT = TypeVar("ValueT")
# The argument of a condition that prebuilt and ordinary statements share.
Bindable: TypeAlias = ValueT | BindParameter[ValueT]
NOW: BindParameter[datetime] = bindparam("now", type_=DateTime(timezone=True))


def match_any_id(column: SQLColumnExpression[UUID], parameter_name: str) -> ColumnElement[bool]:
    """Match a list of ids. Unlike `in_`, it is one prepared statement for every length of the list."""
    return column == any_(bindparam(parameter_name, type_=ARRAY(Uuid)))


async def fetch_rows(db: AsyncSession, statement: Executable, **values: object) -> Sequence[AnyRow]:
    """Return plain columns: neither entities nor bundles, since it bypasses the ORM."""
    return (await db.run_sync(flush_and_execute, statement, values)).all()


async def execute_write(db: AsyncSession, statement: Executable, **values: object) -> None:
    """Leave the session's entities as they are, since it bypasses the ORM."""
    await db.run_sync(flush_and_execute, statement, values)


def flush_and_execute(
    session: Session, statement: Executable, values: Mapping[str, object]
) -> CursorResult[*tuple[Any, ...]]:
    session.flush()
    return session.connection().execute(statement, values)
