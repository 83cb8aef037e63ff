"""What the routes that take or serve a photo share."""

from typing import Annotated, BinaryIO
from uuid import UUID

from fastapi import APIRouter, Depends, File, Path, Response, UploadFile
from fastapi.routing import APIRoute

MAX_PHOTO_BYTES = 15 * 1024 * 1024

PhotoId = Annotated[UUID, Path(alias="photoId")]


async def get_photo_file(
    file: Annotated[UploadFile, File(description="JPEG, PNG, WebP or HEIC.")],
) -> BinaryIO:
    """Return the temporary file, so that a photo over 1 MB waits for the decoder on disk."""
    return file.file


PhotoFile = Annotated[BinaryIO, Depends(get_photo_file)]


class PhotoUploadRoute(APIRoute):
    """Marks the routes whose 413 has the code `photo_file_too_large`."""


class PhotoResponse(Response):
    media_type = "image/jpeg"

    def __init__(self, content: bytes, status_code: int = 200) -> None:
        super().__init__(content, status_code, {"Cache-Control": "private, max-age=31536000, immutable"})


def create_photo_upload_router(prefix: str) -> APIRouter:
    return APIRouter(prefix=prefix, route_class=PhotoUploadRoute, max_body_size=MAX_PHOTO_BYTES)
