import asyncio
from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from typing import Literal
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.errors import NotFoundError
from portico.core.images import build_renditions
from portico.models.photo import Photo

# One thread, so that a worker never holds more than one decoded photo in memory.
DECODER = ThreadPoolExecutor(max_workers=1)

PhotoSize = Literal["full", "thumbnail"]


async def create_photo(db: AsyncSession, *, content: bytes) -> UUID:
    full_size, thumbnail = await asyncio.get_running_loop().run_in_executor(
        DECODER, build_renditions, content
    )
    photo = Photo(content=full_size, thumbnail=thumbnail)
    db.add(photo)
    await db.flush()
    return photo.id


async def is_duplicate(db: AsyncSession, *, photo_id: UUID, other_ids: Iterable[UUID]) -> bool:
    content = select(Photo.content).where(Photo.id == photo_id).correlate(None).scalar_subquery()
    return bool(await db.scalar(select(exists().where(Photo.id.in_(other_ids), Photo.content == content))))


async def delete_photo(db: AsyncSession, *, photo_id: UUID | None) -> None:
    await delete_photos(db, photo_ids=[photo_id])


async def delete_photos(db: AsyncSession, *, photo_ids: Iterable[UUID | None]) -> None:
    if stored_ids := [photo_id for photo_id in photo_ids if photo_id]:
        await db.execute(delete(Photo).where(Photo.id.in_(stored_ids)))


async def get_photo_content(
    db: AsyncSession, *, photo_id: UUID, size: PhotoSize, access_rule: ColumnElement[bool]
) -> bytes:
    """Return a JPEG. `access_rule` is an EXISTS condition on the record that owns the photo."""
    column = Photo.content if size == "full" else Photo.thumbnail
    content = await db.scalar(select(column).where(Photo.id == photo_id, access_rule))
    if content is None:
        raise NotFoundError(f"photo_id={photo_id} does not exist")
    return content
