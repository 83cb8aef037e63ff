import asyncio

import pytest

from tests.common.workers.redis_server import RedisServer
from tests.support.deployment import create_deployment


@pytest.fixture
async def redis_server(tmp_path):
    server = RedisServer(tmp_path)
    await server.start()
    yield server
    await server.kill()


@pytest.fixture
async def deployment(factory, redis_server):
    async with create_deployment(factory, REDIS_URL=redis_server.url) as deployment:
        yield deployment


@pytest.fixture
async def workers(deployment):
    """Two workers on separate ports, so that a test chooses which one serves each connection."""
    return await asyncio.gather(deployment.start_server(), deployment.start_server())
