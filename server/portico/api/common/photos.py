"""What the routes that take or serve a photo share."""

import asyncio
from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, File, Path, Response

from portico.api.common.dependencies import CurrentActor, Database

# An upload route passes this as its `max_body_size`.
MAX_PHOTO_BYTES = 15 * 1024 * 1024
DECODER_LOCK = asyncio.Lock()

PhotoId = Annotated[UUID, Path(alias="photoId")]
PhotoFile = Annotated[bytes, File(description="JPEG, PNG, WebP or HEIC.")]


async def acquire_decoder(file: PhotoFile, db: Database, _actor: CurrentActor) -> AsyncIterator[bytes]:
    """Admit one authenticated upload at a time. The others wait with no database connection."""
    # Returns the connection of the session check to the pool.
    await db.commit()
    async with DECODER_LOCK:
        yield file


# Commits, so a route must declare it before any dependency that locks or writes a row.
PhotoUpload = Annotated[bytes, Depends(acquire_decoder, scope="function")]


class PhotoResponse(Response):
    media_type = "image/jpeg"

    def __init__(self, content: bytes, status_code: int = 200) -> None:
        super().__init__(content, status_code, {"Cache-Control": "private, max-age=31536000, immutable"})
