from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, func, select
from sqlalchemy.orm import Mapped, mapped_column

from portico.models.base import Base, Versioned
from portico.models.member import Member


class StandingAction(StrEnum):
    HOLD = "hold"
    SCAN = "scan"
    FORWARD = "forward"


class MailInstruction(Versioned, Base):
    """What reception does with a member's new mail. Without a row, it is held."""

    __tablename__ = "mail_instructions"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), primary_key=True)
    action: Mapped[StandingAction]
    forward_address: Mapped[str | None]


# A column for a select from Member.
STANDING_MAIL_ACTION = func.coalesce(
    select(MailInstruction.action).where(MailInstruction.member_id == Member.id).scalar_subquery(),
    StandingAction.HOLD.value,
).label("standing_mail_action")
