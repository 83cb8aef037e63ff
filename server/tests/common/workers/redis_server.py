import asyncio

import redis.asyncio as redis

from tests.support.smtp import find_free_port
from tests.support.waiting import wait_until


class RedisServer:
    """A private redis-server on a free loopback port, without persistence."""

    def __init__(self, working_directory):
        self._working_directory = working_directory
        self._port = find_free_port()
        self.url = f"redis://127.0.0.1:{self._port}/0"

    async def start(self):
        options = ["--bind", "127.0.0.1", "--port", str(self._port), "--save", ""]
        self._process = await asyncio.create_subprocess_exec(
            "redis-server", *options, cwd=self._working_directory
        )
        await self.wait_for_subscribers(0)

    async def kill(self):
        if self._process.returncode is None:
            self._process.kill()
        await self._process.wait()

    async def wait_for_subscribers(self, minimum_count):
        async def has_subscribers():
            try:
                async with redis.from_url(self.url) as client:
                    return len(await client.client_list("pubsub")) >= minimum_count
            except redis.ConnectionError:
                return False

        await wait_until(has_subscribers)
