from typing import Any

from sqlalchemy import Subquery, func, select
from sqlalchemy.ext.asyncio import AsyncSession


async def fetch_totals(db: AsyncSession, rows: Subquery) -> dict[str, Any]:
    """Return the `item_count` and `total` of a list whose rows have an `amount`."""
    statement = select(
        func.count().label("item_count"), func.coalesce(func.sum(rows.c.amount), 0).label("total")
    )
    return (await db.execute(statement)).one()._asdict()
