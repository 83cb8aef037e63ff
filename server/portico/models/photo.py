from sqlalchemy.orm import Mapped

from portico.models.base import Record


class Photo(Record):
    """Two JPEG renditions. A photo is never updated, so its URL can be cached indefinitely."""

    __tablename__ = "photos"

    content: Mapped[bytes]
    thumbnail: Mapped[bytes]
