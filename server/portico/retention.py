from portico.services.auth import sessions, sign_in_codes, sign_outs
from portico.services.common import idempotency
from portico.services.common.runtime import Runtime
from portico.services.community import chat_messages
from portico.services.inbox import cancelled_requests


async def delete_expired_records(runtime: Runtime) -> None:
    now = runtime.adapters.clock()
    async with runtime.begin_transaction() as db:
        await sessions.delete_expired_sessions(db, now=now)
        await sign_outs.delete_expired_reasons(db, now=now)
        await sign_in_codes.delete_old_codes(db, now=now)
        await idempotency.delete_old_records(db, now=now)
    # Each of these locks members, which a transaction does first and in one call.
    async with runtime.begin_transaction() as db:
        await chat_messages.erase_deleted_texts(db, now=now)
    async with runtime.begin_transaction() as db:
        await cancelled_requests.erase_withdrawn_requests(db, now=now)
