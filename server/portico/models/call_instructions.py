from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from portico.models.base import Base, Versioned


class CallInstructions(Versioned, Base):
    """How reception handles a member's calls."""

    __tablename__ = "call_instructions"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), primary_key=True)
    # Null once removed. The row stays, so that its version is never reused.
    text: Mapped[str | None]
    # The last day on which the instructions apply; null if they do not expire.
    until_date: Mapped[date | None]
