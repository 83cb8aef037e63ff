"""Keyset paging. A cursor is the sort key of the last row of a page, as base64-encoded JSON."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Row, Select, SQLColumnExpression, func, literal, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ErrorCode
from portico.core.errors import RuleError

PAGE_SIZE = 25

AnySelect = Select[*tuple[Any, ...]]
AnyRow = Row[*tuple[Any, ...]]

CURSOR_ADAPTER = TypeAdapter(list[Any])
# A cursor is client input: each value must fit its column's PostgreSQL type.
VALUE_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    bool: TypeAdapter(bool),
    int: TypeAdapter(Annotated[int, Field(ge=0, lt=2**31)]),
    str: TypeAdapter(Annotated[str, Field(pattern=r"^[^\x00]*$")]),
    UUID: TypeAdapter(UUID),
    date: TypeAdapter(date),
    datetime: TypeAdapter(
        Annotated[
            AwareDatetime, Field(gt=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC))
        ]
    ),
}


class InvalidCursorError(RuleError):
    code = ErrorCode.INVALID_CURSOR


@dataclass(frozen=True)
class RowPage:
    items: Sequence[AnyRow]
    next_cursor: str | None


@dataclass(frozen=True)
class CountedRowPage(RowPage):
    item_count: int


async def fetch_page(
    db: AsyncSession,
    statement: AnySelect,
    *,
    sort_key: Sequence[SQLColumnExpression[Any]],
    cursor: str | None,
    descending: bool,
) -> RowPage:
    """Fetch the page after `cursor`. The columns of `sort_key` must be non-null and unique together."""
    key_columns: list[ColumnElement[Any]] = [
        column.label(f"sort_key_{index}") for index, column in enumerate(sort_key)
    ]
    if cursor:
        last_key = tuple_(*decode_cursor(cursor, key_columns))
        statement = statement.where(
            tuple_(*sort_key) < last_key if descending else tuple_(*sort_key) > last_key
        )
    ordering = [column.desc() if descending else column.asc() for column in key_columns]
    result = await db.execute(statement.add_columns(*key_columns).order_by(*ordering).limit(PAGE_SIZE + 1))
    rows = result.all()
    if len(rows) <= PAGE_SIZE:
        return RowPage(items=rows, next_cursor=None)
    last_row = rows[PAGE_SIZE - 1]
    return RowPage(items=rows[:PAGE_SIZE], next_cursor=encode_cursor(last_row[-len(sort_key) :]))


async def fetch_counted_page(
    db: AsyncSession,
    statement: AnySelect,
    *,
    sort_key: Sequence[SQLColumnExpression[Any]],
    cursor: str | None,
    descending: bool,
) -> CountedRowPage:
    """Like fetch_page, with the number of rows on all pages. A list of one page needs no second query."""
    page = await fetch_page(db, statement, sort_key=sort_key, cursor=cursor, descending=descending)
    item_count = len(page.items)
    if cursor or page.next_cursor:
        item_count = (await db.execute(select(func.count()).select_from(statement.subquery()))).scalar_one()
    return CountedRowPage(page.items, page.next_cursor, item_count)


def encode_cursor(key_values: Sequence[Any]) -> str:
    return base64.urlsafe_b64encode(to_json(key_values)).decode()


def decode_cursor(cursor: str, key_columns: Sequence[ColumnElement[Any]]) -> list[ColumnElement[Any]]:
    try:
        key_values = CURSOR_ADAPTER.validate_json(base64.urlsafe_b64decode(cursor))
        return [
            literal(VALUE_ADAPTERS[column.type.python_type].validate_python(value), column.type)
            for column, value in zip(key_columns, key_values, strict=True)
        ]
    except ValueError:
        raise InvalidCursorError("cursor is not a nextCursor value of this list") from None
