import asyncio
import inspect

from sqlalchemy import text

WAIT_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.01
# Yields a row once another connection waits for a lock that this connection holds.
SELECT_IS_BLOCKING = (
    "SELECT true FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)
COUNT_LOCK_WAITS = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_until(get_result):
    """Call `get_result`, which may be async, until its result is truthy, and return that result."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            result = get_result()
            if inspect.isawaitable(result):
                result = await result
            if result:
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def count_lock_waits(db):
    # A transaction otherwise keeps its first view of pg_stat_activity.
    await db.execute(text("SELECT pg_stat_clear_snapshot()"))
    return await db.scalar(COUNT_LOCK_WAITS)


async def start_blocked_request(db, request):
    """Start `request`, and return its task once it waits for a lock."""
    initial_count = await count_lock_waits(db)
    task = asyncio.create_task(request)

    async def is_blocked():
        assert not task.done(), f"request finished without waiting for a lock: {task.result()}"
        return await count_lock_waits(db) > initial_count

    await wait_until(is_blocked)
    return task
