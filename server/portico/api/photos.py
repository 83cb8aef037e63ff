"""What the routes that take or serve a photo share."""

from typing import Annotated
from uuid import UUID

from fastapi import File, Path, Response

# An upload route passes this as its `max_body_size`.
MAX_PHOTO_BYTES = 15 * 1024 * 1024

PhotoId = Annotated[UUID, Path(alias="photoId")]
PhotoUpload = Annotated[bytes, File(description="JPEG, PNG, WebP or HEIC.")]


class PhotoResponse(Response):
    media_type = "image/jpeg"

    def __init__(self, content: bytes, status_code: int = 200) -> None:
        super().__init__(content, status_code, {"Cache-Control": "private, max-age=31536000, immutable"})
