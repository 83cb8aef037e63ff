"""FastAPI visits a dependency's whole tree for each use, so those of every request take `Request` itself."""

from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Query, Request, Response
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.errors import AuthenticationError
from portico.models.member import Permission
from portico.schemas.common.fields import TrimmedShortText, is_billing_visible, response_time_zone
from portico.services.auth import sessions
from portico.services.common.actor import Actor
from portico.services.common.runtime import Runtime

# An export reads through a cursor, which needs a transaction.
EXPORTS_PATH = "/desk/exports/"


async def forbid_caching(response: Response) -> None:
    """Keep responses out of a phone's HTTP cache, which sign-out does not erase."""
    response.headers["Cache-Control"] = "no-store"


async def get_runtime(request: Request) -> Runtime:
    runtime: Runtime = request.app.state.runtime
    return runtime


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]


async def begin_request_transaction(request: Request) -> AsyncIterator[AsyncSession]:
    runtime = await get_runtime(request)
    is_plain_read = request.method == "GET" and not request.scope["path"].startswith(EXPORTS_PATH)
    async with runtime.begin_reading() if is_plain_read else runtime.begin_transaction() as db:
        yield db


# The function scope commits before the response is sent, so a failed commit is a failed request.
Database = Annotated[AsyncSession, Depends(begin_request_transaction, scope="function")]
bearer_scheme = HTTPBearer(auto_error=False)
Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


def decode_credentials(runtime: Runtime, credentials: Credentials) -> UUID:
    """Check the token's signature, and return its session id."""
    if credentials is None:
        raise AuthenticationError("Authorization header has no Bearer token")
    return sessions.decode_token(credentials.credentials, runtime.settings.secret_key)


async def authenticate_request(request: Request, db: Database, credentials: Credentials) -> Actor:
    runtime = await get_runtime(request)
    session_id = decode_credentials(runtime, credentials)
    actor = await sessions.authenticate_session(db, session_id=session_id, now=runtime.adapters.clock())
    response_time_zone.set(actor.center.zone)
    is_billing_visible.set(actor.has_permission(Permission.BILLING))
    return actor


async def authenticate_in_own_transaction(request: Request, credentials: Credentials) -> Actor:
    runtime = await get_runtime(request)
    async with runtime.begin_transaction() as db:
        return await authenticate_request(request, db, credentials)


CurrentActor = Annotated[Actor, Depends(authenticate_request)]
# For a route that does slow work without a database connection. It takes this and CurrentRuntime in
# place of CurrentActor and Database, and opens its own transaction.
DetachedActor = Annotated[Actor, Depends(authenticate_in_own_transaction)]


Cursor = Annotated[str | None, Query(description="The nextCursor of the previous page.")]
SearchQuery = Annotated[
    TrimmedShortText, Query(description="Every word must match; case and accents are ignored.")
]

MemberId = Annotated[UUID, Path(alias="memberId")]
MemberIdQuery = Annotated[UUID | None, Query(alias="memberId")]

CompanyId = Annotated[UUID, Path(alias="companyId")]
CompanyIdQuery = Annotated[UUID | None, Query(alias="companyId")]
