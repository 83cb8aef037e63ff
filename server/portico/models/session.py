from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from portico.models.base import Record


class MemberSession(Record):
    """Deleting the row revokes the token that names it."""

    __tablename__ = "sessions"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    expires_at: Mapped[datetime]


class SignOutReason(StrEnum):
    MEMBER_REQUEST = "member_request"
    STAFF_REQUEST = "staff_request"
    EMAIL_CHANGED = "email_changed"
    DEACTIVATED = "deactivated"
    ACCOUNT_DELETED = "account_deleted"


class RevokedSession(Record):
    """Has the `id` and `expires_at` of a deleted MemberSession. It names no member."""

    __tablename__ = "revoked_sessions"

    reason: Mapped[SignOutReason]
    expires_at: Mapped[datetime]


class SignInCode(Record):
    """Rows outlive their code by a day, because the rate limits count them."""

    __tablename__ = "sign_in_codes"
    __table_args__ = (Index(None, "email", "created_at"),)

    email: Mapped[str]
    code_hash: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(index=True)
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    is_used: Mapped[bool] = mapped_column(default=False)
    is_mailed_to_unregistered: Mapped[bool]
