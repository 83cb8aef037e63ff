import hashlib
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ErrorCode
from portico.core.errors import ConflictError
from portico.core.prebuilt import execute_write, fetch_rows
from portico.models.idempotency import IdempotencyRecord
from portico.services.common.actor import Actor

RETENTION = timedelta(days=1)
CLAIM_KEY = (
    insert(IdempotencyRecord)
    # The no-op update makes RETURNING yield the existing row.
    .on_conflict_do_update(index_elements=["member_id", "path", "key"], set_={"key": IdempotencyRecord.key})
    .returning(IdempotencyRecord.request_hash, IdempotencyRecord.response_body)
)
UPDATE_CLAIMED_KEY = update(IdempotencyRecord).where(
    IdempotencyRecord.member_id == bindparam("sender_id"),
    IdempotencyRecord.path == bindparam("claimed_path"),
    IdempotencyRecord.key == bindparam("claimed_key"),
)


class IdempotencyKeyReusedError(ConflictError):
    code = ErrorCode.IDEMPOTENCY_KEY_REUSED


async def claim_key(
    db: AsyncSession, *, actor: Actor, path: str, key: str, request_body: bytes
) -> str | None:
    """Return the stored response body if the request has already succeeded.

    A concurrent request with the same key waits on the row until the first one commits or rolls back.
    """
    request_hash = hashlib.sha256(request_body).hexdigest()
    [record] = await fetch_rows(
        db,
        CLAIM_KEY,
        member_id=actor.member.id,
        path=path,
        key=key,
        request_hash=request_hash,
        created_at=actor.now,
    )
    if record.request_hash != request_hash:
        raise IdempotencyKeyReusedError(f"Idempotency-Key={key} was used with another body on {path}")
    response_body: str | None = record.response_body
    return response_body


async def store_response(
    db: AsyncSession, *, actor: Actor, path: str, key: str, response_body: str, subject_member_id: UUID | None
) -> None:
    await execute_write(
        db,
        UPDATE_CLAIMED_KEY,
        sender_id=actor.member.id,
        claimed_path=path,
        claimed_key=key,
        response_body=response_body,
        subject_member_id=subject_member_id,
    )


async def delete_old_records(db: AsyncSession, *, now: datetime) -> None:
    await db.execute(delete(IdempotencyRecord).where(IdempotencyRecord.created_at <= now - RETENTION))


async def erase_member_responses(db: AsyncSession, *, member_id: UUID) -> None:
    is_sender = IdempotencyRecord.member_id == member_id
    is_subject = IdempotencyRecord.subject_member_id == member_id
    await db.execute(delete(IdempotencyRecord).where(is_sender | is_subject))
