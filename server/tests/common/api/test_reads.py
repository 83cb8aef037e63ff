"""A GET request runs outside a transaction, where a write would not roll back and a lock would not last."""

import re

import pytest
from sqlalchemy import event, func, select

from tests.common.api.operations import PRIVATE_OPERATIONS

WRITE_OR_LOCK_PATTERN = re.compile(r"\b(INSERT|UPDATE|DELETE|SAVEPOINT|pg_advisory_xact_lock)\b")
READ_OPERATIONS = [operation for operation in PRIVATE_OPERATIONS if operation.method == "GET"]


@pytest.fixture
def statements(runtime):
    recorded_statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        recorded_statements.append(statement)

    event.listen(runtime.engine.sync_engine, "before_cursor_execute", record_statement)
    yield recorded_statements
    event.remove(runtime.engine.sync_engine, "before_cursor_execute", record_statement)


@pytest.mark.parametrize("operation", READ_OPERATIONS, ids=str)
async def test_get_route_neither_writes_nor_locks(operation, example, authorized_client, statements, runtime):
    await runtime.tasks.wait_until_idle()
    statements.clear()

    response = await example.send(authorized_client)

    assert response.status_code == operation.success_status
    assert list(filter(WRITE_OR_LOCK_PATTERN.search, statements)) == []


async def test_connection_has_transactions_again_after_get(member_client, runtime):
    await member_client.get("/me")

    async with runtime.begin_transaction() as db:
        first_id = await db.scalar(select(func.txid_current()))
        second_id = await db.scalar(select(func.txid_current()))

    assert first_id == second_id
