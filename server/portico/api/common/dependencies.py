from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Query, Request, Response
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.errors import AuthenticationError, ForbiddenError
from portico.schemas.common.fields import ShortText
from portico.services.auth import sessions
from portico.services.common.actor import Actor
from portico.services.common.runtime import Runtime


async def get_runtime(request: Request) -> Runtime:
    runtime: Runtime = request.app.state.runtime
    return runtime


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]


async def begin_request_transaction(
    runtime: CurrentRuntime, response: Response
) -> AsyncIterator[AsyncSession]:
    # Sign-out does not erase the HTTP cache of a phone, so data from the database must stay out of it.
    response.headers["Cache-Control"] = "no-store"
    async with runtime.begin_transaction() as db:
        yield db


# The function scope commits before the response is sent, so a failed commit is a failed request.
Database = Annotated[AsyncSession, Depends(begin_request_transaction, scope="function")]
Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_actor(runtime: CurrentRuntime, db: Database, credentials: Credentials) -> Actor:
    if credentials is None:
        raise AuthenticationError("Authorization header has no Bearer token")
    session_id = sessions.decode_token(credentials.credentials, runtime.settings.secret_key)
    return await sessions.authenticate_session(db, session_id=session_id, now=runtime.adapters.clock())


CurrentActor = Annotated[Actor, Depends(get_actor)]


async def require_staff(actor: CurrentActor) -> None:
    if not actor.is_staff:
        raise ForbiddenError(f"member_id={actor.member.id} has role={actor.member.role}, expected staff")


Cursor = Annotated[str | None, Query(description="The nextCursor of the previous page.")]
SearchQuery = Annotated[ShortText, Query(description="Every word must match; case and accents are ignored.")]
