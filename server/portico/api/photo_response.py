from typing import Annotated
from uuid import UUID

from fastapi import Path, Response

PhotoId = Annotated[UUID, Path(alias="photoId")]


class PhotoResponse(Response):
    media_type = "image/jpeg"

    def __init__(self, content: bytes, status_code: int = 200) -> None:
        super().__init__(content, status_code, {"Cache-Control": "private, max-age=31536000, immutable"})
