import asyncio
from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from typing import BinaryIO, Literal
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.errors import NotFoundError
from portico.core.images import Renditions, build_renditions
from portico.models.center import Center
from portico.models.mail_notice import MailNotice
from portico.models.member import Member
from portico.models.photo import Photo
from portico.models.room import Room

# One thread, so that a worker never holds more than one decoded photo in memory.
DECODER = ThreadPoolExecutor(max_workers=1)

PhotoSize = Literal["full", "thumbnail"]


async def decode_photo(file: BinaryIO) -> Renditions:
    """Wait for the decoder. Call this outside a transaction, so that the wait holds no connection."""
    return await asyncio.get_running_loop().run_in_executor(DECODER, build_renditions, file)


async def create_photo(db: AsyncSession, *, renditions: Renditions) -> UUID:
    photo = Photo(content=renditions.full_size, thumbnail=renditions.thumbnail)
    db.add(photo)
    await db.flush()
    return photo.id


async def replace_photo(
    db: AsyncSession, *, owner: Center | Member | Room | MailNotice, renditions: Renditions | None
) -> None:
    """Replace the photo of the locked `owner`, or remove it if `renditions` is None."""
    previous_photo_id = owner.photo_id
    owner.photo_id = await create_photo(db, renditions=renditions) if renditions else None
    await delete_photos(db, photo_ids=[previous_photo_id])


async def has_same_content(db: AsyncSession, *, photo_ids: list[UUID], renditions: Renditions) -> bool:
    """Return whether any of the photos equals `renditions`."""
    statement = select(Photo.id).where(Photo.id.in_(photo_ids), Photo.content == renditions.full_size)
    return await db.scalar(statement) is not None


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
