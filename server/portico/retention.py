from portico.services.auth import sessions, sign_in_codes
from portico.services.common import idempotency
from portico.services.common.runtime import Runtime


async def delete_expired_records(runtime: Runtime) -> None:
    now = runtime.adapters.clock()
    async with runtime.begin_transaction() as db:
        await sessions.delete_expired_sessions(db, now=now)
        await sign_in_codes.delete_old_codes(db, now=now)
        await idempotency.delete_old_records(db, now=now)
