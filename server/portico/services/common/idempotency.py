import hashlib
from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.errors import ConflictError
from portico.models.idempotency import IdempotencyRecord
from portico.services.common.actor import Actor

RETENTION = timedelta(days=1)

# The no-op update makes RETURNING yield the existing row.
CLAIM_KEY = (
    insert(IdempotencyRecord)
    .on_conflict_do_update(index_elements=["member_id", "path", "key"], set_={"key": IdempotencyRecord.key})
    .returning(IdempotencyRecord)
)


class IdempotencyKeyReusedError(ConflictError):
    code = "idempotency_key_reused"


async def claim_key(
    db: AsyncSession, *, actor: Actor, path: str, key: str, request_body: bytes
) -> IdempotencyRecord:
    """Return the key's record, whose `response_body` is set if the request has already succeeded.

    A concurrent request with the same key waits on the row until the first one commits or rolls back.
    """
    request_hash = hashlib.sha256(request_body).hexdigest()
    values = {
        "member_id": actor.member.id,
        "path": path,
        "key": key,
        "request_hash": request_hash,
        "created_at": actor.now,
    }
    record = (await db.scalars(CLAIM_KEY, values)).one()
    if record.request_hash != request_hash:
        raise IdempotencyKeyReusedError(f"Idempotency-Key={key} was used with another body on {path}")
    return record


async def delete_old_records(db: AsyncSession, *, now: datetime) -> None:
    await db.execute(delete(IdempotencyRecord).where(IdempotencyRecord.created_at <= now - RETENTION))
