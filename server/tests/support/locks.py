# Yields a row once another connection waits for a lock that this connection holds.
SELECT_IS_BLOCKING = (
    "SELECT true FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)
