from collections.abc import Sequence
from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import ColumnElement, bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ErrorCode
from portico.core.errors import AuthenticationError, ForbiddenError
from portico.core.prebuilt import NOW
from portico.models.center import CENTER_ID, Center
from portico.models.member import Member
from portico.models.session import MemberSession
from portico.schemas.auth.sessions import SessionResponse
from portico.services.common import events, locks
from portico.services.common.actor import Actor

SESSION_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"
TOKEN_CACHE_SIZE = 10_000

SELECT_ACTOR = (
    select(Member, Center)
    .select_from(MemberSession)
    .join(Member)
    .join(Center, Center.id == CENTER_ID)
    .where(
        MemberSession.id == bindparam("session_id"),
        MemberSession.expires_at > NOW,
        Member.active,
    )
)


class NotRegisteredError(ForbiddenError):
    code = ErrorCode.NOT_REGISTERED


def load_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)


def encode_token(session_id: UUID, secret_key: SecretStr) -> str:
    """Omit the expiry claim, because the session row decides whether the token is valid."""
    return jwt.encode({"sid": str(session_id)}, load_key(secret_key), TOKEN_ALGORITHM)


@lru_cache(maxsize=TOKEN_CACHE_SIZE)
def decode_token(token: str, secret_key: SecretStr) -> UUID:
    """Check the signature. The result never changes; `authenticate_session` decides whether it is valid."""
    try:
        claims = jwt.decode(token, load_key(secret_key), [TOKEN_ALGORITHM], {"require": ["sid"]})
    except (jwt.InvalidTokenError, UnicodeError):
        raise AuthenticationError("token is malformed or has an invalid signature") from None
    return UUID(claims["sid"])


async def create_session(
    db: AsyncSession, *, email: str, secret_key: SecretStr, now: datetime
) -> SessionResponse:
    """Sign in the owner of `email`, which the caller has verified."""
    matching_members = await locks.lock_members(db, Member.email == email, Member.active)
    if not matching_members:
        raise NotRegisteredError("email matches no active member")
    [member] = matching_members
    member.last_signed_in_at = now
    session = MemberSession(member_id=member.id, expires_at=now + SESSION_LIFETIME)
    db.add(session)
    await db.flush()
    return SessionResponse(token=encode_token(session.id, secret_key), member=member)


async def authenticate_session(db: AsyncSession, *, session_id: UUID, now: datetime) -> Actor:
    row = (await db.execute(SELECT_ACTOR, {"session_id": session_id, "now": now})).first()
    if row is None:
        raise AuthenticationError("session is expired or revoked")
    return Actor(member=row.Member, session_id=session_id, center=row.Center, now=now)


async def fetch_session_channels(
    db: AsyncSession, *, session_ids: Sequence[UUID], now: datetime
) -> dict[UUID, list[str]]:
    """Return the member's channels by session id, without the expired and revoked sessions."""
    statement = (
        select(MemberSession.id, Member)
        .join_from(MemberSession, Member)
        .where(MemberSession.id.in_(session_ids), MemberSession.expires_at > now, Member.active)
    )
    return {row.id: events.list_member_channels(row.Member) for row in await db.execute(statement)}


async def revoke_session(db: AsyncSession, *, actor: Actor) -> None:
    await delete_sessions(db, MemberSession.id == actor.session_id)


async def disconnect_member_sockets(db: AsyncSession, *, member_id: UUID) -> None:
    """Close sockets by session channel, which a socket joins before its handshake reads the member."""
    for session_id in await db.scalars(select(MemberSession.id).where(MemberSession.member_id == member_id)):
        events.disconnect_channel(db, events.get_session_channel(session_id))


async def delete_expired_sessions(db: AsyncSession, *, now: datetime) -> None:
    await delete_sessions(db, MemberSession.expires_at <= now)


async def delete_sessions(db: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Delete the matching sessions with their push tokens, and close their sockets after the commit."""
    for session_id in await db.scalars(delete(MemberSession).where(condition).returning(MemberSession.id)):
        events.disconnect_channel(db, events.get_session_channel(session_id))
