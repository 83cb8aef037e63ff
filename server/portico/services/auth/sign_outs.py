"""Signs a member out on every phone, and tells each of those phones why."""

from datetime import datetime
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.errors import AuthenticationError
from portico.models.session import MemberSession, RevokedSession, SignOutReason
from portico.schemas.auth.sessions import SignOutReasonResponse
from portico.services.auth import sessions
from portico.services.common import locks
from portico.services.common.actor import Actor


async def sign_out_everywhere(
    db: AsyncSession, *, member_id: UUID, reason: SignOutReason, kept_session_id: UUID | None = None
) -> None:
    """Revoke the sessions of a locked member."""
    condition = (MemberSession.member_id == member_id) & (MemberSession.id != kept_session_id)
    for session in await db.scalars(select(MemberSession).where(condition)):
        db.add(RevokedSession(id=session.id, reason=reason, expires_at=session.expires_at))
    await sessions.delete_sessions(db, condition)


async def sign_out_actor_everywhere(db: AsyncSession, *, actor: Actor) -> None:
    await locks.lock_member(db, member_id=actor.member.id)
    await sign_out_everywhere(db, member_id=actor.member.id, reason=SignOutReason.MEMBER_REQUEST)


async def get_reason(db: AsyncSession, *, token: str, secret_key: SecretStr) -> SignOutReasonResponse:
    try:
        session_id = sessions.decode_token(token, secret_key)
    except AuthenticationError:
        # SECRET_KEY has changed since the sign-in.
        return SignOutReasonResponse(reason=None)
    reason = await db.scalar(select(RevokedSession.reason).where(RevokedSession.id == session_id))
    return SignOutReasonResponse(reason=reason)


async def delete_expired_reasons(db: AsyncSession, *, now: datetime) -> None:
    await db.execute(delete(RevokedSession).where(RevokedSession.expires_at <= now))
