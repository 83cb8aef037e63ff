import logging

import pytest

from tests.common.api.examples import create_example_request
from tests.common.api.records import RecordContext


@pytest.fixture
def create_example(factory, member, member_client, staff_client):
    """Create a valid request whose records belong to `member`."""
    return lambda operation: create_example_request(
        RecordContext(operation, factory, member, member_client, staff_client)
    )


@pytest.fixture
async def example(create_example, operation):
    return await create_example(operation)


@pytest.fixture
def authorized_client(operation, member_client, staff_client):
    return staff_client if operation.is_desk else member_client


@pytest.fixture
def list_logged_errors(caplog):
    """A task that fails after the commit shows only in the log."""
    return lambda: [record.getMessage() for record in caplog.records if record.levelno >= logging.ERROR]
