from datetime import datetime, timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import ColumnElement, bindparam, delete, select, true, update
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.errors import AuthenticationError, ForbiddenError
from portico.models.center import Center
from portico.models.member import Member
from portico.models.session import MemberSession
from portico.schemas.accounts.profile import ProfileResponse
from portico.schemas.auth.sessions import SessionResponse
from portico.schemas.common.fields import response_time_zone
from portico.services.common import center, events
from portico.services.common.actor import Actor

SESSION_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"

SELECT_ACTOR = (
    select(Member, Center)
    .select_from(MemberSession)
    .join(Member)
    .join(Center, true())
    .where(
        MemberSession.id == bindparam("session_id"),
        MemberSession.expires_at > bindparam("now"),
        Member.active,
    )
)


class NotRegisteredError(ForbiddenError):
    code = "not_registered"


def load_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)


def encode_token(session_id: UUID, secret_key: SecretStr) -> str:
    """The token has no expiry claim: the session row decides whether it is valid."""
    return jwt.encode({"sid": str(session_id)}, load_key(secret_key), TOKEN_ALGORITHM)


def decode_token(token: str, secret_key: SecretStr) -> UUID:
    try:
        claims = jwt.decode(token, load_key(secret_key), [TOKEN_ALGORITHM], {"require": ["sid"]})
    except (jwt.InvalidTokenError, UnicodeError):
        raise AuthenticationError("token is malformed or has an invalid signature") from None
    return UUID(claims["sid"])


async def create_session(
    db: AsyncSession, *, email: str, secret_key: SecretStr, now: datetime
) -> SessionResponse:
    """Sign in the owner of `email`, which the caller has verified."""
    # The update's row lock orders this sign-in with a concurrent deactivation or e-mail change.
    statement = update(Member).where(Member.email == email, Member.active).values(last_signed_in_at=now)
    member = await db.scalar(statement.returning(Member))
    if member is None:
        raise NotRegisteredError("email matches no active member")
    session = MemberSession(member_id=member.id, expires_at=now + SESSION_LIFETIME)
    db.add(session)
    await db.flush()
    response_time_zone.set((await center.get_center(db)).zone)
    return SessionResponse(
        token=encode_token(session.id, secret_key), member=ProfileResponse.model_validate(member)
    )


async def authenticate_session(db: AsyncSession, *, session_id: UUID, now: datetime) -> Actor:
    """Load the actor in one statement, and set the time zone in which responses are serialized."""
    row = (await db.execute(SELECT_ACTOR, {"session_id": session_id, "now": now})).first()
    if row is None:
        raise AuthenticationError("session is expired or revoked")
    response_time_zone.set(row.Center.zone)
    return Actor(member=row.Member, session_id=session_id, center=row.Center, now=now)


async def revoke_session(db: AsyncSession, *, session_id: UUID) -> None:
    await delete_sessions(db, MemberSession.id == session_id)


async def revoke_member_sessions(db: AsyncSession, *, member_id: UUID) -> None:
    await delete_sessions(db, MemberSession.member_id == member_id)


async def disconnect_member_sockets(db: AsyncSession, *, member_id: UUID) -> None:
    """Close sockets by session channel, which a socket joins before its handshake reads the role."""
    for session_id in await db.scalars(select(MemberSession.id).where(MemberSession.member_id == member_id)):
        events.disconnect_channel(db, events.get_session_channel(session_id))


async def delete_expired_sessions(db: AsyncSession, *, now: datetime) -> None:
    await delete_sessions(db, MemberSession.expires_at <= now)


async def delete_sessions(db: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Delete the matching sessions with their push tokens, and close their sockets after the commit."""
    for session_id in await db.scalars(delete(MemberSession).where(condition).returning(MemberSession.id)):
        events.disconnect_channel(db, events.get_session_channel(session_id))
