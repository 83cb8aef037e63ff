import asyncio
from io import BytesIO
from typing import Literal
from uuid import UUID

from PIL import Image, ImageOps
from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.errors import NotFoundError
from portico.models.photo import Photo

FULL_SIZE_PIXELS = 1600
THUMBNAIL_SIZE_PIXELS = 360
JPEG_QUALITY = 82

PhotoSize = Literal["full", "thumbnail"]


async def create_photo(db: AsyncSession, *, content: bytes) -> UUID:
    photo = await asyncio.to_thread(build_photo, content)
    db.add(photo)
    await db.flush()
    return photo.id


async def get_photo_content(
    db: AsyncSession, *, photo_id: UUID, size: PhotoSize, access_rule: ColumnElement[bool]
) -> bytes:
    """Return a JPEG. `access_rule` is an EXISTS condition on the record that owns the photo."""
    column = Photo.content if size == "full" else Photo.thumbnail
    content = await db.scalar(select(column).where(Photo.id == photo_id, access_rule))
    if content is None:
        raise NotFoundError(f"photo_id={photo_id} does not exist")
    return content


def build_photo(content: bytes) -> Photo:
    image = ImageOps.exif_transpose(Image.open(BytesIO(content))).convert("RGB")
    image.info.clear()
    return Photo(
        content=encode_jpeg(image, FULL_SIZE_PIXELS), thumbnail=encode_jpeg(image, THUMBNAIL_SIZE_PIXELS)
    )


def encode_jpeg(image: Image.Image, max_size_pixels: int) -> bytes:
    """Shrink `image` in place to fit `max_size_pixels`, and encode it."""
    image.thumbnail((max_size_pixels, max_size_pixels))
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
