import hashlib
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ErrorCode
from portico.core.errors import ConflictError
from portico.models.idempotency import IdempotencyRecord
from portico.services.common.actor import Actor

RETENTION = timedelta(days=1)


class IdempotencyKeyReusedError(ConflictError):
    code = ErrorCode.IDEMPOTENCY_KEY_REUSED


async def claim_key(
    db: AsyncSession, *, actor: Actor, path: str, key: str, request_body: bytes
) -> IdempotencyRecord:
    """Return the key's record, whose `response_body` is set if the request has already succeeded.

    A concurrent request with the same key waits on the row until the first one commits or rolls back.
    """
    request_hash = hashlib.sha256(request_body).hexdigest()
    statement = (
        insert(IdempotencyRecord)
        .values(
            member_id=actor.member.id, path=path, key=key, request_hash=request_hash, created_at=actor.now
        )
        # The no-op update makes RETURNING yield the existing row.
        .on_conflict_do_update(index_elements=["member_id", "path", "key"], set_={"key": key})
        .returning(IdempotencyRecord)
    )
    record = (await db.scalars(statement)).one()
    if record.request_hash != request_hash:
        raise IdempotencyKeyReusedError(f"Idempotency-Key={key} was used with another body on {path}")
    return record


async def delete_old_records(db: AsyncSession, *, now: datetime) -> None:
    await db.execute(delete(IdempotencyRecord).where(IdempotencyRecord.created_at <= now - RETENTION))


async def erase_member_responses(db: AsyncSession, *, member_id: UUID) -> None:
    is_sender = IdempotencyRecord.member_id == member_id
    is_subject = IdempotencyRecord.subject_member_id == member_id
    await db.execute(delete(IdempotencyRecord).where(is_sender | is_subject))
