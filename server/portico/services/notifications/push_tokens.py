from collections.abc import Sequence

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.database import translate_violation
from portico.core.errors import AuthenticationError
from portico.models.notification import PushToken
from portico.services.common.actor import Actor

SESSION_CONSTRAINT = "fk_push_tokens_session_id"


async def register_token(db: AsyncSession, *, actor: Actor, token: str) -> None:
    """Replace the session's token. A token that another session holds moves to this one."""
    await unregister_token(db, actor=actor)
    statement = (
        insert(PushToken)
        .values(token=token, session_id=actor.session_id)
        .on_conflict_do_update(index_elements=["token"], set_={"session_id": actor.session_id})
    )
    with translate_violation(SESSION_CONSTRAINT, AuthenticationError("session is revoked")):
        await db.execute(statement)


async def unregister_token(db: AsyncSession, *, actor: Actor) -> None:
    await db.execute(delete(PushToken).where(PushToken.session_id == actor.session_id))


async def delete_tokens(db: AsyncSession, *, tokens: Sequence[str]) -> None:
    await db.execute(delete(PushToken).where(PushToken.token.in_(tokens)))
