import asyncio

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.database import report_unavailable

CHECK_TIMEOUT_SECONDS = 5


async def check_database(db: AsyncSession) -> None:
    try:
        async with asyncio.timeout(CHECK_TIMEOUT_SECONDS):
            await db.execute(select(1))
    except TimeoutError as error:
        raise report_unavailable(error) from error
