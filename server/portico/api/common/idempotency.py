"""The Idempotency-Key header. A route takes `Idempotency` and returns through `store_response`."""

from dataclasses import dataclass
from typing import Annotated, TypeVar
from urllib.parse import quote
from uuid import UUID

from fastapi import Depends, Header, Request, Response

from portico.api.common.dependencies import CurrentActor, Database
from portico.models.idempotency import IdempotencyRecord
from portico.schemas.common.base import ResponseSchema
from portico.schemas.common.fields import MAX_SHORT_TEXT_LENGTH, ShortText
from portico.services.common import idempotency

ResponseT = TypeVar("ResponseT", bound=ResponseSchema)


class DuplicateRequestError(Exception):
    """Skips the route of a request that has already succeeded."""

    def __init__(self, response_body: str) -> None:
        self.response_body = response_body


@dataclass(frozen=True)
class IdempotencyClaim:
    record: IdempotencyRecord | None

    def store_response(self, response: ResponseT, *, subject_member_id: UUID | None = None) -> ResponseT:
        """Pass `subject_member_id` if `response` holds the data of a member other than the actor."""
        if self.record:
            self.record.subject_member_id = subject_member_id
            self.record.response_body = response.model_dump_json()
        return response


async def claim_idempotency_key(
    request: Request,
    db: Database,
    actor: CurrentActor,
    key: Annotated[ShortText | None, Header(alias="Idempotency-Key")] = None,
) -> IdempotencyClaim:
    if key is None:
        return IdempotencyClaim(None)
    # Path parameters are not validated yet, so the path can hold any character and have any length.
    path = quote(request.url.path)[:MAX_SHORT_TEXT_LENGTH]
    record = await idempotency.claim_key(
        db, actor=actor, path=path, key=key, request_body=await request.body()
    )
    if record.response_body is not None:
        raise DuplicateRequestError(record.response_body)
    return IdempotencyClaim(record)


async def replay_response(request: Request, error: DuplicateRequestError) -> Response:
    return Response(error.response_body, request.scope["route"].status_code, media_type="application/json")


Idempotency = Annotated[IdempotencyClaim, Depends(claim_idempotency_key)]
