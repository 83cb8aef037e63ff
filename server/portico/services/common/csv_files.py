import codecs
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.pagination import AnyRow, AnySelect
from portico.documents.csv_rows import encode_rows
from portico.models.center import Center

# Other requests run between batches, so this bounds how long an export holds the event loop.
BATCH_ROW_COUNT = 200


async def build_csv(db: AsyncSession, statement: AnySelect, center: Center) -> bytes:
    """Write the rows of `statement`, with its columns' labels as the header."""
    result = await db.stream(statement.execution_options(yield_per=BATCH_ROW_COUNT))
    # Excel reads UTF-8 only after a byte-order mark.
    chunks = [codecs.BOM_UTF8, encode_rows([result.keys()])]
    async for rows in result.partitions():
        chunks.append(encode_rows(convert_instants_to_dates(row, center) for row in rows))
    return b"".join(chunks)


def convert_instants_to_dates(row: AnyRow, center: Center) -> list[object]:
    return [center.get_date(value) if isinstance(value, datetime) else value for value in row]
