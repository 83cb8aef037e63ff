import pytest

from tests.support.databases import create_empty_database
from tests.support.processes import build_environment
from tests.support.smtp import find_free_port


@pytest.fixture
async def environment():
    async with create_empty_database() as database_url:
        yield build_environment(database_url, smtp_port=find_free_port())
