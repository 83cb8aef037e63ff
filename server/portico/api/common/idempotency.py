"""The Idempotency-Key header. A route takes `Idempotency` and returns through `store_response`."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated, TypeVar
from urllib.parse import quote
from uuid import UUID

from fastapi import Depends, Header, Request, Response

from portico.api.common.dependencies import CurrentActor, Database
from portico.schemas.common.base import ResponseSchema
from portico.schemas.common.fields import MAX_SHORT_TEXT_LENGTH, ShortText
from portico.services.common import idempotency

ResponseT = TypeVar("ResponseT", bound=ResponseSchema)


class DuplicateRequestError(Exception):
    """Skips the route of a request that has already succeeded."""

    def __init__(self, response_body: str) -> None:
        self.response_body = response_body


@dataclass
class IdempotencyClaim:
    response: ResponseSchema | None = None
    subject_member_id: UUID | None = None

    def store_response(self, response: ResponseT, *, subject_member_id: UUID | None = None) -> ResponseT:
        """Pass `subject_member_id` if `response` holds the data of a member other than the actor."""
        self.response, self.subject_member_id = response, subject_member_id
        return response


async def claim_idempotency_key(
    request: Request,
    db: Database,
    actor: CurrentActor,
    key: Annotated[ShortText | None, Header(alias="Idempotency-Key")] = None,
) -> AsyncIterator[IdempotencyClaim]:
    claim = IdempotencyClaim()
    if key is None:
        yield claim
        return
    # Path parameters are not validated yet, so the path can hold any character and have any length.
    path = quote(request.url.path)[:MAX_SHORT_TEXT_LENGTH]
    stored_body = await idempotency.claim_key(
        db, actor=actor, path=path, key=key, request_body=await request.body()
    )
    if stored_body is not None:
        raise DuplicateRequestError(stored_body)
    yield claim
    if claim.response:
        await idempotency.store_response(
            db,
            actor=actor,
            path=path,
            key=key,
            response_body=claim.response.model_dump_json(),
            subject_member_id=claim.subject_member_id,
        )


async def replay_response(request: Request, error: DuplicateRequestError) -> Response:
    return Response(error.response_body, request.scope["route"].status_code, media_type="application/json")


# The function scope stores the response before the request's transaction commits.
Idempotency = Annotated[IdempotencyClaim, Depends(claim_idempotency_key, scope="function")]
