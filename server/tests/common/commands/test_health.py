from dev import databases
from tests.support.apps import open_app


async def test_health_is_503_once_database_is_gone(environment, runtime):
    database_url = environment["DATABASE_URL"]
    async with open_app(database_url, runtime.adapters) as (_, client):
        assert (await client.get("/health")).json() == {"status": "ok"}

        await databases.drop_database(database_url)

        # The first request finds a closed connection in the pool; the second fails to open one.
        assert [(await client.get("/health")).status_code for _ in range(2)] == [503, 503]
